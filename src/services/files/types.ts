import type { Endpoint } from '../api/client';

export const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export interface Upload extends Endpoint {
  mimeType: string;
  /** Sent beside the part named `file`. */
  fields?: Record<string, string>;
  timeoutMs: number;
}

/** One workspace's photos and manuals. Paths are relative, since a phone's app folder can move. */
export interface FileStore {
  /** Copies a picked or captured file out of the cache. Rejects if there is no room. */
  keep(sourceUri: string, path: string): Promise<void>;
  /** An address that an image or a viewer can show, or null if the file is gone. */
  uri(path: string): Promise<string | null>;
  remove(path: string): Promise<void>;
  /** Posts the file at `uri`. `body` is the reply's JSON, or null. Rejects if no reply comes. */
  upload(uri: string, upload: Upload): Promise<{ status: number; body: unknown }>;
  /** Keeps the whole file or nothing. Rejects on any failure, and on a reply that is a web page. */
  download(from: Endpoint, path: string): Promise<void>;
}
