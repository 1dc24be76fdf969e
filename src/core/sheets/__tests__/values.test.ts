import { itemsOf, planOf, rowsIn } from '@/testing/sheets';

const column = (heading: string, ...cells: string[]) =>
  [`Title\t${heading}`, ...cells.map((cell, at) => `Thing ${at}\t${cell}`)].join('\n');

describe('amounts', () => {
  test('each way of writing 2345.60 reads the same', async () => {
    const items = await itemsOf(column('Cost', '2345,60', '2.345,60', '$2,345.60', '2 345,60 €'));
    expect(items.map((item) => item.unitCost)).toEqual([234560, 234560, 234560, 234560]);
  });

  test('a column holding only 1,234 asks once, and the answer settles every row', async () => {
    const file = column('Rental price', '1,234', '2,500');
    expect(await rowsIn(file)).toMatchObject({
      failure: { questions: [{ kind: 'mark', heading: 'Rental price', row: 2, value: '1,234' }] },
    });
    expect(await itemsOf(file, { mark: '.' })).toMatchObject([
      { rentalPrice: 123400 },
      { rentalPrice: 250000 },
    ]);
    expect(await itemsOf(file, { mark: ',' })).toMatchObject([
      { rentalPrice: 123 },
      { rentalPrice: 250 },
    ]);
  });

  test('another cell of the column settles 1,234 without a question', async () => {
    expect(await itemsOf(column('Cost', '1,234', '4.50'))).toMatchObject([
      { unitCost: 123400 },
      {},
    ]);
  });

  test('further decimals are rounded', async () => {
    const items = await itemsOf(column('Cost', '0.125', '4.4949', '9.9951'));
    expect(items.map((item) => item.unitCost)).toEqual([13, 449, 1000]);
  });

  test('a cost is never a rental price, and a bare Price asks which it is', async () => {
    expect(await itemsOf(column('Cost', '45'))).toEqual([
      expect.not.objectContaining({ rentalPrice: 4500 }),
    ]);
    const file = column('Price', '45');
    expect(await rowsIn(file)).toMatchObject({ failure: { questions: [{ kind: 'price' }] } });
    expect(await itemsOf(file, { price: 'eventPrice' })).toMatchObject([
      { rentalPrice: 4500, rentalUnit: 'event' },
    ]);
  });

  test.each([
    ['Rental price', '20', 'day'],
    ['Price (per event)', '20', 'event'],
    ['Hire rate / day (£)', '20', 'day'],
    ['Rate', '$20 per event', 'event'],
    ['Rental price\tUnit', '20\tEvent', 'event'],
  ])('%s holding %s is rent by the %s', async (heading, cell, rentalUnit) => {
    expect(await itemsOf(column(heading, cell))).toMatchObject([{ rentalPrice: 2000, rentalUnit }]);
  });
});

describe('dates', () => {
  const datesOf = async (...cells: string[]) =>
    (await itemsOf(column('Expiry', ...cells))).map((item) => item.expiryDate);

  test('one plain date settles the order of its column', async () => {
    expect(await datesOf('27/10/2027', '03/04/2028')).toEqual(['2027-10-27', '2028-04-03']);
    expect(await datesOf('03/04/2028', '10/27/27')).toEqual(['2028-03-04', '2027-10-27']);
  });

  test('it asks when no date shows the order', async () => {
    const file = column('Expiry', '05/05/2028', '03/04/2028', '1 June 2028');
    expect(await rowsIn(file)).toMatchObject({
      failure: { questions: [{ kind: 'order', row: 3 }] },
    });
    expect((await itemsOf(file, { order: 'monthFirst' }))[1]?.expiryDate).toBe('2028-03-04');
  });

  test.each([
    '2027-03-31',
    '2027/3/31',
    '20270331',
    '2027-03-31T23:30:00-08:00',
    '31.03.2027',
    '31-Mar-27',
    'March 31st, 2027',
    'Wed, 31 Mar 2027 10:00',
    '3/31/2027 12:00 AM',
    '03/2027',
    '46477',
  ])('%s is 31 March 2027', async (cell) => {
    expect(await datesOf(cell)).toEqual(['2027-03-31']);
  });
});

test('counts are read as people type them, and a blank is 1', async () => {
  const items = await itemsOf(
    column('Qty', '1,200', '1.200', '12.0', ' 12 pcs', 'x12', '0', '', 'N/A'),
  );
  expect(items.map((item) => item.quantity)).toEqual([1200, 1200, 12, 12, 12, 0, 1, 1]);
});

test('a code keeps its zeros, and one that the spreadsheet damaged is reported', async () => {
  const plan = await planOf(column('Barcode', '0012345678905', '4.00638E+12'));
  expect(plan.added).toMatchObject([{ values: { qrCode: '0012345678905' } }]);
  expect(plan.problems).toMatchObject([
    { row: 3, causes: [{ kind: 'damagedCode', value: '4.00638E+12' }] },
  ]);
});

test.each([
  ['Qty', 'a few', 'notANumber'],
  ['Qty', '-', 'notANumber'],
  ['Qty', 'none', 'notANumber'],
  ['Qty', '#N/A', 'formulaError'],
  ['Qty', '2.5', 'tooManyDecimals'],
  ['Qty', '-3', 'negativeNumber'],
  ['Qty', '1000001', 'numberTooLarge'],
  ['Cost', '(12.00)', 'notANumber'],
  ['Expiry', '31/02/2027', 'notADate'],
  ['Condition', 'meh', 'unknownCondition'],
  ['Rental unit', 'week', 'unknownUnit'],
  ['Category', '#REF!', 'formulaError'],
  ['Location', '#REF!', 'formulaError'],
  ['Tags', '#NAME?', 'formulaError'],
  ['Barcode', '#VALUE!', 'formulaError'],
  ['Location', 'x'.repeat(121), 'tooLong'],
  ['Qty', '4\t5', 'extraCells'],
])('%s holding %s leaves that row out', async (heading, cell, kind) => {
  expect(await planOf(column(heading, cell, ''))).toMatchObject({
    added: [{ row: 3 }],
    problems: [{ row: 2, title: 'Thing 0', causes: [{ kind }] }],
  });
});

test('a row without a title, or with an earlier row’s code, is reported', async () => {
  expect((await planOf('Title,QR\nChair,a1\n,b2\n\nTable,A1')).problems).toMatchObject([
    { row: 3, causes: [{ kind: 'noTitle' }] },
    { row: 5, causes: [{ kind: 'sameCode', as: 2 }] },
  ]);
});
