import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Inline } from '../layout';
import { Text } from '../Text';
import { radii, sizes, space, textGrowth, useColors } from '../theme';
import { Field, type FieldProps } from './Field';
import { selectOnFocus } from './selectOnFocus';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'multiline'
  | 'maxLength'
  | 'editable'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'submitBehavior'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  onFocus?(): void;
  /** The keyboard's return key. */
  onSubmit?(): void;
  /** A unit or a currency, at the end of the field. */
  suffix?: string;
  /** Buttons on the same line. */
  beside?: ReactNode;
  /** Marks a value that was proposed and is not yet accepted. */
  highlighted?: boolean;
  /** The field takes the focus whenever this changes to a number. */
  focusRequest?: number;
  ref?: Ref<Pick<NativeInput, 'focus'>>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  onChange,
  onSubmit,
  suffix,
  beside,
  highlighted,
  focusRequest,
  selectTextOnFocus,
  ref,
  ...rest
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const noteId = useId();
  const input = useRef<NativeInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  return (
    <Field label={label} hint={hint} error={error} grow={grow} noteId={noteId}>
      <Inline>
        <View style={styles.box}>
          <TextInput
            {...rest}
            {...(selectTextOnFocus && selectOnFocus(rest.onFocus))}
            ref={input}
            mode="outlined"
            accessibilityLabel={label}
            accessibilityHint={error ?? hint}
            aria-describedby={error || hint ? noteId : undefined}
            aria-invalid={!!error}
            error={!!error}
            onChangeText={onChange}
            onSubmitEditing={onSubmit && (() => onSubmit())}
            outlineColor={highlighted ? colors.accent : colors.control}
            outlineStyle={styles.outline}
            style={[
              !rest.multiline && styles.line,
              { backgroundColor: highlighted ? colors.accentWash : colors.card },
            ]}
            contentStyle={[
              styles.content,
              rest.multiline && styles.lines,
              !!suffix && styles.beforeSuffix,
            ]}
          />
          {suffix ? (
            <View style={styles.suffix}>
              <Text variant="meta" maxFontSizeMultiplier={textGrowth.bar}>
                {suffix}
              </Text>
            </View>
          ) : null}
        </View>
        {beside}
      </Inline>
    </Field>
  );
}

/** Holds the text as typed. Read it with `rules.count`. */
export function CountField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}

/** Holds the text as typed. Read it with `rules.money`. */
export function MoneyField({
  currency,
  ...props
}: TextFieldProps & { currency: string }): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      selectTextOnFocus
      suffix={currency}
      {...props}
    />
  );
}

export function PercentField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" suffix="%" selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  outline: { borderRadius: radii.control },
  line: { height: sizes.target },
  content: { paddingLeft: space.md, paddingRight: space.md, minWidth: 0 },
  lines: { minHeight: sizes.target * 2, paddingTop: space.md, paddingBottom: space.md },
  beforeSuffix: { paddingRight: sizes.target + space.sm },
  suffix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
