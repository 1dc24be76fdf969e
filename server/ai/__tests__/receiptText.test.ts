import { readPurchases } from '../receipt/purchases';
import { readRow } from '../receipt/row';
import { receipts } from './receipts';

const read = (text) => readPurchases(text.split('\n').map(readRow));
const lines = (text) => read(text).purchases.map((p) => [p.title, p.quantity, p.amount]);

test.each(Object.entries(receipts))('reads the %s layout', (_, { text, items }) => {
  expect(lines(text)).toEqual(items.map(([title, n, sum]) => [title, n, Math.round(sum * 100)]));
  expect(read(text).balanced).toBe(true);
});

test.each([
  ['Vase  4, 85', 485],
  ['Vase  4 .85 A', 485],
  ['Vase  1O.5O', 1050],
  ['Vase  E4.85', 485],
  ['Vase  4,851', 485],
  ['Vase  .99 T', 99],
  ['Vase  1.234,50 €', 123450],
  ["Vase  CHF 1'234.50", 123450],
])('reads the amount in "%s"', (text, amount) => {
  expect(lines(text)).toEqual([['Vase', 1, amount]]);
});

test.each([
  '6 ft Trestle Table',
  '4 Way Extension',
  '2 x 4 Stud',
  'Tarp 8 x 10',
  'Sheet 90x200',
  'Carafe 0,75 l',
  'Bar Stool',
  'Summer Garland',
  'Cleaner Total Care',
])('takes "%s" as the name of one product', (title) => {
  expect(lines(`${title}  60.00`)).toEqual([[title, 1, 6000]]);
});

test('joins a name to the figures in the row below it', () => {
  expect(lines('Lamp GU10  22237\n2,000 *  3,99  7,98  0\nRope\n4006885123456  5,00')).toEqual([
    ['Lamp GU10', 2, 798],
    ['Rope', 1, 500],
  ]);
});

test('takes a count from a row of its own', () => {
  expect(lines('Lantern  30.00\nQty: 3\nRope  5.00')[0]).toEqual(['Lantern', 3, 3000]);
});

test('trusts the prices over a misread count', () => {
  expect(lines('7 x 4,85\nTape  9,70')).toEqual([['Tape', 2, 970]]);
});

test('takes off a saving printed without a minus when the total says so', () => {
  expect(lines('Vase  10.00\nCoupon  2.00\nRope  5.00\nTotal  13.00')[0][2]).toBe(800);
  expect(lines('Vase  10.00\nCoupon  2.00\nRope  5.00\nTotal  15.00')[0][2]).toBe(1000);
});

test('leaves out a voided line', () => {
  expect(lines('Vase  10.00\nVOID Vase  -10.00\nRope  5.00\nTotal  5.00')).toEqual([
    ['Rope', 1, 500],
  ]);
});

test('finds the total by its amount in a language that it does not know', () => {
  expect(lines('Gyertya  4,00\nSzalag  3,50\nOsszesen  7,50\nKeszpenz  10,00')).toHaveLength(2);
});

test('keeps a product that costs as much as those before it', () => {
  expect(lines('Vase  10.00\nRope  20.00\nLamp  30.00\nTotal  60.00')).toHaveLength(3);
});

test('keeps products that follow a subtotal', () => {
  expect(lines('Vase  4,00\nZwischensumme  4,00\nSeil  3,00\nSumme  7,00')).toHaveLength(2);
});

test('mends a smudged amount only when the total confirms its digits', () => {
  expect(lines('Vase  4,00\nSieve  7-990\nSumme  11,99')[1]).toEqual(['Sieve', 1, 799]);
  expect(lines('Vase  4,00\nSieve  1-880\nSumme  11,99')[1]).toEqual(['Sieve', 1, null]);
});

test('finds nothing in text that is not a receipt', () => {
  expect(lines('Load-in on 12.03.2027\nDoors 18.30 - 23.00\nCall 020 7946 0000')).toEqual([]);
});

test.each([
  ['a heading', 'Corner Shop\nItem  Qty  Price  Amount'],
  ['a remark', 'Cashier: Dana'],
])('joins figures that follow %s to the name below them', (_, top) => {
  expect(lines(`${top}\n104991  3  2.00  6.00\nTape\n104992  2  3.00  6.00\nRope`)).toEqual([
    ['Tape', 3, 600],
    ['Rope', 2, 600],
  ]);
});

test.each([
  ['Tape  5  1.32  0.00  6.60', 660],
  ['Tape\n5 x 350  17.50', 1750],
  ['5  Tape  425  21,25', 2125],
  ['5x 320\nTape  16,00', 1600],
  ['Tape  5  2.08  10.38', 1038],
  ['Tape\n5 x 2.9000  14.50 SR', 1450],
])('finds five units in "%s"', (text, amount) => {
  expect(lines(text)).toEqual([['Tape', 5, amount]]);
});

test('keeps a product that is named only by a code', () => {
  expect(lines('Vase  4.00\nH/C A4  9.90\nTotal  13.90')[1]).toEqual(['H/C A4', 1, 990]);
});

test('does not take the tax summary for products when the real ones are unreadable', () => {
  expect(lines('Total  270.30\nStandard rated  255.00  15.30')).toEqual([]);
});
