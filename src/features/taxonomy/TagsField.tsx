import { useState, type ReactElement } from 'react';
import { toggled } from '@/core/toggled';
import { namedText, taxonomyText } from '@/i18n/taxonomy';
import { Chip, Chips, Field } from '@/ui';
import { NamePicker } from './NamePicker';

interface Props {
  value: readonly string[];
  onChange(names: string[]): void;
  error?: string;
}

export function TagsField({ value, onChange, error }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const toggle = (name: string): void => onChange(toggled(value, name));
  return (
    <Field label={namedText.tag.many} error={error}>
      <Chips>
        {value.map((name) => (
          <Chip
            key={name}
            selected
            label={name}
            accessibilityLabel={taxonomyText.removeTag(name)}
            trailingIcon="close"
            onPress={() => toggle(name)}
          />
        ))}
        <Chip label={namedText.tag.add} icon="plus" onPress={() => setOpen(true)} />
      </Chips>
      {open && (
        <NamePicker
          type="tag"
          multiple
          selected={value}
          onPick={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
