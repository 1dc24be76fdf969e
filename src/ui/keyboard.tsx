import { useRef, useState, useSyncExternalStore, type ReactElement, type RefObject } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  TextInput,
  View,
  type ScrollView,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { space } from './theme';

/** Fills the window down to the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export function AboveKeyboard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const height = useStandingKeyboard();
  return (
    <KeyboardAvoidingView behavior="padding" style={[{ flex: 1 }, style]}>
      {children}
      {height > 0 && <View testID="keyboard-room" style={{ height }} />}
    </KeyboardAvoidingView>
  );
}

/**
 * The height of a keyboard that was up already, until it changes. React Native's view hears only
 * of changes, and Android reports none when the keyboard stays for a field of the next screen.
 */
function useStandingKeyboard(): number {
  const [standing] = useState(() => (Platform.OS === 'android' ? Keyboard.metrics() : undefined));
  return useSyncExternalStore(onKeyboardChange, () =>
    standing && Keyboard.metrics() === standing ? standing.height : 0,
  );
}

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

type Following = ScrollViewProps & { ref?: RefObject<ScrollView | null> };

/**
 * Props for a scroll view that keep its focused field in view as the keyboard shortens it. Android
 * and browsers do that by themselves.
 */
export function useFocusedFieldInView(): Following {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    ref: scroller,
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + space.lg - layout.height);
          if (y > offset.current) scroller.current?.scrollTo({ y });
        },
      );
    },
  };
}
