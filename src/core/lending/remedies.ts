/** What each answer to a flag writes. Two phones that give the same answer write the same records. */
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { BorrowLine, BorrowSession, Extension, Movement } from '../records/registry';
import { ok, type Result } from '../result';
import { countStock, stockOf } from '../stock/stock';
import { stillLost } from '../stock/tally';
import { allFlags, missingInDoubt, newestOf, type OverLent } from './attention';
import type { Duplicate } from './duplicates';
import { byAge, restId, type Entry } from './entries';
import { reopenSession } from './lifecycle';
import { countsOf, move, movementsOn } from './lines';
import { sumOf } from './lists';
import { overlapOn } from './overlap';
import { acceptLoad, type Overload } from './overloads';
import { moveCharges, proposalsFor } from './proposals';
import { recover } from './takeBack';
import { retract } from './undo';

/** Either the records are a mistake and the surplus comes off, or they are true and stay. */
export type Verdict = 'mistake' | 'happened';

/** The order in which surplus returns come off. Reports of harm are the last to go. */
const MISSING_FIRST = ['missing', 'return', 'damaged', 'broken'] as const;
const RETURNS_FIRST = ['return', 'missing', 'damaged', 'broken'] as const;

/** Undoes a movement. What was found of it, and charged for it, passes to the one that stands. */
function supersede(tx: Tx, wrong: Movement, right?: Movement): void {
  if (right) {
    const recovered = stillLost(tx.db, right.id) - stillLost(tx.db, wrong.id);
    if (recovered > 0) recover(tx, { lossId: right.id, qty: recovered });
  }
  moveCharges(tx, wrong, right);
  retract(tx, wrong, { remedy: true });
}

/** Takes units off these movements in turn, by undoing each and writing again what is left. */
function trim(tx: Tx, line: BorrowLine, movements: readonly Movement[], units: number): void {
  let surplus = units;
  for (const movement of movements) {
    if (surplus <= 0) return;
    const { kind, at, note, photoId } = movement;
    const qty = movement.qty - surplus;
    const rest = { kind, qty, at, note, photoId };
    supersede(tx, movement, qty > 0 ? move(tx, line, rest, restId(movement)) : undefined);
    surplus -= movement.qty;
  }
}

/** Where one phone accounted for the whole line, another's reports of harm are of the same units. */
function trimRepeats(tx: Tx, line: BorrowLine): void {
  const overlaps = MISSING_FIRST.map((kind) => ({ kind, ...overlapOn(tx.db, line, kind) }));
  const harmRepeats = overlaps.some(
    ({ kind, movements }) => kind !== 'return' && movements.length > 0,
  );
  if (!harmRepeats || sumOf(overlaps, ({ by }) => by) > countsOf(tx.db, line).excess) return;
  for (const { movements, by } of overlaps) trim(tx, line, movements, by);
}

function trimReturns(tx: Tx, line: BorrowLine): void {
  const order = missingInDoubt(tx.db, line) ? MISSING_FIRST : RETURNS_FIRST;
  trimRepeats(tx, line);
  const returns = order.flatMap((kind) => newestOf(tx.db, line, kind));
  trim(tx, line, returns, countsOf(tx.db, line).excess);
}

function lendSurplus(tx: Tx, line: BorrowLine): void {
  const qty = countsOf(tx.db, line).excess;
  const turn = movementsOn(tx.db, line).filter(({ kind }) => kind === 'lend').length;
  const at = tx.need('borrowSession', line.sessionId).startAt;
  move(tx, line, { kind: 'lend', qty, at }, derivedId('surplus', line.id, turn, qty));
}

function dismiss(tx: Tx, { id, sessionId }: Entry, otherId: string): void {
  const entryIds: [string, string] = id < otherId ? [id, otherId] : [otherId, id];
  tx.create('dismissal', { sessionId, entryIds }, derivedId('dismissal', ...entryIds));
}

function settleDuplicate(tx: Tx, { kept, extra }: Duplicate, verdict: Verdict): void {
  dismiss(tx, kept, extra.id);
  if (extra.type !== 'movement') {
    if (verdict === 'mistake') retract(tx, extra);
  } else if (verdict === 'mistake') supersede(tx, extra, tx.need('movement', kept.id));
  else if (extra.kind === 'lend') acceptLoad(tx, extra.lineId);
  else trimReturns(tx, tx.need('borrowLine', extra.lineId));
}

function settleOverload(tx: Tx, { line, movements, by }: Overload, verdict: Verdict): void {
  if (verdict === 'mistake') {
    trim(tx, line, movements, by);
    trimReturns(tx, line);
  }
  acceptLoad(tx, line.id);
}

/** What is left of the extension runs from the edited due date. */
function lowerFee(tx: Tx, extension: Extension, fee: number): void {
  const { sessionId, newDue, at, note } = extension;
  const oldDue = tx.need('borrowSession', sessionId).dueAt;
  retract(tx, extension);
  if (newDue <= oldDue) return;
  tx.create('extension', { sessionId, oldDue, newDue, fee, at, note }, restId(extension));
}

/** A closed session that a flag opened would close again, and hide what is now to be charged. */
function keepOpenToBill(tx: Tx, session: BorrowSession): void {
  if (proposalsFor(tx.db, session, tx.now).length > 0) reopenSession(tx, { sessionId: session.id });
}

function ownAllThatIsOut(tx: Tx, { item, qty, holdings }: OverLent): void {
  countStock(tx, item.id, qty);
  for (const { line } of holdings) acceptLoad(tx, line.id);
}

/** The sessions that lent last give way first. */
function trimLends(tx: Tx, { item, holdings }: OverLent): void {
  const lends = holdings.flatMap(({ line }) => newestOf(tx.db, line, 'lend'));
  for (const lent of lends.sort(byAge).reverse()) {
    const line = tx.need('borrowLine', lent.lineId);
    const { overLent } = stockOf(tx.db, item);
    trim(tx, line, [lent], Math.min(overLent, countsOf(tx.db, line).stillOut));
  }
}

/** A flag that someone else has settled meanwhile is left as they settled it. */
export function settleFlag(
  tx: Tx,
  { key, verdict }: { key: string; verdict: Verdict },
): Result<void, never> {
  const flag = allFlags(tx.db).find((each) => each.key === key);
  if (flag?.kind === 'duplicate') {
    for (const pair of flag.pairs) settleDuplicate(tx, pair, verdict);
  } else if (flag?.kind === 'overReturned') {
    for (const line of flag.lines) (verdict === 'mistake' ? trimReturns : lendSurplus)(tx, line);
  } else if (flag?.kind === 'overLoaded') {
    for (const load of flag.loads) settleOverload(tx, load, verdict);
  } else if (flag?.kind === 'idleExtension') {
    if (verdict === 'mistake') lowerFee(tx, flag.extension, flag.feeLeft);
    else dismiss(tx, flag.extension, flag.session.id);
  } else if (flag?.kind === 'overLent') {
    if (verdict === 'mistake') trimLends(tx, flag);
    else ownAllThatIsOut(tx, flag);
  } else if (flag?.kind === 'countInDoubt') {
    const { quantity } = stockOf(tx.db, flag.item);
    countStock(tx, flag.item.id, verdict === 'mistake' ? quantity : quantity + flag.by);
  }
  if (flag && 'session' in flag) keepOpenToBill(tx, flag.session);
  return ok();
}
