import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { shellText } from '@/i18n/shell';
import { selectSyncLight, type SyncLight } from '@/store/selectors';
import { tones, type IconName } from '@/ui';
import { HeaderPill } from './HeaderPill';

/** Each light has a shape of its own, for those who cannot tell the colours apart. */
export const lightIcons: Record<SyncLight, IconName> = {
  green: 'cloud-check-outline',
  amber: 'sync',
  red: 'alert',
};

export function SyncIndicator(): ReactElement {
  const router = useRouter();
  const light = useStoreSelector(selectSyncLight);
  return (
    <HeaderPill
      label={shellText.light[light]}
      icon={lightIcons[light]}
      ink={light}
      fill={tones[light].wash}
      onPress={() => router.navigate('/sync')}
    />
  );
}
