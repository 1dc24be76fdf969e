import type { Page } from '@playwright/test';
import type { Server } from './server';

export async function signInByCode(page: Page, server: Server, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const field = page.getByRole('textbox', { name: 'Code', exact: true });
  await field.waitFor();
  await field.fill(await server.codeFor(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}
