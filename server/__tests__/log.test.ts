import { founder, newItem } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { PDF, routesOn, upload } from './harness';

it.each(databaseKinds)(
  'the log on %s has requests and failures, and nothing a user wrote',
  async (kind) => {
    const server = await routesOn(kind);
    const ada = await founder(server, 'hush@example.com', 'Hush Hire');
    await ada.push(newItem({ title: 'Hush chair' }), newItem({ hush: true }));
    await ada.send('GET /sync/pull?since=hush');
    await ada.send('GET /media/hush');
    await ada.send('GET /hush');
    await ada.request('/sync/push', { method: 'POST', body: '{hush' });
    server.services.media.put = () =>
      Promise.reject(Object.assign(new Error('No room for\n    at hush'), { code: 'ENOSPC' }));
    const reply = await ada.send('POST /media', upload(PDF));

    expect(reply).toMatchObject({ status: 500, code: 'server_error' });
    expect(server.logged.slice(-2)).toMatchObject([
      { event: 'failure', during: 'POST /media', code: 'ENOSPC' },
      { event: 'request', route: 'POST /media', status: 500 },
    ]);
    expect(server.logged.at(-2).frames[0]).toContain('log.test.ts');
    expect(JSON.stringify([reply, server.logged])).not.toMatch(
      new RegExp(`hush|${ada.token}`, 'i'),
    );
  },
);
