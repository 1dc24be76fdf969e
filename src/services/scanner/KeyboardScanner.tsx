import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const REFOCUS_MS = 400;

/**
 * Hears a Bluetooth or built-in scanner, which types its code and then Enter. A phone gives keys
 * only to a field, so an unseen one holds the focus whenever no other wants it.
 */
export function KeyboardScanner({ onCode }: { onCode(code: string): void }): ReactElement | null {
  const input = useRef<TextInput>(null);
  // The field is never emptied: a phone ignores that once the next code has begun to arrive.
  const heard = useRef('');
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
      spellCheck={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        const code = text.startsWith(heard.current) ? text.slice(heard.current.length) : text;
        heard.current = text;
        onCode(code);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
