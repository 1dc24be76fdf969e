import type { Catalogue } from '../data/catalogue';
import type { Condition, Item } from '../records/registry';
import { lostSinceOk } from '../stock/losses';

interface Fault {
  condition: Condition;
  /** How many units were lost this way, or 0 when the state was set by hand. */
  units: number;
}

/** What is wrong with an item, the worst first. Setting it back to OK writes its losses off. */
export function faultsOf(db: Catalogue, item: Item): Fault[] {
  if (item.condition === 'ok') return [];
  const { missing, broken } = lostSinceOk(db, item.id);
  const faults: Fault[] = [
    { condition: 'missing', units: missing },
    { condition: 'broken', units: broken },
    { condition: 'damaged', units: 0 },
  ];
  return faults.filter(({ condition, units }) => units > 0 || condition === item.condition);
}
