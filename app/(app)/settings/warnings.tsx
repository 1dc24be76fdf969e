import type { ReactElement } from 'react';
import { AdminOnly } from '@/features/shell/AdminOnly';
import { WarningSettingsScreen } from '@/features/settings/WarningSettingsScreen';

export default function WarningSettingsRoute(): ReactElement {
  return (
    <AdminOnly>
      <WarningSettingsScreen />
    </AdminOnly>
  );
}
