import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { placementIn, type Place } from '@/core/catalogue/places';
import { moveItems, undoBulkEdit } from '@/core/items/bulk';
import type { Item } from '@/core/records/registry';
import { ItemPicker } from '@/features/items/ItemPicker';
import { useRun } from '@/hooks/useWorkspace';
import { describeFailure, plural } from '@/i18n/common';
import { placeActionText, placeScreenText as text } from '@/i18n/storage';
import { useToast, type Action } from '@/ui';

interface Stocking {
  addItem: Action;
  /** The ways to bring in what is already catalogued. */
  bringIn: Action[];
  sheet: ReactNode;
}

export function useStocking(place: Place): Stocking {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const [picking, setPicking] = useState(false);

  function moveHere(items: Item[]): void {
    const moved = run(moveItems, { itemIds: items.map(({ id }) => id), to: placementIn(place) });
    if (!moved.ok) return toast(describeFailure(moved.failure), { error: true });
    toast(placeActionText.moved(plural(items.length, 'item'), place.name), {
      undo: () => run(undoBulkEdit, moved.value),
    });
  }

  return {
    addItem: {
      label: text.addItem,
      icon: 'plus',
      onPress: () => router.push(`/item/new?placeId=${place.id}`),
    },
    bringIn: [
      { label: text.moveHere, icon: 'tray-arrow-down', onPress: () => setPicking(true) },
      {
        label: text.scanIn,
        icon: 'line-scan',
        onPress: () => router.push(`/put-away?place=${place.id}`),
      },
    ],
    sheet: picking && (
      <ItemPicker
        title={text.moveTo(place.name)}
        multiple
        onPick={moveHere}
        onClose={() => setPicking(false)}
      />
    ),
  };
}
