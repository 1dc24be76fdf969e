/** The rules between records that no single device can keep, since each sees only its own work. */
import { heldCodeKey } from '../catalogue/codeKey';
import { standing } from '../lending/entries';
import { parentIdOf, type AnyRecord, type Fields } from '../records/registry';
import { unitsOutAfter } from '../stock/tally';
import type { WorkingSet } from './workingSet';

/** Edits a record in the server's own name, later than everything it has seen. */
export type Overrule = (record: AnyRecord, fields: Fields) => AnyRecord;

export function hasTakenCode(set: WorkingSet, record: AnyRecord): boolean {
  const key = heldCodeKey(record);
  const holder = key === null ? undefined : set.codeHolder(key);
  return holder !== undefined && holder.id !== record.id;
}

export function withoutTakenCode(
  set: WorkingSet,
  record: AnyRecord,
  overrule: Overrule,
): AnyRecord {
  return hasTakenCode(set, record) ? overrule(record, { qrCode: null }) : record;
}

/** A place is in use while it holds anything; an item, while it is out or on an open session. */
export async function isInUse(set: WorkingSet, record: AnyRecord): Promise<boolean> {
  const children = set.childrenOf(record.id);
  if (record.type !== 'item') return children.length > 0;
  const movements = children.filter((child) => child.type === 'movement');
  if (unitsOutAfter(movements) > 0) return true;
  const moved = new Set(standing(movements).map(({ lineId }) => lineId));
  for (const line of children) {
    if (line.type !== 'borrowLine' || (line.qtyPlanned === 0 && !moved.has(line.id))) continue;
    const session = await set.fetch(line.sessionId);
    if (session?.type === 'borrowSession' && !session.deleted && session.closedAt === null) {
      return true;
    }
  }
  return false;
}

/** Brings back the deleted item or places that a record has just been put in. */
export async function reviveParents(
  set: WorkingSet,
  record: AnyRecord,
  overrule: Overrule,
): Promise<void> {
  const parentId = parentIdOf(record);
  const parent = parentId === null ? undefined : await set.fetch(parentId);
  if (!parent?.deleted || !('qrCode' in parent)) return;
  const revived = withoutTakenCode(set, overrule(parent, { deleted: false }), overrule);
  set.put(revived);
  await reviveParents(set, revived, overrule);
}
