import type { ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { parseCount } from '@/core/numbers';
import { warnDays } from '@/core/records/fields';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { warningText as text } from '@/i18n/settings';
import { CountField, rules, SwitchRow, Text, useForm } from '@/ui';
import { SettingsScreen } from './SettingsScreen';

export function WarningSettingsScreen(): ReactElement {
  const { expiryWarnDays, lowStockWarn } = useCatalogueValue(settingsOf);
  const form = useForm(
    { expiryWarnDays: String(expiryWarnDays), lowStockWarn },
    { expiryWarnDays: rules.number(parseCount, warnDays) },
  );
  return (
    <SettingsScreen title={text.title} form={form}>
      <Text color="quiet">{text.intro}</Text>
      <CountField
        label={text.expiry}
        hint={text.expiryHint}
        suffix={text.days}
        {...form.field('expiryWarnDays')}
      />
      <SwitchRow
        title={text.lowStock}
        meta={text.lowStockHint}
        value={form.values.lowStockWarn}
        onChange={(value) => form.set({ lowStockWarn: value })}
      />
    </SettingsScreen>
  );
}
