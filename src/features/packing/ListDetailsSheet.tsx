import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { limits } from '@/core/limits';
import { savePackingList } from '@/core/packing/lists';
import type { PackingList } from '@/core/records/registry';
import { useRun } from '@/hooks/useWorkspace';
import { common, describeFailure, fieldText } from '@/i18n/common';
import { packingText as text } from '@/i18n/packing';
import { Button, Sheet, TextField, useForm } from '@/ui';

/** Edits `list`, or without one makes a list and opens it. */
export function ListDetailsSheet({
  list,
  onClose,
}: {
  list?: PackingList;
  onClose(): void;
}): ReactElement {
  const router = useRouter();
  const run = useRun();
  const [base] = useState(list);
  const form = useForm({ name: base?.name ?? '', eventLabel: base?.eventLabel ?? '' });

  function save(): void {
    const saved = run(savePackingList, { ...form.values, base });
    if (saved.ok) {
      onClose();
      if (!base) router.push(`/packing/${saved.value.id}`);
      return;
    }
    const { failure } = saved;
    switch (failure.kind) {
      case 'nameMissing':
        return form.setError('name', fieldText.required);
      case 'nameTooLong':
        return form.setError('name', fieldText.tooLong(limits.nameLength));
      case 'labelTooLong':
        return form.setError('eventLabel', fieldText.tooLong(limits.nameLength));
      default:
        return form.setError('name', describeFailure(failure));
    }
  }

  return (
    <Sheet
      title={base ? text.editList : text.newList}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={base ? common.save : text.create} onPress={save} />}
    >
      <TextField
        {...form.field('name')}
        label={text.name}
        placeholder={text.nameExample}
        autoFocus
      />
      <TextField
        {...form.field('eventLabel')}
        label={text.event}
        placeholder={text.eventExample}
        onSubmit={save}
      />
    </Sheet>
  );
}
