import { setCondition } from '@/core/catalogue/condition';
import { listLive } from '@/core/data/catalogue';
import { faultsOf } from '@/core/items/faults';
import { ok } from '@/core/result';
import { countStock } from '@/core/stock/stock';
import { editOn } from '@/testing/items';
import { historyOf } from '../itemHistory';
import { lend, lendContainer } from '../lend';
import { closeSession } from '../lifecycle';
import { cautionsFor, scanInto, tallyOf } from '../scan';
import { recover, returnAll, returnContainer, takeBack } from '../takeBack';
import { timelineOf } from '../timeline';
import { undoEntries } from '../undo';
import { itemOn, openDepot, refusal, rentChairs, stockOn } from './depot';

describe('lending and returning', () => {
  test('a partial return is available at once', () => {
    const { ana, chair, chairs } = rentChairs(180);
    ana.must(takeBack, { ...chairs, units: { ok: 150 } });
    expect(stockOn(ana, chair)).toMatchObject({ out: 30, available: 170 });
  });

  test('more than is available, or nothing at all, is refused', () => {
    const { ana, chairs } = rentChairs(198);
    expect(ana.run(lend, { ...chairs, qty: 3 })).toEqual(refusal('notAvailable', { available: 2 }));
    expect(ana.run(lend, { ...chairs, qty: 0 })).toEqual(refusal('noUnits'));
    expect(ana.run(takeBack, { ...chairs, units: { ok: 5, missing: -1 } })).toEqual(
      refusal('noUnits'),
    );
  });

  test('a scan and a typed 154 make one return, and 27 more are refused, naming 26', () => {
    const { ana, session, chairs } = rentChairs(180);
    const replaces = ana.must(takeBack, { ...chairs, units: { ok: 1 } });
    ana.must(takeBack, { ...chairs, units: { ok: 154 }, replaces });
    expect(timelineOf(ana.db, session).map(({ entries }) => entries)).toMatchObject([
      [{ kind: 'return', qty: 154 }],
      [{ kind: 'lend', qty: 180 }],
    ]);
    expect(ana.run(takeBack, { ...chairs, units: { ok: 27 } })).toEqual(
      refusal('notOut', { out: 26 }),
    );
  });

  test('a typed quantity that is refused leaves the scan as it was', () => {
    const { ana, chair, chairs } = rentChairs(190);
    const replaces = [ana.must(lend, { ...chairs, qty: 1 })];
    expect(ana.run(lend, { ...chairs, qty: 11, replaces })).toEqual(
      refusal('notAvailable', { available: 10 }),
    );
    expect(stockOn(ana, chair).out).toBe(191);
  });

  test('a kit goes as a group, names what is short, and is not lent twice by a second scan', () => {
    const { ana, kit, pole, clamp, start } = openDepot();
    start({ lent: [[pole, 1]] });
    const arch = { sessionId: start().sessionId, containerId: kit.id };
    const short = [{ item: { title: 'Pole' }, qty: 1 }];
    expect(ana.must(lendContainer, arch)).toMatchObject({
      movements: [{ qty: 12 }, { qty: 2 }, { qty: 3 }],
      short,
    });
    expect(ana.must(lendContainer, arch).movements).toEqual([]);

    editOn(ana, clamp, { containerId: null });
    expect(ana.must(returnContainer, arch)).toMatchObject({ short });
    expect(stockOn(ana, clamp).out).toBe(0);
  });

  test('flagged and expired stock warns, and what is left after a counted loss does not', () => {
    const { crew, ana, chair, pole, chairs } = rentChairs(10);
    ana.must(takeBack, { ...chairs, units: { missing: 2 } });
    ana.must(setCondition, { itemId: pole.id, condition: 'broken' });
    editOn(ana, pole, { expiryDate: '2026-10-29' });
    expect(cautionsFor(ana.db, itemOn(ana, chair), crew.now)).toEqual([]);
    expect(cautionsFor(ana.db, itemOn(ana, pole), crew.now)).toEqual(['broken', 'expired']);
  });
});

