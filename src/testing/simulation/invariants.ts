import { heldCodeKey } from '@/core/catalogue/codeKey';
import { allRecords, listLive, type Catalogue } from '@/core/data/catalogue';
import { rowsOf } from '@/core/data/table';
import { allFlags } from '@/core/lending/attention';
import { billOf } from '@/core/lending/bill';
import { dueOf, isClosed } from '@/core/lending/sessions';
import { parentIdOf } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { countsIn } from '@/core/storage/counts';
import { same } from './journal';

/** The records, and the figures that come from indexes kept up through every change. */
export function viewOf(db: Catalogue): Map<string, unknown> {
  const view = new Map<string, unknown>();
  for (const record of allRecords(db)) view.set(`${record.type} ${record.id}`, record);
  for (const item of listLive(db, 'item')) view.set(`stock of ${item.id}`, stockOf(db, item));
  for (const { id } of listLive(db, 'location')) view.set(`counts in ${id}`, countsIn(db, id));
  for (const session of listLive(db, 'borrowSession')) {
    const figures = [billOf(db, session), dueOf(db, session), isClosed(db, session.id)];
    view.set(`bill of ${session.id}`, figures);
  }
  for (const { key, kind } of allFlags(db)) view.set(`flag ${key}`, kind);
  return view;
}

export function differences(expected: Map<string, unknown>, db: Catalogue): string[] {
  const actual = viewOf(db);
  return [...new Set([...expected.keys(), ...actual.keys()])]
    .filter((key) => !same(expected.get(key), actual.get(key)))
    .map(
      (key) =>
        `${key} is ${JSON.stringify(actual.get(key))}, not ${JSON.stringify(expected.get(key))}`,
    );
}

export function brokenRules(db: Catalogue): string[] {
  const faults: string[] = [];
  const records = new Map(allRecords(db).map((record) => [record.id, record]));
  const codes = new Set<string | null>();
  for (const record of records.values()) {
    const code = heldCodeKey(record);
    if (code !== null && codes.has(code)) faults.push(`code ${code} is held twice`);
    codes.add(code);
    const parent = records.get(parentIdOf(record) ?? '');
    // Past sessions may name a deleted item.
    if (parent?.deleted && parent.type !== 'item') {
      faults.push(`${record.type} ${record.id} is in a deleted ${parent.type}`);
    }
  }
  for (const item of rowsOf(db.item)) {
    const { available, quantity, out } = stockOf(db, item);
    if (!(available >= 0 && available <= quantity)) {
      faults.push(`item ${item.id} has ${available} of ${quantity} available`);
    }
    if (item.deleted && out > 0) faults.push(`item ${item.id} is deleted with ${out} out`);
  }
  return faults;
}
