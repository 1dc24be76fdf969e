import type { ItemForm } from './form';

const suggestedFields = ['title', 'category', 'notes'] as const;
export type SuggestedField = (typeof suggestedFields)[number];
export type Proposed = Partial<Record<SuggestedField, string>>;

export interface Suggestion {
  title: string;
  category: string | null;
  details: string;
}

/** A suggestion fills blanks only: what a person typed is never replaced. */
export function fillBlanks(form: ItemForm, { title, category, details }: Suggestion): Proposed {
  const offered = { title, category, notes: details };
  const proposed: Proposed = {};
  for (const field of suggestedFields) {
    const value = offered[field];
    if (value && !form[field].trim()) proposed[field] = value;
  }
  return proposed;
}

/** The fields that still hold what was proposed. One that was edited is the person's own. */
export function unreviewed(form: ItemForm, proposed: Proposed): SuggestedField[] {
  return suggestedFields.filter((field) => form[field] === proposed[field]);
}
