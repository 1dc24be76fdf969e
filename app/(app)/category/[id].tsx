import type { ReactElement } from 'react';
import { NamedItemsScreen } from '@/features/items/list/NamedItemsScreen';

export default function CategoryItems(): ReactElement {
  return <NamedItemsScreen type="category" />;
}
