/** Whole apps, less their screens, against the real routes. Time passes only when a test says so. */
import { z } from 'zod';
import { getRecord, listLive } from '@/core/data/catalogue';
import { ok } from '@/core/result';
import { unwrap } from '@/testing/crew';
import { fakeHost } from '@/testing/fakeHost';
import { createStandIn } from '@/testing/standIn';
import { createAccountManager } from '../account/manager';
import { selectRefusals, selectSyncLight } from '../selectors';

export const SERVER_URL = 'https://stock.test';
export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

let underWay = 0;

/** Lets everything finish that needs no time to pass. */
async function settle() {
  for (let quiet = 0; quiet < 3; quiet = underWay > 0 ? 0 : quiet + 1) {
    await new Promise(setImmediate);
  }
}

export async function pass(ms = 5) {
  let over = false;
  setTimeout(() => (over = true), ms);
  await settle();
  while (!over) {
    jest.advanceTimersToNextTimer();
    await settle();
  }
}

/** Moves the calendar on, as for an app that was asleep. */
export const skip = (ms) => jest.setSystemTime(Date.now() + ms);

function createPhone(server, apps) {
  const host = fakeHost(async (url, init) => {
    const { pathname, search } = new URL(url);
    phone.requests.push({ path: pathname, search, at: Date.now() });
    const counted = Number(pathname !== '/sync/wait');
    const send = async () => {
      underWay += counted;
      return server.request(url, init).finally(() => (underWay -= counted));
    };
    return phone.network(pathname + search, send, init);
  });

  const phone = {
    host,
    requests: [],
    /** Replace it to come between this phone and the server. */
    network: (_path, send, _init) => send(),
    mendNetwork: () => (phone.network = (_path, send) => send()),
    callsTo: (path) => phone.requests.filter((request) => request.path === path),
    manager: null,
    get state() {
      return phone.manager.getState();
    },
    get workspace() {
      return phone.state.workspace;
    },
    get data() {
      return phone.workspace.device.data();
    },
    select: (selector, ...rest) => selector(phone.workspace.device.store.getState(), ...rest),
    light: () => phone.select(selectSyncLight),
    refusals: () => phone.select(selectRefusals),
    must: (command, input?) => unwrap(phone.workspace.device.run(command, input)),
    create: (type, draft) => phone.must((tx) => ok(tx.create(type, draft))),
    addItem: (title, more = {}) => phone.create('item', { title, quantity: 1, ...more }),
    edit: ({ type, id }, patch) => phone.must((tx) => ok(tx.edit(type, id, patch))),
    read: ({ type, id }) => getRecord(phone.data.db, type, id),
    list: (type) => listLive(phone.data.db, type),
    titles: () => phone.list('item').map(({ title }) => title),
    call: async (method, path, body?) =>
      unwrap(await phone.workspace.api.call({ method, path, body, reply: z.any() })),
    async setOnline(online) {
      host.setOnline(online);
      await pass();
    },
    async stage(content, kind = 'photo') {
      const [start, mimeType] =
        kind === 'pdf' ? ['%PDF-1.7', 'application/pdf'] : ['\xff\xd8\xff', 'image/jpeg'];
      const uri = `file:///cache/${content}`;
      host.disk.set(uri, Buffer.from(start + content, 'latin1'));
      return unwrap(
        await phone.workspace.drafts.stage({
          kind,
          fileName: content,
          mimeType,
          uri,
          thumbnailUri: kind === 'photo' ? uri : undefined,
        }),
      );
    },
    async restart() {
      await pass();
      phone.manager?.stop();
      phone.manager = createAccountManager(host);
      apps.push(phone.manager);
      await phone.manager.start();
      await pass();
    },
    async signIn(email) {
      unwrap(await phone.manager.verify(SERVER_URL, email, '000000'));
      await pass();
    },
    async acceptInvite() {
      unwrap(await phone.manager.refresh());
      unwrap(await phone.manager.acceptInvite(phone.state.account.invites[0].id));
      await pass();
    },
  };
  return phone;
}

let closeRig;

/** Ana runs the organisation, and Ben is a member of it. Both are online and in step. */
export async function openRig() {
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 2, 9),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });
  const server = await createStandIn();
  const apps = [];
  closeRig = async () => {
    for (const manager of apps) manager.stop();
    await pass();
    await server.close();
    jest.useRealTimers();
  };

  async function newPhone(email?) {
    const phone = createPhone(server, apps);
    await phone.restart();
    if (email) await phone.signIn(email);
    return phone;
  }

  const ana = await newPhone('ana@example.com');
  unwrap(await ana.manager.createOrganisation({ name: 'Marquee Hire' }));
  await ana.call('POST', '/members/invite', { email: 'ben@example.com', role: 'member' });
  const ben = await newPhone('ben@example.com');
  await ben.acceptInvite();

  /** Both work with no signal. Ana is then the first to get one. */
  async function apart(work) {
    for (const phone of [ana, ben]) await pass().then(() => phone.setOnline(false));
    const value = await work();
    for (const phone of [ana, ben]) await phone.setOnline(true);
    return value;
  }

  return { server, ana, ben, newPhone, apart };
}

afterEach(() => closeRig());
