import { useRouter } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placementIn, placeTrail } from '@/core/catalogue/places';
import { searchItems } from '@/core/search/search';
import type { Item } from '@/core/records/registry';
import { useScrollToTop } from '@/features/items/useScrollToTop';
import { PlacePicker } from '@/features/places/PlacePicker';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { conditionCheckText as text } from '@/i18n/check';
import { itemText } from '@/i18n/items';
import { Chip, Chips, Column, contentColumn, Empty, List, Scroll, SearchField, space } from '@/ui';
import { ConditionCard } from './ConditionCard';

const FAULTS = ['damaged', 'broken', 'missing'] as const;
const EVERYTHING = { typed: '', within: placementIn(null), faultsOnly: false };

export function ConditionTab(): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const now = useNow();
  const [scope, setScope] = useState(EVERYTHING);
  const [picking, setPicking] = useState(false);
  const { within, faultsOnly } = scope;
  const typed = useDeferredValue(scope.typed);
  const place = placeTrail(db, within).pop();
  const placeId = place?.id;
  const items = useMemo(
    () =>
      searchItems(db, {
        text: typed,
        filters: { placeId, conditions: faultsOnly ? FAULTS : [] },
        now,
      }),
    [db, typed, placeId, faultsOnly, now],
  );
  const list = useScrollToTop<Item>([typed, placeId, faultsOnly].join());

  if (items.length === 0 && !typed && !place && !faultsOnly) {
    return (
      <Scroll>
        <Empty
          {...text.noItems}
          icon="clipboard-check-outline"
          actions={[{ label: text.addItem, onPress: () => router.push('/item/new') }]}
        />
      </Scroll>
    );
  }

  return (
    <>
      <Column gap="xs" style={styles.scope}>
        <SearchField
          label={itemText.search}
          value={scope.typed}
          onChange={(value) => setScope({ ...scope, typed: value })}
        />
        <Chips scroll>
          <Chip
            label={place?.name ?? text.anyPlace}
            icon="map-marker-outline"
            trailingIcon="chevron-down"
            selected={!!place}
            onPress={() => setPicking(true)}
          />
          <Chip
            role="checkbox"
            label={text.faultsOnly}
            selected={faultsOnly}
            onPress={() => setScope({ ...scope, faultsOnly: !faultsOnly })}
          />
        </Chips>
      </Column>
      <List
        ref={list}
        data={items}
        keyOf={({ id }) => id}
        renderRow={(item) => <ConditionCard item={item} />}
        empty={
          <Empty
            {...text.noMatches}
            icon="magnify"
            tone="neutral"
            actions={[{ label: text.showAll, onPress: () => setScope(EVERYTHING) }]}
          />
        }
      />
      {picking && (
        <PlacePicker
          title={text.choosePlace}
          selected={within}
          noneLabel={text.anyPlace}
          noCreate
          onPick={(placement) => setScope({ ...scope, within: placement })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scope: { ...contentColumn, paddingHorizontal: space.lg, paddingTop: space.sm },
});
