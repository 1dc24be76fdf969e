import { checkCode, type CodeFailure } from '../catalogue/codes';
import { setCondition } from '../catalogue/condition';
import { ensureNamed } from '../catalogue/named';
import type { Patch, Tx } from '../data/transaction';
import type { DraftOf, Item } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { countStock } from '../stock/stock';
import { itemTally } from '../stock/tally';
import { parseForm, type FormProblems, type ItemForm } from './form';
import { livePlacement } from './placement';
import { awaitsQuantity } from './quantityRule';
import { tagsOf } from './taxonomy';

interface FormFailure {
  kind: 'badForm';
  problems: FormProblems;
}

/** An item and its form, as they were when the editor opened. */
interface Opened {
  item: Item;
  form: ItemForm;
}

/** `category` and `tags` are names, made if need be. */
export type NewItem = DraftOf<'item'> & { category?: string | null; tags?: readonly string[] };

const categoryIdOf = (tx: Tx, name: string | null | undefined): string | null =>
  name?.trim() ? ensureNamed(tx, 'category', name).id : null;

const withTags = (tx: Tx, ids: readonly string[], names: readonly string[]): string[] => [
  ...new Set([...ids, ...names.map((name) => ensureNamed(tx, 'tag', name).id)]),
];

export function createItem(
  tx: Tx,
  { category, tags = [], ...draft }: NewItem,
): Result<Item, CodeFailure> {
  const code = draft.qrCode ? checkCode(tx.db, draft.qrCode) : ok(null);
  if (!code.ok) return code;
  const item = tx.create('item', {
    ...draft,
    qrCode: code.value,
    categoryId: draft.categoryId ?? categoryIdOf(tx, category),
    tagIds: withTags(tx, draft.tagIds ?? [], tags),
  });
  return ok(item);
}

/**
 * Writes what differs from `base`, so a colleague's edits to other fields hold.
 * A `quantity` is a fresh count of all units, and is always written.
 */
export function updateItem(
  tx: Tx,
  { base, patch }: { base: Item; patch: Omit<Patch<'item'>, 'lossesCounted' | 'deleted'> },
): Result<Item, CodeFailure> {
  const { quantity, condition = base.condition, ...fields } = patch;
  if (fields.qrCode !== undefined && fields.qrCode !== base.qrCode) {
    const code = checkCode(tx.db, fields.qrCode, base.id);
    if (!code.ok) return code;
    fields.qrCode = code.value;
  }
  tx.edit('item', base.id, fields, { base });
  if (quantity !== undefined) countStock(tx, base.id, quantity);
  if (condition !== base.condition) setCondition(tx, { itemId: base.id, condition });
  return ok(tx.need('item', base.id));
}

/** Saves the editor: a new item, or the touched fields of the one that was `opened`. */
export function saveItemForm(
  tx: Tx,
  { form, opened }: { form: ItemForm; opened?: Opened },
): Result<Item, FormFailure> {
  const { values, problems } = parseForm(form);
  const counted = form.quantityChosen || form.quantity !== opened?.form.quantity;
  const out = opened ? itemTally(tx.db, opened.item.id).out : 0;
  if (awaitsQuantity(form, opened?.item.title)) problems.quantity = { kind: 'quantityNotChosen' };
  // Such a count left out the units that are away, and would lose them on their return.
  if (counted && values.quantity < out) problems.quantity ??= { kind: 'fewerThanOut', out };
  if (form.qrCode !== opened?.form.qrCode) {
    const code = checkCode(tx.db, form.qrCode, opened?.item.id);
    if (!code.ok) problems.qrCode = code.failure;
  }
  if (Object.keys(problems).length > 0) return fail({ kind: 'badForm', problems });

  const { category, tags, condition, expiryDate, notes, photoIds, manualIds, aiSuggested } = form;
  const fields = {
    ...values,
    ...{ condition, expiryDate, notes, photoIds, manualIds, aiSuggested },
    qrCode: form.qrCode || null,
    rentalUnit: values.rentalPrice === null ? null : form.rentalUnit,
  };
  const saved = opened
    ? updateItem(tx, {
        base: opened.item,
        patch: {
          ...fields,
          ...changedLinks(tx, form, opened),
          quantity: counted ? values.quantity : undefined,
          rentalUnit: samePrice(form, opened.form) ? undefined : fields.rentalUnit,
        },
      })
    : createItem(tx, { ...fields, ...livePlacement(tx.db, form.place), category, tags });
  return saved.ok ? saved : fail({ kind: 'badForm', problems: { qrCode: saved.failure } });
}

function samePrice(a: ItemForm, b: ItemForm): boolean {
  return a.rentalPrice === b.rentalPrice && a.rentalUnit === b.rentalUnit;
}

/** Compares the forms, since a name or place left alone may have been changed by a colleague. */
function changedLinks(tx: Tx, form: ItemForm, { item, form: before }: Opened): Patch<'item'> {
  const dropped = tagsOf(tx.db, item)
    .filter(({ name }) => before.tags.includes(name) && !form.tags.includes(name))
    .map(({ id }) => id);
  const kept = item.tagIds.filter((id) => !dropped.includes(id));
  const added = form.tags.filter((name) => !before.tags.includes(name));
  const moved =
    form.place.containerId !== item.containerId || form.place.locationId !== item.locationId;
  return {
    tagIds: withTags(tx, kept, added),
    ...(form.category !== before.category && { categoryId: categoryIdOf(tx, form.category) }),
    ...(moved && livePlacement(tx.db, form.place)),
  };
}
