import { button, itemRow, textbox } from '../support/items';
import { expect, expectAccessible, test } from '../support/test';

test('check 4: typing "Chair 40" opens the quantity picker, and Save waits for a choice', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/items' });
  await button(page, 'Add item').click();
  const picker = page.getByRole('group', { name: 'Choose a quantity' });
  await expect(textbox(page, 'Title')).toBeFocused();

  for (const key of 'Chair 40') {
    await page.keyboard.press(key);
    await expect(picker).toBeVisible({ visible: /\d/.test(key) });
    await expect(textbox(page, 'Title')).toBeFocused();
  }
  await expect(textbox(page, 'Title')).toHaveValue('Chair 40');
  await expect(textbox(page, 'Quantity')).toHaveValue('40');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Save and add another')).toBeDisabled();
  await expectAccessible(page);

  await button(picker, 'Use 40').click();
  await expect(picker).toBeHidden();
  await button(page, 'Save').click();
  await expect(itemRow(page, 'Chair 40')).toContainText('×40');
});
