import { findByCode } from '@/core/catalogue/codes';
import { readAhead } from '@/core/data/derived';
import { ok } from '@/core/result';
import { prepareSearch } from '@/core/search/search';
import { createCrew } from '@/testing/crew';
import { warmUp } from '../warmUp';

test('warming up takes many slices, and leaves a scan and a search nothing to index', () => {
  const phone = createCrew().phone();
  const draft = (n) => ({ title: `Chair ${n}`, quantity: 2, qrCode: `C-${n}` });
  phone.must((tx) => ok(Array.from({ length: 3000 }, (_, n) => tx.create('item', draft(n)))));
  const { db } = phone;

  let slices = 1;
  while (!warmUp(db)) slices++;

  expect(slices).toBeGreaterThan(10);
  expect(readAhead(() => findByCode(db, 'C-2999'))).toBe(true);
  expect(readAhead(() => prepareSearch(db))).toBe(true);
  expect(findByCode(db, 'C-2999')).toMatchObject({ title: 'Chair 2999' });
});
