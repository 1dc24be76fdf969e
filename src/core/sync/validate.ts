import { z } from 'zod';
import { id as idSchema } from '../records/fields';
import { specOf, type Fields, type Role } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { elementId, splitKey, type Change, type ListElement } from './change';

export type WriteFailure =
  { kind: 'forbidden' } | { kind: 'invalid'; field: string; detail: string };

type Write = Pick<Change, 'type' | 'fields' | 'create'>;

/** These follow from the sign-in and the stamps, whatever a sender says. */
const DERIVED = new Set(['id', 'orgId', 'createdAt', 'updatedAt', 'updatedBy']);
const deletedSchema = z.boolean();

/** The checks that a device makes before queueing a change and the server makes on receiving it. */
export function validateWrite(write: Write, role: Role): Result<Fields, WriteFailure> {
  const spec = specOf(write.type);
  const needed = (write.fields.deleted === true && spec.deleters) || spec.writers;
  if (needed && needed !== role) return fail({ kind: 'forbidden' });

  const fields: Fields = {};
  for (const key in write.fields) {
    if (write.fields[key] === undefined || DERIVED.has(key)) continue;
    const parsed = parseKey(write, key);
    if (!parsed?.success) {
      const detail = parsed?.error.issues[0]?.message ?? 'This field cannot be written';
      return fail({ kind: 'invalid', field: splitKey(key)[0].slice(0, 40), detail });
    }
    fields[key] = parsed.data;
  }

  const missing = (write.create || spec.appendOnly) && missingField({ ...write, fields });
  return missing ? fail({ kind: 'invalid', field: missing, detail: 'Required' }) : ok(fields);
}

/** A field without which this write cannot make a new record. */
export function missingField({ type, fields }: Write): string | undefined {
  return specOf(type).required.find((name) => !(name in fields));
}

/** Gives nothing for a key that cannot be written. */
function parseKey(write: Write, key: string): z.ZodSafeParseResult<unknown> | undefined {
  const spec = specOf(write.type);
  const value = write.fields[key];
  if (key === 'deleted') return spec.appendOnly ? undefined : deletedSchema.safeParse(value);
  const [field, element] = splitKey(key);
  if (!Object.hasOwn(spec.fields, field)) return undefined;
  if (element === undefined) return spec.fields[field]?.safeParse(value);

  if (write.create || !spec.lists?.includes(field)) return undefined;
  if (value === null) {
    return idSchema.safeParse(element).success ? { success: true, data: null } : undefined;
  }
  const list = spec.fields[field] as z.ZodDefault<z.ZodArray<z.ZodType<ListElement>>>;
  const parsed = list.unwrap().element.safeParse(value);
  return parsed.success && elementId(parsed.data) !== element ? undefined : parsed;
}
