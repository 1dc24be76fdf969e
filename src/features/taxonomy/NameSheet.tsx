import type { ReactElement } from 'react';
import type { Named, NamedType } from '@/core/catalogue/named';
import { addNamed, itemsUnder, namesake, renameNamed } from '@/core/items/taxonomy';
import { limits } from '@/core/limits';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { common, describeFailure, fieldText } from '@/i18n/common';
import { namedText, taxonomyText } from '@/i18n/taxonomy';
import { Button, Sheet, TextField, useConfirm, useForm } from '@/ui';

interface Props {
  type: NamedType;
  /** The one to rename. Left out to add one. */
  named?: Named;
  onClose(): void;
}

export function NameSheet({ type, named, onClose }: Props): ReactElement {
  const db = useCatalogue();
  const run = useRun();
  const confirm = useConfirm();
  const form = useForm({ name: named?.name ?? '' });
  const text = namedText[type];

  async function save(): Promise<void> {
    const { name } = form.values;
    const other = named && namesake(db, named, name);
    if (other) {
      const merging = await confirm({
        title: taxonomyText.mergeTitle(other.name),
        message: taxonomyText.mergeMessage(named.name, other.name, itemsUnder(db, named).length),
        confirmLabel: taxonomyText.merge,
      });
      if (!merging) return;
    }
    const result = named
      ? run(renameNamed, { type, id: named.id, name })
      : run(addNamed, { type, name });
    if (result.ok) return onClose();
    const { failure } = result;
    switch (failure.kind) {
      case 'nameMissing':
        return form.setError('name', fieldText.required);
      case 'nameTooLong':
        return form.setError('name', fieldText.tooLong(limits.nameLength));
      case 'nameTaken':
        return form.setError('name', text.taken);
      default:
        return form.setError('name', describeFailure(failure));
    }
  }

  return (
    <Sheet
      title={named ? text.rename : text.add}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={common.save} onPress={save} />}
    >
      <TextField label={taxonomyText.name} autoFocus onSubmit={save} {...form.field('name')} />
    </Sheet>
  );
}
