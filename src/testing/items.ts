import type { Patch } from '@/core/data/transaction';
import type { BorrowSession, Item, Movement, RecordType } from '@/core/records/registry';
import { ok } from '@/core/result';
import type { Phone } from './crew';

export function editOn<Type extends RecordType>(
  phone: Pick<Phone, 'must'>,
  { type, id }: { type: Type; id: string },
  patch: Patch<Type>,
): void {
  phone.must((tx) => ok(tx.edit(type, id, patch)), undefined);
}

/** Puts an item on an open session for the Harbour gala, with these movements. */
export function lendOn(
  phone: Pick<Phone, 'create'>,
  item: Item,
  units: Partial<Record<Movement['kind'], number>>,
): BorrowSession {
  const session = phone.create('borrowSession', {
    borrowerName: 'Harbour gala',
    startAt: 0,
    dueAt: 1,
  });
  const links = { sessionId: session.id, itemId: item.id };
  const lineId = phone.create('borrowLine', links).id;
  for (const [kind, qty] of Object.entries(units)) {
    phone.create('movement', { ...links, lineId, at: 0, kind: kind as Movement['kind'], qty });
  }
  return session;
}
