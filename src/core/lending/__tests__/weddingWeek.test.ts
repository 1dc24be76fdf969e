import { wallTime } from '@/testing/lending';
import { allFlags } from '../attention';
import { extend, proposedFee } from '../extend';
import { lendContainer } from '../lend';
import { closeSession } from '../lifecycle';
import { totalsOf } from '../lines';
import { addPayment, applyDeposit } from '../money';
import { acceptProposals, proposalsFor } from '../proposals';
import { isClosed } from '../sessions';
import { returnAll, returnContainer, takeBack } from '../takeBack';
import { billOn, rentChairs, stockOn } from './depot';

test('the wedding week ends with the same counts and the same bill on both phones', () => {
  const { crew, ana, ben, chair, clamp, kit, session, sessionId, chairs } = rentChairs(180);
  expect(session.dueAt).toBe(wallTime('2026-11-02 10:00'));
  ana.must(lendContainer, { sessionId, containerId: kit.id });
  ana.must(addPayment, { sessionId, kind: 'deposit', amount: 500_00 });
  ana.must(addPayment, { sessionId, kind: 'payment', amount: 1000_00 });
  crew.syncAll();

  crew.now = wallTime('2026-11-02 09:00');
  ana.must(takeBack, { ...chairs, units: { ok: 100 } });
  ben.must(takeBack, { ...chairs, units: { ok: 50, broken: 4, missing: 2 } });
  const { movements } = ben.must(returnContainer, { sessionId, containerId: kit.id });
  const replaces = movements.filter(({ itemId }) => itemId === clamp.id);
  ben.must(takeBack, { sessionId, itemId: clamp.id, units: { ok: 11, missing: 1 }, replaces });
  crew.syncAll();
  for (const phone of [ana, ben]) {
    expect(totalsOf(phone.db, sessionId).stillOut).toBe(24);
    expect(allFlags(phone.db)).toEqual([]);
  }

  const newDue = wallTime('2026-11-04 10:00');
  expect(proposedFee(ana.db, session, newDue)).toBe(216_00);
  ana.must(extend, { sessionId, newDue, fee: 241_00 });

  crew.now = wallTime('2026-11-04 09:30');
  ana.must(returnAll, { sessionId });
  const proposals = proposalsFor(ana.db, session, crew.now);
  expect(proposals.map(({ amount }) => amount)).toEqual([180_00, 90_00, 6_00]);
  ana.must(acceptProposals, { sessionId, proposals });
  ana.must(applyDeposit, { sessionId });
  ana.must(closeSession, { sessionId });
  crew.syncAll();

  for (const phone of [ana, ben]) {
    expect(billOn(phone, session)).toMatchObject({
      days: 3,
      rentalTotal: 2801_00,
      balance: 1577_00,
    });
    expect(stockOn(phone, chair).available).toBe(194);
    expect(stockOn(phone, clamp).available).toBe(11);
    expect(isClosed(phone.db, sessionId)).toBe(true);
  }
});
