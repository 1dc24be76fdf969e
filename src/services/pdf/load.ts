import { Asset } from 'expo-asset';
import { readBase64, readText } from '../files/read';

interface LoadedPdf {
  html: string;
  base64: string;
}

/** Reads a PDF and the page that shows it, both from this device. */
export async function loadPdf(uri: string): Promise<LoadedPdf> {
  // metro.config.js writes this file before anything is bundled.
  const viewer = Asset.fromModule(require('../../../generated/pdfViewer.html'));
  const { localUri } = await viewer.downloadAsync();
  const html = await readText(localUri ?? viewer.uri);
  return { html, base64: await readBase64(uri) };
}
