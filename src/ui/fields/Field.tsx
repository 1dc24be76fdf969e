import type { ReactElement, ReactNode } from 'react';
import { Column } from '../layout';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row with its neighbours. */
  grow?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text id={noteId} variant="meta" color="red" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="meta">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
