import type { ReactElement } from 'react';
import type { Entry } from '@/core/lending/entries';
import { plainMoney } from '@/core/numbers';
import * as field from '@/core/records/fields';
import type { Result } from '@/core/result';
import { useRun } from '@/hooks/useWorkspace';
import { billText as text } from '@/i18n/lendingBill';
import type { Run } from '@/store/device';
import { Chip, Chips, Column, MoneyField, rules, TextField, useForm, type Form } from '@/ui';
import { explain, type LendingFailure } from '../failures';
import { describeEntries } from '../history/describe';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';

interface Sum {
  amount: number;
  note: string;
}

interface SumForm {
  form: Form<Record<keyof Sum, string>, Sum>;
  save(): void;
  record(sum: Sum): void;
}

/** An amount and a note, which is what every charge and payment asks for. */
export function useSumForm(
  initial: number | null,
  write: (run: Run, sum: Sum) => Result<Entry | Entry[], LendingFailure>,
): SumForm {
  const { db, session, closeSheet } = useSession();
  const run = useRun();
  const { announce } = useLedger();
  const form = useForm(
    { amount: initial === null ? '' : plainMoney(initial), note: '' },
    { amount: rules.money, note: rules.schema(field.notes) },
  );

  function record(sum: Sum | null): void {
    if (!sum) return;
    const result = write(run, { ...sum, note: sum.note.trim() });
    if (!result.ok) return form.setError('amount', explain(result.failure));
    const entries = [result.value].flat();
    closeSheet();
    announce(describeEntries(db, session, entries).title, entries);
  }
  return { form, record, save: () => record(form.validate()) };
}

interface Props {
  form: SumForm['form'];
  onSubmit(): void;
  hint?: string;
  placeholder?: string;
  /** Amounts that one tap fills in. */
  offers?: readonly ({ label: string } & Pick<Sum, 'amount'>)[];
}

export function SumFields({ form, onSubmit, hint, placeholder, offers = [] }: Props): ReactElement {
  const { session } = useSession();
  return (
    <>
      <Column gap="xs">
        <MoneyField
          label={text.amount}
          hint={hint}
          currency={session.currency}
          autoFocus
          {...form.field('amount')}
          onSubmit={onSubmit}
        />
        {offers.length > 0 && (
          <Chips>
            {offers.map(({ label, amount }) => (
              <Chip
                key={label}
                label={label}
                selected={form.values.amount === plainMoney(amount)}
                onPress={() => form.set({ amount: plainMoney(amount) })}
              />
            ))}
          </Chips>
        )}
      </Column>
      <TextField
        label={text.note}
        placeholder={placeholder}
        {...form.field('note')}
        onSubmit={onSubmit}
      />
    </>
  );
}
