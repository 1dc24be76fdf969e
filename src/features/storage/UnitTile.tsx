import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@/core/catalogue/places';
import { countsIn } from '@/core/storage/counts';
import { kindsInside } from '@/core/storage/hierarchy';
import { placeIcon, placeIcons } from '@/features/places/icons';
import { placeHref } from '@/features/places/links';
import { unitTint } from '@/features/places/tints';
import { contentsText, countPhrases } from '@/features/places/wording';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { formatCount, plural } from '@/i18n/common';
import { placeKinds, placeText } from '@/i18n/places';
import { storageText as text } from '@/i18n/storage';
import { Badge, fixedColors, Icon, Inline, radii, sizes, space, Text, Touchable } from '@/ui';
import { PlaceMenuButton } from './PlaceMenuButton';
import type { PlaceActions } from './usePlaceActions';

interface Props {
  unit: Place;
  open: boolean;
  actions: PlaceActions;
  onToggle(): void;
}

/** The tile opens the unit. The strip at its foot unfolds the tree, or adds the first bay. */
export function UnitTile({ unit, open, actions, onToggle }: Props): ReactElement {
  const router = useRouter();
  const counts = useCatalogueValue((db) => countsIn(db, unit.id));
  const { fill, ink } = useCatalogueValue((db) => unitTint(db, unit.id));
  const containers = counts.box + counts.structureKit;
  const [inside] = countPhrases(counts, kindsInside(unit));

  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Touchable
        label={`${unit.name}, ${placeKinds.unit.one}, ${contentsText(unit, counts)}`}
        onPress={() => router.push(placeHref(unit))}
        style={styles.body}
      >
        <Icon name={placeIcon(unit)} size={sizes.glyph} color={ink} />
        <View>
          <Text variant="heading" color={ink} numberOfLines={3}>
            {unit.name}
          </Text>
          <Text variant="metaStrong" color={ink}>
            {plural(counts.item, 'item')}
          </Text>
        </View>
      </Touchable>
      <Inline gap="none" style={styles.corner}>
        {containers > 0 && (
          <View aria-hidden style={styles.pill}>
            <Badge
              label={formatCount(containers)}
              icon={placeIcons.box}
              tint={{ fill: fixedColors.glaze, ink }}
            />
          </View>
        )}
        <PlaceMenuButton place={unit} actions={actions} color={ink} />
      </Inline>
      {inside ? (
        <Touchable
          label={(open ? text.collapse : text.expand)(unit.name)}
          aria-expanded={open}
          onPress={onToggle}
          style={styles.strip}
        >
          <Text variant="metaStrong" color={ink} grow>
            {inside}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color={ink} />
        </Touchable>
      ) : (
        <Touchable
          label={placeText.addIn(unit.name)}
          onPress={() => actions.start({ kind: 'add', place: unit })}
          style={styles.strip}
        >
          <Text variant="metaStrong" color={ink} grow>
            {text.addBay}
          </Text>
          <Icon name="plus" color={ink} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.md,
  },
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'box-none' },
  pill: { pointerEvents: 'none', marginRight: -space.sm },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    backgroundColor: fixedColors.glaze,
  },
});
