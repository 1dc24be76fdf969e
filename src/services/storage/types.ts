import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** `setMany` is one transaction. */
export type KeyValueStore = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;

/** Holds the sign-in token. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string | null): Promise<void>;
}
