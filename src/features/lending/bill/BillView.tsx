import { useState, type ReactElement } from 'react';
import { billOf } from '@/core/lending/bill';
import { undoEntries } from '@/core/lending/undo';
import { formatMoney } from '@/core/numbers';
import { billText as text } from '@/i18n/lendingBill';
import { historyText } from '@/i18n/lendingHistory';
import { ActionSheet, Button, Card, Group, Scroll, useToast, type Action } from '@/ui';
import { AttentionNotice } from '../attention/AttentionNotice';
import { ButtonPair } from '../ButtonPair';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';
import { AmountRow } from './AmountRow';
import { ChargeSheet } from './ChargeSheet';
import { DepositCard } from './DepositCard';
import { PaymentSheet } from './PaymentSheet';
import { PriceSheet } from './PriceSheet';
import { Proposals } from './Proposals';
import { balanceRows, lineRows, rentalTotalRows, type BillRow } from './rows';
import { Totals } from './Totals';

const LINES_SHOWN = 10;

export function BillView(): ReactElement {
  const { db, session, status, openSheet, closeSheet } = useSession();
  const { attempt } = useLedger();
  const toast = useToast();
  const [shown, setShown] = useState(LINES_SHOWN);
  const bill = billOf(db, session);
  const lines = lineRows(db, bill);
  const closed = status === 'closed';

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
    const changeable = source && (!closed || source.type === 'payment');
    return (
      <AmountRow
        key={source?.id ?? row.label}
        {...wording}
        value={formatMoney(amount)}
        onPress={changeable ? () => change(row) : undefined}
      />
    );
  }

  const rentNote =
    bill.plannedRent > 0 ? text.plannedNote(formatMoney(bill.plannedRent)) : text.rentNote;
  return (
    <Scroll>
      <AttentionNotice db={db} sessionId={session.id} />
      <Card>
        <Totals />
      </Card>
      <Proposals />
      <Group title={text.rent} note={closed ? undefined : rentNote}>
        {lines.slice(0, shown).map(renderRow)}
        {lines.length > shown && (
          <Button
            label={text.allLines(lines.length)}
            variant="text"
            compact
            onPress={() => setShown(Infinity)}
          />
        )}
        {rentalTotalRows(session, bill).map(renderRow)}
      </Group>
      <Group title={text.charges}>{balanceRows(db, session, bill).map(renderRow)}</Group>
      <DepositCard bill={bill} />
    </Scroll>
  );
}

export function BillButtons(): ReactElement {
  const { status, openSheet } = useSession();
  const charge = { label: text.addCharge, onPress: () => openSheet(<ChargeSheet />) };
  const pay = { label: text.addPayment, onPress: () => openSheet(<PaymentSheet />) };
  return status === 'closed' ? <Button {...pay} /> : <ButtonPair actions={[charge, pay]} />;
}
