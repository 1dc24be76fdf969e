import type { PlaceKind } from '@/core/storage/hierarchy';
import type { IconName } from '@/ui';

export const placeIcons: Record<PlaceKind, IconName> = {
  unit: 'warehouse',
  bay: 'view-column-outline',
  shelf: 'view-agenda-outline',
  zone: 'texture-box',
  box: 'package-variant-closed',
  structureKit: 'table-furniture',
};
