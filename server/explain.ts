/** Puts what was being tried in front of a system's or a driver's own words. */
export async function explained<Value>(
  problem: string,
  work: () => Promise<Value>,
): Promise<Value> {
  try {
    return await work();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`${problem}: ${message || code}`, { cause });
  }
}
