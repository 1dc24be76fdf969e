/** The replies below are shaped like Ollama's and llama.cpp's. No real model takes part. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { printed } from '@/testing/printedPhotos';
import { createAssistant } from '..';
import { readSettings } from '../../settings';
import { AssistantUnavailable } from '../types';
import { openTeam } from './team';

const completion =
  (extras, thinking) =>
  (content, finish_reason = 'stop') => ({
    id: 'chatcmpl-25',
    object: 'chat.completion',
    created: 1_790_000_000,
    model: 'sight',
    choices: [
      { index: 0, finish_reason, message: { role: 'assistant', content, [thinking]: 'A {lamp}?' } },
    ],
    usage: { prompt_tokens: 800, completion_tokens: 30, total_tokens: 830 },
    ...extras,
  });
const ollama = completion({ system_fingerprint: 'fp_ollama' }, 'reasoning');
const llamaCpp = completion({ timings: { prompt_n: 800, predicted_n: 30 } }, 'reasoning_content');
const ollamaError = (message, type) => ({ error: { message, type, param: null, code: null } });
const llamaCppError = (code, message, type) => ({ error: { code, message, type } });

let team, photo, settings, reply, requests;
const fake = createServer(async (request, response) => {
  requests.push({ url: request.url, headers: request.headers, body: await json(request) });
  reply(response);
});
const replyWith = (body, status = 200, headers = {}) => {
  reply = (response) => response.writeHead(status, headers).end(JSON.stringify(body));
};

beforeAll(async () => {
  await once(fake.listen(0, '127.0.0.1'), 'listening');
  settings = readSettings({
    VISION_URL: `http://127.0.0.1:${fake.address().port}/v1/`,
    VISION_MODEL: 'sight',
    VISION_API_KEY: 'test-key',
  });
  team = await openTeam({ assistant: createAssistant(settings), log() {} });
  photo = await printed('Lantern');
});
beforeEach(() => void (requests = []));
afterAll(async () => {
  fake.close().closeAllConnections();
  await team.server.close();
});

describe.each([
  ['Ollama', ollama],
  ['llama.cpp', llamaCpp],
])('with %s', (_, says) => {
  test('sends the photo and a schema, and proposes what the model saw', async () => {
    replyWith(says('{"title":" Brass  lantern","category":"lighting","details":"40 cm"}'));

    expect((await team.send('suggest', photo)).body).toEqual({
      title: 'Brass lantern',
      category: 'Lighting',
      details: '40 cm',
    });
    const content = [
      {
        type: 'image_url',
        image_url: { url: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) },
      },
      { type: 'text', text: expect.stringContaining('["Lighting"]') },
    ];
    expect(requests).toMatchObject([
      {
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer test-key' },
        body: {
          model: 'sight',
          stream: false,
          messages: [{ role: 'user', content }],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'item', schema: { type: 'object' } },
          },
        },
      },
    ]);
  });

  test('prices a fenced receipt by the unit, and drops made-up categories and refunds', async () => {
    const items = [
      { title: 'Tape', quantity: 2, lineTotal: 9.7, category: 'Adhesives' },
      { title: 'Rope', quantity: 2.5, lineTotal: 5, category: null },
      { title: 'Lamp', quantity: 1, lineTotal: null, category: 'Lighting' },
      { title: 'Coupon', quantity: 1, lineTotal: -2, category: null },
    ];
    replyWith(says('```json\n' + JSON.stringify({ items }) + '\n```'));

    expect((await team.send('receipt', photo)).body.items).toEqual([
      { title: 'Tape', quantity: 2, price: 4.85, category: null },
      { title: 'Rope', quantity: 1, price: 5, category: null },
      { title: 'Lamp', quantity: 1, price: null, category: 'Lighting' },
    ]);
  });
});

test.each([
  ['sees nothing', 'suggest', ollama('{"title":null,"category":null,"details":null}')],
  ['sees no receipt', 'receipt', ollama('{"items":[]}')],
  ['refuses in prose', 'suggest', ollama('I cannot help with that.')],
  ['runs out of tokens', 'receipt', llamaCpp('{"items":[{"title":"Ta', 'length')],
  ['says nothing', 'suggest', llamaCpp(null)],
])('declines when the model %s', async (_, route, body) => {
  replyWith(body);
  expect((await team.send(route, photo)).code).toBe('no_suggestions');
});

test.each([
  [404, ollamaError('model "sight" not found, try pulling it first', 'api_error')],
  [400, ollamaError('this model does not support image input', 'invalid_request_error')],
  [401, llamaCppError(401, 'Invalid API Key', 'authentication_error')],
  [500, llamaCppError(500, 'image input is not supported by this server', 'server_error')],
  [503, llamaCppError(503, 'Loading model', 'unavailable_error')],
  [200, 'Ollama is running'],
])('is unavailable after HTTP %d with %j', async (status, body) => {
  replyWith(body, status);
  expect((await team.send('receipt', photo)).code).toBe('assistant_unavailable');
});

test('follows no redirect with a photo', async () => {
  replyWith({}, 307, { Location: '/elsewhere' });
  expect((await team.send('suggest', photo)).status).toBe(503);
  expect(requests).toHaveLength(1);
});

test('is unavailable when the connection drops', async () => {
  reply = (response) => response.destroy();
  expect((await team.send('suggest', photo)).status).toBe(503);
});

test('stops waiting for a slow model when time is up', async () => {
  const stop = new AbortController();
  reply = () => stop.abort();
  const asked = createAssistant(settings).suggest(photo, { categories: [], signal: stop.signal });
  await expect(asked).rejects.toThrow(AssistantUnavailable);
});

test('refuses settings that cannot work', () => {
  expect(() => readSettings({ VISION_MODEL: 'sight' })).toThrow('Set both or neither');
  expect(() => readSettings({ VISION_MODEL: 'sight', VISION_URL: 'sight' })).toThrow('VISION_URL');
});
