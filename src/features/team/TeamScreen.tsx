import { useState, type ReactElement } from 'react';
import { doneReply } from '@/core/account/wire';
import { listLive } from '@/core/data/catalogue';
import type { Membership } from '@/core/records/registry';
import { sortByText } from '@/core/text/fold';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { roleNames, teamText as text } from '@/i18n/team';
import {
  Badge,
  Button,
  Inline,
  List,
  Menu,
  Notice,
  Row,
  Text,
  useConfirm,
  type Action,
} from '@/ui';
import { InviteSheet } from './InviteSheet';
import { useTeamCall } from './useTeamCall';

export function TeamScreen(): ReactElement {
  const db = useCatalogue();
  const me = useStoreSelector((state) => state.data.meta.userId);
  const confirm = useConfirm();
  const call = useTeamCall();
  const [inviting, setInviting] = useState(false);
  const people = sortByText(
    listLive(db, 'membership').filter(({ status }) => status !== 'removed'),
    ({ email }) => email,
  );

  function actionsFor({ id, userId, email, role, status }: Membership): Action[] {
    const path = `/members/${id}`;
    const next = role === 'admin' ? 'member' : 'admin';
    const removal =
      text.removal[status === 'invited' ? 'invite' : userId === me ? 'self' : 'member'](email);
    return [
      {
        label: text.make[next],
        icon: next === 'admin' ? 'shield-account-outline' : 'account-outline',
        async onPress() {
          if (userId === me && !(await confirm(text.stepDown))) return;
          await call.send({ method: 'PATCH', path, body: { role: next }, reply: doneReply }, () =>
            text.roleChanged(email, next),
          );
        },
      },
      {
        label: removal.confirmLabel,
        icon: 'account-remove-outline',
        danger: true,
        async onPress() {
          if (await confirm({ ...removal, danger: true }))
            await call.send({ method: 'DELETE', path, reply: doneReply }, () =>
              text.removed(email),
            );
        },
      },
    ];
  }

  return (
    <Screen
      title={text.title}
      back="/more"
      scroll={false}
      toolbar={call.error && <Notice tone="red" message={call.error} />}
      footer={
        <Button label={text.invite} icon="account-plus-outline" onPress={() => setInviting(true)} />
      }
    >
      <List
        data={people}
        keyOf={({ id }) => id}
        footer={<Text variant="meta">{text.note}</Text>}
        renderRow={(person) => (
          <Row
            icon={person.status === 'invited' ? 'email-outline' : 'account-outline'}
            tone={person.role === 'admin' ? 'accent' : 'neutral'}
            title={person.email}
            controls={<Menu title={person.email} actions={actionsFor(person)} />}
          >
            <Inline gap="xs" wrap>
              <Badge
                label={roleNames[person.role]}
                tone={person.role === 'admin' ? 'accent' : 'neutral'}
              />
              {person.status === 'invited' && <Badge label={text.invited} tone="amber" />}
              {person.userId === me && <Badge label={text.you} />}
            </Inline>
          </Row>
        )}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
