import { compareStamps } from '../clock';
import type { Catalogue } from '../data/catalogue';
import { rowsOf } from '../data/table';

const ranks = new WeakMap<Catalogue['location'], Map<string, number>>();

/** How many units were made before this one. Deleted ones count, so deleting renumbers nothing. */
export function seniorityOf(db: Catalogue, unitId: string): number | undefined {
  let rankById = ranks.get(db.location);
  if (!rankById) {
    const units = rowsOf(db.location)
      .filter(({ kind }) => kind === 'unit')
      .sort((a, b) => compareStamps(a.born, b.born) || (a.id < b.id ? -1 : 1));
    rankById = new Map(units.map(({ id }, rank) => [id, rank]));
    ranks.set(db.location, rankById);
  }
  return rankById.get(unitId);
}
