import type { ReactElement } from 'react';
import { getRecord } from '@/core/data/catalogue';
import { billOf, rentFor } from '@/core/lending/bill';
import { countsOf } from '@/core/lending/lines';
import { setPrice } from '@/core/lending/money';
import { formatMoney, parseMoney, plainMoney } from '@/core/numbers';
import type { BorrowLine } from '@/core/records/registry';
import { useRun } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { priceText as text } from '@/i18n/lendingBill';
import { ChoiceField, Group, MoneyField, rules, useForm } from '@/ui';
import { explain } from '../failures';
import { useSession } from '../SessionScope';
import { FormSheet } from '../sheets/FormSheet';
import { describeRate, titleOf } from '../wording';
import { AmountRow } from './AmountRow';
import { describeWorking } from './rows';

const options = (['day', 'event'] as const).map((value) => ({ value, label: text.units[value] }));

export function PriceSheet({ line }: { line: BorrowLine }): ReactElement {
  const { db, session, sessionId, closeSheet } = useSession();
  const run = useRun();
  const item = getRecord(db, 'item', line.itemId);
  const form = useForm(
    {
      unitPrice: line.unitPrice === null ? '' : plainMoney(line.unitPrice),
      rentalUnit: line.rentalUnit ?? 'day',
    },
    { unitPrice: rules.optional(rules.money) },
  );
  const typed = parseMoney(form.values.unitPrice);
  const preview = { ...line, ...form.values, unitPrice: typed.ok ? typed.value : null };
  const qty = Math.max(line.qtyPlanned, countsOf(db, line).qtyOut);
  const { days } = billOf(db, session);

  function save(): void {
    const price = form.validate();
    if (!price) return;
    const result = run(setPrice, { sessionId, itemId: line.itemId, ...price });
    if (result.ok) closeSheet();
    else form.setError('unitPrice', explain(result.failure));
  }

  return (
    <FormSheet
      title={titleOf(db, line)}
      dirty={form.dirty}
      submit={{ label: common.save, onPress: save }}
    >
      <MoneyField
        label={text.price}
        hint={item && text.hint(describeRate(item.rentalPrice, item.rentalUnit))}
        currency={session.currency}
        autoFocus
        {...form.field('unitPrice')}
        onSubmit={save}
      />
      <ChoiceField label={text.unit} options={options} {...form.field('rentalUnit')} />
      <Group>
        <AmountRow
          label={describeWorking(preview, qty, days)}
          value={formatMoney(rentFor(preview, qty, days))}
          total
        />
      </Group>
    </FormSheet>
  );
}
