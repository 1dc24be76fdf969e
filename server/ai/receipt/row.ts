import { limits } from '@/core/limits';
import { tidy } from '@/core/text/fold';
import { amountsIn, plainAmounts } from './amounts';
import { topicOf, type Topic } from './vocabulary';

/** What one printed row says by itself. Amounts are in hundredths. */
export interface Row {
  topic: Topic | null;
  /** Empty unless the row may name a product. */
  title: string;
  quantity?: number;
  unitPrice?: number;
  amount?: number;
  /** The digits of a last column that could not be read as an amount. */
  smudge?: string;
}

type Figures = Pick<Row, 'quantity' | 'unitPrice' | 'amount' | 'smudge'> & { words: string };

const COUNT = String.raw`(?<![\p{L}\d.,])(\d{1,4})(?:[.,]0{1,3})?`;
const TIMES = String.raw`(?:[x×*@]{1,2}|à|\bat(?: +1 +for)?)`;
const PIECES = String.raw`(?:stk?|pcs?|ea|pz|uds?|szt|kpl)\.?`;
const pattern = (source: string): RegExp => new RegExp(source, 'iu');

/** "2 x" or "3 Stk *" before a unit price. A row that starts with the count may name any unit. */
const COUNT_BEFORE = pattern(
  String.raw`^\W*${COUNT} *\p{L}{0,8}\.? +${TIMES} *$|${COUNT} *(?:${PIECES})? *${TIMES} *$`,
);
const COUNT_AFTER = pattern(String.raw`^ *[x×*]{1,2} *(\d{1,4})(?![\d.,])`);
const WEIGHED = pattern(String.raw`\d+[.,]\d+ ?(?:kg|[l1I]bs?) *(?:net *)?(?:${TIMES}|.*\/)`);
/** Tax codes and specks, which may follow the last column. */
const FLAGS = /^\S{0,2}(?: +\S{1,3}){0,2}(?: +\S)?$/;
const PACK_SIZE = String.raw`(?:[cm]?[lm]|k?g|ft|in|inch|oz|lbs?|gal|qt|ct|pk|pack|pc|piece|way|gang|tier|amp|[vw])\b`;
/** Where a count stands in a row that has no unit price to confirm it. */
const LONE_COUNTS = [
  pattern(String.raw`\b(?:qty|quantity|menge)[.:]? *(\d{1,4})\b`),
  pattern(String.raw`^(\d{1,4}) ?(?:[x×*]|${PIECES}) +(?!\d)`),
  pattern(String.raw`(?<![\d ]) +[x×] ?(\d{1,4}) *$`),
  pattern(String.raw` {2}(\d{1,3}) *$`),
  pattern(String.raw`^([1-9]\d?) +(?!${PACK_SIZE})(?=\p{L}{2})`),
];

export function readRow(printed: string): Row {
  const { words, ...figures } = readFigures(plainAmounts(printed));
  const topic = topicOf(words);
  return { topic, title: topic ? '' : titleIn(words), ...figures };
}

function readFigures(text: string): Figures {
  const amounts = amountsIn(text);
  const last = amounts.at(-1);
  const total = last && FLAGS.test(text.slice(last.end)) ? last : undefined;

  const weighed = WEIGHED.exec(text);
  if (weighed) {
    const amount = amounts.length > 1 ? total?.value : undefined;
    return { words: text.slice(0, weighed.index), amount };
  }

  for (const price of amounts) {
    const before = text.slice(0, price.start);
    const counted = COUNT_BEFORE.exec(before) ?? COUNT_AFTER.exec(text.slice(price.end));
    if (!counted) continue;
    const words = before.replace(COUNT_BEFORE, '');
    const quantity = Number(counted[1] ?? counted[2]);
    const amount = price === total ? undefined : total?.value;
    return { words, quantity, unitPrice: price.value, amount };
  }

  if (!total) {
    const column = / {2}(\d[\d\W]{2,9})[A-Z]?$/.exec(text);
    const words = text.slice(0, column?.index);
    const { quantity } = topicOf(words) === 'measure' ? loneCount(words, 0) : {};
    return { words, quantity, smudge: column?.[1]?.replace(/\D/g, '') };
  }
  const amount = total.value;
  const price = amounts.at(-2);
  const words = text.slice(0, total.start);
  if (!price || /\p{L}{5}/u.test(words.slice(price.end))) {
    return { ...loneCount(words, amount), amount };
  }
  return { ...tableCount(text.slice(0, price.start), amount / price.value), amount };
}

/** In a table the prices give the count, which tells it from the numbers in a product's name. */
function tableCount(words: string, quantity: number): Figures {
  if (!Number.isInteger(quantity) || quantity < 1) return loneCount(words, 0);
  const count = String.raw`${quantity}(?:[.,]0+)?(?: ?(?:x|${PIECES}))?`;
  const column = pattern(String.raw`^${count} | ${count} *$| \S{0,3} ?${TIMES} *$(?<!\p{L}{2} *)`);
  return { words: words.replace(column, ' '), quantity };
}

function loneCount(words: string, amount: number): Figures {
  for (const place of LONE_COUNTS) {
    const quantity = Number(place.exec(words)?.[1]);
    if (amount % quantity === 0) return { words: words.replace(place, ' '), quantity };
  }
  return { words };
}

/** Without article numbers, tax codes, and the specks that the paper's edge leaves. */
function titleIn(words: string): string {
  const title = tidy(
    words
      .replace(/(?<!\S)#?\d[\d.-]{4,}\d[A-Z]{0,2}(?: +[A-Z]{1,2} *$)?(?!\S)|<\S{1,3}>?/g, ' ')
      .replace(/^\S{1,2} {2,}| {2,}\S{1,2} *$/g, ''),
  ).replace(/^[^\p{L}\d]+|[^\p{L}\d)"]+$/gu, '');
  return /\p{L}{3}|\p{L}{2}.*\p{L}{2}/u.test(title) ? title.slice(0, limits.nameLength) : '';
}
