import { parseMoney } from '@/core/numbers';
import { unwrap } from '@/testing/crew';
import { editOn } from '@/testing/items';
import { wallTime } from '@/testing/lending';
import { allFlags } from '../attention';
import { billOrQuoteOf } from '../bill';
import { movementsOf } from '../entries';
import { extend, proposedDue, proposedFee } from '../extend';
import { lend, lendPlanned } from '../lend';
import { addCharge, addPayment, applyDeposit, refundDeposit, setPrice } from '../money';
import { acceptProposals, proposalsFor } from '../proposals';
import { dueOf } from '../sessions';
import { recover, takeBack } from '../takeBack';
import { undoEntries } from '../undo';
import { billOn, openDepot, refusal, rentChairs } from './depot';

describe('prices', () => {
  test('a later change of price, unit, time zone or tax rate leaves the bill alone', () => {
    const { ana, chair, organisation, session } = rentChairs(10);
    const before = billOn(ana, session);
    editOn(ana, chair, { rentalPrice: 9_99, rentalUnit: 'event' });
    editOn(ana, organisation, { timeZone: 'Asia/Tokyo', taxRate: 20_000 });
    expect(billOn(ana, session)).toEqual(before);
    expect(before.total).toBe(135_00);
  });

  test('a price typed as 4,50 is 4.50', () => {
    const { ana, session, chairs } = rentChairs(10);
    ana.must(setPrice, { ...chairs, unitPrice: unwrap(parseMoney('4,50')), rentalUnit: 'event' });
    expect(billOn(ana, session).rentalTotal).toBe(45_00);
  });

  test('a negotiated price survives another phone adding the same item later', () => {
    const { crew, ana, ben, start } = openDepot();
    const { session, chairs } = start({ isRental: true, days: 1 });
    ana.must(lend, { ...chairs, qty: 10 });
    ana.must(setPrice, { ...chairs, unitPrice: 3_00, rentalUnit: 'day' });
    ben.must(lend, { ...chairs, qty: 5 });
    crew.syncAll();
    expect(billOn(ben, session).lines).toMatchObject([{ qty: 15, amount: 45_00 }]);
  });

  test('tax is rounded once, after charges and the discount', () => {
    const { ana, session, sessionId } = rentChairs(10, { taxRate: 8875 });
    ana.must(addCharge, { sessionId, kind: 'other', amount: 40_00 });
    ana.must(addCharge, { sessionId, kind: 'discount', amount: 13_50 });
    expect(billOn(ana, session)).toMatchObject({
      rentalTotal: 135_00,
      subtotal: 161_50,
      tax: 14_33,
      balance: 175_83,
    });
  });

  test('a discount cannot pass the bill, nor a refund what was paid', () => {
    const { ana, sessionId } = rentChairs(10);
    ana.must(addPayment, { sessionId, kind: 'payment', amount: 20_00 });
    expect(ana.run(addCharge, { sessionId, kind: 'discount', amount: 135_01 })).toEqual(
      refusal('amountTooLarge', { of: 'discount', most: 135_00 }),
    );
    expect(ana.run(addPayment, { sessionId, kind: 'refund', amount: 20_01 })).toEqual(
      refusal('amountTooLarge', { of: 'refund', most: 20_00 }),
    );
  });

  test('a discount agreed on a booking owes the borrower nothing, and comes off once it is lent', () => {
    const { ana, chair, start } = openDepot();
    const { session, sessionId } = start({ isRental: true, planned: [[chair, 10]] });
    ana.must(addCharge, { sessionId, kind: 'discount', amount: 35_00 });
    expect(billOn(ana, session).balance).toBe(0);
    expect(ana.run(addCharge, { sessionId, kind: 'discount', amount: 100_01 })).toMatchObject(
      refusal('amountTooLarge', { most: 100_00 }),
    );
    ana.must(lendPlanned, { sessionId });
    expect(billOn(ana, session).balance).toBe(100_00);
  });
});

describe('extensions', () => {
  test('one adds its fee and nothing else, and its undo brings the old date back', () => {
    const { ana, session, sessionId } = rentChairs(10);
    expect(ana.run(extend, { sessionId, newDue: session.dueAt, fee: 0 })).toEqual(
      refusal('notLater'),
    );
    const extension = ana.must(extend, { sessionId, newDue: wallTime('2026-11-09'), fee: 5_00 });
    expect(billOn(ana, session)).toMatchObject({ days: 3, rentalTotal: 140_00 });
    ana.must(undoEntries, { entries: [extension] });
    expect(dueOf(ana.db, session)).toBe(session.dueAt);
  });

  test('the date proposed for an overdue session is ahead, and its fee covers daily rent only', () => {
    const { ana, pole, session, sessionId } = rentChairs(10);
    ana.must(lend, { sessionId, itemId: pole.id, qty: 4 });
    const newDue = proposedDue(ana.db, session, wallTime('2026-11-04 12:00'));
    expect(newDue).toBe(wallTime('2026-11-05 10:00'));
    expect(proposedFee(ana.db, session, newDue)).toBe(135_00);
  });
});

