import type { Ref } from 'react';

export interface PdfFrameHandle {
  postMessage(text: string): void;
}

export interface PdfFrameProps {
  title: string;
  /** The viewer's page. */
  html: string;
  onMessage(text: string): void;
  /** The system ended the page, usually for want of memory. */
  onStopped(): void;
  ref: Ref<PdfFrameHandle>;
}
