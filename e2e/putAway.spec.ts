import { getLive } from '@/core/data/catalogue';
import { expect, expectAccessible, test } from './support/test';

test('things are scanned onto a shelf and into a box offline, and a slip is undone', async ({
  team,
  openDevice,
}) => {
  const { barn, shelf, box, vase, runner } = await team.seed((tx) => {
    const barn = tx.create('location', { name: 'Barn', kind: 'unit' });
    const bay = tx.create('location', { name: 'Bay A', kind: 'bay', parentId: barn.id });
    return {
      barn,
      shelf: tx.create('location', { name: 'Top', kind: 'shelf', parentId: bay.id, qrCode: 'TOP' }),
      box: tx.create('container', { name: 'Linen box', qrCode: 'BOX' }),
      vase: tx.create('item', { title: 'Vase', quantity: 1, qrCode: 'VASE', locationId: barn.id }),
      runner: tx.create('item', { title: 'Runner', quantity: 1, qrCode: 'RUNNER' }),
    };
  });
  const phone = await openDevice({ user: team.admin, path: '/put-away' });
  const { page } = phone;
  const synced = page.getByRole('button', { name: 'Synced' });
  await expect(synced).toBeVisible();
  await phone.setOffline(true);

  async function scan(code: string, result: string) {
    await phone.showCode(code);
    await expect(page.getByText(result)).toBeVisible();
  }
  await scan('RUNNER', 'Scan a shelf or a box first, then Runner');
  await scan('TOP', 'Now filling Top');
  await scan('VASE', 'Vase is now in Top');
  await page.getByRole('button', { name: 'Undo Vase' }).click();
  // The label is still in view, and a second scan would move the vase again.
  await page.waitForTimeout(3000);
  await scan('BOX', 'Linen box is now in Top');
  await page.getByRole('button', { name: 'Fill Linen box' }).click();
  await scan('RUNNER', 'Runner is now in Linen box');
  await expect(page.getByText('2 things put away')).toBeVisible();
  await expectAccessible(page);

  await phone.setOffline(false);
  await expect(synced).toBeVisible();
  const db = await team.read();
  expect(getLive(db, 'item', vase.id)?.locationId).toBe(barn.id);
  expect(getLive(db, 'container', box.id)?.locationId).toBe(shelf.id);
  expect(getLive(db, 'item', runner.id)?.containerId).toBe(box.id);
});
