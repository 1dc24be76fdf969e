import { zipSync } from 'fflate';
import { limits } from '@/core/limits';
import { unwrap } from '@/testing/crew';
import { itemsOf, openFile, planOf, rowsIn } from '@/testing/sheets';

const CLEAN = 'Item,Qty,Cost\nCafé chair,40,4.50\nTotal station,1,900\n';

describe('text files as people save them', () => {
  test.each<[string, string | Uint8Array]>([
    ['Windows-1252', Buffer.from(CLEAN.replace('900', '900 \x80'), 'latin1')],
    ['UTF-8 with a byte order mark', `\ufeff${CLEAN}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['a stray NUL', CLEAN.replace('chair', 'chair\0')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['semicolons and decimal commas', `sep=;\n${CLEAN.replaceAll(',', ';').replace('.', ',')}`],
    ['spaces around cells', CLEAN.replaceAll(',', ' , ')],
    ['a title above the header', `Stock list, spring 2027\nLocation,Barn\n\n${CLEAN}`],
    ['a row of units and a rule', CLEAN.replace('\n', '\n,pcs,(EUR)\n-----,---,----\n')],
    ['numbers with exponents', CLEAN.replace('40,4.50', '4E+01,4.500E+00')],
    ['empty rows and columns', CLEAN.replaceAll('\n', ',,\n,,,,\n\n')],
    ['a totals row and a footnote', `${CLEAN}TOTAL:,41,904.50\n\nPrinted on 4 January`],
    ['the header again on a new page', CLEAN.replace('Total', 'Item,Qty,Cost\nTotal')],
    [
      'the header again in another order',
      CLEAN.replace(/Total.*/, 'Item,Cost,Qty\nTotal station,900,1'),
    ],
  ])('%s', async (_, file) => {
    expect(await itemsOf(file)).toMatchObject([
      { title: 'Café chair', quantity: 40, unitCost: 450, notes: null },
      { title: 'Total station', quantity: 1, unitCost: 90000, notes: null },
    ]);
  });

  test('a TSV file that quotes nothing keeps its quotation marks', async () => {
    expect(await itemsOf('Item\tLocation\n"Love" sign\tVan w/ trailer\nVase\t')).toMatchObject([
      { title: '"Love" sign', path: ['Van w/ trailer'] },
      { title: 'Vase' },
    ]);
  });

  test('rows are numbered as the spreadsheet shows them', async () => {
    const file = 'Stock\n\nItem,Qty,Notes\n60" table,2,"Two\nlines"\nChair,many,\nTotal,2,';
    expect(await planOf(file)).toMatchObject({
      added: [{ row: 4, values: { title: '60" table', notes: 'Two\nlines' } }],
      problems: [{ row: 5 }],
    });
    expect(unwrap(await openFile(file))[0].passedOver).toEqual([6]);
  });
});

describe('what cannot be imported', () => {
  test.each<[string, string | Uint8Array]>([
    ['emptyFile', ''],
    ['emptyFile', '\n \n'],
    ['notASpreadsheet', '%PDF-1.7\n'],
    ['notASpreadsheet', Buffer.from('ffd8ffe000104a464946', 'hex')],
    ['notASpreadsheet', '{"items": [{"title": "Chair", "quantity": 4}]}'],
    ['oldOrLocked', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['damagedWorkbook', zipSync({ 'word/document.xml': new Uint8Array(4) })],
    ['damagedWorkbook', 'PK\x03\x04 cut short'],
    ['tooManyColumns', `Item${',x'.repeat(limits.importColumns)}`],
  ])('%s (%#)', async (kind, file) => {
    expect(await openFile(file)).toMatchObject({ failure: { kind } });
  });

  test('an unclosed quote names its row, instead of swallowing the rows after it', async () => {
    expect(await openFile('Item,Qty\nChair,4\n"Table,2\nVase,9')).toMatchObject({
      failure: { kind: 'strayQuote', row: 3 },
    });
  });

  test('the row limit is exact', async () => {
    const file = `Item\n${'Chair\n'.repeat(limits.importRows)}`;
    expect((await openFile(file)).ok).toBe(true);
    expect(await openFile(`${file}Chair`)).toMatchObject({ failure: { kind: 'tooManyRows' } });
  });

  test.each([
    ['noTitleColumn', 'Name,E-mail,Phone\nAda,ada@example.com,555'],
    ['noTitleColumn', 'Date,Description,Amount,Balance\n2027-01-04,Fuel,-40.10,912.55'],

    ['noTitleColumn', 'Dear team,\nthe van leaves at six.'],
    ['noRows', 'Item,Qty\n'],
  ])('%s: %j', async (kind, file) => {
    expect(await rowsIn(file)).toMatchObject({ failure: { kind } });
  });
});
