import { fail, ok } from '@/core/result';
import { createCrew } from '@/testing/crew';
import { getRecord, listLive } from '../catalogue';

const edit = (tx, [id, patch, options]) => ok(tx.edit('item', id, patch, options));

test('a command that fails leaves none of its writes behind', () => {
  const phone = createCrew().phone();
  const result = phone.run((tx) => {
    tx.create('item', { title: 'Chair', quantity: 1 });
    expect(listLive(tx.db, 'item')).toHaveLength(1);
    return fail({ kind: 'changedMind' });
  });
  expect(result.ok).toBe(false);
  expect(listLive(phone.db, 'item')).toEqual([]);
});

test('what the server would refuse is never queued', () => {
  const crew = createCrew();
  const member = crew.phone('member');
  const unit = member.create('location', { name: 'Unit', kind: 'unit' });
  const long = member.run((tx) => ok(tx.create('item', { title: 'x'.repeat(121), quantity: 1 })));
  expect(long.failure).toMatchObject({ kind: 'invalid', field: 'title' });
  expect(member.run((tx) => ok(tx.remove('location', unit.id))).failure).toEqual({
    kind: 'forbidden',
  });
  member.sync();
  expect(crew.sent).toHaveLength(1);
});

test('an open editor saves only what was touched, not what a colleague changed meanwhile', () => {
  const phone = createCrew().phone();
  const base = phone.create('item', { title: 'Chair', quantity: 1 });
  phone.must(edit, [base.id, { title: 'Gold chair' }]);
  phone.must(edit, [base.id, { title: 'Chair', notes: 'Wobbly' }, { base }]);
  expect(getRecord(phone.db, 'item', base.id)).toMatchObject({
    title: 'Gold chair',
    notes: 'Wobbly',
  });
});
