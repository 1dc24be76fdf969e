/** Commands for screens that treat locations and containers alike. */
import { findByCode } from '../catalogue/codes';
import type { Place } from '../catalogue/places';
import { getLive, getRecord, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import { parentIdOf } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { addContainer, moveContainer, updateContainer, type ContainerFailure } from './containers';
import { countsIn, holdsAnything, type PlaceCounts } from './counts';
import { isLocationKind, type PlaceKind } from './hierarchy';
import { addLocation, moveLocation, renameLocation, type LocationFailure } from './locations';

export type PlaceRef = Pick<Place, 'type' | 'id'>;
type DeleteFailure = { kind: 'forbidden' } | { kind: 'notEmpty'; place: Place; holds: PlaceCounts };
export type PlaceFailure = LocationFailure | ContainerFailure;

type Outcome = Result<Place, PlaceFailure>;

export function addPlace(
  tx: Tx,
  { name, kind, parentId = null }: { name: string; kind: PlaceKind; parentId?: string | null },
): Outcome {
  return isLocationKind(kind)
    ? addLocation(tx, { name, kind, parentId })
    : addContainer(tx, { name, kind, locationId: parentId });
}

/** `place` is the record as the form first showed it. */
export function renamePlace(
  tx: Tx,
  { place, name, kind = place.kind }: { place: Place; name: string; kind?: PlaceKind },
): Outcome {
  if (place.type === 'location' && isLocationKind(kind)) {
    return renameLocation(tx, { id: place.id, name, kind, base: place });
  }
  if (place.type === 'container' && !isLocationKind(kind)) {
    return updateContainer(tx, { name, kind, base: place });
  }
  return fail({ kind: 'wrongParent' });
}

export function movePlace(
  tx: Tx,
  { place: { type, id }, parentId }: { place: PlaceRef; parentId: string | null },
): Outcome {
  return type === 'location'
    ? moveLocation(tx, { id, parentId })
    : moveContainer(tx, { id, locationId: parentId });
}

export function deletePlace(tx: Tx, { type, id }: PlaceRef): Result<void, DeleteFailure> {
  if (tx.role !== 'admin') return fail({ kind: 'forbidden' });
  const holds = countsIn(tx.db, id);
  if (holdsAnything(holds)) return fail({ kind: 'notEmpty', place: tx.need(type, id), holds });
  tx.remove(type, id);
  return ok();
}

/** Undoes a deletion, along with those of the locations above it. */
export function restorePlace(tx: Tx, { type, id }: PlaceRef): Result<Place, never> {
  const place = tx.need(type, id);
  if (!place.deleted) return ok(place);
  const qrCode = place.qrCode && findByCode(tx.db, place.qrCode) ? null : place.qrCode;
  const restored = tx.edit(type, id, { deleted: false, qrCode });
  const parent = getRecord(tx.db, 'location', parentIdOf(restored));
  if (parent) restorePlace(tx, parent);
  return ok(restored);
}

export function findPlace(db: Catalogue, id: string | null | undefined): Place | undefined {
  return getLive(db, 'container', id) ?? getLive(db, 'location', id);
}
