import { wallTime } from '@/testing/lending';
import { availabilityOf, clashesOf } from '../availability';
import { extend } from '../extend';
import { lend, lendContainer, lendPlanned, plan, planContainer } from '../lend';
import { closeSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { billOn, openDepot, rentChairs, stockOn } from './depot';

function diary({ crew, ana, chair, start }) {
  return {
    book: (borrowerName, qty, from, to) =>
      start({ borrowerName, startAt: wallTime(from), dueAt: wallTime(to), planned: [[chair, qty]] })
        .session,
    clashes: (session, newDue = undefined) =>
      clashesOf(ana.db, { session, now: crew.now, newDue }).map(({ short, rivals }) => [
        short,
        ...rivals.map(({ borrowerName }) => borrowerName),
      ]),
  };
}

test('two weekends fit, a third booking between is 10 short, and all is available today', () => {
  const depot = openDepot();
  const { book, clashes } = diary(depot);
  const first = book('First', 180, '2027-06-05', '2027-06-07');
  const second = book('Second', 180, '2027-06-12', '2027-06-14');
  const third = book('Third', 30, '2027-06-06', '2027-06-06 23:59');
  expect([clashes(first), clashes(second), clashes(third)]).toEqual([[], [], [[10, 'First']]]);
  expect(stockOn(depot.ana, depot.chair).available).toBe(200);

  depot.ana.must(closeSession, { sessionId: first.id });
  expect(clashes(third)).toEqual([]);
});

test('bookings that follow each other are not added together', () => {
  const { book, clashes } = diary(openDepot());
  book('Friday', 150, '2027-06-04', '2027-06-05');
  book('Saturday', 150, '2027-06-05', '2027-06-06');
  expect(clashes(book('All weekend', 50, '2027-06-04', '2027-06-06'))).toEqual([]);
});

test('extending 24 past a booking of 190 warns of 14 short and names it', () => {
  const depot = rentChairs(24);
  const { book, clashes } = diary(depot);
  book('Tuesday', 190, '2026-11-03', '2026-11-03 23:59');
  expect(clashes(depot.session)).toEqual([]);
  expect(clashes(depot.session, wallTime('2026-11-04'))).toEqual([[14, 'Tuesday']]);
});

test('an extension holds what is out, and not the rest of a plan that never left', () => {
  const depot = openDepot();
  const { crew, ana, chair, start } = depot;
  const { book, clashes } = diary(depot);
  const { session, sessionId, chairs } = start({ planned: [[chair, 180]], lent: [[chair, 24]] });
  book('Tuesday', 190, '2026-11-03', '2026-11-03 23:59');
  const newDue = wallTime('2026-11-06');
  crew.now = wallTime('2026-11-01');
  expect(clashes(session, newDue)).toEqual([[14, 'Tuesday']]);
  ana.must(extend, { sessionId, newDue, fee: 0 });
  expect(clashes(session)).toEqual([[14, 'Tuesday']]);
  expect(clashes(book('Thursday', 176, '2026-11-05', '2026-11-05 23:59'))).toEqual([]);

  ana.must(plan, { ...chairs, qty: 30 });
  expect(clashes(session)).toEqual([[20, 'Tuesday']]);
});

test('a booking that is extended while it is being loaded keeps its whole plan', () => {
  const depot = openDepot();
  const { book, clashes } = diary(depot);
  const sunday = book('Sunday', 180, '2026-11-01', '2026-11-02');
  const newDue = wallTime('2026-11-04');
  depot.ana.must(lend, { sessionId: sunday.id, itemId: depot.chair.id, qty: 24 });
  book('Tuesday', 30, '2026-11-03', '2026-11-03 23:59');
  expect(clashes(sunday, newDue)).toEqual([[10, 'Tuesday']]);
  depot.ana.must(extend, { sessionId: sunday.id, newDue, fee: 0 });
  expect(clashes(sunday)).toEqual([[10, 'Tuesday']]);
});

test('lending on an overdue session takes from the booking that is running now', () => {
  const depot = rentChairs(10);
  const { ana, chair, session } = depot;
  diary(depot).book('Tuesday', 190, '2026-11-03', '2026-11-03 23:59');
  const query = { session, now: wallTime('2026-11-03 11:00'), outNow: true };
  expect(availabilityOf(ana.db, chair, query).free).toBe(10);
});

test('loading a booking early warns of the one that comes before it', () => {
  const depot = openDepot();
  const { book, clashes } = diary(depot);
  book('Sunday', 180, '2026-11-01', '2026-11-02');
  const thursday = book('Thursday', 180, '2026-11-05', '2026-11-06');
  expect(clashes(thursday)).toEqual([]);
  depot.ana.must(lendPlanned, { sessionId: thursday.id });
  expect(clashes(thursday)).toEqual([[160, 'Sunday']]);
});

test('overdue stock counts as still out on any later date', () => {
  const depot = rentChairs(50);
  const { book, clashes } = diary(depot);
  const june = book('June', 180, '2027-06-05', '2027-06-07');
  expect(clashes(june)).toEqual([]);
  depot.crew.now = depot.session.dueAt + 1;
  expect(clashes(june)).toEqual([[30, 'Harbour gala']]);
});

test('lending against the plan takes what is there, names the rest, and bills only what went', () => {
  const { ana, chair, start } = rentChairs(30);
  const { session, sessionId } = start({ isRental: true, days: 1, planned: [[chair, 180]] });
  expect(billOn(ana, session)).toMatchObject({ rentalTotal: 0, plannedRent: 810_00 });
  expect(ana.must(lendPlanned, { sessionId })).toMatchObject({
    movements: [{ qty: 170 }],
    short: [{ qty: 10 }],
  });
  expect(billOn(ana, session)).toMatchObject({ rentalTotal: 765_00, plannedRent: 45_00 });
});

test('a planned kit goes out as it was planned', () => {
  const { ana, kit, clamp, start } = openDepot();
  const { sessionId } = start();
  ana.must(planContainer, { sessionId, containerId: kit.id });
  ana.must(plan, { sessionId, itemId: clamp.id, qty: 8 });
  ana.must(lendContainer, { sessionId, containerId: kit.id });
  expect(totalsOf(ana.db, sessionId)).toMatchObject({ stillOut: 14, toLend: 0 });
});

test('a part taken off the plan stays behind when its kit is scanned', () => {
  const { ana, kit, drape, start } = openDepot();
  const { session, sessionId } = start({ isRental: true });
  ana.must(planContainer, { sessionId, containerId: kit.id });
  ana.must(plan, { sessionId, itemId: drape.id, qty: 0 });
  ana.must(lendContainer, { sessionId, containerId: kit.id });
  expect(billOn(ana, session).rentalTotal).toBe(80_00);
});
