/** Six weeks of work, done through the same commands as the app. Every venue is made up. */
import { setCondition } from '@/core/catalogue/condition';
import type { Catalogue } from '@/core/data/catalogue';
import type { Command } from '@/core/data/transaction';
import { billOf } from '@/core/lending/bill';
import { extend, proposedFee } from '@/core/lending/extend';
import { lend, lendContainer, plan } from '@/core/lending/lend';
import { closeSession, startSession } from '@/core/lending/lifecycle';
import { addCharge, addPayment, applyDeposit, refundDeposit } from '@/core/lending/money';
import { acceptProposals, proposalsFor } from '@/core/lending/proposals';
import { returnAll, takeBack, type ReturnSplit } from '@/core/lending/takeBack';
import { savePackingList } from '@/core/packing/lists';
import { addPackingRows, setPacked } from '@/core/packing/rows';
import type { BorrowSession } from '@/core/records/registry';
import type { Stock } from './stock';

interface Desk {
  run<Input, Value, Failure>(command: Command<Input, Value, Failure>, input: Input): Value;
  db(): Catalogue;
  /** An hour of a day, which is counted from today. */
  at(day: number, hour: number): number;
  /** Sets the clock that the next commands see. */
  travelTo(instant: number): void;
}

/** Units, by the `key` column of stock.csv. */
type Order = Record<string, number>;

export function playEvents({ run, db, at, travelTo }: Desk, stock: Stock): void {
  const linesOf = (order: Order): { itemId: string; qty: number }[] =>
    Object.entries(order).map(([key, qty]) => ({ itemId: stock(key).id, qty }));

  function open(
    borrowerName: string,
    contactNote: string,
    [from, to]: [number, number],
    isRental = true,
  ): BorrowSession {
    return run(startSession, {
      borrowerName,
      contactNote,
      isRental,
      startAt: at(from, 10),
      dueAt: at(to, 10),
    });
  }

  function send({ id: sessionId, startAt }: BorrowSession, order: Order): void {
    travelTo(startAt);
    for (const line of linesOf(order)) run(lend, { sessionId, ...line });
  }

  function bringBack({ id }: BorrowSession, key: string, units: ReturnSplit, note?: string): void {
    run(takeBack, { sessionId: id, itemId: stock(key).id, units, note });
  }

  function receive({ id }: BorrowSession, kind: 'payment' | 'deposit', amount: number): void {
    run(addPayment, { sessionId: id, kind, amount });
  }

  function settle(session: BorrowSession): void {
    receive(session, 'payment', billOf(db(), session).balance);
    run(closeSession, { sessionId: session.id });
  }

  function pack(name: string, eventLabel: string, order: Order, packed: number): void {
    const listId = run(savePackingList, { name, eventLabel }).id;
    const items = linesOf(order).map(({ itemId, qty }) => ({ itemId, qtyNeeded: qty }));
    const rows = run(addPackingRows, { listId, items });
    for (const { id } of rows.slice(0, packed)) run(setPacked, { rowId: id, packed: true });
  }

  function returnedClean(): void {
    const gala = open('Quillhaven Museum gala', 'gala@example.com', [-41, -39]);
    send(gala, { blackChair: 120, roundTable: 15, navyCloth: 15, wineGlass: 140, uplight: 24 });
    receive(gala, 'deposit', 400_00);
    run(addCharge, { sessionId: gala.id, kind: 'discount', amount: 250_00, note: 'Charity rate' });
    travelTo(at(-39, 9));
    run(returnAll, { sessionId: gala.id });
    run(refundDeposit, { sessionId: gala.id });
    settle(gala);
  }

  function returnedWithLosses(): void {
    const wedding = open('Larkmere Hall wedding', 'larkmere@example.com', [-20, -17]);
    const sessionId = wedding.id;
    send(wedding, { chiavari: 180, ivoryCloth: 23, ivoryNapkin: 190, charger: 180, flute: 200 });
    receive(wedding, 'deposit', 500_00);
    receive(wedding, 'payment', 1000_00);
    travelTo(at(-17, 9));
    bringBack(wedding, 'flute', { ok: 194, broken: 6 }, 'A rack tipped over at the bar');
    bringBack(wedding, 'ivoryNapkin', { ok: 186, missing: 4 });
    run(returnAll, { sessionId });
    run(acceptProposals, { sessionId, proposals: proposalsFor(db(), wedding, at(-17, 9)) });
    run(applyDeposit, { sessionId });
    settle(wedding);
    run(setCondition, { itemId: stock('rustChair').id, condition: 'damaged' });
  }

  function overdue(): void {
    const party = open(
      'Tidewick Boathouse party',
      'boathouse@example.com\nCollect from the side gate.',
      [-5, -2],
    );
    send(party, { cocktailTable: 10, stool: 16, heater: 6, festoon: 12, bar: 1 });
    receive(party, 'deposit', 300_00);
    receive(party, 'payment', 1000_00);
    travelTo(at(-2, 9));
    bringBack(party, 'cocktailTable', { ok: 10 });
    bringBack(party, 'stool', { ok: 15, damaged: 1 }, 'Dented footrest');
    bringBack(party, 'bar', { ok: 1 });
    bringBack(party, 'heater', { ok: 2 });
  }

  function extended(): void {
    const wedding = open(
      'Foxhollow Barn wedding',
      'foxhollow@example.com\nVans use the farm track.',
      [-1, 1],
    );
    const sessionId = wedding.id;
    send(wedding, {
      crossBack: 140,
      farmTable: 16,
      runner: 16,
      sageNapkin: 150,
      rattanCharger: 140,
      goblet: 140,
      lantern: 20,
    });
    run(lendContainer, { sessionId, containerId: stock('pole').containerId! });
    receive(wedding, 'deposit', 750_00);
    receive(wedding, 'payment', 2500_00);
    travelTo(at(-1, 16));
    const newDue = at(2, 10);
    run(extend, { sessionId, newDue, fee: proposedFee(db(), wedding, newDue) / 2 });
  }

  function lentFree(): void {
    const shoot = open('Brochure photo shoot', 'studio@example.com', [-1, 4], false);
    send(shoot, { sofa: 1, armchair: 2, rug: 2, candelabra: 4, neon: 1 });
  }

  function booked(): void {
    const wedding = open('Marrowby Vineyard wedding', 'vineyard@example.com', [9, 11]);
    const ceremony = {
      gardenChair: 160,
      moonGate: 1,
      lantern: 12,
      easel: 1,
      speaker: 2,
      microphone: 2,
      mixer: 1,
    };
    const reception = {
      tent: 1,
      chiavari: 160,
      roundTable: 20,
      whiteCloth: 20,
      plate: 170,
      fork: 170,
      knife: 170,
      chandelier: 3,
      danceFloor: 36,
      generator: 2,
    };
    travelTo(at(-1, 17));
    for (const line of linesOf({ ...ceremony, ...reception }))
      run(plan, { sessionId: wedding.id, ...line });
    receive(wedding, 'deposit', 1500_00);
    pack('Ceremony van', wedding.borrowerName, ceremony, 4);
    pack('Reception truck', wedding.borrowerName, reception, 0);
    pack('Crew essentials', 'Every event', { tape: 2, firstAid: 1, cord: 6 }, 3);
  }

  for (const play of [returnedClean, returnedWithLosses, overdue, lentFree, extended, booked])
    play();
}
