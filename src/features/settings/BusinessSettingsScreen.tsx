import type { ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { parseTaxRate, plainTaxRate } from '@/core/numbers';
import * as field from '@/core/records/fields';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { businessText as text } from '@/i18n/settings';
import { Notice, PercentField, rules, TextField, useForm } from '@/ui';
import { RegionFields, regionRules } from './RegionFields';
import { SettingsScreen } from './SettingsScreen';

export function BusinessSettingsScreen(): ReactElement {
  const { name, businessDetails, currency, timeZone, taxRate } = useCatalogueValue(settingsOf);
  const form = useForm(
    { name, businessDetails, currency, timeZone, taxRate: plainTaxRate(taxRate) },
    {
      ...regionRules,
      name: rules.schema(field.name),
      businessDetails: rules.schema(field.notes),
      taxRate: rules.number(parseTaxRate),
    },
  );
  return (
    <SettingsScreen title={text.title} form={form}>
      <TextField label={text.name} autoCapitalize="words" {...form.field('name')} />
      <TextField
        label={text.details}
        hint={text.detailsHint}
        multiline
        {...form.field('businessDetails')}
      />
      <RegionFields currency={form.field('currency')} timeZone={form.field('timeZone')} />
      <PercentField label={text.taxRate} hint={text.taxRateHint} {...form.field('taxRate')} />
      <Notice tone="neutral" message={text.oldBills} />
    </SettingsScreen>
  );
}
