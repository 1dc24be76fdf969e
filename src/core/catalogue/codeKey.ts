import type { AnyRecord } from '../records/registry';
import { codeInLink } from './appLink';

/** Crockford's alphabet: no I, L, O or U, which are misread. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const MINTED = new RegExp(`^[TBPX](?:[ -]?[${CODE_ALPHABET}]{5}){2}$`, 'i');

/** A code as it is stored: without an app link around it, or a scanner's line ends and separators. */
export function cleanCode(code: string): string {
  return codeInLink(code.trim())
    .replace(/[\u0000-\u001f\u007f]/g, '')
    .trim();
}

/**
 * Two codes with one key are the same code. Case is ignored, except in links, where it tells
 * stickers apart. Dashes are ignored in the codes that this app mints.
 */
export function codeKey(code: string): string {
  const clean = cleanCode(code);
  if (clean.includes('://')) return clean;
  return (MINTED.test(clean) ? clean.replace(/[ -]/g, '') : clean).toUpperCase();
}

/** A deleted record lets go of its code. */
export function heldCodeKey(record: AnyRecord): string | null {
  return !record.deleted && 'qrCode' in record && record.qrCode ? codeKey(record.qrCode) : null;
}
