import { getLive, listLive } from '@/core/data/catalogue';
import { createItem } from '@/core/items/save';
import { ensurePlace } from '@/core/storage/paths';
import { lendOn } from '@/testing/items';
import { button, expectItems, itemRow, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('saves every field, and shows each on the item', async ({ team, openDevice }) => {
  const place = await team.seed((tx) => ensurePlace(tx, { path: ['Barn', 'Bay 2', 'Shelf A'] }));
  const { page } = await openDevice({ user: team.admin, path: '/item/new?code=S-100' });
  await textbox(page, 'Title').fill('  Guéridon   doré ');
  await textbox(page, 'Quantity').fill('1,200');
  await button(page, /^Location or container/).click();
  await page.getByRole('searchbox').fill('shelf');
  await button(page, /^Shelf A, shelf/).click();
  await button(page, /^Category/).click();
  await page.getByRole('searchbox').fill('Tables');
  await button(page, 'Create “Tables”').click();
  await button(page, 'Add tag').click();
  for (const tag of ['Gold', 'Fragile']) {
    await page.getByRole('searchbox').fill(tag);
    await page.keyboard.press('Enter');
  }
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await textbox(page, 'Notes').fill('Marble top lifts off');
  await textbox(page, 'Rental price').fill('4,50');
  await page.getByRole('radio', { name: 'Per event' }).click();
  await textbox(page, 'Unit cost').fill('$45');
  await textbox(page, 'Par level').fill('1500');
  await button(page, 'Save').click();

  await itemRow(page, 'Guéridon doré').click();
  for (const fact of [
    'Damaged',
    'Shelf A',
    'Tables',
    'Gold, Fragile',
    'Marble top lifts off',
    '4.50 USD per event',
    '45.00 USD',
    '1,500 (300 short)',
    'S-100',
  ]) {
    await expect(page.getByRole('main')).toContainText(fact);
  }
  await expectAccessible(page);
  await expect
    .poll(async () => listLive(await team.read(), 'item'))
    .toMatchObject([{ title: 'Guéridon doré', quantity: 1200, rentalPrice: 450, ...place }]);
});

test('asks about a number in the title once, and again only when it changes', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/item/new' });
  await textbox(page, 'Title').pressSequentially('Chair 4');
  await button(page, 'Use 4').click();
  await textbox(page, 'Title').press('End');
  await page.keyboard.press('0');
  await expect(button(page, 'Use 40')).toBeVisible();
  await textbox(page, 'Quantity').selectText();
  await page.keyboard.type('125', { delay: 30 });
  await button(page, 'Save').click();

  await itemRow(page, 'Chair 40').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Notes').fill('Stack 8 high');
  await button(page, 'Save').click();
  await expect(page.getByRole('main')).toContainText('Stack 8 high');

  await button(page, 'Edit').click();
  await textbox(page, 'Title').fill('Chair 41');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Keep 125').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Quantity 125' })).toBeVisible();
});

test('puts each error beside its field and keeps what was typed', async ({ team, openDevice }) => {
  await team.create('item', { title: 'Lantern', quantity: 1, qrCode: 'S-1' });
  const { page } = await openDevice({ user: team.admin, path: '/item/new' });
  const mistakes = [
    ['Title', ' ', 'Give the item a title'],
    ['Quantity', '-3', 'Enter 0 or more'],
    ['QR code', 's-1', /Lantern/],
    ['Rental price', 'cheap', 'Enter a number'],
    ['Par level', '2.5', 'Enter a whole number'],
  ] as const;
  for (const [name, typed] of mistakes) await textbox(page, name).fill(typed);
  await button(page, 'Save').click();
  for (const [name, typed, error] of mistakes) {
    await expect(textbox(page, name)).toHaveAccessibleDescription(error);
    await expect(textbox(page, name)).toHaveValue(typed);
  }
  await expect(textbox(page, 'Title')).toBeFocused();
  await expect(textbox(page, 'Title')).toBeInViewport();
});

