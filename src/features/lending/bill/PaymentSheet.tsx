import { useState, type ReactElement } from 'react';
import { billOrQuoteOf } from '@/core/lending/bill';
import { addPayment } from '@/core/lending/money';
import { formatMoney } from '@/core/numbers';
import { billText as text, paymentNames } from '@/i18n/lendingBill';
import { ChoiceField } from '@/ui';
import { useSession } from '../SessionScope';
import { FormSheet } from '../sheets/FormSheet';
import { SumFields, useSumForm } from './sumForm';

const KINDS = ['payment', 'deposit', 'refund'] as const;
type Kind = (typeof KINDS)[number];

const options = KINDS.map((value) => ({ value, label: paymentNames[value] }));

export function PaymentSheet({ kind: initial = 'payment' }: { kind?: Kind }): ReactElement {
  const { db, session, sessionId } = useSession();
  const [kind, setKind] = useState(initial);
  const { form, save } = useSumForm(null, (run, sum) =>
    run(addPayment, { sessionId, kind, ...sum }),
  );
  const { balance } = billOrQuoteOf(db, session);
  const amount = { payment: balance, refund: -balance, deposit: 0 }[kind];
  return (
    <FormSheet
      title={text.addPayment}
      dirty={form.dirty}
      submit={{ label: text.record[kind], onPress: save }}
    >
      <ChoiceField label={text.kind} hideLabel options={options} value={kind} onChange={setKind} />
      <SumFields
        form={form}
        onSubmit={save}
        hint={kind === 'deposit' ? text.depositHint : text.bookkeeping}
        placeholder={text.paymentPlaceholder}
        offers={amount > 0 ? [{ label: text.wholeBalance(formatMoney(amount)), amount }] : []}
      />
    </FormSheet>
  );
}
