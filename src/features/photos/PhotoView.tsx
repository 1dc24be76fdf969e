import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { common } from '@/i18n/common';
import { selectUploads } from '@/store/selectors';
import { Button, Column, radii, sizes, useColors } from '@/ui';
import { FullScreen } from './FullScreen';
import { Gallery } from './Gallery';

interface Props {
  photoIds: readonly string[];
  /** What the photos show. */
  label: string;
}

/** A record's photos, which a tap enlarges. Draws nothing when there are none. */
export function PhotoView({ photoIds, label }: Props): ReactElement | null {
  const { jobs } = useWorkspace();
  const { inset } = useColors();
  const failed = useStoreSelector(selectUploads).failed.filter(({ id }) => photoIds.includes(id));
  const [enlarged, setEnlarged] = useState<number | null>(null);
  if (photoIds.length === 0) return null;

  return (
    <Column gap="sm">
      <View style={[styles.frame, { backgroundColor: inset }]}>
        <Gallery photoIds={photoIds} label={label} onEnlarge={setEnlarged} />
      </View>
      {failed.length > 0 && (
        <Button
          variant="secondary"
          danger
          icon="cloud-alert-outline"
          label={common.retryUpload}
          onPress={() => failed.forEach(({ id }) => void jobs.retry(id))}
        />
      )}
      {enlarged !== null && (
        <FullScreen title={label} onClose={() => setEnlarged(null)}>
          <Gallery photoIds={photoIds} label={label} first={enlarged} />
        </FullScreen>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.sheet,
    aspectRatio: 4 / 3,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
