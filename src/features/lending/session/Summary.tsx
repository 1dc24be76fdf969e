import type { ReactElement } from 'react';
import { formatInstant } from '@/core/dates';
import { extensionsOf, standing } from '@/core/lending/entries';
import { dueOf } from '@/core/lending/sessions';
import { outText, sessionText as text } from '@/i18n/lending';
import { Badge, Button, Card, Column, Inline, ProgressBar, Text } from '@/ui';
import { Totals } from '../bill/Totals';
import { useSession } from '../SessionScope';
import { StatusBadge } from '../StatusBadge';
import { useSessionActions } from './useSessionActions';

export function Summary(): ReactElement {
  const { db, session, status } = useSession();
  const { totals, extend } = useSessionActions();
  const { startAt, timeZone, contactNote, isRental } = session;
  const extensions = standing(extensionsOf(db, session.id)).length;
  const resolved = totals.qtyOut - totals.stillOut;
  const due = outText.due(formatInstant(dueOf(db, session), timeZone));
  const start = formatInstant(startAt, timeZone);
  const [main, other] =
    status === 'upcoming' ? [outText.starts(start), due] : [due, text.from(start)];
  const progress =
    totals.excess > 0 ? text.excess(totals.excess) : text.progress(totals.stillOut, totals.qtyOut);
  return (
    <Card>
      <Inline>
        <Inline wrap gap="xs" grow>
          <StatusBadge status={status} />
          <Badge label={text.kind(isRental)} />
          {extensions > 0 && <Badge label={text.extended(extensions)} />}
        </Inline>
        {totals.stillOut > 0 && <Button {...extend} variant="secondary" compact />}
      </Inline>
      <Column gap="xs">
        <Text variant="heading" color={status === 'overdue' ? 'red' : 'ink'}>
          {main}
        </Text>
        <Text variant="meta">{other}</Text>
      </Column>
      {contactNote !== '' && <Text selectable>{contactNote}</Text>}
      {totals.qtyOut > 0 && (
        <Column gap="xs">
          <ProgressBar label={progress} value={resolved / totals.qtyOut} />
          <Text variant="meta">{progress}</Text>
        </Column>
      )}
      {isRental && <Totals />}
    </Card>
  );
}
