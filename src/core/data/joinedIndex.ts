import type { Catalogue } from './catalogue';

/**
 * Derived data over several tables. `update` brings the state from one version of the catalogue
 * to another, usually through `diffTable`. As with `indexTable`, read the state at once.
 */
export function joinedIndex<State>(
  start: () => State,
  update: (state: State, before: Catalogue | undefined, db: Catalogue) => void,
): (db: Catalogue) => State {
  const cache = new WeakMap<object, { db?: Catalogue; state: State }>();
  return (db) => {
    let entry = cache.get(db.item.slots);
    if (!entry) cache.set(db.item.slots, (entry = { state: start() }));
    if (entry.db !== db) update(entry.state, entry.db, db);
    entry.db = db;
    return entry.state;
  };
}
