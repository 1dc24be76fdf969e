import { momentOfSerial } from '../../dateCells';
import type { Cell } from '../../grid';
import { scanPart } from './archive';

/** The formats that a workbook names by number alone. */
const BUILT_IN_DATE = /^(?:1[4-7]|22|2[7-9]|3[01456]|5[0-8])$/;
const BUILT_IN_TIME = /^(?:1[89]|2[01]|3[23]|4[5-7])$/;
/** Quoted text, escaped characters, padding, colours and currencies. */
const DECORATION = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;

export type ShowNumber = (value: number) => Cell;

function showWith(id: string, code: string, daysAhead: number): ShowNumber | undefined {
  const pattern = code.replace(DECORATION, '');
  const partOfMoment = (start: number, end: number): ShowNumber => {
    return (value) =>
      momentOfSerial(value + daysAhead)
        .toJSON()
        ?.slice(start, end) ?? '#####';
  };
  // A barcode is often a number, with a format that draws its leading zeros.
  if (/^00+$/.test(code)) {
    return (value) =>
      /^\d+$/.test(`${value}`) && `${value}`.length < code.length
        ? `${value}`.padStart(code.length, '0')
        : value;
  }
  if (/[#0]/.test(pattern.replace(/s\.0+/i, ''))) return undefined;
  if (BUILT_IN_DATE.test(id) || /[dy]|mmm/i.test(pattern)) return partOfMoment(0, 10);
  return BUILT_IN_TIME.test(id) || /h/i.test(pattern) ? partOfMoment(11, 16) : undefined;
}

/** For each cell style, how it shows a number, unless the number itself says it all. */
export function readFormats(
  archive: Uint8Array,
  path: string,
  daysAhead: number,
): (ShowNumber | undefined)[] {
  const codes = new Map<string, string>();
  const ids: string[] = [];
  scanPart(archive, path, {
    numFmt: ({ numFmtId = '', formatCode = '' }, _, within) =>
      within.includes('numFmts') && codes.set(numFmtId, formatCode),
    xf: ({ numFmtId = '0' }, _, within) => within.includes('cellXfs') && ids.push(numFmtId),
  });
  return ids.map((id) => showWith(id, codes.get(id) ?? '', daysAhead));
}
