/** The app proposes charges. Only a person adds them. */
import { getRecord, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { BorrowSession, Charge, Movement } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { isLoss, sessionTally, stillLost } from '../stock/tally';
import { effectOf } from './bill';
import { byAge, chargesOf, movementsOf, nextChargeId, reverse, standing } from './entries';
import type { OnSession, SessionClosed } from './lifecycle';
import { sumOf } from './lists';
import type { NoAmount } from './money';
import { lateLines } from './overtime';
import { isClosed } from './sessions';

export interface Proposal {
  /** The id of the charge that accepts it, which is the same on every phone. */
  id: string;
  kind: 'late' | 'damage' | 'loss' | 'credit';
  sourceId: string;
  covers: number;
  supersedes?: string;
  follows?: string;
  /** Null when there is nothing to go by, and a person has to name it. */
  amount: number | null;
}

/** A reason to charge. `owed` is in units for a movement, and in hundredths for late rent. */
interface Source {
  id: string;
  kind: Proposal['kind'];
  owed: number;
  rate: number | null;
}

function harmIn(db: Catalogue, sessionId: string): Source[] {
  const movements = movementsOf(db, sessionId);
  const stands = new Set(standing(movements));
  // A repair has its cost, so only finding a unit lets the borrower off.
  const unitsOf = (harm: Movement): number =>
    harm.kind === 'missing' ? stillLost(db, harm.id) : harm.qty;
  return movements
    .filter((each) => each.reverses === null && (isLoss(each) || each.kind === 'damaged'))
    .sort(byAge)
    .map((harm) => ({
      id: harm.id,
      kind: isLoss(harm) ? 'loss' : 'damage',
      owed: stands.has(harm) ? unitsOf(harm) : 0,
      rate: isLoss(harm) ? (getRecord(db, 'item', harm.itemId)?.unitCost ?? null) : null,
    }));
}

/** What is owed and not yet charged or waived, and credits for what is no longer owed. */
export function proposalsFor(db: Catalogue, session: BorrowSession, now: number): Proposal[] {
  if (!session.isRental) return [];
  const charges = chargesOf(db, session.id);
  const stands = new Set(standing(charges));
  const lateRent = sumOf(lateLines(db, session, now), ({ amount }) => amount);
  const late: Source = { id: session.id, kind: 'late', owed: lateRent, rate: 1 };
  const lateByHand = sumOf([...stands], ({ kind, sourceId, amount }) =>
    kind === 'late' && sourceId === null ? amount : 0,
  );

  return [late, ...harmIn(db, session.id)].flatMap(({ id, kind, owed, rate }): Proposal[] => {
    const made = charges.filter(({ sourceId }) => sourceId === id);
    const inForce = made.filter((charge) => stands.has(charge));
    const covered = sumOf(inForce, (charge) => charge.covers);
    const open = owed - covered;
    const covers = kind === 'late' && open > 0 ? Math.max(0, open - lateByHand) : open;
    if (covers === 0) return [];
    const next = nextChargeId(db, session.id, id);
    // A late fee agreed with everything back beats one from a phone that thought it was still running.
    const isFinal = kind === 'late' && sessionTally(db, session.id).out === 0;
    const ids = isFinal ? { id: derivedId('final', next), supersedes: next } : { id: next };
    const target = { ...ids, follows: made.sort(byAge).at(-1)?.id, sourceId: id, covers };
    if (covers > 0) return [{ ...target, kind, amount: rate === null ? null : covers * rate }];
    const amount = Math.round((sumOf(inForce, effectOf) * -covers) / covered);
    return amount > 0 ? [{ ...target, kind: 'credit', amount }] : [];
  });
}

/** Whether the bill holds a charge for something that is no longer owed. */
export function hasCreditDue(db: Catalogue, session: BorrowSession, now: number): boolean {
  return (
    chargesOf(db, session.id).some(({ covers }) => covers > 0) &&
    proposalsFor(db, session, now).some(({ kind }) => kind === 'credit')
  );
}

/** Lost units often turn up after their session has closed, so it still takes a credit. */
export function canAccept(db: Catalogue, sessionId: string, { kind }: Proposal): boolean {
  return kind === 'credit' || !isClosed(db, sessionId);
}

/** Give a proposal another amount to change it, or 0 to waive it. */
export function acceptProposals(
  tx: Tx,
  { sessionId, proposals, note }: OnSession & { proposals: readonly Proposal[]; note?: string },
): Result<Charge[], NoAmount | SessionClosed> {
  if (!proposals.every((one) => canAccept(tx.db, sessionId, one)))
    return fail({ kind: 'sessionClosed' });
  const charges: Charge[] = [];
  for (const { id, amount, ...reason } of proposals) {
    if (amount === null || amount < 0) return fail({ kind: 'noAmount' });
    charges.push(tx.create('charge', { sessionId, at: tx.now, amount, note, ...reason }, id));
  }
  return ok(charges);
}

/**
 * Undoes what was charged for a movement that did not happen. If another takes its place and has no
 * charge of its own, that one is charged at the rate that a person had accepted.
 */
export function moveCharges(tx: Tx, from: Movement, to?: Movement): void {
  const { sessionId } = from;
  const charges = chargesOf(tx.db, sessionId);
  const made = standing(charges).filter(({ sourceId }) => sourceId === from.id);
  for (const charge of made) reverse(tx, charge);

  const [first] = made.sort(byAge);
  const covered = sumOf(made, ({ covers }) => covers);
  if (!to || !first || covered <= 0) return;
  if (standing(charges).some(({ sourceId }) => sourceId === to.id)) return;
  const covers = Math.min(covered, to.qty);
  const amount = Math.max(0, Math.round((sumOf(made, effectOf) * covers) / covered));
  const { kind, at, note } = first;
  const draft = { sessionId, kind, at, note, amount, covers, sourceId: to.id };
  tx.create('charge', draft, nextChargeId(tx.db, sessionId, to.id));
}
