import { useAccount } from '@/hooks/useAccount';
import { useWorkspace } from '@/hooks/useWorkspace';
import { signOutQuestion } from '@/i18n/account';
import { useConfirm } from '@/ui';

/** It always asks: with no signal there is no way back in. */
export function useSignOut(): () => Promise<void> {
  const { manager } = useAccount();
  const { device } = useWorkspace();
  const confirm = useConfirm();
  return async () => {
    const { queue, jobs, refusals } = device.data();
    const hasUnsent = queue.size + jobs.size + refusals.size > 0;
    if (await confirm(signOutQuestion(hasUnsent))) await manager.signOut();
  };
}
