import { findByCode, mintCode } from '../catalogue/codes';
import { NOWHERE } from '../catalogue/places';
import { compareStamps } from '../clock';
import { getLive, getRecord, listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { Location } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { nameKey } from '../text/fold';
import { fitsIn, PARENT_KIND, type LocationKind } from './hierarchy';
import { checkName, type NameFailure } from './names';

export type LocationFailure =
  | NameFailure
  | { kind: 'notFound' }
  | { kind: 'placeGone' }
  | { kind: 'wrongParent' }
  | { kind: 'nameTaken'; holder: Location };

interface LocationDraft {
  name: string;
  kind: LocationKind;
  parentId?: string | null;
}

type Outcome = Result<Location, LocationFailure>;

export function siblingKey(parentId: string | null, name: string): string {
  return `${parentId ?? NOWHERE}/${nameKey(name)}`;
}

const bySiblingKey = groupBy('location', ({ parentId, name }) => siblingKey(parentId, name));

export function findLocation(
  db: Catalogue,
  parentId: string | null,
  name: string,
): Location | undefined {
  const namesakes = bySiblingKey(db, siblingKey(parentId, name));
  return [...namesakes].sort((a, b) => compareStamps(a.born, b.born))[0];
}

/**
 * The id and the code come from the path. Two crews who each add "Bay 3" offline mean the same
 * bay: they end with one, and the labels that both printed still scan.
 */
export function createLocation(tx: Tx, { name, kind, parentId = null }: LocationDraft): Location {
  const { db } = tx;
  // The path's first id may belong to a location that has since been renamed, moved or deleted.
  for (let attempt = 0; ; attempt++) {
    const id = derivedId('location', siblingKey(parentId, name), attempt);
    if (getRecord(db, 'location', id)) continue;
    const code = mintCode('location', derivedId(id, listLive(db, 'organisation')[0]?.id ?? ''));
    const qrCode = findByCode(db, code) ? null : code;
    return tx.create('location', { name, kind, parentId, qrCode }, id);
  }
}

function checkPosition(
  db: Catalogue,
  { name, kind, parentId = null }: LocationDraft,
): Result<void, LocationFailure> {
  const parent = parentId === null ? null : getLive(db, 'location', parentId);
  if (parent === undefined) return fail({ kind: 'placeGone' });
  if (!fitsIn(kind, parent)) return fail({ kind: 'wrongParent' });
  const holder = findLocation(db, parentId, name);
  return holder ? fail({ kind: 'nameTaken', holder }) : ok();
}

export function addLocation(tx: Tx, draft: LocationDraft): Outcome {
  const name = checkName(draft.name);
  if (!name.ok) return name;
  const position = checkPosition(tx.db, draft);
  return position.ok ? ok(createLocation(tx, { ...draft, name: name.value })) : position;
}

/** Renames a location. A shelf may also become a zone, or a zone a shelf. */
export function renameLocation(
  tx: Tx,
  input: { id: string; name: string; kind?: LocationKind; base?: Location },
): Outcome {
  const location = getLive(tx.db, 'location', input.id);
  if (!location) return fail({ kind: 'notFound' });
  const { base = location, kind = base.kind } = input;
  const name = checkName(input.name);
  if (!name.ok) return name;
  if (PARENT_KIND[kind] !== PARENT_KIND[location.kind]) return fail({ kind: 'wrongParent' });
  const holder = findLocation(tx.db, location.parentId, name.value);
  if (holder && holder.id !== location.id && nameKey(name.value) !== nameKey(base.name)) {
    return fail({ kind: 'nameTaken', holder });
  }
  return ok(tx.edit('location', location.id, { name: name.value, kind }, { base }));
}

/** Moves a bay to another unit, or a shelf or zone to another bay, with all that it holds. */
export function moveLocation(
  tx: Tx,
  { id, parentId }: { id: string; parentId: string | null },
): Outcome {
  const location = getLive(tx.db, 'location', id);
  if (!location) return fail({ kind: 'notFound' });
  if (location.parentId === parentId) return ok(location);
  const position = checkPosition(tx.db, { ...location, parentId });
  return position.ok ? ok(tx.edit('location', id, { parentId })) : position;
}
