import { listLive } from '@/core/data/catalogue';
import { ok } from '@/core/result';
import { searchItems } from '@/core/search/search';
import { createCrew } from '@/testing/crew';
import { readAhead } from '../derived';
import { defineIndex } from '../indexes';

function stocked() {
  const phone = createCrew().phone();
  const draft = (n) => ({ title: `${n % 3 ? 'Chair' : 'Vase'} ${(n * 7) % 3000}`, quantity: 2 });
  phone.must((tx) => ok(Array.from({ length: 3000 }, (_, n) => tx.create('item', draft(n)))));
  return phone;
}

function countedIndex() {
  const add = jest.fn((state, item) => (state.units += item.quantity));
  const remove = (state, item) => (state.units -= item.quantity);
  return { add, index: defineIndex('item', { start: () => ({ units: 0 }), add, remove }) };
}

test('reading ahead builds an index in small slices, and reads each row once', () => {
  const { db } = stocked();
  const { add, index } = countedIndex();
  const answers = [];
  const query = () => answers.push(index(db).units);
  expect(readAhead(query)).toBe(false);
  expect(add).toHaveBeenCalledTimes(512);
  while (!readAhead(query));
  expect(answers).toEqual([6000]);
  expect(add).toHaveBeenCalledTimes(3000);
});

test('a query or an edit between two slices gets the whole answer', () => {
  const phone = stocked();
  const { index } = countedIndex();
  readAhead(() => index(phone.db));
  const [first] = listLive(phone.db, 'item');
  phone.must((tx) => ok(tx.edit('item', first.id, { quantity: 9 })));
  readAhead(() => index(phone.db));
  expect(index(phone.db).units).toBe(6007);
  expect(readAhead(() => index(phone.db))).toBe(true);
});

test('a search that was read ahead finds what a fresh one does', () => {
  const [ahead, fresh] = [stocked().db, stocked().db];
  const query = { text: 'vase 12' };
  while (!readAhead(() => searchItems(ahead, query)));
  expect(searchItems(ahead, query).length).toBeGreaterThan(30);
  expect(searchItems(ahead, query)).toEqual(searchItems(fresh, query));
});
