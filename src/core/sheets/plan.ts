import { codeKey } from '../catalogue/codeKey';
import { findByCode, nameOf } from '../catalogue/codes';
import { getLive, type Catalogue } from '../data/catalogue';
import { limits } from '../limits';
import type { Container, Item } from '../records/registry';
import { itemTally } from '../stock/tally';
import { changedValues, newValues, type Edits } from './edits';
import { matchItems } from './matching';
import type { Cause, Problem } from './problems';
import type { SheetRow } from './rows';
import { valuesOf, type ItemValues } from './values';

export interface Step {
  row: number;
  title: string;
  /** All of a new item, or what changes in an existing one. */
  values: Edits;
  containerKind?: Container['kind'];
  existing?: { id: string; values: ItemValues };
}

/** What an import would do. Making one saves nothing. */
export interface Plan {
  added: Step[];
  updated: Step[];
  unchanged: Step[];
  problems: Problem[];
}

const LENGTHS = [
  ['title', limits.nameLength],
  ['category', limits.nameLength],
  ['tags', limits.nameLength],
  ['path', limits.nameLength],
  ['container', limits.nameLength],
  ['qrCode', limits.codeLength],
  ['notes', limits.notesLength],
] as const;

function pastLimits(values: Edits): Cause[] {
  const causes: Cause[] = [];
  for (const [field, most] of LENGTHS) {
    const value = values[field] ?? '';
    const texts = typeof value === 'string' ? [value] : value;
    if (texts.some(({ length }) => length > most)) causes.push({ kind: 'tooLong', field, most });
  }
  const most = limits.tagsPerItem;
  if (values.tags && values.tags.length > most) causes.push({ kind: 'tooManyTags', most });
  return causes;
}

/** Checked again when the step is saved, since a sync may have come between. */
export function conflictsOf(db: Catalogue, { values, existing }: Step): Cause[] {
  if (existing && !getLive(db, 'item', existing.id)) return [{ kind: 'deletedSince' }];
  const causes: Cause[] = [];
  const holder = values.qrCode ? findByCode(db, values.qrCode) : undefined;
  if (values.qrCode && holder && holder.id !== existing?.id) {
    causes.push({ kind: 'codeTaken', value: values.qrCode, holder: nameOf(holder) });
  }
  if (existing && typeof values.quantity === 'number') {
    const { out } = itemTally(db, existing.id);
    if (values.quantity < out) causes.push({ kind: 'fewerThanOut', out });
  }
  return causes;
}

function stepOf(db: Catalogue, read: SheetRow, item: Item | undefined): Step {
  const { row, containerKind } = read;
  const title = read.values.title ?? item?.title ?? '';
  if (!item) return { row, title, containerKind, values: newValues(db, read) };
  const current = valuesOf(db, item);
  // A row that another organisation exported says nothing of what this item once was.
  const fingerprint = read.id === item.id ? read.fingerprint : undefined;
  const values = changedValues(db, read, current, fingerprint);
  return { row, title, containerKind, values, existing: { id: item.id, values: current } };
}

export function planImport(db: Catalogue, rows: readonly SheetRow[]): Plan {
  const plan: Plan = { added: [], updated: [], unchanged: [], problems: [] };
  const matches = matchItems(db, rows);
  const rowsOfItem = new Map<string, number[]>();
  for (const [{ row }, { id }] of matches) {
    if (!rowsOfItem.get(id)?.push(row)) rowsOfItem.set(id, [row]);
  }
  const rowOfCode = new Map<string, number>();

  for (const read of rows) {
    const step = stepOf(db, read, matches.get(read));
    const { row, title, values, existing } = step;
    const causes = [...read.causes, ...pastLimits(values), ...conflictsOf(db, step)];
    // A row copied to start a new item may stand above its original, so neither can be trusted.
    const sameId = existing && rowsOfItem.get(existing.id)?.find((other) => other !== row);
    if (sameId) causes.push({ kind: 'sameId', as: sameId });
    const code = values.qrCode && codeKey(values.qrCode);
    const sameCode = code && rowOfCode.get(code);
    if (sameCode) causes.push({ kind: 'sameCode', as: sameCode });
    if (causes.length > 0) {
      plan.problems.push({ row, title, causes });
      continue;
    }
    if (code) rowOfCode.set(code, row);
    if (!existing) plan.added.push(step);
    else plan[Object.keys(values).length > 0 ? 'updated' : 'unchanged'].push(step);
  }
  return plan;
}
