import { useState, type ReactElement } from 'react';
import { requiredItems } from '@/core/guides/tutorials';
import { toggled } from '@/core/toggled';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { tutorialEditorText as text, tutorialsText } from '@/i18n/tutorials';
import { Button, Column, Field, Group, IconButton, Inline, Row, type Binding } from '@/ui';
import { ItemPicker } from '../items/ItemPicker';

export function RequiredItemsField({ value, onChange, error }: Binding<string[]>): ReactElement {
  const items = useCatalogueValue((db) => requiredItems(db, value));
  const [picking, setPicking] = useState(false);
  return (
    <Field label={tutorialsText.requiredItems} error={error}>
      <Column gap="sm">
        {items.length > 0 && (
          <Group>
            {items.map(({ id, title }) => (
              <Row
                key={id}
                title={title}
                controls={
                  <IconButton
                    icon="close"
                    color="quiet"
                    label={text.removeItem(title)}
                    onPress={() => onChange(toggled(value, id))}
                  />
                }
              />
            ))}
          </Group>
        )}
        <Inline>
          <Button
            compact
            variant="secondary"
            icon="plus"
            label={text.addItems}
            onPress={() => setPicking(true)}
          />
        </Inline>
      </Column>
      {picking && (
        <ItemPicker
          multiple
          title={tutorialsText.requiredItems}
          onPick={(picked) => onChange([...new Set([...value, ...picked.map(({ id }) => id)])])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
