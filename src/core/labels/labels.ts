import {
  codedTypes,
  findByCode,
  mintCode,
  nameOf,
  type Coded,
  type CodedType,
} from '../catalogue/codes';
import { itemsIn, placeTrail, type Place } from '../catalogue/places';
import { getLive, listLive, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import { ok, type Result } from '../result';
import { placesIn } from '../storage/tree';
import { sortByText } from '../text/fold';

export interface Label {
  code: string;
  /** Empty on a blank label. */
  name: string;
  caption: string;
}

/** In the order given, less what has been deleted. */
export function findCoded(db: Catalogue, ids: readonly string[]): Coded[] {
  return ids.flatMap((id) => codedTypes.flatMap((type) => getLive(db, type, id) ?? []));
}

/** A place and all that is in it, in the order in which someone would walk it. */
export function withContents(db: Catalogue, place: Place): Coded[] {
  return [
    place,
    ...sortByText(itemsIn(db, place.id), nameOf),
    ...placesIn(db, place).flatMap((inner) => withContents(db, inner)),
  ];
}

function locationsUnder(db: Catalogue, parent: Place | null): Coded[] {
  return placesIn(db, parent).flatMap((place) =>
    place.type === 'location' ? [place, ...locationsUnder(db, place)] : [],
  );
}

type LabelGroup = CodedType | 'uncoded';

/** Locations come in walking order, and the rest by name. */
export function labelGroup(db: Catalogue, group: LabelGroup): Coded[] {
  if (group === 'location') return locationsUnder(db, null);
  if (group === 'uncoded') return labelGroup(db, 'item').filter(({ qrCode }) => !qrCode);
  return sortByText<Coded>(listLive(db, group), nameOf);
}

/** Every bay has a "Shelf 1", so a location says where it is. What travels says whose it is. */
export function labelFor(db: Catalogue, record: Coded, code: string, owner: string): Label {
  const above = record.type === 'location' ? placeTrail(db, { locationId: record.parentId }) : [];
  const caption = above.map(({ name }) => name).join(' › ') || owner;
  return { code, name: nameOf(record), caption };
}

/** A first code comes from the record, so the labels that two offline phones print both scan. */
export function freshCodeFor(
  db: Catalogue,
  { type, id, qrCode }: Coded,
  newId: () => string,
): string {
  const code = mintCode(type, derivedId('code', id));
  return qrCode || findByCode(db, code) ? mintCode(type, newId()) : code;
}

/** Gives a code to each record that lacks one. */
export function prepareLabels(
  tx: Tx,
  { ids, owner }: { ids: readonly string[]; owner: string },
): Result<Label[], never> {
  const { db } = tx;
  return ok(
    findCoded(db, ids).map((record) => {
      const qrCode = record.qrCode ?? freshCodeFor(db, record, tx.newId);
      if (!record.qrCode) tx.edit(record.type, record.id, { qrCode });
      return labelFor(db, record, qrCode, owner);
    }),
  );
}

/** These codes are stored nowhere until someone scans one and assigns it. */
export function blankLabels(count: number, owner: string, newId: () => string): Label[] {
  return Array.from({ length: count }, () => ({
    code: mintCode('blank', newId()),
    name: '',
    caption: owner,
  }));
}
