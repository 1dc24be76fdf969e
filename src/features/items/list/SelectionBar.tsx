import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Catalogue } from '@/core/data/catalogue';
import { categoriseItems, tagItems } from '@/core/items/bulk';
import { sharedNames } from '@/core/items/taxonomy';
import type { Item } from '@/core/records/registry';
import { labelsHref } from '@/features/labels/labelsHref';
import { NamePicker } from '@/features/taxonomy/NamePicker';
import { common } from '@/i18n/common';
import { selectionText as text } from '@/i18n/itemList';
import {
  Button,
  Icon,
  Inline,
  radii,
  sizes,
  Text,
  textGrowth,
  Touchable,
  useConfirm,
  type Action,
  type IconName,
} from '@/ui';
import { MoveItemsPicker } from '../MoveItemsPicker';
import { useBulkEdit } from '../useBulkEdit';
import { useItemDeletion } from '../useItemDeletion';
import type { Selection } from './useSelection';

/** Once the toast has gone, deleted items come back one by one. So a large deletion asks first. */
const ASK_FROM = 20;

interface Props {
  db: Catalogue;
  selection: Selection;
  /** What is ticked, which may span several searches. */
  items: readonly Item[];
  /** What the list shows now. */
  shown: readonly Item[];
}

export function SelectionBar({ db, selection, items, shown }: Props): ReactElement {
  const router = useRouter();
  const confirm = useConfirm();
  const edit = useBulkEdit();
  const deletion = useItemDeletion();
  const [sheet, setSheet] = useState<'place' | 'tag' | 'category'>();
  const close = (): void => setSheet(undefined);
  const itemIds = items.map(({ id }) => id);
  const count = items.length;
  const allTicked = shown.every(({ id }) => selection.ids?.has(id));

  function toggleTag(name: string): void {
    if (sharedNames(db, 'tag', items).includes(name)) {
      edit(tagItems, { itemIds, add: [], remove: [name] }, (changed) =>
        text.untagged(name, changed),
      );
    } else edit(tagItems, { itemIds, add: [name] }, (changed) => text.tagged(name, changed));
  }

  async function remove(): Promise<void> {
    const question = {
      title: text.askToDelete(count),
      message: text.deleteMessage,
      confirmLabel: common.delete,
      danger: true,
    };
    if (count >= ASK_FROM && !(await confirm(question))) return;
    if (deletion.remove(itemIds)) selection.end();
  }

  const tools: ToolProps[] = [
    { label: text.move, icon: 'dolly', onPress: () => setSheet('place') },
    { label: text.tag, icon: 'tag-outline', onPress: () => setSheet('tag') },
    { label: text.categorise, icon: 'shape-outline', onPress: () => setSheet('category') },
    { label: text.label, icon: 'qrcode', onPress: () => router.push(labelsHref(itemIds)) },
    { label: common.delete, icon: 'trash-can-outline', danger: true, onPress: remove },
  ];

  return (
    <>
      <Inline gap="xs" wrap>
        <Text variant="strong" role="status" maxFontSizeMultiplier={textGrowth.control} grow>
          {text.count(count)}
        </Text>
        <Button
          compact
          variant="text"
          label={allTicked ? text.none : text.all}
          onPress={() =>
            selection.select(allTicked ? [] : itemIds.concat(shown.map(({ id }) => id)))
          }
        />
        <Button compact variant="secondary" label={common.done} onPress={selection.end} />
      </Inline>
      <Inline gap="none" align="stretch">
        {tools.map((tool) => (
          <Tool key={tool.label} {...tool} disabled={count === 0} />
        ))}
      </Inline>
      {sheet === 'place' && (
        <MoveItemsPicker items={items} onMoved={selection.end} onClose={close} />
      )}
      {sheet === 'tag' && (
        <NamePicker
          type="tag"
          multiple
          title={text.tagTitle(count)}
          selected={sharedNames(db, 'tag', items)}
          onPick={toggleTag}
          onClose={close}
        />
      )}
      {sheet === 'category' && (
        <NamePicker
          type="category"
          offerNone
          title={text.categoryTitle(count)}
          selected={sharedNames(db, 'category', items)}
          onPick={(name) =>
            edit(categoriseItems, { itemIds, category: name || null }, text.categorised)
          }
          onClose={close}
        />
      )}
    </>
  );
}

type ToolProps = Action & { icon: IconName };

function Tool({ label, icon, danger, ...touch }: ToolProps): ReactElement {
  const color = danger ? 'red' : 'ink';
  return (
    <Touchable {...touch} label={text.forSelection(label)} style={styles.tool}>
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.target,
    borderRadius: radii.control,
  },
});
