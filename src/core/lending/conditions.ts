import { setCondition } from '../catalogue/condition';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import type { Condition, Movement } from '../records/registry';
import { itemTally } from '../stock/tally';
import { byAge } from './entries';

const eventsOf = groupBy('conditionEvent', ({ itemId }) => itemId);

/** Lifts the condition that a movement gave its item, once it is undone or made good. */
export function liftCondition(tx: Tx, { itemId, kind, at }: Movement): void {
  if (tx.need('item', itemId).condition !== kind) return;
  const lost = itemTally(tx.db, itemId);
  const history = [...eventsOf(tx.db, itemId)].sort(byAge).reverse();
  const holds = (condition: Condition): boolean => {
    if (condition === 'missing' || condition === 'broken') return lost[condition] > 0;
    // Damage is not counted in units, so it stays unless this very movement reported it.
    return condition !== kind || !history.some((event) => event.to === kind && event.at === at);
  };
  if (holds(kind)) return;
  const condition = history.map(({ from }) => from).find(holds) ?? 'ok';
  setCondition(tx, { itemId, condition });
}
