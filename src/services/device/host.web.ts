import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { sharedHost } from './sharedHost';
import type { Host } from './types';

const KEY = 'sign-in';

const secrets = createAsyncStorage('secrets');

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
