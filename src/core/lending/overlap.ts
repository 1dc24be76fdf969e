/** Finds work that two phones may both have recorded, in steps that are not alike. */
import type { Catalogue } from '../data/catalogue';
import type { BorrowLine, Movement } from '../records/registry';
import { byAge, countSeen, deviceOf, dismissalsAbout, isOwn, restId, standing } from './entries';
import { movementsOn } from './lines';
import { sumOf } from './lists';

export interface Overlap {
  /** The movements in doubt, latest first. */
  movements: Movement[];
  /** Their units beyond what any one phone knew of. */
  by: number;
}

/** One phone's movements so far. */
interface Share {
  units: number;
  /** What `units` came to in its first 0, 1, 2… entries on the line. */
  unitsInFirst: number[];
  /** Undone as a double, and still part of what this phone counted. */
  doubled: number;
}

/** Gives a movement itself while it stands, and then whatever remedies have left of it. */
function remainsAmong(movements: readonly Movement[]): (made: Movement) => Movement | undefined {
  const stands = new Set(standing(movements));
  const byId = new Map(movements.map((one) => [one.id, one]));
  const remainsOf = (one?: Movement): Movement | undefined =>
    !one || stands.has(one) ? one : remainsOf(byId.get(restId(one)));
  return remainsOf;
}

/** Among a line's movements of one kind. Up to `limit` units are taken on trust. */
export function overlapOn(
  db: Catalogue,
  line: BorrowLine,
  kind: Movement['kind'],
  limit = 0,
): Overlap {
  const ofKind = movementsOn(db, line).filter((one) => one.kind === kind);
  const remainsOf = remainsAmong(ofKind);
  const shares = new Map<string, Share>();
  const movements: Movement[] = [];
  let total = 0;
  let credible = limit;
  let doubt = { count: 0, by: 0 };

  for (const latest of ofKind.filter(isOwn).sort(byAge)) {
    const phone = deviceOf(latest);
    const own = shares.get(phone) ?? { units: 0, unitsInFirst: [], doubled: 0 };
    shares.set(phone, own);
    while (own.unitsInFirst.length <= countSeen(latest, phone)) own.unitsInFirst.push(own.units);
    const remains = remainsOf(latest);
    if (remains) {
      movements.push(remains);
      own.units += remains.qty;
      total += remains.qty;
    } else if (dismissalsAbout(db, latest.id).length > 0) own.doubled += latest.qty;
    else continue;

    const known = sumOf([...shares], ([device, { units, unitsInFirst }]) =>
      device === phone ? units : (unitsInFirst[countSeen(latest, device)] ?? units),
    );
    credible = Math.max(credible, known + own.doubled);
    if (known < total) doubt = { count: movements.length, by: Math.max(0, total - credible) };
  }
  return { movements: movements.slice(0, doubt.count).reverse(), by: doubt.by };
}
