import type { Api, Connection } from '../api/client';
import type { FileStore } from '../files/types';
import type { KeyValueStore, SecretStore } from '../storage/types';

/** All that the store needs from the phone or browser it runs on. */
export interface Host {
  now(): number;
  newId(): string;
  openStorage(name: string): KeyValueStore;
  openFiles(name: string): FileStore;
  secrets: SecretStore;
  connect(connection: Connection): Api;
  /** The server that served the web app. On a phone the user names one. */
  homeServer: string | null;
  /** Calls back when the network changes or the app comes to the foreground. */
  onWake(listener: () => void): () => void;
}

/** `insecure` is plain HTTP to another machine, where browsers give no lock, camera or offline start. */
export type TabState = 'checking' | 'held' | 'waiting' | 'insecure';

/** Two tabs would overwrite each other's stored data, so only the one that holds this opens it. */
export interface TabLock {
  getState(): TabState;
  subscribe(listener: () => void): () => void;
}
