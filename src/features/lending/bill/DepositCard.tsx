import type { ReactElement } from 'react';
import type { Bill } from '@/core/lending/bill';
import { applyDeposit, refundDeposit } from '@/core/lending/money';
import { formatMoney } from '@/core/numbers';
import { depositText as text } from '@/i18n/lendingBill';
import { Button, Group } from '@/ui';
import { describeEntries } from '../history/describe';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';
import { AmountRow } from './AmountRow';
import { PaymentSheet } from './PaymentSheet';

export function DepositCard({
  bill: { deposit, balance, isQuote },
}: {
  bill: Bill;
}): ReactElement | null {
  const { db, session, sessionId, status, openSheet } = useSession();
  const { attempt, announce } = useLedger();

  function release(command: typeof applyDeposit): void {
    const result = attempt(command, { sessionId });
    if (result.ok) announce(describeEntries(db, session, [result.value]).title, [result.value]);
  }

  if (deposit.taken === 0) {
    if (status === 'closed') return null;
    const take = (): void => openSheet(<PaymentSheet kind="deposit" />);
    return <Button label={text.take} icon="safe" variant="text" onPress={take} />;
  }
  return (
    <Group title={text.title} note={deposit.held > 0 ? text.note : undefined}>
      {(['taken', 'applied', 'refunded'] as const)
        .filter((part) => deposit[part] > 0 && deposit.held < deposit.taken)
        .map((part) => (
          <AmountRow key={part} label={text[part]} value={formatMoney(deposit[part])} />
        ))}
      <AmountRow label={text.held} value={formatMoney(deposit.held)} total />
      {deposit.held > 0 && balance > 0 && !isQuote && (
        <Button label={text.apply} variant="text" onPress={() => release(applyDeposit)} />
      )}
      {deposit.held > 0 && (
        <Button label={text.refund} variant="text" onPress={() => release(refundDeposit)} />
      )}
    </Group>
  );
}
