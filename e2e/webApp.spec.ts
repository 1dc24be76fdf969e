import { expect, test } from './support/test';

test('the web app can be installed, and starts at any address while its server is down', async ({
  team,
  server,
  openDevice,
}) => {
  const { id } = await team.create('item', { title: 'Chair', quantity: 1, qrCode: 'C-1' });
  const phone = await openDevice({ user: team.admin });
  await expect(phone.page.getByRole('button', { name: 'Synced' })).toBeVisible();
  const tools = await phone.page.context().newCDPSession(phone.page);
  expect(await tools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await phone.setOffline(true);
  await tools.send('Network.clearBrowserCache');
  await server.stop();
  await phone.restart('/scan');
  await phone.showCode('C-1');
  await expect(phone.page).toHaveURL(`/item/${id}`);
  const fonts = await phone.page.evaluate(() => Array.from(document.fonts, ({ status }) => status));
  expect(new Set(fonts)).toEqual(new Set(['loaded']));
});

test('a page that was loaded past the stored files still scans with no network', async ({
  team,
  openDevice,
}) => {
  const { id } = await team.create('item', { title: 'Chair', quantity: 1, qrCode: 'C-1' });
  const { page, setOffline, showCode } = await openDevice({ user: team.admin });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const tools = await page.context().newCDPSession(page);
  await Promise.all([page.waitForEvent('load'), tools.send('Page.reload', { ignoreCache: true })]);
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();

  await setOffline(true);
  await tools.send('Network.clearBrowserCache');
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await showCode('C-1');
  await expect(page).toHaveURL(`/item/${id}`);
});
