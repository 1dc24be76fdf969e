import { getDocumentAsync } from 'expo-document-picker';
import { readBytes } from '../files/read';

interface PickedDocument {
  fileName: string;
  mimeType: string;
  uri: string;
  /** In bytes. Check it against the limit before reading the file. */
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Gives null if the user chooses nothing. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (!assets?.[0]) return null;
  const { name, uri, size, mimeType = 'application/octet-stream' } = assets[0];
  const bytes = (): Promise<Uint8Array<ArrayBuffer>> => readBytes(uri);
  // Some of Android's cloud drives give no size.
  return { fileName: name, mimeType, uri, size: size ?? (await bytes()).length, bytes };
}
