/** The scheme is the one in app.json. */
const LINK_START = 'inventorycatalogue://scan?code=';

/** A label that holds this opens the app from a phone's own camera. */
export function appLinkFor(code: string): string {
  // The router decodes a link more than once, so "B&1" would arrive as "B" and open the wrong thing.
  return /[&#+%]/.test(code) ? code : LINK_START + encodeURIComponent(code);
}

/** The code inside an app link. Any other text is a code as it stands. */
export function codeInLink(text: string): string {
  if (!text.startsWith(LINK_START)) return text;
  try {
    return decodeURIComponent(text.slice(LINK_START.length));
  } catch {
    return text;
  }
}
