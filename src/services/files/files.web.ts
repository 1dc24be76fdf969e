import { createStore, del, get, set } from 'idb-keyval';
import { DOWNLOAD_TIMEOUT_MS, type FileStore } from './types';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export function openFiles(name: string): FileStore {
  const store = createStore(`media-${name}`, 'files');
  // One address for each file, so that the browser decodes a picture once.
  const addresses = new Map<string, string>();

  function forget(path: string): void {
    const address = addresses.get(path);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(path);
  }

  async function put(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    forget(path);
  }

  return {
    keep: async (sourceUri, path) => put(path, await blobAt(sourceUri)),
    async uri(path) {
      const blob = addresses.has(path) ? undefined : await get<Blob>(path, store);
      if (blob && !addresses.has(path)) addresses.set(path, URL.createObjectURL(blob));
      return addresses.get(path) ?? null;
    },
    async remove(path) {
      await del(path, store);
      forget(path);
    },
    async upload(uri, { url, headers, mimeType, fields = {}, timeoutMs }) {
      const body = new FormData();
      for (const [field, value] of Object.entries(fields)) body.append(field, value);
      body.append('file', new Blob([await blobAt(uri)], { type: mimeType }), 'file');
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.json().catch(() => null) };
    },
    async download({ url, headers }, path) {
      const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      const blob = await response.blob();
      if (!response.ok) throw new Error(`The download ended in ${response.status}`);
      if (blob.type.startsWith('text/html')) throw new Error('The reply is a web page');
      await put(path, blob);
    },
  };
}
