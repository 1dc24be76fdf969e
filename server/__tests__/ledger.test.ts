import { change, founder, newItem } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { createLedger } from '../sync/ledger';
import { applyPush, readsOf } from '../sync/push';
import { routesOn, times } from './harness';

// Of writes that are started together, the first may commit alone; the rest share a commit.
describe.each(databaseKinds)('pushes that share a commit on %s', (kind) => {
  let ada, ledger, statements;
  beforeEach(async () => {
    const server = await routesOn(kind);
    ada = await founder(server);
    statements = 0;
    const db = server.services.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        statements++;
        return result;
      },
    });
    ledger = createLedger({ ...server.services, db }, { announce() {} });
  });

  function push(changes, afterwards = (reply) => reply.results[0].reason ?? 'ok') {
    const caller = { email: 'ada@example.com', orgId: ada.orgId, role: 'admin' };
    const work = (turn) => applyPush(turn, caller, { changes }).then(afterwards);
    return ledger.write(ada.orgId, work, () => readsOf({ changes }));
  }

  it('each see what the ones before them wrote', async () => {
    const box = change('container', { name: 'Box' });
    const chair = newItem({ qrCode: 'S-100', containerId: box.id });
    const rival = newItem({ title: 'Rival', qrCode: 'S-100' });
    const outcomes = [
      [box, 'ok'],
      [chair, 'ok'],
      [change('item', { title: 'Bench' }, chair.id), 'ok'],
      [change('container', { deleted: true }, box.id), 'in_use'],
      [rival, 'duplicate_code'],
      [rival, 'duplicate_code'],
      [newItem({ containerId: '\0' }), 'invalid'],
    ];
    const got = await Promise.all(outcomes.map(([one]) => push([one])));
    expect(got).toEqual(outcomes.map(([, outcome]) => outcome));
    expect(await ada.records('item')).toMatchObject([{ title: 'Bench' }, { title: 'Rival' }]);
  });

  it('share their statements too', async () => {
    await push([newItem()]);
    const alone = statements;
    await Promise.all(times(30, () => push([newItem()])));
    expect(statements).toBeLessThanOrEqual(3 * alone);
    expect(await ada.records('item')).toHaveLength(31);
  });

  it('keep nothing of one that fails, and all of the others', async () => {
    const settled = await Promise.allSettled([
      push([newItem({ title: 'A' })]),
      push([newItem({ title: 'B' })]),
      push([newItem({ title: 'C' })], () => Promise.reject(new Error('Broken'))),
      push([newItem({ title: 'D' })]),
    ]);
    expect(settled.map(({ value }) => value)).toEqual(['ok', 'ok', undefined, 'ok']);
    expect((await ada.records('item')).map(({ title }) => title)).toEqual(['A', 'B', 'D']);
  });
});
