import { listLive } from '@/core/data/catalogue';
import { ok } from '@/core/result';
import { createCrew, type Phone } from '@/testing/crew';
import { editOn, lendOn } from '@/testing/items';
import { catalogueValues, importOn, planOf, runnerOn } from '@/testing/sheets';
import { stockListCsv } from '@/testing/stockList';
import { carryOutImport, undoImport } from '../run';

const STOCK = [
  'Item,Qty,Category,Tags,Location,Kit,Supplier',
  'Chair 40,200,Seating,Gold; Wedding,Barn / Bay 1 / Floor A,,Acme',
  'Pole,4,,wedding,barn / bay 1,Arch,',
  'Drape,2,,,Barn / Bay 1,ARCH,',
].join('\n');

const itemOn = (phone: Phone, title: string) =>
  listLive(phone.db, 'item').find((item) => item.title === title)!;
const namesOn = (phone: Phone) =>
  (['category', 'tag', 'location', 'container'] as const).flatMap((type) =>
    listLive(phone.db, type).map(
      (record) => `${'kind' in record ? record.kind : type} ${record.name}`,
    ),
  );

describe('importing', () => {
  test('categories, tags, places and kits are made once each, and a title’s number asks nothing', async () => {
    const phone = createCrew().phone('member');
    await importOn(phone, STOCK);
    expect(namesOn(phone)).toEqual([
      'category Seating',
      'tag Gold',
      'tag Wedding',
      'unit Barn',
      'bay Bay 1',
      'zone Floor A',
      'structureKit Arch',
    ]);
    expect(catalogueValues(phone.db)).toMatchObject([
      { title: 'Chair 40', quantity: 200, notes: 'Supplier: Acme' },
      { title: 'Pole', tags: ['Wedding'], container: 'Arch' },
      { title: 'Drape', path: ['Barn', 'Bay 1'], container: 'Arch' },
    ]);
  });

  test('the same file a second time changes nothing, namesakes included', async () => {
    const phone = createCrew().phone();
    const file = `${STOCK}\nVase,1,,,,,\nVase,2,,,Barn,,\nVase,3,,,,,\nClamp,9,,,,Arch,`;
    await importOn(phone, file);
    const again = await planOf(file, phone.db);
    expect(again).toMatchObject({ added: [], updated: [], problems: [] });
    expect(again.unchanged).toHaveLength(7);
  });

  test.each([
    ['corrected', 'White,10 Ivory,x Black,30', 'White,10 Ivory,20 Black,30', [10, 30, 20]],
    ['corrected, with only counts to go by', ',10 ,x ,30', ',10 ,20 ,30', [10, 30, 20]],
    ['sorted and counted again', 'White,10 Black,30', 'Black,29 White,9', [9, 29]],
  ])('namesakes keep their own rows in a file that was %s', async (_, first, second, counts) => {
    const phone = createCrew().phone();
    for (const rows of [first, second]) {
      await importOn(phone, `Item,Colour,Qty ${rows}`.replaceAll(' ', '\nCloth,'));
    }
    expect(catalogueValues(phone.db).map(({ quantity }) => quantity)).toEqual(counts);
  });

  test('a row finds an item whose id another program wrote in capitals', async () => {
    const phone = createCrew().phone();
    const id = '0B0F3C1E-6F0A-4D53-9C58-3F1F6A2F7D11';
    phone.run((tx) => ok(tx.create('item', { title: 'Chair', quantity: 9 }, id)), undefined);
    await importOn(phone, `Item,ID\nGold chair,${id}`);
    expect(catalogueValues(phone.db)).toMatchObject([{ title: 'Gold chair', quantity: 9 }]);
  });

  test('a row finds its item by code, and its empty cells clear nothing', async () => {
    const phone = createCrew().phone();
    phone.create('item', {
      title: 'Chair',
      quantity: 9,
      qrCode: 'C-1',
      notes: 'Gold',
      rentalPrice: 100,
      rentalUnit: 'event',
    });
    await importOn(phone, 'Item,Qty,QR,Notes,Rental price\nGold chair,,C-1,,2');
    expect(catalogueValues(phone.db)).toMatchObject([
      { title: 'Gold chair', quantity: 9, notes: 'Gold', rentalPrice: 200, rentalUnit: 'event' },
    ]);
  });

  test('a namesake with another code or in another place is another item', async () => {
    const phone = createCrew().phone();
    await importOn(phone, 'Item,QR,Location\nRadio,R1,Barn');
    const { added } = await planOf('Item,QR,Location\nRadio,R2,Barn\nRadio,,Van', phone.db);
    expect(added).toHaveLength(2);
  });

  test('a box named without its location is the box of that name', async () => {
    const phone = createCrew().phone();
    await importOn(phone, STOCK);
    await importOn(phone, 'Item,Box\nClamp,arch');
    expect(itemOn(phone, 'Clamp').containerId).toBe(itemOn(phone, 'Pole').containerId);
  });

  test('a count below what is out, and a box’s code, are problems', async () => {
    const phone = createCrew().phone();
    lendOn(phone, phone.create('item', { title: 'Chair', quantity: 200 }), { lend: 180 });
    phone.create('container', { name: 'Crate', qrCode: 'B1' });
    expect((await planOf('Item,Qty,QR\nChair,20,\nVase,1,b1', phone.db)).problems).toMatchObject([
      { causes: [{ kind: 'fewerThanOut', out: 180 }] },
      { causes: [{ kind: 'codeTaken', holder: 'Crate' }] },
    ]);
  });

  test('a code taken between the preview and the import leaves out that row alone', async () => {
    const phone = createCrew().phone();
    const plan = await planOf('Item,QR\nChair,S-1\nVase,S-2', phone.db);
    phone.create('item', { title: 'Lamp', quantity: 1, qrCode: 'S-1' });
    expect(await carryOutImport(runnerOn(phone), plan)).toMatchObject({
      written: [{ after: { title: 'Vase' } }],
      problems: [{ row: 2, causes: [{ kind: 'codeTaken' }] }],
    });
  });

  test('progress is reported for each batch that has been saved', async () => {
    const phone = createCrew().phone();
    const seen: number[][] = [];
    const onProgress = (done: number, total: number) =>
      void seen.push([done, phone.db.item.size, total]);
    await carryOutImport({ run: phone.run, onProgress }, await planOf(stockListCsv(1500)));
    expect(seen).toEqual([0, 1000, 1500].map((done) => [done, done, 1500]));
  });
});

