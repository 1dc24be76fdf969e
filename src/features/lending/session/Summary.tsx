import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatInstant } from '@/core/dates';
import { extensionsOf, standing } from '@/core/lending/entries';
import { dueOf } from '@/core/lending/sessions';
import { outText, sessionText as text } from '@/i18n/lending';
import { Badge, Button, Card, Column, Inline, ProgressBar, Text, useIsWide } from '@/ui';
import { Totals } from '../bill/Totals';
import { useSession } from '../SessionScope';
import { StatusBadge } from '../StatusBadge';
import { keyDateOf } from '../wording';
import { useSessionActions } from './useSessionActions';

/** About what a phone's header has room for. */
const HEADER_NAME_LENGTH = 24;

export function Summary(): ReactElement {
  const { db, session, status } = useSession();
  const { totals, extend } = useSessionActions();
  const { borrowerName, startAt, timeZone, contactNote, isRental } = session;
  const extensions = standing(extensionsOf(db, session.id)).length;
  const resolved = totals.qtyOut - totals.stillOut;
  const due = outText.due(formatInstant(dueOf(db, session), timeZone));
  const from = text.from(formatInstant(startAt, timeZone));
  const otherDates = { upcoming: due, open: from, overdue: from, closed: `${from}\n${due}` };
  const nameIsCut = !useIsWide() && borrowerName.length > HEADER_NAME_LENGTH;
  const progress =
    totals.excess > 0 ? text.excess(totals.excess) : text.progress(totals.stillOut, totals.qtyOut);
  return (
    <Card>
      {nameIsCut && <Text variant="strong">{borrowerName}</Text>}
      <Inline wrap justify="space-between">
        <Inline wrap gap="xs" style={styles.badges}>
          <StatusBadge status={status} />
          <Badge label={text.kind(isRental)} />
          {extensions > 0 && <Badge label={text.extended(extensions)} />}
        </Inline>
        {totals.stillOut > 0 && <Button {...extend} variant="secondary" compact />}
      </Inline>
      <Column gap="xs">
        <Text variant="heading" color={status === 'overdue' ? 'red' : 'ink'}>
          {keyDateOf(db, session, status)}
        </Text>
        <Text variant="meta">{otherDates[status]}</Text>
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

const styles = StyleSheet.create({ badges: { flexGrow: 1, flexBasis: '55%' } });
