import { findByCode } from '@/core/catalogue/codes';
import { placeTrail } from '@/core/catalogue/places';
import { getLive, listLive } from '@/core/data/catalogue';
import { createCrew } from '@/testing/crew';
import { addContainer, updateContainer } from '../containers';
import { addPlace, deletePlace, movePlace, renamePlace, restorePlace } from '../places';

function warehouse() {
  const crew = createCrew();
  const phone = crew.phone();
  const unit = phone.must(addPlace, { name: 'Warehouse', kind: 'unit' });
  const bay = phone.must(addPlace, { name: 'Bay 1', kind: 'bay', parentId: unit.id });
  phone.sync();
  return { crew, phone, unit, bay };
}

const refusal = (kind: string) => ({ ok: false, failure: { kind } });

describe('adding a place', () => {
  it('keeps units at the top, bays in units, and shelves and zones in bays', () => {
    const { phone, unit, bay } = warehouse();
    const allowed = (parentId: string | null) =>
      (['unit', 'bay', 'shelf', 'zone', 'box'] as const).filter(
        (kind) => phone.run(addPlace, { name: `New ${kind}`, kind, parentId }).ok,
      );
    expect(allowed(null)).toEqual(['unit', 'box']);
    expect(allowed(unit.id)).toEqual(['bay', 'box']);
    expect(allowed(bay.id)).toEqual(['shelf', 'zone', 'box']);
  });

  it.each([
    ['   ', 'nameMissing'],
    ['x'.repeat(121), 'nameTooLong'],
    [' bay   1', 'nameTaken'],
  ])('refuses the name "%s"', (name, kind) => {
    const { phone, unit } = warehouse();
    const result = phone.run(addPlace, { name, kind: 'bay', parentId: unit.id });
    expect(result).toMatchObject(refusal(kind));
  });

  it('ends with one bay, which both labels open, when two offline crews add the same one', () => {
    const { crew, phone, unit } = warehouse();
    const other = crew.phone('member');
    const ours = phone.must(addPlace, { name: 'Bay 2', kind: 'bay', parentId: unit.id });
    const theirs = other.must(addPlace, { name: 'bay 2', kind: 'bay', parentId: unit.id });
    crew.syncAll();
    expect(listLive(other.db, 'location')).toHaveLength(3);
    expect(findByCode(other.db, theirs.qrCode!)?.id).toBe(ours.id);
  });

  it('makes a new bay under a name that a renamed one used to have', () => {
    const { phone, unit, bay } = warehouse();
    phone.must(renamePlace, { place: bay, name: 'Linen' });
    const again = phone.must(addPlace, { name: 'Bay 1', kind: 'bay', parentId: unit.id });
    expect(again.id).not.toBe(bay.id);
    expect(again.qrCode).not.toBe(bay.qrCode);
  });

  it('refuses a container whose code is taken, naming the holder', () => {
    const { phone, bay } = warehouse();
    expect(phone.run(addContainer, { name: 'Crate', qrCode: bay.qrCode })).toMatchObject({
      failure: { kind: 'duplicateCode', holder: { name: 'Bay 1' } },
    });
  });
});

describe('editing a place', () => {
  it('takes the contents along when a bay moves to another unit', () => {
    const { phone, bay } = warehouse();
    const van = phone.must(addPlace, { name: 'Van', kind: 'unit' });
    const box = phone.must(addPlace, { name: 'Crate', kind: 'box', parentId: bay.id });
    const item = phone.create('item', { title: 'Vase', quantity: 1, containerId: box.id });
    phone.must(movePlace, { place: bay, parentId: van.id });
    expect(placeTrail(phone.db, item).map(({ name }) => name)).toEqual(['Van', 'Bay 1', 'Crate']);
  });

  it('refuses to move a bay into itself, or beside a bay of the same name', () => {
    const { phone, bay } = warehouse();
    const van = phone.must(addPlace, { name: 'Van', kind: 'unit' });
    phone.must(addPlace, { name: 'Bay 1', kind: 'bay', parentId: van.id });
    const moveTo = (parentId: string) => phone.run(movePlace, { place: bay, parentId });
    expect(moveTo(bay.id)).toMatchObject(refusal('wrongParent'));
    expect(moveTo(van.id)).toMatchObject(refusal('nameTaken'));
  });

  it('turns a shelf into a zone, but never into a bay', () => {
    const { phone, bay } = warehouse();
    const place = phone.must(addPlace, { name: 'A', kind: 'shelf', parentId: bay.id });
    expect(phone.must(renamePlace, { place, name: 'a', kind: 'zone' }).kind).toBe('zone');
    expect(phone.run(renamePlace, { place, name: 'A', kind: 'bay' }).ok).toBe(false);
  });

  it('keeps a move that arrived while the container editor was open', () => {
    const { phone, unit, bay } = warehouse();
    const base = phone.must(addContainer, { name: 'Crate', locationId: bay.id });
    phone.must(movePlace, { place: base, parentId: unit.id });
    phone.must(deletePlace, bay);
    const saved = phone.must(updateContainer, { base, name: 'Blue crate', locationId: bay.id });
    expect(saved).toMatchObject({ name: 'Blue crate', locationId: unit.id });
  });
});

describe('deleting a place', () => {
  it('is refused with all that is still inside', () => {
    const { phone, unit, bay } = warehouse();
    const box = phone.must(addPlace, { name: 'Crate', kind: 'box', parentId: bay.id });
    phone.create('item', { title: 'Vase', quantity: 0, containerId: box.id });
    expect(phone.run(deletePlace, unit)).toMatchObject({
      failure: { kind: 'notEmpty', holds: { bay: 1, shelf: 0, box: 1, item: 1 } },
    });
    expect(phone.run(deletePlace, box)).toMatchObject(refusal('notEmpty'));
  });

  it('is for admins', () => {
    const { crew, bay } = warehouse();
    expect(crew.phone('member').run(deletePlace, bay)).toMatchObject(refusal('forbidden'));
  });

  it('is undone with the places above it, without a code that has since been reused', () => {
    const { phone, unit, bay } = warehouse();
    phone.must(deletePlace, bay);
    phone.must(deletePlace, unit);
    phone.must(addContainer, { name: 'Crate', qrCode: bay.qrCode });
    expect(phone.must(restorePlace, bay)).toMatchObject({ deleted: false, qrCode: null });
    expect(getLive(phone.db, 'location', unit.id)?.qrCode).toBe(unit.qrCode);
  });
});

describe('a place that was deleted meanwhile', () => {
  it('is told apart from the deletion of where it was to go', () => {
    const { phone, bay } = warehouse();
    const box = phone.must(addContainer, { name: 'Crate' });
    phone.must(deletePlace, bay);
    expect(phone.run(movePlace, { place: box, parentId: bay.id })).toMatchObject(
      refusal('placeGone'),
    );
    phone.must(deletePlace, box);
    for (const place of [bay, box]) {
      expect(phone.run(renamePlace, { place, name: 'Other' })).toMatchObject(refusal('notFound'));
    }
  });
});
