/** What users wrote and what the server answered, noted apart from the code under test. */
import { isDeepStrictEqual } from 'node:util';
import { stampDevice, type Stamp } from '@/core/clock';
import { allRecords, getRecord, type Catalogue } from '@/core/data/catalogue';
import { specOf, type AnyRecord, type Fields } from '@/core/records/registry';
import { elementId, splitKey, type Change, type ListElement } from '@/core/sync/change';
import type { ChangeResult } from '@/core/sync/wire';

export interface Journal {
  wrote(changes: readonly Change[]): void;
  /** These reached the device's storage, so they must never be lost. The rest may be. */
  saved(changes: readonly Change[]): void;
  answered(changes: readonly Change[], results: readonly ChangeResult[]): void;
  /** How the final records differ from what was written. */
  faultsIn(db: Catalogue): string[];
}

// Through JSON, since objects made inside and outside a test sandbox have different prototypes.
export const same = (a: unknown, b: unknown): boolean =>
  a === b || isDeepStrictEqual(...(JSON.parse(JSON.stringify([a, b])) as [unknown, unknown]));

/** The value of a field, or of one element of a list. */
export function valueAt(record: AnyRecord, key: string): unknown {
  const [field, element] = splitKey(key);
  const value = (record as Fields)[field];
  if (!element) return value;
  return (value as ListElement[]).find((each) => elementId(each) === element) ?? null;
}

export function createJournal(): Journal {
  const written = new Map<string, Change[]>();
  const saved = new Set<Change>();
  const caps = new Map<string, Set<Stamp>>();
  const refused = new Set<string>();
  let restored = false;

  /** A stamp in the future is capped, and after a restore may be capped again. */
  const stampsOf = ({ id, stamp }: Pick<Change, 'id' | 'stamp'>): Stamp[] => [
    stamp,
    ...[...(caps.get(`${id} ${stamp}`) ?? [])].flatMap((cap) => stampsOf({ id, stamp: cap })),
  ];

  function lastWriteWins(record: AnyRecord, key: string, edits: Change[]): boolean {
    const wasRefused = (stamp: Stamp): boolean =>
      refused.has(`${record.id} ${stamp} ${key}`) || refused.has(`${record.id} ${stamp} *`);
    const refusedStamps = edits
      .map(stampsOf)
      .filter((stamps) => stamps.some(wasRefused))
      .flat();
    // A restore can lose the only copy of a value that a refused edit had written over.
    const mayBeLost = (stamp: Stamp): boolean =>
      refusedStamps.some((other) => other === stamp || (restored && other > stamp));
    const newestSure = edits
      .filter((edit) => saved.has(edit) && !stampsOf(edit).some(mayBeLost))
      .map((edit) => stampsOf(edit).sort()[0])
      .sort()
      .pop();
    if (!newestSure) return true;
    const held = record.stamps[key] ?? '';
    if (stampDevice(held) === 'server' && held > newestSure) return true;
    return edits.some(
      (edit) =>
        stampsOf(edit).some((stamp) => stamp >= newestSure) &&
        same(edit.fields[key], valueAt(record, key)),
    );
  }

  function faultsOf(record: AnyRecord, changes: Change[]): string[] {
    if (specOf(record.type).appendOnly) {
      const asWritten = changes.some(({ fields }) => same(record, { ...record, ...fields }));
      return asWritten ? [] : ['is not as it was written'];
    }
    const edits = changes.map((change) => {
      if (!change.create) return { change, keys: Object.keys(change.fields) };
      return { change, keys: 'deleted' in change.fields ? ['deleted'] : [] };
    });
    return [...new Set(edits.flatMap(({ keys }) => keys))]
      .filter((key) => {
        const rivals = edits.filter(({ keys }) => keys.includes(key)).map(({ change }) => change);
        return !lastWriteWins(record, key, rivals);
      })
      .map((key) => `does not hold the last write to ${key}`);
  }

  return {
    wrote(changes) {
      for (const change of changes)
        written.set(change.id, [...(written.get(change.id) ?? []), change]);
    },
    saved: (changes) => changes.forEach((change) => saved.add(change)),
    answered(changes, results) {
      results.forEach(({ ok, reason, field = '*', stamp: cap }, index) => {
        const { id, stamp, by } = changes[index] as Change;
        const key = `${id} ${stamp}`;
        restored ||= by !== undefined;
        if (cap) caps.set(key, (caps.get(key) ?? new Set<Stamp>()).add(cap));
        // Offered history that clashes is sent again, so only a refusal that a user sees counts.
        if (!ok && (!by || reason === 'forbidden')) refused.add(`${key} ${field}`);
      });
    },
    faultsIn: (db) => [
      ...[...saved]
        .filter(({ type, id }) => !getRecord(db, type, id))
        .map(({ type, id }) => `${type} ${id} was saved and is lost`),
      ...allRecords(db)
        .filter(({ type }) => type !== 'membership')
        .flatMap((record) => {
          const changes = written.get(record.id) ?? (record.type === 'organisation' && []);
          const faults = changes ? faultsOf(record, changes) : ['was written by no one'];
          return faults.map((fault) => `${record.type} ${record.id} ${fault}`);
        }),
    ],
  };
}
