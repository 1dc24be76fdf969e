import { useState, type ReactElement } from 'react';
import { parseServerAddress } from '@/core/account/serverAddress';
import * as field from '@/core/records/fields';
import { ok } from '@/core/result';
import { useAccount } from '@/hooks/useAccount';
import { signInText as text } from '@/i18n/account';
import type { AccountState } from '@/store/account/manager';
import { Button, Notice, rules, TextField, useForm } from '@/ui';
import { CodeStep, type Recipient } from './CodeStep';
import { useServerCall } from './useServerCall';
import { Welcome } from './Welcome';

export function SignInScreen({
  last,
}: {
  last: Extract<AccountState, { phase: 'signedOut' }>;
}): ReactElement {
  const { manager, host } = useAccount();
  const call = useServerCall();
  const [sentTo, setSentTo] = useState<Recipient | null>(null);
  const form = useForm(
    { serverUrl: last.serverUrl ?? '', email: last.email ?? '' },
    {
      email: rules.schema(field.email, text.badEmail),
      serverUrl(typed: string) {
        const address = host.homeServer ? ok(host.homeServer) : parseServerAddress(typed);
        return address.ok ? address : rules.refuse(text.badServer[address.failure.kind]);
      },
    },
  );

  async function sendCode(): Promise<void> {
    const to = form.validate();
    if (to && (await call.send(() => manager.requestCode(to.serverUrl, to.email)))) setSentTo(to);
  }

  if (sentTo) return <CodeStep {...sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Welcome title={text.title} message={text.message}>
      {last.expired && <Notice tone="amber" message={text.expired} />}
      {!host.homeServer && (
        <TextField
          label={text.server}
          hint={text.serverHint}
          placeholder="stock.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('serverUrl')}
        />
      )}
      <TextField
        label={text.email}
        hint={text.emailHint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmit={sendCode}
        {...form.field('email')}
      />
      {call.error && <Notice tone="red" message={call.error} />}
      <Button label={text.sendCode} busy={call.busy} onPress={sendCode} />
    </Welcome>
  );
}
