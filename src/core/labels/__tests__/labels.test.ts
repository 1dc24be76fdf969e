import { createCrew } from '@/testing/crew';
import { assignCode, findByCode, nameOf } from '../../catalogue/codes';
import { labelGroup, prepareLabels, withContents } from '../labels';
import { sheetLayouts } from '../layouts';
import { sheetsHtml } from '../sheet';

function warehouse() {
  const phone = createCrew().phone();
  const barn = phone.create('location', { name: 'Barn', kind: 'unit' });
  phone.create('location', { name: 'Bay 10', kind: 'bay', parentId: barn.id });
  const bay = phone.create('location', { name: 'Bay 2', kind: 'bay', parentId: barn.id });
  const box = phone.create('container', { name: 'Box', locationId: bay.id });
  const vase = phone.create('item', { title: 'Vase', quantity: 1, containerId: box.id });
  const arch = phone.create('item', { title: 'Arch', quantity: 1, qrCode: 'S-1' });
  return { phone, barn, bay, vase, arch };
}

test('places are labelled in the order in which someone would walk them', () => {
  const { phone, barn } = warehouse();
  expect(withContents(phone.db, barn).map(nameOf)).toEqual([
    'Barn',
    'Bay 2',
    'Box',
    'Vase',
    'Bay 10',
  ]);
  expect(labelGroup(phone.db, 'location').map(nameOf)).toEqual(['Barn', 'Bay 2', 'Bay 10']);
});

test('printing makes the missing codes once, and keeps those that exist', () => {
  const { phone, bay, vase, arch } = warehouse();
  expect(labelGroup(phone.db, 'uncoded').map(nameOf)).toEqual(['Vase']);
  const order = { ids: [arch.id, vase.id, bay.id], owner: 'Willow' };
  const labels = phone.must(prepareLabels, order);
  expect(labels).toEqual([
    { name: 'Arch', code: 'S-1', caption: 'Willow' },
    { name: 'Vase', code: expect.stringMatching(/^T-/), caption: 'Willow' },
    { name: 'Bay 2', code: expect.stringMatching(/^P-/), caption: 'Barn' },
  ]);
  expect(phone.must(prepareLabels, order)).toEqual(labels);
});

test('labels that two offline phones print for one item both scan', () => {
  const crew = createCrew();
  const [ana, ben] = [crew.phone(), crew.phone()];
  const { id } = ana.create('item', { title: 'Vase', quantity: 1 });
  crew.syncAll();
  const printed = [ana, ben].flatMap((phone) =>
    phone.must(prepareLabels, { ids: [id], owner: '' }),
  );
  crew.syncAll();
  expect(printed.map(({ code }) => findByCode(ana.db, code)?.id)).toEqual([id, id]);
});

test('an item whose label went to another is given a new code', () => {
  const { phone, vase, arch } = warehouse();
  const print = () => phone.must(prepareLabels, { ids: [vase.id], owner: '' })[0].code;
  const code = print();
  phone.must(assignCode, { type: 'item', id: vase.id, code: null });
  phone.must(assignCode, { type: 'item', id: arch.id, code });
  expect(print()).not.toBe(code);
});

test('a code too long to scan from a small sticker is refused, and fits a large one', () => {
  const label = { name: 'Desk', code: `https://example.com/${'a'.repeat(200)}`, caption: '' };
  const print = (size: 'small' | 'large') =>
    sheetsHtml({ title: '', labels: [label], layout: sheetLayouts.letter[size] });
  expect(print('small')).toEqual({ ok: false, failure: { kind: 'codeTooDense', label } });
  expect(print('large').ok).toBe(true);
});
