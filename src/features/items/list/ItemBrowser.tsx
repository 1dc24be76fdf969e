import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Item } from '@/core/records/registry';
import { applyFilters, type ItemFilters } from '@/core/search/filters';
import type { ItemSort } from '@/core/search/order';
import { prepareSearch, searchItems, searchPlaces } from '@/core/search/search';
import { PlaceRow } from '@/features/places/PlaceRow';
import type { HeaderProps } from '@/features/shell/Header';
import { Screen } from '@/features/shell/Screen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { itemListText, selectionText } from '@/i18n/itemList';
import { itemText } from '@/i18n/items';
import { Empty, Group, Inline, List, SearchField, space, Text, useIsWide } from '@/ui';
import { ItemRow } from '../ItemRow';
import { useScrollToTop } from '../useScrollToTop';
import { FilterChips } from './FilterChips';
import { SelectionBar } from './SelectionBar';
import { SortButton } from './SortButton';
import { useSelection, type Selection } from './useSelection';

/** More would push the first items under the keyboard. */
const PLACES_SHOWN = 3;

interface Query {
  text: string;
  filters: ItemFilters;
  sort: ItemSort;
}

interface Props extends Pick<HeaderProps, 'title' | 'subtitle' | 'back' | 'menu'> {
  /** The part of the catalogue that the screen is about. Pass the same object on each render. */
  scope?: ItemFilters;
  /** Shown when that part holds no items at all. */
  empty: ReactNode;
  footer?(selection: Selection): ReactNode;
}

/** A whole screen of items to search, filter, sort and change in bulk. */
export function ItemBrowser({ scope, empty, footer, ...header }: Props): ReactElement {
  const db = useCatalogue();
  const now = useNow();
  const selection = useSelection();
  const wide = useIsWide();
  const [asked, setAsked] = useState<Query>({ text: '', filters: {}, sort: 'title' });
  const ask = (patch: Partial<Query>): void => setAsked((current) => ({ ...current, ...patch }));
  // The field shows each key at once, and the rows follow.
  const text = useDeferredValue(asked.text);
  const { filters, sort } = asked;
  const query = useMemo(() => ({ text, filters, sort }), [text, filters, sort]);
  const list = useScrollToTop<Item>(query);

  const all = useMemo(
    () => searchItems(db, { sort: query.sort, filters: scope ?? {}, now }),
    [db, query.sort, scope, now],
  );
  const shown = useMemo(
    () => applyFilters(db, searchItems(db, { ...query, now }), scope ?? {}, now),
    [db, query, scope, now],
  );
  const places = useMemo(
    () => (scope ? [] : searchPlaces(db, query.text, PLACES_SHOWN)),
    [db, query.text, scope],
  );
  const { ids } = selection;
  const ticked = useMemo(() => ids && all.filter(({ id }) => ids.has(id)), [all, ids]);

  if (all.length === 0) return <Screen {...header}>{empty}</Screen>;

  // Above a phone's keyboard, the matches need the buttons' room.
  const finding = !wide && query.text.trim() !== '' && shown.length > 0;
  const select = {
    label: selectionText.start,
    icon: 'checkbox-multiple-marked-outline',
    onPress: () => selection.select([]),
  } as const;

  return (
    <Screen
      {...header}
      scroll={false}
      actions={ticked ? [] : [select]}
      toolbar={
        <>
          <SearchField
            label={itemText.search}
            placeholder={itemText.searchHint}
            value={asked.text}
            onChange={(text) => ask({ text })}
            onFocus={() => prepareSearch(db)}
          />
          <FilterChips db={db} filters={asked.filters} onChange={(filters) => ask({ filters })} />
        </>
      }
      footer={
        ticked ? (
          <SelectionBar db={db} selection={selection} items={ticked} shown={shown} />
        ) : (
          !finding && footer?.(selection)
        )
      }
    >
      <List
        ref={list}
        data={shown}
        keyOf={({ id }) => id}
        renderRow={(item) => (
          <SelectableRow item={item} selected={ids?.has(item.id)} onToggle={selection.toggle} />
        )}
        header={
          <>
            {places.length > 0 && !ticked && (
              <Group title={itemListText.places}>
                {places.map((place) => (
                  <PlaceRow key={place.id} place={place} />
                ))}
              </Group>
            )}
            {shown.length > 0 && (
              <Inline style={{ marginVertical: -space.md }}>
                <Text variant="label" grow>
                  {itemListText.count(shown.length, all.length)}
                </Text>
                <SortButton value={asked.sort} onChange={(sort) => ask({ sort })} />
              </Inline>
            )}
          </>
        }
        empty={
          <Empty
            icon="magnify"
            tone="neutral"
            title={itemListText.noMatchTitle}
            message={itemListText.noMatchMessage}
            actions={[
              { label: itemListText.showAll, onPress: () => ask({ text: '', filters: {} }) },
            ]}
          />
        }
      />
    </Screen>
  );
}

const SelectableRow = memo(function SelectableRow({
  item,
  selected,
  onToggle,
}: {
  item: Item;
  selected: boolean | undefined;
  onToggle(id: string): void;
}): ReactElement {
  const toggle = (): void => onToggle(item.id);
  return (
    <ItemRow
      item={item}
      selected={selected}
      onPress={selected === undefined ? undefined : toggle}
      onLongPress={toggle}
    />
  );
});
