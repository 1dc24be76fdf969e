import type { Tx } from '@/core/data/transaction';
import { addSession, dueYesterday } from '@/testing/lending';
import { button } from '../support/items';
import { openTab } from '../support/lending';
import { expect, test } from '../support/test';

const oneLanternOut = (tx: Tx) =>
  addSession(tx, { lent: [[tx.create('item', { title: 'Lantern', quantity: 1 }), 1]] });

test('check 6: a session due yesterday with lines outstanding shows as overdue', async ({
  team,
  openDevice,
}) => {
  await team.seed(dueYesterday);
  const { page } = await openDevice({ user: team.admin });
  await openTab(page, /^Out, 1 overdue/);
  await expect(button(page, /^Harbour gala/)).toContainText('Overdue');
});

test('a session turns overdue while the Out tab stays open', async ({ team, openDevice }) => {
  const { dueAt } = await team.seed(oneLanternOut);
  const { page } = await openDevice({ user: team.admin });
  await page.clock.install({ time: dueAt - 60_000 });
  await page.goto('/out');
  await expect(button(page, /^Harbour gala · Open/)).toBeVisible();
  await page.clock.fastForward('01:01');
  await expect(button(page, /^Harbour gala · Overdue/)).toBeVisible();
});

test('a session that fell due behind another tab is overdue once it is shown', async ({
  team,
  openDevice,
}) => {
  const { dueAt } = await team.seed(oneLanternOut);
  const { page } = await openDevice({ user: team.admin });
  await page.clock.install({ time: dueAt - 60_000 });
  await page.goto('/out');
  await expect(button(page, /^Harbour gala · Open/)).toBeVisible();
  await openTab(page, 'More');
  await page.clock.fastForward('01:01');
  await openTab(page, /^Out, 1 overdue/);
  await expect(button(page, /^Harbour gala · Overdue/)).toBeVisible();
});
