import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { requiredItems } from '@/core/guides/tutorials';
import { stockOf } from '@/core/stock/stock';
import { useCatalogue } from '@/hooks/useCatalogue';
import { playerText as text } from '@/i18n/tutorials';
import { CheckRow, Group, IconButton } from '@/ui';
import { PlacePill } from '../places/PlacePill';

interface Props {
  itemIds: readonly string[];
  ticked: readonly string[];
  onToggle(itemId: string): void;
}

export function Checklist({ itemIds, ticked, onToggle }: Props): ReactElement | null {
  const router = useRouter();
  const db = useCatalogue();
  const items = requiredItems(db, itemIds);
  if (items.length === 0) return null;
  const ready = items.filter(({ id }) => ticked.includes(id));
  return (
    <Group title={text.checklist(ready.length, items.length)}>
      {items.map((item) => (
        <CheckRow
          key={item.id}
          title={item.title}
          meta={text.available(stockOf(db, item).available)}
          value={ready.includes(item)}
          onChange={() => onToggle(item.id)}
          controls={
            <IconButton
              icon="information-outline"
              color="quiet"
              label={text.open(item.title)}
              onPress={() => router.push(`/item/${item.id}`)}
            />
          }
        >
          <PlacePill placement={item} />
        </CheckRow>
      ))}
    </Group>
  );
}
