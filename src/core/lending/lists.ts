export function sumOf<Row>(rows: readonly Row[], valueOf: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + valueOf(row), 0);
}

export type Group<Row> = [Row, ...Row[]];

/** Rows that share a key, in the order met. Hermes has no `Map.groupBy`. */
export function gather<Row>(rows: readonly Row[], keyOf: (row: Row) => unknown): Group<Row>[] {
  const groups = new Map<unknown, Group<Row>>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

export function unitsIn(rows: readonly { qty: number }[]): number {
  return sumOf(rows, ({ qty }) => qty);
}
