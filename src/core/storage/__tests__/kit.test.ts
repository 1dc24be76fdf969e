import { createCrew } from '@/testing/crew';
import { setCondition } from '../../catalogue/condition';
import { lend } from '../../lending/lend';
import { startSession } from '../../lending/lifecycle';
import { takeBack } from '../../lending/takeBack';
import { kitGaps } from '../kit';

function archKit() {
  const phone = createCrew().phone();
  const { id: containerId } = phone.create('container', { name: 'Arch', kind: 'structureKit' });
  const { id: itemId } = phone.create('item', { title: 'Clamp', quantity: 12, containerId });
  const lendClamps = (borrowerName: string, qty: number) => {
    const { id } = phone.must(startSession, {
      borrowerName,
      startAt: 1,
      dueAt: 2,
      isRental: false,
    });
    phone.must(lend, { sessionId: id, itemId, qty });
    return id;
  };
  const gaps = () =>
    kitGaps(phone.db, containerId).map(({ item, out, borrowers }) => [item.title, out, borrowers]);
  return { phone, containerId, itemId, lendClamps, gaps };
}

describe('a kit', () => {
  it('is complete with a damaged part, but not with a broken one or one that has run out', () => {
    const { phone, containerId, gaps } = archKit();
    phone.create('item', { title: 'Drape', quantity: 2, containerId, condition: 'damaged' });
    expect(gaps()).toEqual([]);
    phone.create('item', { title: 'Pole', quantity: 4, containerId, condition: 'broken' });
    phone.create('item', { title: 'Pin', quantity: 0, containerId });
    expect(gaps()).toEqual([
      ['Pin', 0, []],
      ['Pole', 0, []],
    ]);
  });

  it('names only the borrowers who still have a part', () => {
    const { phone, itemId, lendClamps, gaps } = archKit();
    lendClamps('Amara', 5);
    phone.must(takeBack, { sessionId: lendClamps('Jon', 2), itemId, units: { ok: 2 } });
    expect(gaps()).toEqual([['Clamp', 5, ['Amara']]]);
  });

  it('lacks a lost part until the loss is written off', () => {
    const { phone, itemId, lendClamps, gaps } = archKit();
    phone.must(takeBack, { sessionId: lendClamps('Amara', 1), itemId, units: { missing: 1 } });
    expect(gaps()).toEqual([['Clamp', 0, []]]);
    phone.must(setCondition, { itemId, condition: 'ok' });
    expect(gaps()).toEqual([]);
  });
});
