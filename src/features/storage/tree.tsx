import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@/core/catalogue/places';
import { countsIn } from '@/core/storage/counts';
import type { TreeRow } from '@/core/storage/tree';
import { placeIcons } from '@/features/places/icons';
import { placeHref } from '@/features/places/links';
import { unitTint } from '@/features/places/tints';
import { contentsText } from '@/features/places/wording';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { placeKinds, placeText } from '@/i18n/places';
import { storageText as text } from '@/i18n/storage';
import {
  Button,
  Column,
  Icon,
  IconButton,
  radii,
  sizes,
  space,
  Text,
  Touchable,
  useColors,
} from '@/ui';
import { PlaceMenuButton } from './PlaceMenuButton';
import type { PlaceActions } from './usePlaceActions';

interface Ends {
  first?: boolean;
  last?: boolean;
}

/** A tree may have thousands of rows, so its card is cut into slices that a list can recycle. */
function Slice({ first, last, children }: Ends & { children: ReactNode }): ReactElement {
  const { card, outline } = useColors();
  const paint = { backgroundColor: card, borderColor: outline };
  return (
    <View style={[styles.slice, paint, first && styles.first, last && styles.last]}>
      {children}
    </View>
  );
}

export function TreeTop({ unit }: { unit: Place }): ReactElement {
  const { fill, ink } = useCatalogueValue((db) => unitTint(db, unit.id));
  return (
    <View style={[styles.first, styles.top, { backgroundColor: fill, borderColor: fill }]}>
      <Text variant="label" role="heading" aria-level={2} color={ink} numberOfLines={1}>
        {unit.name}
      </Text>
    </View>
  );
}

interface BranchProps extends Ends {
  row: TreeRow;
  actions: PlaceActions;
  onToggle(): void;
}

export function Branch({
  row: { place, depth, state },
  actions,
  onToggle,
  ...ends
}: BranchProps): ReactElement {
  const router = useRouter();
  const contents = useCatalogueValue((db) => contentsText(place, countsIn(db, place.id)));
  const open = state === 'open';
  return (
    <Slice {...ends}>
      <View style={[styles.handle, { marginLeft: depth * space.xl }]}>
        {state === 'leaf' ? (
          <Icon name={placeIcons[place.kind]} />
        ) : (
          <IconButton
            icon={open ? 'chevron-down' : 'chevron-right'}
            color="accent"
            label={(open ? text.collapse : text.expand)(place.name)}
            onPress={onToggle}
          />
        )}
      </View>
      <Touchable
        label={`${place.name}, ${placeKinds[place.kind].one}, ${contents}`}
        onPress={() => router.push(placeHref(place))}
        style={styles.name}
      >
        <Column gap="none">
          <Text variant="strong" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="meta">{contents}</Text>
        </Column>
      </Touchable>
      <PlaceMenuButton place={place} actions={actions} />
    </Slice>
  );
}

export function TreeEnd({ unit, actions }: { unit: Place; actions: PlaceActions }): ReactElement {
  return (
    <Slice last>
      <Button
        label={text.addBayOrBox}
        accessibilityLabel={placeText.addIn(unit.name)}
        icon="plus"
        variant="text"
        compact
        grow
        onPress={() => actions.start({ kind: 'add', place: unit })}
      />
    </Slice>
  );
}

const styles = StyleSheet.create({
  slice: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: space.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  top: { paddingHorizontal: space.md, paddingVertical: space.sm },
  handle: { width: sizes.target, alignItems: 'center' },
  name: { flex: 1, paddingVertical: space.sm, paddingLeft: space.xs, borderRadius: radii.small },
});
