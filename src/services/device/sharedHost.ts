import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createApi } from '../api/client';
import { openFiles } from '../files/files';
import type { Host } from './types';

/** What phones and browsers do alike. */
export const sharedHost: Omit<Host, 'secrets' | 'homeServer'> = {
  now: () => Date.now(),
  newId: randomUUID,
  openStorage: createAsyncStorage,
  openFiles,
  connect: (connection) => createApi(connection),
  onWake(listener) {
    const subscriptions = [
      addNetworkStateListener(() => listener()),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
