import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { CommonFailure } from '@/core/data/transaction';
import { addByFilter } from '@/core/packing/filter';
import { setPackingListDeleted } from '@/core/packing/lists';
import {
  addPackingRows,
  setPacked,
  setPackingRowsDeleted,
  type PackingLine,
} from '@/core/packing/rows';
import type { PackingRow } from '@/core/records/registry';
import type { Result } from '@/core/result';
import { ItemPicker } from '@/features/items/ItemPicker';
import { NotFound } from '@/features/shell/NotFound';
import { Screen } from '@/features/shell/Screen';
import { useGoBack } from '@/features/shell/useGoBack';
import { useRun } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { packingScanText, packingText as text } from '@/i18n/packing';
import { ActionSheet, Button, Empty, Inline, List, useToast, type Action } from '@/ui';
import { FilterSheet } from './FilterSheet';
import { LineSheet } from './LineSheet';
import { ListDetailsSheet } from './ListDetailsSheet';
import { PackingLineRow } from './PackingLineRow';
import { PackingProgress } from './PackingProgress';
import { usePackingList } from './usePackingList';

export function PackingListScreen(): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const goBack = useGoBack('/packing');
  const { list, lines, progress } = usePackingList();
  const [sheet, setSheet] = useState<'details' | 'add' | 'filter' | 'items'>();
  const [editing, setEditing] = useState<PackingLine>();
  if (!list) return <NotFound what={text.noun} back="/packing" />;

  const { id, name } = list;
  const close = (): void => setSheet(undefined);
  const scan = (): void => router.push(`/packing/${id}/scan`);
  const lend = (): void => router.push(`/session/new?listId=${id}`);
  const waysToAdd: Action[] = [
    { label: text.addByFilter, icon: 'tag-multiple-outline', onPress: () => setSheet('filter') },
    { label: text.addByHand, icon: 'format-list-checks', onPress: () => setSheet('items') },
  ];

  function report(added: Result<PackingRow[], CommonFailure>): void {
    close();
    if (!added.ok) return toast(describeFailure(added.failure), { error: true });
    const rowIds = added.value.map((row) => row.id);
    if (rowIds.length === 0) return toast(text.alreadyListed);
    toast(text.added(rowIds.length), {
      undo: () => run(setPackingRowsDeleted, { rowIds, deleted: true }),
    });
  }

  function remove(): void {
    run(setPackingListDeleted, { id, deleted: true });
    goBack();
    toast(text.deleted(name), { undo: () => run(setPackingListDeleted, { id, deleted: false }) });
  }

  return (
    <Screen
      title={name}
      subtitle={list.eventLabel}
      back="/packing"
      scroll={false}
      onScan={scan}
      menu={[
        { label: text.editList, icon: 'pencil-outline', onPress: () => setSheet('details') },
        {
          label: text.lend,
          icon: 'account-arrow-right-outline',
          disabled: lines.length === 0,
          onPress: lend,
        },
        { label: text.deleteList, icon: 'trash-can-outline', danger: true, onPress: remove },
      ]}
      toolbar={lines.length > 0 && <PackingProgress {...progress} />}
      footer={
        lines.length > 0 && (
          <Inline wrap>
            <Button
              label={text.addItems}
              variant="secondary"
              grow
              onPress={() => setSheet('add')}
            />
            {progress.packed < progress.total ? (
              <Button label={packingScanText.title} icon="line-scan" grow onPress={scan} />
            ) : (
              <Button label={text.lendPacked} grow onPress={lend} />
            )}
          </Inline>
        )
      }
    >
      <List
        data={lines}
        keyOf={({ row }) => row.id}
        renderRow={(line) => (
          <PackingLineRow
            {...line}
            onTick={(packed) => run(setPacked, { rowId: line.row.id, packed })}
            onEdit={() => setEditing(line)}
          />
        )}
        empty={<Empty {...text.noRows} icon="clipboard-list-outline" actions={waysToAdd} />}
      />
      {editing && <LineSheet line={editing} onClose={() => setEditing(undefined)} />}
      {sheet === 'details' && <ListDetailsSheet list={list} onClose={close} />}
      {sheet === 'add' && <ActionSheet title={text.addItems} actions={waysToAdd} onClose={close} />}
      {sheet === 'filter' && (
        <FilterSheet
          list={list}
          onAdd={(request) => report(run(addByFilter, request))}
          onClose={close}
        />
      )}
      {sheet === 'items' && (
        <ItemPicker
          title={text.addByHand}
          multiple
          onPick={(items) =>
            report(
              run(addPackingRows, {
                listId: id,
                items: items.map((item) => ({ itemId: item.id })),
              }),
            )
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}
