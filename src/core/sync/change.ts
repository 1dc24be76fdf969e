import type { Stamp } from '../clock';
import type { RecordSpec } from '../records/define';
import type { Fields, RecordType } from '../records/registry';

/**
 * One write to one record. `fields` holds only what changed. A key such as `tagIds.<id>` writes
 * one element of a list, and null removes it.
 */
export interface Change {
  changeId: string;
  type: RecordType;
  id: string;
  stamp: Stamp;
  fields: Fields;
  /** Starting values, which never overwrite an edit. */
  create?: boolean;
  /** The first author of a change that is offered again after the server was restored. */
  by?: string;
}

export type ListElement = string | { id: string };

export function elementId(element: ListElement): string {
  return typeof element === 'string' ? element : element.id;
}

export function elementKey(list: string, element: ListElement): string {
  return `${list}.${elementId(element)}`;
}

/** Splits `tagIds.<id>`. A plain field name has no element. */
export function splitKey(key: string): [field: string, element?: string] {
  const dot = key.indexOf('.');
  return dot < 0 ? [key] : [key.slice(0, dot), key.slice(dot + 1)];
}

export function pairOf(
  spec: RecordSpec,
  field: string,
): NonNullable<RecordSpec['pairs']>[number] | undefined {
  return spec.pairs?.find((pair) => pair.fields.includes(field));
}
