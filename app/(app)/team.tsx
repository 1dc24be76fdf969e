import type { ReactElement } from 'react';
import { AdminOnly } from '@/features/shell/AdminOnly';
import { TeamScreen } from '@/features/team/TeamScreen';

export default function TeamRoute(): ReactElement {
  return (
    <AdminOnly>
      <TeamScreen />
    </AdminOnly>
  );
}
