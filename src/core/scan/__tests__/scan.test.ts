import { createCrew } from '@/testing/crew';
import { getLive } from '../../data/catalogue';
import { ok } from '../../result';
import { putAway, undoPutAway } from '../putAway';
import { TICK_MS, watchSightings } from '../sightings';

/** The scans made by a camera that sees each set of codes for so many seconds. */
function scansOf(...views: [codes: string[], seconds: number][]) {
  const sightings = watchSightings();
  return views.flatMap(([codes, seconds]) =>
    Array.from({ length: (seconds * 1000) / TICK_MS }).flatMap(() => {
      sightings.tick();
      return [...codes, ...codes].filter(sightings.isNew);
    }),
  );
}

describe('the camera', () => {
  test('resting on one label for three seconds makes one scan', () => {
    expect(scansOf([['A'], 3])).toEqual(['A']);
  });

  test('losing focus for a moment makes no second scan', () => {
    expect(scansOf([['A'], 1], [[], 1], [['A'], 1])).toEqual(['A']);
  });

  test('scans a label again that was taken away and brought back', () => {
    expect(scansOf([['A'], 1], [[], 2], [['A'], 1])).toEqual(['A', 'A']);
  });

  test('scans two labels in one view once each', () => {
    expect(scansOf([['A', 'B'], 3])).toEqual(['A', 'B']);
  });
});

describe('putting away', () => {
  function warehouse() {
    const crew = createCrew();
    const phone = crew.phone();
    const barn = phone.create('location', { name: 'Barn', kind: 'unit' });
    const box = phone.create('container', { name: 'Box' });
    const thing = phone.create('item', { title: 'Vase', quantity: 1, locationId: barn.id });
    return { crew, phone, barn, box, thing, vase: () => getLive(phone.db, 'item', thing.id) };
  }

  test('outranks an earlier move that this phone had not heard of', () => {
    const { crew, phone, barn, box, thing, vase } = warehouse();
    crew.syncAll();
    crew.phone().must(putAway, { thing, target: box });
    phone.must(putAway, { thing, target: barn });
    crew.syncAll();
    expect(vase()).toMatchObject({ locationId: barn.id, containerId: null });
  });

  test('is not undone once the thing has moved on', () => {
    const { phone, barn, box, thing } = warehouse();
    const first = phone.must(putAway, { thing, target: box });
    phone.must(putAway, { thing, target: barn });
    expect(phone.run(undoPutAway, first)).toEqual({ ok: false, failure: { kind: 'movedSince' } });
  });

  test('is undone to no place when the old place has been deleted', () => {
    const { phone, barn, box, thing, vase } = warehouse();
    const move = phone.must(putAway, { thing, target: box });
    phone.must((tx) => ok(tx.remove('location', barn.id)), undefined);
    phone.must(undoPutAway, move);
    expect(vase()).toMatchObject({ locationId: null, containerId: null });
  });
});
