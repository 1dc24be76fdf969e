import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placeTrail, type Placement } from '@/core/catalogue/places';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { placeText } from '@/i18n/places';
import { Icon, Inline, radii, sizes, space, Text, textGrowth, Touchable } from '@/ui';
import { placeHref } from './links';

/** Every step from the unit down. Each opens its place. */
export function PlacePath({ placement }: { placement: Partial<Placement> }): ReactElement {
  const router = useRouter();
  const trail = useCatalogueValue((db) => placeTrail(db, placement));
  if (trail.length === 0) {
    return (
      <Inline gap="xs">
        <Icon name="map-marker-off-outline" size={sizes.smallIcon} />
        <Text color="quiet">{placeText.none}</Text>
      </Inline>
    );
  }
  return (
    <Inline gap="none" wrap style={styles.path}>
      {trail.map((place) => (
        <Touchable
          key={place.id}
          role="link"
          label={placeText.open(place.name)}
          onPress={() => router.push(placeHref(place))}
          style={styles.step}
        >
          <Text
            variant="metaStrong"
            color="accent"
            numberOfLines={2}
            maxFontSizeMultiplier={textGrowth.control}
            style={styles.name}
          >
            {place.name}
          </Text>
          <Icon name="chevron-right" size={sizes.smallIcon} />
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  path: { marginVertical: -space.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.target,
    minHeight: sizes.target,
    maxWidth: '100%',
    borderRadius: radii.small,
  },
  name: { flexShrink: 1 },
});
