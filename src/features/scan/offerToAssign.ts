import { nearMatches } from '@/core/catalogue/codes';
import type { Catalogue } from '@/core/data/catalogue';
import { scanText as text } from '@/i18n/scan';
import type { ScanFeedback } from './ScanBanner';

/**
 * Answers an unknown code in a run of scans. Goods carry their makers' barcodes too, so
 * `openSheet` waits for a tap, unless the code is nearly one of ours.
 */
export function offerToAssign(db: Catalogue, code: string, openSheet: () => void): ScanFeedback {
  if (nearMatches(db, code).length > 0) openSheet();
  const action = { label: text.assign, onPress: openSheet };
  return { tone: 'red', message: text.nothingHas(code), action };
}
