import type { FocusEvent } from 'react';

/**
 * Safari needs the text selected again after the focus event. `selectTextOnFocus` does so even if
 * a key has arrived in between, and on a busy page a typed 125 then ends as 25.
 */
export function selectOnFocus(onFocus?: () => void): {
  onFocus(event: FocusEvent<HTMLInputElement>): void;
} {
  return {
    onFocus({ target }) {
      let typed = false;
      target.select();
      target.addEventListener('input', () => (typed = true), { once: true });
      setTimeout(() => !typed && document.activeElement === target && target.select());
      onFocus?.();
    },
  };
}
