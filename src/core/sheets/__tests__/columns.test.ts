import { unwrap } from '@/testing/crew';
import { itemsOf, openFile, rowsIn } from '@/testing/sheets';
import { matchColumns } from '../columns';
import { readRows } from '../reading';
import { tableOf } from '../table';

const targetsOf = async (file: string) => matchColumns(unwrap(await openFile(file))[0]);

describe('other apps’ exports', () => {
  test.each([
    'Name,QTY,Min Amount,Location,Asset Tag,Purchase Cost',
    'Item Name,Quantity,Min Amount,Location,Asset Tag,Cost',
    'Asset Name,Quantity,Min Amount,Location,Asset Tag,Cost',
    'Model,Quantity,Min Amount,Location,Asset Tag,Cost',
  ])('Snipe-IT: %s', async (header) => {
    expect(await itemsOf(`${header}\nRadio,,2,Depot,A-7,80.00`)).toMatchObject([
      { title: 'Radio', quantity: 1, parLevel: 2, path: ['Depot'], qrCode: 'A-7', unitCost: 8000 },
    ]);
  });

  test('Snipe-IT: the model stands in for a missing name', async () => {
    expect(await itemsOf('Model,Asset Name\nSM58,Lead mic\nSM57,')).toMatchObject([
      { title: 'Lead mic', notes: 'Model: SM58' },
      { title: 'SM57', notes: null },
    ]);
  });

  test.each(['HB.tags', 'HB.labels'])('Homebox, with %s', async (tags) => {
    const header = `HB.name,HB.quantity,HB.location,${tags},HB.asset_id,HB.purchase_price`;
    expect(
      await itemsOf(`${header}\nVase,6,Barn /Loft/ Top,Glass ; Tall,000-014,9.5`),
    ).toMatchObject([
      {
        title: 'Vase',
        quantity: 6,
        path: ['Barn', 'Loft', 'Top'],
        tags: ['Glass', 'Tall'],
        qrCode: '000-014',
        unitCost: 950,
      },
    ]);
  });

  test.each(['title', 'Name'])('Shelf.nu, with %s', async (title) => {
    const file = [
      `${title},quantity,minQuantity,location,kit,tags,barcode_Code128,qrId,valuation`,
      'Pole,4,2,Depot,Arch,"Steel, Long",P1,q9,30',
      'Drape,2,,Depot,Arch,,"D1,D2",,',
    ].join('\n');
    expect(await itemsOf(file)).toMatchObject([
      {
        title: 'Pole',
        quantity: 4,
        parLevel: 2,
        path: ['Depot'],
        container: 'Arch',
        tags: ['Steel', 'Long'],
        qrCode: 'q9',
        unitCost: 3000,
        notes: 'barcode_Code128: P1',
      },
      { qrCode: 'D1', notes: 'barcode_Code128: D1,D2' },
    ]);
  });

  test('Sortly: folders are passed over, Price is asked about, and deep folders go into notes', async () => {
    const levels = [1, 2, 3, 4].map((level) => `Subfolder-level${level}`);
    const file = [
      `Entry Name,Entry Type,SID,Quantity,Min Level,Price,Tags,Primary Folder,${levels},Barcode/QR1-Data`,
      'Depot,Folder,S1,,,,,,,,,,',
      'Runner,Item,S2,30,10,7,"Linen, Sage",Depot,Left,Top,Back,Corner,R-1',
    ].join('\n');
    expect(await rowsIn(file)).toMatchObject({ failure: { questions: [{ kind: 'price' }] } });
    expect(await itemsOf(file, { price: 'unitCost' })).toMatchObject([
      {
        title: 'Runner',
        quantity: 30,
        parLevel: 10,
        unitCost: 700,
        tags: ['Linen', 'Sage'],
        path: ['Depot', 'Left', 'Top'],
        qrCode: 'R-1',
        notes: 'Location: Depot / Left / Top / Back / Corner\nEntry Type: Item\nSID: S2',
      },
    ]);
  });
});

test.each([
  [
    'ITEM_NAME, qty. ,Unit cost (€),expiryDate\nA,1,2,',
    ['title', 'quantity', 'unitCost', 'expiryDate'],
  ],
  ['Item,Description,Qty\n1,Chair,4', ['extra', 'title', 'quantity']],
  ['Item,Description\nChair,Gold', ['title', 'notes']],
  ['Item,Available,Quantity\nChair,3,4', ['title', 'extra', 'quantity']],
  ['Item,Amount,Status,ID\nChair,12.50,Deployed,17', ['title', 'extra', 'extra', 'extra']],
  ['Item,SKU\nChair,C\nChair,C', ['title', 'extra']],
  ['Item #,Inventory Item,Box #\nA-1,Arch,4', ['extra', 'title', 'container']],
  ['Item,Qty (out),Qty (owned)\nArch,2,30', ['title', 'extra', 'quantity']],
  ['Item,Quantity (damaged),Quantity (total)\nArch,2,30', ['title', 'extra', 'quantity']],
  ['Item,Cost (total),Rate (per week)\nArch,900,300', ['title', 'extra', 'extra']],
  ['Item,Cost (per day),Price (purchase)\nArch,90,300', ['title', 'price', 'unitCost']],
  ['Item,Stock on hand,Hire price ex VAT\nArch,2,90', ['title', 'quantity', 'rentalPrice']],
  ['Item,Total,Out,Available\nArch,20,5,15', ['title', 'quantity', 'extra', 'extra']],
  ['Item,Available,Cost,Total\nArch,2,5,10', ['title', 'quantity', 'unitCost', 'extra']],
  ['Item,Unit\nTape,rolls', ['title', 'extra']],
  ['Item,Shelf,Bay,Unit\nTape,A,2,North', ['title', 'shelf', 'bay', 'unit']],
])('the columns of %j are matched by heading and content', async (file, targets) => {
  expect(await targetsOf(file)).toEqual(targets);
});

test('unmatched columns follow the notes, unless they are left out', async () => {
  const file = 'Item,Colour,Notes\nChair,Gold,Stack by ten';
  expect(await itemsOf(file)).toMatchObject([{ notes: 'Stack by ten\nColour: Gold' }]);
  const [table] = unwrap(await openFile(file));
  const rows = readRows(table, [{ target: 'title' }, { target: 'skip' }, { target: 'tags' }]);
  expect(unwrap(rows)).toMatchObject([{ extras: [], values: { tags: ['Stack by ten'] } }]);
});

test('a file without headings can be matched by hand, and keeps its first row', async () => {
  const [{ grid }] = unwrap(await openFile('Chair;40\nBox;4'));
  const rows = readRows(tableOf(grid, { hasHeader: false }), [
    { target: 'title' },
    { target: 'quantity' },
  ]);
  expect(unwrap(rows).map(({ values }) => values)).toEqual([
    { title: 'Chair', quantity: 40 },
    { title: 'Box', quantity: 4 },
  ]);
});
