import type { Paper } from '../paper';

/** A sheet of stickers, in millimetres. The stickers are centred on it, with no gap between rows. */
export interface SheetLayout {
  /** Avery's number, which other makers quote too. */
  id: string;
  paper: Paper;
  columns: number;
  rows: number;
  width: number;
  height: number;
  columnGap: number;
}

export const labelSizes = ['small', 'medium', 'large'] as const;
type LabelSize = (typeof labelSizes)[number];

// prettier-ignore
export const sheetLayouts: Record<Paper, Record<LabelSize, SheetLayout>> = {
  a4: {
    small: { id: 'L7651', paper: 'a4', columns: 5, rows: 13, width: 38.1, height: 21.2, columnGap: 2.54 },
    medium: { id: 'L7160', paper: 'a4', columns: 3, rows: 7, width: 63.5, height: 38.1, columnGap: 2.54 },
    large: { id: 'L7165', paper: 'a4', columns: 2, rows: 4, width: 99.1, height: 67.7, columnGap: 2.54 },
  },
  letter: {
    small: { id: '5195', paper: 'letter', columns: 4, rows: 15, width: 44.45, height: 16.76, columnGap: 7.62 },
    medium: { id: '5160', paper: 'letter', columns: 3, rows: 10, width: 66.68, height: 25.4, columnGap: 3.18 },
    large: { id: '5163', paper: 'letter', columns: 2, rows: 5, width: 101.6, height: 50.8, columnGap: 4.76 },
  },
};

export function perSheet({ columns, rows }: SheetLayout): number {
  return columns * rows;
}

/** `start` is the first free sticker of the first sheet, counted from 1 along the rows. */
export function sheetsNeeded(layout: SheetLayout, labels: number, start: number): number {
  return Math.ceil((start - 1 + labels) / perSheet(layout));
}
