import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { placementIn, placeTrail, type Place } from '@/core/catalogue/places';
import { getLive } from '@/core/data/catalogue';
import { kitGaps } from '@/core/storage/kit';
import { ItemRow } from '@/features/items/ItemRow';
import { PlaceRow } from '@/features/places/PlaceRow';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useCatalogue } from '@/hooks/useCatalogue';
import { common } from '@/i18n/common';
import { placeText } from '@/i18n/places';
import { placeActionText, placeScreenText as text } from '@/i18n/storage';
import { Button, Inline, List, Notice, placeTint, SectionHeading } from '@/ui';
import { contentsOf, type ContentsEntry } from './contents';
import { PlaceMenuButton } from './PlaceMenuButton';
import { PlaceSummary } from './PlaceSummary';
import { usePlaceActions } from './usePlaceActions';
import { useStocking } from './useStocking';

/** A location or a container, with what stands in it. */
export function PlaceScreen({ type }: Pick<Place, 'type'>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = getLive(useCatalogue(), type, id);
  return place ? <PlaceDetail place={place} /> : <NotFound what={type} back="/storage" />;
}

function PlaceDetail({ place }: { place: Place }): ReactElement {
  const router = useRouter();
  const db = useCatalogue();
  const goBack = useGoBack('/storage');
  const actions = usePlaceActions({ onDeleted: ({ id }) => id === place.id && goBack() });
  const stocking = useStocking(place);
  const gaps = useMemo(
    () => (place.kind === 'structureKit' ? kitGaps(db, place.id) : []),
    [db, place],
  );
  const entries = useMemo(() => contentsOf(db, place, gaps), [db, place, gaps]);
  const [root = place] = placeTrail(db, placementIn(place));
  const isContainer = place.type === 'container';
  const edit = {
    label: common.edit,
    icon: 'pencil-outline' as const,
    onPress: () => router.push(`/container/${place.id}/edit`),
  };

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
        return <ItemRow item={entry.item} meta={entry.note} hidePlace />;
    }
  }

  return (
    <Screen
      title={place.name}
      back="/storage"
      tint={placeTint(root.id)}
      scroll={false}
      actions={isContainer ? [edit] : []}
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
        data={entries}
        keyOf={({ key }) => key}
        getItemType={({ type }) => type}
        renderRow={renderEntry}
        header={<PlaceSummary place={place} partsShort={gaps.length} />}
        empty={<Notice {...text.empty} tone="neutral" icon="tray" actions={stocking.bringIn} />}
      />
      {actions.sheet}
      {stocking.sheet}
    </Screen>
  );
}
