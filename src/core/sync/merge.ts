/**
 * The one way a change becomes part of a record, on devices and on the server.
 *
 * Invariants, for the changes that a transaction writes:
 * - Applying a change twice is the same as applying it once.
 * - Once a record exists, the order in which changes arrive does not matter.
 * - Per field, pair or list element, the edit with the later stamp wins.
 * - Of two creations the earlier holds, and neither overwrites an edit.
 */
import type { Stamp } from '../clock';
import { specOf, type AnyRecord, type Fields } from '../records/registry';
import { elementId, elementKey, pairOf, splitKey, type Change, type ListElement } from './change';
import { expandRecord } from './compact';

interface Draft {
  values: Fields;
  stamps: Record<string, Stamp>;
}

/** Returns `current` itself when the change has no effect. */
export function applyChange(
  current: AnyRecord | undefined,
  change: Change,
  author: string,
): AnyRecord {
  if (!change.create) return applyEdit(current ?? newRecord(change, author, {}), change, author);

  // `deleted` is always an edit, so that creating a thing again brings it back.
  const { deleted } = change.fields;
  const created = current
    ? applyRivalCreation(current, change, author)
    : newRecord(change, author, change.fields);
  if (deleted === undefined) return created;
  return applyEdit(created, { ...change, fields: { deleted } }, author);
}

function newRecord({ type, id, stamp }: Change, author: string, fields: Fields): AnyRecord {
  return Object.assign(expandRecord({ type, id, born: stamp, createdBy: author }), fields);
}

function applyRivalCreation(current: AnyRecord, change: Change, author: string): AnyRecord {
  if (change.stamp >= current.born) return current;
  const spec = specOf(current.type);
  const rival: Fields = newRecord(change, author, change.fields);
  const draft: Draft = { values: { ...current }, stamps: current.stamps };
  for (const field of Object.keys(spec.fields)) {
    if ((pairOf(spec, field)?.fields[0] ?? field) in current.stamps) continue;
    draft.values[field] = spec.lists?.includes(field)
      ? underEditedElements(draft, field, rival[field] as ListElement[])
      : rival[field];
  }
  return { ...draft.values, born: change.stamp, createdBy: author } as AnyRecord;
}

function applyEdit(current: AnyRecord, change: Change, author: string): AnyRecord {
  const draft: Draft = { values: { ...current }, stamps: { ...current.stamps } };
  let changed = false;
  for (const key in change.fields) changed = writeKey(draft, change, key) || changed;
  if (!changed) return current;

  if (Object.values(current.stamps).every((stamp) => stamp < change.stamp)) {
    draft.values.updatedBy = author;
  }
  draft.values.stamps = draft.stamps;
  return draft.values as AnyRecord;
}

function writeKey(draft: Draft, { type, fields, stamp }: Change, key: string): boolean {
  const spec = specOf(type);
  const { values, stamps } = draft;
  const [field, element] = splitKey(key);
  const pair = pairOf(spec, field);
  const stampKey = pair?.fields[0] ?? key;
  if (stamp <= (stamps[stampKey] ?? '') || stamp <= (stamps[field] ?? '')) return false;
  stamps[stampKey] = stamp;

  if (pair) {
    for (const half of pair.fields) {
      if (half in fields) values[half] = fields[half];
      else if (pair.exclusive) values[half] = null;
    }
  } else if (element) {
    const others = (values[field] as ListElement[]).filter((each) => elementId(each) !== element);
    // Unedited elements come first, then the rest in the order in which they were written.
    const earlier = (each: ListElement): boolean =>
      (stamps[elementKey(field, each)] ?? '') <= stamp;
    values[field] = others.filter(earlier).concat(
      (fields[key] as ListElement | null) ?? [],
      others.filter((each) => !earlier(each)),
    );
  } else if (spec.lists?.includes(field)) {
    for (const [other, written] of Object.entries(stamps)) {
      if (other.startsWith(`${field}.`) && written <= stamp) delete stamps[other];
    }
    values[field] = underEditedElements(draft, field, fields[key] as ListElement[]);
  } else {
    values[field] = fields[key];
  }
  return true;
}

/** Replaces a list with `base`, apart from the elements that were added or removed one by one. */
function underEditedElements(draft: Draft, field: string, base: ListElement[]): ListElement[] {
  const edited = (element: ListElement): boolean => elementKey(field, element) in draft.stamps;
  return [
    ...base.filter((element) => !edited(element)),
    ...(draft.values[field] as ListElement[]).filter(edited),
  ];
}
