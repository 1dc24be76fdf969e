import { MINUTE_MS } from '@/core/dates';
import { editOn } from '@/testing/items';
import { wallTime } from '@/testing/lending';
import { allFlags } from '../attention';
import { extend } from '../extend';
import { lend } from '../lend';
import { editSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { acceptProposals, proposalsFor } from '../proposals';
import { settleFlag } from '../remedies';
import { dueOf } from '../sessions';
import { returnAll, takeBack } from '../takeBack';
import { billOn, openDepot, rentChairs, settleOnBoth, stockOn } from './depot';

function callMistake(phone, kind) {
  const { key } = allFlags(phone.db).find((flag) => flag.kind === kind);
  phone.must(settleFlag, { key, verdict: 'mistake' });
}

function rental(planned = 0) {
  const depot = openDepot();
  const plan = planned > 0 ? [[depot.chair, planned]] : [];
  return { ...depot, ...depot.start({ isRental: true, planned: plan }) };
}

function lendApart(depot, byAna, byBen) {
  depot.crew.syncAll();
  depot.ana.must(lend, { ...depot.chairs, qty: byAna });
  depot.crew.now += MINUTE_MS;
  depot.ben.must(lend, { ...depot.chairs, qty: byBen });
  depot.crew.syncAll();
  return depot;
}

describe('of 200 chairs, lent by two offline phones', () => {
  test('a lend that each trims by another amount is trimmed once', () => {
    const { crew, ana, ben, sessionId, chairs } = lendApart(rental(), 120, 110);
    ana.must(takeBack, { ...chairs, units: { ok: 1 } });
    callMistake(ben, 'overLent');
    crew.now += MINUTE_MS;
    callMistake(ana, 'overLent');
    crew.syncAll();
    expect(totalsOf(ana.db, sessionId).qtyOut).toBe(200);
  });

  test('what passes the plan stays flagged once what passes the stock is off', () => {
    const depot = lendApart(rental(120), 120, 110);
    callMistake(depot.ana, 'overLent');
    settleOnBoth(depot, { kind: 'overLoaded', loads: [{ by: 80 }] }, 'mistake');
    expect(billOn(depot.ana, depot.session).rentalTotal).toBe(1620_00);
  });

  test('what passes the stock stays flagged under a larger plan, and after another lend', () => {
    const depot = lendApart(rental(400), 200, 150);
    depot.ana.must(returnAll, depot);
    depot.ana.must(lend, { ...depot.chairs, qty: 1 });
    expect(allFlags(depot.ana.db)).toMatchObject([{ kind: 'overLoaded', loads: [{ by: 150 }] }]);
  });

  test.each([
    ['came back', 200, (depot) => depot.ana.must(returnAll, depot), [40, 50]],
    ['were bought', 10, ({ ana, chair }) => editOn(ana, chair, { quantity: 400 }), [140, 150]],
  ])('units that %s since the first lend raise no flag', (_, first, restock, [byAna, byBen]) => {
    const depot = rentChairs(first);
    restock(depot);
    lendApart(depot, byAna, byBen).ana.must(returnAll, depot);
    expect(allFlags(depot.ana.db)).toEqual([]);
  });

  test.each([
    [60, { missing: 3 }, ['overLoaded']],
    [60, { missing: 63 }, ['overLoaded']],
    [100, { missing: 3 }, ['duplicate', 'overReturned']],
  ])('three that never came back stay lost when %i come off (%j)', (byBen, units, flags) => {
    const { crew, ana, chair, session, sessionId, chairs } = lendApart(rental(100), 100, byBen);
    ana.must(takeBack, { ...chairs, units });
    ana.must(returnAll, { sessionId });
    ana.must(acceptProposals, { sessionId, proposals: proposalsFor(ana.db, session, crew.now) });
    for (const kind of flags) callMistake(ana, kind);
    expect(stockOn(ana, chair).quantity).toBe(197);
    expect(billOn(ana, session).total).toBe(1350_00 + 135_00);
  });
});

describe('what is entered just after a remedy has its own time', () => {
  test('a late return is late', () => {
    const { crew, ana, ben, session, chairs } = rentChairs(20);
    for (const phone of [ana, ben]) phone.must(takeBack, { ...chairs, units: { ok: 10 } });
    crew.syncAll();
    crew.now = wallTime('2026-11-05 09:00');
    callMistake(ana, 'duplicate');
    ana.must(takeBack, { ...chairs, units: { ok: 10 } });
    expect(proposalsFor(ana.db, session, crew.now)).toMatchObject([{ amount: 135_00 }]);
  });

  test('a new lend is not', () => {
    const { crew, ana, session, chairs } = lendApart(rental(), 10, 10);
    crew.now = wallTime('2026-11-05 09:00');
    callMistake(ana, 'duplicate');
    ana.must(lend, { ...chairs, qty: 10 });
    expect(proposalsFor(ana.db, session, crew.now)).toMatchObject([{ amount: 135_00 }]);
  });
});

test.each([
  ['mistake', 270_00],
  ['happened', 360_00],
])('a due date edited partway into an extension is flagged (%s)', (verdict, total) => {
  const depot = rentChairs(10);
  const { crew, ana, ben, session, sessionId } = depot;
  const { borrowerName, startAt } = session;
  const [dueAt, newDue] = [wallTime('2026-11-04'), wallTime('2026-11-05')];
  ana.must(extend, { sessionId, newDue, fee: 135_00 });
  ben.must(editSession, { base: session, terms: { borrowerName, startAt, dueAt } });
  settleOnBoth(depot, { kind: 'idleExtension' }, verdict);
  expect([billOn(ana, session).rentalTotal, dueOf(ana.db, session)]).toEqual([total, newDue]);

  for (const [phone, day] of [
    [ana, '06'],
    [ben, '07'],
  ]) {
    phone.must(extend, { sessionId, newDue: wallTime(`2026-11-${day}`), fee: 45_00 });
    crew.syncAll();
  }
  expect(allFlags(ana.db)).toEqual([]);
});
