import { allFlags } from '@/core/lending/attention';
import { settleFlag } from '@/core/lending/remedies';
import { extend } from '@/core/lending/extend';
import { lend, lendPlanned, plan, planContainer, type OnLine } from '@/core/lending/lend';
import { closeSession, editSession, reopenSession, type OnSession } from '@/core/lending/lifecycle';
import { addCharge, addPayment, applyDeposit, refundDeposit, setPrice } from '@/core/lending/money';
import { acceptProposals, proposalsFor } from '@/core/lending/proposals';
import { scanInto } from '@/core/lending/scan';
import { dueOf } from '@/core/lending/sessions';
import { startSessionWith } from '@/core/lending/start';
import { recover, returnAll, returnStates, takeBack } from '@/core/lending/takeBack';
import { undoEntries } from '@/core/lending/undo';
import { listLive } from '@/core/data/catalogue';
import { isLoss } from '@/core/stock/tally';
import { undoable, type Action, type Choices } from './choices';

const DAY = 86_400_000;

const onSession = ({ live }: Choices): OnSession => ({ sessionId: live('borrowSession').id });
const newLine = (choose: Choices): OnLine => ({
  ...onSession(choose),
  itemId: choose.live('item').id,
});

function onLine({ live }: Choices): OnLine {
  const { sessionId, itemId } = live('borrowLine');
  return { sessionId, itemId };
}

/** What a crew does most, and so is tried most. */
export const scanActions: Record<string, Action> = {
  lend(tx, choose) {
    const line = newLine(choose);
    return undoable(choose, lend(tx, { ...line, qty: 1 + choose.int(12) }), (then, scanned) =>
      lend(then, { ...line, qty: scanned.qty + 1, replaces: [scanned] }),
    );
  },
  takeBack: (tx, choose) =>
    takeBack(tx, {
      ...onLine(choose),
      units: { ok: choose.int(3), [choose.pick(returnStates)]: 1 + choose.int(3) },
    }),
  scanInto: (tx, choose) =>
    scanInto(tx, {
      ...onSession(choose),
      mode: choose.pick(['lend', 'return'] as const),
      scanned: choose.live('item', 'container'),
    }),
};

export const lendingActions: Record<string, Action> = {
  startSession(tx, { text, int, chance, live }) {
    const startAt = tx.now + (int(4) - 2) * DAY;
    const terms = { borrowerName: text(), startAt, dueAt: startAt + DAY, isRental: chance(0.8) };
    return startSessionWith(tx, {
      terms,
      listId: chance(0.3) ? live('packingList').id : undefined,
    });
  },
  editSession(tx, { live, text, int }) {
    const base = live('borrowSession');
    const terms = { borrowerName: text(), startAt: base.startAt, dueAt: base.dueAt + int(2) * DAY };
    return editSession(tx, { base, terms });
  },
  closeSession: (tx, choose) => closeSession(tx, onSession(choose)),
  reopenSession: (tx, choose) => reopenSession(tx, onSession(choose)),
  plan: (tx, choose) => plan(tx, { ...newLine(choose), qty: choose.int(5) }),
  planContainer: (tx, choose) =>
    planContainer(tx, { ...onSession(choose), containerId: choose.live('container').id }),
  lendPlanned: (tx, choose) => lendPlanned(tx, onSession(choose)),
  returnAll: (tx, choose) => returnAll(tx, onSession(choose)),
  recover: (tx, { pick }) =>
    recover(tx, { lossId: pick(listLive(tx.db, 'movement').filter(isLoss)).id, qty: 1 }),
  undoEntries: (tx, { live }) =>
    undoEntries(tx, { entries: [live('movement', 'extension', 'charge', 'payment')] }),
  extend(tx, { live, int }) {
    const session = live('borrowSession');
    return extend(tx, {
      sessionId: session.id,
      newDue: dueOf(tx.db, session) + DAY,
      fee: int(3) * 500,
    });
  },
  setPrice: (tx, choose) =>
    setPrice(tx, { ...onLine(choose), unitPrice: choose.int(900), rentalUnit: 'day' }),
  addCharge: (tx, choose) =>
    addCharge(tx, {
      ...onSession(choose),
      kind: choose.pick(['late', 'damage', 'other', 'discount'] as const),
      amount: 500 + choose.int(2) * 500,
    }),
  addPayment: (tx, choose) =>
    addPayment(tx, {
      ...onSession(choose),
      kind: choose.pick(['payment', 'refund', 'deposit'] as const),
      amount: 500 + choose.int(2) * 500,
    }),
  applyDeposit: (tx, choose) => applyDeposit(tx, onSession(choose)),
  refundDeposit: (tx, choose) => refundDeposit(tx, onSession(choose)),
  acceptProposals(tx, { live }) {
    const session = live('borrowSession');
    return acceptProposals(tx, {
      sessionId: session.id,
      proposals: proposalsFor(tx.db, session, tx.now),
    });
  },
  settleFlag: (tx, { pick }) =>
    settleFlag(tx, {
      key: pick(allFlags(tx.db)).key,
      verdict: pick(['mistake', 'happened'] as const),
    }),
};
