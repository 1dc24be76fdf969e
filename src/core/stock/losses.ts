import { conditionHistory } from '../catalogue/condition';
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Movement } from '../records/registry';
import { isLoss, itemTally, stillLost, type ItemTally } from './tally';

/** An item's losses, finds and repairs, with their undos. */
export const lossLedgerOf = groupBy('movement', (movement) =>
  isLoss(movement) || movement.resolves !== null ? movement.itemId : null,
);

/** What takes units out of the stock: a loss, or the undo of a find or a repair. */
function loses(movement: Movement): boolean {
  return isLoss(movement) === (movement.reverses === null);
}

/**
 * The lost units that an item's condition speaks of. Setting it to OK writes off those before:
 * they stay out of the quantity and can still be found, but no later fault brings them up again.
 */
export function lostSinceOk(db: Catalogue, itemId: string): Omit<ItemTally, 'out'> {
  const ever = itemTally(db, itemId);
  if (ever.missing + ever.broken === 0) return ever;
  const since = conditionHistory(db, itemId).find(({ to }) => to === 'ok')?.born;
  if (!since) return ever;

  const recent = lossLedgerOf(db, itemId).filter((one) => loses(one) && one.born > since);
  const lost = { missing: 0, broken: 0 };
  for (const [lossId, kind] of new Map(recent.map((one) => [one.resolves ?? one.id, one.kind]))) {
    lost[kind === 'missing' || kind === 'found' ? 'missing' : 'broken'] += stillLost(db, lossId);
  }
  return lost;
}
