import { z } from 'zod';
import { callerOf, founder, newItem } from '@/testing/apiCaller';
import { routes } from '../routes';
import { routesOn } from './harness';

describe('the OpenAPI description', () => {
  let server, api;
  beforeEach(async () => {
    server = await routesOn('SQLite');
    api = await callerOf(server).call('GET /openapi.json');
  });

  it('has every route, with its parameters and its need for a token', () => {
    expect(Object.values(api.paths).flatMap(Object.keys)).toHaveLength(routes.length);
    expect(api.paths['/auth/code'].post.security).toEqual([]);
    expect(api.paths['/media/{id}'].get).toMatchObject({
      security: [{ token: [] }],
      parameters: [
        { name: 'id', in: 'path', required: true },
        { name: 'size', in: 'query', required: false },
      ],
    });
    const { schema } = api.paths['/media'].post.requestBody.content['multipart/form-data'];
    expect(schema.required).toEqual(['file']);
  });

  it('fits a real push and pull, and not wrong ones', async () => {
    const fits = ({ content }, value) => {
      const whole = { ...content['application/json'].schema, $defs: api.components.schemas };
      const local = JSON.stringify(whole).replaceAll('#/components/schemas', '#/$defs');
      return z.fromJSONSchema(JSON.parse(local)).safeParse(value).success;
    };
    const [push, pull] = [api.paths['/sync/push'].post, api.paths['/sync/pull'].get];
    const [ada, request] = [await founder(server), { changes: [newItem()] }];
    expect(fits(push.requestBody, request)).toBe(true);
    expect(fits(push.requestBody, { changes: [{ changeId: '1' }] })).toBe(false);
    expect(fits(push.responses[200], await ada.call('POST /sync/push', request))).toBe(true);

    const page = await ada.call('GET /sync/pull');
    expect(fits(pull.responses[200], page)).toBe(true);
    page.records.at(-1).quantity = 'many';
    expect(fits(pull.responses[200], page)).toBe(false);
  });
});
