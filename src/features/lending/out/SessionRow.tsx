import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Catalogue } from '@/core/data/catalogue';
import { clashesOf } from '@/core/lending/availability';
import { billOf } from '@/core/lending/bill';
import { totalsOf } from '@/core/lending/lines';
import { hasCreditDue } from '@/core/lending/proposals';
import { statusOf } from '@/core/lending/sessions';
import { formatMoney } from '@/core/numbers';
import type { BorrowSession } from '@/core/records/registry';
import { joinParts, outText as text, statusNames } from '@/i18n/lending';
import { Badge, Inline, Row, type Tone } from '@/ui';
import { sessionHref } from '../links';
import { statusLooks } from '../StatusBadge';
import { describeOutstanding, keyDateOf } from '../wording';

interface Props {
  db: Catalogue;
  session: BorrowSession;
  now: number;
}

interface Mark {
  label: string;
  tone: Tone;
}

function marksOf({ db, session, now }: Props): Mark[] {
  const status = statusOf(db, session, now);
  const marks: Mark[] = [];
  if (status === 'overdue') marks.push({ label: statusNames.overdue, tone: 'red' });
  if (status === 'upcoming' && clashesOf(db, { session, now }).length > 0) {
    marks.push({ label: text.shortOfStock, tone: 'amber' });
  }
  if (!session.isRental) return marks;

  const { balance, deposit } = billOf(db, session);
  // Money is a loose end only once the goods are back.
  const tone = status === 'closed' ? 'amber' : 'neutral';
  const word = balance > 0 ? text.toPay : text.toRefund;
  if (balance > 0 || (balance < 0 && status === 'closed')) {
    marks.push({ label: word(formatMoney(Math.abs(balance))), tone });
  }
  if (deposit.held > 0 && status === 'closed') marks.push({ label: text.depositHeld, tone });
  if (hasCreditDue(db, session, now)) marks.push({ label: text.creditDue, tone: 'amber' });
  return marks;
}

export function SessionRow(props: Props): ReactElement {
  const { db, session, now } = props;
  const router = useRouter();
  const status = statusOf(db, session, now);
  const count = describeOutstanding(totalsOf(db, session.id), status);
  const meta = keyDateOf(db, session, status);
  const marks = marksOf(props);
  const spoken = new Set([statusNames[status], count, meta, ...marks.map(({ label }) => label)]);
  return (
    <Row
      title={session.borrowerName}
      meta={meta}
      {...statusLooks[status]}
      label={joinParts(session.borrowerName, ...spoken)}
      onPress={() => router.push(sessionHref(session.id))}
    >
      {(count || marks.length > 0) && (
        <Inline wrap gap="xs">
          {count && <Badge label={count} />}
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </Inline>
      )}
    </Row>
  );
}
