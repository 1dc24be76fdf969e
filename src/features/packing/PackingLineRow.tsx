import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placeTrail } from '@/core/catalogue/places';
import type { PackingLine } from '@/core/packing/rows';
import { stockOf } from '@/core/stock/stock';
import { ConditionBadge } from '@/features/items/ConditionBadge';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { pathText } from '@/features/places/wording';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { itemText } from '@/i18n/items';
import { packingRowText as text } from '@/i18n/packing';
import { Badge, Button, CheckRow, sizes, space, Text, useLargeText } from '@/ui';

interface Props extends PackingLine {
  onTick(packed: boolean): void;
  /** Makes the quantity a button. */
  onEdit?(): void;
}

export function PackingLineRow({ row, item, onTick, onEdit }: Props): ReactElement {
  const available = useCatalogueValue((db) => stockOf(db, item).available);
  // In words that wrap, since a pill would cut off the shelf.
  const place = useCatalogueValue((db) =>
    pathText(placeTrail(db, item).slice(item.containerId ? -3 : -2)),
  );
  const short = !row.packed && available < row.qtyNeeded && text.onlyAvailable(available);
  const largeText = useLargeText();
  const quantity = itemText.quantityPill(row.qtyNeeded);
  return (
    <CheckRow
      title={item.title}
      meta={place}
      label={[item.title, text.needed(row.qtyNeeded), short].filter(Boolean).join(', ')}
      leading={!largeText && <Thumbnail photoId={item.photoIds[0]} size={sizes.glyph} />}
      value={row.packed}
      onChange={onTick}
      trailing={!onEdit && <Badge large label={quantity} />}
      controls={
        onEdit && (
          <Button
            label={quantity}
            accessibilityLabel={text.change(item.title)}
            variant="secondary"
            compact
            style={styles.quantity}
            onPress={onEdit}
          />
        )
      }
    >
      {short && (
        <Text variant="metaStrong" color="amber">
          {short}
        </Text>
      )}
      {item.condition !== 'ok' && <ConditionBadge item={item} />}
    </CheckRow>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: sizes.target, marginRight: space.sm } });
