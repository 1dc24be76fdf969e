import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, radii, sizes, useColors, type IconName } from '@/ui';
import { usePhotoUri } from './usePhotoUri';

interface Props {
  photoId: string | null | undefined;
  /** Stands in when there is no photo. */
  icon?: IconName;
  size?: number;
}

/** Decoration: the row beside it carries the name. */
export function Thumbnail({
  photoId,
  icon = 'cube-outline',
  size = sizes.thumbnail,
}: Props): ReactElement {
  const uri = usePhotoUri(photoId, 'thumb');
  const { inset } = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: inset }]}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} /> : null}
      {uri === null && <Icon name={photoId ? 'image-outline' : icon} size={size * 0.46} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
