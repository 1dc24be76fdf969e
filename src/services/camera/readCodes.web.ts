import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, it fetches its decoder from a CDN, and offline it silently reads nothing.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });

// prettier-ignore
const detector = new BarcodeDetector({
  formats: ['qr_code', 'data_matrix', 'aztec', 'code_128', 'code_39', 'code_93', 'ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf'],
});

export async function readCodes(video: HTMLVideoElement): Promise<string[]> {
  return (await detector.detect(video)).map(({ format, rawValue }) =>
    // Phones give a UPC's twelve printed digits. This decoder puts a zero before them.
    format === 'ean_13' || format === 'upc_a' ? rawValue.replace(/^0(?=\d{12}$)/, '') : rawValue,
  );
}
