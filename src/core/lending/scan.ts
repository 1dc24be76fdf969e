/** One visit to the scanner: what each scan does, and the running tally. */
import { getRecord, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { BorrowSession, Container, Item, Movement } from '../records/registry';
import { ok, type Result } from '../result';
import { lostSinceOk } from '../stock/losses';
import { expiryWarning, expiryWindow } from '../stock/warnings';
import { movementsOf, standing } from './entries';
import { lend, lendContainer, type GroupOutcome, type LendFailure } from './lend';
import type { OnSession } from './lifecycle';
import { countsOf, linesOf, totalsOf } from './lines';
import { gather, sumOf } from './lists';
import { returnContainer, takeBack, type ReturnFailure } from './takeBack';

export type ScanMode = 'lend' | 'return';

/** What one scan or one typed quantity recorded. */
export interface Step {
  movements: readonly Movement[];
  /** A scan of one unit. These add up on one row, while a typed quantity keeps a row of its own. */
  single?: boolean;
}

export interface TallyRow {
  key: string;
  item: Item;
  qty: number;
  movements: Movement[];
}

interface Tally {
  /** Latest first. */
  rows: TallyRow[];
  units: number;
  /** What Undo would take back. */
  latest: readonly Movement[];
}

type Caution = 'damaged' | 'broken' | 'missing' | 'expired';

/** An item's code moves one unit. A box's or a kit's moves its contents. */
export function scanInto(
  tx: Tx,
  { sessionId, mode, scanned }: OnSession & { mode: ScanMode; scanned: Item | Container },
): Result<GroupOutcome, LendFailure | ReturnFailure> {
  if (scanned.type === 'container') {
    const group = { sessionId, containerId: scanned.id };
    return mode === 'lend' ? lendContainer(tx, group) : returnContainer(tx, group);
  }
  const line = { sessionId, itemId: scanned.id };
  const moved =
    mode === 'lend' ? lend(tx, { ...line, qty: 1 }) : takeBack(tx, { ...line, units: { ok: 1 } });
  return moved.ok ? ok({ movements: [moved.value].flat(), short: [] }) : moved;
}

/** Whatever has been undone or retyped since, on any phone, drops out. */
export function tallyOf(db: Catalogue, sessionId: string, steps: readonly Step[]): Tally {
  const stands = new Set(standing(movementsOf(db, sessionId)).map(({ id }) => id));
  const moved = steps
    .map((step, turn) => ({ ...step, turn }))
    .reverse()
    .flatMap(({ movements, single, turn }) =>
      movements
        .filter(({ id }) => stands.has(id))
        .map((movement) => ({ movement, turn, key: `${single || turn} ${movement.itemId}` })),
    );
  const rows = gather(moved, ({ key }) => key).flatMap((parts) => {
    const [{ key, movement }] = parts;
    const movements = parts.map((part) => part.movement);
    const item = getRecord(db, 'item', movement.itemId);
    return item ? { key, item, movements, qty: sumOf(movements, ({ qty }) => qty) } : [];
  });
  return {
    rows,
    units: sumOf(rows, ({ qty }) => qty),
    latest: moved.filter(({ turn }) => turn === moved[0]?.turn).map(({ movement }) => movement),
  };
}

/** What is planned and not lent yet, or what is still out. */
export function waitingFor(
  db: Catalogue,
  sessionId: string,
  mode: ScanMode,
): { item: Item; qty: number }[] {
  return linesOf(db, sessionId).flatMap((line) => {
    const qty = countsOf(db, line)[mode === 'lend' ? 'toLend' : 'stillOut'];
    const item = getRecord(db, 'item', line.itemId);
    return item && qty > 0 ? { item, qty } : [];
  });
}

/** Lending, until something has come back or half the agreed time has passed. */
export function likelyMode(db: Catalogue, session: BorrowSession, now: number): ScanMode {
  const { stillOut, qtyOut } = totalsOf(db, session.id);
  const turned = stillOut < qtyOut || now > (session.startAt + session.dueAt) / 2;
  return stillOut > 0 && turned ? 'return' : 'lend';
}

/** Reasons to look before lending. Units counted as lost have left the stock, so the rest are fine. */
export function cautionsFor(db: Catalogue, item: Item, now: number): Caution[] {
  const { condition } = item;
  const cautions: Caution[] = [];
  if (
    condition === 'damaged' ||
    (condition !== 'ok' && lostSinceOk(db, item.id)[condition] === 0)
  ) {
    cautions.push(condition);
  }
  if (expiryWarning(item, expiryWindow(db, now)) === 'expired') cautions.push('expired');
  return cautions;
}
