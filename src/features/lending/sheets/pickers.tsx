import { useState, type ReactElement } from 'react';
import { itemsIn } from '@/core/catalogue/places';
import { listLive } from '@/core/data/catalogue';
import type { Container, Item } from '@/core/records/registry';
import { nameOf } from '@/core/catalogue/codes';
import { sortByText } from '@/core/text/fold';
import { ItemPicker } from '@/features/items/ItemPicker';
import { plural } from '@/i18n/common';
import { scanText } from '@/i18n/lendingScan';
import { afterDismissal, OptionPicker } from '@/ui';
import { useSession } from '../SessionScope';

/** Searches the catalogue, then opens the sheet that asks how many. */
export function ItemThenSheet({ sheetFor }: { sheetFor(item: Item): ReactElement }): ReactElement {
  const { openSheet, closeSheet } = useSession();
  return (
    <ItemPicker
      title={scanText.chooseItem}
      onClose={closeSheet}
      onPick={([item]) => item && openSheet(sheetFor(item))}
    />
  );
}

interface ShortlistProps<Choice> {
  title: string;
  emptyText: string;
  choices: readonly Choice[];
  metaOf(choice: Choice): string;
  onPick(choice: Choice): void;
}

export function Shortlist<Choice extends Item | Container>({
  choices,
  metaOf,
  onPick,
  ...picker
}: ShortlistProps<Choice>): ReactElement {
  const { closeSheet } = useSession();
  const [options] = useState(() =>
    sortByText(choices, nameOf).map((each) => ({
      value: each.id,
      label: nameOf(each),
      meta: metaOf(each),
    })),
  );
  function pick(pickedId: string): void {
    const choice = choices.find(({ id }) => id === pickedId);
    // The picker closes after this, which would take a sheet opened now with it.
    if (choice) afterDismissal(() => onPick(choice));
  }
  return (
    <OptionPicker {...picker} options={options} selected={[]} onPick={pick} onClose={closeSheet} />
  );
}

export function KitPicker({ onPick }: { onPick(kit: Container): void }): ReactElement {
  const { db } = useSession();
  return (
    <Shortlist
      title={scanText.chooseKit}
      emptyText={scanText.noKits}
      choices={listLive(db, 'container').filter(({ id }) => itemsIn(db, id).length > 0)}
      metaOf={({ id }) => plural(itemsIn(db, id).length, 'item')}
      onPick={onPick}
    />
  );
}
