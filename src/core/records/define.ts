import { z } from 'zod';
import type { Stamp } from '../clock';

/** What every record carries besides its own fields. */
export type RecordBase<Type extends string = string> = {
  readonly type: Type;
  readonly id: string;
  readonly deleted: boolean;
  /** The stamp of its creation. */
  readonly born: Stamp;
  /** The stamp of the latest edit to each field or list element. Unedited fields have none. */
  readonly stamps: Readonly<Record<string, Stamp>>;
  readonly createdBy: string;
  /** The author of the newest edit, or null before any. */
  readonly updatedBy: string | null;
};

interface RecordRules<Field extends string = string> {
  /** Fields that merge as one. In an exclusive pair, writing one alone clears the other. */
  pairs?: readonly { fields: readonly [Field, Field]; exclusive?: boolean }[];
  /** Arrays that merge element by element. Elements are ids, or objects with an `id`. */
  lists?: readonly Field[];
  /** What holds or uses it: the first of these that is set. A deleted holder comes back. */
  parents?: readonly Field[];
  /** Any member, unless given. */
  writers?: 'admin' | 'server';
  deleters?: 'admin' | 'server';
  /** Written once and never edited or deleted. */
  appendOnly?: boolean;
}

export interface RecordSpec<Shape extends FieldSchemas = FieldSchemas> extends RecordRules {
  fields: Shape;
  defaults: Readonly<Record<string, unknown>>;
  required: readonly string[];
}

type FieldSchemas = Record<string, z.ZodType>;

export function defineRecord<Shape extends FieldSchemas>(
  fields: Shape,
  rules: RecordRules<keyof Shape & string> = {},
): RecordSpec<Shape> {
  const defaults: Record<string, unknown> = {};
  const required: string[] = [];
  for (const [name, schema] of Object.entries(fields)) {
    if (schema instanceof z.ZodDefault) defaults[name] = Object.freeze(schema.parse(undefined));
    else required.push(name);
  }
  return { ...rules, fields, defaults, required };
}
