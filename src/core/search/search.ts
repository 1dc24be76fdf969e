import type { Place } from '../catalogue/places';
import { listLive, type Catalogue } from '../data/catalogue';
import { findByCode } from '../catalogue/codes';
import type { Item } from '../records/registry';
import { sortByText } from '../text/fold';
import { applyFilters, type ItemFilters } from './filters';
import { rankMatches } from './match';
import { orderOf, type ItemSort } from './order';
import { foldedName, foldedPath, textIndexOf, wordsOf } from './textIndex';

export type ItemQuery = { text?: string; sort?: ItemSort } & (
  | { filters?: undefined; now?: number }
  /** The expiry filter needs the time. */
  | { filters: ItemFilters; now: number }
);

/** The live items that match, with title matches first and otherwise in the order asked for. */
export function searchItems(db: Catalogue, query: ItemQuery = {}): readonly Item[] {
  const order = orderOf(db, query.sort ?? 'title');
  const terms = wordsOf(query.text ?? '');
  const found = terms.length > 0 ? rankMatches(db, terms, order) : order.items;
  return query.filters ? applyFilters(db, found, query.filters, query.now) : found;
}

/** Does the first search's reading ahead of time, such as when a search field takes focus. */
export function prepareSearch(db: Catalogue): void {
  textIndexOf(db);
}

/** Past this many, typing on is quicker than scrolling. */
export const MOST_PLACE_MATCHES = 200;

/** The place with this code, or those with a term in their name and the rest in their path. */
export function searchPlaces(
  db: Catalogue,
  text: string,
  most: number,
  wanted: (place: Place) => boolean = () => true,
): Place[] {
  const terms = wordsOf(text);
  if (terms.length === 0) return [];
  const coded = findByCode(db, text);
  if (coded && coded.type !== 'item') return [coded].filter(wanted);

  const matches: { place: Place; path: string; distance: number }[] = [];
  for (const place of [...listLive(db, 'location'), ...listLive(db, 'container')]) {
    const name = foldedName(place);
    if (!terms.some((term) => name.includes(term)) || !wanted(place)) continue;
    const path = foldedPath(db, place);
    if (!containsAll(path, terms)) continue;
    // A match in the name alone leads. Then whole words do: "Bay 1" before "Bay 12".
    const inName = terms.every((term) => ` ${name}`.includes(` ${term}`));
    const partWords = terms.filter((term) => !` ${path} `.includes(` ${term} `)).length;
    matches.push({ place, path, distance: partWords + (inName ? 0 : terms.length + 1) });
  }
  matches.sort((a, b) => a.distance - b.distance || a.place.name.length - b.place.name.length);
  const closest = matches.slice(0, most);
  return sortByText(closest, ({ distance, path }) => `${distance} ${path}`).map(
    ({ place }) => place,
  );
}

function containsAll(folded: string, terms: readonly string[]): boolean {
  return terms.every((term) => folded.includes(term));
}

/** Narrows a short list, such as categories, by the same rules as item search. */
export function searchNames<Row extends { name: string }>(
  rows: readonly Row[],
  text: string,
): Row[] {
  const terms = wordsOf(text);
  return rows.filter((row) => containsAll(foldedName(row), terms));
}
