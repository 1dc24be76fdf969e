import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placementIn, placeTrail, type Place, type Placement } from '@/core/catalogue/places';
import { MOST_PLACE_MATCHES, searchPlaces } from '@/core/search/search';
import { fitsIn, kindsInside, type PlaceKind } from '@/core/storage/hierarchy';
import { placesIn } from '@/core/storage/tree';
import { tidy } from '@/core/text/fold';
import { useCatalogue } from '@/hooks/useCatalogue';
import { placePickerText as text, placeText } from '@/i18n/places';
import {
  Button,
  Column,
  Icon,
  IconButton,
  Inline,
  List,
  SearchField,
  Sheet,
  space,
  Text,
} from '@/ui';
import { FlatRows } from '@/ui/Card';
import { AddPlaceSheet } from './AddPlaceSheet';
import { PlaceRow } from './PlaceRow';
import { pathText } from './wording';

interface Props {
  title: string;
  selected?: Placement;
  /** The kind of place that is being put somewhere. Without it an item is, and that fits anywhere. */
  placing?: PlaceKind;
  /** Offers no place as a choice, in these words. */
  noneLabel?: string;
  /** For a filter, where a new and empty place is of no use. */
  noCreate?: boolean;
  /** `onClose` follows it. */
  onPick(placement: Placement): void;
  onClose(): void;
}

/** Browses the places one level at a time, or searches them all. */
export function PlacePicker({
  title,
  selected,
  placing,
  noneLabel,
  noCreate,
  onPick,
  onClose,
}: Props): ReactElement {
  const db = useCatalogue();
  const [current, aboveCurrent = null] = placeTrail(db, selected ?? {}).reverse();
  const [entered, setEntered] = useState(aboveCurrent);
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState<{ parent: Place | null }>();

  const trail = placeTrail(db, placementIn(entered));
  const [here = null, above = null] = [...trail].reverse();
  const sought = tidy(query);

  const fits = (place: { kind: PlaceKind }): boolean => !placing || fitsIn(placing, place);
  const leadsToFit = (place: { kind: PlaceKind }): boolean => place.kind === 'unit' || fits(place);
  const inside = (place: Place | null): Place[] => placesIn(db, place).filter(leadsToFit);
  const kindsToAdd = (parent: Place | null): PlaceKind[] =>
    noCreate ? [] : kindsInside(parent).filter((kind) => leadsToFit({ kind }));
  const matches = searchPlaces(db, sought, MOST_PLACE_MATCHES, fits);

  function pick(place: Place | null): void {
    onPick(placementIn(place));
    onClose();
  }

  /** A hardware scanner types a shelf's code and presses Enter. */
  function pickOnlyMatch(): void {
    const [match, rival] = matches;
    if (match && !rival) pick(match);
  }

  function goToAdded(place: Place): void {
    setQuery('');
    if (kindsToAdd(place).length > 0) setEntered(place);
    else pick(place);
  }

  function renderPlace(place: Place): ReactElement {
    if (!sought && (!fits(place) || inside(place).length > 0)) {
      return <PlaceRow place={place} amongSiblings onPress={() => setEntered(place)} />;
    }
    const isCurrent = place.id === current?.id;
    return (
      <PlaceRow
        place={place}
        amongSiblings={!sought}
        onPress={() => pick(place)}
        trailing={
          <Icon
            name={isCurrent ? 'radiobox-marked' : 'radiobox-blank'}
            color={isCurrent ? 'accent' : 'control'}
          />
        }
        controls={
          !sought &&
          kindsToAdd(place).length > 0 && (
            <IconButton
              icon="plus"
              color="accent"
              label={placeText.addIn(place.name)}
              onPress={() => setAdding({ parent: place })}
            />
          )
        }
      />
    );
  }

  const add = !noCreate && (
    <Button
      label={placeText.add}
      icon="plus"
      variant="secondary"
      grow
      onPress={() => setAdding({ parent: here })}
    />
  );
  const choose = here
    ? fits(here) && <Button label={text.choose(here.name)} grow onPress={() => pick(here)} />
    : !!noneLabel && (
        <Button label={noneLabel} variant="secondary" grow onPress={() => pick(null)} />
      );
  const emptyLevel = here ? text.nothingInside : text.noPlaces;

  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={
        (add || choose) && (
          <Inline wrap>
            {add}
            {choose}
          </Inline>
        )
      }
    >
      <Column gap="xs" style={styles.top}>
        <SearchField
          label={placeText.search}
          value={query}
          onChange={setQuery}
          onSubmit={pickOnlyMatch}
        />
        {here && !sought && (
          <Inline gap="xs" style={styles.level}>
            <IconButton
              icon="arrow-left"
              label={text.upTo(above?.name ?? text.all)}
              onPress={() => setEntered(above)}
            />
            <Text variant="metaStrong" numberOfLines={2} grow>
              {pathText(trail)}
            </Text>
          </Inline>
        )}
      </Column>
      <FlatRows value>
        <List
          // Each level starts at its top.
          key={sought ? 'matches' : here?.id}
          flush
          data={sought ? matches : inside(here)}
          keyOf={({ id }) => id}
          renderRow={renderPlace}
          empty={
            <Text color="quiet" align="center" style={styles.empty}>
              {sought ? placeText.noMatches : emptyLevel}
            </Text>
          }
        />
      </FlatRows>
      {adding && (
        <AddPlaceSheet
          parent={adding.parent}
          kinds={kindsToAdd(adding.parent)}
          name={sought}
          onAdded={goToAdded}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  level: { marginLeft: -space.xs },
  empty: { paddingVertical: space.xl },
});
