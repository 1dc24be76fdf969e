/**
 * What losses, finds and repairs have done to an item since its last count.
 *
 * A count leaves out the losses that its phone knew of, so their units are added when they come
 * back, unless the count already held them. It did if they were back before it and it came out
 * higher than the records. It did not if neither is so. With one sign and not the other the units
 * are in doubt, and the count stands until someone decides.
 */
import type { Catalogue } from '../data/catalogue';
import { byAge, deviceOf, standing } from '../lending/entries';
import { gather, sumOf, unitsIn } from '../lending/lists';
import type { Item, Movement } from '../records/registry';
import { lossLedgerOf } from './losses';
import { isLoss, itemTally, stillLost } from './tally';

interface SinceCount {
  /** What to add to the count. */
  change: number;
  inDoubt: number;
  /** How far the count passed the records, beyond what has come back. */
  unexplained: number;
}

function unitsLost(db: Catalogue, itemId: string): number {
  const { missing, broken } = itemTally(db, itemId);
  return missing + broken;
}

function reckon(
  db: Catalogue,
  item: Item,
  counted: Exclude<Item['lossesCounted'], number>,
): SinceCount {
  const countStamp = item.stamps.quantity ?? item.born;
  const earlier = standing(lossLedgerOf(db, item.id)).filter(({ born }) => born <= countStamp);
  const finds = new Map(
    gather(earlier, ({ resolves }) => resolves).map((made) => [made[0].resolves, unitsIn(made)]),
  );

  // A device's entries arrive in order, so those that the count knew of are its oldest.
  const unmatched = new Map(counted.byDevice);
  let backBefore = 0;
  let stillGone = 0;
  for (const loss of earlier.filter(isLoss).sort(byAge)) {
    const left = unmatched.get(deviceOf(loss)) ?? 0;
    const known = Math.min(loss.qty, left);
    const back = Math.min(known, finds.get(loss.id) ?? 0);
    unmatched.set(deviceOf(loss), left - known);
    backBefore += back;
    stillGone += Math.min(known - back, stillLost(db, loss.id));
  }
  // A loss that was undone counts here too.
  const backAfter = sumOf(counted.byDevice, ([, units]) => units) - backBefore - stillGone;

  const unheard = backBefore - counted.recovered;
  const spare =
    unheard > 0 ? Math.max(0, counted.surplus) - unheard : Math.max(0, counted.surplus - unheard);
  const heldBack = Math.min(backAfter, Math.max(0, spare));
  return {
    change: backAfter - heldBack - (unitsLost(db, item.id) - stillGone),
    inDoubt: heldBack + Math.max(0, -spare),
    unexplained: spare - heldBack,
  };
}

const reckoned = new WeakMap<Item, { ledger: readonly Movement[]; since: SinceCount }>();

export function sinceCount(db: Catalogue, item: Item): SinceCount {
  if (typeof item.lossesCounted === 'number') {
    return { change: item.lossesCounted - unitsLost(db, item.id), inDoubt: 0, unexplained: 0 };
  }
  const ledger = lossLedgerOf(db, item.id);
  const last = reckoned.get(item);
  if (last?.ledger === ledger) return last.since;
  const since = reckon(db, item, item.lossesCounted);
  reckoned.set(item, { ledger, since });
  return since;
}

/** What to store with a new count that is `rise` above the quantity shown. */
export function lossesKnown(db: Catalogue, item: Item, rise: number): Item['lossesCounted'] {
  const losses = standing(lossLedgerOf(db, item.id)).filter(isLoss);
  if (losses.length === 0) return 0;
  const lost = unitsLost(db, item.id);
  return {
    byDevice: gather(losses, deviceOf).map((made) => [deviceOf(made[0]), unitsIn(made)]),
    recovered: unitsIn(losses) - lost,
    surplus: Math.min(lost, sinceCount(db, item).unexplained + rise),
  };
}
