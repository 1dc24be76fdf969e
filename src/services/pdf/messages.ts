/** What the app and the viewer's page say to each other, as JSON. */
export type ToViewer =
  { kind: 'part'; base64: string } | { kind: 'open' } | { kind: 'show'; page: number };

export type PdfFailure = 'damaged' | 'locked' | 'viewerStopped';

export type FromViewer =
  | { kind: 'ready' }
  | { kind: 'opened'; pages: number }
  | { kind: 'failed'; reason: PdfFailure }
  | { kind: 'pageFailed'; page: number };
