import { signInByCode } from '../support/account';
import { button, textbox } from '../support/items';
import { expect, expectAccessible, test } from '../support/test';

test('check 1: a new organisation starts with an empty item list and three ways to add', async ({
  openDevice,
  server,
}) => {
  const { page } = await openDevice();
  await signInByCode(page, server, 'owner@example.com');
  await textbox(page, 'Organisation name').fill('Willow Events');
  await button(page, 'Create organisation').click();

  await expect(page.getByRole('heading', { name: 'No items yet' })).toBeVisible();
  await expect(page).toHaveURL('/items');
  await expectAccessible(page);
  for (const [name, path] of Object.entries({
    'Add item': '/item/new',
    'Import receipt': '/receipt',
    Scan: '/scan',
  })) {
    await button(page.getByRole('main'), name).click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
  }
});
