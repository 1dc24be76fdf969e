import { parseCount } from '@/core/numbers';

/** For a preview beside a field that may be half typed. */
export function countSoFar(text: string): number {
  const count = parseCount(text);
  return count.ok ? count.value : 0;
}
