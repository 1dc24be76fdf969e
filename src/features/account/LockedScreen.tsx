import type { ReactElement } from 'react';
import { rowsOf } from '@/core/data/table';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { accountText, lockedText as text } from '@/i18n/account';
import { shareFile } from '@/services/share/share';
import { Button, Notice, useToast } from '@/ui';
import { NewOrganisationForm } from './NewOrganisationForm';
import { OrganisationChoices } from './OrganisationChoices';
import { useSignOut } from './useSignOut';
import { Welcome } from './Welcome';

/** All that a removed member can still reach: their own unsent work, and a way on. */
export function LockedScreen(): ReactElement {
  const queue = useStoreSelector((state) => state.data.queue);
  const signOut = useSignOut();
  const toast = useToast();

  function share(): void {
    const content = JSON.stringify({ changes: rowsOf(queue) }, null, 2);
    shareFile({ fileName: text.fileName, mimeType: 'application/json', content }).catch(() =>
      toast(text.cannotShare, { error: true }),
    );
  }

  return (
    <Welcome title={text.title} message={text.message}>
      {queue.size > 0 && (
        <Notice
          tone="amber"
          message={text.unsent(queue.size)}
          actions={[{ label: text.share, onPress: share }]}
        />
      )}
      <OrganisationChoices />
      <NewOrganisationForm />
      <Button label={accountText.signOut} variant="text" onPress={signOut} />
    </Welcome>
  );
}
