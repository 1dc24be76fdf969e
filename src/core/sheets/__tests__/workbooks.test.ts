import { strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { limits } from '@/core/limits';
import { unwrap } from '@/testing/crew';
import { itemsOf, openFile, planOf } from '@/testing/sheets';

const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
const row = (...cells) =>
  `<row>${cells.map((cell) => (cell.startsWith('<') ? cell : text(cell))).join('')}</row>`;
const sheet = (...rows) => `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`;

/** A workbook around a sheet's XML, as other programs write it. */
async function workbook(xml, settings = '') {
  const parts = unzipSync(await writeXlsx({ sheets: [{ name: 'Stock', rows: [['Shared']] }] }));
  const main = Buffer.from(parts['xl/workbook.xml'])
    .toString()
    .replace(/<calcPr.*?>/, '');
  return zipSync({
    ...parts,
    'xl/workbook.xml': strToU8(main.replace('</sheets>', `</sheets>${settings}`)),
    'xl/worksheets/sheet1.xml': strToU8(xml),
  });
}

const cellsOf = async (file) => unwrap(await openFile(await file))[0].grid.rows;

test('the item list is found behind a cover sheet, with its numbers, dates and merged cells', async () => {
  const rows = [
    ['Category', 'Item', 'Qty', 'Cost', 'Expiry', 'Barcode'],
    ['Light', 'Candle', 1200, 1.234, new Date('2028-04-03'), 4006381333931],
    [null, 'Lantern', 3, 0.1 + 0.2, null, '007'],
  ];
  const merges = [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }];
  const file = await writeXlsx({
    sheets: [
      { name: 'Read me', rows: [['Our stock']] },
      { name: 'Stock', rows, merges },
    ],
  });
  expect(await itemsOf(file)).toMatchObject([
    {
      category: 'Light',
      quantity: 1200,
      unitCost: 123,
      expiryDate: '2028-04-03',
      qrCode: '4006381333931',
    },
    { category: 'Light', unitCost: 30, qrCode: '007' },
  ]);
});

test('zeros drawn by a number format are kept, and formatting far to the right is ignored', async () => {
  const rows = [['Item', 'Barcode'], ...Array.from({ length: 1300 }, () => ['Candle'])];
  const cells = new Map([
    ['1,1', { value: 12345678905, style: { numFmt: '0000000000000' } }],
    ['1,16383', { value: null, style: { numFmt: '0.0' } }],
  ]);
  const items = await itemsOf(await writeXlsx({ sheets: [{ name: 'Stock', rows, cells }] }));
  expect(items[0]).toMatchObject({ qrCode: '0012345678905' });
});

test('a code of more digits than a spreadsheet keeps is reported', async () => {
  const rows = [
    ['Item', 'Barcode'],
    ['Candle', 1234567890123450000],
  ];
  const { problems } = await planOf(await writeXlsx({ sheets: [{ name: 'Stock', rows }] }));
  expect(problems).toMatchObject([{ causes: [{ kind: 'damagedCode' }] }]);
});

test('one that would unpack past the limit is refused unopened', async () => {
  const file = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(10) }));
  const sizeAt = file.indexOf('PK\x01\x02') + 24;
  file.writeUInt32LE(limits.unpackedBytes + 1, sizeAt);
  expect(await openFile(file)).toMatchObject({ failure: { kind: 'hugeWorkbook' } });
});

describe('formulas', () => {
  const UNSAVED = '<c><f>20*2</f></c>';

  test.each([
    [UNSAVED, ''],
    ['<c><f>20*2</f><v/></c>', ''],
    ['<c t="str"><f>20*2</f></c>', ''],
    ['<c><f t="shared" si="0"/></c>', ''],
    ['<c><f>20*2</f><v>0</v></c>', '<calcPr fullCalcOnLoad="1"/>'],
  ])('a quantity of %s leaves its row out', async (cell, settings) => {
    const file = await workbook(sheet(row('Item', 'Stock'), row('Chair', cell)), settings);
    expect(await planOf(file)).toMatchObject({
      added: [],
      problems: [{ row: 2, causes: [{ kind: 'uncalculated', field: 'quantity' }] }],
    });
  });

  test.each(['Category', 'Location', 'Tags', 'Day rate', 'Expiry', 'Barcode'])(
    'so does one without a result under %s',
    async (heading) => {
      const file = await workbook(sheet(row('Item', heading), row('Chair', UNSAVED)));
      expect((await planOf(file)).problems).toMatchObject([{ causes: [{ kind: 'uncalculated' }] }]);
    },
  );

  test('saved results are read, and a sum that no field needs may have none', async () => {
    const file = await workbook(
      sheet(
        row('Item', 'Qty', 'Category', 'Margin'),
        row('Chair', '<c><f>2-2</f><v>0</v></c>', '<c t="str"><f>""</f><v/></c>', UNSAVED),
        row('Total', UNSAVED),
      ),
    );
    expect(await itemsOf(file)).toMatchObject([{ quantity: 0, category: null, notes: null }]);
  });
});

test('text is read however it is stored', async () => {
  const xml = sheet(
    row(
      '<c t="s"><v>0</v></c><c t="s"><v/></c><c t="b"><v>1</v></c>',
      '<c t="inlineStr"><is><r><t>R&amp;</t></r><r><t><![CDATA[B]]></t></r><rPh><t>ア</t></rPh></is></c>',
      'a_x000A_b _x005F_x000A_',
      'é'.repeat(40_000),
    ),
  );
  const cells = [['Shared', '', 'true', 'R&B', 'a\nb _x000A_', 'é'.repeat(40_000)]];
  expect(await cellsOf(workbook(xml))).toEqual(cells);
  expect(await cellsOf(workbook(` ${xml.replace(/<\/?(?=\w)/g, '$&x:')}`))).toEqual(cells);
});

test.each(['1900', '1904'])(
  'dates that count from %s are told from amounts',
  async (dateSystem) => {
    const cells = new Map([
      ['0,0', { value: new Date('2028-04-03'), style: { numFmt: '[$-409]d\\ mmm\\ yy;@' } }],
      ['0,1', { value: 0.375, style: { numFmt: 'h:mm' } }],
      ['0,2', { value: 45000, style: { numFmt: '[Red]#,##0 "per day"' } }],
    ]);
    const hidden = { name: 'Old', hidden: true, rows: [['Item', 'Qty']] };
    const file = writeXlsx({ dateSystem, sheets: [{ name: 'Stock', rows: [], cells }, hidden] });
    expect(await cellsOf(file)).toEqual([['2028-04-03', '09:00', 45000]]);
  },
);

test('a sheet that is cut short is damaged, and not a shorter list', async () => {
  const file = await workbook(sheet(row('Item'), row('Chair'), row('Table')).slice(0, -40));
  expect(await openFile(file)).toMatchObject({ failure: { kind: 'damagedWorkbook' } });
});
