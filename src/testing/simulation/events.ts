import { rowsOf } from '@/core/data/table';
import { refusalDiscarded } from '@/store/actions';
import { catalogueActions } from './catalogueActions';
import type { Action } from './choices';
import { lendingActions, scanActions } from './lendingActions';
import { act, exchange, nextRequest, syncToEnd, type User, type World } from './world';

type Event = [weight: number, run: (world: World, user: User) => unknown];

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
const SKEWS = [0, 0, 2_000, -2_000, 10 * MINUTE, -10 * MINUTE, YEAR, -YEAR];

const oneOf =
  (actions: Record<string, Action>) =>
  async (world: World, user: User): Promise<void> => {
    const [name, action] = world.random.pick(Object.entries(actions));
    if (await act(world, user, action)) world.happened.push(name);
  };

const work: Record<string, Event> = {
  catalogue: [150, oneOf(catalogueActions)],
  lending: [60, oneOf(lendingActions)],
  scanning: [40, oneOf(scanActions)],
  finishOrUndo: [
    15,
    (world, user) => {
      const action = user.unfinished.pop();
      return action && act(world, user, action);
    },
  ],
  discardRefusals: [
    3,
    (_world, { phone }) => {
      const { store, data } = phone.device;
      for (const { id } of rowsOf(data().refusals)) store.dispatch(refusalDiscarded(id));
      return phone.save();
    },
  ],
  changeRole: [
    3,
    ({ office, random }, { owner }) =>
      office.changeRole(owner, random.pick(['admin', 'member', null] as const)),
  ],
};

const network: Record<string, Event> = {
  wholeSync: [30, syncToEnd],
  oneExchange: [40, exchange],
  slowReply: [
    15,
    async (world, user) => {
      const request = await nextRequest(world, user);
      request.reply ??= await world.office.deliver(request);
    },
  ],
  lostReply: [
    12,
    async (world, user) => {
      await world.office.deliver(await nextRequest(world, user));
      await user.phone.answer(null);
    },
  ],
  lostRequest: [
    12,
    async (world, user) => {
      world.strays.push(await nextRequest(world, user));
      await user.phone.answer(null);
    },
  ],
  strayRequest: [
    15,
    ({ office, random, strays }) => strays.length > 0 && office.deliver(random.pick(strays)),
  ],
};

const phones: Record<string, Event> = {
  wrongClock: [8, ({ random }, user) => (user.skew = random.pick(SKEWS))],
  diskFails: [4, (_world, { phone }) => (phone.disk = 'failing')],
  diskSticks: [
    4,
    ({ random }, { phone }) => (phone.disk = random.pick(['stuckBefore', 'stuckAfter'] as const)),
  ],
  diskMends: [15, (_world, { phone }) => (phone.disk = 'working')],
  kill: [
    14,
    ({ strays }, user) => {
      if (user.phone.request) strays.push(user.phone.request);
      return user.relaunch();
    },
  ],
};

const operations: Record<string, Event> = {
  serverRestart: [3, ({ office }) => office.restart()],
  backup: [3, async ({ office, backups }) => backups.push(await office.backUp())],
  restore: [2, ({ backups, random }) => random.pick(backups)()],
};

const events = { ...work, ...network, ...phones, ...operations };

/** Every name that `World.happened` can hold. */
export const repertoire = Object.keys({
  ...events,
  ...catalogueActions,
  ...lendingActions,
  ...scanActions,
});

const lottery = Object.entries(events).flatMap(([name, [weight, run]]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);

export async function randomEvent(world: World): Promise<void> {
  const { random, users, clock } = world;
  const { name, run } = random.pick(lottery);
  clock.now += random.pick([0, 1, 500, MINUTE]);
  world.happened.push(name);
  await run(world, random.pick(users));
}
