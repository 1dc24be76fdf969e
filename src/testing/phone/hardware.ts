import type { FakeHost } from '../fakeHost';

/** What the native modules of a rendered test stand on. */
export const hardware: {
  host?: FakeHost;
  camera: 'granted' | 'denied' | 'undetermined';
} = { camera: 'granted' };

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];

/** Puts a file that passes for a photo on the phone, and gives its address. */
export function newPhoto(): string {
  const { disk, newId } = hardware.host as FakeHost;
  const uri = `file:///cache/${newId()}.jpg`;
  disk.set(uri, Uint8Array.from([...JPEG_START, ...Buffer.from(uri)]));
  return uri;
}
