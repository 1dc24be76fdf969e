import { randomEvent } from './events';
import { brokenRules, differences, viewOf } from './invariants';
import { openingStock } from './openingStock';
import { act, addUser, createWorld, syncToEnd, type User, type World } from './world';

const EVENTS = 200;
/** One round to send everything, one to receive it, and one for a reply that was already on its way. */
const CLOSING_ROUNDS = 3;

interface Report {
  /** Empty when all is well. */
  faults: string[];
  happened: string[];
}

/**
 * Puts 3 to 5 real device stores and the real server through random work and random trouble, then
 * mends everything and checks what they hold. The same seed gives the same run.
 */
export async function simulate(seed: number): Promise<Report> {
  const world = await createWorld(seed);
  try {
    await open(world);
    for (let event = 0; event < EVENTS; event++) await randomEvent(world);
    await mend(world);
    return { faults: await inspect(world), happened: world.happened };
  } catch (error) {
    return { faults: [(error as Error).stack ?? String(error)], happened: world.happened };
  } finally {
    await world.office.close();
  }
}

async function open(world: World): Promise<void> {
  const { office, random, users } = world;
  const first = await addUser(world, office.founder);
  await act(world, first, openingStock);
  users.push(first);
  for (let others = 2 + random.int(3); others > 0; others--) {
    const owner = await office.hire(`crew${others}@example.com`, others % 2 ? 'admin' : 'member');
    users.push(await addUser(world, owner));
  }
  for (const user of users) await syncToEnd(world, user);
  world.backups.push(await office.backUp());
}

async function mend(world: World): Promise<void> {
  for (const { phone, relaunch } of world.users) {
    phone.disk = 'working';
    // A write that has stuck ends only in a kill.
    if (!(await phone.save())) await relaunch();
  }
  for (let round = 0; round < CLOSING_ROUNDS; round++) {
    for (const user of world.users) await syncToEnd(world, user);
  }
}

async function inspect(world: World): Promise<string[]> {
  const fresh = await addUser(world, world.office.founder);
  await syncToEnd(world, fresh);
  const { db } = fresh.phone.device.data();
  const faults = [...brokenRules(db), ...world.journal.faultsIn(db)];

  const expected = viewOf(db);
  const compare = ({ owner, phone }: User, when: string): void => {
    for (const difference of differences(expected, phone.device.data().db)) {
      faults.push(`On the phone of ${owner.email}, ${when}, ${difference}`);
    }
  };
  for (const user of world.users) {
    compare(user, 'as it runs');
    await user.relaunch();
    await syncToEnd(world, user);
    compare(user, 'once reopened');
  }
  return faults;
}
