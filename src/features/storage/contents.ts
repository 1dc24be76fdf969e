import { itemsIn, type Place } from '@/core/catalogue/places';
import type { Catalogue } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import type { KitGap } from '@/core/storage/kit';
import { placesIn } from '@/core/storage/tree';
import { sortByText } from '@/core/text/fold';
import { kitText, placeScreenText as text } from '@/i18n/storage';

export type ContentsEntry = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'place'; place: Place }
  | { type: 'item'; item: Item; note?: string }
);

function section(title: string, entries: ContentsEntry[]): ContentsEntry[] {
  return entries.length > 0 ? [{ type: 'heading', key: title, title }, ...entries] : [];
}

function itemEntry(item: Item, note?: string): ContentsEntry {
  return { type: 'item', key: item.id, item, note };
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
    ...section(
      kitText.gaps,
      gaps.map(({ item, out, borrowers }) =>
        itemEntry(item, out > 0 ? kitText.out(out, borrowers) : undefined),
      ),
    ),
    ...section(
      gaps.length > 0 ? kitText.present : text.items,
      sortByText(whole, ({ title }) => title).map((item) => itemEntry(item)),
    ),
  ];
}
