import type { ReactElement } from 'react';
import { AdminOnly } from '@/features/shell/AdminOnly';
import { BusinessSettingsScreen } from '@/features/settings/BusinessSettingsScreen';

export default function BusinessSettingsRoute(): ReactElement {
  return (
    <AdminOnly>
      <BusinessSettingsScreen />
    </AdminOnly>
  );
}
