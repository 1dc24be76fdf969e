import { createItem } from '@/core/items/save';
import { ok } from '@/core/result';
import type { Action } from './choices';

/** Few records, so that devices keep meeting on the same ones. */
export const openingStock: Action = (tx, { text, uuid }) => {
  let parentId: string | null = null;
  for (const kind of ['unit', 'bay', 'shelf'] as const) {
    parentId = tx.create('location', { name: text(), kind, parentId }).id;
  }
  const box = tx.create('container', { name: text() });
  for (const [index, containerId] of [box.id, null, null].entries()) {
    const prices = { rentalPrice: 450, rentalUnit: 'day', unitCost: 4_500 } as const;
    createItem(tx, { title: text(), quantity: 20, qrCode: `S-${index}`, containerId, ...prices });
  }
  tx.create('packingList', { name: text() });
  tx.create('tutorial', { title: text(), steps: [{ id: uuid(), order: 0, text: text() }] });
  const terms = { borrowerName: text(), startAt: tx.now, dueAt: tx.now + 1, isRental: true };
  const sessionId = tx.create('borrowSession', terms).id;
  return ok(tx.create('payment', { sessionId, kind: 'deposit', amount: 5_000, at: tx.now }));
};
