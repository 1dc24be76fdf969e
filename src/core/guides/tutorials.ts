import { getLive, listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import type { FieldsOf, Item, Tutorial } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { sortByText } from '../text/fold';

export type Step = Tutorial['steps'][number];

const byRequiredItem = groupBy('tutorial', ({ requiredItemIds }) => requiredItemIds);
const byTitle = (tutorials: readonly Tutorial[]): Tutorial[] =>
  sortByText(tutorials, ({ title }) => title);

export function listTutorials(db: Catalogue): Tutorial[] {
  return byTitle(listLive(db, 'tutorial'));
}

export function tutorialsNeeding(db: Catalogue, itemId: string): Tutorial[] {
  return byTitle(byRequiredItem(db, itemId));
}

export function requiredItems(db: Catalogue, ids: readonly string[]): Item[] {
  return ids.flatMap((id) => getLive(db, 'item', id) ?? []);
}

/** Steps that two devices added at one position stand in the same order on both. */
export function stepsOf({ steps }: Tutorial): Step[] {
  return [...steps].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function blankStep(id: string): Step {
  return { id, order: 0, text: '', photoId: null };
}

export function isBlank({ text, photoId }: Step): boolean {
  return text.trim() === '' && photoId === null;
}

/** Steps are numbered as they stand in `fields`. Only what differs from `base` is written. */
export function saveTutorial(
  tx: Tx,
  { fields, base }: { fields: FieldsOf<'tutorial'>; base?: Tutorial },
): Result<Tutorial, { kind: 'noSteps' }> {
  const steps = fields.steps
    .filter((step) => !isBlank(step))
    .map((step, order) => ({ ...step, order, text: step.text.trim() }));
  if (steps.length === 0) return fail({ kind: 'noSteps' });
  const saved = { ...fields, steps };
  return ok(base ? tx.edit('tutorial', base.id, saved, { base }) : tx.create('tutorial', saved));
}

export function setTutorialDeleted(
  tx: Tx,
  { id, deleted }: { id: string; deleted: boolean },
): Result<Tutorial, never> {
  return ok(tx.edit('tutorial', id, { deleted }));
}
