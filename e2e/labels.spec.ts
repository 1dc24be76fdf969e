import type { Page } from '@playwright/test';
import { appLinkFor } from '@/core/catalogue/appLink';
import { findByCode } from '@/core/catalogue/codes';
import { codesIn } from './support/barcodes';
import { expect, expectAccessible, test } from './support/test';

/** About an office printer's 300 dots to the inch. */
const deviceScaleFactor = 3;

async function choose(page: Page, what: string) {
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
  await page.getByRole('button', { name: 'What to label' }).click();
  await page.getByRole('radio', { name: what }).click();
}

/** Presses Print, and opens what the printer was given. */
async function print(page: Page) {
  await page.getByRole('button', { name: 'Print', exact: true }).click();
  const html = await page.locator('#printout').getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 840, height: 1130 });
  await sheet.setContent(html ?? '');
  return sheet;
}

async function readLabels(sheet: Page) {
  const labels = [];
  for (const sticker of await sheet.locator('article').all()) {
    labels.push({
      name: await sticker.locator('b').textContent(),
      printed: await sticker.locator('code').innerText(),
      decoded: await codesIn(await sticker.screenshot()),
    });
  }
  return labels;
}

test('A, B and C with B deleted print offline as two labels that decode to their codes', async ({
  team,
  openDevice,
}) => {
  await team.create('item', { title: 'A <b>', quantity: 1, qrCode: '0012345678905' });
  const b = await team.create('item', { title: 'B', quantity: 1, qrCode: 'S-2' });
  const c = await team.create('item', { title: 'C', quantity: 1 });
  await team.seed((tx) => tx.remove('item', b.id));
  const phone = await openDevice({ user: team.admin, path: '/labels', deviceScaleFactor });
  await choose(phone.page, 'All items');
  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: 'Small' }).click();
  await expect(phone.page.getByText('2 labels on 1 sheet')).toBeVisible();
  await expectAccessible(phone.page);

  const labels = await readLabels(await print(phone.page));
  const minted = labels[1]?.printed ?? '';
  expect(labels).toEqual([
    { name: 'A <b>', printed: '0012345678905', decoded: ['0012345678905'] },
    { name: 'C', printed: expect.stringMatching(/^T-\w{5}-\w{5}$/), decoded: [minted] },
  ]);
  await phone.setOffline(false);
  await expect.poll(async () => findByCode(await team.read(), minted)?.id).toBe(c.id);
});

test('every kind of sheet fills its pages exactly, from the chosen start', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/labels' });
  const stocks = {
    A4: { Small: 65, Medium: 21, Large: 8 },
    Letter: { Small: 60, Medium: 30, Large: 10 },
  };
  await choose(page, 'Blank codes');
  await page.getByRole('textbox', { name: 'Start at label' }).fill('4');
  for (const [paper, sizes] of Object.entries(stocks)) {
    for (const [size, perSheet] of Object.entries(sizes)) {
      const count = 2 * perSheet - 3;
      await page.getByRole('radio', { name: paper }).click();
      await page.getByRole('radio', { name: size }).click();
      await page.getByRole('textbox', { name: 'How many' }).fill(String(count));
      await expect(page.getByText(`${count} labels on 2 sheets`)).toBeVisible();

      const sheet = await print(page);
      expect(new Set(await sheet.locator('code').allInnerTexts()).size).toBe(count);
      await expect(sheet.locator('section:first-child article')).toHaveCount(perSheet - 3);
      const pdf = (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1');
      expect(pdf.match(/\/Type \/Page\b/g), `${paper} ${size}`).toHaveLength(2);
      await sheet.close();
      await page.locator('#printout').evaluate((frame) => frame.remove());
    }
  }
});

test('one label is made, read from the screen and printed as an app link', async ({
  team,
  openDevice,
}) => {
  const { id } = await team.create('item', { title: 'Arch', quantity: 1 });
  const { page } = await openDevice({
    user: team.admin,
    path: `/item/${id}`,
    colorScheme: 'dark',
    deviceScaleFactor,
  });
  await page.getByRole('button', { name: 'Add a QR code' }).click();
  await page.getByRole('button', { name: 'New code' }).click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const [code = ''] = await codesIn(await page.screenshot());
  await expect.poll(async () => findByCode(await team.read(), code)?.id).toBe(id);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Increase Copies' }).click();
  await page.getByRole('switch').click();
  const label = { name: 'Arch', printed: code, decoded: [appLinkFor(code)] };
  expect(await readLabels(await print(page))).toEqual([label, label]);
  await page.reload();
  await expect(page.getByRole('switch')).toBeChecked();
});
