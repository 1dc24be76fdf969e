import { fold, nameKey, sortByText } from '../fold';

test.each([
  ['Guéridon  doré', 'gueridon dore'],
  ['Łódź banner', 'lodz banner'],
  ['USB-C hub', 'usbc hub'],
  ['Straße – groß', 'strasse gross'],
  ['ＬＥＤ 椅子', 'led 椅子'],
  ['СТУЛ', 'стул'],
])('%s is searched as %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('names differ by accent and punctuation, but not by case or spacing', () => {
  expect(nameKey(' Table  LINEN ')).toBe(nameKey('table linen'));
  expect(nameKey('Rosé')).not.toBe(nameKey('Rose'));
});

test('numbers in names sort by value', () => {
  expect(sortByText(['Bay 10', 'bay 2', 'Arch'], String)).toEqual(['Arch', 'bay 2', 'Bay 10']);
});
