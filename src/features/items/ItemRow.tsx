import { useRouter } from 'expo-router';
import isEqual from 'fast-deep-equal';
import type { ReactElement, ReactNode } from 'react';
import { placeTrail } from '@/core/catalogue/places';
import type { Item } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { PlacePill } from '@/features/places/PlacePill';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { itemText } from '@/i18n/items';
import { Badge, CheckRow, Inline, Row, space } from '@/ui';
import { itemBadges } from './itemBadges';

interface Props {
  item: Item;
  /** Opens the item, unless given. */
  onPress?(): void;
  onLongPress?(): void;
  /** In place of the availability. */
  meta?: string;
  /** In place of the quantity. */
  trailing?: ReactNode;
  /** Buttons beside the row. */
  controls?: ReactNode;
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** For the contents of one place. */
  hidePlace?: boolean;
}

export function ItemRow({
  item,
  onPress,
  meta,
  trailing,
  selected,
  hidePlace,
  ...rest
}: Props): ReactElement {
  const router = useRouter();
  const { device } = useWorkspace();
  const { stock, badges, place } = useStoreSelector(
    ({ data: { db } }) => ({
      stock: stockOf(db, item),
      badges: itemBadges(db, item, device.now()),
      place: hidePlace ? undefined : placeTrail(db, item).pop()?.name,
    }),
    isEqual,
  );
  const press = onPress ?? (() => router.push(`/item/${item.id}`));
  const details = meta ?? itemText.availability(stock.available, stock.out);
  const phrases = [item.title, itemText.quantity(stock.quantity), details, place];

  const row = {
    ...rest,
    title: item.title,
    meta: details,
    label: [...phrases, ...badges.map(({ label }) => label)].filter(Boolean).join(', '),
    leading: <Thumbnail photoId={item.photoIds[0]} />,
    trailing: trailing ?? <Badge large label={itemText.quantityPill(stock.quantity)} />,
    children: (
      <Inline wrap gap="xs" style={{ marginTop: space.xs }}>
        {badges.map((badge, index) => (
          <Badge key={index} {...badge} />
        ))}
        {place ? <PlacePill placement={item} /> : null}
      </Inline>
    ),
  };
  return selected === undefined ? (
    <Row {...row} onPress={press} />
  ) : (
    <CheckRow {...row} value={selected} onChange={press} />
  );
}
