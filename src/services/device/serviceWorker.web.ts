/**
 * Keeps the app's files in the browser, so that it starts with no network. A new version downloads
 * in the background and takes over at the next start, never under someone's hands.
 */
export async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const update = (await serviceWorker.getRegistration())?.waiting;
  if (!update) return void (await serviceWorker.register('/sw.js'));
  serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  update.postMessage({ type: 'SKIP_WAITING' });
}
