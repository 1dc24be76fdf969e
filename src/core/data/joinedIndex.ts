import type { Catalogue } from './catalogue';
import { derived } from './derived';
import { tableTowards } from './table';

/**
 * Derived data over several tables. `update` brings the state from one version of the catalogue
 * to another, usually through `diffTable`. Reading ahead takes in the items a slice at a time.
 */
export function joinedIndex<State>(
  start: () => State,
  update: (state: State, before: Catalogue | undefined, db: Catalogue) => void,
): (db: Catalogue) => State {
  return derived({ identityOf: (db) => db.item.slots, towards, start, update });
}

function towards(before: Catalogue | undefined, after: Catalogue): Catalogue {
  const item = tableTowards(before?.item, after.item);
  return item === after.item ? after : { ...after, item };
}
