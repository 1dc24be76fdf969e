/**
 * Each exported row carries a short hash of each of its values. On import, a value with its old
 * hash was not edited in the file, so whatever the team has made of it since is left alone.
 */
import { nameKey } from '../text/fold';
import type { Cell } from './grid';
import { fields, orNull, valueKey, type ItemValues } from './values';

const VERSION = 'v1:';

/** FNV-1a. It only has to tell an edit from no edit. */
function hash(text: string): string {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return text && (sum >>> 0).toString(36);
}

const tagHash = (name: string): string => hash(nameKey(name));

export function isFingerprint(cell: Cell | undefined): cell is string {
  return typeof cell === 'string' && cell.startsWith(VERSION);
}

export function fingerprintOf(values: Partial<ItemValues>): string {
  const hashes = fields.map((field) =>
    field === 'tags' ? values.tags?.map(tagHash).join('_') : hash(valueKey(field, values[field])),
  );
  return VERSION + hashes.join('.');
}

/** Tags are added and removed one by one, so a colleague's new tag outlives an edit to the others. */
function editedTags(exported: string, inFile: string[], current: string[]): string[] {
  const before = new Set(exported.split('_'));
  const after = new Set(inFile.map(tagHash));
  const held = new Set(current.map(tagHash));
  return [
    ...current.filter((name) => after.has(tagHash(name)) || !before.has(tagHash(name))),
    ...inFile.filter((name) => !before.has(tagHash(name)) && !held.has(tagHash(name))),
  ];
}

export function editedSince(
  fingerprint: string,
  inFile: Partial<ItemValues>,
  current: ItemValues,
): Partial<ItemValues> {
  const hashes = fingerprint.slice(VERSION.length).split('.');
  const edited = { ...inFile };
  fields.forEach((field, at) => {
    if (inFile[field] === undefined) return;
    if (field === 'tags') {
      edited.tags = orNull(editedTags(hashes[at] ?? '', inFile.tags ?? [], current.tags ?? []));
    } else if (hash(valueKey(field, inFile[field])) === hashes[at]) edited[field] = undefined;
  });
  return edited;
}
