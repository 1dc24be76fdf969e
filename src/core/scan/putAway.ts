import type { Coded } from '../catalogue/codes';
import { placementIn, type Place, type Placement } from '../catalogue/places';
import { getLive } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import { livePlacement } from '../items/placement';
import { parentIdOf, type Container, type Item } from '../records/registry';
import { fail, ok, type Result } from '../result';

export type Movable = Item | Container;

export interface Stowed {
  /** As it was before the move. */
  thing: Movable;
  target: Place;
}

/** What does not go into the target is the next place to fill. */
export function goesInto(scanned: Coded, target: Place): scanned is Movable {
  return scanned.type === 'item' || (scanned.type === 'container' && target.type === 'location');
}

/** Written even when it seems to be there already: a colleague may have moved it, unheard of. */
function place(tx: Tx, { type, id }: Movable, to: Placement): void {
  tx.edit(type, id, type === 'item' ? to : { locationId: to.locationId }, { force: true });
}

export function putAway(tx: Tx, stowed: Stowed): Result<Stowed, { kind: 'notFound' }> {
  const thing = getLive(tx.db, stowed.thing.type, stowed.thing.id);
  const target = getLive(tx.db, stowed.target.type, stowed.target.id);
  if (!thing || !target) return fail({ kind: 'notFound' });
  place(tx, thing, placementIn(target));
  return ok({ thing, target });
}

export function undoPutAway(
  tx: Tx,
  { thing, target }: Stowed,
): Result<void, { kind: 'movedSince' }> {
  if (parentIdOf(tx.need(thing.type, thing.id)) !== target.id) return fail({ kind: 'movedSince' });
  place(tx, thing, livePlacement(tx.db, { containerId: null, ...thing }));
  return ok();
}
