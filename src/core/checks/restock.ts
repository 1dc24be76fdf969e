import { getLive, type Catalogue } from '../data/catalogue';
import { joinedIndex } from '../data/joinedIndex';
import { diffTable } from '../data/table';
import type { Tx } from '../data/transaction';
import { byTitle } from '../items/byTitle';
import type { Item } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { countStock, stockOf } from '../stock/stock';
import { itemTally } from '../stock/tally';
import { shortfall } from '../stock/warnings';

export interface Shortage {
  item: Item;
  shortfall: number;
  available: number;
  out: number;
  /** The part of the shortfall that remains once everything is back. */
  toBuy: number;
}

const belowPar = joinedIndex(
  () => new Map<string, Item>(),
  (items, before, db) => {
    const review = (item: Item | undefined): void => {
      if (item && !item.deleted && shortfall(db, item) > 0) items.set(item.id, item);
      else if (item) items.delete(item.id);
    };
    diffTable(before?.item, db.item, (old, item) => {
      if (old) items.delete(old.id);
      review(item);
    });
    if (!before) return;
    diffTable(before.movement, db.movement, (old, movement) =>
      review(getLive(db, 'item', (movement ?? old)?.itemId)),
    );
  },
);

export function shortageCount(db: Catalogue): number {
  return belowPar(db).size;
}

/** What has to be bought comes before what only has to come back. */
export function shortages(db: Catalogue): Shortage[] {
  const all = [...belowPar(db).values()].map((item) => {
    const { quantity, available, out } = stockOf(db, item);
    const toBuy = Math.max(0, (item.parLevel ?? 0) - quantity);
    return { item, shortfall: shortfall(db, item), available, out, toBuy };
  });
  return [
    ...byTitle(all.filter(({ toBuy }) => toBuy > 0)),
    ...byTitle(all.filter(({ toBuy }) => toBuy === 0)),
  ];
}

/** A count below what is out has left those units out, and would lose them on their return. */
export function recordCount(
  tx: Tx,
  { itemId, quantity }: { itemId: string; quantity: number },
): Result<Item, { kind: 'fewerThanOut'; out: number }> {
  const { out } = itemTally(tx.db, itemId);
  if (quantity < out) return fail({ kind: 'fewerThanOut', out });
  return ok(countStock(tx, itemId, quantity));
}
