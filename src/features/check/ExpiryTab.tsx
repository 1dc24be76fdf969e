import { useMemo, type ReactElement } from 'react';
import { expiringItems } from '@/core/checks/expiry';
import { daysBetween, formatDate } from '@/core/dates';
import type { Item } from '@/core/records/registry';
import { expiryWindow } from '@/core/stock/warnings';
import { ItemRow } from '@/features/items/ItemRow';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { expiryText as text } from '@/i18n/check';
import { Empty, List, SectionHeading } from '@/ui';

export function ExpiryTab(): ReactElement {
  const db = useCatalogue();
  const now = useNow();
  const { today, warnUntil } = useMemo(() => expiryWindow(db, now), [db, now]);
  const items = useMemo(() => expiringItems(db, warnUntil), [db, warnUntil]);

  function renderItem(item: Item): ReactElement {
    const date = item.expiryDate ?? today;
    return <ItemRow item={item} meta={text.when(formatDate(date), daysBetween(today, date))} />;
  }

  return (
    <List
      data={items}
      keyOf={({ id }) => id}
      renderRow={renderItem}
      header={
        items.length > 0 && <SectionHeading title={text.window(daysBetween(today, warnUntil))} />
      }
      empty={
        <Empty
          icon="calendar-check-outline"
          tone="green"
          title={text.none}
          message={text.noneUntil(formatDate(warnUntil))}
        />
      }
    />
  );
}
