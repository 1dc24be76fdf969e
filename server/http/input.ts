import { buffer } from 'node:stream/consumers';
import type { z } from 'zod';
import { Refusal, tooLarge } from './refusal';

const BODY_BYTES = 16 * 1024;

export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('invalid', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/** A request's body, refused as soon as it is known to pass `limit`. */
export async function* bodyWithin(
  request: Request,
  limit: number,
  refusal: () => Refusal,
): AsyncGenerator<Uint8Array> {
  if (Number(request.headers.get('content-length')) > limit) throw refusal();
  // Leaving a `for await` would cancel the stream, and cut the connection before the reply.
  const reader = request.body?.getReader();
  let size = 0;
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    size += read.value.length;
    if (size > limit) throw refusal();
    yield read.value;
  }
}

export function readBody(request: Request, limit: number = BODY_BYTES): Promise<Buffer> {
  return buffer(bodyWithin(request, limit, () => tooLarge('This request', limit)));
}

export function parseJson(bytes: Buffer): unknown {
  try {
    return bytes.length === 0 ? {} : JSON.parse(bytes.toString());
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON.');
  }
}
