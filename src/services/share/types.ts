export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}
