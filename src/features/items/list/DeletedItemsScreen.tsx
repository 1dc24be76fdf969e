import { useMemo, useState, type ReactElement } from 'react';
import { settingsOf } from '@/core/catalogue/organisation';
import { formatInstant } from '@/core/dates';
import { deletedItems } from '@/core/items/remove';
import { updatedAt } from '@/core/records/registry';
import { searchNames } from '@/core/search/search';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { common } from '@/i18n/common';
import { deletedItemsText as text } from '@/i18n/itemList';
import { Button, Empty, List, Row, SearchField } from '@/ui';
import { useItemDeletion } from '../useItemDeletion';

export function DeletedItemsScreen(): ReactElement {
  const db = useCatalogue();
  const { restore } = useItemDeletion();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => deletedItems(db).map((item) => ({ name: item.title, item })), [db]);
  return (
    <Screen
      title={text.title}
      scroll={false}
      toolbar={
        rows.length > 0 && <SearchField label={text.search} value={query} onChange={setQuery} />
      }
    >
      <List
        data={searchNames(rows, query)}
        keyOf={({ item }) => item.id}
        renderRow={({ item }) => (
          <Row
            title={item.title}
            meta={formatInstant(updatedAt(item), settingsOf(db).timeZone)}
            controls={
              <Button
                compact
                variant="text"
                label={text.restore}
                accessibilityLabel={text.restoreItem(item.title)}
                onPress={() => restore([item.id])}
              />
            }
          />
        )}
        empty={
          <Empty
            icon="delete-restore"
            tone="neutral"
            title={text.emptyTitle}
            message={rows.length > 0 ? common.noMatches : text.emptyMessage}
          />
        }
      />
    </Screen>
  );
}
