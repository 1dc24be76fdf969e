import { randomUUID } from 'node:crypto';
import { listLive } from '@/core/data/catalogue';
import { ok } from '@/core/result';
import { openDevice } from '@/store/device';
import { selectSyncLight } from '@/store/selectors';
import { unwrap } from '@/testing/crew';
import { memoryStorage } from '@/testing/memoryStorage';

const USER = randomUUID();
const open = (storage) => openDevice(storage, USER, { now: () => Date.now(), newId: randomUUID });
const titles = (device) => listLive(device.data().db, 'item').map(({ title }) => title);
const reopened = async (entries) => unwrap(await open(memoryStorage(new Map(entries))));

function add(device, title, count = 1, notes = '') {
  const draft = { title, quantity: 1, notes };
  return unwrap(
    device.run((tx) => ok(Array.from({ length: count }, () => tx.create('item', draft)))),
  );
}

async function withChair() {
  const entries = new Map();
  const storage = memoryStorage(entries);
  const device = unwrap(await open(storage));
  add(device, 'Chair');
  await device.saved();
  return { entries, storage, device };
}

afterEach(() => jest.useRealTimers());

test('an edit and its queue entry are stored without being asked, and survive a restart', async () => {
  const { entries, device } = await withChair();
  add(device, 'Table');
  await new Promise((resolve) => setTimeout(resolve, 20));
  const restarted = await reopened(entries);
  expect(titles(restarted)).toEqual(['Chair', 'Table']);
  expect(restarted.data().queue.size).toBe(2);
  expect(restarted.data().meta).toEqual(device.data().meta);
});

describe('stored work is never replaced by empty state', () => {
  async function openAndWait(storage) {
    jest.useFakeTimers();
    const opening = open(storage);
    await jest.advanceTimersByTimeAsync(120_000);
    return opening;
  }

  test('when reading takes a minute', async () => {
    const { storage } = await withChair();
    const getMany = (keys) =>
      new Promise((resolve) => setTimeout(resolve, 60_000, storage.getMany(keys)));
    expect(titles(unwrap(await openAndWait({ ...storage, getMany })))).toEqual(['Chair']);
  });

  test.each(['getAllKeys', 'getMany'])('when %s fails', async (method) => {
    const { entries, storage } = await withChair();
    const before = new Map(entries);
    const result = await openAndWait({
      ...storage,
      [method]: () => Promise.reject(new Error('I/O')),
    });
    expect(result.failure).toEqual({ kind: 'unreadable' });
    expect(entries).toEqual(before);
  });

  test.each([
    ['its format cannot be migrated', 'meta', '{"format":99}', 'newerFormat'],
    ['an entry is damaged', 'item/0/0', '[{"type":"it', 'unreadable'],
  ])('when %s', async (_when, key, text, kind) => {
    const { entries, storage } = await withChair();
    const before = new Map(entries.set(key, text));
    expect((await openAndWait(storage)).failure).toEqual({ kind });
    expect(entries).toEqual(before);
  });
});

test('a failed write is reported and shown, and the next write makes it good', async () => {
  const { entries, storage, device } = await withChair();
  const broken = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  add(device, 'Table');
  expect(await device.saved()).toBe(false);
  expect(selectSyncLight(device.store.getState())).toBe('red');

  broken.mockRestore();
  device.run((tx) => ok(tx.create('tag', { name: 'Rustic' })));
  expect(await device.saved()).toBe(true);
  expect(device.store.getState().status.saveFailed).toBe(false);
  expect(titles(await reopened(entries))).toEqual(['Chair', 'Table']);
});

test('a slow write cannot land on top of a later one', async () => {
  const { entries, storage, device } = await withChair();
  const { setMany } = storage;
  const delays = [30, 0];
  storage.setMany = (batch) =>
    new Promise((resolve) => setTimeout(resolve, delays.shift())).then(() => setMany(batch));
  add(device, 'Table');
  const slow = device.saved();
  await new Promise((resolve) => setTimeout(resolve, 5));
  add(device, 'Arch');
  await Promise.all([slow, device.saved()]);
  expect(titles(await reopened(entries))).toEqual(['Chair', 'Table', 'Arch']);
});

test('one edit among 5,000 items writes one page, its queue page and the clock, in one batch', async () => {
  const { storage, device } = await withChair();
  const [{ id }] = add(device, 'Glass', 5000);
  await device.saved();
  const writes = jest.spyOn(storage, 'setMany');
  device.run((tx) => ok(tx.edit('item', id, { notes: 'Chipped' })));
  await device.saved();
  expect(writes.mock.calls.map(([batch]) => Object.keys(batch))).toEqual([
    ['queue/39/0', 'item/0/0', 'meta'],
  ]);
});

test('long notes in a wide script keep every entry under 1 MB, also as they shrink again', async () => {
  const { entries, device } = await withChair();
  const items = add(device, '椅子', 127, '椅'.repeat(10_000));
  await device.saved();
  expect(Math.max(...[...entries.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(
    1e6,
  );
  device.run((tx) => ok(items.map(({ id }) => tx.edit('item', id, { notes: '' }))));
  await device.saved();
  expect(listLive((await reopened(entries)).data().db, 'item')).toEqual(
    listLive(device.data().db, 'item'),
  );
});

test('a save too big for one batch is whole after the app is killed between batches', async () => {
  const { entries, storage, device } = await withChair();
  const { setMany } = storage;
  storage.setMany = jest
    .fn()
    .mockImplementationOnce(setMany)
    .mockRejectedValue(new Error('Killed'));
  add(device, 'Glass', 66_000);
  expect(await device.saved()).toBe(false);
  expect(Object.keys(storage.setMany.mock.calls[0][0]).length).toBeLessThan(999);
  expect(titles(await reopened(entries))).toHaveLength(66_001);
});

test('a release that knows a new record type pulls everything again', async () => {
  const { entries } = await withChair();
  const meta = { ...JSON.parse(entries.get('meta')), cursor: 40 };
  const cursorWith = async (types) =>
    (await reopened(entries.set('meta', JSON.stringify({ ...meta, types })))).data().meta.cursor;
  expect([await cursorWith(meta.types), await cursorWith(meta.types.slice(1))]).toEqual([40, 0]);
});
