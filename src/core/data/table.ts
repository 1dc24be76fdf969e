/**
 * An immutable map, split into small pages. A write copies one page, and the pages it leaves
 * alone keep their identity. Storage and indexes find what changed by comparing pages.
 *
 * Rows fill pages in the order they arrive, so a day's new rows share a few pages.
 */
export interface Table<Row> {
  readonly pages: readonly (Page<Row> | undefined)[];
  readonly size: number;
  /** Shared by every version of the table. A key keeps its slot for good, so sharing is safe. */
  readonly slots: { readonly byKey: Map<string, number>; next: number };
}

export type Page<Row> = readonly (Row | undefined)[];

const PAGE_SIZE = 128;
const PAGES_PER_STEP = 4;

export function emptyTable<Row>(): Table<Row> {
  return { pages: [], size: 0, slots: { byKey: new Map(), next: 0 } };
}

export function tableFromPages<Row>(
  pages: readonly (readonly Row[] | undefined)[],
  keyOf: (row: Row) => string,
): Table<Row> {
  const { slots } = emptyTable<Row>();
  pages.forEach((page, index) => {
    slots.next = index * PAGE_SIZE;
    page?.forEach((row) => slots.byKey.set(keyOf(row), slots.next++));
  });
  return { pages, size: slots.byKey.size, slots };
}

/** A row's number. It never changes, so it can index flat arrays. */
export function slotOf<Row>(table: Table<Row>, key: string): number | undefined {
  return table.slots.byKey.get(key);
}

export function getRow<Row>(table: Table<Row>, key: string): Row | undefined {
  const slot = slotOf(table, key);
  if (slot === undefined) return undefined;
  return table.pages[Math.floor(slot / PAGE_SIZE)]?.[slot % PAGE_SIZE];
}

/** Writes rows by key. An undefined row removes its key. */
export function putRows<Row>(
  table: Table<Row>,
  entries: Iterable<readonly [key: string, row: Row | undefined]>,
): Table<Row> {
  const { slots } = table;
  let pages: (Page<Row> | undefined)[] | undefined;
  let { size } = table;
  for (const [key, row] of entries) {
    let slot = slots.byKey.get(key);
    if (slot === undefined) {
      if (row === undefined) continue;
      slot = slots.next++;
      slots.byKey.set(key, slot);
    }
    const index = Math.floor(slot / PAGE_SIZE);
    const old = (pages ?? table.pages)[index]?.[slot % PAGE_SIZE];
    if (old === row) continue;
    pages ??= table.pages.slice();
    if (pages[index] === table.pages[index]) pages[index] = pages[index]?.slice() ?? [];
    (pages[index] as (Row | undefined)[])[slot % PAGE_SIZE] = row;
    size += Number(row !== undefined) - Number(old !== undefined);
  }
  return pages ? { pages, size, slots } : table;
}

export function removeRows<Row>(table: Table<Row>, keys: readonly string[]): Table<Row> {
  return putRows(
    table,
    keys.map((key) => [key, undefined] as const),
  );
}

/** The first `most` rows, oldest first. */
export function rowsOf<Row>(table: Table<Row>, most = Infinity): Row[] {
  const rows: Row[] = [];
  for (const page of table.pages) {
    for (const row of page ?? []) {
      if (rows.length >= most) return rows;
      if (row !== undefined) rows.push(row);
    }
  }
  return rows;
}

/** Visits each row that differs between two versions of one table. */
export function diffTable<Row>(
  before: Table<Row> | undefined,
  after: Table<Row>,
  visit: (old: Row | undefined, row: Row | undefined, slot: number) => void,
): void {
  if (before === after) return;
  const oldPages = before?.pages ?? [];
  const pageCount = Math.max(oldPages.length, after.pages.length);
  for (let index = 0; index < pageCount; index++) {
    if (oldPages[index] === after.pages[index]) continue;
    const oldPage = oldPages[index] ?? [];
    const page = after.pages[index] ?? [];
    const rowCount = Math.max(oldPage.length, page.length);
    for (let at = 0; at < rowCount; at++) {
      if (oldPage[at] !== page[at]) visit(oldPage[at], page[at], index * PAGE_SIZE + at);
    }
  }
}

/** A step from one version to another: `before`, with a few more of the pages of `after`. */
export function tableTowards<Row>(before: Table<Row> | undefined, after: Table<Row>): Table<Row> {
  let differing = 0;
  const pages = after.pages.map((page, index) => {
    const old = before?.pages[index];
    return old !== page && ++differing > PAGES_PER_STEP ? old : page;
  });
  return differing > PAGES_PER_STEP ? { ...after, pages } : after;
}
