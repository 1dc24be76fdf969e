import { tick, type Stamp } from '../clock';
import {
  specOf,
  type AnyRecord,
  type DraftOf,
  type Fields,
  type FieldsOf,
  type RecordOf,
  type RecordType,
  type Role,
} from '../records/registry';
import { fail, ok, type Result } from '../result';
import type { Change } from '../sync/change';
import { diffFields } from '../sync/diff';
import { applyChange } from '../sync/merge';
import { validateWrite, type WriteFailure } from '../sync/validate';
import { getRecord, putRecords, type Catalogue } from './catalogue';

/** Who is acting, and when. */
interface Actor {
  readonly now: number;
  readonly userId: string;
  readonly deviceId: string;
  readonly role: Role;
  newId(): string;
}

export type Patch<Type extends RecordType> = Partial<FieldsOf<Type> & { deleted: boolean }>;

/** A command's view of the catalogue. Its writes are kept together, or not at all. */
export interface Tx extends Actor {
  /** The catalogue, with this transaction's writes so far. */
  readonly db: Catalogue;
  /** Ends the command with `notFound` if there is no such record. A deleted one is found. */
  need<Type extends RecordType>(type: Type, id: string): RecordOf<Type>;
  /**
   * Pass a derived `id` for what two devices may both create. If that record is already live it
   * is returned untouched; if it was deleted it comes back with these fields.
   */
  create<Type extends RecordType>(type: Type, draft: DraftOf<Type>, id?: string): RecordOf<Type>;
  /**
   * Writes the fields of `patch` that differ from `base`: the record as an editor first showed it,
   * or else as it is now. `force` writes them even when they are the same.
   */
  edit<Type extends RecordType>(
    type: Type,
    id: string,
    patch: Patch<Type>,
    options?: { base?: RecordOf<Type>; force?: boolean },
  ): RecordOf<Type>;
  remove(type: RecordType, id: string): void;
}

/** What any command can end in, besides its own failures. */
export type CommonFailure = WriteFailure | { kind: 'notFound' };

export type Command<Input, Value, Failure> = (tx: Tx, input: Input) => Result<Value, Failure>;

export interface Committed<Value> {
  value: Value;
  db: Catalogue;
  changes: Change[];
  clock: Stamp;
}

class Abort extends Error {
  constructor(readonly failure: CommonFailure) {
    super(failure.kind);
  }
}

export function transact<Value, Failure>(
  start: { db: Catalogue; clock: Stamp; clockOffset: number },
  actor: Actor,
  body: (tx: Tx) => Result<Value, Failure>,
): Result<Committed<Value>, Failure | CommonFailure> {
  let { db, clock } = start;
  const batchId = actor.newId();
  const changes: Change[] = [];
  // Writes wait here until `db` is read, so a bulk command copies each page once.
  const pending = new Map<string, AnyRecord>();

  const find = <Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined =>
    (pending.get(id) as RecordOf<Type> | undefined) ?? getRecord(db, type, id);

  const write = <Type extends RecordType>(
    type: Type,
    id: string,
    fields: Fields,
    create?: true,
  ): RecordOf<Type> => {
    const valid = validateWrite({ type, fields, create }, actor.role);
    if (!valid.ok) throw new Abort(valid.failure);
    clock = tick(clock, actor.now + start.clockOffset, actor.deviceId);
    const changeId = `${batchId}.${changes.length}`;
    const change: Change = { changeId, type, id, stamp: clock, fields: valid.value };
    if (create) change.create = true;
    const record = applyChange(find(type, id), change, actor.userId);
    changes.push(change);
    pending.set(id, record);
    return record as RecordOf<Type>;
  };

  const edit: Tx['edit'] = (type, id, patch, { base, force = false } = {}) => {
    const current = tx.need(type, id);
    const fields = diffFields(base ?? current, patch, force);
    return Object.keys(fields).length > 0 ? write(type, id, fields) : current;
  };

  const tx: Tx = {
    now: actor.now,
    userId: actor.userId,
    deviceId: actor.deviceId,
    role: actor.role,
    newId: actor.newId,
    get db() {
      if (pending.size > 0) db = putRecords(db, pending.values());
      pending.clear();
      return db;
    },
    need(type, id) {
      const record = find(type, id);
      if (!record) throw new Abort({ kind: 'notFound' });
      return record;
    },
    create(type, draft, id) {
      const { defaults, appendOnly, deleters } = specOf(type);
      const existing = id === undefined ? undefined : find(type, id);
      if (existing && !existing.deleted) return existing;
      if (existing) {
        return edit(type, existing.id, { ...defaults, ...draft, deleted: false } as Patch<
          typeof type
        >);
      }
      const fields = withoutDefaults(draft, defaults);
      // Another device may have made and deleted this very record, unheard of here.
      if (id !== undefined && !appendOnly && deleters !== 'server') fields.deleted = false;
      return write(type, id ?? actor.newId(), fields, true);
    },
    edit,
    remove: (type, id) => void edit(type, id, { deleted: true }),
  };

  try {
    const result = body(tx);
    return result.ok ? ok({ value: result.value, db: tx.db, changes, clock }) : result;
  } catch (error) {
    if (error instanceof Abort) return fail(error.failure);
    throw error;
  }
}

function withoutDefaults(draft: Fields, defaults: Fields): Fields {
  const fields: Fields = {};
  for (const name in draft) {
    const value = draft[name];
    const isEmptyList = Array.isArray(value) && value.length === 0 && name in defaults;
    if (value !== defaults[name] && !isEmptyList) fields[name] = value;
  }
  return fields;
}