describe('undoing', () => {
  test('it puts back what changed and removes what was made, on every phone', async () => {
    const crew = createCrew();
    const [office, van] = [crew.phone(), crew.phone()];
    await importOn(office, 'Item,Qty,Tags,Location,QR\nPole,9,Steel,Shed,P1');
    const before = { items: catalogueValues(office.db), names: namesOn(office) };
    const imported = await importOn(
      office,
      'Item,Qty,Tags,Location,Box,QR,Condition\nLong pole,4,Arch,Barn / Bay 1,Tube,P1,damaged\nVase,1,Glass,Barn,,,',
    );
    crew.syncAll();
    expect(await undoImport(runnerOn(office), imported)).toEqual({ itemsKept: 0, placesKept: 0 });
    crew.syncAll();
    expect({ items: catalogueValues(van.db), names: namesOn(van) }).toEqual(before);
  });

  test('work done since the import is kept', async () => {
    const phone = createCrew().phone();
    const vase = phone.create('item', { title: 'Vase', quantity: 5 });
    const imported = await importOn(
      phone,
      'Item,Qty,Notes\nVase,6,Tall\nChair,9,\nPole,4,\nDrape,2,',
    );
    editOn(phone, vase, { notes: 'Chipped' });
    editOn(phone, itemOn(phone, 'Pole'), { parLevel: 2 });
    lendOn(phone, itemOn(phone, 'Chair'), { lend: 3 });
    expect(await undoImport(runnerOn(phone), imported)).toMatchObject({ itemsKept: 2 });
    expect(catalogueValues(phone.db)).toMatchObject([
      { title: 'Vase', quantity: 5, notes: 'Chipped' },
      { title: 'Chair' },
      { title: 'Pole' },
    ]);
  });

  test('an item that has been put on a packing list stays', async () => {
    const phone = createCrew().phone();
    const imported = await importOn(phone, 'Item,Qty\nVase,6\nChair,9');
    const list = phone.create('packingList', { name: 'Van' });
    phone.create('packingRow', { listId: list.id, itemId: itemOn(phone, 'Vase').id, qtyNeeded: 2 });
    await undoImport(runnerOn(phone), imported);
    expect(catalogueValues(phone.db)).toMatchObject([{ title: 'Vase' }]);
  });

  test('a member’s undo leaves the places, which only an admin may delete', async () => {
    const phone = createCrew().phone('member');
    const undone = await undoImport(runnerOn(phone), await importOn(phone, STOCK));
    expect(undone).toEqual({ itemsKept: 0, placesKept: 4 });
    expect(catalogueValues(phone.db)).toEqual([]);
  });
});
