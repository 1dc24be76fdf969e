import type { Tx } from '../data/transaction';
import { packingLines } from '../packing/rows';
import type { BorrowSession } from '../records/registry';
import type { Result } from '../result';
import { lend, plan, type LendFailure } from './lend';
import { startSession, type SessionTerms, type TermsFailure } from './lifecycle';

interface Start {
  terms: SessionTerms;
  /** A packing list, whose rows become the plan. */
  listId?: string;
  /** Lent at once, or planned if the session starts later. */
  first?: { itemId: string; qty: number };
}

export function startSessionWith(
  tx: Tx,
  { terms, listId, first }: Start,
): Result<BorrowSession, TermsFailure | LendFailure> {
  const started = startSession(tx, terms);
  if (!started.ok) return started;
  const sessionId = started.value.id;
  for (const { row } of listId ? packingLines(tx.db, listId) : []) {
    plan(tx, { sessionId, itemId: row.itemId, qty: row.qtyNeeded });
  }
  if (!first) return started;
  const added = (terms.startAt > tx.now ? plan : lend)(tx, { sessionId, ...first });
  return added.ok ? started : added;
}
