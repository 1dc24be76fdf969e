import { useRef, useState, type ReactElement } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { photoText as text } from '@/i18n/photos';
import { Column, Icon, Inline, space, Text, useColors } from '@/ui';
import { VeiledButton, VeiledText } from '../camera/overPicture';
import { usePhotoUri } from './usePhotoUri';

interface Props {
  photoIds: readonly string[];
  /** What the photos show. */
  label: string;
  first?: number;
  onEnlarge?(index: number): void;
}

/** Fills its parent with one photo at a time, changed by a swipe or by arrows. */
export function Gallery({ photoIds, label, first = 0, onEnlarge }: Props): ReactElement {
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState({ width: 0, height: 0 });
  const [reached, setReached] = useState(first);
  const count = photoIds.length;
  const shown = Math.max(0, Math.min(reached, count - 1));
  const turnTo = (index: number, animated = true): void =>
    pager.current?.scrollTo({ x: ((index + count) % count) * page.width, animated });

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setPage({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={onEnlarge ? undefined : 0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => turnTo(shown, false)}
        onScroll={({ nativeEvent }) =>
          page.width > 0 && setReached(Math.round(nativeEvent.contentOffset.x / page.width))
        }
      >
        {photoIds.map((id, index) => {
          // Only the neighbours are decoded, since each photo takes about 6 MB.
          const photo = Math.abs(index - shown) <= 1 && (
            <Photo id={id} label={text.of(label, index, count)} />
          );
          return onEnlarge ? (
            <Pressable
              key={id}
              role="button"
              aria-label={text.enlarge}
              onPress={() => onEnlarge(index)}
              style={({ pressed }) => [page, pressed && styles.pressed]}
            >
              {photo}
            </Pressable>
          ) : (
            <View key={id} style={page}>
              {photo}
            </View>
          );
        })}
      </ScrollView>
      {count > 1 && (
        <Inline justify="space-between" style={styles.controls}>
          <VeiledButton
            icon="chevron-left"
            label={text.previous}
            onPress={() => turnTo(shown - 1)}
          />
          <VeiledText>{text.position(shown, count)}</VeiledText>
          <VeiledButton icon="chevron-right" label={text.next} onPress={() => turnTo(shown + 1)} />
        </Inline>
      )}
    </View>
  );
}

function Photo({ id, label }: { id: string; label: string }): ReactElement | null {
  const uri = usePhotoUri(id, 'full');
  const { inset } = useColors();
  if (uri === undefined) return null;
  if (uri) {
    return (
      <Image source={{ uri }} accessibilityLabel={label} resizeMode="contain" style={styles.fill} />
    );
  }
  return (
    <Column grow gap="sm" align="center" justify="center" style={{ backgroundColor: inset }}>
      <Icon name="image-outline" size={space.xxl} />
      <Text variant="meta" align="center">
        {text.notHere}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: 0.85 },
  controls: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    pointerEvents: 'box-none',
  },
});
