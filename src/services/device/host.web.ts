import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { startServiceWorker } from './serviceWorker.web';
import { sharedHost } from './sharedHost';
import { tabLock } from './tabLock';
import type { Host } from './types';

const KEY = 'sign-in';

const secrets = createAsyncStorage('secrets');

// Only the working tab may switch versions. Offline the attempt fails, and the last version stays.
function installOnceHeld(): void {
  if (!__DEV__ && tabLock.getState() === 'held') startServiceWorker().catch(() => undefined);
}
installOnceHeld();
tabLock.subscribe(installOnceHeld);

export const host: Host = {
  ...sharedHost,
  homeServer: window.location.origin,
  secrets: {
    read: () => secrets.getItem(KEY),
    write(secret) {
      if (secret === null) return secrets.removeItem(KEY);
      // Otherwise a browser that runs short of space may throw away unsent work.
      void navigator.storage.persist();
      return secrets.setItem(KEY, secret);
    },
  },
};
