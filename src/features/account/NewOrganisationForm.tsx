import { useState, type ReactElement } from 'react';
import * as field from '@/core/records/fields';
import { RegionFields, regionRules } from '@/features/settings/RegionFields';
import { useAccount } from '@/hooks/useAccount';
import { joinText as text } from '@/i18n/account';
import { businessText } from '@/i18n/settings';
import { deviceLocale } from '@/services/device/locale';
import { Button, Notice, rules, TextField, useForm } from '@/ui';
import { useServerCall } from './useServerCall';

/** Unless it is the main thing to do, it waits behind a button. */
export function NewOrganisationForm({ isMain }: { isMain?: boolean }): ReactElement {
  const { manager } = useAccount();
  const call = useServerCall();
  const [asked, setAsked] = useState(false);
  const form = useForm(
    () => {
      const { currency, timeZone } = deviceLocale();
      return { name: '', currency, timeZone };
    },
    { name: rules.schema(field.name), ...regionRules },
  );

  function create(): void {
    const organisation = form.validate();
    if (organisation) void call.send(() => manager.createOrganisation(organisation));
  }

  if (!isMain && !asked && !form.dirty) {
    return (
      <Button label={text.another} icon="plus" variant="secondary" onPress={() => setAsked(true)} />
    );
  }
  return (
    <>
      <TextField
        label={businessText.name}
        autoCapitalize="words"
        autoFocus={asked}
        onSubmit={create}
        {...form.field('name')}
      />
      <RegionFields currency={form.field('currency')} timeZone={form.field('timeZone')} />
      {call.error && <Notice tone="red" message={call.error} />}
      <Button label={text.create} busy={call.busy} onPress={create} />
    </>
  );
}
