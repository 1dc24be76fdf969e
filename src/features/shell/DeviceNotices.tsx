import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStoreSelector } from '@/hooks/useWorkspace';
import { shellText } from '@/i18n/shell';
import { Column, contentColumn, Notice, ProgressBar, space, Text } from '@/ui';

/** What the user must know on any screen: work is not being stored, or the catalogue is not all here. */
export function DeviceNotices(): ReactElement | null {
  const saveFailed = useStoreSelector((state) => state.status.saveFailed);
  // No progress is known before the first page, or after a restart in the middle of the first sync.
  const progress = useStoreSelector(
    ({ data, status }) => status.progress ?? (data.meta.lastSyncAt === null ? 0 : null),
  );
  const isOffline = useStoreSelector((state) => state.status.link === 'offline');
  if (!saveFailed && progress === null) return null;
  return (
    <Column gap="sm" style={styles.notices}>
      {saveFailed && <Notice tone="red" {...shellText.saveFailed} />}
      {progress !== null && (
        <>
          <Text variant="meta">{isOffline ? shellText.firstSyncPaused : shellText.firstSync}</Text>
          <ProgressBar label={shellText.firstSync} value={progress} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
