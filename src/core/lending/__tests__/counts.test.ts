import { recordCount } from '@/core/checks/restock';
import { getRecord } from '@/core/data/catalogue';
import { seededRandom } from '@/testing/random';
import { allFlags } from '../attention';
import { settleFlag } from '../remedies';
import { historyOf } from '../itemHistory';
import { recover, returnAll, takeBack } from '../takeBack';
import { undoEntries } from '../undo';
import { rentChairs, stockOn } from './depot';

function warehouse() {
  const depot = rentChairs(180);
  const { crew, ana, ben, chair, chairs } = depot;
  return {
    ...depot,
    lose: (phone, qty, state = 'missing') =>
      phone.must(takeBack, { ...chairs, units: { [state]: qty } })[0],
    find: (phone, loss, qty = loss.qty) => phone.must(recover, { lossId: loss.id, qty }),
    count: (phone, quantity) => phone.must(recordCount, { itemId: chair.id, quantity }),
    /** Once all have synced: the quantity, and the units that each flag asks about. */
    outcome() {
      crew.syncAll();
      expect(stockOn(ben, chair)).toEqual(stockOn(ana, chair));
      return [stockOn(ana, chair).quantity, ...allFlags(ana.db).map(({ by }) => by)];
    },
  };
}

describe.each(['missing', 'broken'])(
  '2 of 200 are %s, and then both phones go offline',
  (state) => {
    test.each([
      ['back, then counted', 200, [200]],
      ['back, then counted', 250, [250]],
      ['counted, then back', 198, [200]],
      ['counted, then back', 190, [192]],
      ['back, then counted', 198, [198, 2]],
      ['back, then counted', 199, [199, 1]],
      ['counted, then back', 200, [200, 2]],
      ['counted, then back', 199, [200, 1]],
    ])('%s as %i', (order, counted, expected) => {
      const { crew, ana, ben, lose, find, count, outcome } = warehouse();
      const loss = lose(ben, 2, state);
      crew.syncAll();
      const steps = [() => find(ben, loss), () => count(ana, counted)];
      for (const step of order.startsWith('back') ? steps : steps.reverse()) step();
      expect(outcome()).toEqual(expected);
    });
  },
);

test.each([
  ['mistake', 200],
  ['happened', 202],
])(
  'a find that a count may hold is settled once, though two phones answer (%s)',
  (verdict, owned) => {
    const { crew, ana, ben, lose, find, count, outcome } = warehouse();
    const loss = lose(ana, 2);
    count(ana, 200);
    find(ana, loss);
    crew.syncAll();
    for (const phone of [ana, ben])
      phone.must(settleFlag, { key: allFlags(phone.db)[0].key, verdict });
    expect(outcome()).toEqual([owned]);
  },
);

test('a loss and its find that the counting phone never heard of cancel out', () => {
  const { crew, ana, ben, lose, find, count, outcome } = warehouse();
  const cy = crew.phone();
  find(ben, lose(ben, 2));
  lose(cy, 2);
  for (const phone of [cy, ana]) phone.sync();
  count(ana, 198);
  expect(outcome()).toEqual([198]);
});

test('an unheard loss comes off, while an unheard find is in the count', () => {
  const { crew, ana, ben, lose, find, count, outcome } = warehouse();
  const loss = lose(ben, 2);
  crew.syncAll();
  lose(ben, 2);
  find(ben, loss);
  count(ana, 200);
  expect(outcome()).toEqual([198]);
});

test('undoing a find that a count has since put right takes nothing more off', () => {
  const { ana, lose, find, count, outcome } = warehouse();
  const loss = lose(ana, 2);
  const found = find(ana, loss);
  count(ana, 198);
  ana.must(undoEntries, { entries: [found] });
  expect(outcome()).toEqual([198]);
  find(ana, loss);
  expect(outcome()).toEqual([200]);
});

test('a loss that proves wrong is not added to a count that saw its units', () => {
  const { crew, ana, ben, chairs, lose, count, outcome } = warehouse();
  ana.must(returnAll, chairs);
  lose(ben, 2);
  crew.syncAll();
  count(ana, 200);
  ana.must(settleFlag, { key: allFlags(ana.db)[0].key, verdict: 'mistake' });
  expect(outcome()).toEqual([200, 2]);
});

test.each(Array.from({ length: 40 }, (_, seed) => seed))(
  'true counts, losses and finds on three phones end at what is really owned (seed %i)',
  (seed) => {
    const { int, pick } = seededRandom(seed);
    const { crew, ana, ben, chair, lose, find, count, outcome } = warehouse();
    const phones = [ana, ben, crew.phone()];
    const real = { shelf: 20, out: 180, gone: new Set() };
    for (let step = 0; step < 40; step++) {
      const phone = pick(phones);
      pick([
        () => phone.sync(),
        () => count(phone, real.shelf + stockOn(phone, chair).out),
        () => {
          const loss = lose(phone, 1 + int(3), pick(['missing', 'broken']));
          real.gone.add(loss.id);
          real.out -= loss.qty;
        },
        () => {
          // Any other find would be on the shelf while a phone still shows its units as out.
          const loss = historyOf(phone.db, chair.id).losses.find(
            ({ id }) =>
              real.gone.has(id) && phones.every(({ db }) => getRecord(db, 'movement', id)),
          );
          if (!loss) return;
          real.gone.delete(loss.id);
          real.shelf += find(phone, loss).qty;
        },
      ])();
    }
    expect(outcome()).toEqual([real.shelf + real.out]);
  },
);
