/** Each folder in fixtures is a phone and its server as one release left them. */
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findByCode } from '@/core/catalogue/codes';
import { getRecord, listLive } from '@/core/data/catalogue';
import { billOf } from '@/core/lending/bill';
import { takeBack } from '@/core/lending/takeBack';
import { stockOf } from '@/core/stock/stock';
import { unwrap } from '@/testing/crew';
import { fakeHost } from '@/testing/fakeHost';
import { createStandIn } from '@/testing/standIn';
import { openSqlite } from '@server/db/sqlite';
import { folderStore } from '@server/media/store';
import { layoutOf, system } from '@server/system';
import { version } from '../../../package.json';
import { createAccountManager } from '../account/manager';
import { selectJobs, selectRefusals } from '../selectors';

const FIXTURES = join(__dirname, 'fixtures');

test('this release has a fixture (`npm run fixture` saves one)', () => {
  expect(readdirSync(FIXTURES)).toContain(version);
});

describe.each(readdirSync(FIXTURES))('what release %s saved', (release) => {
  const read = (file) => JSON.parse(readFileSync(join(FIXTURES, release, file), 'utf8'));
  const [saved, records] = [read('phone.json'), read('records.json')];
  const recordsIn = ({ device }) =>
    records.map(({ type, id }) => getRecord(device.data().db, type, id));
  let folder, server, host, managers;

  async function startOn(phone) {
    const manager = createAccountManager(phone);
    managers.push(manager);
    await manager.start();
    return manager;
  }

  beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(saved.savedAt + 60_000);
    folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
    cpSync(join(FIXTURES, release), folder, { recursive: true });
    const { database, media } = layoutOf(folder);
    server = await createStandIn({
      ...system,
      db: await openSqlite(database),
      media: folderStore(media),
    });
    managers = [];
    host = fakeHost(server.request);
    await host.secrets.write(saved.secret);
    for (const [name, entries] of saved.databases) await host.openStorage(name).setMany(entries);
    for (const [uri, base64] of saved.files) host.disk.set(uri, Buffer.from(base64, 'base64'));
  });

  afterEach(async () => {
    for (const manager of managers) manager.stop();
    await new Promise(setImmediate);
    await server.close();
    rmSync(folder, { recursive: true, maxRetries: 3 });
    jest.restoreAllMocks();
  });

  test('opens offline, signed in, with its records, figures, refusal and waiting files', async () => {
    host.setOnline(false);
    const { workspace } = (await startOn(host)).getState();
    const state = workspace.device.store.getState();
    const { db } = state.data;
    expect(recordsIn(workspace)).toMatchObject(records);
    expect(stockOf(db, findByCode(db, '004417'))).toMatchObject({ quantity: 198, out: 28 });
    expect(billOf(db, listLive(db, 'borrowSession')[0]).balance).toBe(160_600);
    expect(selectRefusals(state)).toMatchObject([{ reason: 'duplicate_code' }]);
    expect(selectJobs(state)).toMatchObject([{ type: 'upload' }, { type: 'receipt' }]);
  });

  test('carries on: unsent and new work reach a new phone through the saved server', async () => {
    const { device, jobs, syncNow } = (await startOn(host)).getState().workspace;
    jobs.dismissReceipt(selectJobs(device.store.getState())[1].id);
    const [{ sessionId, itemId }] = listLive(device.data().db, 'borrowLine');
    unwrap(device.run(takeBack, { sessionId, itemId, units: { ok: 28 } }));
    await syncNow().then(jobs.poke).then(syncNow);

    const manager = await startOn(fakeHost(server.request));
    await manager.verify('https://stock.test', 'ana@example.com', '000000');
    const { workspace } = manager.getState();
    await workspace.syncNow().then(workspace.downloads.poke);
    const { db } = workspace.device.data();
    const chair = getRecord(db, 'item', itemId);
    expect(recordsIn(workspace)).toEqual(recordsIn({ device }));
    expect([chair.notes, stockOf(db, chair).available]).toEqual(['Unsent', 198]);
    const photos = chair.photoIds.map((id) => workspace.downloads.fetch(id, 'full'));
    expect(await Promise.all(photos)).toEqual([true, true]);
  });
});
