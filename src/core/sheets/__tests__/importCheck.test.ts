import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'import-check-'));
afterAll(() => rmSync(folder, { recursive: true }));

function check(content: string, ...options: string[]) {
  const file = join(folder, 'stock.csv');
  writeFileSync(file, content);
  return spawnSync('npm', ['run', '-s', 'import:check', '--', file, ...options], {
    encoding: 'utf8',
  });
}

const FILE = 'Item;Qty;Cost;Expiry\nCandle;12;4,50;03/04/2028\nVase;some;;';

test('an open question ends it with the option that answers it', () => {
  expect(check(FILE)).toMatchObject({ status: 1, stderr: expect.stringMatching(/Row 2.*--dates/) });
});

test('it prints items and problems as JSON', () => {
  const { status, stdout } = check(FILE, '--dates', 'day-first');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    items: [
      { title: 'Candle', quantity: 12, unitCost: 4.5, rentalPrice: null, expiryDate: '2028-04-03' },
    ],
    problems: [{ row: 3, cause: 'Quantity “some” is not a number.' }],
  });
});

test('a file that is no spreadsheet ends it with the cause', () => {
  expect(check('%PDF-1.7')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not a spreadsheet'),
  });
});
