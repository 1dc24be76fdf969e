import fc from 'fast-check';
import { readXlsx } from 'hucre/xlsx';
import { listLive } from '@/core/data/catalogue';
import { createItem } from '@/core/items/save';
import { ensurePlace } from '@/core/storage/paths';
import { createCrew } from '@/testing/crew';
import { editOn, lendOn } from '@/testing/items';
import { catalogueValues, importOn, itemsOf, planOf } from '@/testing/sheets';
import { stockListCsv } from '@/testing/stockList';
import { writeSpreadsheet } from '../files';
import { isFilled } from '../grid';
import { blankReport, itemReport } from '../itemReport';
import { sessionReport, stillOutReport } from '../lendingReports';
import type { Report, ReportValue } from '../report';

const CHAIR =
  'Item,Qty,Tags,Location,Kit,Day rate,Cost,Expiry,Par,QR,Notes,Condition\n' +
  'Chair,200,"Gold; Red, dark",Barn / Bay 1 / 07,Set A,4.50,1234,2027-03-01,5,0012345678905,"Two\nlines",damaged';

/** Types into the first row, as someone would in a spreadsheet. */
function edited(report: Report, cells: Record<string, ReportValue>): Report {
  const first = report.columns.map(({ heading }, at) =>
    heading in cells ? cells[heading]! : (report.rows[0]?.[at] ?? null),
  );
  return { ...report, rows: [first, ...report.rows.slice(1)] };
}

const recordsOf = ({ columns, rows }: Report) =>
  rows.map((row) => Object.fromEntries(columns.map(({ heading }, at) => [heading, row[at]])));

async function withChair() {
  const phone = createCrew().phone();
  await importOn(phone, CHAIR);
  const [values] = catalogueValues(phone.db);
  return { phone, values, chair: listLive(phone.db, 'item')[0]!, report: itemReport(phone.db) };
}

describe.each(['csv', 'xlsx'] as const)('items as %s', (format) => {
  const fileOf = (report: Report) => writeSpreadsheet(report, format);

  test('editing one title of 3,000 gives 0 new, 1 updated and 2,999 unchanged', async () => {
    const phone = createCrew().phone();
    await importOn(phone, stockListCsv(3000));
    const plan = await planOf(
      await fileOf(edited(itemReport(phone.db), { Title: 'Lamp' })),
      phone.db,
    );
    expect(plan).toMatchObject({ added: [], updated: [{ title: 'Lamp' }], problems: [] });
    expect(plan.unchanged).toHaveLength(2999);
  });

  test('a colleague’s move and two lost units outlive an edit to the title', async () => {
    const { phone, chair, report, values } = await withChair();
    editOn(phone, chair, {
      locationId: phone.create('location', { name: 'Van', kind: 'unit' }).id,
    });
    lendOn(phone, chair, { lend: 10, missing: 2 });
    await importOn(phone, await fileOf(edited(report, { Title: 'Gold chair' })));
    expect(catalogueValues(phone.db)).toEqual([
      { ...values, title: 'Gold chair', quantity: 198, path: ['Van'], container: null },
    ]);
  });

  test('an emptied cell clears its field, and tags merge one by one', async () => {
    const { phone, chair, report, values } = await withChair();
    editOn(phone, chair, {
      tagIds: [...chair.tagIds, phone.create('tag', { name: 'Stacking' }).id],
    });
    const cells = {
      Tags: 'Gold; Outdoor',
      Notes: null,
      Kit: null,
      'Rental price': null,
      Quantity: 0,
    };
    await importOn(phone, await fileOf(edited(report, cells)));
    expect(catalogueValues(phone.db)).toEqual([
      {
        ...values,
        tags: ['Gold', 'Stacking', 'Outdoor'],
        notes: null,
        container: null,
        rentalPrice: null,
        rentalUnit: null,
        quantity: 0,
      },
    ]);
  });

  test('a deleted item stays deleted, and a copied row does not overwrite its original', async () => {
    const { phone, chair, report } = await withChair();
    const rows = [...edited(report, { Title: 'Stool' }).rows, ...report.rows];
    expect(await planOf(await fileOf({ ...report, rows }), phone.db)).toMatchObject({
      updated: [],
      problems: [{ causes: [{ kind: 'sameId', as: 3 }] }, { causes: [{ kind: 'sameId', as: 2 }] }],
    });
    editOn(phone, chair, { deleted: true });
    expect(await planOf(await fileOf(report), phone.db)).toMatchObject({
      added: [],
      problems: [{ causes: [{ kind: 'deletedSince' }] }],
    });
  });

  test('another organisation gets the same items from the file', async () => {
    const { report, values } = await withChair();
    const other = createCrew().phone();
    await importOn(other, await fileOf(report));
    expect(catalogueValues(other.db)).toEqual([values]);
    expect(listLive(other.db, 'container')).toMatchObject([{ kind: 'structureKit' }]);
  });

  test.each(['=SUM(A1)', "'=SUM(A1)", '+44', '@home', "'80s sign", '007', '1/2', 'Total', 'N/A'])(
    'the title %s comes back the same',
    async (title) => {
      const phone = createCrew().phone();
      phone.create('item', { title, quantity: 1 });
      expect(await itemsOf(await fileOf(itemReport(phone.db)))).toMatchObject([{ title }]);
    },
  );

  test('the blank sheet can be filled in and imported', async () => {
    const file = await fileOf(edited(blankReport(), { Title: 'Vase', Quantity: 3 }));
    expect(await itemsOf(file)).toMatchObject([{ title: 'Vase', quantity: 3, notes: null }]);
  });

  test('export then import changes nothing, whatever the items hold', async () => {
    const awkward = fc.constantFrom(
      ...'"\',;|/>=+-@ \t\n\r\u00a0\u200b\u0001<&0',
      'e\u0301',
      '_x000D_',
      'N/A',
      'Total',
    );
    const text = fc.string({
      unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })),
      maxLength: 5,
    });
    const name = text.filter((one) => isFilled(one));
    const amount = fc.option(fc.nat(1_000_000_000));
    const item = fc.record({
      title: name,
      quantity: fc.nat(1_000_000),
      category: fc.option(name),
      tags: fc.array(name, { maxLength: 3 }),
      place: fc.record({ path: fc.array(name, { maxLength: 3 }), container: text }),
      condition: fc.constantFrom('ok', 'damaged', 'broken', 'missing'),
      expiryDate: fc.constantFrom(null, '2027-03-04', '2028-02-29', '1999-12-31', '9999-12-31'),
      parLevel: fc.option(fc.nat(5000)),
      rentalPrice: amount,
      rentalUnit: fc.constantFrom(null, 'day', 'event'),
      unitCost: amount,
      qrCode: fc.option(name),
      notes: text,
    });
    const roundTrip = fc.asyncProperty(fc.array(item, { minLength: 1 }), async (items) => {
      const phone = createCrew().phone();
      for (const { place, ...draft } of items) {
        phone.run((tx) => createItem(tx, { ...draft, ...ensurePlace(tx, place) }), undefined);
      }
      const plan = await planOf(await fileOf(itemReport(phone.db)), phone.db);
      expect(plan).toMatchObject({ added: [], updated: [], problems: [] });
      expect(plan.unchanged).toHaveLength(phone.db.item.size);
    });
    await fc.assert(roundTrip, { seed: 7, numRuns: 60 });
  });
});

