import { containersIn, locationsIn, type Place } from '../catalogue/places';
import { getLive, listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import { joinedIndex } from '../data/joinedIndex';
import type { Location } from '../records/registry';
import { sortByText } from '../text/fold';
import { fitsIn, type PlaceKind } from './hierarchy';
import { nextInSeries } from './names';

export interface TreeRow {
  place: Place;
  /** Levels below the roots. */
  depth: number;
  state: 'leaf' | 'closed' | 'open';
}

const sortedGroups = new WeakMap<readonly Place[], Place[]>();

/** An index group keeps its identity until it changes, so each is sorted once. */
function byName(places: readonly Place[]): Place[] {
  const sorted = sortedGroups.get(places) ?? sortByText(places, ({ name }) => name);
  sortedGroups.set(places, sorted);
  return sorted;
}

const locationsOfKind = groupBy('location', ({ kind }) => kind);

export function unitsOf(db: Catalogue): readonly Location[] {
  return byName(locationsOfKind(db, 'unit')) as Location[];
}

/** The locations, then the containers, that stand directly in a place, or in none. */
export function placesIn(db: Catalogue, parent: Place | null): Place[] {
  if (!parent) return [...unitsOf(db), ...loosePlaces(db)];
  return [
    ...byName(locationsIn(db, parent.id)).filter(({ kind }) => fitsIn(kind, parent)),
    ...byName(containersIn(db, parent.id)).filter(({ kind }) => fitsIn(kind, parent)),
  ];
}

/** "Bay 4" for a new bay beside Bays 1 to 3. Blank where the names form no series. */
export function proposeName(db: Catalogue, parent: Place | null, kind: PlaceKind): string {
  const siblings = placesIn(db, parent).filter((place) => place.kind === kind);
  return siblings.reduceRight((proposal, { name }) => proposal || nextInSeries(name), '');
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
  shows: (place: Place) => boolean = () => true,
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
