import { fail, ok, type Result } from '../result';

const ADDRESS = /^(?:(https?):\/\/)?([^\s/:?#@[\]]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;
const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/**
 * The origin of a server, from its name or from any link to it. A device keeps its data under this
 * text, so every spelling has to give the same one. Plain HTTP would show the sign-in to whoever
 * carries it, and is for the local network only.
 */
export function parseServerAddress(
  typed: string,
): Result<string, { kind: 'notAnAddress' | 'insecure' }> {
  const [, given, host, port = ''] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return fail({ kind: 'notAnAddress' });
  const isLocal = LOCAL_HOST.test(host);
  const scheme = given ?? (isLocal ? 'http' : 'https');
  if (scheme === 'http' && !isLocal) return fail({ kind: 'insecure' });
  const usualPort = scheme === 'http' ? ':80' : ':443';
  return ok(`${scheme}://${host}${port === usualPort ? '' : port}`);
}
