import fc from 'fast-check';
import { compactRecord, expandRecord } from '@/core/sync/compact';
import { fromColumns, toColumns } from '../columns';

const few = fc.constantFrom('a', 'b', '');
const item = fc
  .record(
    {
      id: fc.uuid(),
      title: fc.oneof(few, fc.string({ unit: 'binary' })),
      quantity: fc.nat(2),
      categoryId: fc.option(few),
      tagIds: fc.array(few, { maxLength: 2 }),
      notes: few,
      deleted: fc.boolean(),
      stamps: fc.dictionary(few, few, { noNullPrototype: true }),
      fromNewerServer: fc.constantFrom(null, 0, false, [], 'x'),
    },
    { requiredKeys: ['id'] },
  )
  .map((fields) => expandRecord({ type: 'item', ...fields }));

const stored = (records) => JSON.parse(JSON.stringify(toColumns('item', records)));
const chairs = Array.from({ length: 100 }, (_, n) =>
  expandRecord({ type: 'item', id: `${n}`, title: 'Chair', quantity: n % 2, createdBy: 'ana' }),
);

test('a page reads back as it was, with the fields that only a newer server knows', () => {
  fc.assert(
    fc.property(fc.uniqueArray(item, { minLength: 1, selector: ({ id }) => id }), (records) => {
      expect(fromColumns('item', stored(records))).toEqual(records);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a page takes less than half the room of its records', () => {
  const asRecords = JSON.stringify(chairs.map(compactRecord));
  expect(JSON.stringify(stored(chairs)).length).toBeLessThan(asRecords.length / 2);
});

test.each([
  ['no ids', ({ id, ...rest }) => rest],
  ['a short column', (page) => ({ ...page, title: { values: ['Chair'], picks: [1] } })],
  ['a value missing', (page) => ({ ...page, quantity: { ...page.quantity, values: [0] } })],
])('a page with %s is refused', (_what, damage) => {
  expect(() => fromColumns('item', damage(stored(chairs)))).toThrow();
});
