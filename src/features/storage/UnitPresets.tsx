import type { ReactElement } from 'react';
import { addLocation, findLocation } from '@/core/storage/locations';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { useRun } from '@/hooks/useWorkspace';
import { storageText as text } from '@/i18n/storage';
import { Chip, Chips, Column, SectionHeading } from '@/ui';

export function UnitPresets(): ReactElement | null {
  const run = useRun();
  const names = useCatalogueValue((db) =>
    text.presets.filter((name) => !findLocation(db, null, name)),
  );
  if (names.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeading title={text.presetsTitle} />
      <Chips>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={text.addPreset(name)}
            icon="plus"
            onPress={() => run(addLocation, { name, kind: 'unit' })}
          />
        ))}
      </Chips>
    </Column>
  );
}
