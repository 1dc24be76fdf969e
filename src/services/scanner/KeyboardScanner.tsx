import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const REFOCUS_MS = 400;

/**
 * Hears a Bluetooth or built-in scanner, which types its code and then Enter. A phone gives keys
 * only to a field, so an unseen one holds the focus whenever no other wants it.
 */
export function KeyboardScanner({ onCode }: { onCode(code: string): void }): ReactElement | null {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={input}
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        input.current?.clear();
        onCode(nativeEvent.text);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
