import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { placementIn, placeTrail, type Place } from '@/core/catalogue/places';
import { MOST_PLACE_MATCHES, searchPlaces } from '@/core/search/search';
import { placesIn } from '@/core/storage/tree';
import { PlaceRow } from '@/features/places/PlaceRow';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { placeText } from '@/i18n/places';
import { containerText, storageText as text } from '@/i18n/storage';
import { Button, Empty, Inline, List, SearchField } from '@/ui';
import { PlaceMenuButton } from './PlaceMenuButton';
import { StorageOverview } from './StorageOverview';
import { usePlaceActions } from './usePlaceActions';

export function StorageScreen(): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const { device } = useWorkspace();
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const actions = usePlaceActions({ onAdded: reveal });
  const hasPlaces = placesIn(db, null).length > 0;

  function reveal(place: Place): void {
    const above = placeTrail(device.data().db, placementIn(place)).slice(0, -1);
    setOpen((ids) => new Set([...ids, ...above.map(({ id }) => id)]));
  }

  function toggle(id: string): void {
    const ids = new Set(open);
    if (!ids.delete(id)) ids.add(id);
    setOpen(ids);
  }

  return (
    <Screen
      title={text.title}
      scroll={false}
      toolbar={
        hasPlaces && <SearchField label={placeText.search} value={query} onChange={setQuery} />
      }
      footer={
        hasPlaces && (
          <Inline wrap>
            <Button
              label={containerText.newTitle}
              variant="secondary"
              grow
              onPress={() => router.push('/container/new')}
            />
            <Button
              label={placeText.add}
              icon="plus"
              grow
              onPress={() => actions.start({ kind: 'add', place: null })}
            />
          </Inline>
        )
      }
    >
      {hasPlaces && query.trim() ? (
        <List
          data={searchPlaces(db, query, MOST_PLACE_MATCHES)}
          keyOf={({ id }) => id}
          renderRow={(place) => (
            <PlaceRow
              place={place}
              controls={<PlaceMenuButton place={place} actions={actions} />}
            />
          )}
          empty={
            <Empty
              icon="magnify"
              tone="neutral"
              title={text.noMatches}
              message={placeText.noMatches}
              actions={[{ label: text.showAll, onPress: () => setQuery('') }]}
            />
          }
        />
      ) : (
        <StorageOverview open={open} actions={actions} onToggle={toggle} />
      )}
      {actions.sheet}
    </Screen>
  );
}
