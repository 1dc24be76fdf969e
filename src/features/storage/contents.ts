import { itemsIn, type Place } from '@/core/catalogue/places';
import type { Catalogue } from '@/core/data/catalogue';
import { byTitle } from '@/core/items/byTitle';
import type { Item } from '@/core/records/registry';
import { searchItems } from '@/core/search/search';
import type { KitGap } from '@/core/storage/kit';
import { placesIn } from '@/core/storage/tree';
import { kitText, placeScreenText as text } from '@/i18n/storage';

interface ItemEntry {
  type: 'item';
  key: string;
  item: Item;
  note?: string;
}

export type ContentsEntry =
  | { type: 'heading'; key: string; title: string }
  | { type: 'place'; key: string; place: Place }
  | ItemEntry;

function section(title: string, entries: ContentsEntry[]): ContentsEntry[] {
  return entries.length > 0 ? [{ type: 'heading', key: title, title }, ...entries] : [];
}

function itemEntry(item: Item): ItemEntry {
  return { type: 'item', key: item.id, item };
}

function gapEntry({ item, out, borrowers }: KitGap): ItemEntry {
  return { ...itemEntry(item), note: out > 0 ? kitText.out(out, borrowers) : undefined };
}

/** What stands directly in a place, under headings. The `gaps` of a kit come first. */
export function contentsOf(db: Catalogue, place: Place, gaps: readonly KitGap[]): ContentsEntry[] {
  const short = new Set(gaps.map(({ item }) => item.id));
  const whole = itemsIn(db, place.id).filter(({ id }) => !short.has(id));
  return [
    ...section(
      text.places,
      placesIn(db, place).map((inner) => ({ type: 'place', key: inner.id, place: inner })),
    ),
    ...section(kitText.gaps, gaps.map(gapEntry)),
    ...section(gaps.length > 0 ? kitText.present : text.items, byTitle(whole.map(itemEntry))),
  ];
}

/** The items that match, at any depth beneath a place. */
export function matchesIn(
  db: Catalogue,
  place: Place,
  sought: string,
  now: number,
): ContentsEntry[] {
  return searchItems(db, { text: sought, filters: { placeId: place.id }, now }).map(itemEntry);
}
