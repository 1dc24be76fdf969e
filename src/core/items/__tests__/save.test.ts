import { getLive, listLive } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { createCrew, type Phone } from '@/testing/crew';
import { editOn, lendOn } from '@/testing/items';
import { blankForm, copyForm, formOf, nextForm, type ItemForm } from '../form';
import { awaitsQuantity, numberInTitle, withTitle } from '../quantityRule';
import { createItem, saveItemForm } from '../save';

function openEditor(phone: Phone, { id }: Item) {
  const item = getLive(phone.db, 'item', id)!;
  const opened = { item, form: formOf(phone.db, item) };
  return (edits: Partial<ItemForm>) =>
    phone.run(saveItemForm, { opened, form: { ...opened.form, ...edits } });
}

const refusal = (problems: object) => ({ ok: false, failure: { kind: 'badForm', problems } });

describe('the quantity rule', () => {
  it.each([
    ['Chair 40', 40],
    ['6ft table x 12', 6],
    ['1,200 napkins', 1200],
    ['Cable 2,5 m', 2],
    ['Bond 007', 7],
    ['Serial 4006381333931', null],
    ['Chair', null],
  ])('offers for "%s" the quantity %s', (title, number) => {
    expect(numberInTitle(title)).toBe(number);
  });

  it('refuses a numbered title until a quantity is chosen, even the default one', () => {
    const phone = createCrew().phone();
    const form = blankForm({ title: 'Chair 40' });
    expect(phone.run(saveItemForm, { form })).toEqual(
      refusal({ quantity: { kind: 'quantityNotChosen' } }),
    );
    expect(phone.must(saveItemForm, { form: { ...form, quantityChosen: true } }).quantity).toBe(1);
  });

  it('asks nothing on a later edit, unless the number changes', () => {
    const phone = createCrew().phone();
    const save = openEditor(phone, phone.create('item', { title: 'Chair 40', quantity: 40 }));
    expect(save({ notes: 'Stack by ten' }).ok).toBe(true);
    expect(save({ title: 'Gold chair 40' }).ok).toBe(true);
    expect(save({ title: 'Chair 50' }).ok).toBe(false);
  });

  it('asks again when the number that was chosen is retyped', () => {
    const chosen = blankForm({ title: 'Chair 4', quantity: '4', quantityChosen: true });
    expect(awaitsQuantity(withTitle(chosen, 'Chair 40'))).toBe(true);
    expect(awaitsQuantity(withTitle(chosen, 'Chair 4 gold'))).toBe(false);
    expect(awaitsQuantity(withTitle({ ...chosen, quantity: '12' }, 'Chair 40'))).toBe(false);
  });
});

describe('saving the editor', () => {
  it('reads values as people type them', () => {
    const phone = createCrew().phone();
    const typed = {
      title: ' Gold   chair ',
      quantity: '1 200',
      rentalPrice: '4,50',
      unitCost: '$45',
    };
    const form = blankForm({ ...typed, tags: ['Gold', 'gold '], qrCode: ' S-1\n' });
    expect(phone.must(saveItemForm, { form })).toMatchObject({
      title: 'Gold chair',
      quantity: 1200,
      rentalPrice: 450,
      rentalUnit: 'day',
      unitCost: 4500,
      parLevel: null,
      qrCode: 'S-1',
      tagIds: [expect.any(String)],
    });
  });

  it('names every bad field at once, and makes nothing', () => {
    const phone = createCrew().phone();
    const holder = phone.create('container', { name: 'Crate', qrCode: 'S-1' });
    const form = blankForm({
      quantity: '2.5',
      parLevel: '-1',
      unitCost: 'lots',
      qrCode: 's-1',
      tags: ['New'],
    });
    expect(phone.run(saveItemForm, { form })).toEqual(
      refusal({
        title: { kind: 'required' },
        quantity: { kind: 'tooManyDecimals' },
        parLevel: { kind: 'negativeNumber' },
        unitCost: { kind: 'notANumber' },
        qrCode: { kind: 'duplicateCode', holder },
      }),
    );
    expect(listLive(phone.db, 'tag')).toEqual([]);
  });

  it('writes only the touched field, though a colleague changed others meanwhile', () => {
    const crew = createCrew();
    const phone = crew.phone();
    const box = phone.create('container', { name: 'Crate' });
    const draft = {
      title: 'Chair',
      quantity: 9,
      category: 'Seats',
      tags: ['Gold'],
      rentalPrice: 100,
    };
    const item = phone.must(createItem, draft);
    const save = openEditor(phone, item);
    editOn(phone, item, { containerId: box.id, quantity: 3, rentalPrice: 250 });
    editOn(phone, { type: 'category', id: item.categoryId! }, { name: 'Seating' });
    editOn(phone, { type: 'tag', id: item.tagIds[0]! }, { name: 'Gilt' });
    phone.sync();
    const before = crew.sent.length;
    save({ notes: 'Wipe down' });
    phone.sync();
    expect(crew.sent.slice(before).map(({ fields }) => fields)).toEqual([{ notes: 'Wipe down' }]);
  });

  it('takes a typed quantity as a count of all units, those out included', () => {
    const phone = createCrew().phone();
    const item = phone.create('item', { title: 'Chair', quantity: 200 });
    lendOn(phone, item, { lend: 182, missing: 2 });
    const save = openEditor(phone, item);
    expect(save({ quantity: '18' })).toEqual(
      refusal({ quantity: { kind: 'fewerThanOut', out: 180 } }),
    );
    save({ quantity: '200' });
    expect(stockOf(phone.db, getLive(phone.db, 'item', item.id)!)).toMatchObject({
      quantity: 200,
      available: 20,
    });
  });

  it('clears fields, swaps tags and records a change of condition', () => {
    const phone = createCrew().phone();
    const draft = { qrCode: 'S-1', rentalPrice: 100, category: 'Seats', tags: ['Gold', 'Oak'] };
    const item = phone.must(createItem, { title: 'Chair', quantity: 9, ...draft });
    const edits = { qrCode: '', rentalPrice: '', category: '', tags: ['Oak', 'Worn'] };
    openEditor(phone, item)({ ...edits, condition: 'damaged' });
    expect(formOf(phone.db, getLive(phone.db, 'item', item.id)!)).toMatchObject(edits);
    expect(listLive(phone.db, 'conditionEvent')).toMatchObject([{ from: 'ok', to: 'damaged' }]);
  });

  it('duplicates without the code, and starts the next item in the same place and category', () => {
    const phone = createCrew().phone();
    const containerId = phone.create('container', { name: 'Crate' }).id;
    const draft = { title: 'Chair', quantity: 9, qrCode: 'S-1', category: 'Seats', containerId };
    const item = phone.must(createItem, draft);
    const form = copyForm(phone.db, item);
    expect(phone.must(saveItemForm, { form })).toMatchObject({
      title: 'Chair',
      qrCode: null,
      containerId,
    });
    expect(nextForm(form)).toEqual(blankForm({ category: 'Seats', place: form.place }));
  });
});
