import fc from 'fast-check';
import { NOWHERE, placeTrail } from '@/core/catalogue/places';
import { getLive, listLive } from '@/core/data/catalogue';
import { createItem } from '@/core/items/save';
import { tagsOf } from '@/core/items/taxonomy';
import { ok } from '@/core/result';
import { fold, sortKey } from '@/core/text/fold';
import { createCrew } from '@/testing/crew';
import { editOn, lendOn } from '@/testing/items';
import type { ItemFilters } from '../filters';
import { searchItems, type ItemQuery } from '../search';

function warehouse() {
  const crew = createCrew();
  const phone = crew.phone();
  const unit = phone.create('location', { name: 'North unit', kind: 'unit' });
  const bay = phone.create('location', { name: 'Bay 7', kind: 'bay', parentId: unit.id });
  const box = phone.create('container', { name: 'Crate', locationId: bay.id, qrCode: 'S-1' });
  return {
    crew,
    phone,
    unit,
    bay,
    box,
    add: (title: string, fields = {}) => phone.must(createItem, { title, quantity: 5, ...fields }),
    titles: (query: ItemQuery) => searchItems(phone.db, query).map(({ title }) => title),
  };
}

describe('searching', () => {
  it.each([
    ['GUERIDON', 'Guéridon doré'],
    ['lodz', 'Łódź banner'],
    ['usbc', 'USB-C hub'],
    ['usb c', 'USB-C hub'],
    ['cloth', 'Tablecloth'],
    ['СКАТЕР', 'Скатерть белая'],
    ['τραπεζι', 'Στρογγυλό τραπέζι'],
    ['椅子', '折りたたみ椅子'],
    ['كرسي', 'كُرْسِي ذهبي'],
    ['의자', '접이식 의자'],
    ['कुर्सी', 'सफ़ेद कुर्सी'],
  ])('finds %s in %s', (text, title) => {
    const { add, titles } = warehouse();
    add(title);
    add('Napkin');
    expect(titles({ text })).toEqual([title]);
  });

  it.each(['wobbly', 'seating', 'gilt', 'north', 'bay 7', 'crate', 't-99', 'gilt north stool'])(
    'finds an item by "%s"',
    (text) => {
      const { add, titles, box } = warehouse();
      const links = { category: 'Seating', tags: ['Gilt'], containerId: box.id };
      add('Stool', { notes: 'Wobbly\nleg', qrCode: 'T-991', ...links });
      add('Vase');
      expect(titles({ text })).toEqual(['Stool']);
      expect(titles({ text: `${text} zebra` })).toEqual([]);
    },
  );

  it('puts title matches first, and the start of a word before its middle', () => {
    const { add, titles } = warehouse();
    add('Apron', { notes: 'Arm strap, red' });
    add('Bench red', { notes: 'No arms' });
    add('Food warmer red');
    add('Red armchair');
    expect(titles({ text: 'arm red' })).toEqual([
      'Red armchair',
      'Food warmer red',
      'Bench red',
      'Apron',
    ]);
  });

  it('follows a renamed place and a moved box', () => {
    const { add, titles, phone, unit, box } = warehouse();
    add('Stool', { containerId: box.id });
    expect(titles({ text: 'south' })).toEqual([]);
    editOn(phone, unit, { name: 'South unit' });
    expect(titles({ text: 'south' })).toEqual(['Stool']);
    editOn(phone, box, { locationId: null });
    expect(titles({ text: 'south' })).toEqual([]);
  });

  it('agrees with reading every item, whatever edits and keystrokes came before', () => {
    const text = fc.string({ unit: fc.constantFrom(...'abé1ж -'), maxLength: 5 });
    const step = fc.record({ pick: fc.nat(7), title: text, notes: text, tag: text, typed: text });
    const property = fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
      const { add, phone, box } = warehouse();
      const items = [add('a')];
      for (const { pick, title, notes, tag, typed } of steps) {
        const earlier = phone.db;
        const item = items[pick];
        const fields = { notes, containerId: notes.length % 2 ? box.id : null };
        if (item) editOn(phone, item, { ...fields, title: `${title}b`, deleted: tag === '' });
        else items.push(add(`a${title}`, { ...fields, tags: [`1${tag}`], category: `ж${title}` }));

        for (const db of [earlier, phone.db]) {
          for (let length = 0; length <= typed.length; length++) {
            const terms = fold(typed.slice(0, length)).split(' ');
            const expected = listLive(db, 'item').filter((one) => {
              const links = [getLive(db, 'category', one.categoryId), ...tagsOf(db, one)];
              const names = [...links, ...placeTrail(db, one)].map((link) => link?.name);
              const all = fold([one.title, one.notes, ...names].join(' '));
              return terms.every((term) => all.includes(term));
            });
            const found = searchItems(db, { text: typed.slice(0, length) });
            expect(found).toHaveLength(expected.length);
            expect(expected.filter((one) => !found.includes(one))).toEqual([]);
          }
          const keys = searchItems(db).map((one) => sortKey(one.title));
          expect(keys).toEqual([...keys].sort());
        }
      }
    });
    fc.assert(property, { seed: 3, numRuns: 40 });
  });
});

