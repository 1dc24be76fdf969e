import { unwrap } from '@/testing/crew';
import { itemsOf, openFile } from '@/testing/sheets';

const [CHAIRS, TABLES] = ['Chiavari,200\nFolding,350', 'Round,30\nBanquet,24'];
const ITEMS = [
  { title: 'Chiavari', quantity: 200 },
  { title: 'Folding', quantity: 350 },
  { title: 'Round', quantity: 30 },
  { title: 'Banquet', quantity: 24 },
];

test.each([
  ['in capitals', `Item,Qty\nCHAIRS,\n${CHAIRS}\nTABLES,\n${TABLES}`],
  ['with a colon', `Item,Qty\nChairs:,\n${CHAIRS}\nTables:,\n${TABLES}`],
  ['after an empty row', `Item,Qty\nChairs,\n${CHAIRS}\n,\nTables,\n${TABLES}`],
  ['in a repeat of the header', `Item,Qty\nChairs,\n${CHAIRS}\nTables,Qty\n${TABLES}`],
  [
    'in the category column',
    `Category,Item,Qty\nCHAIRS\n${CHAIRS.replace(/^/gm, ',')}\nTABLES\n${TABLES.replace(/^/gm, ',')}`,
  ],
])('section headings %s become categories, not items', async (_, file) => {
  const items = await itemsOf(file);
  expect(items).toMatchObject(ITEMS);
  expect(items.map(({ category }) => category?.toLowerCase()).join()).toBe(
    'chairs,chairs,tables,tables',
  );
});

test.each([
  [`${CHAIRS}\nTotal chairs,550\n${TABLES}\nTables Total,54\nTOTAL INVENTORY,604`, [4, 7, 8]],
  [`${CHAIRS}\nSubtotal - seating,500\n${TABLES}`, [4]],
  [`CHAIRS\n${CHAIRS}\nTotal chairs,500\nTABLES\n${TABLES}`, [2, 5, 6]],
])('named subtotals are passed over, and the preview is told (%#)', async (rows, passedOver) => {
  const file = `Item,Qty\n${rows}`;
  expect(await itemsOf(file)).toMatchObject(ITEMS);
  expect(unwrap(await openFile(file))[0].passedOver).toEqual(passedOver);
});

test('an item is no total for having its neighbour’s price', async () => {
  const file = 'Item,Qty,Cost\nPole,4,9\nSubtotal poles,4\nTripod,2,50\nTotal station,1,50';
  expect(await itemsOf(file)).toHaveLength(3);
});

test.each([
  'Tripod,1\nTotal station,1',
  'Tripod,2\nLevel,3\nTotal station,1',
  'Mixer,2\nXLR\nStand,4\nDI BOX\nLamp,6',
  'Arch\nStand,4\nEasel\nLamp,6',
])('items that only look like totals or headings stay: %j', async (rows) => {
  expect(await itemsOf(`Item,Qty\n${rows}`)).toHaveLength(rows.split('\n').length);
});
