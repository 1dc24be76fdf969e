import { accountReply } from '@/core/account/wire';
import { ok } from '@/core/result';
import { deletePlace } from '@/core/storage/places';
import { roleIn } from '../device';
import { MINUTE, openRig, pass, SERVER_URL } from './rig';

const seatOf = (phone, email) =>
  `/members/${phone.list('membership').find((seat) => seat.email === email).id}`;

const askWith = (api) => api.call({ method: 'GET', path: '/auth/me', reply: accountReply });
const REVOKED = { failure: { kind: 'signedOut' } };

test('a new user signs in with a mailed code, names an organisation and is its admin', async () => {
  const { server, newPhone } = await openRig();
  const phone = await newPhone();
  expect(phone.state).toEqual({ phase: 'signedOut', serverUrl: null, email: null, expired: false });
  await phone.manager.requestCode(SERVER_URL, ' Cy@Example.com ');
  await phone.manager.verify(SERVER_URL, 'cy@example.com', server.codes.get('cy@example.com'));
  expect(phone.state.phase).toBe('joining');
  await phone.manager.createOrganisation({ name: 'Stagecraft' });
  await pass();
  expect([roleIn(phone.data), phone.titles(), phone.light()]).toEqual(['admin', [], 'green']);
});

test('the app starts with no network, signed in and with its work', async () => {
  const { ana } = await openRig();
  await ana.setOnline(false);
  ana.addItem('Chair');
  await ana.restart();
  expect([ana.titles(), roleIn(ana.data)]).toEqual([['Chair'], 'admin']);
});

test('after a 401 the queue waits, unseen and unsent by the next user, for its owner', async () => {
  const { ana, ben: shared } = await openRig();
  await shared.call('POST', '/auth/sign-out', {});
  shared.addItem('Chair');
  await pass();
  expect(shared.state).toMatchObject({
    phase: 'signedOut',
    email: 'ben@example.com',
    expired: true,
  });

  await shared.restart();
  await shared.signIn('ana@example.com');
  await pass(MINUTE);
  expect([shared.titles(), ana.titles(), shared.light()]).toEqual([[], [], 'green']);

  await shared.manager.signOut();
  await shared.signIn('ben@example.com');
  expect(ana.list('item')).toMatchObject([
    { title: 'Chair', createdBy: shared.state.account.user.id },
  ]);
});

test('signing out revokes the token and ends all traffic', async () => {
  const { ben } = await openRig();
  const { api } = ben.workspace;
  await ben.manager.signOut();
  await pass();
  ben.requests = [];
  await pass(MINUTE);
  expect([ben.requests, await ben.host.secrets.read()]).toEqual([[], null]);
  expect(await askWith(api)).toMatchObject(REVOKED);
});

test('a sign-out made offline holds through a restart, and revokes the token once online', async () => {
  const { ben } = await openRig();
  const { api } = ben.workspace;
  await ben.setOnline(false);
  await ben.manager.signOut();
  await ben.restart();
  expect(ben.state.phase).toBe('signedOut');
  await ben.setOnline(true);
  expect(await askWith(api)).toMatchObject(REVOKED);
  expect([ben.state.phase, await ben.host.secrets.read()]).toEqual(['signedOut', null]);
});

test("a sign-out that the server failed is sent again, and spares the next user's sign-in", async () => {
  const { server, ben: shared } = await openRig();
  const { api } = shared.workspace;
  server.fail('/auth/sign-out');
  await shared.manager.signOut();
  await shared.signIn('ana@example.com');
  expect(await askWith(api)).toMatchObject({ ok: true });
  server.recover();
  await pass(MINUTE);
  expect(await askWith(api)).toMatchObject(REVOKED);
  await shared.restart();
  expect([shared.state.account.user.email, shared.light()]).toEqual(['ana@example.com', 'green']);
});

test('signing out offline keeps unsent records and photos for the next sign-in', async () => {
  const { ana, ben } = await openRig();
  await ben.setOnline(false);
  const photoId = await ben.stage('chair');
  ben.addItem('Chair', { photoIds: [photoId] });
  await ben.manager.signOut();
  await ben.restart();
  await ben.setOnline(true);
  expect([ben.state.phase, ana.titles()]).toEqual(['signedOut', []]);
  await ben.signIn('ben@example.com');
  expect(ana.titles()).toEqual(['Chair']);
  expect(await ana.workspace.downloads.fetch(photoId, 'full')).toBe(true);
});

