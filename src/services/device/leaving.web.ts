/** The router cannot stop the browser's own Back, reload or close. Gives a way to stop guarding. */
export function guardLeaving(guard: { holds(): boolean; ask(): Promise<boolean> }): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('beforeunload', (event) => guard.holds() && event.preventDefault(), {
    signal,
  });
  window.navigation?.addEventListener(
    'navigate',
    async (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable || !guard.holds()) return;
      event.preventDefault();
      if (await guard.ask()) window.navigation.traverseTo(event.destination.key);
    },
    { signal },
  );
  return () => listening.abort();
}
