import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { searchStillOut } from '@/core/lending/overview';
import type { ItemOut } from '@/core/lending/stillOut';
import { stockOf } from '@/core/stock/stock';
import { useScrollToTop } from '@/features/items/useScrollToTop';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { countText, joinParts, outText } from '@/i18n/lending';
import { Empty, Group, List, Row } from '@/ui';
import { OutingRow } from '../OutingRow';
import { NoMatch, type ListingProps } from './listing';

export function StillOutList({ db, now, query, onClearQuery }: ListingProps): ReactElement {
  const router = useRouter();
  const list = useScrollToTop<ItemOut>(query);
  const items = useMemo(() => searchStillOut(db, query), [db, query]);
  return (
    <List
      ref={list}
      data={items}
      keyOf={({ item }) => item.id}
      renderRow={({ item, qty, holdings }) => (
        <Group>
          <Row
            leading={<Thumbnail photoId={item.photoIds[0]} />}
            title={item.title}
            meta={joinParts(countText.out(qty), countText.available(stockOf(db, item).available))}
            onPress={() => router.push(`/item/${item.id}`)}
          />
          {holdings.map(({ session, line }) => (
            <OutingRow key={line.id} db={db} now={now} session={session} line={line} />
          ))}
        </Group>
      )}
      empty={
        query ? (
          <NoMatch onShowAll={onClearQuery} />
        ) : (
          <Empty icon="check-circle-outline" tone="green" {...outText.allIn} />
        )
      }
    />
  );
}
