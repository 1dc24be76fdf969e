import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Place } from '@/core/catalogue/places';
import { deletePlace, restorePlace } from '@/core/storage/places';
import { AddPlaceSheet } from '@/features/places/AddPlaceSheet';
import { countPhrases } from '@/features/places/wording';
import { useRole, useRun } from '@/hooks/useWorkspace';
import { common, describeFailure } from '@/i18n/common';
import { placeActionText as text } from '@/i18n/storage';
import { ActionSheet, useConfirm, useToast, type Action } from '@/ui';
import { MovePlaceSheet } from './MovePlaceSheet';
import { RenamePlaceSheet } from './RenamePlaceSheet';

type Task =
  { kind: 'menu' | 'rename' | 'move'; place: Place } | { kind: 'add'; place: Place | null };

export interface PlaceActions {
  start(task: Task): void;
  menuOf(place: Place): Action[];
  /** The sheet of the task under way. It belongs to the screen, since rows are recycled. */
  sheet: ReactNode;
}

export function usePlaceActions(events: {
  onAdded?(place: Place): void;
  onDeleted?(place: Place): void;
}): PlaceActions {
  const router = useRouter();
  const run = useRun();
  const role = useRole();
  const toast = useToast();
  const confirm = useConfirm();
  const [task, start] = useState<Task>();
  const close = (): void => start(undefined);

  function remove(place: Place): void {
    const deleted = run(deletePlace, place);
    if (deleted.ok) {
      toast(text.deleted(place.name), { undo: () => run(restorePlace, place) });
      events.onDeleted?.(place);
    } else if (deleted.failure.kind === 'notEmpty') {
      void confirm({
        title: text.notEmpty.title(place.name),
        message: text.notEmpty.message(countPhrases(deleted.failure.holds)),
        confirmLabel: text.notEmpty.dismiss,
        cancelLabel: null,
      });
    } else {
      toast(describeFailure(deleted.failure), { error: true });
    }
  }

  function menuOf(place: Place): Action[] {
    const starts = (kind: Task['kind']) => (): void => start({ kind, place });
    const actions: (Action | false)[] = [
      place.type === 'location' && { label: text.addInside, icon: 'plus', onPress: starts('add') },
      { label: common.rename, icon: 'form-textbox', onPress: starts('rename') },
      place.kind !== 'unit' && { label: text.move, icon: 'dolly', onPress: starts('move') },
      {
        label: text.printLabels,
        icon: 'printer-outline',
        onPress: () => router.push(`/labels?place=${place.id}`),
      },
      role === 'admin' && {
        label: common.delete,
        icon: 'trash-can-outline',
        danger: true,
        onPress: () => remove(place),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  function sheetFor({ kind, place }: Task): ReactNode {
    switch (kind) {
      case 'menu':
        return <ActionSheet title={place.name} actions={menuOf(place)} onClose={close} />;
      case 'add':
        return <AddPlaceSheet parent={place} several onAdded={events.onAdded} onClose={close} />;
      case 'rename':
        return <RenamePlaceSheet place={place} onClose={close} />;
      case 'move':
        return <MovePlaceSheet place={place} onClose={close} />;
    }
  }

  return { start, menuOf, sheet: task && sheetFor(task) };
}
