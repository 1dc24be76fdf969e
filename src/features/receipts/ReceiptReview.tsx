import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { addPurchases } from '@/core/assist/receipt';
import { settingsOf } from '@/core/catalogue/organisation';
import { titleRaisesQuantity } from '@/core/items/quantityRule';
import { limits } from '@/core/limits';
import { formatMoney } from '@/core/numbers';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { assistText } from '@/i18n/assist';
import { common, describeFailure } from '@/i18n/common';
import { receiptText, reviewText as text } from '@/i18n/receipts';
import type { Receipt } from '@/store/media/receipts';
import { Button, Inline, Notice, Text, useConfirm, useToast } from '@/ui';
import { Screen } from '../shell/Screen';
import { HOME } from '../shell/useGoBack';
import { useLeaveGuard } from '../shell/useLeaveGuard';
import { LineCard } from './LineCard';
import { readLine } from './lines';
import { ReceiptPhoto } from './ReceiptPhoto';
import { useDiscard } from './useDiscard';
import { useLines } from './useLines';

interface Props {
  receipt: Receipt;
  onRetry(): void;
}

export function ReceiptReview({ receipt, onRetry }: Props): ReactElement {
  const router = useRouter();
  const confirm = useConfirm();
  const toast = useToast();
  const { device, jobs } = useWorkspace();
  const currency = useCatalogueValue((db) => settingsOf(db).currency);
  const table = useLines(receipt.lines);
  const release = useLeaveGuard(table.dirty);
  const discard = useDiscard(receipt.id, release);
  const added = useRef(false);

  const { lines } = table;
  const purchases = lines.map(readLine).flatMap((read) => (read.ok ? read.value : []));
  const total = purchases.reduce((sum, each) => sum + each.quantity * (each.unitCost ?? 0), 0);

  async function quantitiesAreChosen(): Promise<boolean> {
    const unsure = lines.filter((line) => !line.quantityChosen && titleRaisesQuantity(line.title));
    return (
      unsure.length === 0 || confirm({ ...text.quantities, message: text.numberedTitles(unsure) })
    );
  }

  async function addAll(): Promise<void> {
    if (!table.validate() || !(await quantitiesAreChosen()) || added.current) return;
    const saved = device.run(addPurchases, purchases);
    if (!saved.ok) return toast(describeFailure(saved.failure), { error: true });
    added.current = true;
    jobs.dismissReceipt(receipt.id);
    toast(text.added(saved.value));
    release();
    router.dismissTo(HOME);
  }

  return (
    <Screen
      title={text.title}
      back="/receipt"
      menu={[discard]}
      footer={
        <>
          <Inline wrap justify="space-between">
            <Text color="quiet">{text.total(lines.length)}</Text>
            <Text variant="strong" tabular>{`${formatMoney(total)} ${currency}`}</Text>
          </Inline>
          <Button label={text.addAll} disabled={lines.length === 0} onPress={addAll} />
        </>
      }
    >
      {receipt.state === 'ready' && <Notice icon="auto-fix" message={text.check} />}
      {receipt.state === 'failed' && (
        <Notice
          tone="amber"
          title={assistText.noSuggestions}
          message={receiptText.failed}
          actions={table.dirty ? [] : [{ label: common.retry, onPress: onRetry }]}
        />
      )}
      <ReceiptPhoto path={receipt.payloadPath} />
      {lines.map((line, index) => (
        <LineCard
          key={line.key}
          line={line}
          number={index + 1}
          currency={currency}
          showErrors={table.refused.includes(line.key)}
          focusRequest={line.key === table.refused[0] ? table.focusRequest : undefined}
          onChange={table.change}
          onRemove={table.remove}
        />
      ))}
      {lines.length < limits.linesPerReceipt && (
        <Button variant="secondary" icon="plus" label={text.addLine} onPress={table.add} />
      )}
    </Screen>
  );
}
