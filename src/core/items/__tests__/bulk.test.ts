import { placementIn } from '@/core/catalogue/places';
import { getRecord, listLive } from '@/core/data/catalogue';
import { createCrew } from '@/testing/crew';
import { editOn, lendOn } from '@/testing/items';
import { categoriseItems, moveItems, tagItems, undoBulkEdit } from '../bulk';
import { faultsOf } from '../faults';
import { formOf } from '../form';
import { deletedItems, deleteItems, restoreItems } from '../remove';
import { createItem } from '../save';
import {
  addNamed,
  deleteNamed,
  listNamed,
  renameNamed,
  restoreNamed,
  sharedNames,
} from '../taxonomy';

function pair() {
  const phone = createCrew().phone();
  const box = phone.create('container', { name: 'Crate' });
  const chair = phone.must(createItem, {
    title: 'Chair',
    quantity: 5,
    tags: ['Gold', 'Gilt'],
    category: 'Seats',
    qrCode: 'S-1',
    containerId: box.id,
  });
  const vase = phone.must(createItem, { title: 'Vase', quantity: 5, tags: ['Gilt'] });
  const itemIds = [chair.id, vase.id];
  const shown = () => itemIds.map((id) => formOf(phone.db, getRecord(phone.db, 'item', id)!));
  return {
    phone,
    box,
    chair,
    vase,
    itemIds,
    shown,
    gilt: { type: 'tag' as const, id: vase.tagIds[0]! },
  };
}

describe('changing many items', () => {
  it('moves, tags and categorises them, and undoes each alone', () => {
    const { phone, itemIds, shown } = pair();
    const before = shown();
    const to = placementIn(phone.create('location', { name: 'Van', kind: 'unit' }));
    const moved = phone.must(moveItems, { itemIds, to });
    const tagged = phone.must(tagItems, { itemIds, add: ['Gold'], remove: ['Gilt'] });
    const sorted = phone.must(categoriseItems, { itemIds, category: 'Decor' });
    const changed = { place: to, tags: ['Gold'], category: 'Decor' };
    expect(shown()).toMatchObject([changed, changed]);

    phone.must(undoBulkEdit, moved);
    expect(shown()[0]).toMatchObject({ ...changed, place: before[0]!.place });
    phone.must(undoBulkEdit, tagged);
    phone.must(undoBulkEdit, sorted);
    expect(shown()).toEqual(before);
  });

  it('refuses to move them into a deleted place', () => {
    const { phone, itemIds } = pair();
    const gone = phone.create('container', { name: 'Gone' });
    editOn(phone, gone, { deleted: true });
    expect(phone.run(moveItems, { itemIds, to: placementIn(gone) }).ok).toBe(false);
  });
});

describe('deleting items', () => {
  it('refuses one on an open session, naming the borrower, and deletes the others', () => {
    const { phone, chair, vase, itemIds } = pair();
    lendOn(phone, chair, { lend: 1 });
    const inUse = { kind: 'itemInUse', item: chair, borrowers: ['Harbour gala'] };
    expect(phone.run(deleteItems, { itemIds: [chair.id] })).toEqual({ ok: false, failure: inUse });
    expect(phone.must(deleteItems, { itemIds })).toEqual({ deletedIds: [vase.id], kept: [inUse] });
    expect(listLive(phone.db, 'item')).toEqual([chair]);
  });

  it('restores them as they were', () => {
    const { phone, itemIds, shown } = pair();
    const before = shown();
    phone.must(deleteItems, { itemIds });
    expect(phone.must(restoreItems, { itemIds })).toEqual({ lostCode: [], lostPlace: [] });
    expect(listLive(phone.db, 'item')).toHaveLength(2);
    expect(shown()).toEqual(before);
  });

  it('restores one whose code was taken and whose place was deleted, and says so', () => {
    const { phone, box, itemIds, shown } = pair();
    phone.must(deleteItems, { itemIds });
    phone.must(createItem, { title: 'Lamp', quantity: 1, qrCode: 's-1' });
    editOn(phone, box, { deleted: true });
    const chair = [{ title: 'Chair' }];
    expect(phone.must(restoreItems, { itemIds })).toMatchObject({
      lostCode: chair,
      lostPlace: chair,
    });
    expect(shown()[0]).toMatchObject({ qrCode: '', place: placementIn(null) });
  });
});

describe('categories and tags', () => {
  it('refuses a blank name and one that is taken', () => {
    const { phone } = pair();
    expect(phone.run(addNamed, { type: 'tag', name: ' ' })).toMatchObject({
      failure: { kind: 'nameMissing' },
    });
    expect(phone.run(addNamed, { type: 'tag', name: 'GOLD' })).toMatchObject({
      failure: { kind: 'nameTaken' },
    });
  });

  it('merges on renaming to an existing name, in items and in packing lists', () => {
    const { phone, chair, gilt, shown } = pair();
    phone.create('packingList', { name: 'Ball', filter: { categoryIds: [], tagIds: [gilt.id] } });
    phone.must(renameNamed, { ...gilt, name: 'gold' });
    expect(listNamed(phone.db, 'tag')).toMatchObject([{ name: 'Gold' }]);
    expect(shown()).toMatchObject([{ tags: ['Gold'] }, { tags: ['Gold'] }]);
    expect(listLive(phone.db, 'packingList')[0]!.filter.tagIds).toEqual([chair.tagIds[0]]);
  });

  it.each([false, true])('undoes a deletion (name made again meanwhile: %s)', (madeAgain) => {
    const { phone, gilt, shown } = pair();
    phone.must(deleteNamed, gilt);
    expect(shown()).toMatchObject([{ tags: ['Gold'] }, { tags: [] }]);
    if (madeAgain) phone.must(addNamed, { type: 'tag', name: 'Gilt' });
    phone.must(restoreNamed, gilt);
    expect(shown()).toMatchObject([{ tags: ['Gold', 'Gilt'] }, { tags: ['Gilt'] }]);
    expect(listNamed(phone.db, 'tag')).toHaveLength(2);
  });
});

describe('what the item screens show', () => {
  it('ticks only the tags and the category that a whole selection shares', () => {
    const { phone, chair, vase } = pair();
    expect(sharedNames(phone.db, 'tag', [chair, vase])).toEqual(['Gilt']);
    expect(sharedNames(phone.db, 'category', [chair, vase])).toEqual([]);
    expect(sharedNames(phone.db, 'category', [chair])).toEqual(['Seats']);
  });

  it('lists a deleted item until it is restored', () => {
    const { phone, vase } = pair();
    phone.must(deleteItems, { itemIds: [vase.id] });
    expect(deletedItems(phone.db)).toMatchObject([{ title: 'Vase' }]);
    phone.must(restoreItems, { itemIds: [vase.id] });
    expect(deletedItems(phone.db)).toEqual([]);
  });

  it('counts lost units in the condition until it is set back to OK', () => {
    const { phone, chair } = pair();
    lendOn(phone, chair, { lend: 5, missing: 2, broken: 1 });
    expect(faultsOf(phone.db, { ...chair, condition: 'damaged' })).toEqual([
      { condition: 'missing', units: 2 },
      { condition: 'broken', units: 1 },
      { condition: 'damaged', units: 0 },
    ]);
    expect(faultsOf(phone.db, { ...chair, condition: 'ok' })).toEqual([]);
  });
});
