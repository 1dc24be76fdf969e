import { splitKey, type Change } from '@/core/sync/change';
import { changeText, recordNames } from '@/i18n/sync';

/** `Item changed: quantity, tags` */
export function describeChange({ type, create, fields }: Change): string {
  const record = recordNames[type];
  if (fields.deleted) return changeText.deleted(record);
  if (create) return changeText.added(record);
  if (fields.deleted === false) return changeText.restored(record);
  const parts = Object.keys(fields).flatMap((key) => changeText.parts[splitKey(key)[0]] ?? []);
  return changeText.edited(record, [...new Set(parts)].sort());
}
