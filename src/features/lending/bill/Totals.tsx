import type { ReactElement } from 'react';
import { billOf } from '@/core/lending/bill';
import { formatMoney } from '@/core/numbers';
import { billText as text } from '@/i18n/lendingBill';
import { Column, Inline, Text } from '@/ui';
import { useSession } from '../SessionScope';

/** The figures that people ask for first. */
export function Totals(): ReactElement {
  const { db, session } = useSession();
  const { rentalTotal, plannedRent, balance } = billOf(db, session);
  const onlyPlanned = rentalTotal === 0 && plannedRent > 0;
  const figures = [
    onlyPlanned
      ? { label: text.plannedRent, amount: plannedRent }
      : { label: text.rentalTotal, amount: rentalTotal },
    { label: text.balance, amount: balance },
  ];
  return (
    <Inline wrap gap="lg" justify="space-between">
      {figures.map(({ label, amount }) => (
        <Column
          key={label}
          gap="none"
          accessible
          role="group"
          aria-label={`${label} ${formatMoney(amount)} ${session.currency}`}
        >
          <Text variant="meta">{label}</Text>
          <Inline gap="xs" align="baseline">
            <Text variant="title" tabular>
              {formatMoney(amount)}
            </Text>
            <Text variant="meta">{session.currency}</Text>
          </Inline>
        </Column>
      ))}
    </Inline>
  );
}
