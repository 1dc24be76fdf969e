import { settingsOf } from '../catalogue/organisation';
import type { Catalogue } from '../data/catalogue';
import { expiryWindow } from '../stock/warnings';
import { expiringCount } from './expiry';
import { shortageCount } from './restock';

/** The warnings that the organisation has asked for. No item is visited unless it has changed. */
export function warningCounts(db: Catalogue, now: number): { expiry: number; restock: number } {
  return {
    expiry: expiringCount(db, expiryWindow(db, now).warnUntil),
    restock: settingsOf(db).lowStockWarn ? shortageCount(db) : 0,
  };
}
