import { join } from 'node:path';
import { spawnCommand } from '@/testing/serverProcess';
import { createTeam } from '@/testing/team';
import { signInByCode } from './support/account';
import { button } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('an organisation newer than the backup comes back from its founder’s device', async ({
  folder,
  server,
  team,
  openDevice,
}) => {
  const run = (...args) => spawnCommand(args, { DATA_DIR: server.dataDir }).exitCode;
  expect(await run('backup', join(folder, 'backup'))).toBe(0);
  const newer = await createTeam(server, { name: 'Stagecraft' });
  await newer.create('item', { title: 'Stage deck', quantity: 6 });
  const { page } = await openDevice({ user: newer.admin });
  await expect(page.getByText('Stage deck')).toBeVisible();

  expect(await run('restore', join(folder, 'backup'), '--replace')).toBe(0);
  await page.reload();
  await signInByCode(page, server, team.admin.account.user.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Willow Events/).click();
  await expect(button(page, 'Bring it back, Stagecraft')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Bring it back, Stagecraft').click();
  await expect(button(page, 'Bring it back, Stagecraft')).toBeHidden();

  const other = await openDevice();
  await signInByCode(other.page, server, team.admin.account.user.email);
  await button(other.page, /^Stagecraft/).click();
  await expect(other.page.getByText('Stage deck')).toBeVisible();
});
