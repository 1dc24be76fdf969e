import { File } from 'expo-file-system';

/** `uri` is that of a picked file or of one in a FileStore. */
export async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export async function readText(uri: string): Promise<string> {
  return new File(uri).text();
}

export async function readBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}
