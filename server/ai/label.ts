import { limits } from '@/core/limits';
import type { Recognise, TextLine } from './ocr/engine';
import { open, toGrey, type Grey } from './ocr/image';
import { confidenceOf, isSureWord, sureLetters } from './ocr/lines';
import { findPage, printPage, upsideDown, type Print } from './ocr/page';

interface Label {
  title: string;
  details: string;
}

const PRINT: Print = { letterSize: 36, blur: 0.6 };
const LEAST_LETTERS = 5;
/** This much print is the label, and the other ways of looking at the photo can be spared. */
const AMPLE_LETTERS = 16;
const LEAST_WORD_CONFIDENCE = 60;
const LEAST_LINE_CONFIDENCE = 80;
const MOST_DETAIL_LINES = 8;

/** The largest print is the title and the rest are the details. Null without clear print. */
export async function readLabel(image: Grey, recognise: Recognise): Promise<Label | null> {
  const lines = await clearestLines(image, recognise);
  if (sureLetters(lines) < LEAST_LETTERS) return null;

  const tallest = Math.max(...lines.map(heightOf));
  const isHeading = (line: TextLine): boolean => heightOf(line) >= tallest * 0.75;
  const first = lines.findIndex(isHeading);
  const heading = lines.slice(first, first + 2).filter(isHeading);
  const rest = lines.filter((line) => !heading.includes(line)).slice(0, MOST_DETAIL_LINES);
  return {
    title: textOf(heading.flat()).slice(0, limits.nameLength).trim(),
    details: rest.map(textOf).join('\n'),
  };
}

/** Labels come dark on light and light on dark, and either way up. */
async function clearestLines(image: Grey, recognise: Recognise): Promise<TextLine[]> {
  let clearest: TextLine[] = [];
  for (const negative of [false, true]) {
    const page = await findPage(negative ? await toGrey(open(image).negate()) : image);
    for (const side of page ? [page, await upsideDown(page)] : []) {
      const lines = clearLines(await recognise(await printPage(side, PRINT), 'scattered'));
      if (sureLetters(lines) > sureLetters(clearest)) clearest = lines;
      if (sureLetters(clearest) >= AMPLE_LETTERS) return clearest;
    }
  }
  return clearest;
}

function clearLines(lines: TextLine[]): TextLine[] {
  return lines
    .map((line) =>
      line.filter(
        (word) => word.confidence >= LEAST_WORD_CONFIDENCE && /[\p{L}\d&]/u.test(word.text),
      ),
    )
    .filter((line) => textOf(line).length > 2 && confidenceOf(line) >= LEAST_LINE_CONFIDENCE);
}

function heightOf(line: TextLine): number {
  return Math.max(0, ...line.filter(isSureWord).map(({ bbox }) => bbox.y1 - bbox.y0));
}

function textOf(line: TextLine): string {
  return line.map(({ text }) => text).join(' ');
}
