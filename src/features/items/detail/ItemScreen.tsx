import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import { stockOf } from '@/core/stock/stock';
import { ItemLending } from '@/features/lending/ItemLending';
import { ManualList } from '@/features/manuals/ManualList';
import { PhotoView } from '@/features/photos/PhotoView';
import { PlacePath } from '@/features/places/PlacePath';
import { CodeLink } from '@/features/scan/CodeLink';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { RefusalNotice } from '@/features/sync/RefusalNotice';
import { TutorialsNeeding } from '@/features/tutorials/TutorialsNeeding';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { common } from '@/i18n/common';
import { detailText as text } from '@/i18n/itemDetail';
import { itemFieldNames } from '@/i18n/itemEditor';
import { deletedItemsText } from '@/i18n/itemList';
import { itemText } from '@/i18n/items';
import { Badge, Button, Card, Column, Empty, Inline, SectionHeading, Text } from '@/ui';
import { itemBadges } from '../itemBadges';
import { MoveItemsPicker } from '../MoveItemsPicker';
import { useItemDeletion } from '../useItemDeletion';
import { ConditionHistory } from './ConditionHistory';
import { ItemFacts } from './ItemFacts';
import { StockFigures } from './StockFigures';

export function ItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const db = useCatalogue();
  const { restore } = useItemDeletion();
  const item = getRecord(db, 'item', id);
  if (!item) return <NotFound what={itemText.noun} />;
  if (!item.deleted) return <ItemDetail db={db} item={item} />;
  return (
    <Screen title={text.title}>
      <Empty
        icon="delete-restore"
        tone="neutral"
        title={deletedItemsText.goneTitle(item.title)}
        message={deletedItemsText.goneMessage}
        actions={[{ label: deletedItemsText.restore, onPress: () => restore([id]) }]}
      />
    </Screen>
  );
}

function ItemDetail({ db, item }: { db: Catalogue; item: Item }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const now = useNow();
  const { remove } = useItemDeletion();
  const [moving, setMoving] = useState(false);
  const { id } = item;

  return (
    <Screen
      title={text.title}
      menu={[
        {
          label: text.duplicate,
          icon: 'content-copy',
          onPress: () => router.push(`/item/new?copy=${id}`),
        },
        {
          label: text.delete,
          icon: 'trash-can-outline',
          danger: true,
          onPress: () => remove([id]) && goBack(),
        },
      ]}
      footer={
        <Inline align="stretch">
          <Button
            grow
            variant="secondary"
            icon="dolly"
            label={text.move}
            onPress={() => setMoving(true)}
          />
          <Button
            grow
            icon="pencil-outline"
            label={common.edit}
            onPress={() => router.push(`/item/${id}/edit`)}
          />
        </Inline>
      }
    >
      <RefusalNotice recordId={id} />
      <PhotoView photoIds={item.photoIds} label={item.title} />
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2} selectable>
          {item.title}
        </Text>
        <Inline wrap gap="xs">
          {itemBadges(db, item, now).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Inline>
        <PlacePath placement={item} />
      </Column>
      <StockFigures stock={stockOf(db, item)} />
      {item.notes.trim() !== '' && (
        <Column gap="sm">
          <SectionHeading title={itemFieldNames.notes} />
          <Card>
            <Text selectable>{item.notes}</Text>
          </Card>
        </Column>
      )}
      <ItemFacts db={db} item={item} />
      <CodeLink record={item} />
      <ManualList manualIds={item.manualIds} />
      <TutorialsNeeding itemId={id} />
      <ItemLending item={item} />
      <ConditionHistory db={db} itemId={id} />
      {moving && <MoveItemsPicker items={[item]} onClose={() => setMoving(false)} />}
    </Screen>
  );
}
