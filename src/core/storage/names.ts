import { limits } from '../limits';
import { fail, ok, type Result } from '../result';
import { tidy } from '../text/fold';

export interface NameFailure {
  kind: 'nameRequired' | 'nameTooLong';
}

/** A typed name as it is stored, or why it cannot be one. */
export function checkName(typed: string): Result<string, NameFailure> {
  const name = tidy(typed);
  if (!name) return fail({ kind: 'nameRequired' });
  return name.length > limits.nameLength ? fail({ kind: 'nameTooLong' }) : ok(name);
}