test('adds one item after another on a shelf, and asks before dropping a half-typed one', async ({
  team,
  openDevice,
}) => {
  const { locationId } = await team.seed((tx) => ensurePlace(tx, { path: ['Barn'] }));
  const { id: categoryId } = await team.create('category', { name: 'Linens' });
  const { page } = await openDevice({ user: team.admin, path: `/location/${locationId}` });
  await button(page, 'Add item').click();
  await button(page, /^Category/).click();
  await page.getByRole('radio', { name: 'Linens' }).click();
  for (const title of ['Napkin', 'Runner']) {
    await textbox(page, 'Title').fill(title);
    await button(page, 'Save and add another').click();
    await expect(textbox(page, 'Title')).toBeEmpty();
    await expect(textbox(page, 'Title')).toBeFocused();
  }
  await page.keyboard.type('Dra');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Title')).toHaveValue('Dra');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await expectItems(page, ['Napkin', 'Runner']);
  const kept = { locationId, categoryId };
  await expect.poll(async () => listLive(await team.read(), 'item')).toMatchObject([kept, kept]);
});

test("asks before the browser's Back button or a reload drops an edit", async ({
  team,
  openDevice,
}) => {
  const { id } = await team.create('item', { title: 'Chair', quantity: 1 });
  const { page } = await openDevice({ user: team.admin, path: `/item/${id}` });
  await button(page, 'Edit').click();
  await textbox(page, 'Notes').fill('Covers on');

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await asked;
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(`/item/${id}/edit`);
  await expect(textbox(page, 'Notes')).toHaveValue('Covers on');

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Chair' })).toBeVisible();
});

test('counts the units that are out, and records a change of condition', async ({
  team,
  openDevice,
}) => {
  const chair = await team.create('item', { title: 'Chair', quantity: 200 });
  await team.seed((tx) => lendOn(tx, chair, { lend: 180 }));
  const { page } = await openDevice({ user: team.admin, path: `/item/${chair.id}/edit` });
  const quantity = textbox(page, 'Quantity');
  await expect(quantity).toHaveAccessibleDescription(/including 180 out/);
  await quantity.fill('20');
  await button(page, 'Save').click();
  await expect(quantity).toHaveAccessibleDescription(/180 are out/);
  await quantity.fill('198');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Available 18' })).toBeVisible();
  await expect(page.getByText('OK → Damaged')).toBeVisible();
});

test("an open editor leaves a colleague's changes to other fields alone", async ({
  team,
  openDevice,
}) => {
  const { id } = await team.create('item', { title: 'Chair', quantity: 200 });
  const phone = await openDevice({ user: team.admin, path: `/item/${id}/edit` });
  await textbox(phone.page, 'Notes').fill('Covers on');
  const pulled = phone.page.waitForResponse(
    async (reply) =>
      reply.url().includes('/sync/pull') && (await reply.text()).includes('Gold chair'),
  );
  await team.seed((tx) => tx.edit('item', id, { title: 'Gold chair', quantity: 190 }));
  await pulled;
  await button(phone.page, 'Save').click();
  await expect
    .poll(async () => getLive(await team.read(), 'item', id))
    .toMatchObject({ title: 'Gold chair', quantity: 190, notes: 'Covers on' });
});

test('duplicates an item without its code', async ({ team, openDevice }) => {
  const { id } = await team.run(createItem, {
    title: 'Napkin ivory',
    quantity: 400,
    rentalPrice: 120,
    qrCode: 'N-1',
    tags: ['Classic'],
  });
  const { page } = await openDevice({ user: team.admin, path: `/item/${id}` });
  await button(page, 'More actions').click();
  await button(page, 'Duplicate').click();
  await expect(textbox(page, 'QR code')).toBeEmpty();
  await textbox(page, 'Title').fill('Napkin sage');
  await button(page, 'Save').click();
  await button(page, 'View').click();
  await expect(page.getByRole('main')).toContainText(/Napkin sage.*Classic.*1\.20 USD/);
});

test('an expiry date picked in Los Angeles is the same day in Auckland', async ({
  team,
  openDevice,
}) => {
  const { id } = await team.create('item', {
    title: 'Fuel',
    quantity: 1,
    expiryDate: '2027-03-15',
  });
  const start = { user: team.admin, path: `/item/${id}` };
  const { page } = await openDevice({ ...start, timezoneId: 'America/Los_Angeles' });
  await button(page, 'Edit').click();
  await button(page, 'Expiry date, 15 Mar 2027').click();
  await button(page, /\b1 Mar(ch)? 2027/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('1 Mar 2027', { exact: true })).toBeVisible();

  const auckland = await openDevice({ ...start, timezoneId: 'Pacific/Auckland' });
  await expect(auckland.page.getByText('1 Mar 2027', { exact: true })).toBeVisible();
  expect(getLive(await team.read(), 'item', id)?.expiryDate).toBe('2027-03-01');
});