describe('proposed charges', () => {
  test('late rent runs for each unit until it came back, and is on no bill until accepted', () => {
    const { crew, ana, session, sessionId, chairs } = rentChairs(10);
    crew.now = wallTime('2026-11-02 15:00');
    ana.must(takeBack, { ...chairs, units: { ok: 8 } });
    const proposals = proposalsFor(ana.db, session, wallTime('2026-11-04 09:00'));
    expect(proposals).toMatchObject([{ kind: 'late', amount: 54_00 }]);
    expect(billOn(ana, session).balance).toBe(135_00);
    ana.must(acceptProposals, { sessionId, proposals });
    expect(proposalsFor(ana.db, session, wallTime('2026-11-05 09:00'))).toMatchObject([
      { amount: 9_00 },
    ]);
  });

  test('an extension does not excuse what had already come back late', () => {
    const { crew, ana, session, sessionId, chairs } = rentChairs(124);
    crew.now = wallTime('2026-11-04 09:00');
    ana.must(takeBack, { ...chairs, units: { ok: 100 } });
    ana.must(extend, { sessionId, newDue: wallTime('2026-11-06'), fee: 432_00 });
    crew.now = wallTime('2026-11-06 09:00');
    ana.must(takeBack, { ...chairs, units: { ok: 24 } });
    expect(proposalsFor(ana.db, session, crew.now)).toMatchObject([
      { kind: 'late', amount: 900_00 },
    ]);
  });

  test('units lent on an overdue session have the days that their rent pays for', () => {
    const { crew, ana, session, chairs } = rentChairs(10);
    const lateFeeAt = (time) => proposalsFor(ana.db, session, wallTime(time))[0].amount;
    crew.now = wallTime('2026-11-06 09:00');
    ana.must(lend, { ...chairs, qty: 4 });
    ana.must(takeBack, { ...chairs, units: { ok: 10 } });
    expect(billOn(ana, session).rentalTotal).toBe(14 * 3 * 4_50);
    expect(lateFeeAt('2026-11-09 09:00')).toBe(10 * 4 * 4_50);
    expect(lateFeeAt('2026-11-10 09:00')).toBe((10 * 4 + 4) * 4_50);
    expect(proposedFee(ana.db, session, wallTime('2026-11-08'))).toBe(0);
    expect(proposedFee(ana.db, session, wallTime('2026-11-11 09:00'))).toBe(4 * 2 * 4_50);
  });

  test('a rental that is entered after it ended is late from its due date', () => {
    const { crew, ana, session, chairs } = rentChairs(10, { startAt: wallTime('2026-10-25') });
    expect(proposalsFor(ana.db, session, wallTime('2026-10-30 12:00'))[0].amount).toBe(135_00);
    crew.now = wallTime('2026-10-30 12:00');
    ana.must(lend, { ...chairs, qty: 4 });
    expect(proposalsFor(ana.db, session, crew.now)[0].amount).toBe(135_00);
  });

  test('a lend that is corrected on an overdue session is still late', () => {
    const { crew, ana, session, sessionId, chairs } = rentChairs(10);
    crew.now = wallTime('2026-11-04 09:00');
    ana.must(undoEntries, { entries: movementsOf(ana.db, sessionId) });
    ana.must(lend, { ...chairs, qty: 8 });
    expect(proposalsFor(ana.db, session, crew.now)).toMatchObject([{ amount: 8 * 2 * 4_50 }]);
  });

  test('a return that is corrected a week later was still on time', () => {
    const { crew, ana, session, chairs } = rentChairs(10);
    const entries = ana.must(takeBack, { ...chairs, units: { ok: 10 } });
    crew.now = wallTime('2026-11-09 09:00');
    ana.must(undoEntries, { entries });
    const replaces = ana.must(takeBack, { ...chairs, units: { ok: 1 } });
    ana.must(takeBack, { ...chairs, units: { ok: 8 }, replaces });
    crew.now = wallTime('2026-11-10 09:00');
    ana.must(takeBack, { ...chairs, units: { ok: 2 } });
    expect(proposalsFor(ana.db, session, crew.now)).toMatchObject([{ amount: 2 * 8 * 4_50 }]);
  });

  test('a return that two phones recorded is late for no more units than went out', () => {
    const { crew, ana, ben, session, chairs } = rentChairs(10);
    crew.now = wallTime('2026-11-03 09:00');
    for (const phone of [ana, ben]) phone.must(takeBack, { ...chairs, units: { ok: 10 } });
    crew.syncAll();
    expect(proposalsFor(ana.db, session, crew.now)).toMatchObject([{ amount: 45_00 }]);
  });

  test('late rent stops, and is not credited, when overdue units are marked missing', () => {
    const { crew, ana, session, sessionId, chairs } = rentChairs(10);
    crew.now = wallTime('2026-11-12 09:00');
    ana.must(acceptProposals, { sessionId, proposals: proposalsFor(ana.db, session, crew.now) });
    ana.must(takeBack, { ...chairs, units: { missing: 10 } });
    expect(proposalsFor(ana.db, session, wallTime('2026-11-20'))).toMatchObject([{ kind: 'loss' }]);
  });

  test('damage needs an amount, and a waived charge is not proposed again', () => {
    const { crew, ana, session, sessionId, chairs } = rentChairs(10);
    ana.must(takeBack, { ...chairs, units: { damaged: 1 } });
    const [damage] = proposalsFor(ana.db, session, crew.now);
    expect(ana.run(acceptProposals, { sessionId, proposals: [damage] })).toEqual(
      refusal('noAmount'),
    );
    ana.must(acceptProposals, { sessionId, proposals: [{ ...damage, amount: 0 }] });
    expect(proposalsFor(ana.db, session, crew.now)).toEqual([]);
    expect(billOn(ana, session).charges).toEqual([]);
  });

  test('a loss accepted on two phones is charged once, and a find proposes a credit', () => {
    const { crew, ana, ben, session, sessionId, chairs } = rentChairs(10);
    const [loss] = ana.must(takeBack, { ...chairs, units: { missing: 2 } });
    crew.syncAll();
    for (const phone of [ana, ben]) {
      phone.must(acceptProposals, {
        sessionId,
        proposals: proposalsFor(phone.db, session, crew.now),
      });
    }
    crew.syncAll();
    expect(billOn(ben, session).balance).toBe(225_00);
    ben.must(recover, { lossId: loss.id, qty: 1 });
    expect(proposalsFor(ben.db, session, crew.now)).toMatchObject([
      { kind: 'credit', amount: 45_00 },
    ]);
  });

  test('a plain loan proposes no money', () => {
    const { ana, session, chairs } = rentChairs(10, { isRental: false });
    ana.must(takeBack, { ...chairs, units: { missing: 2 } });
    expect(proposalsFor(ana.db, session, wallTime('2026-12-01'))).toEqual([]);
    expect(proposedFee(ana.db, session, wallTime('2026-12-01'))).toBe(0);
  });
});

