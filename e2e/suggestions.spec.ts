import { listLive } from '@/core/data/catalogue';
import { photographed, printed } from '@/testing/printedPhotos';
import { giveFile } from './support/files';
import { button, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('a label is proposed once online, and saved only after it is accepted', async ({
  team,
  openDevice,
}) => {
  const lighting = await team.create('category', { name: 'Lighting' });
  const label = await printed('<span size="200%">Festoon Lights</span>\nWarm white');
  const { page, setOffline } = await openDevice({ user: team.admin, path: '/item/new' });
  const suggest = button(page, 'Suggest from photo');
  await suggest.click();
  await expect(page.getByText('Add a photo first')).toBeVisible();
  await giveFile(page, 'Choose photo', 'label.jpg', await photographed(label, { turn: 10 }));
  await expect(button(page, 'Photo 1')).toBeVisible();

  await setOffline(true);
  await suggest.click();
  await expect(page.getByText('No suggestions — fill in manually')).toBeVisible();
  await setOffline(false);

  await suggest.click();
  await expect(textbox(page, 'Title')).toHaveValue('Festoon Lights');
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await expect(textbox(page, 'Title')).toHaveValue('');

  await suggest.click();
  await button(page, 'Accept').click();
  expect(listLive(await team.read(), 'item')).toEqual([]);
  await button(page, 'Save').click();
  await expect
    .poll(async () => listLive(await team.read(), 'item'))
    .toMatchObject([
      { title: 'Festoon Lights', notes: 'Warm white', categoryId: lighting.id, aiSuggested: true },
    ]);
});
