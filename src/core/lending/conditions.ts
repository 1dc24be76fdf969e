import { conditionHistory, setCondition } from '../catalogue/condition';
import type { Tx } from '../data/transaction';
import type { Condition, Movement } from '../records/registry';
import { lostSinceOk } from '../stock/losses';

/** Lifts the condition that a movement gave its item, once it is undone or made good. */
export function liftCondition(tx: Tx, { itemId, kind, at }: Movement): void {
  if (tx.need('item', itemId).condition !== kind) return;
  const lost = lostSinceOk(tx.db, itemId);
  const history = conditionHistory(tx.db, itemId);
  const holds = (condition: Condition): boolean => {
    if (condition === 'missing' || condition === 'broken') return lost[condition] > 0;
    // Damage is not counted in units, so it stays unless this very movement reported it.
    return condition !== kind || !history.some((event) => event.to === kind && event.at === at);
  };
  if (holds(kind)) return;
  const condition = history.map(({ from }) => from).find(holds) ?? 'ok';
  setCondition(tx, { itemId, condition });
}
