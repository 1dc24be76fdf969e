import { compareStamps } from '../clock';
import { getRecord, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { RecordOf } from '../records/registry';
import { nameKey, tidy } from '../text/fold';

export type NamedType = 'category' | 'tag';
export type Named = RecordOf<NamedType>;

const byName = {
  category: groupBy('category', ({ name }) => nameKey(name)),
  tag: groupBy('tag', ({ name }) => nameKey(name)),
};

export function findNamed(db: Catalogue, type: NamedType, name: string): Named | undefined {
  return [...byName[type](db, nameKey(name))].sort((a, b) => compareStamps(a.born, b.born))[0];
}

/** The category or tag of this name, made if need be. Its id comes from the name. */
export function ensureNamed(tx: Tx, type: NamedType, name: string): Named {
  const existing = findNamed(tx.db, type, name);
  if (existing) return existing;
  // The name's first id may belong to one that has since been renamed or deleted.
  for (let attempt = 0; ; attempt++) {
    const id = derivedId(type, nameKey(name), attempt);
    if (!getRecord(tx.db, type, id)) return tx.create(type, { name: tidy(name) }, id);
  }
}
