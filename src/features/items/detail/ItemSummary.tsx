import type { ReactElement } from 'react';
import { placeTrail } from '@/core/catalogue/places';
import type { Catalogue } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { PhotoView } from '@/features/photos/PhotoView';
import { PlaceRow } from '@/features/places/PlaceRow';
import { useNow } from '@/hooks/useNow';
import { detailText } from '@/i18n/itemDetail';
import { placeText } from '@/i18n/places';
import { Abreast, Badge, Column, Group, Inline, Row, Text } from '@/ui';
import { itemBadges } from '../itemBadges';
import { StockFigures } from './StockFigures';

interface Props {
  db: Catalogue;
  item: Item;
  onMove(): void;
}

/** What it is, how many there are and where. */
export function ItemSummary({ db, item, onMove }: Props): ReactElement {
  const now = useNow();
  const place = placeTrail(db, item).pop();
  return (
    <Abreast>
      {item.photoIds.length > 0 && <PhotoView photoIds={item.photoIds} label={item.title} />}
      <Column gap="md">
        <Column gap="sm">
          <Text variant="title" role="heading" aria-level={2} selectable>
            {item.title}
          </Text>
          <Inline wrap gap="xs">
            {itemBadges(db, item, now).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Inline>
        </Column>
        <Group>
          <StockFigures stock={stockOf(db, item)} />
          {place ? (
            <PlaceRow place={place} />
          ) : (
            <Row
              icon="map-marker-plus-outline"
              tone="accent"
              title={placeText.none}
              meta={detailText.choosePlace}
              onPress={onMove}
            />
          )}
        </Group>
      </Column>
    </Abreast>
  );
}
