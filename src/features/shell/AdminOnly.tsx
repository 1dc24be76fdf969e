import type { ReactElement } from 'react';
import { useRole } from '@/hooks/useWorkspace';
import { shellText } from '@/i18n/shell';
import { Empty } from '@/ui';
import { Screen } from './Screen';

/** Stands before a screen that More does not offer to members, since a link can still lead there. */
export function AdminOnly({ children }: { children: ReactElement }): ReactElement {
  if (useRole() === 'admin') return children;
  return (
    <Screen title={shellText.adminOnly.screen} back="/more">
      <Empty icon="shield-lock-outline" tone="neutral" {...shellText.adminOnly} />
    </Screen>
  );
}
