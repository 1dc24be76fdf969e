import { photographed, printed } from '@/testing/printedPhotos';
import { giveFile } from '../support/files';
import { button, textbox } from '../support/items';
import { expect, test } from '../support/test';

test('check 10: with the AI service unreachable, Suggest falls back and changes no field', async ({
  server,
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/item/new' });
  await textbox(page, 'Notes').fill('From the van');
  await giveFile(page, 'Choose photo', 'label.jpg', await photographed(await printed('Lantern')));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await server.stop();

  await button(page, 'Suggest from photo').click();

  await expect(page.getByText('No suggestions — fill in manually')).toBeVisible();
  await expect(textbox(page, 'Title')).toHaveValue('');
  await expect(textbox(page, 'Notes')).toHaveValue('From the van');
});
