import { getRecord, type Catalogue } from '@/core/data/catalogue';
import type { Change } from '@/core/sync/change';
import { seededRandom, type Random } from '../random';
import { choicesIn, NothingToChoose, type Action } from './choices';
import { createJournal, same, valueAt, type Journal } from './journal';
import { openOffice, type Office } from './office';
import { launch, type Owner, type Phone, type Request } from './phone';

/** A person and their phone, which outlast each run of the app. */
export interface User {
  owner: Owner;
  phone: Phone;
  /** How far the phone's clock is ahead. */
  skew: number;
  /** Open editors and Undo buttons. */
  unfinished: Action[];
  /** Kills the app where it stands, and opens it again on what it had stored. */
  relaunch(): Promise<void>;
}

export interface World {
  random: Random;
  clock: { now: number };
  journal: Journal;
  office: Office;
  users: User[];
  /** Requests that the network may yet deliver, late or for a second time. */
  strays: Request[];
  backups: (() => Promise<void>)[];
  /** The names of the actions and events that took effect. */
  happened: string[];
}

export async function createWorld(seed: number): Promise<World> {
  const clock = { now: Date.UTC(2027, 0, 4, 12) };
  const journal = createJournal();
  const office = await openOffice(() => clock.now, journal);
  return {
    random: seededRandom(seed),
    clock,
    journal,
    office,
    users: [],
    strays: [],
    backups: [],
    happened: [],
  };
}

export async function addUser({ clock, journal, random }: World, owner: Owner): Promise<User> {
  const state = { owner, skew: 0, unfinished: [] as Action[] };
  const now = (): number => clock.now + state.skew;
  const setting = { owner, journal, now, newId: random.uuid, stored: new Map<string, string>() };
  const user: User = Object.assign(state, {
    phone: await launch(setting),
    async relaunch() {
      user.unfinished = [];
      user.phone = await launch(setting);
    },
  });
  return user;
}

/** Whatever the clocks say, an edit beats all that its author could see. */
function checkShown(db: Catalogue, { type, id, fields }: Change): void {
  const record = getRecord(db, type, id);
  const ignored = Object.keys(fields).find(
    (key) => !record || !same(valueAt(record, key), fields[key]),
  );
  if (ignored) throw new Error(`${type} ${id} ignored a write to ${ignored}`);
}

/** Tells whether anything was written. */
export async function act(world: World, user: User, action: Action): Promise<boolean> {
  const { device } = user.phone;
  const unfinished: Action[] = [];
  let wrote = false;
  const stopWatching = device.onCommit((changes) => {
    wrote = true;
    for (const last of changes.slice(-1)) checkShown(device.data().db, last);
  });
  try {
    const choices = choicesIn(device.data().db, world.random, (next) => unfinished.push(next));
    if (device.run(action, choices).ok) user.unfinished.push(...unfinished);
  } catch (error) {
    if (!(error instanceof NothingToChoose)) throw error;
  }
  stopWatching();
  await user.phone.save();
  return wrote;
}

/** The request that a phone is waiting on, starting a sync if there is none. */
export async function nextRequest({ office }: World, { owner, phone }: User): Promise<Request> {
  if (!phone.request) {
    const shutOut = phone.outcome?.ok === false && phone.outcome.failure.kind !== 'offline';
    if (shutOut) await office.readmit(owner);
    phone.outcome = null;
    await phone.startSync();
  }
  return phone.request as Request;
}

export async function exchange(world: World, user: User): Promise<void> {
  const request = await nextRequest(world, user);
  if (request.init.body) world.strays.push(request);
  await user.phone.answer(request.reply ?? (await world.office.deliver(request)));
}

const MOST_REQUESTS = 50;

export async function syncToEnd(world: World, user: User): Promise<void> {
  for (let requests = 0; requests < MOST_REQUESTS; requests++) {
    await exchange(world, user);
    if (user.phone.outcome?.ok) return;
  }
  throw new Error(`A sync on a good network had not ended after ${MOST_REQUESTS} requests`);
}
