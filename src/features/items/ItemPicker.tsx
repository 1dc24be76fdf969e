import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getLive } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import { searchItems } from '@/core/search/search';
import { toggled } from '@/core/toggled';
import { useCatalogue } from '@/hooks/useCatalogue';
import { common } from '@/i18n/common';
import { itemPickerText, itemText } from '@/i18n/items';
import { Button, List, SearchField, Sheet, space, Text } from '@/ui';
import { ItemRow } from './ItemRow';
import { useScrollToTop } from './useScrollToTop';

interface Props {
  title: string;
  multiple?: boolean;
  /** Called just after `onClose`, so it may open another sheet. */
  onPick(items: Item[]): void;
  onClose(): void;
}

export function ItemPicker({ title, multiple, onPick, onClose }: Props): ReactElement {
  const db = useCatalogue();
  const [typed, setTyped] = useState('');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const text = useDeferredValue(typed);
  const items = useMemo(() => searchItems(db, { text }), [db, text]);
  const list = useScrollToTop<Item>(text);
  const chosen = chosenIds.flatMap((id) => getLive(db, 'item', id) ?? []);

  function finish(picked: Item[]): void {
    onClose();
    onPick(picked);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={chosen.length > 0}
      scroll={false}
      footer={
        multiple && (
          <Button
            label={itemPickerText.confirm(chosen.length)}
            disabled={chosen.length === 0}
            onPress={() => finish(chosen)}
          />
        )
      }
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <SearchField
          label={itemText.search}
          placeholder={itemText.searchHint}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <List
        ref={list}
        data={items}
        keyOf={({ id }) => id}
        renderRow={(item) => (
          <ItemRow
            item={item}
            selected={multiple ? chosenIds.includes(item.id) : undefined}
            onPress={() => (multiple ? setChosenIds(toggled(chosenIds, item.id)) : finish([item]))}
          />
        )}
        empty={
          <Text color="quiet" align="center">
            {text.trim() ? common.noMatches : itemPickerText.noItems}
          </Text>
        }
      />
    </Sheet>
  );
}
