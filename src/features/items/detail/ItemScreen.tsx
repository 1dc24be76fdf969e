import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import type { Item } from '@/core/records/registry';
import { ItemLending } from '@/features/lending/ItemLending';
import { ManualList } from '@/features/manuals/ManualList';
import { CodeLink } from '@/features/scan/CodeLink';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { RefusalNotice } from '@/features/sync/RefusalNotice';
import { TutorialsNeeding } from '@/features/tutorials/TutorialsNeeding';
import { useCatalogue } from '@/hooks/useCatalogue';
import { common } from '@/i18n/common';
import { detailText as text } from '@/i18n/itemDetail';
import { itemFieldNames } from '@/i18n/itemEditor';
import { deletedItemsText } from '@/i18n/itemList';
import { itemText } from '@/i18n/items';
import { Button, Card, Column, Empty, Inline, SectionHeading, Text } from '@/ui';
import { MoveItemsPicker } from '../MoveItemsPicker';
import { useItemDeletion } from '../useItemDeletion';
import { ConditionHistory } from './ConditionHistory';
import { ItemFacts } from './ItemFacts';
import { ItemSummary } from './ItemSummary';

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
      <ItemSummary db={db} item={item} onMove={() => setMoving(true)} />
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
