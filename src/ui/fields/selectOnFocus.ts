import type { TextInputProps } from 'react-native';

/** Props that select a field's text as it takes the focus, so that typing replaces it. */
export function selectOnFocus(
  onFocus?: () => void,
): Pick<TextInputProps, 'onFocus' | 'selectTextOnFocus'> {
  return { onFocus, selectTextOnFocus: true };
}
