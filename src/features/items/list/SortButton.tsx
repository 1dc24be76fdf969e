import { useState, type ReactElement } from 'react';
import { itemSorts, type ItemSort } from '@/core/search/order';
import { itemListText as text } from '@/i18n/itemList';
import { ActionSheet, Button, space } from '@/ui';

interface Props {
  value: ItemSort;
  onChange(sort: ItemSort): void;
}

export function SortButton({ value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="text"
        icon="sort"
        label={text.sorts[value]}
        accessibilityLabel={`${text.sortBy} ${text.sorts[value]}`}
        onPress={() => setOpen(true)}
        style={{ marginRight: -space.md }}
      />
      {open && (
        <ActionSheet
          title={text.sortBy}
          actions={itemSorts.map((sort) => ({
            label: text.sorts[sort],
            icon: sort === value ? 'radiobox-marked' : 'radiobox-blank',
            onPress: () => onChange(sort),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
