import { getRecord } from '@/core/data/catalogue';
import type { BorrowSession, Item } from '@/core/records/registry';
import { ok } from '@/core/result';
import { stockOf } from '@/core/stock/stock';
import { createCrew, type Phone } from '@/testing/crew';
import {
  addSession,
  addWeddingStock,
  NEW_YORK,
  wallTime,
  type SessionSeed,
} from '@/testing/lending';
import { allFlags } from '../attention';
import { settleFlag } from '../remedies';
import { billOf } from '../bill';

/** Two synced phones and the wedding stock, on Friday 30 October 2026 at 10:00. */
export function openDepot(timeZone = NEW_YORK) {
  const crew = createCrew(wallTime('2026-10-30 10:00', timeZone));
  const [ana, ben] = [crew.phone(), crew.phone('member')];
  const organisation = ana.create('organisation', { name: 'Willow Events', timeZone });
  const goods = ana.must((tx) => ok(addWeddingStock(tx)), undefined);
  crew.syncAll();

  /** Starts a session that both phones know of. */
  function start(seed: SessionSeed = {}) {
    const session = ana.must((tx) => ok(addSession(tx, seed)), undefined);
    crew.syncAll();
    const sessionId = session.id;
    return { session, sessionId, chairs: { sessionId, itemId: goods.chair.id } };
  }
  return { crew, ana, ben, organisation, start, ...goods };
}

/** A depot with so many chairs out on a three-day rental. */
export function rentChairs(qty: number, seed: SessionSeed = {}) {
  const depot = openDepot();
  return { ...depot, ...depot.start({ isRental: true, lent: [[depot.chair, qty]], ...seed }) };
}

export const itemOn = ({ db }: Phone, { id }: Item) => getRecord(db, 'item', id)!;
export const stockOn = (phone: Phone, item: Item) => stockOf(phone.db, itemOn(phone, item));
export const billOn = ({ db }: Phone, { id }: BorrowSession) =>
  billOf(db, getRecord(db, 'borrowSession', id)!);
export const refusal = (kind: string, details = {}) => ({
  ok: false,
  failure: { kind, ...details },
});

/** Both phones see the one flag, and both give the same answer before they hear of each other. */
export function settleOnBoth({ crew, ana, ben }, expected, verdict) {
  crew.syncAll();
  for (const phone of [ana, ben]) {
    const flags = allFlags(phone.db);
    expect(flags).toMatchObject([expected]);
    phone.must(settleFlag, { key: flags[0].key, verdict });
  }
  crew.syncAll();
  expect(allFlags(ana.db)).toEqual([]);
}
