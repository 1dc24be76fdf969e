import type { Place } from '@/core/catalogue/places';
import type { PlaceKind } from '@/core/storage/hierarchy';
import { unitWords } from '@/i18n/places';
import type { IconName } from '@/ui';

export const placeIcons: Record<PlaceKind, IconName> = {
  unit: 'warehouse',
  bay: 'view-column-outline',
  shelf: 'view-agenda-outline',
  zone: 'texture-box',
  box: 'package-variant-closed',
  structureKit: 'table-furniture',
};

const unitIcons: [RegExp, IconName][] = [
  [unitWords.vehicle, 'truck-outline'],
  [unitWords.trailer, 'truck-trailer'],
  [unitWords.lockUp, 'garage-variant'],
  [unitWords.workshop, 'hammer-wrench'],
  [unitWords.showroom, 'storefront-outline'],
];

/** A unit has no picture of its own, so one called "Van 2" is drawn as a van. */
export function placeIcon({ kind, name }: Place): IconName {
  const named = kind === 'unit' && unitIcons.find(([words]) => words.test(name));
  return named ? named[1] : placeIcons[kind];
}
