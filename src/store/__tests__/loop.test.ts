import { ok } from '@/core/result';
import { PAGE_RECORDS } from '@server/sync/pull';
import { MINUTE, openRig, pass, SECOND } from './rig';

const linkOf = (phone) => phone.select(({ status }) => status.link);
const cut = () => Promise.reject(new Error('Connection reset'));
const silence = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

test('a change shows on another online phone at once, with no polling in between', async () => {
  const { ana, ben } = await openRig();
  ben.requests = [];
  await pass(MINUTE);
  expect(ben.requests.map(({ path }) => path)).toEqual(['/sync/wait', '/sync/wait']);
  ana.addItem('Chair');
  expect(ana.light()).toBe('amber');
  await pass();
  expect([ben.titles(), ana.light(), ben.light()]).toEqual([['Chair'], 'green', 'green']);
});

test('an edit costs one push and one pull', async () => {
  const { ana } = await openRig();
  ana.requests = [];
  ana.addItem('Chair');
  await pass();
  expect(ana.requests.map(({ path }) => path)).toEqual(['/sync/push', '/sync/pull', '/sync/wait']);
});

test('retries back off to half a minute, and start short again after a success', async () => {
  const { server, ana } = await openRig();
  const pausesOver = async (ms) => {
    ana.requests = [];
    server.fail('/sync/push');
    ana.addItem('Chair');
    await pass(ms);
    const times = ana.callsTo('/sync/push').map(({ at }) => at);
    return times.slice(1).map((at, index) => (at - times[index]) / SECOND);
  };

  const pauses = await pausesOver(2 * MINUTE);
  [1, 2, 4, 8, 16, 30, 30].forEach((most, index) => {
    expect(pauses[index]).toBeGreaterThan(most * 0.74);
    expect(pauses[index]).toBeLessThanOrEqual(most);
  });
  expect([linkOf(ana), ana.light(), ana.data.queue.size]).toEqual(['serverError', 'amber', 1]);

  server.recover();
  await pass(30 * SECOND);
  expect(ana.light()).toBe('green');
  expect((await pausesOver(2 * SECOND))[0]).toBeLessThanOrEqual(1);
});

test('losing the signal turns the light amber, and regaining it syncs with no wait', async () => {
  const { ana, ben } = await openRig();
  await ana.setOnline(false);
  expect([linkOf(ana), ana.light()]).toEqual(['offline', 'amber']);
  ana.addItem('Chair');
  await pass(MINUTE);
  await ana.setOnline(true);
  expect([ben.titles(), ana.light()]).toEqual([['Chair'], 'green']);
});

test('coming to the foreground syncs, and replaces a long poll that died in the background', async () => {
  const { ana, ben } = await openRig();
  ben.network = (path, send, init) => (path.startsWith('/sync/wait') ? silence(init) : send());
  await pass(26 * SECOND);
  ana.addItem('Chair');
  await pass();
  expect(ben.titles()).toEqual([]);

  ben.mendNetwork();
  await ben.setOnline(true);
  expect(ben.titles()).toEqual(['Chair']);
  ana.addItem('Table');
  await pass();
  expect(ben.titles()).toEqual(['Chair', 'Table']);
});

test('behind a proxy that cuts long polls, changes still arrive without a busy loop', async () => {
  const { ana, ben } = await openRig();
  ben.network = (path, send) => (path.startsWith('/sync/wait') ? cut() : send());
  await pass(MINUTE);
  ben.requests = [];
  ana.addItem('Chair');
  await pass(10 * SECOND);
  expect([ben.titles(), ben.light()]).toEqual([['Chair'], 'green']);
  expect(ben.requests.length).toBeLessThan(8);
});

test.each([200, 302, 401, 403, 511])(
  "a captive portal's page with status %i counts as being offline",
  async (status) => {
    const { ana, ben } = await openRig();
    ana.network = () => new Response('<html>Hotel Wi-Fi</html>', { status });
    ana.addItem('Chair');
    await pass(5 * SECOND);
    expect([ana.state.phase, linkOf(ana), ana.data.queue.size]).toEqual(['active', 'offline', 1]);
    ana.mendNetwork();
    await pass(10 * SECOND);
    expect(ben.titles()).toEqual(['Chair']);
  },
);

test('on a signal too weak for a large push, the queue goes out in small ones', async () => {
  const { ana, ben } = await openRig();
  ana.network = (_path, send, { body = '' }) => (body.length > 50_000 ? cut() : send());
  for (let n = 0; n < 100; n++) ana.addItem('Chair', { notes: 'x'.repeat(5_000) });
  await pass(10 * MINUTE);
  expect([ben.titles().length, ana.light()]).toEqual([100, 'green']);
});

test('a restart of the server goes unnoticed', async () => {
  const { server, ana, ben } = await openRig();
  server.restart();
  await pass();
  ana.addItem('Chair');
  await pass();
  expect(ben.titles()).toEqual(['Chair']);
});

test('an edit made while a push is under way is kept and sent next', async () => {
  const { ana, ben } = await openRig();
  ana.network = async (_path, send) => {
    ana.mendNetwork();
    const response = await send();
    ana.edit(chair, { title: 'Gold chair' });
    return response;
  };
  const chair = ana.addItem('Chair');
  await pass();
  expect([ana.titles(), ben.titles()]).toEqual([['Gold chair'], ['Gold chair']]);
});

test('a first sync comes in pages, shows its progress and resumes after a kill', async () => {
  const { ana, newPhone } = await openRig();
  const count = PAGE_RECORDS * 2.5;
  ana.must((tx) => {
    for (let n = 0; n < count; n++) tx.create('item', { title: `Item ${n}`, quantity: 1 });
    return ok();
  });
  await pass();

  const phone = await newPhone();
  phone.network = (path, send) => (/pull\?since=[1-9]/.test(path) ? cut() : send());
  await phone.signIn('ben@example.com');
  const { cursor, lastSyncAt } = phone.data.meta;
  expect(phone.select(({ status }) => status.progress)).toBeCloseTo(0.4, 1);
  expect([lastSyncAt, phone.light()]).toEqual([null, 'amber']);

  phone.mendNetwork();
  phone.requests = [];
  await phone.restart();
  expect(phone.callsTo('/sync/pull').map(({ search }) => search)).toEqual([
    `?since=${cursor}`,
    `?since=${cursor + PAGE_RECORDS}`,
  ]);
  expect([phone.titles().length, phone.light()]).toEqual([count, 'green']);
});

test('when storage fails the light is red, the work still goes out, and saving is retried', async () => {
  const { ana, ben } = await openRig();
  const { openStorage } = ana.host;
  let full = false;
  ana.host.openStorage = (name) => ({
    ...openStorage(name),
    setMany: (batch) => (full ? cut() : openStorage(name).setMany(batch)),
  });
  await ana.restart();

  full = true;
  ana.addItem('Chair');
  await pass();
  expect([ana.light(), ben.titles()]).toEqual(['red', ['Chair']]);

  await ana.setOnline(false);
  ana.addItem('Table');
  await pass();
  full = false;
  await pass(MINUTE);
  expect(ana.light()).toBe('amber');
  await ana.restart();
  expect(ana.titles()).toEqual(['Chair', 'Table']);
});
