/** "Chair 40" may be forty chairs or chair number forty. Only a person can say which. */
import { parseCount } from '../numbers';
import type { ItemForm } from './form';

const digitRuns = (title: string): string => title.match(/\d+/g)?.join(' ') ?? '';

/** The first number in a title, if it could be a quantity. `1,200 napkins` gives 1200. */
export function numberInTitle(title: string): number | null {
  const digits = /[1-9]\d{0,2}(?:,\d{3})+(?!\d)|\d+/.exec(title)?.[0];
  const parsed = parseCount(digits ?? '');
  return parsed.ok ? parsed.value : null;
}

/** A saved title's numbers were asked about when it was saved. */
export function titleRaisesQuantity(title: string, savedTitle = ''): boolean {
  const runs = digitRuns(title);
  return runs !== '' && runs !== digitRuns(savedTitle);
}

export function awaitsQuantity(form: ItemForm, savedTitle?: string): boolean {
  return !form.quantityChosen && titleRaisesQuantity(form.title, savedTitle);
}

/** A quantity taken from the title is asked for again when that number changes. */
export function withTitle(form: ItemForm, title: string): ItemForm {
  const before = numberInTitle(form.title);
  const after = numberInTitle(title);
  const outdated = form.quantity === String(before) && after !== null && after !== before;
  return { ...form, title, quantityChosen: form.quantityChosen && !outdated };
}
