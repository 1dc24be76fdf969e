import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { common } from '@/i18n/common';
import { IconButton } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { radii, sizes, space, textGrowth, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  /** The current choice, in words. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  highlighted?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  text,
  placeholder = common.choose,
  icon,
  highlighted,
  onPress,
  onClear,
  ...field
}: Props): ReactElement {
  const colors = useColors();
  const paint = highlighted
    ? { backgroundColor: colors.accentWash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.control };
  const clear = text ? onClear : undefined;
  return (
    <Field {...field}>
      <View style={[styles.box, paint, !!field.error && { borderColor: colors.red }]}>
        <Touchable
          label={`${field.label}, ${text || placeholder}`}
          onPress={onPress}
          style={styles.choice}
        >
          {icon && <Icon name={icon} />}
          <Text
            variant="input"
            maxFontSizeMultiplier={textGrowth.control}
            color={text ? 'ink' : 'quiet'}
            grow
          >
            {text || placeholder}
          </Text>
          {!clear && <Icon name="chevron-down" />}
        </Touchable>
        {clear && (
          <IconButton
            icon="close-circle"
            color="quiet"
            label={common.clearField(field.label)}
            onPress={clear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
