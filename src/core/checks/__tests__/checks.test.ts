import { derivedId } from '@/core/ids';
import { ok } from '@/core/result';
import { createCrew } from '@/testing/crew';
import { lendOn } from '@/testing/items';
import { expiringItems } from '../expiry';
import { recordCount, shortages } from '../restock';
import { warningCounts } from '../warningCounts';

const NOON_4_JANUARY = Date.UTC(2027, 0, 4, 12);

describe('restock', () => {
  it('lists an item below its par level until it is counted up to it', () => {
    const phone = createCrew().phone();
    const tape = phone.create('item', { title: 'Tape', quantity: 3, parLevel: 5 });
    phone.create('item', { title: 'Vase', quantity: 0 });
    expect(shortages(phone.db)).toMatchObject([{ item: tape, shortfall: 2, toBuy: 2 }]);
    phone.must(recordCount, { itemId: tape.id, quantity: 5 });
    expect(shortages(phone.db)).toEqual([]);
  });

  it('refuses a count of the shelf alone while more than that is out', () => {
    const phone = createCrew().phone();
    const chair = phone.create('item', { title: 'Chair', quantity: 200, parLevel: 50 });
    lendOn(phone, chair, { lend: 180 });
    expect(phone.run(recordCount, { itemId: chair.id, quantity: 20 })).toMatchObject({
      failure: { kind: 'fewerThanOut', out: 180 },
    });
  });

  it('tells stock that is out from stock that has to be bought', () => {
    const phone = createCrew().phone();
    const { id: itemId } = phone.create('item', { title: 'Chair', quantity: 10, parLevel: 8 });
    const line = { sessionId: derivedId('s'), lineId: derivedId('l'), itemId, at: 1 };
    expect(shortages(phone.db)).toEqual([]);
    phone.create('movement', { ...line, kind: 'lend', qty: 6 });
    expect(shortages(phone.db)).toMatchObject([{ shortfall: 4, out: 6, toBuy: 0 }]);
    phone.create('movement', { ...line, kind: 'missing', qty: 3 });
    expect(shortages(phone.db)).toMatchObject([{ shortfall: 4, out: 3, toBuy: 1 }]);
  });
});

describe('warnings', () => {
  it('follow the window and the low-stock switch of the organisation', () => {
    const phone = createCrew().phone();
    const { id } = phone.create('organisation', { name: 'Oak Events' });
    phone.create('item', { title: 'Petals', quantity: 1, expiryDate: '2027-01-18' });
    phone.create('item', { title: 'Gel', quantity: 1, expiryDate: '2027-01-19' });
    phone.create('item', { title: 'Syrup', quantity: 1, expiryDate: '2026-12-31', parLevel: 2 });
    expect(warningCounts(phone.db, NOON_4_JANUARY)).toEqual({ expiry: 2, restock: 1 });
    const titles = expiringItems(phone.db, '2027-01-18').map(({ title }) => title);
    expect(titles).toEqual(['Syrup', 'Petals']);

    const settings = { expiryWarnDays: 0, lowStockWarn: false };
    phone.must((tx) => ok(tx.edit('organisation', id, settings)), undefined);
    expect(warningCounts(phone.db, NOON_4_JANUARY)).toEqual({ expiry: 1, restock: 0 });
  });

  it('drop an item that is deleted', () => {
    const phone = createCrew().phone();
    const draft = { title: 'Syrup', quantity: 1, expiryDate: '2026-12-31', parLevel: 2 };
    const { id } = phone.create('item', draft);
    expect(warningCounts(phone.db, NOON_4_JANUARY)).toEqual({ expiry: 1, restock: 1 });
    phone.must((tx) => ok(tx.remove('item', id)), undefined);
    expect(warningCounts(phone.db, NOON_4_JANUARY)).toEqual({ expiry: 0, restock: 0 });
  });
});
