/** Text that a spreadsheet would run as a formula, or turn into a number or a date. */
const MISREAD = /^'*(?:[=+\-@\t\r\n]|\d[\d.,/:%eE+ -]*$)/;

/** A leading apostrophe keeps it text. */
export function escapeText(text: string): string {
  return MISREAD.test(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && MISREAD.test(text) ? text.slice(1) : text;
}
