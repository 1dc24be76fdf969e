import { expect, type Locator, type Page } from '@playwright/test';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function textbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function itemRow(page: Page, title: string): Locator {
  return page.locator(`[aria-label^="${title}, quantity "]:visible`);
}

/** Rows are recycled, so their order on the screen is not their order in the document. */
export async function expectItems(page: Page, titles: string[]): Promise<void> {
  const shown = (): Promise<unknown[]> =>
    page
      .locator('[aria-label*=", quantity "]:visible')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel?.split(', quantity ')[0]),
      );
  await expect.poll(shown).toEqual(titles);
}
