import type { Tx } from '@/core/data/transaction';
import { lend, plan } from '@/core/lending/lend';
import { startSession, type SessionTerms } from '@/core/lending/lifecycle';
import { daysOn } from '@/core/lending/periods';
import type { BorrowSession, Container, DraftOf, Item } from '@/core/records/registry';
import { instantAt } from '@/core/timeOfDay';
import { unwrap } from './crew';

export const NEW_YORK = 'America/New_York';

/** `2026-10-30 10:00` on a wall clock. */
export function wallTime(text: string, timeZone = NEW_YORK): number {
  const [date = '', time = '10:00'] = text.split(' ');
  return instantAt(date, time, timeZone);
}

type WeddingStock = Record<'chair' | 'pole' | 'drape' | 'clamp', Item> & { kit: Container };

/** 200 chairs, and an arch kit of 4 poles, 2 drapes and 12 clamps. */
export function addWeddingStock(tx: Tx): WeddingStock {
  const kit = tx.create('container', { name: 'Arch kit', kind: 'structureKit', qrCode: 'ARCH' });
  const part = (draft: DraftOf<'item'>): Item =>
    tx.create('item', { ...draft, containerId: kit.id });
  return {
    kit,
    chair: tx.create('item', {
      title: 'Chair',
      qrCode: 'CHAIR',
      quantity: 200,
      rentalPrice: 450,
      rentalUnit: 'day',
      unitCost: 4500,
    }),
    pole: part({ title: 'Pole', quantity: 4, rentalPrice: 2000, rentalUnit: 'event' }),
    drape: part({ title: 'Drape', quantity: 2, rentalPrice: 2500, rentalUnit: 'event' }),
    clamp: part({ title: 'Clamp', quantity: 12, unitCost: 600 }),
  };
}

export interface SessionSeed extends Partial<SessionTerms> {
  days?: number;
  lent?: [Item, number][];
  planned?: [Item, number][];
}

/** A session that starts now and runs for three days, unless told otherwise. */
export function addSession(
  tx: Tx,
  { lent = [], planned = [], days = 3, startAt = tx.now, ...terms }: SessionSeed = {},
): BorrowSession {
  const dueAt = daysOn(startAt, days, NEW_YORK);
  const session = unwrap(
    startSession(tx, { borrowerName: 'Harbour gala', startAt, dueAt, ...terms }),
  );
  const sessionId = session.id;
  for (const [item, qty] of planned) unwrap(plan(tx, { sessionId, itemId: item.id, qty }));
  for (const [item, qty] of lent) unwrap(lend(tx, { sessionId, itemId: item.id, qty }));
  return session;
}

function addLanterns(tx: Tx): Item {
  return tx.create('item', {
    title: 'Lantern',
    quantity: 10,
    rentalPrice: 1500,
    rentalUnit: 'day',
  });
}

/** Gives an empty session, while another has the lanterns. */
export function eightOfTenOut(tx: Tx): BorrowSession {
  addSession(tx, { borrowerName: 'Book fair', lent: [[addLanterns(tx), 8]] });
  return addSession(tx);
}

export function dueYesterday(tx: Tx): BorrowSession {
  return addSession(tx, { startAt: daysOn(tx.now, -4, NEW_YORK), lent: [[addLanterns(tx), 2]] });
}

export function twoAtFifteenADay(tx: Tx): BorrowSession {
  return addSession(tx, { isRental: true, lent: [[addLanterns(tx), 2]] });
}
