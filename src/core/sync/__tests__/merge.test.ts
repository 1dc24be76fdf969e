import fc from 'fast-check';
import { ensureNamed } from '@/core/catalogue/named';
import { getRecord, listLive } from '@/core/data/catalogue';
import { derivedId } from '@/core/ids';
import { ok } from '@/core/result';
import { createCrew } from '@/testing/crew';
import { compactRecord, expandRecord } from '../compact';
import { applyChange } from '../merge';
import { offerRecords } from '../offer';

const ID = derivedId('chair');
const [A, B, C] = ['a', 'b', 'c'].map((name) => derivedId(name));
const edit = (tx, patch) => ok(tx.edit('item', ID, patch));
const create = (tx, draft) => ok(tx.create('item', { title: 'Chair', quantity: 1, ...draft }, ID));
const replay = (changes) =>
  changes.reduce((record, change) => applyChange(record, change, change.by), undefined);

function afterOfflineEdits(first, second) {
  const crew = createCrew();
  const [one, two] = [crew.phone(), crew.phone()];
  one.must(create, {});
  crew.syncAll();
  one.must(edit, first);
  two.must(edit, second);
  crew.syncAll();
  expect(getRecord(two.db, 'item', ID)).toEqual(getRecord(one.db, 'item', ID));
  return getRecord(one.db, 'item', ID);
}

test('an item moved to a shelf on one phone and then to a box on another is only in the box', () => {
  expect(afterOfflineEdits({ locationId: A }, { containerId: B })).toMatchObject({
    locationId: null,
    containerId: B,
  });
});

test('a price never ends up with the unit from another edit', () => {
  const item = afterOfflineEdits({ rentalPrice: 450, rentalUnit: 'day' }, { rentalPrice: 2000 });
  expect(item).toMatchObject({ rentalPrice: 2000, rentalUnit: null });
});

test('a tag of one name made on two phones ends as one', () => {
  const crew = createCrew();
  const [one, two] = [crew.phone(), crew.phone()];
  one.must((tx) => ok(ensureNamed(tx, 'tag', 'Rustic')));
  two.must((tx) => ok(ensureNamed(tx, 'tag', ' rustic')));
  crew.syncAll();
  expect(listLive(two.db, 'tag').map(({ name }) => name)).toEqual(['Rustic']);
});

const draft = fc.record(
  {
    title: fc.constantFrom('Chair', 'Stool'),
    notes: fc.constantFrom('', 'Wobbly'),
    tagIds: fc.shuffledSubarray([A, B, C]),
    locationId: fc.constantFrom(null, A),
    containerId: fc.constantFrom(null, B),
    rentalPrice: fc.constantFrom(null, 450),
    rentalUnit: fc.constantFrom(null, 'day'),
  },
  { requiredKeys: [] },
);

/** Three phones each create the same record, then edit, delete and sync it at random. */
const history = fc
  .tuple(
    fc.tuple(draft, draft, draft),
    fc.array(fc.tuple(fc.nat(2), draft, fc.boolean(), fc.boolean())),
  )
  .map(([starts, steps]) => {
    const crew = createCrew();
    const phones = starts.map(() => crew.phone());
    phones.forEach((phone, index) => phone.must(create, starts[index]));
    for (const [index, patch, deleted, sync] of steps) {
      phones[index].must(edit, { ...patch, deleted });
      if (sync) phones[index].sync();
    }
    crew.syncAll();
    return crew.sent;
  });

test('changes give the same record in any order, however often each arrives', () => {
  const shuffled = history.chain((sent) =>
    fc.tuple(
      fc.constant(sent),
      fc.shuffledSubarray([...sent, ...sent], { minLength: sent.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(shuffled, ([sent, mixed]) => {
      expect(replay([mixed.find((change) => change.create), ...mixed])).toEqual(replay(sent));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('a record survives being stored, and being offered to a restored server', () => {
  fc.assert(
    fc.property(history, (sent) => {
      const record = replay(sent);
      expect(expandRecord(JSON.parse(JSON.stringify(compactRecord(record))))).toEqual(record);
      expect(replay(offerRecords([record], 'batch'))).toEqual(record);
    }),
    { seed: 3, numRuns: 200 },
  );
});
