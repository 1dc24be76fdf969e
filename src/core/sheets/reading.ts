import { fail, ok, type Result } from '../result';
import { matchColumns } from './columns';
import { settleColumns, type ColumnChoice, type Question } from './questions';
import { rowReader, type SheetRow } from './rows';
import type { Table } from './table';

export type ReadingFailure =
  { kind: 'noTitleColumn' | 'noRows' } | { kind: 'openQuestions'; questions: Question[] };

export function firstChoices(table: Table): ColumnChoice[] {
  return matchColumns(table).map((target) => ({ target }));
}

/** Nothing is read while a question is open, so no guess can reach a preview. */
export function readRows(
  table: Table,
  choices: readonly ColumnChoice[],
): Result<SheetRow[], ReadingFailure> {
  if (!choices.some(({ target }) => target === 'title')) return fail({ kind: 'noTitleColumn' });
  if (table.rows.length === 0) return fail({ kind: 'noRows' });
  const { columns, questions } = settleColumns(table, choices);
  if (questions.length > 0) return fail({ kind: 'openQuestions', questions });
  return ok(table.rows.map(rowReader(table.headings, columns)));
}
