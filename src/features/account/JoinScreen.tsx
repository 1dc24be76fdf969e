import type { ReactElement } from 'react';
import type { Account, Seat } from '@/core/account/wire';
import { useAccount } from '@/hooks/useAccount';
import { accountText, joinText as text } from '@/i18n/account';
import { Button } from '@/ui';
import { NewOrganisationForm } from './NewOrganisationForm';
import { OrganisationChoices } from './OrganisationChoices';
import { Welcome } from './Welcome';

export function JoinScreen({ account, lost }: { account: Account; lost: Seat[] }): ReactElement {
  const { manager } = useAccount();
  const isNew = account.invites.length + account.memberships.length + lost.length === 0;
  const { title, message } = isNew ? text.first : text.choose;
  return (
    <Welcome title={title} message={message(account.user.email)}>
      <OrganisationChoices />
      <NewOrganisationForm isMain={isNew} />
      <Button label={accountText.signOut} variant="text" onPress={manager.signOut} />
    </Welcome>
  );
}
