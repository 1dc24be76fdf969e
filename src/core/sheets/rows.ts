import { limits } from '../limits';
import type { Container, RentalUnit } from '../records/registry';
import { fail, ok, type Result } from '../result';
import * as cells from './cells';
import { readDate } from './dateCells';
import { isFingerprint } from './fingerprint';
import {
  hasValue,
  isFilled,
  proseOf,
  textOf,
  UNCALCULATED,
  type Cell,
  type TableRow,
} from './grid';
import { BARCODE_LIST, headingKey, meaningOf, type Target } from './headings';
import type { Cause, CellFailure } from './problems';
import type { ColumnChoice } from './questions';
import { orNull, type Field, type ItemValues } from './values';

export interface SheetRow {
  row: number;
  /** A field that has no column, or could not be read, is left out. */
  values: Partial<ItemValues>;
  /** Lines for the notes, from all that has no field of its own. */
  extras: string[];
  causes: Cause[];
  containerKind?: Container['kind'];
  id?: string;
  fingerprint?: string;
}

interface Source extends ColumnChoice {
  at: number;
  heading: string;
  listsCodes: boolean;
}

type Reader<Value> = (cell: Cell, source: Source) => Result<Value, CellFailure>;
type SingleField = Exclude<Field, 'tags' | 'path' | 'notes'>;

const UNIT_OF: Partial<Record<Target, RentalUnit>> = { dayPrice: 'day', eventPrice: 'event' };

const readName: Reader<string> = (cell) => ok(textOf(cell));
const readMoney: Reader<number> = (cell, { mark }) => cells.readMoney(cell, mark);

/** The fields that take one cell, and the kinds of column that it may come from. */
const SINGLE: { [Name in SingleField]: [Reader<ItemValues[Name]>, ...Target[]] } = {
  title: [readName, 'title'],
  quantity: [cells.readCount, 'quantity'],
  category: [readName, 'category'],
  container: [readName, 'container', 'kit'],
  condition: [cells.readCondition, 'condition'],
  expiryDate: [(cell, { order }) => readDate(cell, order), 'expiryDate'],
  parLevel: [cells.readCount, 'parLevel'],
  rentalUnit: [cells.readRentalUnit, 'rentalUnit'],
  rentalPrice: [readMoney, 'rentalPrice', 'dayPrice', 'eventPrice'],
  unitCost: [readMoney, 'unitCost'],
  qrCode: [(cell, source) => cells.readCode(codesIn(cell, source)[0] ?? ''), 'qrCode'],
};

function codesIn(cell: Cell, { listsCodes }: Source): Cell[] {
  return listsCodes && typeof cell === 'string' && !/E\+/i.test(cell) ? cell.split(',') : [cell];
}

function noteOf({ heading }: Pick<Source, 'heading'>, cell: Cell = ''): string {
  return heading ? `${heading.replace(/:$/, '')}: ${proseOf(cell)}` : proseOf(cell);
}

/** An empty quantity is 1, which a dash, "none" or a failed look-up must not pass for. */
function saysSomething(field: SingleField, cell: Cell | undefined): cell is Cell {
  if (field === 'title') return isFilled(cell);
  return hasValue(cell) || (field === 'quantity' && /[-–—#]|none/i.test(`${cell}`));
}

/** The likeliest column with something in it gives the value. The others go into the notes. */
function readSingle(into: SheetRow, row: TableRow, field: SingleField, sources: Source[]): void {
  const values: Partial<Record<Field, unknown>> = into.values;
  values[field] = null;
  for (const source of sources) {
    const cell = row.cells[source.at];
    if (!saysSomething(field, cell)) continue;
    if (values[field] !== null || codesIn(cell, source).length > 1) {
      into.extras.push(noteOf(source, cell));
    }
    if (values[field] !== null) continue;

    const fault = cells.formulaFault(cell);
    const read = fault ? fail(fault) : SINGLE[field][0](cell, source);
    values[field] = read.ok ? read.value : undefined;
    if (!read.ok) into.causes.push({ ...read.failure, field, value: textOf(cell) });
    if (source.target === 'kit') into.containerKind = 'structureKit';
    const unit = field === 'rentalPrice' && (cells.unitInPrice(cell) ?? UNIT_OF[source.target]);
    if (unit) values.rentalUnit ??= unit;
  }
}

/** Gives the function that reads a row under these headings. */
export function rowReader(
  headings: readonly string[],
  columns: readonly ColumnChoice[],
): (row: TableRow) => SheetRow {
  const rankOf = ({ heading }: Source): number => meaningOf(heading)?.rank ?? -1;
  const all = columns.map((choice, at): Source => {
    const heading = headings[at] ?? '';
    return { ...choice, at, heading, listsCodes: BARCODE_LIST.test(headingKey(heading)) };
  });
  const sourcesOf = (...targets: Target[]): Source[] =>
    targets.flatMap((wanted) =>
      all
        .filter(({ target }) => target === wanted)
        .sort((a, b) => rankOf(a) - rankOf(b) || (a.listsCodes && a.heading < b.heading ? -1 : 0)),
    );
  const singles = Object.entries(SINGLE)
    .map(([field, [, ...targets]]) => [field as SingleField, sourcesOf(...targets)] as const)
    .filter(([, sources]) => sources.length > 0);
  const levels = sourcesOf('unit', 'location', 'bay', 'shelf');
  const [tags, notes, ids] = [sourcesOf('tags'), sourcesOf('notes'), sourcesOf('id')];
  const fingerprints = sourcesOf('fingerprint');
  const extras = all.filter(({ target }) => target === 'extra');
  const lists = [
    ['tags', tags],
    ['path', levels],
  ] as const;

  return (row) => {
    const read: SheetRow = { row: row.row, values: {}, extras: [], causes: [] };
    const each = <Value>(sources: Source[], map: (cell: Cell, source: Source) => Value): Value[] =>
      sources
        .filter(({ at }) => hasValue(row.cells[at]) && row.cells[at] !== UNCALCULATED)
        .map((source) => map(row.cells[source.at] ?? '', source));

    for (const [field, sources] of singles) readSingle(read, row, field, sources);
    for (const [field, sources] of lists) {
      for (const { at } of sources) {
        const fault = cells.formulaFault(row.cells[at] ?? '');
        if (fault) read.causes.push({ ...fault, field, value: textOf(row.cells[at]) });
      }
    }
    if (tags.length > 0) read.values.tags = orNull(cells.readTags(each(tags, (cell) => cell)));
    if (notes.length > 0) read.values.notes = orNull(each(notes, proseOf).join('\n'));
    if (levels.length > 0) {
      const path = each(levels, (cell, { target }) =>
        target === 'location' ? cells.readPath(cell) : textOf(cell),
      ).flat();
      read.values.path = orNull(path.slice(0, limits.locationLevels));
      if (path.length > limits.locationLevels) {
        read.extras.push(noteOf({ heading: 'Location' }, path.join(' / ')));
      }
    }
    read.extras.push(...each(extras, (cell, source) => noteOf(source, cell)));
    read.id = each(ids, textOf)[0];
    read.fingerprint = each(fingerprints, textOf).find(isFingerprint);

    if (read.values.title === null) read.causes.unshift({ kind: 'noTitle' });
    // An unquoted separator has pushed the cells after it under the wrong headings.
    if (row.cells.slice(headings.length).some(isFilled)) read.causes = [{ kind: 'extraCells' }];
    return read;
  };
}
