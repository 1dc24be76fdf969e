import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { founder, newItem, recruit, signIn } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { backUp, restore } from '../backup/folder';
import { readSettings } from '../settings';
import {
  bytesOf,
  emptyData,
  emptyFolder,
  PDF,
  runCommand,
  runningServer,
  times,
  upload,
} from './harness';

describe.each(databaseKinds)('a backup of %s', (kind) => {
  let data, server, ada, folder;
  beforeEach(async () => {
    [data, folder] = [await emptyData(kind), await emptyFolder()];
    ada = await founder((server = await runningServer(data)));
  });

  it.each(databaseKinds)('taken under load, starts a new server on %s', async (newKind) => {
    await ada.push(...times(600, () => newItem()));
    const { url } = await ada.call('POST /media', upload(PDF));
    let backup;
    void runCommand(['backup', folder], data).then((ended) => (backup = ended));
    while (!backup) await ada.push(...times(3, () => newItem()));
    expect(backup).toEqual({ exitCode: 0, output: `Backed up to ${folder}\n` });
    expect(readdirSync(folder).sort()).toEqual(['SHA256SUMS', 'catalogue.db', 'media']);

    const newData = await emptyData(newKind);
    await restore(readSettings(newData), folder, { replace: false });
    const moved = await signIn(await runningServer(newData), 'ada@example.com');
    const items = await moved.records('item');
    expect([items.length >= 600, items.length % 3]).toEqual([true, 0]);
    expect(items).toEqual((await ada.records('item')).slice(0, items.length));
    expect(await bytesOf(moved.request(url))).toEqual(PDF);
    expect((await moved.call('GET /sync/wait')).latest).toBe((await moved.records()).length);
  });

  it('once restored, ends all sign-ins, lists the members and starts a new epoch', async () => {
    const bo = await recruit(server, ada, 'bo@example.com');
    await ada.call('POST /members/invite', { email: 'cy@example.com', role: 'admin' });
    await backUp(readSettings(data), folder);
    const lost = newItem();
    await bo.push(lost);
    await ada.call(`DELETE /members/${bo.memberId}`);
    const { epoch } = await ada.call('GET /sync/pull');

    const { exitCode, output } = await runCommand(['restore', folder, '--replace'], data);
    expect(exitCode).toBe(0);
    expect(output.trim().split('\n').slice(-4)).toEqual([
      'Marquee Hire',
      '  ada@example.com (admin)',
      '  bo@example.com (member)',
      '  cy@example.com (invited as admin)',
    ]);
    for (const caller of [ada, bo]) expect((await caller.send('GET /sync/pull')).status).toBe(401);

    const again = await signIn(server, 'ada@example.com');
    const changes = [{ ...lost, by: bo.userId }];
    const unaware = await again.call('POST /sync/push', { changes, epoch });
    expect(unaware.epoch).not.toBe(epoch);
    expect([unaware.results, await again.records('item')]).toEqual([[], []]);
    await again.call('POST /sync/push', { changes, epoch: unaware.epoch });
    expect(await again.records('item')).toMatchObject([{ id: lost.id, createdBy: bo.userId }]);
  });

  it('lets only its founder bring back an organisation that it lacks, and only once', async () => {
    await backUp(readSettings(data), folder);
    const { orgId: id } = await founder(server, 'bo@example.com', 'Stages');
    await restore(readSettings(data), folder, { replace: true });
    const bringBack = async (email, name) =>
      (await signIn(server, email)).send('POST /orgs', { lostId: id, name });

    expect((await bringBack('ada@example.com', 'Mine')).code).toBe('forbidden');
    expect((await bringBack('bo@example.com', 'Stages')).body.orgId).toBe(id);
    expect((await bringBack('bo@example.com', 'Again')).code).toBe('forbidden');
    const bo = await signIn(server, 'bo@example.com');
    expect(await bo.records()).toMatchObject([{ name: 'Stages' }, { role: 'admin' }]);
  });

  it('names its damaged and missing files, and leaves the good copies of them alone', async () => {
    const contents = ['cut', 'gone'].map((name) => Buffer.concat([PDF, Buffer.from(name)]));
    const sent = await Promise.all(contents.map((bytes) => ada.call('POST /media', upload(bytes))));
    await backUp(readSettings(data), folder);
    const [cut, gone] = sent.map(({ id }) => `media/full/${ada.orgId}/${id}`);
    writeFileSync(join(folder, cut), '%PDF');
    rmSync(join(folder, gone));

    const { exitCode, output } = await runCommand(['restore', folder, '--replace'], data);
    expect(exitCode).toBe(1);
    for (const part of ['Restored.', cut, gone]) expect(output).toContain(part);
    const again = await signIn(server, 'ada@example.com');
    expect(await Promise.all(sent.map(({ url }) => bytesOf(again.request(url))))).toEqual(contents);
  });

  it('overwrites nothing by mistake', async () => {
    const [settings, file] = [readSettings(data), join(folder, 'catalogue.db')];
    const replaceFrom = (from) => restore(settings, from, { replace: true });
    await expect(replaceFrom(folder)).rejects.toThrow('is not a backup');
    await ada.push(...times(600, () => newItem()));
    await backUp(settings, folder);
    await ada.push(newItem());

    await expect(backUp(settings, folder)).rejects.toThrow('is not empty');
    await expect(restore(settings, folder, { replace: false })).rejects.toThrow('Add --replace');
    await expect(replaceFrom(data.DATA_DIR)).rejects.toThrow('not a backup');
    const whole = readFileSync(file);
    const altered = Buffer.from(whole.toString('latin1').replace('Marquee', 'Marquis'), 'latin1');
    for (const damaged of ['', altered, 'Not a database', whole.subarray(0, whole.length / 2)]) {
      writeFileSync(file, damaged);
      await expect(replaceFrom(folder)).rejects.toThrow(file);
    }
    expect(await ada.records('item')).toHaveLength(601);
  });
});

it('a backup with a mistyped DATA_DIR fails and creates nothing', async () => {
  const [DATA_DIR, folder] = [join(await emptyFolder(), 'dtaa'), join(await emptyFolder(), 'new')];
  await expect(backUp(readSettings({ DATA_DIR }), folder)).rejects.toThrow('nothing to back up');
  expect([DATA_DIR, folder].filter(existsSync)).toEqual([]);
});
