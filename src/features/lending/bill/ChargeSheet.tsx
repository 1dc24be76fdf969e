import { useState, type ReactElement } from 'react';
import { billOrQuoteOf } from '@/core/lending/bill';
import { addCharge } from '@/core/lending/money';
import { formatMoney } from '@/core/numbers';
import { billText as text, chargeNames, proposalText } from '@/i18n/lendingBill';
import { ChoiceField } from '@/ui';
import { useSession } from '../SessionScope';
import { FormSheet } from '../sheets/FormSheet';
import { SumFields, useSumForm } from './sumForm';

const KINDS = ['other', 'damage', 'late', 'discount'] as const;
const DISCOUNT_PERCENTS = [5, 10, 15, 20];

const options = KINDS.map((value) => ({ value, label: chargeNames[value] }));

export function ChargeSheet(): ReactElement {
  const { db, session, sessionId, now } = useSession();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('other');
  const { form, save } = useSumForm(null, (run, sum) =>
    run(addCharge, { sessionId, kind, ...sum }),
  );
  const { rentalTotal, plannedRent } = billOrQuoteOf(db, session);
  // Once a session has started, the rest of its plan may never go out.
  const rent = rentalTotal + (session.startAt > now ? plannedRent : 0);
  const discount = kind === 'discount' && {
    hint: text.discountHint(formatMoney(rent)),
    offers: DISCOUNT_PERCENTS.map((percent) => ({
      label: text.percent(percent),
      amount: Math.round((rent * percent) / 100),
    })),
  };
  return (
    <FormSheet
      title={text.chargeOrDiscount}
      dirty={form.dirty}
      submit={{ label: proposalText.accept, onPress: save }}
    >
      <ChoiceField label={text.kind} hideLabel options={options} value={kind} onChange={setKind} />
      <SumFields
        form={form}
        onSubmit={save}
        placeholder={kind === 'other' ? text.chargePlaceholder : undefined}
        {...discount}
      />
    </FormSheet>
  );
}