describe('filtering', () => {
  function stocked() {
    const store = warehouse();
    const { add, phone, box, bay, crew } = store;
    const chair = add('Chair', {
      category: 'Seating',
      tags: ['Gold'],
      containerId: box.id,
      parLevel: 3,
    });
    add('Bench', { category: 'Seating', condition: 'damaged', locationId: bay.id });
    add('Fuel', { expiryDate: '2027-01-18', tags: ['Gold'] });
    const tent = add('Tent', { expiryDate: '2027-01-19' });
    lendOn(phone, chair, { lend: 3, missing: 1 });
    editOn(phone, chair, { condition: 'broken' });
    lendOn(phone, tent, { lend: 5 });
    const filtered = (filters: ItemFilters, text = '') =>
      store.titles({ filters, text, now: crew.now });
    return { ...store, chair, filtered };
  }

  it('applies each filter', () => {
    const { filtered, chair, unit, box } = stocked();
    expect(filtered({ categoryIds: [chair.categoryId!] })).toEqual(['Bench', 'Chair']);
    expect(filtered({ tagIds: chair.tagIds })).toEqual(['Chair', 'Fuel']);
    expect(filtered({ conditions: ['damaged', 'missing'] })).toEqual(['Bench', 'Chair']);
    expect(filtered({ placeId: unit.id })).toEqual(['Bench', 'Chair']);
    expect(filtered({ placeId: box.id })).toEqual(['Chair']);
    expect(filtered({ placeId: NOWHERE })).toEqual(['Fuel', 'Tent']);
    expect(filtered({ whereabouts: 'out' })).toEqual(['Chair', 'Tent']);
    expect(filtered({ whereabouts: 'in' })).toEqual(['Bench', 'Chair', 'Fuel']);
    expect(filtered({ expiring: true })).toEqual(['Fuel']);
    expect(filtered({ belowPar: true })).toEqual(['Chair']);
  });

  it('combines filters with each other and with text', () => {
    const { filtered, chair, unit } = stocked();
    const filters = { tagIds: chair.tagIds, placeId: unit.id, belowPar: true };
    expect(filtered(filters, 'seat')).toEqual(['Chair']);
    expect(filtered({ ...filters, expiring: true })).toEqual([]);
  });
});

describe('sorting', () => {
  it('offers each order, and follows lends', () => {
    const { add, titles, phone } = warehouse();
    const ten = add('Table 10', { quantity: 30 });
    add('Table 9', { quantity: 4, expiryDate: '2028-01-01' });
    add('arch', { quantity: 12 });
    editOn(phone, ten, { notes: 'Oak' });
    expect(titles({})).toEqual(['arch', 'Table 9', 'Table 10']);
    expect(titles({ sort: 'newest' })).toEqual(['arch', 'Table 9', 'Table 10']);
    expect(titles({ sort: 'changed' })).toEqual(['Table 10', 'arch', 'Table 9']);
    expect(titles({ sort: 'most' })).toEqual(['Table 10', 'arch', 'Table 9']);
    expect(titles({ sort: 'expiry' })).toEqual(['Table 9', 'arch', 'Table 10']);
    expect(titles({ sort: 'fewest' })).toEqual(['Table 9', 'arch', 'Table 10']);
    lendOn(phone, ten, { lend: 29 });
    expect(titles({ sort: 'fewest' })).toEqual(['Table 10', 'Table 9', 'arch']);
  });

  it('takes in a large import, and leaves a list already handed out alone', () => {
    const { add, titles, phone } = warehouse();
    add('Peg 150 spare');
    const before = searchItems(phone.db);
    const pegs = Array.from({ length: 300 }, (_, at) => ({
      title: `Peg ${300 - at}`,
      quantity: 1,
    }));
    phone.must((tx) => ok(pegs.map((peg) => tx.create('item', peg))), undefined);
    expect(titles({}).slice(149, 152)).toEqual(['Peg 150', 'Peg 150 spare', 'Peg 151']);
    expect(before).toHaveLength(1);
  });
});
