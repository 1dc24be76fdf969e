import type { Recognise, TextLine } from '../ocr/engine';
import { darken, type Grey } from '../ocr/image';
import { confidenceOf, sureLetters } from '../ocr/lines';
import { findPage, middleOf, printPage, upsideDown, type Page, type Print } from '../ocr/page';
import { greatest } from '../rank';
import { rowText, withoutMargins } from './columns';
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

export async function readReceipt(image: Grey, recognise: Recognise): Promise<Purchase[]> {
  const until = performance.now() + PATIENCE_MS;
  const purchases = await readPrint(image, recognise, until);
  if (purchases.length > 0 || performance.now() > until) return purchases;
  // Thermal paper fades.
  return readPrint(await darken(image), recognise, until);
}

/** Reads the photo up to three times, until its lines add up to the printed total. */
async function readPrint(image: Grey, recognise: Recognise, until: number): Promise<Purchase[]> {
  const found = await findPage(image);
  if (!found) return [];
  const page = await rightWayUp(found, recognise);

  const seen: SeenRow[] = [];
  for (const print of PRINTS) {
    const lines = await recognise(await printPage(page, print), 'rows');
    const rows = seeRows(withoutMargins(lines), print.letterSize);
    seen.push(...rows);
    const reading = [agreedRows(seen), rows].map(readPurchases).find(({ balanced }) => balanced);
    if (reading) return reading.purchases;
    if (performance.now() > until) break;
  }
  return readPurchases(agreedRows(seen)).purchases;
}

async function rightWayUp(page: Page, recognise: Recognise): Promise<Page> {
  const legibility = async (side: Page): Promise<number> =>
    sureLetters(await recognise(await printPage(middleOf(side), GLANCE), 'rows'));
  const turned = await upsideDown(page);
  return (await legibility(turned)) > (await legibility(page)) ? turned : page;
}

function seeRows(lines: readonly TextLine[], letterSize: number): SeenRow[] {
  return lines.map((line, at) => {
    const middle = line.reduce((sum, { bbox }) => sum + (bbox.y0 + bbox.y1) / 2, 0) / line.length;
    return {
      ...readRow(rowText(lines, at, letterSize)),
      depth: middle / letterSize,
      confidence: confidenceOf(line),
    };
  });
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
