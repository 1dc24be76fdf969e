import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { common } from '@/i18n/common';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { radii, sizes, space, textGrowth, typeScale, useColors } from '../theme';
import type { TextFieldProps } from './TextField';

type Props = Pick<
  TextFieldProps,
  'label' | 'value' | 'onChange' | 'onSubmit' | 'onFocus' | 'placeholder' | 'autoFocus'
>;

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  onFocus,
  placeholder = label,
  autoFocus,
}: Props): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.accent : colors.control;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor, outlineColor: borderColor },
        focused && styles.focused,
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.quiet}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={textGrowth.control}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: colors.ink }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="quiet"
          label={common.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
