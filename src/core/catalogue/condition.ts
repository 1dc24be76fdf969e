import { compareStamps } from '../clock';
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import type { Condition, RecordOf } from '../records/registry';
import { ok, type Result } from '../result';

/** Every change of condition goes through here, so that each one is in the item's history. */
export function setCondition(
  tx: Tx,
  { itemId, condition }: { itemId: string; condition: Condition },
): Result<void, never> {
  const from = tx.need('item', itemId).condition;
  tx.edit('item', itemId, { condition }, { force: true });
  if (from !== condition) tx.create('conditionEvent', { itemId, from, to: condition, at: tx.now });
  return ok();
}

const eventsOf = groupBy('conditionEvent', ({ itemId }) => itemId);

/** The latest change first. */
export function conditionHistory(db: Catalogue, itemId: string): RecordOf<'conditionEvent'>[] {
  return [...eventsOf(db, itemId)].sort((a, b) => compareStamps(b.born, a.born));
}
