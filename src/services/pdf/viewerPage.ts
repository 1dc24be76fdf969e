/** Runs inside the WebView or the iframe, not in the app. scripts/pdfViewer.js bundles it. */
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { FromViewer, ToViewer } from './messages';

declare const WORKER_SOURCE: string;
declare const RESOURCES: Record<string, string>;
declare const window: Window & { ReactNativeWebView?: { postMessage(text: string): void } };

/** A page stays sharp when pinched to this size. Drawn any larger, it looks ragged unpinched. */
const ZOOM = 2;
/** Well within what a phone allows one canvas. */
const MOST_PIXELS = 6_000_000;

const parts: Uint8Array<ArrayBuffer>[] = [];
let pdf: PDFDocumentProxy;
let wanted = 0;
let drawing = Promise.resolve();

function tell(message: FromViewer): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

function decode(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

class BundledResources {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = RESOURCES[filename];
    if (!base64) throw new Error(`${filename} is not bundled`);
    return decode(base64);
  }
}

async function open(): Promise<void> {
  try {
    const data = await new Blob(parts.splice(0)).arrayBuffer();
    pdf = await getDocument({ data, BinaryDataFactory: BundledResources }).promise;
    if (pdf.numPages === 0) throw new Error('The document has no pages');
    tell({ kind: 'opened', pages: pdf.numPages });
  } catch (error) {
    const locked = (error as Error).name === 'PasswordException';
    tell({ kind: 'failed', reason: locked ? 'locked' : 'damaged' });
  }
}

async function draw(number: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const sharp = (document.body.clientWidth * window.devicePixelRatio * ZOOM) / width;
  const largest = Math.sqrt(MOST_PIXELS / (width * height));
  const viewport = page.getViewport({ scale: Math.min(sharp, largest) || largest });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  // A canvas's content is what a screen reader says. Safari cannot iterate over a stream.
  const reader = page.streamTextContent().getReader();
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    for (const { str = '', hasEOL } of read.value.items) canvas.append(str, hasEOL ? '\n' : '');
  }
  page.cleanup();
  return canvas;
}

/** Pages that were turned past while another was being drawn are never drawn. */
async function show(page: number): Promise<void> {
  if (page !== wanted) return;
  const canvas = await draw(page).catch(() => tell({ kind: 'pageFailed', page }));
  // iOS holds on to a canvas's memory until it is emptied.
  for (const old of document.querySelectorAll('canvas')) old.width = 0;
  document.body.replaceChildren(canvas ?? '');
  window.scrollTo(0, 0);
}

function receive({ data }: MessageEvent<string>): void {
  const message: ToViewer = JSON.parse(data);
  if (message.kind === 'part') parts.push(decode(message.base64));
  else if (message.kind === 'open') void open();
  else {
    wanted = message.page;
    drawing = drawing.then(() => show(message.page));
  }
}

const worker = new Worker(
  URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })),
);
worker.addEventListener('error', () => tell({ kind: 'failed', reason: 'viewerStopped' }));
GlobalWorkerOptions.workerPort = worker;
// Android sends its messages to the document, where only a capturing listener hears them.
window.addEventListener('message', receive, { capture: true });
tell({ kind: 'ready' });
