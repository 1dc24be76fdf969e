import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { placementIn, placeTrail, type Place } from '@/core/catalogue/places';
import { getLive } from '@/core/data/catalogue';
import { countsIn } from '@/core/storage/counts';
import { kitGaps } from '@/core/storage/kit';
import { ItemRow } from '@/features/items/ItemRow';
import { useScrollToTop } from '@/features/items/useScrollToTop';
import { PlaceRow } from '@/features/places/PlaceRow';
import { unitTint } from '@/features/places/tints';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { common } from '@/i18n/common';
import { placeText } from '@/i18n/places';
import { placeActionText, placeScreenText as text } from '@/i18n/storage';
import { Button, Inline, List, Notice, SearchField, SectionHeading } from '@/ui';
import { contentsOf, matchesIn, type ContentsEntry } from './contents';
import { PlaceMenuButton } from './PlaceMenuButton';
import { PlaceSummary } from './PlaceSummary';
import { usePlaceActions } from './usePlaceActions';
import { useStocking } from './useStocking';

/** With more items than this, a place gets a search field. */
const ITEMS_AT_A_GLANCE = 8;

/** A location or a container, with what stands in it. */
export function PlaceScreen({ type }: Pick<Place, 'type'>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = getLive(useCatalogue(), type, id);
  return place ? <PlaceDetail place={place} /> : <NotFound what={type} back="/storage" />;
}

function PlaceDetail({ place }: { place: Place }): ReactElement {
  const db = useCatalogue();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed.trim());
  const goBack = useGoBack('/storage');
  const actions = usePlaceActions({ onDeleted: ({ id }) => id === place.id && goBack() });
  const stocking = useStocking(place);
  const gaps = useMemo(
    () => (place.kind === 'structureKit' ? kitGaps(db, place.id) : []),
    [db, place],
  );
  const entries = useMemo(
    () => (sought ? matchesIn(db, place, sought, now) : contentsOf(db, place, gaps)),
    [db, place, gaps, sought, now],
  );
  const list = useScrollToTop<ContentsEntry>(sought);
  const [root = place] = placeTrail(db, placementIn(place));
  const isContainer = place.type === 'container';

  function renderEntry(entry: ContentsEntry): ReactElement {
    switch (entry.type) {
      case 'heading':
        return <SectionHeading title={entry.title} />;
      case 'place':
        return (
          <PlaceRow
            place={entry.place}
            amongSiblings
            controls={<PlaceMenuButton place={entry.place} actions={actions} />}
          />
        );
      case 'item':
        return <ItemRow item={entry.item} meta={entry.note} hidePlace={!sought} />;
    }
  }

  return (
    <Screen
      title={place.name}
      back="/storage"
      tint={unitTint(db, root.id)}
      scroll={false}
      toolbar={
        (typed !== '' || countsIn(db, place.id).item > ITEMS_AT_A_GLANCE) && (
          <SearchField label={text.search(place.name)} value={typed} onChange={setTyped} />
        )
      }
      menu={[...stocking.bringIn, ...actions.menuOf(place)]}
      footer={
        <Inline wrap>
          <Button
            label={isContainer ? placeActionText.move : placeText.add}
            variant="secondary"
            grow
            onPress={() => actions.start({ kind: isContainer ? 'move' : 'add', place })}
          />
          <Button {...stocking.addItem} grow />
        </Inline>
      }
    >
      <List
        ref={list}
        data={entries}
        keyOf={({ key }) => key}
        getItemType={({ type }) => type}
        renderRow={renderEntry}
        header={!sought && <PlaceSummary place={place} partsShort={gaps.length} />}
        empty={
          sought ? (
            <Notice tone="neutral" message={common.noMatches} />
          ) : (
            <Notice {...text.empty} tone="neutral" actions={stocking.bringIn} />
          )
        }
      />
      {actions.sheet}
      {stocking.sheet}
    </Screen>
  );
}
