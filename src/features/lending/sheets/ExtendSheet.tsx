import { useState, type ReactElement } from 'react';
import { formatInstant } from '@/core/dates';
import { clashesOf } from '@/core/lending/availability';
import { billOf } from '@/core/lending/bill';
import { extend, proposedDue, proposedFee } from '@/core/lending/extend';
import { daysOn, dueOn, rentalDays } from '@/core/lending/periods';
import { dueOf } from '@/core/lending/sessions';
import { formatMoney, plainMoney } from '@/core/numbers';
import * as field from '@/core/records/fields';
import { useRun } from '@/hooks/useWorkspace';
import { extendText as text } from '@/i18n/lending';
import { billText } from '@/i18n/lendingBill';
import {
  Chip,
  Chips,
  Column,
  DateTimeField,
  MoneyField,
  Notice,
  rules,
  TextField,
  useForm,
} from '@/ui';
import { ClashNotice } from '../ClashNotice';
import { explain } from '../failures';
import { useSession } from '../SessionScope';
import { useLedger } from '../useLedger';
import { FormSheet } from './FormSheet';

const QUICK_DAYS = [1, 2, 3, 7];

export function ExtendSheet(): ReactElement {
  const { db, session, sessionId, now, closeSheet } = useSession();
  const { timeZone, currency, isRental } = session;
  const run = useRun();
  const { announce } = useLedger();
  const due = dueOf(db, session);
  const termsFor = (newDue: number): { newDue: number; fee: string } => ({
    newDue,
    fee: plainMoney(proposedFee(db, session, newDue)),
  });
  const form = useForm(() => ({ ...termsFor(proposedDue(db, session, now)), note: '' }), {
    fee: (typed: string) => rules.money(typed.trim() || '0'),
    note: rules.schema(field.notes),
  });
  const [feeTyped, setFeeTyped] = useState(false);
  const { newDue } = form.values;
  const moveTo = (date: number): void => form.set(feeTyped ? { newDue: date } : termsFor(date));

  function save(): void {
    const terms = form.validate();
    if (!terms) return;
    const result = run(extend, { sessionId, ...terms });
    if (!result.ok) return form.setError('newDue', explain(result.failure));
    closeSheet();
    announce(text.done(formatInstant(newDue, timeZone)), [result.value]);
  }

  return (
    <FormSheet
      title={text.title}
      dirty={form.dirty}
      submit={{ label: text.confirm, onPress: save }}
    >
      <Column gap="xs">
        <DateTimeField
          label={text.newDue}
          hint={text.now(formatInstant(due, timeZone))}
          timeZone={timeZone}
          min={due}
          proposeFor={(date) => dueOn(date, due, timeZone)}
          {...form.field('newDue')}
          onChange={moveTo}
        />
        <Chips scroll>
          {QUICK_DAYS.map((days) => (
            <Chip
              key={days}
              label={text.moreDays(days)}
              selected={newDue === daysOn(due, days, timeZone)}
              onPress={() => moveTo(daysOn(due, days, timeZone))}
            />
          ))}
        </Chips>
      </Column>
      <ClashNotice clashes={clashesOf(db, { session, now, newDue })} />
      {isRental && (
        <MoneyField
          label={text.fee}
          hint={text.feeHint(
            rentalDays(due, newDue, timeZone),
            formatMoney(proposedFee(db, session, newDue)),
          )}
          currency={currency}
          {...form.field('fee')}
          onChange={(fee) => {
            setFeeTyped(true);
            form.set({ fee });
          }}
          onSubmit={save}
        />
      )}
      {billOf(db, session).charges.some(({ kind, covers }) => kind === 'late' && covers > 0) && (
        <Notice message={text.lateFeeCharged} />
      )}
      <TextField label={billText.note} {...form.field('note')} onSubmit={save} />
    </FormSheet>
  );
}
