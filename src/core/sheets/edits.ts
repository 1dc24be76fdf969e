/** What a row asks for: the values of a new item, or the changes to one that exists. */
import { placeTrail } from '../catalogue/places';
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import { nameKey } from '../text/fold';
import { editedSince } from './fingerprint';
import type { SheetRow } from './rows';
import { fields, orNull, valueKey, type Field, type ItemValues } from './values';

export type Edits = Partial<ItemValues>;

const containersNamed = groupBy('container', ({ name }) => nameKey(name));

function keep(values: Edits, wanted: (field: Field) => boolean): Edits {
  const kept: Partial<Record<Field, unknown>> = {};
  for (const field of fields) {
    if (values[field] !== undefined && wanted(field)) kept[field] = values[field];
  }
  return kept as Edits;
}

function withExtras(notes: string | null | undefined, extras: readonly string[]): string | null {
  const lines = extras.filter((extra) => !`\n${notes}\n`.includes(`\n${extra}\n`));
  return orNull((notes ? [notes, ...lines] : lines).join('\n'));
}

/** A container named without a location is the one of that name, wherever it stands. */
function pathTo(
  db: Catalogue,
  container: string | null | undefined,
): ItemValues['path'] | undefined {
  const [only, another] = container ? containersNamed(db, nameKey(container)) : [];
  if (!only || another) return undefined;
  return orNull(placeTrail(db, only).map(({ name }) => name));
}

export function newValues(db: Catalogue, { values, extras }: SheetRow): Edits {
  const priced = typeof values.rentalPrice === 'number';
  return {
    ...values,
    quantity: values.quantity ?? 1,
    path: values.path ?? pathTo(db, values.container),
    rentalUnit: priced ? (values.rentalUnit ?? 'day') : null,
    notes: withExtras(values.notes, extras),
  };
}

/**
 * In an exported row, what was edited counts, and an emptied cell clears its field. In any other
 * row an empty cell says nothing. A move always names both the path and the container.
 */
export function changedValues(
  db: Catalogue,
  { values, extras }: SheetRow,
  current: ItemValues,
  fingerprint?: string,
): Edits {
  const asked = fingerprint
    ? editedSince(fingerprint, values, current)
    : keep(values, (field) => values[field] !== null);
  const after = <Name extends Field>(field: Name): Edits[Name] =>
    asked[field] === undefined ? current[field] : asked[field];

  asked.quantity ??= undefined;
  asked.condition ??= undefined;
  asked.notes = withExtras(after('notes'), extras);
  if (asked.rentalPrice !== undefined || asked.rentalUnit !== undefined) {
    // A price is meant in the unit that stood beside it.
    const unit = values.rentalUnit ?? current.rentalUnit ?? 'day';
    asked.rentalUnit = after('rentalPrice') === null ? null : unit;
  }

  const changes = keep(
    asked,
    (field) => valueKey(field, asked[field]) !== valueKey(field, current[field]),
  );
  if (changes.path !== undefined || changes.container !== undefined) {
    changes.container = values.container ?? null;
    changes.path = values.path ?? pathTo(db, values.container) ?? after('path');
  }
  return changes;
}