describe('the deposit', () => {
  function withDeposit(amount) {
    const depot = rentChairs(10);
    const taken = depot.ana.must(addPayment, {
      sessionId: depot.sessionId,
      kind: 'deposit',
      amount,
    });
    depot.crew.syncAll();
    return { ...depot, taken };
  }

  test('is applied once when two offline phones apply it', () => {
    const { crew, ana, ben, session, sessionId } = withDeposit(50_00);
    for (const phone of [ana, ben]) phone.must(applyDeposit, { sessionId });
    crew.syncAll();
    expect(billOn(ana, session).balance).toBe(85_00);
    expect(allFlags(ana.db)).toEqual([]);
  });

  test('covers no more than the balance, and the rest is refunded', () => {
    const { ana, session, sessionId, taken } = withDeposit(200_00);
    ana.must(applyDeposit, { sessionId });
    ana.must(refundDeposit, { sessionId });
    expect(billOn(ana, session)).toMatchObject({
      balance: 0,
      deposit: { applied: 135_00, refunded: 65_00, held: 0 },
    });
    expect(ana.run(undoEntries, { entries: [taken] })).toEqual(refusal('depositUsed'));
  });

  test('pays nothing if one phone handed it back while another applied it', () => {
    const { crew, ana, ben, session, sessionId } = withDeposit(50_00);
    ana.must(applyDeposit, { sessionId });
    ben.must(refundDeposit, { sessionId });
    crew.syncAll();
    expect(billOn(ana, session)).toMatchObject({ balance: 135_00, deposit: { held: 0 } });
  });
});

test('a late charge added by hand is not proposed again', () => {
  const { ana, session, sessionId } = rentChairs(10);
  const proposed = () => proposalsFor(ana.db, session, session.dueAt + 60_000);
  ana.must(addCharge, { sessionId, kind: 'late', amount: 30_00 });
  expect(proposed()).toMatchObject([{ kind: 'late', amount: 15_00 }]);
  ana.must(acceptProposals, { sessionId, proposals: proposed() });
  ana.must(addCharge, { sessionId, kind: 'late', amount: 20_00 });
  expect(proposed()).toEqual([]);
});

test('a booking is quoted at what its bill comes to once it is lent', () => {
  const { ana, chair, start } = openDepot();
  const { session, sessionId } = start({ isRental: true, taxRate: 8875, planned: [[chair, 10]] });
  ana.must(addCharge, { sessionId, kind: 'discount', amount: 35_00 });
  ana.must(addPayment, { sessionId, kind: 'payment', amount: 50_00 });
  const figures = { total: 108_88, balance: 58_88 };
  expect(billOrQuoteOf(ana.db, session)).toMatchObject({ isQuote: true, ...figures });
  ana.must(lendPlanned, { sessionId });
  expect(billOrQuoteOf(ana.db, session)).toMatchObject({ isQuote: false, ...figures });
});
