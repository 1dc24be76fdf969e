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

test.each([1, 2, 3])('devices agree after the random work and trouble of seed %i', async (seed) => {
  expect((await simulate(seed)).faults).toEqual([]);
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
  let faults = '';
  for (let seed = 1; seed <= 200 && !finding.test(faults); seed++) {
    faults = (await simulate(seed)).faults.join('\n');
  }
  expect(faults).toMatch(finding);
});
