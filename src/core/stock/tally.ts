import type { Catalogue } from '../data/catalogue';
import { defineIndex } from '../data/indexes';
import type { Movement } from '../records/registry';

/** The units of each kind of movement on one line, net of undos. */
export type LineTally = Readonly<Record<Movement['kind'], number>>;

export interface ItemTally {
  readonly out: number;
  /** Not yet found. */
  readonly missing: number;
  /** Not yet repaired. */
  readonly broken: number;
}

interface SessionTally {
  readonly out: number;
  /** How many times something was lent. It never falls, not even on an undo. */
  readonly lends: number;
}

interface Loss {
  movement?: Movement;
  /** Its units, less those undone, found or repaired. */
  units: number;
}

interface Tallies {
  lines: Map<string, LineTally>;
  items: Map<string, ItemTally>;
  sessions: Map<string, SessionTally>;
  withUnitsOut: Set<string>;
  losses: Map<string, Loss>;
}

const NO_MOVEMENTS: LineTally = {
  lend: 0,
  return: 0,
  damaged: 0,
  broken: 0,
  missing: 0,
  found: 0,
  repaired: 0,
};
const ALL_IN: ItemTally = { out: 0, missing: 0, broken: 0 };
const NOTHING_LENT: SessionTally = { out: 0, lends: 0 };

/** Missing and broken units leave the stock. Damaged ones stay in it. */
export function isLoss({ kind }: Movement): boolean {
  return kind === 'missing' || kind === 'broken';
}

/** Units that came back, in any condition. */
export function qtyReturned(line: LineTally): number {
  return line.return + line.damaged + line.broken;
}

/** Never below 0: a return recorded twice must not make stock out of nothing. */
export function stillOut(line: LineTally): number {
  return Math.max(0, line.lend - qtyReturned(line) - line.missing);
}

const start = (): Tallies => ({
  lines: new Map(),
  items: new Map(),
  sessions: new Map(),
  withUnitsOut: new Set(),
  losses: new Map(),
});

function bump({ items }: Tallies, itemId: string, figure: keyof ItemTally, by: number): void {
  if (by === 0) return;
  const item = { ...(items.get(itemId) ?? ALL_IN) };
  item[figure] += by;
  items.set(itemId, item);
}

function count(tallies: Tallies, movement: Movement, sign: 1 | -1): void {
  const before = tallies.lines.get(movement.lineId) ?? NO_MOVEMENTS;
  const after = { ...before };
  after[movement.kind] += sign * movement.qty;
  tallies.lines.set(movement.lineId, after);

  const wentOut = stillOut(after) - stillOut(before);
  const lent = movement.kind === 'lend' && movement.reverses === null ? sign : 0;
  const { out, lends } = tallies.sessions.get(movement.sessionId) ?? NOTHING_LENT;
  tallies.sessions.set(movement.sessionId, { out: out + wentOut, lends: lends + lent });
  tallies.withUnitsOut[out + wentOut > 0 ? 'add' : 'delete'](movement.sessionId);
  bump(tallies, movement.itemId, 'out', wentOut);
  countLoss(tallies, movement, sign);
}

/** Each loss is floored on its own, so finding one chair twice cannot cancel another's loss. */
function countLoss(tallies: Tallies, movement: Movement, sign: 1 | -1): void {
  const lossId = isLoss(movement) ? (movement.reverses ?? movement.id) : movement.resolves;
  if (lossId === null) return;

  const loss = tallies.losses.get(lossId) ?? { units: 0 };
  const weigh = (direction: 1 | -1): void => {
    if (!loss.movement) return;
    const figure = loss.movement.kind === 'missing' ? 'missing' : 'broken';
    bump(tallies, loss.movement.itemId, figure, direction * Math.max(0, loss.units));
  };
  weigh(-1);
  loss.units += (isLoss(movement) ? sign : -sign) * movement.qty;
  if (lossId === movement.id) loss.movement = sign > 0 ? movement : undefined;
  weigh(1);
  tallies.losses.set(lossId, loss);
}

const talliesOf = defineIndex('movement', {
  start,
  add: (tallies, movement) => count(tallies, movement, 1),
  remove: (tallies, movement) => count(tallies, movement, -1),
});

export function lineTally(db: Catalogue, lineId: string): LineTally {
  return talliesOf(db).lines.get(lineId) ?? NO_MOVEMENTS;
}

export function itemTally(db: Catalogue, itemId: string): ItemTally {
  return talliesOf(db).items.get(itemId) ?? ALL_IN;
}

export function sessionTally(db: Catalogue, sessionId: string): SessionTally {
  return talliesOf(db).sessions.get(sessionId) ?? NOTHING_LENT;
}

export function sessionsWithUnitsOut(db: Catalogue): string[] {
  return [...talliesOf(db).withUnitsOut];
}

/** The units of a missing or broken movement that are still lost. */
export function stillLost(db: Catalogue, lossId: string): number {
  return Math.max(0, talliesOf(db).losses.get(lossId)?.units ?? 0);
}

export function unitsOutAfter(movements: readonly Movement[]): number {
  const tallies = start();
  for (const movement of movements) count(tallies, movement, 1);
  return [...tallies.items.values()].reduce((sum, { out }) => sum + out, 0);
}
