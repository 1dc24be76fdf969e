import { useState, type ReactElement } from 'react';
import { outlivesClosing, undoEntries } from '@/core/lending/undo';
import { formatMoney } from '@/core/numbers';
import { billText as text } from '@/i18n/lendingBill';
import { historyText } from '@/i18n/lendingHistory';
import { ActionSheet, Button, Group, useToast, type Action } from '@/ui';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';
import { AmountRow } from './AmountRow';
import { PriceSheet } from './PriceSheet';
import type { BillRow } from './rows';

const LINES_SHOWN = 10;

/** One part of the bill. A long run of items folds away, so that its total stays in sight. */
export function BillGroup({
  rows,
  ...group
}: {
  title: string;
  note?: string;
  rows: readonly BillRow[];
}): ReactElement | null {
  const { status, openSheet, closeSheet } = useSession();
  const { attempt } = useLedger();
  const toast = useToast();
  const [shown, setShown] = useState(LINES_SHOWN);
  if (rows.length === 0) return null;
  const lines = rows.filter(({ source }) => source?.type === 'borrowLine');

  function change({ source, label, amount }: BillRow): void {
    if (!source) return;
    if (source.type === 'borrowLine') return openSheet(<PriceSheet line={source} />);
    const remove: Action = {
      label: source.type === 'extension' ? text.undoExtension : text.remove,
      icon: 'undo',
      danger: true,
      onPress: () => attempt(undoEntries, { entries: [source] }).ok && toast(text.removed(label)),
    };
    const title = historyText.sum(label, formatMoney(Math.abs(amount)));
    openSheet(<ActionSheet title={title} actions={[remove]} onClose={closeSheet} />);
  }

  function renderRow(row: BillRow): ReactElement {
    const { source, amount, ...wording } = row;
    const changeable =
      source && (status !== 'closed' || (source.type !== 'borrowLine' && outlivesClosing(source)));
    return (
      <AmountRow
        key={source?.id ?? row.label}
        {...wording}
        value={formatMoney(amount)}
        onPress={changeable ? () => change(row) : undefined}
      />
    );
  }

  return (
    <Group {...group}>
      {lines.slice(0, shown).map(renderRow)}
      {lines.length > shown && (
        <Button
          label={text.allLines(lines.length)}
          variant="text"
          compact
          onPress={() => setShown(Infinity)}
        />
      )}
      {rows.slice(lines.length).map(renderRow)}
    </Group>
  );
}
