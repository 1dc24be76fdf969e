import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import type { Outing } from '@/core/lending/itemHistory';
import { countsOf } from '@/core/lending/lines';
import { statusOf } from '@/core/lending/sessions';
import { lineTally } from '@/core/stock/tally';
import { joinParts, statusNames } from '@/i18n/lending';
import { Badge, Inline, Row } from '@/ui';
import { sessionHref } from './links';
import { StatusBadge } from './StatusBadge';
import { describeCounts, describeHarmLeft, describeOutstanding, keyDateOf } from './wording';

/** One item's part in a session: who has it, how many and until when. */
export function OutingRow({
  db,
  now,
  session,
  line,
}: Outing & { db: Catalogue; now: number }): ReactElement {
  const router = useRouter();
  const status = statusOf(db, session, now);
  const count = describeOutstanding(countsOf(db, line), status);
  const meta = joinParts(
    keyDateOf(db, session, status),
    !count && describeCounts(db, line),
    ...describeHarmLeft(lineTally(db, line.id)),
  );
  return (
    <Row
      title={session.borrowerName}
      meta={meta}
      label={joinParts(session.borrowerName, statusNames[status], count, meta)}
      trailing={count && <Badge label={count} large />}
      onPress={() => router.push(sessionHref(session.id))}
    >
      {status === 'overdue' && (
        <Inline>
          <StatusBadge status={status} />
        </Inline>
      )}
    </Row>
  );
}
