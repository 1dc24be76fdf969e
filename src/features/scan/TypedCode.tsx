import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { scanText as text } from '@/i18n/scan';
import {
  Button,
  contentColumn,
  Icon,
  Inline,
  radii,
  sizes,
  space,
  textGrowth,
  typeScale,
  useColors,
} from '@/ui';

/** For a torn label or a device with no camera. It keeps the focus, ready for the next code. */
export function TypedCode({ onCode }: { onCode(code: string): void }): ReactElement {
  const colors = useColors();
  const [typed, setTyped] = useState('');

  function submit(code: string): void {
    setTyped('');
    onCode(code);
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <Inline style={styles.line}>
        <Icon name="keyboard-outline" />
        <TextInput
          maxFontSizeMultiplier={textGrowth.control}
          aria-label={text.type}
          placeholder={text.type}
          placeholderTextColor={colors.quiet}
          value={typed}
          onChangeText={setTyped}
          // A hardware scanner types faster than state follows, so the text comes from the event.
          onSubmitEditing={(event) => submit(event?.nativeEvent.text ?? typed)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          // Browsers know only this older form of `submitBehavior`.
          blurOnSubmit={false}
          style={[styles.input, { color: colors.ink, borderColor: colors.control }]}
        />
        <Button
          variant="secondary"
          compact
          label={text.submit}
          disabled={!typed.trim()}
          onPress={() => submit(typed)}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderBottomWidth: 1 },
  line: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
