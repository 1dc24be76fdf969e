/** How state that is derived from an immutable source follows that source's versions. */
interface Derivation<Source, State> {
  /** Shared by every version of one source. */
  identityOf(source: Source): object;
  /** A version a few pages nearer to `after`, or `after` itself once it is that near. */
  towards(before: Source | undefined, after: Source): Source;
  start(): State;
  update(state: State, before: Source | undefined, after: Source): void;
}

const UNFINISHED = new Error('An index has more to read');
let readingAhead = false;

/**
 * The state is built on first use, and then updated in place to match whichever version was last
 * asked about. Read it at once, and hand out only values that will not be changed later.
 */
export function derived<Source, State>({
  identityOf,
  towards,
  start,
  update,
}: Derivation<Source, State>): (source: Source) => State {
  const cache = new WeakMap<object, { source?: Source; state: State }>();
  return (source) => {
    let entry = cache.get(identityOf(source));
    if (!entry) cache.set(identityOf(source), (entry = { state: start() }));
    if (entry.source === source) return entry.state;

    const inSlices = readingAhead;
    const next = inSlices ? towards(entry.source, source) : source;
    // An update is never cut short, so the indexes that it reads are built whole.
    readingAhead = false;
    update(entry.state, entry.source, next);
    readingAhead = inSlices;
    entry.source = next;
    if (next !== source) throw UNFINISHED;
    return entry.state;
  };
}

/**
 * Does a slice of the indexing that a query is going to need, short enough to go unnoticed.
 * Gives true once there is none left.
 */
export function readAhead(query: () => unknown): boolean {
  readingAhead = true;
  try {
    query();
    return true;
  } catch (error) {
    if (error === UNFINISHED) return false;
    throw error;
  } finally {
    readingAhead = false;
  }
}
