import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Spreadsheets are also saved as Windows-1252 and UTF-16. Expo's decoder knows only UTF-8, and
// Node 20's drops the € and the curly quotes of Windows-1252.
Object.assign(globalThis, { TextDecoder });
