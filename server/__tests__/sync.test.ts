import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { makeStamp } from '@/core/clock';
import { limits } from '@/core/limits';
import { change, founder, newItem } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { PAGE_LENGTH, PAGE_RECORDS } from '../sync/pull';
import { bytesOf, DAY, routesOn, times } from './harness';

describe.each(databaseKinds)('sync on %s', (kind) => {
  let server, ada;
  beforeEach(async () => (ada = await founder((server = await routesOn(kind)))));

  const pull = (since = 0) => ada.call(`GET /sync/pull?since=${since}`);
  const edit = ({ id }, fields) => change('item', fields, id);
  const madeIn = (ms, made) => ({ ...made, stamp: makeStamp(Date.now() + ms, 0, 'phone') });

  describe('a push', () => {
    it('makes an item from a title and a quantity', async () => {
      const made = change('item', { title: 'Chair', quantity: 40 });
      expect(await ada.push(made)).toEqual([{ changeId: made.changeId, ok: true }]);
      const { records } = await ada.call('GET /sync/pull?form=full');
      expect(records.at(-1)).toMatchObject({
        ...made.fields,
        id: made.id,
        orgId: ada.orgId,
        condition: 'ok',
        deleted: false,
        updatedAt: Number.parseInt(made.stamp),
        updatedBy: ada.userId,
      });
    });

    it('keeps the later write of each field, whichever arrives first', async () => {
      const chair = newItem();
      const earlier = edit(chair, { title: 'Stool', notes: 'Oak' });
      await ada.push(chair, edit(chair, { title: 'Bench' }));
      await ada.push(earlier);
      expect(await ada.records('item')).toMatchObject([{ title: 'Bench', notes: 'Oak' }]);
    });

    it('writes a change once when it arrives ten times at once', async () => {
      const [{ cursor }, chair] = [await pull(), newItem()];
      const results = await Promise.all(times(10, () => ada.push(chair)));
      expect(results.flat().every(({ ok }) => ok)).toBe(true);
      expect(await pull(cursor)).toMatchObject({ records: [{ id: chair.id }], cursor: cursor + 1 });
    });

    it('lets a correction beat a clock that is a year fast, also when that is sent again', async () => {
      const chair = newItem();
      const fast = madeIn(365 * DAY, edit(chair, { title: 'Chiar' }));
      const [, capped] = await ada.push(chair, fast);
      server.wait(DAY);
      await ada.push(madeIn(DAY, edit(chair, { title: 'Gold chair' })));
      server.wait(DAY);
      expect(await ada.push(fast)).toEqual([capped]);
      expect(await ada.records('item')).toMatchObject([{ title: 'Gold chair' }]);
    });

    it('gives a code to one of two items that claim it at once, and keeps both', async () => {
      const results = await Promise.all(times(2, () => ada.push(newItem({ qrCode: 'S-100' }))));
      const refused = results.flat().filter(({ ok }) => !ok);
      expect(refused).toMatchObject([{ reason: 'duplicate_code', field: 'qrCode' }]);
      const codes = (await ada.records('item')).map(({ qrCode }) => qrCode);
      expect(codes.sort()).toEqual(['S-100', undefined]);
    });

    it('refuses to delete a place that holds something', async () => {
      const box = change('container', { name: 'Box' });
      await ada.push(box, newItem({ containerId: box.id }));
      const results = await ada.push(change('container', { deleted: true }, box.id));
      expect(results).toMatchObject([{ ok: false, reason: 'in_use' }]);
    });

    it('follows an item to its new code and place, whatever is edited with or after them', async () => {
      const [box, crate] = times(2, () => change('container', { name: 'Box' }));
      const chair = newItem({ containerId: box.id, qrCode: 'S-100' });
      await ada.push(box, crate, chair);
      await Promise.all([
        ada.push(edit(chair, { containerId: crate.id, qrCode: 'S-200' })),
        ada.push(edit(chair, { notes: 'Wobbly' })),
      ]);
      await ada.push(edit(chair, { notes: 'Mended' }));
      const results = await ada.push(
        ...['S-100', 'S-200'].map((qrCode) => newItem({ qrCode })),
        ...[box, crate].map(({ id }) => change('container', { deleted: true }, id)),
      );
      expect(results.map(({ ok }) => ok)).toEqual([true, false, true, false]);
    });

    it('refuses each bad change by itself', async () => {
      const bad = [
        newItem({ quantity: -1 }),
        newItem({ quantity: '4' }),
        newItem({ colour: 'red' }),
        { ...newItem(), type: 'constructor' },
        { ...newItem(), id: "'; drop table records" },
        { ...newItem(), stamp: 'yesterday' },
        { ...newItem(), fields: null },
      ];
      const results = await ada.push(...bad, newItem());
      expect(results.map(({ reason }) => reason)).toEqual([...bad.map(() => 'invalid'), undefined]);
      expect(await ada.records('item')).toHaveLength(1);
    });

    it('keeps any text as it was written', async () => {
      const text = `椅子 🪑 "a" \\ '); -- <b> \u0000 \ud800 $1 ?`;
      const fields = { title: text, notes: text, qrCode: text };
      await ada.push(newItem(fields));
      expect(await ada.records('item')).toMatchObject([fields]);
    });

    it('stores none of itself when the database fails, and spares the pushes around it', async () => {
      // The second of two refusals now breaks the push after its records have been written.
      await sql`create unique index trap on change_results (org_id)`.execute(server.services.db);
      const [before, after] = [times(3, () => [newItem()]), [newItem()]];
      const broken = times(3, () => newItem({ qrCode: 'S-100' }));
      const replies = await Promise.all(
        [...before, broken, after].map((changes) => ada.send('POST /sync/push', { changes })),
      );
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 500, 200]);
      const idsOf = (list) => list.map(({ id }) => id).sort();
      expect(idsOf(await ada.records('item'))).toEqual(idsOf([...before, after].flat()));
    });
  });

  describe('a pull', () => {
    it('brings an old edit that was pushed late, edits back to a default, and deletions', async () => {
      const chair = madeIn(-9 * DAY, newItem({ qrCode: 'S-100' }));
      await ada.push(chair);
      const { cursor } = await pull();
      const fields = { quantity: 0, qrCode: null, deleted: true };
      await ada.push(madeIn(-2 * DAY, edit(chair, fields)));
      const page = await pull(cursor);
      expect(page.records).toMatchObject([fields]);
      expect(await pull(page.cursor)).toMatchObject({
        records: [],
        cursor: page.cursor,
        more: false,
      });
    });

    it('comes in pages, and misses no edit made between them', async () => {
      const items = times(PAGE_RECORDS, () => newItem());
      await ada.push(...items);
      const first = await pull();
      expect([first.records.length, first.more]).toEqual([PAGE_RECORDS, true]);
      await ada.push(edit(items[0], { title: 'Bench' }));
      const rest = [...items.slice(-2), items[0]].map(({ id }) => ({ id }));
      expect(await pull(first.cursor)).toMatchObject({ records: rest, more: false });
    });

    it('ends a page early when its records are long', async () => {
      await ada.push(...times(300, () => newItem({ notes: 'n'.repeat(limits.notesLength) })));
      const { records, more } = await pull();
      expect(more).toBe(true);
      expect(JSON.stringify(records).length).toBeLessThan(PAGE_LENGTH + 2 * limits.notesLength);
      expect(await ada.records('item')).toHaveLength(300);
    });

    it.each([
      ['gzip', gunzipSync],
      ['br', brotliDecompressSync],
    ])('is compressed for a caller that accepts %s', async (encoding, unpack) => {
      await ada.push(...times(200, () => newItem()));
      const reply = await ada.request('/sync/pull', { headers: { 'Accept-Encoding': encoding } });
      expect(reply.headers.get('Content-Encoding')).toBe(encoding);
      const packed = await bytesOf(reply);
      expect(packed.length).toBeLessThan(unpack(packed).length / 4);
      expect(JSON.parse(unpack(packed)).records).toEqual(await ada.records());
    });
  });

  describe('a long poll', () => {
    const wait = (since) => ada.call(`GET /sync/wait?since=${since}`);

    it('answers at once when the caller is behind', async () => {
      const { cursor, epoch } = await pull();
      expect(await wait(cursor - 1)).toEqual({ latest: cursor, epoch });
    });

    it('is held until its own organisation writes', async () => {
      const { cursor } = await pull();
      const polls = times(3, () => wait(cursor));
      await (await founder(server, 'bo@example.com')).push(newItem());
      await ada.push();
      expect(await Promise.race([...polls, setTimeout(400, 'held')])).toBe('held');
      await ada.push(newItem());
      expect(await Promise.all(polls)).toMatchObject(times(3, () => ({ latest: cursor + 1 })));
    });

    it('wakes every one of a crowd', async () => {
      const { cursor } = await pull();
      const polls = times(100, () => wait(cursor));
      await ada.push(newItem());
      expect(await Promise.all(polls)).toMatchObject(times(100, () => ({ latest: cursor + 1 })));
    });

    it('tells of a restore', async () => {
      const [{ cursor, epoch }, restore] = [await pull(), await server.backUp()];
      const poll = ada.send(`GET /sync/wait?since=${cursor}`);
      await pull();
      await restore();
      expect((await poll).body.epoch).not.toBe(epoch);
    });
  });
});
