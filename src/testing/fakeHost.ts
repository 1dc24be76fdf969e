import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { createApi } from '@/services/api/client';
import type { Host } from '@/services/device/types';
import type { FileStore } from '@/services/files/types';
import { memoryStorage } from './memoryStorage';

/** Hands a request to a server in this process, such as a Hono app's `request`. */
type Transport = (url: string, init: RequestInit) => Response | Promise<Response>;

/** A phone in memory. What it stores outlives the app, so a test can restart one on it. */
export interface FakeHost extends Host {
  setOnline(online: boolean): void;
  /** Files by address. Put one here to stand for a picked or captured file. */
  disk: Map<string, Uint8Array>;
  /** The entries of each storage, by its name. */
  databases: Map<string, Map<string, string>>;
}

export function adapterFor(transport: Transport): AxiosAdapter {
  return async (config) => {
    const response = await transport(`${config.baseURL}${config.url}`, {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal: config.signal as AbortSignal | undefined,
    });
    const { status, statusText } = response;
    return { status, statusText, data: await response.text(), headers: {}, config };
  };
}

export function fakeHost(server: Transport): FakeHost {
  const databases = new Map<string, Map<string, string>>();
  const disk = new Map<string, Uint8Array>();
  const wakers = new Set<() => void>();
  let secret: string | null = null;
  let online = true;

  const transport: Transport = async (url, init) => {
    const response = online && (await server(url, init));
    if (!response || !online) throw new Error('No network');
    return response;
  };

  return {
    disk,
    databases,
    now: () => Date.now(),
    newId: randomUUID,
    homeServer: null,
    secrets: { read: async () => secret, write: async (next) => void (secret = next) },
    connect: (connection) => createApi(connection, adapterFor(transport)),
    openFiles: (name) => memoryFiles(`file:///${name}/`, disk, transport),
    openStorage(name) {
      if (!databases.has(name)) databases.set(name, new Map());
      return memoryStorage(databases.get(name));
    },
    onWake(listener) {
      wakers.add(listener);
      return () => void wakers.delete(listener);
    },
    setOnline(next) {
      online = next;
      for (const wake of wakers) wake();
    },
  };
}

function memoryFiles(
  folder: string,
  disk: Map<string, Uint8Array>,
  transport: Transport,
): FileStore {
  const read = (uri: string): Uint8Array<ArrayBuffer> => {
    const bytes = disk.get(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    return new Uint8Array(bytes);
  };
  return {
    keep: async (sourceUri, path) => void disk.set(folder + path, read(sourceUri)),
    uri: async (path) => (disk.has(folder + path) ? folder + path : null),
    remove: async (path) => void disk.delete(folder + path),
    async upload(uri, { url, headers, fields, mimeType }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields ?? {})) body.append(name, value);
      body.append('file', new Blob([read(uri)], { type: mimeType }), 'file');
      const response = await transport(url, { method: 'POST', headers, body });
      return { status: response.status, body: await response.json().catch(() => null) };
    },
    async download({ url, headers }, path) {
      const response = await transport(url, { headers });
      if (!response.ok) throw new Error(`Download ended in ${response.status}`);
      disk.set(folder + path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
