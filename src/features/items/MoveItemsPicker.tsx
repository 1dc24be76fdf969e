import type { ReactElement } from 'react';
import { moveItems } from '@/core/items/bulk';
import type { Item } from '@/core/records/registry';
import { PlacePicker } from '@/features/places/PlacePicker';
import { filterText, selectionText } from '@/i18n/itemList';
import { useBulkEdit } from './useBulkEdit';

interface Props {
  items: readonly Item[];
  onMoved?(): void;
  onClose(): void;
}

export function MoveItemsPicker({ items, onMoved, onClose }: Props): ReactElement {
  const edit = useBulkEdit();
  const itemIds = items.map(({ id }) => id);
  return (
    <PlacePicker
      title={selectionText.moveTitle(items.length)}
      selected={items.length === 1 ? items[0] : undefined}
      noneLabel={filterText.nowhere}
      onPick={(to) => edit(moveItems, { itemIds, to }, selectionText.moved) && onMoved?.()}
      onClose={onClose}
    />
  );
}
