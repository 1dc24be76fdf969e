import type { Place } from '@/core/catalogue/places';
import type { CommonFailure } from '@/core/data/transaction';
import { limits } from '@/core/limits';
import { countedKinds, type PlaceCounts } from '@/core/storage/counts';
import { kindsInside, type PlaceKind } from '@/core/storage/hierarchy';
import type { PlaceFailure } from '@/core/storage/places';
import { describeCodeFailure } from '@/features/scan/describeCodeFailure';
import { describeFailure, fieldText, plural, unbroken } from '@/i18n/common';
import { placeFailures, placeKinds, placeText } from '@/i18n/places';
import type { Option } from '@/ui';
import { placeIcons } from './icons';

/** `Warehouse › Bay 1 › Shelf A` */
export function pathText(trail: readonly Place[]): string {
  return trail.map(({ name }) => name).join(' › ');
}

/** `['2 bays', '14 items']`, leaving out what there is none of. */
export function countPhrases(counts: PlaceCounts, kinds = countedKinds): string[] {
  return kinds
    .filter((kind) => counts[kind] > 0)
    .map((kind) =>
      kind === 'item'
        ? plural(counts.item, kind)
        : plural(counts[kind], placeKinds[kind].one, placeKinds[kind].many),
    )
    .map(unbroken);
}

/** `3 shelves · 2 boxes · 14 items`, or `Empty`. */
export function contentsText(place: Place, counts: PlaceCounts): string {
  const phrases = countPhrases(counts, [...kindsInside(place), 'item']);
  return phrases.join(' · ') || placeText.empty;
}

export function kindOptions<Kind extends PlaceKind>(kinds: readonly Kind[]): Option<Kind>[] {
  return kinds.map((value) => ({ value, label: placeKinds[value].name, icon: placeIcons[value] }));
}

export function describePlaceFailure(failure: PlaceFailure | CommonFailure): string {
  switch (failure.kind) {
    case 'nameMissing':
      return fieldText.required;
    case 'nameTooLong':
      return fieldText.tooLong(limits.nameLength);
    case 'nameTaken':
      return placeFailures.nameTaken(placeKinds[failure.holder.kind].one, failure.holder.name);
    case 'duplicateCode':
    case 'codeTooLong':
      return describeCodeFailure(failure);
    case 'placeGone':
    case 'wrongParent':
      return placeFailures[failure.kind];
    default:
      return describeFailure(failure);
  }
}
