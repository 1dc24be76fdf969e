import type { Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { Item } from '../records/registry';
import { itemTally, type ItemTally } from './tally';

export interface Stock extends ItemTally {
  /** Units owned, in or out: the last count, less the losses it did not know of. */
  readonly quantity: number;
  readonly available: number;
  /** Units out beyond those owned, which offline crews can cause. */
  readonly overLent: number;
}

export function stockOf(db: Catalogue, item: Item): Stock {
  const { out, missing, broken } = itemTally(db, item.id);
  const quantity = Math.max(0, item.quantity - (missing + broken - item.lossesCounted));
  return {
    quantity,
    out,
    missing,
    broken,
    available: Math.max(0, quantity - out),
    overLent: Math.max(0, out - quantity),
  };
}

/** Records a count of all units, those out included. The later of two counts wins. */
export function countStock(tx: Tx, itemId: string, quantity: number): Item {
  const { missing, broken } = itemTally(tx.db, itemId);
  return tx.edit('item', itemId, { quantity, lossesCounted: missing + broken }, { force: true });
}
