import type { Place } from '../catalogue/places';
import type { Location } from '../records/registry';

export type LocationKind = Location['kind'];
export type PlaceKind = Place['kind'];

/** What each kind of location stands in. */
export const PARENT_KIND = { unit: null, bay: 'unit', shelf: 'bay', zone: 'bay' } as const;

const locationKinds = Object.keys(PARENT_KIND) as LocationKind[];
export const containerKinds = ['box', 'structureKit'] as const;

export function isLocationKind(kind: PlaceKind): kind is LocationKind {
  return kind in PARENT_KIND;
}

/** A container may stand in any location, or in none. */
export function fitsIn(kind: PlaceKind, parent: { kind: PlaceKind } | null): boolean {
  if (parent && !isLocationKind(parent.kind)) return false;
  return !isLocationKind(kind) || PARENT_KIND[kind] === (parent?.kind ?? null);
}

export function kindsInside(parent: Place | null): PlaceKind[] {
  return [...locationKinds, ...containerKinds].filter((kind) => fitsIn(kind, parent));
}

/** What a place can be turned into where it stands, its own kind included. */
export function kindsLike(kind: PlaceKind): readonly PlaceKind[] {
  if (!isLocationKind(kind)) return containerKinds;
  return locationKinds.filter((other) => PARENT_KIND[other] === PARENT_KIND[kind]);
}
