import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { DOWNLOAD_TIMEOUT_MS, type FileStore } from './types';

/** Photos stop short of filling the phone, so that records can still be saved. */
const RESERVE_BYTES = 50 * 1024 * 1024;

export function openFiles(name: string): FileStore {
  const folder = new Directory(Paths.document, 'media', name);

  function makeRoom(bytes: number): void {
    if (Paths.availableDiskSpace < bytes + RESERVE_BYTES) throw new Error('The device is full');
    folder.create({ intermediates: true, idempotent: true });
  }

  return {
    async keep(sourceUri, path) {
      const source = new File(sourceUri);
      makeRoom(source.size);
      await source.copy(new File(folder, path), { overwrite: true });
    },
    async uri(path) {
      const file = new File(folder, path);
      return file.exists ? file.uri : null;
    },
    remove: async (path) => discard(new File(folder, path)),
    async upload(uri, { url, headers, mimeType, fields, timeoutMs }) {
      const { status, body } = await new File(uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers,
        mimeType,
        parameters: fields,
        // On iOS a background session waits for a network instead of failing.
        sessionType: 'foreground',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status, body: jsonOrNull(body) };
    },
    async download({ url, headers }, path) {
      makeRoom(0);
      // Android writes straight into the target, so a broken transfer would leave half a file.
      const part = new File(folder, `${path}.part`);
      try {
        const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
        await File.downloadFileAsync(url, part, { headers, signal, idempotent: true });
        if (isWebPage(part)) throw new Error('The reply is a web page');
        await part.move(new File(folder, path), { overwrite: true });
      } catch (error) {
        discard(part);
        throw error;
      }
    },
  };
}

function discard(file: File): void {
  if (file.exists) file.delete();
}

/** A download shows no headers, so a Wi-Fi sign-in page is told by its first character. */
function isWebPage(file: File): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return /^\s*(<|$)/.test(new TextDecoder().decode(handle.readBytes(64)));
  } finally {
    handle.close();
  }
}

function jsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
