import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { manualsText as text } from '@/i18n/manuals';
import { IconButton, Row } from '@/ui';
import { useManual } from './useManual';

interface Props {
  id: string;
  /** Takes the place of opening a note. */
  onEditNote?(): void;
  onRemove?(): void;
}

export function ManualRow({ id, onEditNote, onRemove }: Props): ReactElement | null {
  const router = useRouter();
  const manual = useManual(id);
  if (!manual) return null;
  const isNote = manual.state === 'note';
  return (
    <Row
      icon={isNote ? 'note-text-outline' : 'file-document-outline'}
      title={manual.fileName}
      meta={text.states[manual.state]}
      onPress={(isNote && onEditNote) || (() => router.push(`/manual/${id}`))}
      controls={
        onRemove && (
          <IconButton
            icon="close"
            color="quiet"
            label={text.remove(manual.fileName)}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
