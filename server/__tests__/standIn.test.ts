import { founder, newItem } from '@/testing/apiCaller';
import { createStandIn } from '@/testing/standIn';
import { afterTest } from './harness';

it('the stand-in takes any code, stores records, and delays, fails or refuses when told', async () => {
  const standIn = await createStandIn();
  afterTest(standIn.close);
  const ada = await founder({ ...standIn, codeFor: async () => 'anything' });
  await ada.push(newItem());

  standIn.fail('/sync/push');
  standIn.fail('/sync/pull', 'unreachable');
  standIn.refuse('/ai', 'no_suggestions');
  standIn.delay('/health', 20);
  const slow = ada.call('GET /health');
  const first = await Promise.race([slow, ada.send('POST /ai/suggest')]);
  expect([first.code, await slow]).toEqual(['no_suggestions', { ok: true }]);
  await expect(ada.push(newItem())).rejects.toThrow('500');
  await expect(ada.records()).rejects.toThrow('unreachable');

  standIn.recover();
  expect(await ada.records('item')).toHaveLength(1);
});
