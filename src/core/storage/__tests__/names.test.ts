import { nextInSeries } from '../names';

it.each([
  ['Bay 9', 'Bay 10'],
  ['R-01', 'R-02'],
  ['A3', 'A4'],
  ['Shelf B', 'Shelf C'],
  ['a', 'b'],
  ['Shelf Z', ''],
  ['Linen', ''],
  ['Entrée', ''],
])('follows "%s" with "%s"', (name, next) => {
  expect(nextInSeries(name)).toBe(next);
});
