import type { Catalogue } from '@/core/data/catalogue';
import { seniorityOf } from '@/core/storage/seniority';
import { placeTints, type Tint } from '@/ui';

/** Units take the colours in turn as they are made, so the first six all differ. */
export function unitTint(db: Catalogue, unitId: string): Tint {
  return placeTints[(seniorityOf(db, unitId) ?? 0) % placeTints.length] as Tint;
}
