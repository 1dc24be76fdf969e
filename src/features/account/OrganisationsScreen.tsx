import type { ReactElement } from 'react';
import { Screen } from '@/features/shell/Screen';
import { joinText as text } from '@/i18n/account';
import { Text } from '@/ui';
import { NewOrganisationForm } from './NewOrganisationForm';
import { OrganisationChoices } from './OrganisationChoices';

export function OrganisationsScreen(): ReactElement {
  return (
    <Screen title={text.screen} back="/more">
      <OrganisationChoices />
      <Text variant="meta">{text.switchNote}</Text>
      <NewOrganisationForm />
    </Screen>
  );
}
