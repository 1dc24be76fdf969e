import moment from 'moment-timezone';
import { randomUUID } from 'node:crypto';
import type { Tx } from '@/core/data/transaction';
import { calendarDate } from '@/core/dates';
import { derivedId } from '@/core/ids';
import { ok } from '@/core/result';
import { createApi } from '@/services/api/client';
import { openDevice } from '@/store/device';
import { selectRefusals } from '@/store/selectors';
import { syncOnce } from '@/store/sync/syncOnce';
import { founder, recruit, type Caller } from '@/testing/apiCaller';
import { unwrap } from '@/testing/crew';
import { adapterFor } from '@/testing/fakeHost';
import { createMemoryServer } from '@/testing/memoryServer';
import { memoryStorage } from '@/testing/memoryStorage';
import { folderStore } from '@server/media/store';
import { readSettings } from '@server/settings';
import { layoutOf, openDatabase, system } from '@server/system';
import { playEvents } from './events';
import { addGuides, archManual } from './guides';
import { renderPicture } from './pictures/render';
import { addStock, stockRows, type Stock } from './stock';

export const demo = {
  name: 'Thistledown Wedding Rentals',
  admin: 'owner@example.com',
  member: 'crew@example.com',
};

const MANUAL = 'Birch arch assembly.pdf';
const fileId = (name: string): string => derivedId('demo', name);
const photoOf = (picture: string): string => fileId(`${picture}.jpg`);

/** Makes the organisation through the server's own routes, on a clock that starts weeks ago. */
export async function seedDemo(dataDir: string): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = calendarDate(Date.now(), timeZone);
  const at = (day: number, hour: number): number =>
    moment.tz(today, timeZone).add(day, 'days').hour(hour).valueOf();
  let clock = at(-45, 9);
  const now = (): number => clock;

  const server = await createMemoryServer({
    ...system,
    now,
    db: await openDatabase(readSettings({ DATA_DIR: dataDir })),
    media: folderStore(layoutOf(dataDir).media),
  });
  const reachable = {
    request: server.request,
    codeFor: async (email: string) => server.codes.get(email),
  };
  const owner = await founder(reachable, demo.admin, demo.name);
  await recruit(reachable, owner, demo.member);
  const api = createApi(
    { serverUrl: 'http://localhost', token: owner.token },
    adapterFor(server.request),
  );
  const device = unwrap(
    await openDevice(memoryStorage(), owner.userId, { now, newId: randomUUID }),
  );
  unwrap(await syncOnce(device, api));
  const fileNames = await uploadFiles(owner);

  function catalogue(tx: Tx): Stock {
    tx.edit('organisation', owner.orgId, {
      timeZone,
      taxRate: 6_250,
      businessDetails: '1 Example Lane, Exampleton\nhello@example.com',
    });
    for (const fileName of fileNames) {
      const id = fileId(fileName);
      const kind = fileName === MANUAL ? 'pdf' : 'photo';
      tx.create('attachment', { kind, fileName, remoteUrl: `/media/${id}` }, id);
    }
    const stock = addStock(tx, today, photoOf);
    addGuides(tx, stock, { manualId: fileId(MANUAL), photoOf });
    return stock;
  }

  playEvents(
    {
      run: (command, input) => unwrap(device.run(command, input)),
      db: () => device.data().db,
      at,
      travelTo: (instant) => void (clock = instant),
    },
    unwrap(device.run((tx) => ok(catalogue(tx)), undefined)),
  );

  clock = Date.now();
  unwrap(await syncOnce(device, api));
  const [refusal] = selectRefusals(device.store.getState());
  if (refusal) throw new Error(`The server refused ${JSON.stringify(refusal)}`);
  await server.close();
}

/** Gives the names of the files. */
function uploadFiles(owner: Caller): Promise<string[]> {
  async function upload(name: string, bytes: Promise<Uint8Array>): Promise<string> {
    const form = new FormData();
    form.set('id', fileId(name));
    form.set('file', new Blob([new Uint8Array(await bytes)]), name);
    await owner.call('POST /media', form);
    return name;
  }
  const pictures = [...new Set(stockRows.map(({ picture }) => picture))];
  return Promise.all([
    upload(MANUAL, archManual()),
    ...pictures.map((picture) => upload(`${picture}.jpg`, renderPicture(picture))),
  ]);
}
