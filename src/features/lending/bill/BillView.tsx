import type { ReactElement } from 'react';
import { billOrQuoteOf } from '@/core/lending/bill';
import { billText as text } from '@/i18n/lendingBill';
import { Button, Card, Scroll } from '@/ui';
import { AttentionNotice } from '../attention/AttentionNotice';
import { ButtonPair } from '../ButtonPair';
import { DocumentRows } from '../documents/DocumentRows';
import { useSession } from '../SessionScope';
import { BillGroup } from './BillGroup';
import { ChargeSheet } from './ChargeSheet';
import { DepositCard } from './DepositCard';
import { PaymentSheet } from './PaymentSheet';
import { Proposals } from './Proposals';
import { balanceRows, plannedRows, rentRows } from './rows';
import { Totals } from './Totals';

export function BillView(): ReactElement {
  const { db, session, status } = useSession();
  const bill = billOrQuoteOf(db, session);
  const rentNote = bill.lines.length > 0 ? text.rentNote : text.noRentNote;
  const [title, note] = bill.isQuote ? [text.quote, text.quoteNote] : [text.rent, rentNote];
  return (
    <Scroll>
      <AttentionNotice db={db} sessionId={session.id} />
      <Card>
        <Totals />
      </Card>
      <Proposals />
      <BillGroup
        title={title}
        note={status === 'closed' ? undefined : note}
        rows={rentRows(db, session, bill)}
      />
      <BillGroup title={text.charges} rows={balanceRows(db, session, bill)} />
      <DepositCard bill={bill} />
      <BillGroup title={text.planned} note={text.plannedNote} rows={plannedRows(db, bill)} />
      <DocumentRows kind="statement" />
    </Scroll>
  );
}

export function BillButtons(): ReactElement {
  const { status, openSheet } = useSession();
  const charge = { label: text.addCharge, onPress: () => openSheet(<ChargeSheet />) };
  const pay = { label: text.addPayment, onPress: () => openSheet(<PaymentSheet />) };
  return status === 'closed' ? <Button {...pay} /> : <ButtonPair actions={[charge, pay]} />;
}
