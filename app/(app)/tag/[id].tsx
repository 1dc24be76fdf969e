import type { ReactElement } from 'react';
import { NamedItemsScreen } from '@/features/items/list/NamedItemsScreen';

export default function TagItems(): ReactElement {
  return <NamedItemsScreen type="tag" />;
}
