import { makeStamp, STAMP_PATTERN, tick, ZERO_STAMP } from '../clock';

test('a stamp follows the wall clock while that moves forward', () => {
  const stamp = tick(ZERO_STAMP, 1_800_000_000_000, 'phone');
  expect(stamp).toBe('1800000000000-0000-phone');
  expect(stamp).toMatch(STAMP_PATTERN);
});

test('stamps keep rising when the wall clock is set back', () => {
  expect(tick(makeStamp(5000, 3, 'z'), 1000, 'a')).toBe(makeStamp(5000, 4, 'a'));
});

test('more than ten thousand stamps in a millisecond carry into the next', () => {
  expect(tick(makeStamp(5000, 9999, 'a'), 5000, 'a')).toBe(makeStamp(5001, 0, 'a'));
});
