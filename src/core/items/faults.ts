import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Condition, Item, RecordOf } from '../records/registry';
import { itemTally } from '../stock/tally';

export interface Fault {
  condition: Condition;
  /** How many units were lost this way, or 0 when the state was set by hand. */
  units: number;
}

/** What is wrong with an item, the worst first. Setting it back to OK writes its losses off. */
export function faultsOf(db: Catalogue, item: Item): Fault[] {
  if (item.condition === 'ok') return [];
  const { missing, broken } = itemTally(db, item.id);
  const faults: Fault[] = [
    { condition: 'missing', units: missing },
    { condition: 'broken', units: broken },
    { condition: 'damaged', units: 0 },
  ];
  return faults.filter(({ condition, units }) => units > 0 || condition === item.condition);
}

const eventsOf = groupBy('conditionEvent', ({ itemId }) => itemId);

/** The latest change first. */
export function conditionHistory(db: Catalogue, itemId: string): RecordOf<'conditionEvent'>[] {
  return [...eventsOf(db, itemId)].sort((a, b) => (a.born < b.born ? 1 : -1));
}
