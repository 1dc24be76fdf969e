import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { getLive } from '@/core/data/catalogue';
import { editNote } from '@/core/guides/manuals';
import { limits } from '@/core/limits';
import * as field from '@/core/records/fields';
import { useWorkspace } from '@/hooks/useWorkspace';
import { describeFailure } from '@/i18n/common';
import { manualsText as text } from '@/i18n/manuals';
import { Button, rules, Sheet, TextField, useForm } from '@/ui';

const noteRules = {
  fileName: rules.schema(field.name),
  noteText: rules.schema(z.string().trim().min(1).max(limits.noteManualLength)),
};

interface Props {
  /** Left out for a new note. */
  id?: string;
  onAdd(id: string): void;
  onClose(): void;
}

/** A new note waits for the form around it. A saved one is its own record, and changes at once. */
export function NoteSheet({ id, onAdd, onClose }: Props): ReactElement {
  const { device, drafts } = useWorkspace();
  const [base] = useState(() => getLive(device.data().db, 'attachment', id));
  const form = useForm(() => {
    const note = base ?? (id ? drafts.noteOf(id) : undefined);
    return { fileName: note?.fileName ?? '', noteText: note?.noteText ?? '' };
  }, noteRules);

  function save(): void {
    const note = form.validate();
    if (!note) return;
    if (base) {
      const saved = device.run(editNote, { base, note });
      if (!saved.ok) return form.setError('noteText', describeFailure(saved.failure));
    } else if (id) drafts.stageNote(note, id);
    else onAdd(drafts.stageNote(note));
    onClose();
  }

  return (
    <Sheet
      title={id ? text.editNote : text.writeNote}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={id ? text.saveNote : text.addNote} onPress={save} />}
    >
      <TextField label={text.noteTitle} autoFocus={!id} {...form.field('fileName')} />
      <TextField label={text.noteBody} multiline {...form.field('noteText')} />
    </Sheet>
  );
}
