import type { Href } from 'expo-router';
import type { PlaceRef } from '@/core/storage/places';

export function placeHref({ type, id }: PlaceRef): Href {
  return `/${type}/${id}`;
}
