/** A date is `2027-03-01` and a time `2027-03-01 10:00`. */
export type Format = 'text' | 'count' | 'money' | 'date' | 'time';
export type ReportValue = string | number | null;

export interface ReportColumn<Row = never> {
  heading: string;
  format: Format;
  /** In characters. */
  width: number;
  /** Gives money in whole hundredths, which the report holds as a decimal. */
  read(row: Row): ReportValue | undefined;
}

/** An export, before it is written as CSV or XLSX. */
export interface Report {
  name: string;
  columns: readonly ReportColumn[];
  rows: ReportValue[][];
}

export function column<Row>(
  heading: string,
  format: Format,
  read: ReportColumn<Row>['read'],
  width = format === 'text' || format === 'time' ? 18 : 12,
): ReportColumn<Row> {
  return { heading, format, read, width: Math.max(width, heading.length + 2) };
}

export function reportOf<Row>(
  name: string,
  rows: readonly Row[],
  columns: readonly ReportColumn<Row>[],
): Report {
  const valueOf = (row: Row, { read, format }: ReportColumn<Row>): ReportValue => {
    const value = read(row);
    if (typeof value !== 'number') return value || null;
    return format === 'money' ? value / 100 : value;
  };
  return { name, columns, rows: rows.map((row) => columns.map((one) => valueOf(row, one))) };
}
