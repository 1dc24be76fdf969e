import { useState, type ReactElement } from 'react';
import { namedText } from '@/i18n/taxonomy';
import { SelectField, type FieldProps } from '@/ui';
import { NamePicker } from './NamePicker';

interface Props extends Partial<FieldProps> {
  /** A name, or blank for no category. */
  value: string;
  onChange(name: string): void;
  highlighted?: boolean;
}

export function CategoryField({ value, onChange, ...field }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label={namedText.category.one}
        {...field}
        icon="shape-outline"
        text={value}
        placeholder={namedText.category.none}
        onPress={() => setOpen(true)}
        onClear={() => onChange('')}
      />
      {open && (
        <NamePicker
          type="category"
          selected={value ? [value] : []}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
