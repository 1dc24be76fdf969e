import type { Catalogue } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import { settingsOf } from '@/core/catalogue/organisation';
import { stockOf } from '@/core/stock/stock';
import { expiryWarning, expiryWindow, shortfall } from '@/core/stock/warnings';
import { itemText } from '@/i18n/items';
import type { Tone } from '@/ui';
import { describeCondition } from './ConditionBadge';

/** An item's condition, then each warning that applies to it. */
export function itemBadges(
  db: Catalogue,
  item: Item,
  now: number,
): { label: string; tone: Tone }[] {
  const badges = [describeCondition(db, item)];
  const { overLent } = stockOf(db, item);
  const expiry = item.expiryDate && expiryWarning(item, expiryWindow(db, now));
  if (overLent > 0) badges.push({ label: itemText.overLent(overLent), tone: 'red' });
  if (expiry)
    badges.push({ label: itemText[expiry], tone: expiry === 'expired' ? 'red' : 'amber' });
  if (shortfall(db, item) > 0 && settingsOf(db).lowStockWarn) {
    badges.push({ label: itemText.belowPar, tone: 'amber' });
  }
  return badges;
}
