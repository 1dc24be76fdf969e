import { v5 } from 'uuid';

const NAMESPACE = '6f0c3b52-8d0e-4a55-9b1f-2f6f4c7d9a31';

/** The same parts give the same id on every device, so what two phones both create ends as one. */
export function derivedId(...parts: readonly (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

export function isDerivedId(id: string): boolean {
  return id[14] === '5';
}
