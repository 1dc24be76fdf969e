import { limits } from '@/core/limits';
import { tidy } from '@/core/text/fold';
import { amountsIn, plainAmounts, withPriceMark, type Amount } from './amounts';
import { namesColumns, topicOf, type Topic } from './vocabulary';

/** What one printed row says by itself. Amounts are in hundredths. */
export interface Row {
  topic: Topic | 'heading' | null;
  /** Empty unless the row may name a product. */
  title: string;
  /** Too few letters for a name, but all that there is if no other row names the product. */
  code?: string;
  quantity?: number;
  unitPrice?: number;
  amount?: number;
  /** The digits of a last column that could not be read as an amount. */
  smudge?: string;
}

type Figures = Pick<Row, 'quantity' | 'unitPrice' | 'amount' | 'smudge'> & { words: string };

const COUNT = String.raw`(?<![\p{L}\d.,])(\d{1,4})(?:[.,]0{1,3})?`;
const TIMES = String.raw`(?:[x×*@]{1,2}|à|\bat(?: *1 *for)?)`;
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
  / {2}(\d{1,3}) +[A-Z]{1,2} *$/,
  pattern(String.raw`^([1-9]\d?) +(?!${PACK_SIZE})(?=\p{L}{2})`),
];

export function readRow(printed: string): Row {
  const { words, ...figures } = readFigures(withPriceMark(plainAmounts(printed)));
  if (namesColumns(printed)) return { topic: 'heading', title: '' };
  const unpriced = (figures.amount ?? figures.unitPrice) === undefined;
  // "Cashier: Dana" names no product.
  const topic = topicOf(words) ?? (unpriced && /\p{L}\W*:/u.test(words) ? 'remark' : null);
  const name = topic ? '' : nameIn(words);
  if (/\p{L}{3}|\p{L}{2}.*\p{L}{2}/u.test(name)) return { topic, title: name, ...figures };
  return { topic, title: '', code: /\p{L}.*\p{L}/u.test(name) ? name : '', ...figures };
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
  const price = unitPriceAmong(amounts.slice(-3, -1), text);
  const words = text.slice(0, total.start);
  if (!price || /\p{L}{5}/u.test(words.slice(price.end))) {
    return { ...loneCount(words, amount), amount };
  }
  return { ...tableCount(text.slice(0, price.start), unitsIn(amount, price.value)), amount };
}

/** A table may have a column for the discount between a unit price and the line's amount. */
function unitPriceAmong([first, second]: readonly Amount[], text: string): Amount | undefined {
  const adjoining = first && second && text.slice(first.end, second.start).trim() === '';
  return adjoining && second.value === 0 ? first : (second ?? first);
}

/** How many units make this amount, allowing for a rounded unit price. NaN if no number does. */
function unitsIn(amount: number, price: number): number {
  const units = Math.round(amount / price);
  return Math.abs(units * price - amount) <= Math.min(units / 2, price / 20) ? units : NaN;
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
function nameIn(words: string): string {
  const name = tidy(
    words
      .replace(/(?<!\S)#?\d[\d.-]{4,}\d[A-Z]{0,2}(?: +[A-Z]{1,2} *$)?(?!\S)|<\S{1,3}>?/g, ' ')
      .replace(/^\S{1,2} {2,}| {2,}\S{1,2} *$/g, ''),
  ).replace(/^[^\p{L}\d]+|[^\p{L}\d)"]+$/gu, '');
  return name.slice(0, limits.nameLength);
}
