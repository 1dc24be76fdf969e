import type { Href } from 'expo-router';

let handed = { key: 0, ids: [] as readonly string[] };

/** Leads to a sheet of these records' labels. Thousands of ids fit no address, so they wait here. */
export function labelsHref(ids: readonly string[]): Href {
  handed = { key: handed.key + 1, ids };
  return `/labels?selection=${handed.key}`;
}

/** Undefined after a reload. */
export function handedIds(selection: string | undefined): readonly string[] | undefined {
  return selection === String(handed.key) ? handed.ids : undefined;
}
