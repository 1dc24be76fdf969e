import { createCrew } from '@/testing/crew';
import { seededRandom } from '@/testing/random';
import { assignCode, findByCode, mintCode, nearMatches } from '../codes';

function holding(qrCode) {
  const phone = createCrew().phone();
  return { phone, item: phone.create('item', { title: 'Chair', quantity: 1, qrCode }) };
}

test('a code with extra leading zeros is offered, but is not the same code', () => {
  const { phone, item } = holding('4417');
  expect(findByCode(phone.db, '00004417')).toBeUndefined();
  expect(nearMatches(phone.db, '00004417')).toEqual([item]);
});

test('a minted code can be typed in any case, with or without dashes', () => {
  const { phone, item } = holding('T-7K2MQ-9XW4B');
  expect(findByCode(phone.db, ' t7k2mq 9xw4b\r\n')).toBe(item);
});

test('links that differ only in case are different stickers', () => {
  const { phone } = holding('https://example.com/q/aB');
  expect(findByCode(phone.db, 'https://example.com/q/Ab')).toBeUndefined();
});

test('a box cannot take the code of an item, and the refusal names the holder', () => {
  const { phone, item } = holding('S-100');
  const { id } = phone.create('container', { name: 'Box' });
  const result = phone.run(assignCode, { type: 'container', id, code: 's-100' });
  expect(result.failure).toEqual({ kind: 'duplicateCode', holder: item });
});

test('two offline phones mint 3,000 codes each without a collision', () => {
  const codes = [seededRandom(1), seededRandom(2)].flatMap(({ uuid }) =>
    Array.from({ length: 3000 }, () => mintCode('item', uuid())),
  );
  expect(new Set(codes).size).toBe(6000);
});
