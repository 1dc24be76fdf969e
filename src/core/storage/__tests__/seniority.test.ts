import { createCrew } from '@/testing/crew';
import { addLocation, renameLocation } from '../locations';
import { deletePlace } from '../places';
import { seniorityOf } from '../seniority';

test('units are numbered as they were made, alike on every phone and for good', () => {
  const crew = createCrew();
  const [ana, ben] = [crew.phone(), crew.phone()];
  const warehouse = ana.must(addLocation, { name: 'Warehouse', kind: 'unit' });
  ana.must(addLocation, { name: 'Bay 1', kind: 'bay', parentId: warehouse.id });
  const van = ben.must(addLocation, { name: 'Van', kind: 'unit' });
  const barn = ana.must(addLocation, { name: 'Barn', kind: 'unit' });
  crew.syncAll();
  ben.must(deletePlace, van);
  ben.must(renameLocation, { id: warehouse.id, name: 'Annexe' });

  for (const { db } of [ana, ben]) {
    expect([warehouse, van, barn].map(({ id }) => seniorityOf(db, id))).toEqual([0, 1, 2]);
  }
});
