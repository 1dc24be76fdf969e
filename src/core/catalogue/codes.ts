import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { limits } from '../limits';
import type { RecordOf } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { CODE_ALPHABET, cleanCode, codeKey, heldCodeKey } from './codeKey';

/** Items, containers and locations share one namespace of codes. */
export const codedTypes = ['item', 'container', 'location'] as const;
export type CodedType = (typeof codedTypes)[number];
export type Coded = RecordOf<CodedType>;
export type CodeFailure = { kind: 'duplicateCode'; holder: Coded } | { kind: 'codeTooLong' };

const PREFIXES = { item: 'T', container: 'B', location: 'P', blank: 'X' };

const withoutLeadingZeros = (key: string): string => key.replace(/^0+/, '');

const holderIndexes = codedTypes.map((type) =>
  groupBy(type, (record) => record.qrCode && withoutLeadingZeros(codeKey(record.qrCode))),
);

function lookAlikes(db: Catalogue, key: string): Coded[] {
  return holderIndexes.flatMap((holders) => holders(db, withoutLeadingZeros(key)));
}

export function findByCode(db: Catalogue, code: string): Coded | undefined {
  const key = codeKey(code);
  return lookAlikes(db, key).find((record) => heldCodeKey(record) === key);
}

/** Records whose code differs only by leading zeros. Offer them; never act on them unasked. */
export function nearMatches(db: Catalogue, code: string): Coded[] {
  const key = codeKey(code);
  return lookAlikes(db, key).filter((record) => heldCodeKey(record) !== key);
}

export function nameOf(record: Coded): string {
  return record.type === 'item' ? record.title : record.name;
}

/** `T-7K2MQ-9XW4B`. Its 50 random bits let offline devices mint without asking each other. */
export function mintCode(type: CodedType | 'blank', randomUuid: string): string {
  const hex = randomUuid.slice(0, 8) + randomUuid.slice(-12);
  const letters = hex.replace(/../g, (byte) => CODE_ALPHABET.charAt(parseInt(byte, 16) % 32));
  return `${PREFIXES[type]}-${letters.slice(0, 5)}-${letters.slice(5)}`;
}

/** The code to store on a record, or why it cannot have it. A blank code is no code. */
export function checkCode(
  db: Catalogue,
  code: string | null,
  ownerId?: string,
): Result<string | null, CodeFailure> {
  const clean = cleanCode(code ?? '');
  if (!clean) return ok(null);
  if (clean.length > limits.codeLength) return fail({ kind: 'codeTooLong' });
  const holder = findByCode(db, clean);
  return holder && holder.id !== ownerId ? fail({ kind: 'duplicateCode', holder }) : ok(clean);
}

export function assignCode(
  tx: Tx,
  { type, id, code }: { type: CodedType; id: string; code: string | null },
): Result<Coded, CodeFailure> {
  const checked = checkCode(tx.db, code, id);
  return checked.ok ? ok(tx.edit(type, id, { qrCode: checked.value })) : checked;
}
