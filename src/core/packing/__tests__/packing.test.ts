import { ok } from '@/core/result';
import { createCrew, type Phone } from '@/testing/crew';
import { addByFilter } from '../filter';
import { savePackingList, setPackingListDeleted } from '../lists';
import {
  addPackingRows,
  packingLines,
  packingProgress,
  packingRowId,
  setPacked,
  setPackingRowsDeleted,
  setQtyNeeded,
} from '../rows';
import { packScanned, undoPackedScan } from '../scan';

function wedding() {
  const crew = createCrew();
  const ours = crew.phone('member');
  const listId = ours.must(savePackingList, { name: 'Ceremony', eventLabel: 'Oak Barn' }).id;
  const chair = ours.create('item', { title: 'Chair', quantity: 80 });
  const vase = ours.create('item', { title: 'Vase', quantity: 10 });
  ours.sync();
  type Ref = { id: string };
  const rowId = (item: Ref) => packingRowId(listId, item.id);
  return {
    crew,
    ours,
    theirs: crew.phone('member'),
    listId,
    chair,
    vase,
    rowId,
    add: (phone: Phone, ...items: Ref[]) =>
      phone.must(addPackingRows, { listId, items: items.map(({ id }) => ({ itemId: id })) }),
    tick: (phone: Phone, item: Ref, packed = true) =>
      phone.must(setPacked, { rowId: rowId(item), packed }),
    lines: (phone: Phone) =>
      packingLines(phone.db, listId).map(({ item, row }) => [
        item.title,
        row.qtyNeeded,
        row.packed,
      ]),
  };
}

describe('two crews on one list', () => {
  it('end with one row per item, and both ticks, after working offline', () => {
    const { crew, ours, theirs, chair, vase, rowId, add, tick, lines } = wedding();
    add(ours, chair, vase);
    ours.must(setQtyNeeded, { rowId: rowId(chair), qtyNeeded: 60 });
    tick(ours, chair);
    add(theirs, chair, vase);
    tick(theirs, vase);
    crew.syncAll();
    expect(lines(ours)).toEqual([
      ['Chair', 60, true],
      ['Vase', 1, true],
    ]);
    expect(lines(theirs)).toEqual(lines(ours));
  });

  it('both see a row that one of them unticked', () => {
    const { crew, ours, theirs, chair, add, tick, lines } = wedding();
    add(ours, chair);
    tick(ours, chair);
    crew.syncAll();
    tick(theirs, chair, false);
    crew.syncAll();
    expect(lines(ours)).toEqual([['Chair', 1, false]]);
  });

  it('see a row unticked when the office raises its quantity after it was packed offline', () => {
    const { crew, ours, theirs, chair, rowId, add, tick, lines } = wedding();
    add(ours, chair);
    crew.syncAll();
    tick(theirs, chair);
    ours.must(setQtyNeeded, { rowId: rowId(chair), qtyNeeded: 70 });
    crew.syncAll();
    expect(lines(theirs)).toEqual([['Chair', 70, false]]);
  });
});

describe('building a list', () => {
  it('adds by category or tag, leaving rows that are there already as they are', () => {
    const { ours, listId, add, tick, lines } = wedding();
    const linen = ours.create('category', { name: 'Linen' });
    const gold = ours.create('tag', { name: 'Gold' });
    const napkin = ours.create('item', { title: 'Napkin', quantity: 90, categoryId: linen.id });
    ours.create('item', { title: 'Runner', quantity: 12, categoryId: linen.id });
    ours.create('item', { title: 'Charger', quantity: 100, tagIds: [gold.id] });
    add(ours, napkin);
    tick(ours, napkin);
    const filter = { categoryIds: [linen.id], tagIds: [gold.id] };
    ours.must(addByFilter, { listId, filter, amount: 'all' });
    expect(lines(ours)).toEqual([
      ['Charger', 100, false],
      ['Napkin', 1, true],
      ['Runner', 12, false],
    ]);
  });

  it('starts a row afresh when a removed item is added again', () => {
    const { ours, chair, rowId, add, tick, lines } = wedding();
    add(ours, chair);
    tick(ours, chair);
    ours.must(setPackingRowsDeleted, { rowIds: [rowId(chair)], deleted: true });
    add(ours, chair);
    expect(lines(ours)).toEqual([['Chair', 1, false]]);
  });

  it('leaves deleted items out of the total', () => {
    const { ours, listId, chair, vase, add, tick } = wedding();
    add(ours, chair, vase);
    tick(ours, chair);
    ours.must((tx) => ok(tx.remove('item', vase.id)), undefined);
    expect(packingProgress(ours.db, listId)).toEqual({ packed: 1, total: 1 });
  });

  it('refuses a blank name, a quantity of 0 and rows for a deleted list', () => {
    const { ours, listId, chair, rowId, add } = wedding();
    add(ours, chair);
    expect(ours.run(savePackingList, { name: ' ' }).ok).toBe(false);
    expect(ours.run(setQtyNeeded, { rowId: rowId(chair), qtyNeeded: 0 }).ok).toBe(false);
    ours.must(setPackingListDeleted, { id: listId, deleted: true });
    expect(ours.run(packScanned, { listId, found: chair }).ok).toBe(false);
  });
});

describe('scanning', () => {
  it('adds and ticks an item, and a second scan never unticks it', () => {
    const { ours, listId, chair, lines } = wedding();
    expect(ours.must(packScanned, { listId, found: chair }).tickedIds).toHaveLength(1);
    expect(ours.must(packScanned, { listId, found: chair }).tickedIds).toHaveLength(0);
    expect(lines(ours)).toEqual([['Chair', 1, true]]);
  });

  it('ticks what is in a box, and an undo puts the list back', () => {
    const { ours, listId, add, lines } = wedding();
    const crate = ours.create('container', { name: 'Crate' });
    const containerId = crate.id;
    add(ours, ours.create('item', { title: 'Candle', quantity: 30, containerId }));
    ours.create('item', { title: 'Lighter', quantity: 2, containerId });
    ours.create('item', { title: 'Wick', quantity: 0, containerId });
    const scan = ours.must(packScanned, { listId, found: crate });
    expect(lines(ours)).toEqual([
      ['Candle', 1, true],
      ['Lighter', 2, true],
    ]);
    ours.must(undoPackedScan, scan);
    expect(lines(ours)).toEqual([['Candle', 1, false]]);
  });
});
