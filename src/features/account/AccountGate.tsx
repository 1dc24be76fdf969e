import type { ReactElement } from 'react';
import { PlainPage } from '@/features/shell/PlainPage';
import { useAccount } from '@/hooks/useAccount';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { accountText } from '@/i18n/account';
import { WorkspaceProvider } from '@/providers/WorkspaceProvider';
import { Failed } from '@/ui';
import { JoinScreen } from './JoinScreen';
import { LockedScreen } from './LockedScreen';
import { Opening } from './Opening';
import { SignInScreen } from './SignInScreen';

/** Shows what must come first in place of the app, so a link still leads where it should afterwards. */
export function AccountGate({ children }: { children: ReactElement }): ReactElement {
  const { state, manager } = useAccount();
  switch (state.phase) {
    case 'loading':
      return <Opening />;
    case 'failed': {
      const text = accountText.cannotOpen[state.failure.kind];
      return (
        <PlainPage title={text.title}>
          <Failed {...text} onRetry={manager.start} />
        </PlainPage>
      );
    }
    case 'signedOut':
      return <SignInScreen last={state} />;
    case 'joining':
      return <JoinScreen account={state.account} lost={state.lost} />;
    case 'active':
      return (
        <WorkspaceProvider key={state.account.orgId} workspace={state.workspace}>
          <UnlessLocked>{children}</UnlessLocked>
        </WorkspaceProvider>
      );
  }
}

function UnlessLocked({ children }: { children: ReactElement }): ReactElement {
  return useStoreSelector((state) => state.data.meta.locked) ? <LockedScreen /> : children;
}
