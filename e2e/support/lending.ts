import { expect, type Locator, type Page } from '@playwright/test';
import { button, textbox } from './items';

/** Presses these buttons, one after the other. */
export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).last().click();
}

export async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await textbox(page, name).fill(value);
  }
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function typeCode(page: Page, code: string): Promise<void> {
  await fill(page, { 'Type a code': code });
  await page.keyboard.press('Enter');
}

export async function expectShown(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function expectFigure(page: Page, label: string, amount: string): Promise<void> {
  await expect(page.getByRole('group', { name: `${label} ${amount} USD` })).toBeVisible();
}

/** Prints from the session's menu, and gives the page that went to the printer. */
export async function printed(page: Page, document: string): Promise<Locator> {
  await press(page, 'More actions', `Print ${document}`);
  const sheet = page.frameLocator('#printout').locator('html');
  await expect(sheet.locator('h1')).toHaveText(document, { ignoreCase: true });
  return sheet;
}