test('text stays text in a spreadsheet', async () => {
  const phone = createCrew().phone();
  phone.create('item', { title: '=SUM(A1)', quantity: 2, qrCode: '0012345678905' });
  const report = itemReport(phone.db);
  expect(await writeSpreadsheet(report, 'csv')).toMatch(/\n'=SUM\(A1\),2,.*,'0012345678905,/);
  const { sheets } = await readXlsx((await writeSpreadsheet(report, 'xlsx')) as Uint8Array, {
    readStyles: true,
  });
  expect(sheets[0]?.cells?.get('1,0')).toMatchObject({
    type: 'string',
    value: '=SUM(A1)',
    style: { numFmt: '@' },
  });
  expect(sheets[0]?.rows[1]).toContain('0012345678905');
});

test('sessions are exported with their totals, and what is still out with its borrower', async () => {
  const { phone, chair } = await withChair();
  const [startAt, dueAt, now] = [
    Date.UTC(2026, 9, 30, 14),
    Date.UTC(2026, 10, 2, 15),
    Date.UTC(2026, 10, 9),
  ];
  const { id: sessionId } = phone.create('borrowSession', {
    borrowerName: '=Ada',
    startAt,
    dueAt,
    isRental: true,
    timeZone: 'America/New_York',
    taxRate: 10_000,
  });
  const line = phone.create('borrowLine', {
    sessionId,
    itemId: chair.id,
    unitPrice: 450,
    rentalUnit: 'day',
  });
  const entry = { sessionId, at: startAt };
  const movement = { ...entry, itemId: chair.id, lineId: line.id };
  phone.create('movement', { ...movement, kind: 'lend', qty: 180 });
  phone.create('movement', { ...movement, kind: 'return', qty: 156 });
  phone.create('extension', { ...entry, newDue: Date.UTC(2026, 10, 4, 15), fee: 24_100 });
  phone.create('charge', { ...entry, kind: 'discount', amount: 7100 });
  phone.create('payment', { ...entry, kind: 'payment', amount: 100_000 });

  const sessions = sessionReport(phone.db, now);
  expect(recordsOf(sessions)).toMatchObject([
    {
      Status: 'overdue',
      Start: '2026-10-30 10:00',
      Due: '2026-11-04 10:00',
      Lent: 180,
      'Still out': 24,
      'Rental total': 2671,
      Tax: 260,
      Total: 2860,
      Paid: 1000,
      Balance: 1860,
    },
  ]);
  expect(await writeSpreadsheet(sessions, 'csv')).toMatch(/\n'=Ada,.*,-71\.00,/);
  expect(recordsOf(stillOutReport(phone.db, now))).toMatchObject([
    {
      Item: 'Chair',
      'Still out': 24,
      Borrower: '=Ada',
      Overdue: 'yes',
      'Goes back to': 'Barn / Bay 1 / 07 / Set A',
    },
  ]);
});
