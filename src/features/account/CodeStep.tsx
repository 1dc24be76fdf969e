import type { ReactElement } from 'react';
import { ok } from '@/core/result';
import { useAccount } from '@/hooks/useAccount';
import { signInText as text } from '@/i18n/account';
import { Button, Inline, Notice, rules, TextField, useForm, useToast, type Rule } from '@/ui';
import { useServerCall } from './useServerCall';
import { Welcome } from './Welcome';

export interface Recipient {
  serverUrl: string;
  email: string;
}

const sixDigits: Rule<string, string> = (typed) => {
  const digits = typed.replace(/\D/g, '');
  return digits.length === 6 ? ok(digits) : rules.refuse(text.badCode);
};

export function CodeStep({
  serverUrl,
  email,
  onBack,
}: Recipient & { onBack(): void }): ReactElement {
  const { manager } = useAccount();
  const toast = useToast();
  const call = useServerCall();
  const form = useForm({ code: '' }, { code: sixDigits });

  function signIn(): void {
    const typed = form.validate();
    if (typed) void call.send(() => manager.verify(serverUrl, email, typed.code));
  }

  async function sendAgain(): Promise<void> {
    if (await call.send(() => manager.requestCode(serverUrl, email))) toast(text.sentAgain);
  }

  return (
    <Welcome title={text.codeTitle} message={text.codeMessage(email)}>
      <TextField
        label={text.code}
        hint={text.codeHint}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmit={signIn}
        {...form.field('code')}
      />
      {call.error && <Notice tone="red" message={call.error} />}
      <Button label={text.signIn} busy={call.busy} onPress={signIn} />
      <Inline justify="center" wrap>
        <Button label={text.sendAgain} variant="text" compact onPress={sendAgain} />
        <Button label={text.changeAddress} variant="text" compact onPress={onBack} />
      </Inline>
    </Welcome>
  );
}
