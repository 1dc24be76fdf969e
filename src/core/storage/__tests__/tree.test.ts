import fc from 'fast-check';
import { itemsIn, NOWHERE, placeTrail, type Place } from '@/core/catalogue/places';
import { listLive, type Catalogue } from '@/core/data/catalogue';
import { derivedId } from '@/core/ids';
import { ok } from '@/core/result';
import { searchPlaces } from '@/core/search/search';
import { createCrew, type Phone } from '@/testing/crew';
import { countsIn } from '../counts';
import { kindsInside } from '../hierarchy';
import { ensurePlace } from '../paths';
import { addPlace, deletePlace, movePlace } from '../places';
import { loosePlaces, proposeName, placesIn, treeRows, unitsOf } from '../tree';

const ensure = (phone: Phone, path: string, container?: string) =>
  phone.must((tx) => ok(ensurePlace(tx, { path: path.split('/'), container })), undefined);
const names = (places: readonly Place[]) => places.map(({ name }) => name);

describe('places by path', () => {
  it('makes what is missing once, whatever the case and spacing', () => {
    const phone = createCrew().phone();
    const first = ensure(phone, 'Warehouse/Bay 1/Floor zone', 'Crate');
    expect(ensure(phone, ' WAREHOUSE //bay  1/floor zone', 'crate')).toEqual(first);
    const kinds = placeTrail(phone.db, first).map(({ kind }) => kind);
    expect(kinds).toEqual(['unit', 'bay', 'zone', 'box']);
    expect(listLive(phone.db, 'location')).toHaveLength(3);
  });

  it('keeps levels below the third in the name of the shelf', () => {
    const phone = createCrew().phone();
    const placement = ensure(phone, 'Barn/Loft/Rack/Top/Left');
    expect(names(placeTrail(phone.db, placement))).toEqual(['Barn', 'Loft', 'Rack – Top – Left']);
  });
});

describe('the tree', () => {
  it('lists open branches in counting order, locations before containers', () => {
    const phone = createCrew().phone();
    ensure(phone, 'Barn/Bay 10/Top');
    ensure(phone, 'Barn/Bay 2');
    ensure(phone, 'Barn', 'Arch');
    const units = unitsOf(phone.db);
    const rows = treeRows(phone.db, units, new Set([units[0]!.id]));
    expect(rows.map(({ place, depth, state }) => [place.name, depth, state])).toEqual([
      ['Barn', 0, 'open'],
      ['Bay 2', 1, 'leaf'],
      ['Bay 10', 1, 'closed'],
      ['Arch', 1, 'leaf'],
    ]);
  });

  it('reaches places whose parent is unknown, missing or part of a loop', () => {
    const phone = createCrew().phone();
    const parentId = derivedId('not pulled yet');
    phone.create('location', { name: 'Orphan', kind: 'shelf', parentId });
    phone.create('container', { name: 'Crate' });
    const a = phone.create('location', { name: 'A', kind: 'bay' });
    const b = phone.create('location', { name: 'B', kind: 'bay', parentId: a.id });
    phone.must((tx) => ok(tx.edit('location', a.id, { parentId: b.id })), undefined);
    phone.create('item', { title: 'Vase', quantity: 1, locationId: a.id });
    expect(names(loosePlaces(phone.db))).toEqual(['A', 'B', 'Orphan', 'Crate']);
    expect(countsIn(phone.db, a.id).item).toBe(1);
  });

  it('finds places by name, by words of their path and by code', () => {
    const phone = createCrew().phone();
    ensure(phone, 'Dépôt/Linen/Top');
    const inVan = ensure(phone, 'Van/Left/Top');
    expect(names(searchPlaces(phone.db, 'DEPOT', 9))).toEqual(['Dépôt']);
    expect(searchPlaces(phone.db, 'top', 9)).toHaveLength(2);
    const top = placeTrail(phone.db, inVan).pop()!;
    expect(searchPlaces(phone.db, 'van top', 9)).toEqual([top]);
    expect(searchPlaces(phone.db, top.qrCode!.toLowerCase(), 9)).toEqual([top]);
  });
});

describe('counts', () => {
  const recount = (db: Catalogue, place: Place): string[] => [
    ...itemsIn(db, place.id).map(() => 'item'),
    ...placesIn(db, place).flatMap((child) => [child.kind, ...recount(db, child)]),
  ];

  it('match a recount after any adding, moving and deleting, for old versions too', () => {
    const step = fc.tuple(fc.nat(5), fc.nat(), fc.nat());
    fc.assert(
      fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
        const phone = createCrew().phone();
        const placesOf = (db: Catalogue) => [
          ...listLive(db, 'location'),
          ...listLive(db, 'container'),
        ];
        const check = (db: Catalogue) => {
          for (const place of placesOf(db)) {
            const kinds = Object.entries(countsIn(db, place.id)).flatMap(([kind, count]) =>
              Array(count).fill(kind),
            );
            expect(kinds.sort()).toEqual(recount(db, place).sort());
          }
          expect(countsIn(db, NOWHERE).item).toBe(itemsIn(db, NOWHERE).length);
        };
        const versions = steps.map(([action, a, b], index) => {
          const places = [null, ...placesOf(phone.db)];
          const place = places[a % places.length] ?? null;
          const where = { [`${place?.type ?? 'location'}Id`]: place?.id ?? null };
          const kinds = kindsInside(place);
          const kind = kinds[b % kinds.length];
          const items = listLive(phone.db, 'item');
          const item = items[b % items.length];
          if (action < 2 && kind) {
            phone.must(addPlace, { name: `Place ${index}`, kind, parentId: place?.id });
          } else if (action === 2 && place) {
            phone.run(movePlace, { place, parentId: places[b % places.length]?.id ?? null });
          } else if (action === 3 && place) {
            phone.run(deletePlace, place);
          } else if (action === 4 && item) {
            phone.must((tx) => ok(tx.edit('item', item.id, { ...where, deleted: a % 4 === 0 })), 0);
          } else {
            phone.create('item', { title: 'Vase', quantity: 1, ...where });
          }
          check(phone.db);
          return phone.db;
        });
        check(versions[10]!);
        check(phone.db);
      }),
      { seed: 7, numRuns: 30 },
    );
  });
});

describe('a new place', () => {
  it('is offered the next name in the series of its kind', () => {
    const phone = createCrew().phone();
    const unit = phone.create('location', { name: 'Warehouse', kind: 'unit' });
    for (const name of ['Bay 9', 'Bay 10', 'Loading dock']) {
      phone.create('location', { name, kind: 'bay', parentId: unit.id });
    }
    expect(proposeName(phone.db, unit, 'bay')).toBe('Bay 11');
    expect(proposeName(phone.db, unit, 'box')).toBe('');
    expect(proposeName(phone.db, null, 'unit')).toBe('');
  });
});

describe('searching among namesakes', () => {
  it('puts first the place whose path has each word in full, however many others match', () => {
    const phone = createCrew().phone();
    for (const path of ['Bay 177/Shelf B', 'Bay 77/Shelf A', 'Bay 77/Shelf B', 'Bay 770/Shelf B']) {
      ensure(phone, `Depot/${path}`);
    }
    expect(searchPlaces(phone.db, 'bay 77 shelf b', 1)).toMatchObject([
      { id: ensure(phone, 'Depot/Bay 77/Shelf B').locationId },
    ]);
  });
});
