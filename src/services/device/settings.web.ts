/** A page cannot open its browser's settings. */
export async function openSettings(): Promise<boolean> {
  return false;
}
