/** The append-only records of a session, and what they share: undo, and who had seen what. */
import { compareStamps, stampDevice } from '../clock';
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { derivedId, isDerivedId } from '../ids';
import type { Charge, Extension, Movement, Payment } from '../records/registry';
import { gather } from './lists';

export type Entry = Movement | Extension | Charge | Payment;

/** What is entered this soon after something else is taken to put it right. */
export const CORRECTION_MS = 3_600_000;

const bySession = ({ sessionId }: { sessionId: string }): string => sessionId;

export const movementsOf = groupBy('movement', bySession);
export const extensionsOf = groupBy('extension', bySession);
const chargesMade = groupBy('charge', bySession);
export const paymentsOf = groupBy('payment', bySession);
export const dismissalsOf = groupBy('dismissal', bySession);
export const dismissalsAbout = groupBy('dismissal', ({ entryIds }) => entryIds);

export function chargesOf(db: Catalogue, sessionId: string): readonly Charge[] {
  const made = chargesMade(db, sessionId);
  if (made.length < 2) return made;
  const voided = new Set(made.map(({ supersedes }) => supersedes));
  for (const { id, follows } of [...made].sort(byAge)) {
    if (follows && voided.has(follows)) voided.add(id);
  }
  return made.filter(({ id }) => !voided.has(id));
}

/** The same on every phone that knows of the same charges. */
export function nextChargeId(db: Catalogue, sessionId: string, sourceId: string): string {
  const made = chargesMade(db, sessionId).filter((charge) => charge.sourceId === sourceId);
  return derivedId('charge', sourceId, made.length);
}

export function entriesOf(db: Catalogue, sessionId: string): Entry[] {
  return [movementsOf, extensionsOf, chargesOf, paymentsOf].flatMap<Entry>((ledger) =>
    ledger(db, sessionId),
  );
}

export function byAge(a: { born: string }, b: { born: string }): number {
  return compareStamps(a.born, b.born);
}

export function deviceOf(entry: Entry): string {
  return stampDevice(entry.born);
}

/** The entries that count: neither an undo, nor undone. */
export function standing<Row extends Entry>(entries: readonly Row[]): Row[] {
  const undone = new Set(entries.map(({ reverses }) => reverses));
  return entries.filter(({ id, reverses }) => reverses === null && !undone.has(id));
}

/** An entry with a derived id belongs to no one device, and cannot be doubled. */
export function isOwn({ id }: Entry): boolean {
  return !isDerivedId(id);
}

/** The version vector for a new entry that follows these. */
export function seenOf(entries: readonly Entry[]): Entry['seen'] {
  return gather(entries.filter(isOwn), deviceOf).map((made) => [deviceOf(made[0]), made.length]);
}

/** How many of a device's entries came before this one, as far as its own phone knew. */
export function countSeen({ seen }: Entry, device: string): number {
  return seen.find(([id]) => id === device)?.[1] ?? 0;
}

function hadSeen(viewer: Entry, other: Entry): boolean {
  const device = deviceOf(other);
  return countSeen(viewer, device) > countSeen(other, device);
}

/** For two entries of one line or ledger. */
export function madeUnaware(a: Entry, b: Entry): boolean {
  return deviceOf(a) !== deviceOf(b) && !hadSeen(a, b) && !hadSeen(b, a);
}

/** What one tap wrote shares this key. */
export function actionKey(entry: Entry): string {
  return `${entry.type} ${entry.at} ${deviceOf(entry)}`;
}

export function undoId(entry: Entry): string {
  return derivedId('undo', entry.id);
}

/** For what a remedy leaves of an entry. If two phones leave different amounts, the earlier holds. */
export function restId(entry: Entry): string {
  return derivedId('rest', entry.id);
}

export type UndoMarks = Partial<Pick<Movement, 'retyped' | 'remedy'>>;

export function reverse(tx: Tx, entry: Entry, marks?: UndoMarks): void {
  const undo = { sessionId: entry.sessionId, at: tx.now, reverses: entry.id };
  if (entry.type === 'movement') {
    const { kind, lineId, itemId, resolves, qty } = entry;
    const draft = { ...undo, ...marks, kind, lineId, itemId, resolves, qty: -qty };
    tx.create('movement', draft, undoId(entry));
  } else if (entry.type === 'extension') {
    // Subtracting from 0 avoids -0, which JSON would turn into 0 on other devices only.
    tx.create('extension', { ...undo, newDue: entry.newDue, fee: 0 - entry.fee }, undoId(entry));
  } else if (entry.type === 'charge') {
    tx.create('charge', { ...undo, kind: entry.kind, amount: 0 - entry.amount }, undoId(entry));
  } else {
    tx.create('payment', { ...undo, kind: entry.kind, amount: 0 - entry.amount }, undoId(entry));
  }
}
