import fc from 'fast-check';
import { indexTable } from '../indexes';
import { emptyTable, getRow, putRows, rowsOf } from '../table';

const writes = fc.array(
  fc.tuple(fc.nat(400).map(String), fc.option(fc.record({ n: fc.nat(9) }), { nil: undefined })),
  { maxLength: 200, size: 'max' },
);

test('every version of a table reads like a map, and an index follows whichever is asked about', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(), writes), { maxLength: 8 }), (steps) => {
      const total = indexTable({
        start: () => ({ sum: 0 }),
        add: (state, row) => (state.sum += row.n),
        remove: (state, row) => (state.sum -= row.n),
      });
      const versions = [{ table: emptyTable(), model: new Map() }];
      for (const [from, entries] of steps) {
        const { table, model } = versions[from % versions.length];
        const kept = [...new Map([...model, ...entries])].filter(([, row]) => row);
        versions.push({ table: putRows(table, entries), model: new Map(kept) });
      }
      for (const { table, model } of versions.reverse()) {
        expect(table.size).toBe(model.size);
        expect(rowsOf(table)).toHaveLength(model.size);
        expect([...model].every(([key, row]) => getRow(table, key) === row)).toBe(true);
        expect(total(table).sum).toBe([...model.values()].reduce((sum, { n }) => sum + n, 0));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
