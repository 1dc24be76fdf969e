/** The app proposes charges. Only a person adds them. */
import { getRecord, type Catalogue } from '../data/catalogue';
import { derivedId } from '../ids';
import type { BorrowSession, Charge, Movement } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { isLoss, stillLost } from '../stock/tally';
import { effectOf, extraRent } from './bill';
import { byAge, chargesOf, movementsOf, standing } from './entries';
import { whileOpen, type OnSession } from './lifecycle';
import { countsOf, linesOf } from './lines';
import { sumOf } from './lists';
import type { NoAmount } from './money';
import { rentalDays } from './periods';
import { dueOf } from './sessions';

export interface Proposal {
  /** The id of the charge that accepts it, which is the same on every phone. */
  id: string;
  kind: 'late' | 'damage' | 'loss' | 'credit';
  sourceId: string;
  covers: number;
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

/** An extension's fee is for what was still out, so it does not excuse what had come back late. */
function lateRent(db: Catalogue, session: BorrowSession, now: number): number {
  const rentUntil = (lineId: string, qty: number, until: number, due: number): number => {
    const line = until > due && getRecord(db, 'borrowLine', lineId);
    return line ? extraRent(line, qty, rentalDays(due, until, session.timeZone)) : 0;
  };
  const resolved = standing(movementsOf(db, session.id)).filter(
    ({ kind, resolves }) => kind !== 'lend' && resolves === null,
  );
  const due = dueOf(db, session);
  return (
    sumOf(resolved, ({ lineId, qty, at }) => rentUntil(lineId, qty, at, dueOf(db, session, at))) +
    sumOf(linesOf(db, session.id), (line) =>
      rentUntil(line.id, countsOf(db, line).stillOut, now, due),
    )
  );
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
  const late: Source = { id: session.id, kind: 'late', owed: lateRent(db, session, now), rate: 1 };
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
    const target = { id: derivedId('charge', id, made.length), sourceId: id, covers };
    if (covers > 0) return [{ ...target, kind, amount: rate === null ? null : covers * rate }];
    const amount = Math.round((sumOf(inForce, effectOf) * -covers) / covered);
    return amount > 0 ? [{ ...target, kind: 'credit', amount }] : [];
  });
}

/** Give a proposal another amount to change it, or 0 to waive it. */
export const acceptProposals = whileOpen(
  (
    tx,
    { sessionId, proposals, note }: OnSession & { proposals: readonly Proposal[]; note?: string },
  ): Result<Charge[], NoAmount> => {
    const charges: Charge[] = [];
    for (const { id, amount, ...reason } of proposals) {
      if (amount === null || amount < 0) return fail({ kind: 'noAmount' });
      charges.push(tx.create('charge', { sessionId, at: tx.now, amount, note, ...reason }, id));
    }
    return ok(charges);
  },
);
