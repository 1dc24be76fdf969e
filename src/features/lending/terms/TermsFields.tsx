import type { ReactElement } from 'react';
import { suggestBorrowers } from '@/core/lending/overview';
import { dueAfterMove, dueOn, rentalDays } from '@/core/lending/periods';
import type { BorrowSession } from '@/core/records/registry';
import { useNow } from '@/hooks/useNow';
import { joinParts, termsText as text } from '@/i18n/lending';
import { deviceLocale } from '@/services/device/locale';
import { Chip, Chips, Column, DateTimeField, PercentField, SwitchRow, TextField } from '@/ui';
import type { TermsForm } from './useTermsForm';

const SUGGESTIONS = 6;

interface Props {
  form: TermsForm;
  timeZone: string;
  /** Earlier borrowers to offer. */
  recent?: readonly BorrowSession[];
  extended?: boolean;
}

export function TermsFields({ form, timeZone, recent = [], extended }: Props): ReactElement {
  const now = useNow();
  const { borrowerName, contactNote, startAt, dueAt, isRental } = form.values;
  const suggestions = suggestBorrowers(recent, borrowerName).slice(0, SUGGESTIONS);
  const foreignZone = timeZone === deviceLocale().timeZone ? null : timeZone;
  const length = text.length(rentalDays(startAt, dueAt, timeZone), foreignZone);
  return (
    <>
      <Column gap="xs">
        <TextField
          label={text.borrower}
          placeholder={text.borrowerPlaceholder}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field('borrowerName')}
        />
        {suggestions.length > 0 && (
          <Chips scroll>
            {suggestions.map((earlier) => (
              <Chip
                key={earlier.id}
                icon="history"
                label={earlier.borrowerName}
                accessibilityLabel={text.pickBorrower(earlier.borrowerName)}
                onPress={() =>
                  form.set({
                    borrowerName: earlier.borrowerName,
                    contactNote: contactNote || earlier.contactNote,
                  })
                }
              />
            ))}
          </Chips>
        )}
      </Column>
      <TextField
        label={text.contact}
        placeholder={text.contactPlaceholder}
        multiline
        {...form.field('contactNote')}
      />
      <DateTimeField
        label={text.start}
        hint={startAt > now ? text.startsLater : undefined}
        timeZone={timeZone}
        value={startAt}
        onChange={(moved) =>
          form.set({ startAt: moved, dueAt: dueAfterMove(form.values, moved, timeZone) })
        }
      />
      <DateTimeField
        label={text.due}
        hint={joinParts(length, extended && text.beforeExtensions)}
        timeZone={timeZone}
        min={startAt}
        proposeFor={(date) => dueOn(date, startAt, timeZone)}
        {...form.field('dueAt')}
      />
      <SwitchRow
        title={text.rental}
        meta={text.rentalMeta}
        value={isRental}
        onChange={(on) => form.set({ isRental: on })}
      />
      {isRental && (
        <PercentField label={text.taxRate} hint={text.taxHint} {...form.field('taxRate')} />
      )}
    </>
  );
}
