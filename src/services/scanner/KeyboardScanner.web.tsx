import { useEffect, useEffectEvent } from 'react';

/** A scanner never pauses this long within a code, so older keys were someone's stray presses. */
const LONGEST_PAUSE_MS = 500;

export function KeyboardScanner({ onCode }: { onCode(code: string): void }): null {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    let typed = '';
    let lastKeyAt = 0;

    function hear(event: KeyboardEvent): void {
      const { key, target, timeStamp } = event;
      if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return;
      // Windows reports AltGr, which some layouts need for @ or \, as Ctrl with Alt.
      if (event.metaKey || (event.ctrlKey && !event.altKey)) return;
      if (timeStamp - lastKeyAt > LONGEST_PAUSE_MS) typed = '';
      lastKeyAt = timeStamp;

      if (typed && (key === 'Enter' || key === 'Tab')) {
        report(typed);
        typed = '';
      } else if (key.length === 1 && (typed || key !== ' ')) typed += key;
      else return;
      // Otherwise Enter or a space would also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
    }

    document.addEventListener('keydown', hear, true);
    return () => document.removeEventListener('keydown', hear, true);
  }, []);
  return null;
}
