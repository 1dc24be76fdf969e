import { editOn } from '@/testing/items';
import { NEW_YORK, wallTime } from '@/testing/lending';
import { allFlags } from '../attention';
import { settleFlag } from '../remedies';
import { movementsOf } from '../entries';
import { extend } from '../extend';
import { lend, lendPlanned } from '../lend';
import { closeSession, editSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { addPayment, setPrice } from '../money';
import { sessionSections } from '../overview';
import { daysOn, rentalDays } from '../periods';
import { acceptProposals, proposalsFor } from '../proposals';
import { isClosed } from '../sessions';
import { recover, returnAll, takeBack } from '../takeBack';
import { undoEntries } from '../undo';
import { billOn, openDepot, refusal, rentChairs, settleOnBoth } from './depot';

describe('one load that two phones recorded in different steps', () => {
  function load(byAna, byBen) {
    const depot = openDepot();
    const booked = depot.start({ isRental: true, planned: [[depot.chair, 10]] });
    for (const qty of byAna) depot.ana.must(lend, { ...booked.chairs, qty });
    for (const qty of byBen) depot.ben.must(lend, { ...booked.chairs, qty });
    depot.crew.syncAll();
    return { ...depot, ...booked };
  }
  const scans = (count) => Array(count).fill(1);

  test.each([
    ['mistake', 10, [10], scans(10)],
    ['mistake', 12, [5], scans(12)],
    ['happened', 20, [10], [6, 4]],
  ])('is flagged once it passes the plan (%s leaves %i)', (verdict, units, byAna, byBen) => {
    const depot = load(byAna, byBen);
    settleOnBoth(depot, { kind: 'overLoaded' }, verdict);
    expect(billOn(depot.ana, depot.session).rentalTotal).toBe(units * 3 * 4_50);
  });

  test('is not flagged within the plan, or where a crew knew that it was passing it', () => {
    const { ana, chairs } = load([6], scans(4));
    ana.must(lend, { ...chairs, qty: 5 });
    expect(allFlags(ana.db)).toEqual([]);
  });

  test('stays flagged after a further lend, which its remedy leaves alone', () => {
    const depot = load([10], [6, 4]);
    depot.ana.must(lend, { ...depot.chairs, qty: 3 });
    settleOnBoth(depot, { kind: 'overLoaded' }, 'mistake');
    expect(totalsOf(depot.ana.db, depot.sessionId).qtyOut).toBe(13);
  });

  test('is not asked about again once both lends are said to have happened', () => {
    const depot = load([], []);
    for (const phone of [depot.ana, depot.ben]) phone.must(lendPlanned, depot.chairs);
    settleOnBoth(depot, { kind: 'duplicate' }, 'happened');
    expect(totalsOf(depot.ana.db, depot.sessionId).qtyOut).toBe(20);
  });
});

describe('the only sofa, scanned out by two offline phones', () => {
  function scanOut() {
    const depot = openDepot();
    const sofa = depot.ana.create('item', { title: 'Sofa', quantity: 1, rentalPrice: 100_00 });
    const { session, sessionId } = depot.start({ isRental: true });
    for (const phone of [depot.ana, depot.ben])
      phone.must(lend, { sessionId, itemId: sofa.id, qty: 1 });
    return { ...depot, session, sessionId };
  }

  test('is billed once, though it was back before they synced', () => {
    const depot = scanOut();
    for (const phone of [depot.ana, depot.ben]) phone.must(returnAll, depot);
    settleOnBoth(depot, { kind: 'overLoaded' }, 'mistake');
    expect(billOn(depot.ana, depot.session).rentalTotal).toBe(300_00);
  });

  test('raises no second question if there prove to be two', () => {
    const depot = scanOut();
    settleOnBoth(depot, { kind: 'overLent' }, 'happened');
    depot.ana.must(returnAll, depot);
    expect(allFlags(depot.ana.db)).toEqual([]);
  });
});

describe('extensions', () => {
  test.each([
    ['mistake', '04', 90_00],
    ['mistake', '05', 135_00],
    ['happened', '04', 180_00],
  ])(
    'two on one phone and one on another are one question (%s, to the %s)',
    (verdict, day, fees) => {
      const depot = rentChairs(10);
      const { ana, ben, session, sessionId } = depot;
      ben.must(extend, { sessionId, newDue: wallTime('2026-11-04'), fee: 90_00 });
      ana.must(extend, { sessionId, newDue: wallTime('2026-11-03'), fee: 45_00 });
      ana.must(extend, { sessionId, newDue: wallTime(`2026-11-${day}`), fee: (day - 3) * 45_00 });
      settleOnBoth(depot, { kind: 'duplicate' }, verdict);
      expect(billOn(ana, session).rentalTotal).toBe(135_00 + fees);
    },
  );

  test.each([
    ['mistake', 225_00],
    ['happened', 315_00],
  ])('one whose days an edit of the due date also bills is flagged (%s)', (verdict, total) => {
    const depot = rentChairs(10);
    const { ana, ben, session, sessionId } = depot;
    const { borrowerName, startAt } = session;
    const dueAt = wallTime('2026-11-04');
    ana.must(editSession, { base: session, terms: { borrowerName, startAt, dueAt } });
    ben.must(extend, { sessionId, newDue: dueAt, fee: 90_00 });
    settleOnBoth(depot, { kind: 'idleExtension' }, verdict);
    expect(billOn(ana, session).rentalTotal).toBe(total);
  });
});

test('trimming surplus returns does not make those that stand late', () => {
  const { crew, ana, ben, session, chairs } = rentChairs(10);
  ana.must(takeBack, { ...chairs, units: { ok: 10 } });
  crew.now = wallTime('2026-11-05 09:00');
  ben.must(takeBack, { ...chairs, units: { ok: 9, damaged: 1 } });
  crew.syncAll();
  ana.must(settleFlag, { key: allFlags(ana.db)[0].key, verdict: 'mistake' });
  expect(proposalsFor(ana.db, session, crew.now)[0]).toMatchObject({ amount: 3 * 4_50 });
});

test.each([
  [NEW_YORK, '2027-03-11 02:30'],
  ['America/Santiago', '2026-09-03 00:00'],
])('three days that end in the hour that the clocks skip are three days (%s)', (zone, start) => {
  const from = wallTime(start, zone);
  expect(rentalDays(from, daysOn(from, 3, zone), zone)).toBe(3);
  expect(rentalDays(from, daysOn(from, 3, zone) + 60_000, zone)).toBe(4);
});

describe('a lend that is undone and made again after a change of price', () => {
  test.each([
    ['at once takes the new price', '2026-10-30 10:05', null, 5_00],
    ['days later keeps the old one', '2026-11-01', null, 4_50],
    ['keeps a negotiated one', '2026-10-30 10:05', 4_00, 4_00],
  ])('%s', (_, when, unitPrice, price) => {
    const { crew, ana, chair, session, sessionId, chairs } = rentChairs(10);
    if (unitPrice) ana.must(setPrice, { ...chairs, unitPrice, rentalUnit: 'day' });
    crew.now = wallTime(when);
    ana.must(undoEntries, { entries: movementsOf(ana.db, sessionId) });
    editOn(ana, chair, { rentalPrice: 5_00 });
    ana.must(lend, { ...chairs, qty: 10 });
    expect(billOn(ana, session).rentalTotal).toBe(10 * 3 * price);
  });
});

describe('charged units that are found', () => {
  function chargeLoss() {
    const depot = rentChairs(2);
    const { crew, ana, session, sessionId, chairs } = depot;
    const accept = () =>
      ana.must(acceptProposals, { sessionId, proposals: proposalsFor(ana.db, session, crew.now) });
    const [loss] = ana.must(takeBack, { ...chairs, units: { missing: 2 } });
    const find = () => ana.must(recover, { lossId: loss.id, qty: 2 });
    return { ...depot, accept, find, charges: accept() };
  }

  test('leave a paid and closed rental unsettled, and it takes the credit', () => {
    const { crew, ana, session, sessionId, accept, find } = chargeLoss();
    const unsettled = () =>
      sessionSections(ana.db, { text: '', filter: 'unsettled', now: crew.now });
    ana.must(addPayment, { sessionId, kind: 'payment', amount: 117_00 });
    ana.must(closeSession, { sessionId });
    expect(unsettled()).toEqual([]);
    find();
    expect(unsettled()).toHaveLength(1);
    const entries = accept();
    expect(billOn(ana, session).balance).toBe(-90_00);
    ana.must(undoEntries, { entries });
    expect(billOn(ana, session).balance).toBe(0);
  });

  test('are not let off twice, by a credit and by undoing the charge', () => {
    const { ana, accept, find, charges } = chargeLoss();
    find();
    accept();
    expect(ana.run(undoEntries, { entries: charges })).toEqual(refusal('alreadyCredited'));
  });
});

test.each([
  ['before', '2026-11-03 09:00'],
  ['after', '2026-11-07 09:00'],
])(
  'the late fee agreed at the return holds over one that the office added %s it',
  (order, when) => {
    const { crew, ana, ben, session, sessionId } = rentChairs(10);
    const acceptOn = (phone) =>
      phone.must(acceptProposals, {
        sessionId,
        proposals: proposalsFor(phone.db, session, crew.now),
      });
    function atTheOffice() {
      crew.now = wallTime(when);
      acceptOn(ana);
    }
    if (order === 'before') atTheOffice();
    crew.now = wallTime('2026-11-05 09:00');
    ben.must(returnAll, { sessionId });
    acceptOn(ben);
    ben.must(addPayment, { sessionId, kind: 'payment', amount: 270_00 });
    ben.must(closeSession, { sessionId });
    if (order === 'after') atTheOffice();
    crew.syncAll();
    expect(billOn(ana, session).balance).toBe(0);
    expect(proposalsFor(ana.db, session, crew.now)).toEqual([]);
  },
);

test.each([
  [{ ok: 8, broken: 2 }, false],
  [{ ok: 8 }, true],
])(
  'a closed rental that a late report reopens closes again only with nothing to bill (%j)',
  (units, closed) => {
    const depot = rentChairs(10);
    const { ana, ben, sessionId, chairs } = depot;
    ana.must(returnAll, { sessionId });
    ana.must(closeSession, { sessionId });
    ben.must(takeBack, { ...chairs, units });
    settleOnBoth(depot, { kind: 'overReturned' }, 'mistake');
    expect(isClosed(ana.db, sessionId)).toBe(closed);
  },
);

test('a late fee waived at the return holds over all that the office added day by day', () => {
  const { crew, ana, ben, session, sessionId } = rentChairs(10);
  for (const day of ['03', '04']) {
    crew.now = wallTime(`2026-11-${day} 09:00`);
    ben.must(acceptProposals, { sessionId, proposals: proposalsFor(ben.db, session, crew.now) });
  }
  ana.must(returnAll, { sessionId });
  const [late] = proposalsFor(ana.db, session, crew.now);
  ana.must(acceptProposals, { sessionId, proposals: [{ ...late, amount: 0 }] });
  crew.syncAll();
  expect([billOn(ben, session).total, proposalsFor(ben.db, session, crew.now)]).toEqual([
    135_00,
    [],
  ]);
});
