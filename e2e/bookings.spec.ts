import { addSession, addWeddingStock, wallTime } from '@/testing/lending';
import { button } from './support/items';
import { expectFigure, expectShown, fill, openTab, press, printed } from './support/lending';
import { expect, expectAccessible, test } from './support/test';

const DAY = 86_400_000;

test('a booking warns of a clash by name, and is lent against its plan on the day', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => {
    const { chair } = addWeddingStock(tx);
    addSession(tx, {
      borrowerName: 'Okafor wedding',
      startAt: wallTime('2026-06-05'),
      days: 2,
      planned: [[chair, 180]],
    });
    addSession(tx, {
      borrowerName: 'Lindqvist wedding',
      startAt: wallTime('2026-06-12'),
      days: 2,
      planned: [[chair, 180]],
      isRental: true,
    });
  });
  const { page } = await openDevice({ user: team.admin });
  await page.clock.setSystemTime(wallTime('2026-06-01'));
  await page.goto('/out');
  await expectShown(page, 'Upcoming · 2');

  await press(page, 'New session');
  await fill(page, { Borrower: 'Garden party' });
  await press(
    page,
    /^Start, /,
    '6 Jun 2026',
    'Done',
    'Create booking',
    'Plan an item',
    /^Chair, quantity/,
  );
  await fill(page, { 'Planned quantity': '30' });
  await expectShown(page, '20 free on these dates');
  const warning = 'Chair: 10 short. Also needed by Okafor wedding (5 Jun 2026 – 7 Jun 2026).';
  await expectShown(page, warning);
  await press(page, 'Save', 'Plan a box or kit');
  await page.getByRole('dialog').getByText('Arch kit').click();
  await expectFigure(page, 'Planned rent', '265.00');
  await expectShown(page, warning);
  await expectAccessible(page);
  const note = await printed(page, 'hand-over note');
  await expect(note.locator('tbody tr').first()).toHaveText(/Chair.*4\.50 per day\s*30/s);

  await openTab(page, 'Bill');
  await expect(button(page, 'Chair · 30 × 4.50 × 1 day · 135.00')).toBeVisible();
  await expect((await printed(page, 'quote')).locator('tr').last()).toHaveText(
    /Left to pay\s*265\.00/,
  );

  await press(page, 'Back');
  await expect(button(page, /Short of stock/)).toHaveAccessibleName(/^Garden party/);

  await page.clock.setSystemTime(wallTime('2026-06-05 08:00'));
  await press(page, /^Okafor wedding/, 'Lend all planned');
  await expect(button(page, /^Chair · 180 out/)).toBeVisible();

  await press(page, 'Back', /^Garden party/, 'More actions', 'Cancel booking');
  await expect(button(page, 'Reopen session')).toBeVisible();
});

test('an extension that runs into a booking says how short it leaves it', async ({
  team,
  openDevice,
}) => {
  const session = await team.seed((tx) => {
    const { chair } = addWeddingStock(tx);
    addSession(tx, {
      borrowerName: 'Tuesday conference',
      startAt: tx.now + 2.5 * DAY,
      planned: [[chair, 190]],
    });
    return addSession(tx, { days: 1, lent: [[chair, 24]] });
  });
  const { page } = await openDevice({ user: team.admin, path: `/session/${session.id}` });
  await press(page, 'Extend');
  await expect(button(page, 'Extend session')).toBeVisible();
  await expect(page.getByText('Not enough stock')).toBeHidden();
  await press(page, '+2 days');
  await expectShown(page, /Chair: 14 short\. Also needed by Tuesday conference/);
});
