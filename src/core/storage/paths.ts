/** Places by name, for files and scripts that know no ids. Case and spacing are ignored. */
import { mintCode } from '../catalogue/codes';
import { placementIn, type Placement } from '../catalogue/places';
import { compareStamps } from '../clock';
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import type { Container, Location } from '../records/registry';
import { tidy } from '../text/fold';
import type { LocationKind } from './hierarchy';
import { createLocation, findLocation, siblingKey } from './locations';

const containersNamed = groupBy('container', ({ locationId, name }) =>
  siblingKey(locationId, name),
);

/** The names of a unit, a bay and a shelf. Deeper levels are kept in the shelf's name. */
function pathLevels(path: readonly string[]): string[] {
  const names = path.map(tidy).filter(Boolean);
  return names.length > 3 ? [...names.slice(0, 2), names.slice(2).join(' – ')] : names;
}

function kindAt(level: number, name: string): LocationKind {
  if (level < 2) return level === 0 ? 'unit' : 'bay';
  return /\b(zone|floor)\b/i.test(name) ? 'zone' : 'shelf';
}

function ensureLocationPath(tx: Tx, path: readonly string[]): Location | null {
  return pathLevels(path).reduce<Location | null>((parent, name, level) => {
    const parentId = parent?.id ?? null;
    return (
      findLocation(tx.db, parentId, name) ??
      createLocation(tx, { name, kind: kindAt(level, name), parentId })
    );
  }, null);
}

function findContainer(
  db: Catalogue,
  locationId: string | null,
  name: string,
): Container | undefined {
  const namesakes = containersNamed(db, siblingKey(locationId, name));
  return [...namesakes].sort((a, b) => compareStamps(a.born, b.born))[0];
}

/** Where an item at this path goes. Whatever is missing along the way is made. */
export function ensurePlace(
  tx: Tx,
  input: { path: readonly string[]; container?: string; kind?: Container['kind'] },
): Placement {
  const location = ensureLocationPath(tx, input.path);
  const name = tidy(input.container ?? '');
  if (!name) return placementIn(location);
  const locationId = location?.id ?? null;
  return placementIn(
    findContainer(tx.db, locationId, name) ??
      tx.create('container', {
        name,
        kind: input.kind ?? 'box',
        locationId,
        qrCode: mintCode('container', tx.newId()),
      }),
  );
}
