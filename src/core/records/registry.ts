import type { z } from 'zod';
import { laterStamp, stampTime, type Stamp } from '../clock';
import * as catalogue from './catalogue';
import type { RecordBase, RecordSpec } from './define';
import * as guides from './guides';
import * as lending from './lending';
import * as packing from './packing';
import * as team from './team';

/** Every record type. Sync, storage and the server's routes all work from this table. */
export const recordSpecs = { ...team, ...catalogue, ...lending, ...packing, ...guides };

export type RecordType = keyof typeof recordSpecs;
export const recordTypes = Object.keys(recordSpecs) as RecordType[];

type SchemaOf<Type extends RecordType> = z.ZodObject<(typeof recordSpecs)[Type]['fields']>;
type FieldsByType = { [Type in RecordType]: z.output<SchemaOf<Type>> };
type DraftsByType = { [Type in RecordType]: z.input<SchemaOf<Type>> };
type RecordsByType = { [Type in RecordType]: RecordBase<Type> & Readonly<FieldsByType[Type]> };

export type FieldsOf<Type extends RecordType> = FieldsByType[Type];
/** The fields of a new record: those with a default may be left out. */
export type DraftOf<Type extends RecordType> = DraftsByType[Type];
export type RecordOf<Type extends RecordType> = RecordsByType[Type];
export type AnyRecord = RecordOf<RecordType>;

export type Organisation = RecordOf<'organisation'>;
export type Membership = RecordOf<'membership'>;
export type Location = RecordOf<'location'>;
export type Container = RecordOf<'container'>;
export type Item = RecordOf<'item'>;
export type Attachment = RecordOf<'attachment'>;
export type BorrowSession = RecordOf<'borrowSession'>;
export type BorrowLine = RecordOf<'borrowLine'>;
export type Movement = RecordOf<'movement'>;
export type Extension = RecordOf<'extension'>;
export type Charge = RecordOf<'charge'>;
export type Payment = RecordOf<'payment'>;
export type PackingList = RecordOf<'packingList'>;
export type PackingRow = RecordOf<'packingRow'>;
export type Tutorial = RecordOf<'tutorial'>;
export type Role = Membership['role'];
export type Condition = Item['condition'];
export type RentalUnit = NonNullable<Item['rentalUnit']>;

/** Fields by name, for code that serves every record type. */
export type Fields = Record<string, unknown>;

const knownTypes: ReadonlySet<unknown> = new Set(recordTypes);

export function isRecordType(type: unknown): type is RecordType {
  return knownTypes.has(type);
}

export function specOf(type: RecordType): RecordSpec {
  return recordSpecs[type];
}

export function parentIdOf(record: AnyRecord): string | null {
  if (record.deleted) return null;
  for (const name of specOf(record.type).parents ?? []) {
    const id = (record as Fields)[name];
    if (typeof id === 'string') return id;
  }
  return null;
}

export function newestStamp(record: RecordBase): Stamp {
  return Object.values(record.stamps).reduce(laterStamp, record.born);
}

export function createdAt(record: RecordBase): number {
  return stampTime(record.born);
}

export function updatedAt(record: RecordBase): number {
  return stampTime(newestStamp(record));
}
