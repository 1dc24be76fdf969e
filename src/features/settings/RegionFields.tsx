import { useState, type ReactElement } from 'react';
import { timeZoneNames } from '@/core/dates';
import * as field from '@/core/records/fields';
import { businessText as text } from '@/i18n/settings';
import { OptionPicker, rules, SelectField, TextField, type Binding } from '@/ui';

export const regionRules = { currency: rules.schema(field.currency, text.badCurrency) };

const spaced = (zone: string): string => zone.replace(/_/g, ' ');

export function RegionFields({
  currency,
  timeZone,
}: Record<'currency' | 'timeZone', Binding<string>>): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <TextField
        label={text.currency}
        hint={text.currencyHint}
        autoCapitalize="characters"
        autoCorrect={false}
        {...currency}
      />
      <SelectField
        label={text.timeZone}
        hint={text.timeZoneHint}
        icon="earth"
        text={spaced(timeZone.value)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <OptionPicker
          title={text.timeZone}
          searchLabel={text.findCity}
          options={timeZoneNames().map((value) => ({ value, label: spaced(value) }))}
          selected={[timeZone.value]}
          onPick={timeZone.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
