import { limits } from '@/core/limits';
import { callerOf, change, founder } from '@/testing/apiCaller';
import { uploadForm } from '@/testing/uploadForm';
import { AssistantUnavailable } from '../types';
import { openTeam } from './team';

const photo = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
const answer = jest.fn();
const log = jest.fn();
let team;

beforeEach(async () => {
  jest.resetAllMocks();
  team = await openTeam({ log, assistant: { suggest: answer, readReceipt: answer, close() {} } });
});
afterEach(() => {
  jest.useRealTimers();
  return team.server.close();
});

describe.each([
  ['suggest', { title: 'Lantern', category: 'Lighting', details: '' }],
  ['receipt', { items: [{ title: 'Lantern', quantity: 2, price: 4.85, category: null }] }],
])('POST /ai/%s', (route, reply) => {
  test("answers from the photo and the caller's own live categories, and stores nothing", async () => {
    const rival = await founder(team.server, 'bo@example.com', 'Rival Hire');
    await rival.push(change('category', { name: 'Staging' }));
    const before = await team.ada.records();
    answer.mockResolvedValue(reply);

    expect((await team.send(route, photo)).body).toEqual(reply);
    expect(answer).toHaveBeenCalledWith(
      photo,
      expect.objectContaining({ categories: ['Lighting'] }),
    );
    expect(await team.ada.records()).toEqual(before);
  });

  test('answers 422 when the assistant declines', async () => {
    answer.mockResolvedValue(null);
    expect(await team.send(route, photo)).toMatchObject({ status: 422, code: 'no_suggestions' });
  });

  test('answers 503 when the assistant is unavailable, and logs why', async () => {
    answer.mockRejectedValue(new AssistantUnavailable('Too many photos are waiting'));
    expect(await team.send(route, photo)).toMatchObject({
      status: 503,
      code: 'assistant_unavailable',
    });
    expect(log).toHaveBeenCalledWith(
      expect.objectContaining({ error: 'Too many photos are waiting' }),
    );
  });

  test('gives up after 18 seconds, before the app does', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const asked = new Promise<AbortSignal>((resolve) =>
      answer.mockImplementation((_, { signal }) => {
        resolve(signal);
        return new Promise(
          (_, reject) => (signal.onabort = () => reject(new AssistantUnavailable())),
        );
      }),
    );
    const sent = team.send(route, photo);
    const signal = await asked;

    jest.advanceTimersByTime(17_999);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect((await sent).status).toBe(503);
  });

  test('refuses strangers and anything but a photo within the limit', async () => {
    const path = `POST /ai/${route}`;
    const huge = Buffer.concat([photo, Buffer.alloc(limits.assistPhotoBytes)]);
    expect((await callerOf(team.server).send(path, uploadForm(photo))).status).toBe(401);
    expect((await team.ada.send(path, {})).status).toBe(400);
    expect((await team.send(route, Buffer.from('%PDF-1.4'))).status).toBe(415);
    expect((await team.send(route, Buffer.alloc(0))).status).toBe(415);
    expect((await team.send(route, huge)).status).toBe(413);
    expect(answer).not.toHaveBeenCalled();
  });
});
