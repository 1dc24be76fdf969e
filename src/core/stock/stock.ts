import type { Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { Item } from '../records/registry';
import { lossesKnown, sinceCount } from './counts';
import { itemTally, type ItemTally } from './tally';

export interface Stock extends ItemTally {
  /** Units owned, in or out: the last count, with the losses and finds that it does not hold. */
  readonly quantity: number;
  readonly available: number;
  /** Units out beyond those owned, which offline crews can cause. */
  readonly overLent: number;
}

export function stockOf(db: Catalogue, item: Item): Stock {
  const { out, missing, broken } = itemTally(db, item.id);
  const quantity = Math.max(0, item.quantity + sinceCount(db, item).change);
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
  const item = tx.need('item', itemId);
  const lossesCounted = lossesKnown(tx.db, item, quantity - stockOf(tx.db, item).quantity);
  return tx.edit('item', itemId, { quantity, lossesCounted }, { force: true });
}
