import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { RecordType } from '@/core/records/registry';
import { signIn } from '@/testing/apiCaller';
import { demo } from '../scripts/demo/seed';
import { projectRoot } from '../scripts/expo';
import { test } from './support/demo';
import { button } from './support/items';
import { expect, expectAccessible } from './support/test';

const routes = readdirSync(join(projectRoot, 'app/(app)'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/^\(tabs\)\/|(\/index)?\.tsx$/g, ''))
  // A receipt lives on the device that photographed it, so the demo has none.
  .filter((route) => route !== 'receipt/[id]');

/** The record that stands for `[id]` under each first step of a route, by a text that it holds. */
const samples: Record<string, [RecordType, string]> = {
  category: ['category', 'Seating'],
  container: ['container', 'Birch arch kit'],
  item: ['item', 'Arch pole'],
  label: ['item', 'Arch pole'],
  location: ['location', 'Bay 4'],
  manual: ['attachment', '.pdf'],
  packing: ['packingList', ''],
  session: ['borrowSession', 'Tidewick'],
  tag: ['tag', 'Rustic'],
  tutorial: ['tutorial', 'birch arch'],
};

/** Controls smaller than a thumb, and whatever reaches past the side with no way to scroll to it. */
function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const CONTROLS =
      'a, button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const inStrip = (node: Element | null): boolean =>
      !!node && (getComputedStyle(node).overflowX === 'auto' || inStrip(node.parentElement));
    return [...document.querySelectorAll('body *')]
      .filter((node) => node.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .flatMap((node) => {
        const { left, right, width, height } = node.getBoundingClientRect();
        const name = node.ariaLabel ?? node.textContent;
        if (node.matches(CONTROLS) && Math.round(Math.min(width, height)) < 48) {
          return `${name} measures ${width} × ${height}`;
        }
        const outside = left < -0.5 || right > innerWidth + 0.5;
        return name && outside && !inStrip(node.parentElement) ? `${name} is cut off` : [];
      });
  });
}

/** Goes there as the browser's Forward button would, which spares a start of the app. */
async function follow(page: Page, path: string): Promise<void> {
  const left = await page.title();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page).not.toHaveTitle(left);
  await expect(page).toHaveURL(path);
}

test('every screen fits a small phone, has targets for a thumb and passes axe', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const admin = await signIn(server, demo.admin);
  const records = await admin.records();
  const { page } = await openDevice({
    user: { serverUrl: server.url, token: admin.token!, account: await admin.call('GET /auth/me') },
    viewport: { width: 360, height: 740 },
  });
  await expect(button(page, 'Synced')).toBeVisible();

  function sampleFor(route: string): string {
    const [type, text] = samples[route.split('/')[0]!]!;
    return records.find((record) => record.type === type && JSON.stringify(record).includes(text))!
      .id;
  }

  async function inspect(): Promise<void> {
    expect.soft(await layoutFaults(page), page.url()).toEqual([]);
    await expectAccessible(page);
  }

  for (const route of routes) {
    await test.step(route, async () => {
      await follow(
        page,
        `/${route.replace('[type]', 'item').replace('[id]', () => sampleFor(route))}`,
      );
      await expect(button(page, 'Synced')).toBeVisible();
      await expect(page.getByText(/is not here$/)).toHaveCount(route === '+not-found' ? 1 : 0);
      await inspect();
      const segments = await page.getByRole('main').getByRole('tab').all();
      for (const segment of segments.slice(1)) {
        await segment.click();
        await inspect();
      }
    });
  }
});
