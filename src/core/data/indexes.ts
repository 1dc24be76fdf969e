import type { RecordOf, RecordType } from '../records/registry';
import type { Catalogue } from './catalogue';
import { derived } from './derived';
import { diffTable, tableTowards, type Table } from './table';

interface IndexSpec<Row, State> {
  start(): State;
  add(state: State, row: Row): void;
  remove(state: State, row: Row): void;
}

/** Derived data over a table. Only changed rows pass through `remove` and `add`. */
export function indexTable<Row, State>(spec: IndexSpec<Row, State>): (table: Table<Row>) => State {
  return derived<Table<Row>, State>({
    identityOf: (table) => table.slots,
    towards: tableTowards,
    start: spec.start,
    update: (state, before, after) =>
      diffTable(before, after, (old, row) => {
        if (old) spec.remove(state, old);
        if (row) spec.add(state, row);
      }),
  });
}

/** An `indexTable` over the live records of one type. */
export function defineIndex<Type extends RecordType, State>(
  type: Type,
  { start, add, remove }: IndexSpec<RecordOf<Type>, State>,
): (db: Catalogue) => State {
  const index = indexTable<RecordOf<Type>, State>({
    start,
    add: (state, row) => row.deleted || add(state, row),
    remove: (state, row) => row.deleted || remove(state, row),
  });
  return (db) => index(db[type]);
}

const NONE: never[] = [];
/** Up to this size a group rests as an array, which takes a third of the memory of a set. */
const SMALL_GROUP = 4;

/**
 * Live records by a key, such as items by container, in no particular order. A group's array
 * keeps its identity until one of its members changes.
 */
export function groupBy<Type extends RecordType>(
  type: Type,
  keysOf: (row: RecordOf<Type>) => string | readonly string[] | null,
): (db: Catalogue, key: string) => readonly RecordOf<Type>[] {
  type Row = RecordOf<Type>;
  // A group starts as its one row, is a set while it is being changed, and an array once read.
  type Groups = Map<string, Row | Set<Row> | Row[]>;

  const eachKey = (row: Row, visit: (key: string) => void): void => {
    const keys = keysOf(row);
    if (typeof keys === 'string') visit(keys);
    else keys?.forEach(visit);
  };
  const open = (groups: Groups, key: string): Set<Row> => {
    const group = groups.get(key);
    if (group instanceof Set) return group;
    const members = new Set(Array.isArray(group) ? group : group && [group]);
    groups.set(key, members);
    return members;
  };
  const join = (groups: Groups, key: string, row: Row): void => {
    if (!groups.has(key)) return void groups.set(key, row);
    const members = open(groups, key).add(row);
    if (members.size <= SMALL_GROUP) groups.set(key, [...members]);
  };
  const index = defineIndex<Type, Groups>(type, {
    start: () => new Map(),
    add: (groups, row) => eachKey(row, (key) => join(groups, key, row)),
    remove: (groups, row) => eachKey(row, (key) => open(groups, key).delete(row)),
  });

  return (db, key) => {
    const groups = index(db);
    const group = groups.get(key) ?? NONE;
    if (Array.isArray(group)) return group;
    const rows = group instanceof Set ? (group.size > 0 ? [...group] : NONE) : [group];
    groups.set(key, rows);
    return rows;
  };
}
