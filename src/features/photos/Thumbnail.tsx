import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, radii, sizes, stylePer, useFill, type IconName } from '@/ui';
import { usePhotoUri } from './usePhotoUri';

interface Props {
  photoId: string | null | undefined;
  /** Stands in when there is no photo. */
  icon?: IconName;
  size?: number;
}

/** Decoration: the row beside it carries the name. */
export const Thumbnail = memo(function Thumbnail({
  photoId,
  icon = 'cube-outline',
  size = sizes.thumbnail,
}: Props): ReactElement {
  const uri = usePhotoUri(photoId, 'thumb');
  return (
    <View aria-hidden style={[frame(size), useFill('inset')]}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} /> : null}
      {uri === null && <Icon name={photoId ? 'image-outline' : icon} size={size * 0.46} />}
    </View>
  );
});

const frame = stylePer((size: number) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: radii.control,
}));