test("a removed member's copy locks, and their unsent work goes out after a new invite", async () => {
  const { ana, ben } = await openRig();
  await ben.setOnline(false);
  ben.addItem('Chair');
  await ana.call('DELETE', seatOf(ana, 'ben@example.com'));
  await ben.setOnline(true);
  await ben.setOnline(false);
  await ben.restart();
  expect([ben.data.meta.locked, ben.data.queue.size, ana.titles()]).toEqual([true, 1, []]);
  expect(ben.workspace.device.run(() => ok())).toMatchObject({ failure: { kind: 'forbidden' } });

  await ben.setOnline(true);
  await ana.call('POST', '/members/invite', { email: 'ben@example.com', role: 'member' });
  await ben.acceptInvite();
  expect([ben.data.meta.locked, ben.light(), ana.titles()]).toEqual([false, 'green', ['Chair']]);
});

test('an idle online phone locks as soon as its user is removed, and stops calling', async () => {
  const { ana, ben } = await openRig();
  await ana.call('DELETE', seatOf(ana, 'ben@example.com'));
  await pass();
  expect(ben.data.meta.locked).toBe(true);
  ben.requests = [];
  await pass(MINUTE);
  expect(ben.requests).toEqual([]);
});

test('what an admin did offline, having been demoted meanwhile, is refused and undone', async () => {
  const { ana, ben } = await openRig();
  const box = ana.create('container', { name: 'Box' });
  await ana.call('PATCH', seatOf(ana, 'ben@example.com'), { role: 'admin' });
  await pass();
  await ben.setOnline(false);
  ben.must(deletePlace, box);
  await ana.call('PATCH', seatOf(ana, 'ben@example.com'), { role: 'member' });
  await ben.setOnline(true);
  expect([roleIn(ben.data), ben.read(box).deleted]).toEqual(['member', false]);
  expect(ben.refusals()).toMatchObject([{ reason: 'forbidden', localOnly: false }]);
});

test('each organisation has its own copy and queue', async () => {
  const { server, ana, ben } = await openRig();
  const { orgId } = ben.state.account;
  server.fail('/sync/push');
  ben.addItem('Chair');
  await ben.manager.createOrganisation({ name: 'Side line' });
  server.recover();
  await pass(MINUTE);
  expect([ben.titles(), ana.titles()]).toEqual([[], []]);
  await ben.manager.chooseOrganisation(orgId);
  await pass();
  expect([ben.titles(), ana.titles()]).toEqual([['Chair'], ['Chair']]);
});

test('a sync that crosses a change of organisation does not sign the user out', async () => {
  const { ben } = await openRig();
  ben.network = async (path, send) => {
    const response = await send();
    if (path === '/orgs') await ben.workspace.syncNow();
    return response;
  };
  await ben.manager.createOrganisation({ name: 'Side line' });
  await pass();
  expect(ben.state.phase).toBe('active');
  expect(ben.list('organisation')).toMatchObject([{ name: 'Side line' }]);
});

test('a change of organisation whose reply is lost is followed, with no new sign-in', async () => {
  const { ben } = await openRig();
  ben.network = (path, send) =>
    path === '/orgs' ? send().then(() => Promise.reject(new Error('No signal'))) : send();
  await ben.manager.createOrganisation({ name: 'Side line' });
  await ben.workspace.syncNow();
  await pass();
  expect(ben.state.phase).toBe('active');
  expect(ben.list('organisation')).toMatchObject([{ name: 'Side line' }]);
});

test('a slow reply about the account does not undo a change of organisation', async () => {
  const { ben } = await openRig();
  ben.network = async (_path, send) => {
    ben.mendNetwork();
    const response = await send();
    await ben.manager.createOrganisation({ name: 'Side line' });
    return response;
  };
  const { orgId } = ben.state.account;
  await ben.manager.refresh();
  expect(ben.state.account.orgId).not.toBe(orgId);
  await pass();
  expect(ben.list('organisation')).toMatchObject([{ name: 'Side line' }]);
});

test('storage that cannot be read is reported and left alone, and a second try opens it', async () => {
  const { ana } = await openRig();
  await ana.setOnline(false);
  ana.addItem('Chair');
  const { openStorage } = ana.host;
  ana.host.openStorage = (name) => ({
    ...openStorage(name),
    getAllKeys: () => Promise.reject(new Error('Busy')),
  });
  await ana.restart();
  expect(ana.state).toEqual({ phase: 'failed', failure: { kind: 'unreadable' } });
  ana.host.openStorage = openStorage;
  await ana.manager.start();
  expect(ana.titles()).toEqual(['Chair']);
});
