import { createContext, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Workspace } from '@/store/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

interface Props {
  workspace: Workspace;
  children: ReactNode;
}

export function WorkspaceProvider({ workspace, children }: Props): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.device.store}>{children}</Provider>
    </WorkspaceContext>
  );
}
