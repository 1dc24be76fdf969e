import { getRow } from '@/core/data/table';
import { jobState } from '../media/job';
import { selectJobs, selectUploads } from '../selectors';
import { DAY, MINUTE, openRig, pass, SECOND, skip } from './rig';

async function addPhoto(phone, name = 'chair') {
  const id = await phone.stage(name);
  phone.addItem(name, { photoIds: [id] });
  await pass();
  return id;
}

async function contentOf(phone, id, field) {
  const path = getRow(phone.data.files, id)?.[field];
  const bytes = path && phone.host.disk.get(await phone.workspace.files.uri(path));
  return bytes && Buffer.from(bytes).toString('latin1');
}

test('a photo uploads; others get its thumbnail ahead and the whole of it on demand', async () => {
  const { ana, ben } = await openRig();
  const id = await addPhoto(ana);
  expect(ana.light()).toBe('green');
  expect(await contentOf(ben, id, 'thumbPath')).toContain('chair');
  expect(await contentOf(ben, id, 'localPath')).toBeUndefined();

  ben.requests = [];
  const { fetch } = ben.workspace.downloads;
  expect(await Promise.all([fetch(id, 'full'), fetch(id, 'full')])).toEqual([true, true]);
  expect(ben.requests).toHaveLength(1);
  await ben.setOnline(false);
  await ben.restart();
  expect(await contentOf(ben, id, 'localPath')).toContain('chair');
});

test("a tutorial's manual is fetched before anyone opens it", async () => {
  const { ana, ben } = await openRig();
  const id = await ana.stage('arch', 'pdf');
  ana.create('tutorial', { title: 'Build the arch', manualIds: [id] });
  await pass();
  expect(await contentOf(ben, id, 'localPath')).toBe('%PDF-1.7arch');
});

test('a photo of an abandoned form never leaves the phone, and is cleared away', async () => {
  const { ana } = await openRig();
  const id = await ana.stage('mistake');
  ana.addItem('Chair');
  await ana.restart();
  expect([ana.callsTo('/media'), ana.list('attachment'), ana.data.files.size]).toEqual([[], [], 0]);
  expect([...ana.host.disk.keys()].join()).not.toContain(id);
});

test('three days offline use none of the five attempts', async () => {
  const { ana, ben } = await openRig();
  await ana.setOnline(false);
  const id = await addPhoto(ana);
  for (let day = 0; day < 3; day++) {
    skip(DAY);
    await ana.restart();
    await pass(MINUTE);
  }
  expect(ana.select(selectUploads).pending).toMatchObject([{ id, attempts: 0 }]);
  await ana.setOnline(true);
  expect(await contentOf(ben, id, 'thumbPath')).toContain('chair');
});

test('a signal that drops during each upload uses no attempt', async () => {
  const { ana } = await openRig();
  ana.network = (path, send) => {
    if (path === '/media') ana.host.setOnline(false);
    return send();
  };
  await addPhoto(ana);
  for (let drop = 0; drop < 6; drop++) await ana.setOnline(true);
  expect(ana.select(selectUploads).pending).toMatchObject([{ attempts: 0 }]);
  ana.mendNetwork();
  await ana.setOnline(true);
  expect(ana.light()).toBe('green');
});

test.each(['serverError', 'unreachable'])(
  'an upload that meets %s is tried five times with growing pauses, then waits for a retry',
  async (how) => {
    const { server, ana, ben } = await openRig();
    server.fail('/media', how);
    const id = await addPhoto(ana);
    await pass(2 * MINUTE);
    const times = ana.callsTo('/media').map(({ at }) => at);
    expect(times).toHaveLength(5);
    expect(times[4] - times[3]).toBeGreaterThan(4 * (times[1] - times[0]));

    server.recover();
    await ana.restart();
    expect(ana.select(selectUploads).failed).toMatchObject([{ id, attempts: 5 }]);
    expect([ana.light(), ben.titles()]).toEqual(['red', ['chair']]);
    expect(await contentOf(ana, id, 'localPath')).toContain('chair');

    await ana.workspace.jobs.retry(id);
    await pass();
    expect(ana.light()).toBe('green');
    expect(await contentOf(ben, id, 'thumbPath')).toContain('chair');
  },
);

test('busy scanning does not hurry a failing upload through its attempts', async () => {
  const { server, ana } = await openRig();
  server.fail('/media');
  await addPhoto(ana);
  for (let scan = 0; scan < 10; scan++) await pass().then(() => ana.addItem('Table'));
  expect(ana.callsTo('/media')).toHaveLength(1);
});

test('a thumbnail that cannot be had is asked for again later, not after every edit', async () => {
  const { server, ana, ben } = await openRig();
  server.refuse('/media/', 'not_found');
  const id = await addPhoto(ana);
  for (let scan = 0; scan < 10; scan++) await addPhoto(ben, `table ${scan}`);
  expect(ben.callsTo(`/media/${id}`)).toHaveLength(1);
  server.recover();
  await pass(5 * MINUTE);
  expect(await contentOf(ben, id, 'thumbPath')).toContain('chair');
});

test('a receipt waits offline, is read on reconnecting and keeps its answer for review', async () => {
  const { ana } = await openRig();
  const reply = { items: [{ title: 'Gaffer tape', quantity: 2, price: 9.5, category: null }] };
  ana.network = (path, send) => (path === '/ai/receipt' ? Response.json(reply) : send());
  await ana.setOnline(false);
  ana.host.disk.set('file:///cache/receipt', Uint8Array.of(1));
  const photo = { uri: 'file:///cache/receipt', mimeType: 'image/jpeg' };
  const { value: id } = await ana.workspace.jobs.queueReceipt(photo);
  await pass(10 * SECOND);
  expect(ana.select(selectJobs).map(jobState)).toEqual(['pending']);

  await ana.setOnline(true);
  await ana.restart();
  expect([ana.select(selectJobs)[0].reply, ana.titles()]).toEqual([reply, []]);
  ana.workspace.jobs.dismissReceipt(id);
  expect(ana.select(selectJobs)).toEqual([]);
  expect([...ana.host.disk.keys()].join()).not.toContain(id);
});

test('a receipt goes ahead of the photos that are waiting', async () => {
  const { ana } = await openRig();
  await ana.setOnline(false);
  for (const name of ['chair', 'table', 'vase']) await addPhoto(ana, name);
  const sent = [];
  ana.network = async (path, send) => {
    if (path.startsWith('/sync')) return send();
    if (sent.push(path) === 1) {
      await ana.workspace.jobs.queueReceipt({ uri: 'file:///cache/vase', mimeType: 'image/jpeg' });
    }
    return path === '/media' ? send() : Response.json({ items: [] });
  };
  await ana.setOnline(true);
  expect(sent).toEqual(['/media', '/ai/receipt', '/media', '/media']);
});
