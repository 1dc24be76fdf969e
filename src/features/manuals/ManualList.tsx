import type { ReactElement } from 'react';
import { manualsText } from '@/i18n/manuals';
import { Group } from '@/ui';
import { ManualRow } from './ManualRow';

export function ManualList({ manualIds }: { manualIds: readonly string[] }): ReactElement | null {
  if (manualIds.length === 0) return null;
  return (
    <Group title={manualsText.heading}>
      {manualIds.map((id) => (
        <ManualRow key={id} id={id} />
      ))}
    </Group>
  );
}
