import type { ReactElement } from 'react';
import type { NamedType } from '@/core/catalogue/named';
import { listNamed } from '@/core/items/taxonomy';
import { limits } from '@/core/limits';
import { checkName } from '@/core/storage/names';
import { useCatalogue } from '@/hooks/useCatalogue';
import { fieldText } from '@/i18n/common';
import { namedText } from '@/i18n/taxonomy';
import { OptionPicker, useToast } from '@/ui';

interface Props {
  type: NamedType;
  selected: readonly string[];
  /** A name that may be new. Nothing is created until the caller saves it. */
  onPick(name: string): void;
  onClose(): void;
  title?: string;
  multiple?: boolean;
  /** Adds a first choice that picks a blank name. */
  offerNone?: boolean;
}

export function NamePicker({ type, title, offerNone, ...picker }: Props): ReactElement {
  const db = useCatalogue();
  const toast = useToast();
  const text = namedText[type];
  const known = listNamed(db, type).map(({ name }) => name);
  const names = new Set([...picker.selected.filter((name) => !known.includes(name)), ...known]);

  function create(name: string): void {
    if (checkName(name).ok) picker.onPick(name);
    else toast(fieldText.tooLong(limits.nameLength), { error: true });
  }

  return (
    <OptionPicker
      {...picker}
      title={title ?? (picker.multiple ? text.many : text.one)}
      options={[...(offerNone ? [''] : []), ...names].map((name) => ({
        value: name,
        label: name || text.none,
      }))}
      onCreate={create}
      searchLabel={text.searchOrCreate}
      emptyText={text.emptyPicker}
    />
  );
}
