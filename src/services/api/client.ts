import axios, { type AxiosAdapter } from 'axios';
import type { z } from 'zod';
import { ORGANISATION_HEADER } from '@/core/account/wire';
import { fail, ok, type Result } from '@/core/result';
import { errorReply } from '@/core/sync/wire';

const TIMEOUT_MS = 45_000;

export type ApiFailure =
  | { kind: 'offline' | 'serverError' | 'signedOut' | 'removed' }
  | { kind: 'refused'; status: number; code: string; message: string };

export type ApiResult<Reply> = Result<Reply, ApiFailure>;

export interface ApiCall<Reply> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  reply: z.ZodType<Reply>;
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Where a file is sent or fetched, for the platform's own transfer. */
export interface Endpoint {
  url: string;
  headers: Record<string, string>;
}

export interface Api {
  call<Reply>(call: ApiCall<Reply>): Promise<ApiResult<Reply>>;
  endpoint(path: string): Endpoint;
}

export interface Connection {
  serverUrl: string;
  token?: string | null;
  /** The server refuses the call if the token has since moved to another organisation. */
  orgId?: string;
}

export function createApi({ serverUrl, token, orgId }: Connection, adapter?: AxiosAdapter): Api {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (orgId) headers[ORGANISATION_HEADER] = orgId;
  const client = axios.create({ baseURL: serverUrl, headers, adapter, validateStatus: null });
  return {
    call: ({ method, path, reply, body, timeoutMs = TIMEOUT_MS, signal }) =>
      client.request({ method, url: path, data: body, timeout: timeoutMs, signal }).then(
        ({ status, data }) => readReply(reply, status, data),
        () => fail({ kind: 'offline' }),
      ),
    endpoint: (path) => ({ url: serverUrl + path, headers }),
  };
}

/** A reply that is not in our server's words came from a captive portal or a proxy. */
export function readReply<Reply>(
  schema: z.ZodType<Reply>,
  status: number,
  body: unknown,
): ApiResult<Reply> {
  if (status >= 200 && status < 300) {
    const reply = schema.safeParse(body);
    return reply.success ? ok(reply.data) : fail({ kind: 'offline' });
  }
  const error = errorReply.safeParse(body).data?.error;
  if (!error) return fail({ kind: 'offline' });
  if (status >= 500) return fail({ kind: 'serverError' });
  if (status === 401) return fail({ kind: 'signedOut' });
  if (error.code === 'removed') return fail({ kind: 'removed' });
  return fail({ kind: 'refused', status, ...error });
}
