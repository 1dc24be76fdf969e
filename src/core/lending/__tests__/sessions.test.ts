import { NEW_YORK, wallTime } from '@/testing/lending';
import { lend } from '../lend';
import { closeSession, editSession, reopenSession, startSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { addPayment } from '../money';
import { recentBorrowers, searchStillOut, sessionSections, suggestBorrowers } from '../overview';
import { defaultDates, dueAfterMove, dueOn, rentalDays } from '../periods';
import { isClosed, openSessions, overdueCount, statusOf } from '../sessions';
import { startSessionWith } from '../start';
import { returnAll, takeBack } from '../takeBack';
import { billOn, openDepot, refusal, rentChairs } from './depot';

describe('dates', () => {
  test('an evening in Los Angeles is one day, and overdue only after 23:00 there', () => {
    const zone = 'America/Los_Angeles';
    const at = (time) => wallTime(`2026-10-30 ${time}`, zone);
    const { crew, ana, chair, start } = openDepot(zone);
    crew.now = at('18:00');
    const { session } = start({ startAt: at('18:30'), dueAt: at('23:00'), lent: [[chair, 1]] });
    expect(billOn(ana, session).days).toBe(1);
    expect(statusOf(ana.db, session, at('23:00'))).toBe('open');
    expect(statusOf(ana.db, session, at('23:01'))).toBe('overdue');
  });

  test.each([
    ['2026-10-30 10:00', '2026-11-02 10:00', 3],
    ['2026-10-30 10:00', '2026-11-02 10:01', 4],
    ['2027-03-12 10:00', '2027-03-15 10:30', 4],
  ])('%s to %s is %i days, though the clocks change', (from, to, days) => {
    expect(rentalDays(wallTime(from), wallTime(to), NEW_YORK)).toBe(days);
  });

  test('a due date keeps the time of day, and the same day runs to its end', () => {
    const start = wallTime('2026-10-30 14:15');
    expect(dueOn('2026-11-02', start, NEW_YORK)).toBe(wallTime('2026-11-02 14:15'));
    expect(dueOn('2026-10-30', start, NEW_YORK)).toBe(wallTime('2026-10-30 23:59'));
    expect(defaultDates(start + 42_000, NEW_YORK)).toEqual({
      startAt: start,
      dueAt: wallTime('2026-10-31 14:15'),
    });
  });

  test('moving the start neither adds a day by accident nor passes the due date', () => {
    const dates = { startAt: wallTime('2026-06-01 10:00'), dueAt: wallTime('2026-06-04 10:00') };
    expect(dueAfterMove(dates, wallTime('2026-06-01 08:00'), NEW_YORK)).toBe(
      wallTime('2026-06-04 08:00'),
    );
    expect(dueAfterMove(dates, wallTime('2026-06-20 09:00'), NEW_YORK)).toBe(
      wallTime('2026-06-23 09:00'),
    );
  });

  test('a session cannot be due before it starts', () => {
    const terms = { borrowerName: 'Gala', startAt: 2, dueAt: 2 };
    expect(openDepot().ana.run(startSession, terms)).toEqual(refusal('dueBeforeStart'));
  });

  test('a session with nothing out is not overdue', () => {
    const { ana, session, sessionId } = rentChairs(5);
    expect(overdueCount(ana.db, session.dueAt + 1)).toBe(1);
    ana.must(returnAll, { sessionId });
    expect(overdueCount(ana.db, session.dueAt + 1)).toBe(0);
  });
});

describe('starting and closing', () => {
  test('starting from an item lends it now or plans it for later, or starts nothing', () => {
    const { crew, ana, chair } = openDepot();
    const startWith = (qty, startAt) =>
      ana.run(startSessionWith, {
        terms: { borrowerName: 'Gala', startAt, dueAt: startAt + 1 },
        first: { itemId: chair.id, qty },
      });
    expect(startWith(201, crew.now)).toEqual(refusal('notAvailable', { available: 200 }));
    expect(openSessions(ana.db)).toEqual([]);
    const [today, later] = [startWith(5, crew.now), startWith(7, crew.now + 60_000)];
    expect(totalsOf(ana.db, today.value.id)).toMatchObject({ stillOut: 5, toLend: 0 });
    expect(totalsOf(ana.db, later.value.id)).toMatchObject({ stillOut: 0, toLend: 7 });
  });

  test('starting from a packing list plans its rows', () => {
    const { ana, chair } = openDepot();
    const listId = ana.create('packingList', { name: 'Ceremony' }).id;
    ana.create('packingRow', { listId, itemId: chair.id, qtyNeeded: 40 });
    const { id } = ana.must(startSessionWith, {
      terms: { borrowerName: 'Gala', startAt: 1, dueAt: 2 },
      listId,
    });
    expect(totalsOf(ana.db, id).toLend).toBe(40);
  });

  test('a session closes once every unit is returned or missing, and reopens to be corrected', () => {
    const { ana, sessionId, chairs } = rentChairs(5);
    expect(ana.run(closeSession, { sessionId })).toEqual(refusal('unitsStillOut', { out: 5 }));
    ana.must(takeBack, { ...chairs, units: { ok: 4, missing: 1 } });
    ana.must(closeSession, { sessionId });
    expect(ana.run(lend, { ...chairs, qty: 1 })).toEqual(refusal('sessionClosed'));
    expect(ana.run(addPayment, { sessionId, kind: 'payment', amount: 1 }).ok).toBe(true);
    ana.must(reopenSession, { sessionId });
    expect(ana.run(lend, { ...chairs, qty: 1 }).ok).toBe(true);
  });

  test('a lend that arrives for a closed session reopens it until someone closes it again', () => {
    const { crew, ana, ben, sessionId, chairs } = rentChairs(5);
    ana.must(returnAll, { sessionId });
    ana.must(closeSession, { sessionId });
    ben.must(lend, { ...chairs, qty: 2 });
    crew.syncAll();
    ana.must(returnAll, { sessionId });
    expect(isClosed(ana.db, sessionId)).toBe(false);
    ana.must(closeSession, { sessionId });
    expect(isClosed(ana.db, sessionId)).toBe(true);
  });

  test('a rental that holds money cannot become a plain loan', () => {
    const { ana, session, sessionId } = rentChairs(5);
    ana.must(addPayment, { sessionId, kind: 'deposit', amount: 50_00 });
    const { borrowerName, startAt, dueAt } = session;
    const terms = { borrowerName, startAt, dueAt, isRental: false };
    expect(ana.run(editSession, { base: session, terms })).toEqual(refusal('hasMoney'));
  });
});

describe('the overview', () => {
  const { crew, ana, chair, pole, start } = openDepot();
  const { sessionId } = start({ borrowerName: 'Café Noël', isRental: true, lent: [[chair, 1]] });
  ana.must(returnAll, { sessionId });
  ana.must(closeSession, { sessionId });
  start({ borrowerName: 'Next week', days: 7, lent: [[chair, 5]] });
  start({ borrowerName: 'café noël', days: 1, contactNote: 'Léa', lent: [[chair, 3]] });
  start({ borrowerName: 'Late', startAt: wallTime('2026-10-20'), lent: [[pole, 1]] });
  start({ borrowerName: 'June', startAt: wallTime('2027-06-05'), planned: [[chair, 9]] });
  const listed = (text, filter) =>
    sessionSections(ana.db, { text, filter, now: crew.now }).map(
      ({ status, sessions }) => `${status}: ${sessions.map(({ borrowerName }) => borrowerName)}`,
    );

  test('puts what is most pressing first', () => {
    expect(listed('', 'all')).toEqual([
      'overdue: Late',
      'open: café noël,Next week',
      'upcoming: June',
      'closed: Café Noël',
    ]);
  });

  test('narrows by words, by reference, by state and by money owed', () => {
    expect(listed('CAFE lea', 'all')).toEqual(['open: café noël']);
    expect(listed(sessionId.slice(0, 8), 'all')).toEqual(['closed: Café Noël']);
    expect(listed('', 'upcoming')).toEqual(['upcoming: June']);
    expect(listed('', 'unsettled')).toEqual(['closed: Café Noël']);
  });

  test('says who has each item, soonest due first', () => {
    expect(searchStillOut(ana.db, 'chair')).toMatchObject([
      { qty: 8, holdings: [{ qty: 3 }, { qty: 5 }] },
    ]);
    expect(searchStillOut(ana.db, 'late')).toMatchObject([{ item: { title: 'Pole' } }]);
  });

  test('suggests an earlier borrower once, with the latest contact note', () => {
    expect(suggestBorrowers(recentBorrowers(ana.db), 'noel')).toMatchObject([
      { contactNote: 'Léa' },
    ]);
  });
});
