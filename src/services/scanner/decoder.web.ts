import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera fetches its decoder from a CDN, and offline it silently reads nothing. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
}
