import { recordCount } from '@/core/checks/restock';
import { emptyCatalogue, getRecord, listLive, putRecords } from '@/core/data/catalogue';
import { stockOf } from '@/core/stock/stock';
import { applyChange } from '@/core/sync/merge';
import { seededRandom } from '@/testing/random';
import { allFlags } from '../attention';
import { settleFlag } from '../remedies';
import { billOf } from '../bill';
import { extend } from '../extend';
import { historyOf } from '../itemHistory';
import { lend, lendContainer, lendPlanned, plan } from '../lend';
import { closeSession, reopenSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { sumOf } from '../lists';
import { addCharge, addPayment, applyDeposit, refundDeposit, setPrice } from '../money';
import { acceptProposals, proposalsFor } from '../proposals';
import { dueOf, isClosed } from '../sessions';
import { recover, returnAll, returnContainer, takeBack } from '../takeBack';
import { timelineOf } from '../timeline';
import { undoEntries } from '../undo';
import { openDepot, stockOn } from './depot';

const HOUR = 3_600_000;
const STEPS = 150;
const seeds = Array.from({ length: 12 }, (_, seed) => seed);

/** Random work on two sessions. Refused commands are part of it, and must change nothing. */
function work(seed, { offline, afterEach = () => {} }) {
  const { int, pick, chance } = seededRandom(seed + 100);
  const { crew, ana, ben, kit, chair, pole, drape, clamp, start } = openDepot();
  const items = [chair, pole, drape, clamp];
  const sessions = [
    start({ isRental: true, taxRate: 8875 }).session,
    start({ isRental: true }).session,
  ];
  const phones = [ana, ben, crew.phone()];

  for (let step = 0; step < STEPS; step++) {
    const phone = pick(phones);
    const { db, run } = phone;
    const session = pick(sessions);
    const sessionId = session.id;
    const line = { sessionId, itemId: pick(items).id };
    const onAny = (rows, act) => rows.length > 0 && act(pick(rows));
    const lendSome = () => run(lend, { ...line, qty: 1 + int(4) });
    pick([
      lendSome,
      lendSome,
      lendSome,
      () => run(takeBack, { ...line, units: { ok: 1 + int(3) } }),
      () =>
        run(takeBack, { ...line, units: { [pick(['damaged', 'broken', 'missing'])]: 1 + int(3) } }),
      () => run(takeBack, { ...line, units: { ok: int(2), broken: int(2), missing: int(2) } }),
      () => run(pick([lendContainer, returnContainer]), { sessionId, containerId: kit.id }),
      () => offline && run(recordCount, { ...line, quantity: int(16) }),
      () => run(plan, { ...line, qty: int(6) }),
      () => run(pick([lendPlanned, returnAll, closeSession, reopenSession]), { sessionId }),
      () =>
        onAny(historyOf(db, line.itemId).losses, ({ id }) =>
          run(recover, { lossId: id, qty: 1 + int(2) }),
        ),
      () => onAny(timelineOf(db, session), ({ entries }) => run(undoEntries, { entries })),
      () =>
        run(extend, { sessionId, newDue: dueOf(db, session) + int(48) * HOUR, fee: int(3) * 500 }),
      () => run(setPrice, { ...line, unitPrice: int(900), rentalUnit: pick(['day', 'event']) }),
      () => run(addCharge, { sessionId, kind: pick(['other', 'discount']), amount: int(4) * 250 }),
      () =>
        run(addPayment, {
          sessionId,
          kind: pick(['payment', 'deposit', 'refund']),
          amount: int(4) * 1000,
        }),
      () => run(pick([applyDeposit, refundDeposit]), { sessionId }),
      () =>
        onAny(proposalsFor(db, session, crew.now), (one) =>
          run(acceptProposals, { sessionId, proposals: [one] }),
        ),
      () =>
        onAny(allFlags(db), ({ key }) =>
          run(settleFlag, { key, verdict: pick(['mistake', 'happened']) }),
        ),
    ])();
    crew.now += int(3) * HOUR;
    if (!offline) crew.syncAll();
    else if (chance(0.2)) phone.sync();
    afterEach(phone, items);
  }
  crew.syncAll();
  return { crew, phones, items, sessions };
}

/** Counted straight from the records, with none of the app's indexes. */
function net(db, item, ...kinds) {
  return sumOf(listLive(db, 'movement'), ({ itemId, kind, qty }) =>
    itemId === item.id && kinds.includes(kind) ? qty : 0,
  );
}

const unitsOut = (db, item) =>
  net(db, item, 'lend') - net(db, item, 'return', 'damaged', 'broken', 'missing');

describe.each(seeds)('seed %i', (seed) => {
  test('every unit is on the shelf, out, missing or broken', () => {
    work(seed, {
      offline: false,
      afterEach(phone, items) {
        expect(allFlags(phone.db).map(({ kind }) => kind)).toEqual([]);
        for (const item of items) {
          const { available, out, missing, broken } = stockOn(phone, item);
          expect([available + out + missing + broken, out, missing]).toEqual([
            item.quantity,
            unitsOut(phone.db, item),
            net(phone.db, item, 'missing') - net(phone.db, item, 'found'),
          ]);
        }
      },
    });
  });

  test('offline, available stays between 0 and quantity, and every flag can be settled', () => {
    const { phones, items } = work(seed, {
      offline: true,
      afterEach(phone, all) {
        const stocks = all.map((item) => stockOn(phone, item));
        expect(
          stocks.filter(
            ({ available, quantity, out }) => available < 0 || out < 0 || available > quantity,
          ),
        ).toEqual([]);
      },
    });
    const [phone] = phones;
    const { pick } = seededRandom(seed);
    for (let turn = 0; turn < STEPS && allFlags(phone.db).length > 0; turn++) {
      phone.must(settleFlag, {
        key: pick(allFlags(phone.db)).key,
        verdict: pick(['mistake', 'happened']),
      });
    }
    expect(allFlags(phone.db).map(({ kind }) => kind)).toEqual([]);
    for (const item of items) {
      const { available, out, quantity } = stockOn(phone, item);
      expect([available + out, out]).toEqual([quantity, unitsOut(phone.db, item)]);
    }
  });

  test('counts and totals do not depend on the order in which changes arrive', () => {
    const { crew, phones, items, sessions } = work(seed, { offline: true });
    const figuresIn = (db) => ({
      stock: items.map(({ id }) => stockOf(db, getRecord(db, 'item', id))),
      flags: allFlags(db).map(({ key }) => key),
      sessions: sessions.map((session) => {
        const { rentalTotal, balance, deposit } = billOf(db, session);
        const proposals = proposalsFor(db, session, crew.now);
        return [
          rentalTotal,
          balance,
          deposit,
          proposals,
          totalsOf(db, session.id),
          dueOf(db, session),
          isClosed(db, session.id),
        ];
      }),
    });

    const { int } = seededRandom(seed);
    const waiting = [...crew.sent, ...crew.sent];
    let db = emptyCatalogue();
    while (waiting.length > 0) {
      const [change] = waiting.splice(int(waiting.length), 1);
      db = putRecords(db, [applyChange(getRecord(db, change.type, change.id), change, change.by)]);
    }
    for (const phone of phones) expect(figuresIn(phone.db)).toEqual(figuresIn(db));
  });
});
