import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { shellText } from '@/i18n/shell';
import { selectSyncLight, type SyncLight } from '@/store/selectors';
import { tones, type IconName } from '@/ui';
import { HeaderPill } from './HeaderPill';

/** Each light has a shape of its own, for those who cannot tell the colours apart. */
const lightIcons: Record<SyncLight, IconName> = {
  green: 'cloud-check-outline',
  amber: 'sync',
  red: 'alert',
};

export function useSyncLight(): { light: SyncLight; icon: IconName } {
  const light = useStoreSelector(selectSyncLight);
  const offline = useStoreSelector(({ status }) => status.link === 'offline');
  return { light, icon: offline && light === 'amber' ? 'cloud-off-outline' : lightIcons[light] };
}

export function SyncIndicator(): ReactElement {
  const router = useRouter();
  const { light, icon } = useSyncLight();
  return (
    <HeaderPill
      label={shellText.light[light]}
      icon={icon}
      ink={light}
      fill={tones[light].wash}
      onPress={() => router.navigate('/sync')}
    />
  );
}
