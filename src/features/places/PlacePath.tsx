import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { placeTrail, type Placement } from '@/core/catalogue/places';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { placeText } from '@/i18n/places';
import { Badge, Icon, Inline, sizes, Text } from '@/ui';
import { placeIcon } from './icons';
import { placeHref } from './links';
import { unitTint } from './tints';

/** Every step from the unit down. Each opens its place. */
export function PlacePath({ placement }: { placement: Partial<Placement> }): ReactElement {
  const router = useRouter();
  const trail = useCatalogueValue((db) => placeTrail(db, placement));
  const tint = useCatalogueValue((db) => trail[0] && unitTint(db, trail[0].id));
  if (trail.length === 0) {
    return (
      <Inline gap="xs">
        <Icon name="map-marker-off-outline" size={sizes.smallIcon} />
        <Text color="quiet">{placeText.none}</Text>
      </Inline>
    );
  }
  return (
    <Inline gap="none" wrap>
      {trail.map((place, index) => (
        <Pressable
          key={place.id}
          role="link"
          aria-label={placeText.open(place.name)}
          onPress={() => router.push(placeHref(place))}
          style={({ pressed }) => [styles.step, pressed && styles.pressed]}
        >
          <Inline gap="none">
            <Inline style={styles.name}>
              <Badge
                large
                label={place.name}
                icon={placeIcon(place)}
                tone="accent"
                tint={index === 0 ? tint : undefined}
              />
            </Inline>
            {index < trail.length - 1 && <Icon name="chevron-right" size={sizes.smallIcon} />}
          </Inline>
        </Pressable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  name: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
});
