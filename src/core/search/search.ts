import type { Catalogue } from '../data/catalogue';
import type { Item } from '../records/registry';
import { applyFilters, type ItemFilters } from './filters';
import { rankMatches } from './match';
import { orderOf, type ItemSort } from './order';
import { foldedName, textIndexOf, wordsOf } from './textIndex';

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

/** Narrows a short list, such as categories, by the same rules as item search. */
export function searchNames<Row extends { name: string }>(
  rows: readonly Row[],
  text: string,
): Row[] {
  const terms = wordsOf(text);
  return rows.filter((row) => terms.every((term) => foldedName(row).includes(term)));
}
