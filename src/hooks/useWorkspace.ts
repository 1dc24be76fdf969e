import { use } from 'react';
import { useSelector } from 'react-redux';
import type { Role } from '@/core/records/registry';
import { WorkspaceContext } from '@/providers/WorkspaceProvider';
import { roleIn, type Run } from '@/store/device';
import type { RootState } from '@/store/state';
import type { Workspace } from '@/store/workspace';

export const useStoreSelector = useSelector.withTypes<RootState>();

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a WorkspaceProvider');
  return workspace;
}

export function useRun(): Run {
  return useWorkspace().device.run;
}

export function useRole(): Role {
  return useStoreSelector((state) => roleIn(state.data));
}
