import type { Recognise, TextLine } from '../ocr/engine';
import type { Grey } from '../ocr/image';
import { confidenceOf, sureLetters } from '../ocr/lines';
import { findPage, middleOf, printPage, upsideDown, type Page, type Print } from '../ocr/page';
import { greatest } from '../rank';
import { readPurchases, type Purchase } from './purchases';
import { readRow, type Row } from './row';

interface SeenRow extends Row {
  /** From the top of the page, in letter heights. */
  depth: number;
  confidence: number;
}

const GLANCE: Print = { letterSize: 22, blur: 0.6 };
const PRINTS: Print[] = [{ letterSize: 30, blur: 1 }, GLANCE, { letterSize: 40, blur: 2 }];
/** No further pass starts after this, so that a slow server answers with what it has. */
const PATIENCE_MS = 7_000;
/** In letter heights. One space is about 1 wide. */
const COLUMN_GAP = 1.6;

/** Reads the photo up to three times, until its lines add up to the printed total. */
export async function readReceipt(image: Grey, recognise: Recognise): Promise<Purchase[]> {
  const started = performance.now();
  const found = await findPage(image);
  if (!found) return [];
  const page = await rightWayUp(found, recognise);

  const seen: SeenRow[] = [];
  for (const print of PRINTS) {
    const lines = await recognise(await printPage(page, print), 'rows');
    const rows = lines.map((line) => seeRow(line, print.letterSize));
    seen.push(...rows);
    const reading = [agreedRows(seen), rows].map(readPurchases).find(({ balanced }) => balanced);
    if (reading) return reading.purchases;
    if (performance.now() - started > PATIENCE_MS) break;
  }
  return readPurchases(agreedRows(seen)).purchases;
}

async function rightWayUp(page: Page, recognise: Recognise): Promise<Page> {
  const legibility = async (side: Page): Promise<number> =>
    sureLetters(await recognise(await printPage(middleOf(side), GLANCE), 'rows'));
  const turned = await upsideDown(page);
  return (await legibility(turned)) > (await legibility(page)) ? turned : page;
}

function seeRow(line: TextLine, letterSize: number): SeenRow {
  const spaced = line.map(({ text, bbox }, at) => {
    const gap = bbox.x0 - (line[at - 1]?.bbox.x1 ?? bbox.x0);
    return gap > COLUMN_GAP * letterSize ? ` ${text}` : text;
  });
  const middle = line.reduce((sum, { bbox }) => sum + (bbox.y0 + bbox.y1) / 2, 0) / line.length;
  return {
    ...readRow(spaced.join(' ')),
    depth: middle / letterSize,
    confidence: confidenceOf(line),
  };
}

/** Of each row's readings, the surest of those that have the amount read most often. */
function agreedRows(seen: readonly SeenRow[]): Row[] {
  const rows: SeenRow[][] = [];
  for (const row of [...seen].sort((a, b) => a.depth - b.depth)) {
    const readings = rows.at(-1);
    if (readings?.every(({ depth }) => row.depth - depth < 0.7)) readings.push(row);
    else rows.push([row]);
  }
  return rows.flatMap((readings) => {
    const votes = ({ amount }: Row): number =>
      readings.filter((other) => amount !== undefined && other.amount === amount).length;
    return greatest(readings, (row) => votes(row) * 100 + row.confidence) ?? [];
  });
}
