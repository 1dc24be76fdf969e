import type { ReactElement } from 'react';
import type { Progress } from '@/core/packing/rows';
import { packingText as text } from '@/i18n/packing';
import { Column, ProgressBar, Text } from '@/ui';

export function PackingProgress({ packed, total }: Progress): ReactElement {
  const label = text.progress(packed, total);
  return (
    <Column gap="xs">
      <Text variant="metaStrong" color={total > 0 && packed === total ? 'green' : 'ink'}>
        {label}
      </Text>
      <ProgressBar label={label} value={packed / total} />
    </Column>
  );
}
