import { getRecord, type Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession, Item } from '../records/registry';
import { byAge } from './entries';
import { countsOf, linesOf } from './lines';
import { gather, sumOf, type Group } from './lists';
import { dueOf, openSessions } from './sessions';

interface Holding {
  session: BorrowSession;
  line: BorrowLine;
  qty: number;
  due: number;
}

export interface ItemOut {
  item: Item;
  qty: number;
  holdings: Group<Holding>;
}

/** Who has each item, with whatever is due soonest first. Only open sessions are read. */
export function stillOutByItem(db: Catalogue): ItemOut[] {
  const held = openSessions(db)
    .flatMap((session) => {
      const due = dueOf(db, session);
      return linesOf(db, session.id).map((line) => {
        return { session, line, due, qty: countsOf(db, line).stillOut };
      });
    })
    .filter(({ qty }) => qty > 0)
    .sort((a, b) => a.due - b.due || byAge(a.line, b.line));
  return gather(held, ({ line }) => line.itemId).flatMap((holdings) => {
    const item = getRecord(db, 'item', holdings[0].line.itemId);
    return item ? { item, qty: sumOf(holdings, ({ qty }) => qty), holdings } : [];
  });
}
