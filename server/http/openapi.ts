import { z } from 'zod';
import { recordTypes, specOf } from '@/core/records/registry';
import { changeSchema, compactRecords, errorReply, pushRequest } from '@/core/sync/wire';
import { description, name, version } from '../../package.json';
import { refusals } from './refusal';
import type { Access, Route } from './route';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const whoMayCall: Record<Access, string> = {
  anyone: 'Needs no token.',
  user: 'For anyone who is signed in.',
  member: "For members of the token's organisation.",
  admin: "For admins of the token's organisation.",
};

const ref = (schema: string): JsonSchema => ({ $ref: `#/components/schemas/${schema}` });

/** Lists that are checked element by element elsewhere, so that their own schemas say little. */
const lists = new Map<unknown, JsonSchema>([
  [pushRequest.shape.changes, { type: 'array', items: ref('Change') }],
  [compactRecords, { type: 'array', items: ref('Record') }],
]);

function toJson(schema: z.ZodType): JsonSchema {
  const { $schema, ...json } = z.toJSONSchema(schema, {
    // Replies leave out defaults and may gain fields, just as requests do.
    io: 'input',
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema }) => Object.assign(jsonSchema, lists.get(zodSchema)),
  });
  return json;
}

/** An OpenAPI 3.1 description, from the same declarations that check the requests. */
export function describeApi(routes: Route[]): Record<string, unknown> {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  const codes = Object.entries(refusals).map(
    ([code, [status, message]]) => `- ${status} \`${code}\`: ${message}`,
  );
  return {
    openapi: '3.1.0',
    info: { title: name, description, version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: codes.join('\n'), content: content(errorReply) } },
      schemas: {
        Change: toJson(changeSchema),
        Record: { oneOf: recordTypes.map(ref), discriminator: { propertyName: 'type' } },
        ...recordSchemas(),
      },
    },
  };
}

function operation({ path, summary, access, params, body, form, reply }: Route): object {
  const { properties = {}, required = [] } = toJson(params ?? z.object({}));
  const request = form ? content(form, 'multipart/form-data') : body && content(body);
  return {
    summary,
    description: whoMayCall[access],
    security: access === 'anyone' ? [] : [{ token: [] }],
    parameters: Object.entries(properties).map(([parameter, schema]) => ({
      name: parameter,
      in: path.includes(`:${parameter}`) ? 'path' : 'query',
      required: required.includes(parameter),
      schema,
    })),
    requestBody: request && { required: true, content: request },
    responses: {
      200: { description: 'Success', content: reply ? content(reply) : content(z.file(), '*/*') },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function content(schema: z.ZodType, mediaType = 'application/json'): object {
  return { [mediaType]: { schema: toJson(schema) } };
}

function recordSchemas(): Record<string, JsonSchema> {
  const { id, stamp } = changeSchema.shape;
  const shared = {
    id,
    born: stamp.describe('The stamp of its creation'),
    stamps: z.record(z.string(), stamp).default({}).describe('The latest edit to each field'),
    createdBy: id,
    updatedBy: id.nullable().default(null),
    deleted: z.boolean().default(false),
  };
  return Object.fromEntries(
    recordTypes.map((type) => [
      type,
      toJson(z.object({ type: z.literal(type), ...shared, ...specOf(type).fields })),
    ]),
  );
}
