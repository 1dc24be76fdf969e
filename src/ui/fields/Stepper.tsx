import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { limits } from '@/core/limits';
import { parseCount } from '@/core/numbers';
import { common } from '@/i18n/common';
import { IconButton } from '../Button';
import { fonts, radii, sizes, textGrowth, typeScale, useColors } from '../theme';
import { selectOnFocus } from './selectOnFocus';

interface Props {
  label: string;
  value: number;
  onChange(value: number): void;
  onSubmit?(): void;
  min?: number;
  max?: number;
}

/** A count that is stepped or typed. Wrap it in a `Field` to show its label. */
export function Stepper({
  label,
  value,
  onChange,
  onSubmit,
  min = 0,
  max = limits.quantity,
}: Props): ReactElement {
  const colors = useColors();
  // Text on its way to a valid count, such as an emptied field. It stands for the least value.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(next: number, text: string | null = null): void {
    setUnfinished(text);
    onChange(Math.min(max, Math.max(min, next)));
  }

  function type(text: string): void {
    const count = parseCount(text);
    if (text.trim() === '' || (count.ok && count.value < min)) change(min, text);
    else if (count.ok) change(count.value);
  }

  return (
    <View style={[styles.box, { backgroundColor: colors.card, borderColor: colors.control }]}>
      <IconButton
        icon="minus"
        color="accent"
        label={common.decrease(label)}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={(value === min ? unfinished : null) ?? String(value)}
        inputMode="numeric"
        {...selectOnFocus()}
        maxFontSizeMultiplier={textGrowth.control}
        onChangeText={type}
        onBlur={() => setUnfinished(null)}
        onSubmitEditing={() => onSubmit?.()}
        style={[styles.input, { color: colors.ink }]}
      />
      <IconButton
        icon="plus"
        color="accent"
        label={common.increase(label)}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  input: {
    ...typeScale.input,
    fontFamily: fonts.bold,
    width: 76,
    minHeight: sizes.target,
    padding: 0,
    textAlign: 'center',
  },
});
