import type { ReactElement } from 'react';
import { inviteReply } from '@/core/account/wire';
import * as field from '@/core/records/fields';
import type { Role } from '@/core/records/registry';
import { signInText } from '@/i18n/account';
import { roleNames, teamText as text } from '@/i18n/team';
import { Button, ChoiceField, Notice, rules, Sheet, TextField, useForm } from '@/ui';
import { useTeamCall } from './useTeamCall';

const roles = (['member', 'admin'] as const).map((value) => ({ value, label: roleNames[value] }));

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const call = useTeamCall();
  const form = useForm(
    { email: '', role: 'member' as Role },
    { email: rules.schema(field.email, signInText.badEmail) },
  );

  async function invite(): Promise<void> {
    const body = form.validate();
    if (!body) return;
    const invited = await call.send(
      { method: 'POST', path: '/members/invite', body, reply: inviteReply },
      ({ mailFailed }) => (mailFailed ? text.inviteNotMailed : text.inviteSent)(body.email),
    );
    if (invited) onClose();
  }

  return (
    <Sheet
      title={text.invite}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={text.sendInvite} busy={call.busy} onPress={invite} />}
    >
      <TextField
        label={signInText.email}
        hint={text.emailHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmit={invite}
        {...form.field('email')}
      />
      <ChoiceField
        label={text.role}
        hint={text.rights[form.values.role]}
        options={roles}
        value={form.values.role}
        onChange={(role) => form.set({ role })}
      />
      {call.error && <Notice tone="red" message={call.error} />}
    </Sheet>
  );
}
