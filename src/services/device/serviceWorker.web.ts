/**
 * Keeps the app's files in the browser, so that it starts with no network. A new version downloads
 * in the background and takes over at the next start, never under someone's hands.
 */
export async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const update = (await serviceWorker.getRegistration())?.waiting;
  if (update) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    return update.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register('/sw.js');
  const { active } = await serviceWorker.ready;
  // A forced reload, or one just as the worker starts, leaves the page without the stored files.
  if (!serviceWorker.controller) active?.postMessage({ type: 'CLAIM' });
}
