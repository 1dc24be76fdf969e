/** Finds what two phones may both have recorded while neither could hear the other. */
import type { Catalogue } from '../data/catalogue';
import { isDerivedId } from '../ids';
import {
  actionKey,
  byAge,
  deviceOf,
  dismissalsOf,
  entriesOf,
  madeUnaware,
  standing,
  type Entry,
} from './entries';
import { gather, type Group } from './lists';

export interface Duplicate {
  kept: Entry;
  /** The one to undo if they are the same thing. */
  extra: Entry;
}

/**
 * Two crews scanning one line unit by unit is ordinary work, and is flagged only if the sum is
 * impossible. A typed quantity, a whole kit, a loss or an amount that matches is too much of a
 * coincidence.
 */
function suspectsAmong(entries: readonly Entry[]): Entry[] {
  const isOneScan = ([entry, ...others]: Group<Entry>): boolean =>
    others.length === 0 &&
    entry.type === 'movement' &&
    entry.qty === 1 &&
    (entry.kind === 'lend' || entry.kind === 'return');
  const own = standing(entries).filter(({ id }) => !isDerivedId(id));
  return gather(own, actionKey).flatMap((action) => (isOneScan(action) ? [] : action));
}

/** Any two extensions overlap, since both run on from the same due date. */
function likeness(entry: Entry): string {
  if (entry.type === 'extension') return entry.type;
  if (entry.type === 'movement') return `${entry.lineId} ${entry.kind} ${entry.qty}`;
  return `${entry.type} ${entry.kind} ${entry.amount}`;
}

function asDuplicate(earlier: Entry, later: Entry): Duplicate {
  const runsLonger =
    earlier.type === 'extension' && later.type === 'extension' && later.newDue > earlier.newDue;
  return runsLonger ? { kept: later, extra: earlier } : { kept: earlier, extra: later };
}

export function duplicatesIn(db: Catalogue, sessionId: string): Duplicate[] {
  const entries = entriesOf(db, sessionId);
  const groups = gather(suspectsAmong(entries), likeness).filter((alike) => alike.length > 1);
  if (groups.length === 0) return [];

  // An entry has at most one twin on each other device, so three stacks of 10 against one stack
  // of 10 raise one question, and answering it raises no other.
  const paired = new Set<string>();
  const slots = (a: Entry, b: Entry): string[] => [a.id + deviceOf(b), b.id + deviceOf(a)];
  const pair = (a: Entry, b: Entry): void => slots(a, b).forEach((slot) => paired.add(slot));
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { entryIds } of dismissalsOf(db, sessionId)) {
    const [a, b] = entryIds.map((id) => byId.get(id));
    if (a && b) pair(a, b);
  }

  const duplicates: Duplicate[] = [];
  for (const alike of groups) {
    alike.sort(byAge).forEach((entry, index) => {
      const twin = alike
        .slice(0, index)
        .find((old) => madeUnaware(old, entry) && !slots(old, entry).some((s) => paired.has(s)));
      if (!twin) return;
      pair(twin, entry);
      duplicates.push(asDuplicate(twin, entry));
    });
  }
  return duplicates.sort((a, b) => byAge(a.extra, b.extra) || byAge(a.kept, b.kept));
}
