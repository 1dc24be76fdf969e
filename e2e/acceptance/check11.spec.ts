import { expect, expectAccessible, test } from '../support/test';

test('check 11: a member who opens More finds no Team entry', async ({ team, openDevice }) => {
  const { page } = await openDevice({ user: await team.addMember('crew@example.com') });
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('crew@example.com · Member')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Team/ })).toHaveCount(0);
  await expectAccessible(page);
});
