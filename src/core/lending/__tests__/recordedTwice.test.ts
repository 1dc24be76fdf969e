import { seededRandom } from '@/testing/random';
import { allFlags } from '../attention';
import { lend } from '../lend';
import { acceptProposals, proposalsFor } from '../proposals';
import { settleFlag } from '../remedies';
import { takeBack } from '../takeBack';
import { billOn, openDepot, stockOn } from './depot';

test.each(Array.from({ length: 40 }, (_, seed) => seed))(
  'a job that every crew recorded in its own steps is counted and billed once (seed %i)',
  (seed) => {
    const { int, pick, chance } = seededRandom(seed);
    const { crew, ana, ben, chair, start } = openDepot();
    const harm = chance(0.5) ? 'broken' : 'missing';
    const units = chance(0.5) ? 12 : 120;
    const { session, sessionId, chairs } = start({ isRental: true, planned: [[chair, units]] });
    const phones = chance(0.5) ? [ana, ben] : [ana, ben, crew.phone()];
    function eachInSteps(total, record) {
      let crews = phones.map((phone) => ({ phone, left: total }));
      for (; crews.length > 0; crews = crews.filter(({ left }) => left > 0)) {
        const next = pick(crews);
        const qty = 1 + int(next.left);
        record(next.phone, qty);
        next.left -= qty;
      }
    }
    function settle() {
      crew.syncAll();
      for (let flags; (flags = allFlags(ana.db)).length > 0;) {
        ana.must(settleFlag, { key: flags[0].key, verdict: 'mistake' });
      }
      crew.syncAll();
    }

    eachInSteps(units, (phone, qty) => phone.must(lend, { ...chairs, qty }));
    if (chance(0.5)) settle();
    eachInSteps(units - 3, (phone, ok) => phone.must(takeBack, { ...chairs, units: { ok } }));
    eachInSteps(3, (phone, qty) => phone.must(takeBack, { ...chairs, units: { [harm]: qty } }));
    for (const phone of phones) {
      const proposals = proposalsFor(phone.db, session, crew.now);
      if (chance(0.5)) phone.must(acceptProposals, { sessionId, proposals });
    }
    settle();
    ana.must(acceptProposals, { sessionId, proposals: proposalsFor(ana.db, session, crew.now) });
    expect(stockOn(ana, chair)).toMatchObject({ quantity: 197, out: 0 });
    expect(billOn(ana, session).balance).toBe(units * 3 * 4_50 + 3 * 45_00);
  },
);
