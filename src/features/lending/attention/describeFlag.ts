import { settingsOf } from '@/core/catalogue/organisation';
import { stampTime } from '@/core/clock';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import { formatInstant } from '@/core/dates';
import { missingInDoubt, newestOf, type Flag } from '@/core/lending/attention';
import { type Verdict } from '@/core/lending/remedies';
import { byAge, standing, type Entry } from '@/core/lending/entries';
import { sumOf } from '@/core/lending/lists';
import type { Overload } from '@/core/lending/overloads';
import { formatMoney } from '@/core/numbers';
import type { BorrowLine } from '@/core/records/registry';
import { lossLedgerOf } from '@/core/stock/losses';
import { stockOf } from '@/core/stock/stock';
import { lineTally } from '@/core/stock/tally';
import { countText, firstFew, joinParts } from '@/i18n/lending';
import { attentionText as text } from '@/i18n/lendingHistory';
import { describeEntries, whoAndWhen } from '../history/describe';
import { dayOf, describeCounts, describeHarm, titleOf } from '../wording';

interface FlagWording extends Record<Verdict, string> {
  title: string;
  message: string;
  /** What was recorded, to decide by. */
  evidence: { fact: string; detail?: string }[];
}

function doubleTitle(entry: Exclude<Entry, { type: 'extension' }>): string {
  const { titles } = text.duplicate;
  if (entry.type !== 'movement') return titles[entry.type];
  return entry.kind === 'lend' ? titles.lend : titles.return;
}

function describeDuplicate(
  db: Catalogue,
  { session, pairs }: Extract<Flag, { kind: 'duplicate' }>,
): FlagWording {
  const evidence = (['kept', 'extra'] as const).map((side) => {
    const entries = [...new Set(pairs.map((pair) => pair[side]))];
    const { title, parts } = describeEntries(db, session, entries);
    return { fact: title, detail: [...parts, whoAndWhen(db, session, pairs[0][side])].join('\n') };
  });
  const [{ kept }] = pairs;
  if (kept.type !== 'extension') return { ...text.duplicate, title: doubleTitle(kept), evidence };
  const mistake = text.extension.mistake(dayOf(kept.newDue, session));
  return { ...text.extension, mistake, evidence };
}

function describeOverReturned(db: Catalogue, lines: readonly BorrowLine[]): FlagWording {
  const wording = text.overReturned;
  const facts = lines.map((line) => {
    const counts = joinParts(describeCounts(db, line), ...describeHarm(lineTally(db, line.id)));
    return text.line(titleOf(db, line), counts);
  });
  const anyMissing = lines.some((line) => missingInDoubt(db, line));
  return {
    ...wording,
    message: anyMissing ? `${wording.message} ${wording.missingGoFirst}` : wording.message,
    evidence: firstFew(facts).map((fact) => ({ fact })),
  };
}

function describeOverLoaded(db: Catalogue, loads: readonly Overload[]): FlagWording {
  const wording = text.overLoaded;
  const facts = loads.map(({ line, limit }) => {
    const passed = limit === line.qtyPlanned ? countText.planned(limit) : wording.stockFor(limit);
    const lent = countText.lent(lineTally(db, line.id).lend);
    return text.line(titleOf(db, line), joinParts(lent, passed));
  });
  return {
    ...wording,
    mistake: wording.mistake(sumOf(loads, ({ by }) => by)),
    evidence: firstFew(facts).map((fact) => ({ fact })),
  };
}

function describeIdle(
  db: Catalogue,
  { session, extension, feeLeft }: Extract<Flag, { kind: 'idleExtension' }>,
): FlagWording {
  const wording = text.idleExtension;
  const { title } = describeEntries(db, session, [extension]);
  const inPart = extension.newDue > session.dueAt;
  return {
    ...wording,
    message: wording.message(formatInstant(session.dueAt, session.timeZone), inPart),
    mistake: inPart ? wording.lower(formatMoney(feeLeft)) : wording.remove,
    evidence: [{ fact: title, detail: whoAndWhen(db, session, extension) }],
  };
}

function describeDoubt(
  db: Catalogue,
  { item, by }: Extract<Flag, { kind: 'countInDoubt' }>,
): FlagWording {
  const wording = text.countInDoubt;
  const { quantity } = stockOf(db, item);
  const countedAt = stampTime(item.stamps.quantity ?? item.born);
  const evidence = [
    {
      fact: wording.counted(item.quantity),
      detail: formatInstant(countedAt, settingsOf(db).timeZone),
    },
  ];
  const find = standing(lossLedgerOf(db, item.id))
    .filter(({ resolves }) => resolves)
    .sort(byAge)
    .pop();
  const session = getRecord(db, 'borrowSession', find?.sessionId);
  if (find && session) {
    const { title } = describeEntries(db, session, [find]);
    evidence.push({ fact: title, detail: whoAndWhen(db, session, find) });
  }
  return {
    title: wording.title(item.title),
    message: wording.message(by, item.quantity, quantity),
    mistake: text.weOwn(quantity),
    happened: text.weOwn(quantity + by),
    evidence,
  };
}

export function describeFlag(db: Catalogue, flag: Flag): FlagWording {
  if (flag.kind === 'duplicate') return describeDuplicate(db, flag);
  if (flag.kind === 'overReturned') return describeOverReturned(db, flag.lines);
  if (flag.kind === 'overLoaded') return describeOverLoaded(db, flag.loads);
  if (flag.kind === 'idleExtension') return describeIdle(db, flag);
  if (flag.kind === 'countInDoubt') return describeDoubt(db, flag);
  const { item, qty, by, holdings } = flag;
  return {
    title: text.overLent.title(item.title, by),
    message: text.overLent.message(qty, qty - by),
    mistake: text.overLent.mistake(by),
    happened: text.weOwn(qty),
    evidence: holdings.map((held) => {
      const [latest] = newestOf(db, held.line, 'lend');
      return {
        fact: joinParts(held.session.borrowerName, countText.out(held.qty)),
        detail: latest && whoAndWhen(db, held.session, latest),
      };
    }),
  };
}
