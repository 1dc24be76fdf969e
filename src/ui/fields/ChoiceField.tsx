import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Chips } from '../Chip';
import type { IconName } from '../Icon';
import { Field, type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange(value: Value): void;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
}

/** One of a few choices, as pills. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  hideLabel,
  ...field
}: Props<Value>): ReactElement {
  const pills = (
    <View role="radiogroup" aria-label={field.label}>
      <Chips>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Chips>
    </View>
  );
  return hideLabel ? pills : <Field {...field}>{pills}</Field>;
}
