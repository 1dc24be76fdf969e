import type { ReactElement } from 'react';
import { tutorialsNeeding } from '@/core/guides/tutorials';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { tutorialsText } from '@/i18n/tutorials';
import { Group } from '@/ui';
import { TutorialRow } from './TutorialRow';

export function TutorialsNeeding({ itemId }: { itemId: string }): ReactElement | null {
  const tutorials = useCatalogueValue((db) => tutorialsNeeding(db, itemId));
  if (tutorials.length === 0) return null;
  return (
    <Group title={tutorialsText.needing}>
      {tutorials.map((tutorial) => (
        <TutorialRow key={tutorial.id} tutorial={tutorial} />
      ))}
    </Group>
  );
}
