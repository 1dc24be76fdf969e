import { simulate } from '../simulate';

let mockMerge;
jest.mock('@/core/sync/merge', () => {
  const { applyChange } = jest.requireActual('@/core/sync/merge');
  return {
    applyChange: (...given) =>
      mockMerge ? mockMerge(applyChange, ...given) : applyChange(...given),
  };
});

afterEach(() => (mockMerge = undefined));

async function faultsOver(seeds) {
  const faults = [];
  for (let seed = 1; seed <= seeds; seed++) faults.push(...(await simulate(seed)).faults);
  return faults;
}

test('devices agree after random work and trouble', async () => {
  expect(await faultsOver(5)).toEqual([]);
});

test('a seed replays exactly', async () => {
  expect(await simulate(7)).toEqual(await simulate(7));
});

test.each([
  [
    'the last edit to arrive wins',
    /does not hold the last write/,
    (apply, current, ...rest) => apply(current && { ...current, stamps: {} }, ...rest),
  ],
  [
    'a lend offered after a restore counts twice',
    /movement \S+ is not as it was written/,
    (apply, current, change, author) => {
      const record = apply(current, change, author);
      return record.type === 'movement' && change.by ? { ...record, qty: record.qty * 2 } : record;
    },
  ],
  [
    'an edit that loses still changes the copy in hand',
    /On the phone of/,
    (apply, current, change, author) => {
      const record = apply(current, change, author);
      return record === current ? Object.assign(current, { updatedBy: author }) : record;
    },
  ],
])('it fails on a merge in which %s', async (_fault, finding, merge) => {
  mockMerge = merge;
  expect(await faultsOver(5)).toContainEqual(expect.stringMatching(finding));
});
