import { File } from 'expo-file-system';

/** `uri` is that of a picked file or of one in a FileStore. */
export async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}