describe('losses', () => {
  test('broken and missing units leave the stock, damaged ones stay, and each is an event', () => {
    const { ana, chair, chairs } = rentChairs(20);
    ana.must(takeBack, { ...chairs, units: { ok: 11, damaged: 3, broken: 4, missing: 2 } });
    expect(stockOn(ana, chair)).toMatchObject({
      quantity: 194,
      available: 194,
      missing: 2,
      broken: 4,
    });
    expect(itemOn(ana, chair).condition).toBe('missing');
    expect(
      listLive(ana.db, 'conditionEvent')
        .map(({ to }) => to)
        .sort(),
    ).toEqual(['broken', 'damaged', 'missing']);
  });

  test('found and repaired units come back after the session has closed', () => {
    const { ana, chair, sessionId, chairs } = rentChairs(6);
    ana.must(takeBack, { ...chairs, units: { broken: 4, missing: 2 } });
    ana.must(closeSession, { sessionId });
    const [broken, missing] = historyOf(ana.db, chair.id).losses;
    expect(ana.run(recover, { lossId: missing.id, qty: 3 })).toEqual(
      refusal('notLost', { lost: 2 }),
    );
    ana.must(recover, { lossId: missing.id, qty: 2 });
    expect(itemOn(ana, chair).condition).toBe('broken');
    ana.must(recover, { lossId: broken.id, qty: 4 });
    expect(itemOn(ana, chair).condition).toBe('ok');
    expect(stockOn(ana, chair).available).toBe(200);
    expect(historyOf(ana.db, chair.id)).toMatchObject({ current: [], past: [{}], losses: [] });
  });

  test('what was written off by setting OK is no part of the next fault', () => {
    const { ana, chair, chairs } = rentChairs(180);
    const faults = () => faultsOf(ana.db, itemOn(ana, chair));
    ana.must(takeBack, { ...chairs, units: { missing: 30 } });
    ana.must(setCondition, { itemId: chair.id, condition: 'ok' });
    const [loss] = ana.must(takeBack, { ...chairs, units: { missing: 1 } });
    expect(faults()).toEqual([{ condition: 'missing', units: 1 }]);
    const found = ana.must(recover, { lossId: loss.id, qty: 1 });
    expect(faults()).toEqual([]);
    ana.must(undoEntries, { entries: [found] });
    expect(faults()).toEqual([{ condition: 'missing', units: 1 }]);
    expect(stockOn(ana, chair).quantity).toBe(169);
  });

  test('a kit is short of a lost part until that is written off', () => {
    const { ana, kit, clamp, start } = openDepot();
    const { sessionId } = start({ lent: [[clamp, 1]] });
    ana.must(takeBack, { sessionId, itemId: clamp.id, units: { missing: 1 } });
    const arch = { sessionId, containerId: kit.id };
    expect(ana.must(lendContainer, arch).short).toMatchObject([{ qty: 1 }]);
    ana.must(returnAll, { sessionId });
    ana.must(setCondition, { itemId: clamp.id, condition: 'ok' });
    expect(ana.must(lendContainer, arch).short).toEqual([]);
  });

  test('a loss that the counting phone had not heard of still comes off', () => {
    const { crew, ana, ben, chair, chairs } = rentChairs(180);
    ben.must(takeBack, { ...chairs, units: { missing: 2 } });
    ana.must((tx) => ok(countStock(tx, chair.id, 210)), undefined);
    crew.syncAll();
    expect(stockOn(ben, chair).quantity).toBe(208);
  });
});

describe('undo', () => {
  test('two offline phones undoing one lend undo it once', () => {
    const { crew, ana, ben, chair, chairs } = rentChairs(50);
    const entries = [ana.must(lend, { ...chairs, qty: 30 })];
    crew.syncAll();
    for (const phone of [ana, ben]) phone.must(undoEntries, { entries });
    crew.syncAll();
    for (const phone of [ana, ben]) expect(stockOn(phone, chair).out).toBe(50);
  });

  test('undoing a split return restores the stock and the condition', () => {
    const { ana, chair, chairs } = rentChairs(10);
    const entries = ana.must(takeBack, { ...chairs, units: { damaged: 1, missing: 2 } });
    ana.must(undoEntries, { entries });
    expect(stockOn(ana, chair)).toMatchObject({ quantity: 200, out: 10 });
    expect(itemOn(ana, chair).condition).toBe('ok');
  });

  test('a return whose units have been lent again cannot be undone', () => {
    const { ana, chair, sessionId, start } = rentChairs(150);
    const { movements } = ana.must(returnAll, { sessionId });
    start({ lent: [[chair, 100]] });
    expect(ana.run(undoEntries, { entries: movements })).toEqual(refusal('lentAgain'));
  });

  test('a return cannot be retyped as fewer than have been lent again', () => {
    const { ana, chair, chairs, start } = rentChairs(200);
    const replaces = ana.must(takeBack, { ...chairs, units: { ok: 200 } });
    start({ lent: [[chair, 150]] });
    const retype = (units) => ana.run(takeBack, { ...chairs, units, replaces });
    expect(retype({ ok: 149 })).toEqual(refusal('lentAgain'));
    expect(retype({ ok: 150 }).ok).toBe(true);
  });

  test('a lend whose units are back cannot be undone', () => {
    const { ana, session, sessionId } = rentChairs(10);
    const [lent] = timelineOf(ana.db, session);
    ana.must(returnAll, { sessionId });
    expect(ana.run(undoEntries, lent)).toEqual(refusal('alreadyReturned'));
  });
});

describe('a run of scans', () => {
  test('adds up on one row, apart from typed quantities, and Undo takes the last scan', () => {
    const { ana, chair, kit, start } = openDepot();
    const { session, sessionId, chairs } = start();
    const scan = (scanned) => ({
      ...ana.must(scanInto, { sessionId, mode: 'lend', scanned }),
      single: scanned.type === 'item',
    });
    const steps = [
      { movements: [ana.must(lend, { ...chairs, qty: 50 })] },
      scan(kit),
      scan(chair),
      scan(chair),
      scan(chair),
    ];
    const tally = () => tallyOf(ana.db, sessionId, steps);
    expect(tally().rows.map(({ item, qty }) => `${qty} ${item.title}`)).toEqual([
      '3 Chair',
      '12 Clamp',
      '2 Drape',
      '4 Pole',
      '50 Chair',
    ]);

    ana.must(undoEntries, { entries: tally().latest });
    expect(tally().units).toBe(70);
    expect(
      timelineOf(ana.db, session).map(({ entries, undo }) => [entries.length, !!undo]),
    ).toEqual([
      [1, true],
      [2, false],
      [3, false],
      [1, false],
    ]);
  });
});
