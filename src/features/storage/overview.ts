import { inBatches } from '@/core/batches';
import type { Place } from '@/core/catalogue/places';
import type { Catalogue } from '@/core/data/catalogue';
import { loosePlaces, placesIn, treeRows, unitsOf, type TreeRow } from '@/core/storage/tree';

/** One line of the Storage tab. A tree is drawn as one card, which `first` and `last` round off. */
export type OverviewEntry = { key: string } & (
  | { type: 'tiles'; units: readonly Place[] }
  | { type: 'treeTop' | 'treeEnd'; unit: Place }
  | { type: 'branch'; row: TreeRow; first?: boolean; last?: boolean }
  | { type: 'looseHeading' }
);

function unitTree(db: Catalogue, unit: Place, open: ReadonlySet<string>): OverviewEntry[] {
  const rows = open.has(unit.id) ? treeRows(db, placesIn(db, unit), open) : [];
  if (rows.length === 0) return [];
  return [
    { type: 'treeTop', key: `top ${unit.id}`, unit },
    ...rows.map((row) => ({ type: 'branch' as const, key: row.place.id, row })),
    { type: 'treeEnd', key: `end ${unit.id}`, unit },
  ];
}

function looseTree(db: Catalogue, open: ReadonlySet<string>): OverviewEntry[] {
  const rows = treeRows(db, loosePlaces(db), open);
  if (rows.length === 0) return [];
  return [
    { type: 'looseHeading', key: 'loose' },
    ...rows.map((row, index) => ({
      type: 'branch' as const,
      key: row.place.id,
      row,
      first: index === 0,
      last: index === rows.length - 1,
    })),
  ];
}

/** Lines of tiles, each followed by the trees of its open units, and then what is in no unit. */
export function overviewOf(
  db: Catalogue,
  open: ReadonlySet<string>,
  columns: number,
): OverviewEntry[] {
  const lines = [...inBatches(unitsOf(db), columns)].flatMap((units, line): OverviewEntry[] => [
    { type: 'tiles', key: `tiles ${line}`, units },
    ...units.flatMap((unit) => unitTree(db, unit, open)),
  ]);
  return [...lines, ...looseTree(db, open)];
}
