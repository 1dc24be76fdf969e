import { findByCode } from './catalogue/codes';
import { conditionHistory } from './catalogue/condition';
import { containersIn, itemsIn, locationsIn } from './catalogue/places';
import type { Catalogue } from './data/catalogue';
import { readAhead } from './data/derived';
import { itemsUnder } from './items/taxonomy';
import { movementsOf, paymentsOf } from './lending/entries';
import { linesBySession, linesOfItem, movementsByLine } from './lending/lines';
import { isClosed } from './lending/sessions';
import { prepareSearch } from './search/search';
import { lossLedgerOf } from './stock/losses';
import { itemTally } from './stock/tally';
import { countsIn } from './storage/counts';

/**
 * One cheap reading of each large index, those that a scan needs first. An index comes after
 * those that it is built from, which it would otherwise build in one go.
 */
const readings: ((db: Catalogue, key: string) => unknown)[] = [
  findByCode,
  itemTally,
  linesBySession,
  movementsOf,
  movementsByLine,
  isClosed,
  lossLedgerOf,
  conditionHistory,
  paymentsOf,
  countsIn,
  locationsIn,
  containersIn,
  itemsIn,
  linesOfItem,
  (db, id) => itemsUnder(db, { type: 'category', id }),
  (db, id) => itemsUnder(db, { type: 'tag', id }),
  prepareSearch,
];

/**
 * Does one slice of the indexing that a first scan, search, tab or filter would otherwise wait for.
 * Gives true once there is none left.
 */
export function warmUp(db: Catalogue): boolean {
  return readings.every((read) => readAhead(() => read(db, '')));
}
