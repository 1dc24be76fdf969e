import { ensureNamed } from '../catalogue/named';
import { diffTable } from '../data/table';
import type { Patch, Tx } from '../data/transaction';
import { updateItem } from '../items/save';
import type { Item, RecordOf } from '../records/registry';
import { ok, type Result } from '../result';
import { ensurePlace } from '../storage/paths';
import { conflictsOf, type Step } from './plan';
import type { Problem } from './problems';

const LINKED = ['category', 'tag', 'location', 'container'] as const;
export type Linked = RecordOf<(typeof LINKED)[number]>;

export interface Written {
  /** Left out for a new item. */
  before?: Item;
  after: Item;
}

/** What an import did, which is all that undoing it needs. */
export interface Applied {
  written: Written[];
  /** The categories, tags and places that it made. A place comes after the one it stands in. */
  made: Linked[];
  /** Rows that no longer fitted by the time they were saved. */
  problems: Problem[];
}

/** A field that the row leaves alone is undefined. */
function patchOf(tx: Tx, { values, containerKind }: Step): Patch<'item'> {
  const { title, quantity, category, tags, path, container, condition, notes, ...plain } = values;
  const patch: Patch<'item'> = plain;
  if (title) patch.title = title;
  if (typeof quantity === 'number') patch.quantity = quantity;
  if (condition) patch.condition = condition;
  if (notes !== undefined) patch.notes = notes ?? '';
  if (category !== undefined)
    patch.categoryId = category && ensureNamed(tx, 'category', category).id;
  if (tags !== undefined)
    patch.tagIds = (tags ?? []).map((name) => ensureNamed(tx, 'tag', name).id);
  if (path === undefined && container === undefined) return patch;
  const place = { path: path ?? [], container: container ?? '', kind: containerKind };
  return Object.assign(patch, ensurePlace(tx, place));
}

/** Saves one batch of a plan's new and updated rows. */
export function applySteps(tx: Tx, steps: readonly Step[]): Result<Applied, never> {
  const { db } = tx;
  const applied: Applied = { written: [], made: [], problems: [] };
  const fitting = steps.filter((step) => {
    const causes = conflictsOf(db, step);
    if (causes.length > 0) applied.problems.push({ row: step.row, title: step.title, causes });
    return causes.length === 0;
  });

  // Names are all looked up first: a look-up between two items would copy a page for each item.
  const patches = fitting.map((step) => ({ step, patch: patchOf(tx, step) }));
  for (const type of LINKED) {
    diffTable<Linked>(db[type], tx.db[type], (_, record) => record && applied.made.push(record));
  }

  for (const { step, patch } of patches) {
    if (step.existing) {
      const before = tx.need('item', step.existing.id);
      const saved = updateItem(tx, { base: before, patch });
      if (saved.ok) applied.written.push({ before, after: saved.value });
    } else {
      applied.written.push({
        after: tx.create('item', { title: step.title, quantity: 1, ...patch }),
      });
    }
  }
  return ok(applied);
}
