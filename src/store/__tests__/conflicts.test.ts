import { assignCode } from '@/core/catalogue/codes';
import { tagItems } from '@/core/items/bulk';
import { deleteItems } from '@/core/items/remove';
import { rowsOf } from '@/core/data/table';
import { lend } from '@/core/lending/lend';
import { startSession } from '@/core/lending/lifecycle';
import { updatedAt } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { deletePlace } from '@/core/storage/places';
import { refusalDiscarded } from '../actions';
import { DAY, MINUTE, openRig, pass, SECOND, skip } from './rig';

const openSession = (phone) =>
  phone.must(startSession, { borrowerName: 'Gala', startAt: Date.now(), dueAt: Date.now() + DAY })
    .id;

test('notes edited on one phone and a move made on another both hold', async () => {
  const { ana, ben, apart } = await openRig();
  const chair = ana.addItem('Chair');
  const box = ana.create('container', { name: 'Box' });
  await apart(() => {
    ana.edit(chair, { notes: 'Wobbly' });
    ben.edit(chair, { containerId: box.id });
  });
  expect(ana.read(chair)).toMatchObject({ notes: 'Wobbly', containerId: box.id });
  expect(ben.read(chair)).toEqual(ana.read(chair));
});

test('a photo and a tag from each of two offline phones make two of each', async () => {
  const { ana, ben, apart } = await openRig();
  const chair = ana.addItem('Chair');
  await apart(async () => {
    for (const [name, phone] of Object.entries({ gold: ana, velvet: ben })) {
      phone.edit(chair, { photoIds: [await phone.stage(name)] });
      phone.must(tagItems, { itemIds: [chair.id], add: [name] });
    }
  });
  expect(ana.read(chair).photoIds).toHaveLength(2);
  expect(ana.read(chair).tagIds).toHaveLength(2);
  expect(ben.read(chair)).toEqual(ana.read(chair));
});

test("Saturday's edit, pushed on Monday, reaches a phone that last pulled on Sunday", async () => {
  const { ana, ben } = await openRig();
  const chair = ana.addItem('Chair');
  await pass();
  await ana.setOnline(false);
  ana.edit(chair, { notes: 'Saturday' });
  skip(DAY);
  ben.addItem('Sunday');
  await pass();
  skip(DAY);
  await ana.setOnline(true);
  expect(ben.read(chair).notes).toBe('Saturday');
});

test('a correction beats the earlier edit of a phone whose clock is a year fast', async () => {
  const { ana, ben } = await openRig();
  const chair = ana.addItem('Chair');
  await pass();
  await ben.setOnline(false);
  ben.host.now = () => Date.now() + 365 * DAY;
  await ben.restart();
  ben.edit(chair, { title: 'Chiar' });
  await ben.setOnline(true);
  expect(ana.read(chair).title).toBe('Chiar');

  ana.edit(chair, { title: 'Gold chair' });
  await pass();
  expect([ana.titles(), ben.titles()]).toEqual([['Gold chair'], ['Gold chair']]);

  ben.edit(chair, { title: 'Gilt chair' });
  await pass();
  expect(ana.read(chair).title).toBe('Gilt chair');
  expect(updatedAt(ana.read(chair))).toBeLessThanOrEqual(Date.now());
});

test('a phone whose clock is a year slow can still correct what it has seen', async () => {
  const { ana, ben } = await openRig();
  const chair = ana.addItem('Chair');
  ana.edit(chair, { title: 'Chiar' });
  await pass();
  await ben.setOnline(false);
  ben.host.now = () => Date.now() - 365 * DAY;
  await ben.restart();
  ben.edit(chair, { title: 'Gold chair' });
  await ben.setOnline(true);
  expect(ana.titles()).toEqual(['Gold chair']);
});

test('a zero, a cleared code and an unticked row reach the other phone', async () => {
  const { ana, ben } = await openRig();
  const chair = ana.addItem('Chair', { quantity: 8, qrCode: 'C-1' });
  const list = ana.create('packingList', { name: 'Van' });
  const row = ana.create('packingRow', { listId: list.id, itemId: chair.id, packed: true });
  await pass();
  expect(ben.read(row).packed).toBe(true);
  ana.edit(chair, { quantity: 0, qrCode: null });
  ana.edit(row, { packed: false });
  await ben.restart();
  expect(ben.read(chair)).toMatchObject({ quantity: 0, qrCode: null });
  expect(ben.read(row).packed).toBe(false);
});

