import type { ReactElement, ReactNode } from 'react';
import { saveSettings, type Settings } from '@/core/catalogue/organisation';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useLeaveGuard } from '@/features/shell/useLeaveGuard';
import { useRun } from '@/hooks/useWorkspace';
import { common, describeFailure } from '@/i18n/common';
import { settingsText } from '@/i18n/settings';
import { Button, useToast, type Form } from '@/ui';

interface Props<Values> {
  title: string;
  form: Form<Values, Partial<Settings>>;
  children: ReactNode;
}

/** Saves the settings that were touched, and leaves the rest to whoever else is changing them. */
export function SettingsScreen<Values>({ title, form, children }: Props<Values>): ReactElement {
  const run = useRun();
  const toast = useToast();
  const goBack = useGoBack('/more');
  const release = useLeaveGuard(form.dirty);

  function save(): void {
    const values = form.validate();
    if (!values) return;
    const touched = Object.entries(values).filter(([name]) =>
      form.touched.includes(name as keyof Values),
    );
    const saved = run(saveSettings, Object.fromEntries(touched));
    if (!saved.ok) return toast(describeFailure(saved.failure), { error: true });
    toast(settingsText.saved);
    release();
    goBack();
  }

  return (
    <Screen title={title} back="/more" footer={<Button label={common.save} onPress={save} />}>
      {children}
    </Screen>
  );
}
