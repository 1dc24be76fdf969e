/** Uses where words stand on the paper to undo the reader's commonest slips. */
import type { TextLine, Word } from '../ocr/engine';

/** In letter heights. One space is about 1 wide. */
const COLUMN_GAP = 1.6;
const LIKELY = 50;
const SURE = 80;
const NEARBY_LINES = 3;

/** The paper's edge and the table beside it are read as stray signs, outside the real print. */
export function withoutMargins(lines: readonly TextLine[]): TextLine[] {
  const print = lines.flat().filter(({ text }) => /[\p{L}\d][\p{L}\d.,]{2}[\p{L}\d]/u.test(text));
  const likely = print.filter(({ confidence }) => confidence >= LIKELY);
  const left = Math.min(...likely.map(({ bbox }) => bbox.x0));
  const right = Math.max(...likely.map(({ bbox }) => bbox.x1));
  const isPrint = (word: Word): boolean =>
    (word.bbox.x0 + word.bbox.x1 > 2 * left && word.bbox.x0 < right) ||
    (word.confidence >= SURE && /\d/.test(word.text)) ||
    print.includes(word);
  return lines
    .map((line) =>
      line.filter((word) => isPrint(word) && !/^[|\\‘’'“”"«»©®{}[\]_!]+$/.test(word.text)),
    )
    .filter((line) => line.length > 0);
}

/** The text of `lines[at]`, with two spaces between columns. */
export function rowText(lines: readonly TextLine[], at: number, letterSize: number): string {
  const amounts = lines
    .slice(Math.max(0, at - NEARBY_LINES), at + NEARBY_LINES + 1)
    .flat()
    .filter(({ text }) => /^\D{0,2}\d+[.,]\d\d\D{0,2}$/.test(text));
  const words = (lines[at] ?? []).map(({ text, bbox }, place, line) => {
    const before = line[place - 1];
    if (!before || bbox.x0 - before.bbox.x1 <= COLUMN_GAP * letterSize) return text;
    const middle = (bbox.x0 + bbox.x1) / 2;
    const amongAmounts = amounts.some((other) => other.bbox.x0 < middle && middle < other.bbox.x1);
    // A decimal mark is the smallest thing on a receipt, and the first to be lost.
    return ` ${amongAmounts ? text.replace(/^(-?[$€£]?\d{1,3})(\d\d[A-Z€]{0,2})$/, '$1.$2') : text}`;
  });
  return words.join(' ');
}
