import { useState, type ReactElement } from 'react';
import { limits } from '@/core/limits';
import { useLatest } from '@/ui/useLatest';
import { useWorkspace } from '@/hooks/useWorkspace';
import { manualsText as text } from '@/i18n/manuals';
import { Button, Column, Field, Group, Inline } from '@/ui';
import { attachPdf } from './attachPdf';
import { ManualPicker } from './ManualPicker';
import { ManualRow } from './ManualRow';
import { NoteSheet } from './NoteSheet';

interface Props {
  value: readonly string[];
  onChange(ids: string[]): void;
  /** Also offers the manuals that other records have. */
  linkable?: boolean;
}

export function ManualsField({ value, onChange, linkable }: Props): ReactElement {
  const { drafts } = useWorkspace();
  const [note, setNote] = useState<{ id?: string }>();
  const [linking, setLinking] = useState(false);
  const [error, setError] = useState<string>();
  const full = value.length >= limits.manualsPerRecord;
  const form = useLatest({ value, onChange });
  const add = (id: string): void =>
    form.current.onChange([...new Set([...form.current.value, id])]);
  const look = { variant: 'secondary', compact: true } as const;

  async function attach(): Promise<void> {
    const outcome = await attachPdf(drafts);
    setError(outcome.error);
    if (outcome.id) add(outcome.id);
  }

  return (
    <Field
      label={text.heading}
      error={error}
      hint={full ? text.full(limits.manualsPerRecord) : undefined}
    >
      <Column gap="sm">
        {value.length > 0 && (
          <Group>
            {value.map((id) => (
              <ManualRow
                key={id}
                id={id}
                onEditNote={() => setNote({ id })}
                onRemove={() => onChange(value.filter((other) => other !== id))}
              />
            ))}
          </Group>
        )}
        {!full && (
          <Inline wrap>
            <Button {...look} icon="paperclip" label={text.attachPdf} onPress={attach} />
            <Button
              {...look}
              icon="note-plus-outline"
              label={text.writeNote}
              onPress={() => setNote({})}
            />
            {linkable && (
              <Button
                {...look}
                icon="link-variant"
                label={text.link}
                onPress={() => setLinking(true)}
              />
            )}
          </Inline>
        )}
      </Column>
      {note && <NoteSheet id={note.id} onAdd={add} onClose={() => setNote(undefined)} />}
      {linking && <ManualPicker selected={value} onPick={add} onClose={() => setLinking(false)} />}
    </Field>
  );
}
