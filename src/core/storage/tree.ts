import {
  containersIn,
  locationsIn,
  placementIn,
  placeTrail,
  type Place,
} from '../catalogue/places';
import { getLive, listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import { joinedIndex } from '../data/joinedIndex';
import type { Location } from '../records/registry';
import { fold, sortByText } from '../text/fold';
import { fitsIn } from './hierarchy';

export interface TreeRow {
  place: Place;
  /** Levels below the roots. */
  depth: number;
  state: 'leaf' | 'closed' | 'open';
}

type Filter = (place: Place) => boolean;

const everything: Filter = () => true;

/** Records and index groups keep their identity until they change, so each is worked on once. */
function once<Key extends object, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key) as Value;
  };
}

const byName = once((places: readonly Place[]) => sortByText(places, ({ name }) => name));
const foldedName = once(({ name }: Place) => fold(name));
const foldedCode = once(({ qrCode }: Place) => fold(qrCode ?? ''));
const locationsOfKind = groupBy('location', ({ kind }) => kind);

export function unitsOf(db: Catalogue): readonly Location[] {
  return byName(locationsOfKind(db, 'unit')) as Location[];
}

/** The locations, then the containers, that stand directly in a place. */
export function placesIn(db: Catalogue, parent: Place): Place[] {
  return [
    ...byName(locationsIn(db, parent.id)).filter(({ kind }) => fitsIn(kind, parent)),
    ...byName(containersIn(db, parent.id)).filter(({ kind }) => fitsIn(kind, parent)),
  ];
}

const loose = joinedIndex(
  () => ({ places: [] as readonly Place[] }),
  (state, before, db) => {
    if (before?.location === db.location && before.container === db.container) return;
    const locations = listLive(db, 'location').filter(
      ({ kind, parentId }) =>
        kind !== 'unit' && !fitsIn(kind, getLive(db, 'location', parentId) ?? null),
    );
    const containers = listLive(db, 'container').filter(
      ({ locationId }) => !getLive(db, 'location', locationId),
    );
    state.places = [...byName(locations), ...byName(containers)];
  },
);

/** What no unit leads to: containers with no location, and places whose parent is not known here. */
export function loosePlaces(db: Catalogue): readonly Place[] {
  return loose(db).places;
}

/** The tree as a flat list. Closed branches are not visited. */
export function treeRows(
  db: Catalogue,
  roots: readonly Place[],
  open: ReadonlySet<string>,
  shows: Filter = everything,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const visit = (place: Place, depth: number): void => {
    const inside = placesIn(db, place).filter(shows);
    const state = inside.length === 0 ? 'leaf' : open.has(place.id) ? 'open' : 'closed';
    rows.push({ place, depth, state });
    if (state === 'open') for (const child of inside) visit(child, depth + 1);
  };
  for (const root of roots.filter(shows)) visit(root, 0);
  return rows;
}

/**
 * Places whose path holds every word, one of them in the place's own name, or whose code is the
 * query. Those that match by their own name alone come first.
 */
export function searchPlaces(db: Catalogue, query: string, shows: Filter = everything): Place[] {
  const phrase = fold(query);
  if (!phrase) return [];
  const words = phrase.split(' ');
  const direct: Place[] = [];
  const byPath: Place[] = [];
  for (const type of ['location', 'container'] as const) {
    for (const place of byName(listLive(db, type))) {
      if (!shows(place)) continue;
      const name = foldedName(place);
      const unmet = words.filter((word) => !name.includes(word));
      if (unmet.length === 0 || foldedCode(place) === phrase) {
        direct.push(place);
      } else if (unmet.length < words.length) {
        const path = placeTrail(db, placementIn(place)).map(foldedName).join(' ');
        if (unmet.every((word) => path.includes(word))) byPath.push(place);
      }
    }
  }
  return [...direct, ...byPath];
}
