import { limits } from '../limits';
import { fail, ok, type Result } from '../result';
import { tidy } from '../text/fold';

export interface NameFailure {
  kind: 'nameMissing' | 'nameTooLong';
}

/** A typed name as it is stored, or why it cannot be one. */
export function checkName(typed: string): Result<string, NameFailure> {
  const name = tidy(typed);
  if (!name) return fail({ kind: 'nameMissing' });
  return name.length > limits.nameLength ? fail({ kind: 'nameTooLong' }) : ok(name);
}

/** "Bay 10" after "Bay 9", "R-02" after "R-01" and "Shelf C" after "Shelf B". Otherwise blank. */
export function nextInSeries(name: string): string {
  const next = name
    .replace(/\d{1,9}$/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'))
    .replace(
      /(^|[ -])([A-Y])$/i,
      (_, gap: string, letter: string) => gap + String.fromCharCode(letter.charCodeAt(0) + 1),
    );
  return next === name ? '' : next;
}
