import * as SecureStore from 'expo-secure-store';
import { sharedHost } from './sharedHost';
import type { Host } from './types';

const KEY = 'sign-in';

// iOS may start the app while the phone is locked. The token stays out of backups to other phones.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const host: Host = {
  ...sharedHost,
  homeServer: null,
  secrets: {
    read: () => SecureStore.getItemAsync(KEY, options),
    write: (secret) =>
      secret === null
        ? SecureStore.deleteItemAsync(KEY, options)
        : SecureStore.setItemAsync(KEY, secret, options),
  },
};