test('a lend that is pushed ten times is one lend', async () => {
  const { ana, ben } = await openRig();
  const chair = ana.addItem('Chair', { quantity: 50 });
  await pass();
  ben.network = (path, send) =>
    path === '/sync/push' ? send().then(() => Promise.reject(new Error('Reply lost'))) : send();
  ben.must(lend, { sessionId: openSession(ben), itemId: chair.id, qty: 3 });
  while (ben.callsTo('/sync/push').length < 9) await ben.workspace.syncNow();
  ben.mendNetwork();
  await ben.setOnline(true);
  expect(ben.callsTo('/sync/push')).toHaveLength(10);
  expect(ana.list('movement')).toHaveLength(1);
  expect(stockOf(ana.data.db, chair).out).toBe(3);
});

test('20 offline scans outlast a kill and six failed pushes, and show as unsent till then', async () => {
  const { server, ana, ben } = await openRig();
  const chair = ana.addItem('Chair', { quantity: 50 });
  const sessionId = openSession(ana);
  await pass();
  await ben.setOnline(false);
  const scans = Array.from({ length: 20 }, () =>
    ben.must(lend, { sessionId, itemId: chair.id, qty: 1 }),
  );
  const unsent = () => rowsOf(ben.data.queue).filter(({ type }) => type === 'movement').length;
  await ben.restart();

  server.fail('/sync/push');
  await ben.setOnline(true);
  while (ben.callsTo('/sync/push').length < 6) await pass(SECOND);
  expect([unsent(), ben.light()]).toEqual([20, 'amber']);
  expect(ana.list('movement')).toEqual([]);

  server.recover();
  await pass(MINUTE);
  expect([unsent(), ben.light()]).toEqual([0, 'green']);
  expect(ana.list('movement')).toEqual(scans);
});

test('of two items given one sticker both sync, and one is marked until it is relabelled', async () => {
  const { ana, ben, apart } = await openRig();
  const [vase, urn] = await apart(() => [
    ana.addItem('Vase', { qrCode: 'S-100' }),
    ben.addItem('Urn', { qrCode: 'S-100' }),
    ben.addItem('Plinth'),
  ]);
  expect(ana.titles()).toEqual(['Vase', 'Urn', 'Plinth']);
  expect([ben.read(vase).qrCode, ben.read(urn).qrCode]).toEqual(['S-100', null]);
  await ben.restart();
  expect(ben.refusals()).toMatchObject([
    { reason: 'duplicate_code', field: 'qrCode', change: { id: urn.id } },
  ]);
  expect([ana.light(), ben.light()]).toEqual(['green', 'red']);

  ben.must(assignCode, { ...urn, code: 'S-101' });
  await pass();
  expect([ana.read(urn).qrCode, ben.light()]).toEqual(['S-101', 'green']);
});

test('a deleted shelf comes back with the box that an offline phone put on it', async () => {
  const { ana, ben, apart } = await openRig();
  const shelf = ana.create('location', { name: 'Shelf', kind: 'shelf' });
  const box = await apart(() => {
    ana.must(deletePlace, shelf);
    return ben.create('container', { name: 'Box', locationId: shelf.id });
  });
  for (const phone of [ana, ben]) {
    expect([phone.read(shelf).deleted, phone.read(box).locationId]).toEqual([false, shelf.id]);
  }
});

test('an offline deletion of an item that has since been lent is refused, and can be let go', async () => {
  const { ana, ben, apart } = await openRig();
  const chair = ana.addItem('Chair');
  await apart(() => {
    ana.must(lend, { sessionId: openSession(ana), itemId: chair.id, qty: 1 });
    ben.must(deleteItems, { itemIds: [chair.id] });
  });
  expect(ben.titles()).toEqual(['Chair']);
  expect(ben.refusals()).toMatchObject([{ reason: 'in_use' }]);
  ben.workspace.device.store.dispatch(refusalDiscarded(ben.refusals()[0].id));
  expect([ben.titles(), ben.light()]).toEqual([['Chair'], 'green']);
});
