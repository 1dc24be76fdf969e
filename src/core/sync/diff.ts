import equal from 'fast-deep-equal';
import { specOf, type AnyRecord, type Fields } from '../records/registry';
import { elementId, elementKey, pairOf, type ListElement } from './change';

/**
 * The fields of the change that takes `base` to `patch`. With `force`, a value is written even
 * though it looks the same here, so that it beats what another device wrote earlier.
 */
export function diffFields(base: AnyRecord, patch: Fields, force: boolean): Fields {
  const spec = specOf(base.type);
  const before: Fields = base;
  const fields: Fields = {};
  for (const [field, value] of Object.entries(patch)) {
    if (value === undefined) continue;
    if (spec.lists?.includes(field)) {
      Object.assign(
        fields,
        diffList(field, before[field] as ListElement[], value as ListElement[]),
      );
    } else if (force || !equal(before[field], value)) {
      const pair = pairOf(spec, field);
      for (const half of pair?.fields ?? [field]) {
        const unnamed = pair?.exclusive ? null : before[half];
        fields[half] = patch[half] === undefined ? unnamed : patch[half];
      }
    }
  }
  return fields;
}

function diffList(list: string, before: ListElement[], after: ListElement[]): Fields {
  const gone = new Map(before.map((element) => [elementId(element), element]));
  const fields: Fields = {};
  for (const element of after) {
    if (!equal(gone.get(elementId(element)), element)) fields[elementKey(list, element)] = element;
    gone.delete(elementId(element));
  }
  for (const id of gone.keys()) fields[elementKey(list, id)] = null;
  return fields;
}
