import { wallTime } from '@/testing/lending';
import { allFlags } from '../attention';
import { extend } from '../extend';
import { lend, lendContainer } from '../lend';
import { closeSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { addPayment } from '../money';
import { acceptProposals, proposalsFor } from '../proposals';
import { dueOf } from '../sessions';
import { recover, returnAll, takeBack } from '../takeBack';
import { billOn, refusal, rentChairs, settleOnBoth, stockOn } from './depot';

test.each([
  ['mistake', 200],
  ['happened', 210],
])('two lends of 15 of the last 20 are both kept, over-lent by 10 (%s)', (verdict, units) => {
  const depot = rentChairs(180);
  const { ana, ben, chair, start } = depot;
  const [first, second] = [start(), start()];
  ana.must(lend, { ...first.chairs, qty: 15 });
  ben.must(lend, { ...second.chairs, qty: 15 });
  settleOnBoth(depot, { kind: 'overLent', by: 10, qty: 210 }, verdict);
  expect(stockOn(ana, chair)).toMatchObject({ quantity: units, out: units });
  expect(totalsOf(ana.db, first.sessionId).stillOut).toBe(15);
});

test.each([
  ['mistake', 80],
  ['happened', 0],
])('the same 100 of 180 returned on two phones is flagged (%s)', (verdict, out) => {
  const depot = rentChairs(180);
  const { crew, ana, ben, chair, sessionId, chairs } = depot;
  for (const phone of [ana, ben]) phone.must(takeBack, { ...chairs, units: { ok: 100 } });
  crew.syncAll();
  expect(stockOn(ana, chair)).toMatchObject({ quantity: 200, available: 200 });
  expect(ana.run(closeSession, { sessionId })).toEqual(refusal('flagged'));
  settleOnBoth(depot, { kind: 'duplicate' }, verdict);
  expect(stockOn(ben, chair).out).toBe(out);
});

test.each([
  ['mistake', { qtyOut: 10, qtyReturned: 10, qtyMissing: 0 }],
  ['happened', { qtyOut: 12, qtyReturned: 10, qtyMissing: 2 }],
])('more back than went out is flagged (%s)', (verdict, totals) => {
  const depot = rentChairs(10);
  depot.ana.must(returnAll, depot.chairs);
  depot.ben.must(takeBack, { ...depot.chairs, units: { missing: 2 } });
  settleOnBoth(depot, { kind: 'overReturned' }, verdict);
  expect(totalsOf(depot.ana.db, depot.sessionId)).toMatchObject(totals);
});

test.each([
  ['mistake', 225_00],
  ['happened', 270_00],
])('two offline extensions are flagged, and the longer one holds (%s)', (verdict, total) => {
  const depot = rentChairs(10);
  const { ana, ben, session, sessionId } = depot;
  ana.must(extend, { sessionId, newDue: wallTime('2026-11-03'), fee: 45_00 });
  ben.must(extend, { sessionId, newDue: wallTime('2026-11-04'), fee: 90_00 });
  settleOnBoth(depot, { kind: 'duplicate' }, verdict);
  expect(billOn(ana, session).rentalTotal).toBe(total);
  expect(dueOf(ana.db, session)).toBe(wallTime('2026-11-04'));
});

test('"Return all" on two phones is one question, however many lines it has', () => {
  const depot = rentChairs(10);
  const { crew, ana, ben, kit, sessionId } = depot;
  const mirror = ana.create('item', { title: 'Mirror', quantity: 1 });
  ana.must(lend, { sessionId, itemId: mirror.id, qty: 1 });
  ana.must(lendContainer, { sessionId, containerId: kit.id });
  crew.syncAll();
  for (const phone of [ana, ben]) phone.must(returnAll, { sessionId });
  settleOnBoth(depot, { kind: 'duplicate' }, 'mistake');
  expect(totalsOf(ana.db, sessionId)).toMatchObject({ qtyOut: 29, qtyReturned: 29 });
});

test('one payment entered on two phones is flagged', () => {
  const depot = rentChairs(10);
  const { ana, ben, session, sessionId } = depot;
  for (const phone of [ana, ben])
    phone.must(addPayment, { sessionId, kind: 'payment', amount: 100_00 });
  settleOnBoth(depot, { kind: 'duplicate' }, 'mistake');
  expect(billOn(ben, session).balance).toBe(35_00);
});

describe('a loss that proves to be recorded twice, or wrongly', () => {
  function lose({ crew, session, sessionId, chairs }, phone, { charged = false } = {}) {
    const [loss] = phone.must(takeBack, { ...chairs, units: { missing: 2 } });
    const proposals = proposalsFor(phone.db, session, crew.now);
    if (charged) phone.must(acceptProposals, { sessionId, proposals });
    return loss;
  }

  test.each([
    [true, true],
    [true, false],
    [false, true],
  ])('is charged once (first phone charged it: %s, second: %s)', (first, second) => {
    const depot = rentChairs(10);
    const { crew, ana, ben, session } = depot;
    lose(depot, ana, { charged: first });
    lose(depot, ben, { charged: second });
    settleOnBoth(depot, { kind: 'duplicate' }, 'mistake');
    expect(billOn(ana, session).balance).toBe(225_00);
    expect(proposalsFor(ana.db, session, crew.now)).toEqual([]);
  });

  test('stays found, whichever record the find was made on', () => {
    const depot = rentChairs(10);
    const { ana, ben, chair } = depot;
    lose(depot, ana);
    ben.must(recover, { lossId: lose(depot, ben).id, qty: 2 });
    settleOnBoth(depot, { kind: 'duplicate' }, 'mistake');
    expect(stockOn(ana, chair)).toMatchObject({ quantity: 200, out: 8, missing: 0 });
  });

  test('is not charged when all came back', () => {
    const depot = rentChairs(10);
    depot.ana.must(returnAll, depot.chairs);
    lose(depot, depot.ben, { charged: true });
    settleOnBoth(depot, { kind: 'overReturned' }, 'mistake');
    expect(billOn(depot.ana, depot.session).balance).toBe(135_00);
  });

  test('is charged for the part that did not come back', () => {
    const depot = rentChairs(10);
    const { crew, ana, ben, session, chairs } = depot;
    ana.must(takeBack, { ...chairs, units: { ok: 9 } });
    lose(depot, ben, { charged: true });
    settleOnBoth(depot, { kind: 'overReturned' }, 'mistake');
    expect(billOn(ana, session).balance).toBe(180_00);
    expect(proposalsFor(ana.db, session, crew.now)).toEqual([]);
  });
});

test('equal returns made knowingly, and two crews scanning unit by unit, are ordinary work', () => {
  const { crew, ana, ben, chairs } = rentChairs(180);
  ana.must(takeBack, { ...chairs, units: { ok: 50 } });
  crew.syncAll();
  ben.must(takeBack, { ...chairs, units: { ok: 50 } });
  for (const phone of [ana, ben, ana, ben]) phone.must(takeBack, { ...chairs, units: { ok: 1 } });
  crew.syncAll();
  expect(allFlags(ana.db)).toEqual([]);
});
