import type { Href } from 'expo-router';
import type { Coded } from '@/core/catalogue/codes';
import { placeHref } from '../places/links';

export function codedHref(record: Coded): Href {
  return record.type === 'item' ? `/item/${record.id}` : placeHref(record);
}
