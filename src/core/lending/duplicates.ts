/** Finds what two phones may both have recorded while neither could hear the other. */
import type { Catalogue } from '../data/catalogue';
import type { Extension } from '../records/registry';
import {
  actionKey,
  byAge,
  deviceOf,
  dismissalsAbout,
  dismissalsOf,
  entriesOf,
  extensionsOf,
  isOwn,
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
function suspectsAmong(entries: readonly Entry[]): Exclude<Entry, Extension>[] {
  const isOneScan = ([entry, ...others]: Group<Entry>): boolean =>
    others.length === 0 &&
    entry.type === 'movement' &&
    entry.qty === 1 &&
    (entry.kind === 'lend' || entry.kind === 'return');
  const own = standing(entries)
    .filter(isOwn)
    .filter((entry) => entry.type !== 'extension');
  return gather(own, actionKey).flatMap((action) => (isOneScan(action) ? [] : action));
}

function likeness(entry: Exclude<Entry, Extension>): string {
  if (entry.type === 'movement') return `${entry.lineId} ${entry.kind} ${entry.qty}`;
  return `${entry.type} ${entry.kind} ${entry.amount}`;
}

export function isDismissed(db: Catalogue, entry: Entry, otherId: string): boolean {
  return dismissalsAbout(db, entry.id).some(({ entryIds }) => entryIds.includes(otherId));
}

/** Each phone's extensions run on from the same due date, so the longest run covers the others. */
function rivalExtensions(db: Catalogue, sessionId: string): Duplicate[] {
  const run: Extension[] = [];
  return standing(extensionsOf(db, sessionId))
    .filter(isOwn)
    .sort((a, b) => b.newDue - a.newDue || byAge(a, b))
    .flatMap((extra) => {
      const kept = run.find((longer) => madeUnaware(longer, extra));
      if (!kept) run.push(extra);
      return kept && !isDismissed(db, kept, extra.id) ? { kept, extra } : [];
    });
}

function equalEntries(db: Catalogue, sessionId: string): Duplicate[] {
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
      duplicates.push({ kept: twin, extra: entry });
    });
  }
  return duplicates;
}

export function duplicatesIn(db: Catalogue, sessionId: string): Duplicate[] {
  return [...equalEntries(db, sessionId), ...rivalExtensions(db, sessionId)].sort(
    (a, b) => byAge(a.extra, b.extra) || byAge(a.kept, b.kept),
  );
}
