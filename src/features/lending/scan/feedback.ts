import { nameOf } from '@/core/catalogue/codes';
import { getRecord } from '@/core/data/catalogue';
import { clashOn } from '@/core/lending/availability';
import type { GroupOutcome } from '@/core/lending/lend';
import { countsFor, countsOf } from '@/core/lending/lines';
import { sumOf } from '@/core/lending/lists';
import type { ScanMode } from '@/core/lending/scan';
import type { Container, Item, Movement } from '@/core/records/registry';
import type { Result } from '@/core/result';
import type { ScanFeedback } from '@/features/scan/ScanSurface';
import { countText, firstFew, joinParts, unitsOf } from '@/i18n/lending';
import { scanText as text } from '@/i18n/lendingScan';
import { explain, type LendingFailure } from '../failures';
import type { SessionView } from '../SessionScope';
import { describeCautions, describeClash } from '../wording';

interface Attempt {
  mode: ScanMode;
  result: Result<GroupOutcome, LendingFailure>;
  /** Absent when the whole plan was lent, or everything returned. */
  scanned?: Item | Container;
}

function warningsOn({ db, session, now }: SessionView, lent: Movement): string[] {
  const item = getRecord(db, 'item', lent.itemId);
  const line = getRecord(db, 'borrowLine', lent.lineId);
  if (!item || !line) return [];
  const warnings = describeCautions(db, item, now);
  const beyond = line.qtyPlanned > 0 ? countsOf(db, line).qtyOut - line.qtyPlanned : 0;
  if (beyond > 0) warnings.push(text.beyondPlan(beyond));
  const clash = clashOn(db, line, { session, now });
  if (clash?.rivals.length) warnings.push(describeClash(db, clash, now));
  return warnings;
}

function headline({ db, session }: SessionView, { mode, scanned }: Attempt, units: number): string {
  if (scanned?.type !== 'item') return text.moved[mode](text.group(scanned?.name, units));
  const { stillOut } = countsFor(db, session.id, scanned.id);
  const count = mode === 'lend' ? countText.out : countText.stillOut;
  return joinParts(text.moved[mode](unitsOf(units, scanned.title)), count(stillOut));
}

/** What to tell the crew, given the session as the attempt left it. */
export function feedbackOn(view: SessionView, attempt: Attempt): ScanFeedback {
  const { mode, result, scanned } = attempt;
  const refusal = (reason: string): ScanFeedback => ({
    tone: 'red',
    message: scanned ? text.refused(nameOf(scanned), reason) : reason,
  });
  if (!result.ok) return refusal(explain(result.failure));

  const { movements, short } = result.value;
  const lacking = short.map(({ item, qty }) => unitsOf(qty, item.title));
  const shortage = lacking.length > 0 ? [text.short(firstFew(lacking))] : [];
  if (movements.length === 0) return refusal(shortage[0] ?? text.nothingToLend);

  const warnings = mode === 'lend' ? movements.flatMap((lent) => warningsOn(view, lent)) : [];
  const units = sumOf(movements, ({ qty }) => qty);
  const lines = [headline(view, attempt, units), ...shortage, ...firstFew(warnings, 2)];
  return { tone: lines.length > 1 ? 'amber' : 'green', message: lines.join('\n') };
}
