import type { ReactElement } from 'react';
import { billOrQuoteOf } from '@/core/lending/bill';
import { formatMoney } from '@/core/numbers';
import { Column, Inline, Text, textGrowth } from '@/ui';
import { useSession } from '../SessionScope';
import { totalNames } from './rows';

/** The figures that people ask for first. */
export function Totals(): ReactElement {
  const { db, session } = useSession();
  const bill = billOrQuoteOf(db, session);
  const figures = (['rentalTotal', 'balance'] as const).map((figure) => ({
    label: totalNames(bill)[figure],
    amount: bill[figure],
  }));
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
            <Text variant="title" tabular maxFontSizeMultiplier={textGrowth.bar}>
              {formatMoney(amount)}
            </Text>
            <Text variant="meta">{session.currency}</Text>
          </Inline>
        </Column>
      ))}
    </Inline>
  );
}
