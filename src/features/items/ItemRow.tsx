import { useRouter } from 'expo-router';
import isEqual from 'fast-deep-equal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { placeTrail } from '@/core/catalogue/places';
import type { Item } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { PlacePill } from '@/features/places/PlacePill';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { itemText } from '@/i18n/items';
import { Badge, CheckRow, Column, Inline, Row, space, useLargeText } from '@/ui';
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
  /** Makes the row a checkbox, whose box takes the quantity's room. */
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
  const largeText = useLargeText();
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

  // An OK stands aside, under the quantity, so that a line of badges always means trouble.
  const sound = item.condition === 'ok' && badges[0];
  const warnings = badges.slice(sound ? 1 : 0);
  const figures = (
    <Column gap="xs" style={largeText && styles.inLine}>
      <Badge large label={itemText.quantityPill(stock.quantity)} style={styles.figure} />
      {sound && <Badge {...sound} style={styles.figure} />}
    </Column>
  );

  const row = {
    ...rest,
    title: item.title,
    meta: details,
    label: [...phrases, ...badges.map(({ label }) => label)].filter(Boolean).join(', '),
    leading: <Thumbnail photoId={item.photoIds[0]} />,
    children: (warnings.length > 0 || place !== undefined) && (
      <Inline wrap gap="xs" style={styles.badges}>
        {warnings.map((badge, index) => (
          <Badge key={index} {...badge} />
        ))}
        {place ? <PlacePill placement={item} /> : null}
      </Inline>
    ),
  };
  return selected === undefined ? (
    <Row {...row} trailing={trailing ?? figures} onPress={press} />
  ) : (
    <CheckRow {...row} trailing={trailing ?? <View />} value={selected} onChange={press} />
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'flex-end' },
  inLine: { flexDirection: 'row' },
  badges: { marginTop: space.xs },
});
