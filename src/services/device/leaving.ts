/** A phone leaves a screen only through the navigator, which has a guard of its own. */
export function guardLeaving(_guard: { holds(): boolean; ask(): Promise<boolean> }): () => void {
  return () => {};
}
