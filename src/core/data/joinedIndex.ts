import type { RecordType } from '../records/registry';
import type { Catalogue } from './catalogue';
import { derived } from './derived';
import { tableTowards } from './table';

/**
 * Derived data over several tables. `update` brings the state from one version of the catalogue
 * to another, usually through `diffTable`. Reading ahead takes in `sliced` a few pages at a time.
 */
export function joinedIndex<State>(
  start: () => State,
  update: (state: State, before: Catalogue | undefined, db: Catalogue) => void,
  sliced: RecordType = 'item',
): (db: Catalogue) => State {
  function towards(before: Catalogue | undefined, after: Catalogue): Catalogue {
    const table = tableTowards<unknown>(before?.[sliced], after[sliced]);
    return table === after[sliced] ? after : { ...after, [sliced]: table };
  }
  return derived({ identityOf: (db) => db.item.slots, towards, start, update });
}
