import type { Page } from '@playwright/test';
import type { SignIn } from '@/store/account/vault';

/** Stores a sign-in where the web app keeps it, which spares each test the sign-in screens. */
export async function storeSignIn(
  page: Page,
  { serverUrl, account, token }: SignIn,
): Promise<void> {
  await page.goto(`${serverUrl}/manifest.json`);
  await store(page, 'secrets', 'sign-in', { serverUrl, userId: account.user.id, token });
  await store(page, 'account', 'profile', { serverUrl, account });
}

function store(page: Page, database: string, key: string, value: object): Promise<void> {
  return page.evaluate(
    (entry) =>
      new Promise<void>((resolve) => {
        const opening = indexedDB.open(entry.database, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          writing.objectStore('entries').put(entry.text, entry.key);
          writing.oncomplete = () => resolve();
        };
      }),
    { database, key, text: JSON.stringify(value) },
  );
}
