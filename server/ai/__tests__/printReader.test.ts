import sharp from 'sharp';
import { photographed, printed, tillRoll } from '@/testing/printedPhotos';
import { createAssistant } from '..';
import { createEngine } from '../ocr/engine';
import { receipts } from './receipts';
import { openTeam } from './team';

let team;
beforeAll(async () => {
  // The reader's clock stands still and it has no deadline, so a busy machine changes no result.
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const reader = createAssistant({});
  const unhurried = (read) => (photo, context) =>
    read(photo, { ...context, signal: new AbortController().signal });
  team = await openTeam({
    assistant: {
      ...reader,
      suggest: unhurried(reader.suggest),
      readReceipt: unhurried(reader.readReceipt),
    },
  });
});
afterAll(() => {
  jest.restoreAllMocks();
  return team.server.close();
});

const label = () => printed('<span size="200%">Festoon Lights</span>\nWarm white, 20 metres');

test.each([
  ['ukHomeware', 0],
  ['german', 8],
  ['usCraft', 90],
  ['dutch', 184],
])('reads a photo of the %s receipt turned by %d degrees', async (name, turn) => {
  const { text, items } = receipts[name];
  const { body } = await team.send('receipt', await photographed(await tillRoll(text), { turn }));

  expect(
    body.items.map(({ quantity, price }) => [quantity, (quantity * price).toFixed(2)]),
  ).toEqual(items.map(([, quantity, total]) => [quantity, total.toFixed(2)]));
  expect(body.items[0].title).toBe(items[0][0]);
});

test.each([
  ['dark on light', (image) => photographed(image, { turn: -12 })],
  ['light on dark, upside down', (image) => sharp(image).negate().rotate(180).toBuffer()],
])('proposes an item from a label printed %s', async (_, show) => {
  expect((await team.send('suggest', await show(await label()))).body).toEqual({
    title: 'Festoon Lights',
    category: 'Lighting',
    details: 'Warm white, 20 metres',
  });
});

test.each(['suggest', 'receipt'])(
  '/ai/%s declines a photo without print, and a damaged one',
  async (route) => {
    const paper = sharp({ create: { width: 500, height: 400, channels: 3, background: 'white' } });
    const blank = await photographed(await paper.png().toBuffer());
    expect((await team.send(route, blank)).code).toBe('no_suggestions');
    expect((await team.send(route, blank.subarray(0, 200))).code).toBe('no_suggestions');
  },
);

test('finds no purchases on a label', async () => {
  expect((await team.send('receipt', await label())).code).toBe('no_suggestions');
});

test('refuses a seventh waiting photo, and takes more once the queue has drained', async () => {
  const engine = createEngine();
  const run = () => engine.run(new AbortController().signal, async () => 'read');
  const outcomes = await Promise.allSettled(Array.from({ length: 7 }, run));

  expect(outcomes.map(({ status }) => status)).toEqual([...Array(6).fill('fulfilled'), 'rejected']);
  expect(await run()).toBe('read');
  await engine.close();
});
