import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/features/shell/Screen';
import { useRole } from '@/hooks/useWorkspace';
import { checkText as text } from '@/i18n/check';
import { Segments } from '@/ui';
import { ConditionTab } from './ConditionTab';
import { ExpiryTab } from './ExpiryTab';
import { RestockTab } from './RestockTab';
import { useWarningCounts } from './useWarningCount';

const tabs = { condition: ConditionTab, expiry: ExpiryTab, restock: RestockTab };

export function CheckScreen(): ReactElement {
  const router = useRouter();
  const isAdmin = useRole() === 'admin';
  const counts = useWarningCounts();
  const [tab, setTab] = useState<keyof typeof tabs>('condition');
  const Tab = tabs[tab];
  const settings = {
    label: text.settings,
    icon: 'tune-variant' as const,
    onPress: () => router.push('/settings/warnings'),
  };
  return (
    <Screen
      title={text.title}
      scroll={false}
      actions={isAdmin ? [settings] : []}
      toolbar={
        <Segments
          label={text.title}
          value={tab}
          onChange={setTab}
          options={[
            { value: 'condition', label: text.tabs.condition },
            { value: 'expiry', label: text.tabs.expiry, count: counts.expiry },
            { value: 'restock', label: text.tabs.restock, count: counts.restock },
          ]}
        />
      }
    >
      <Tab />
    </Screen>
  );
}
