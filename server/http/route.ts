import type { Context } from 'hono';
import type { z } from 'zod';
import type { Member, User } from '../auth/callers';
import type { Room } from '../room';
import type { Services } from '../services';
import type { Ledger } from '../sync/ledger';
import type { Watcher } from '../sync/watcher';

/** The services, and what one server process builds on them. */
export interface Backend extends Services {
  ledger: Ledger;
  watcher: Watcher;
  room: Room;
  /** The network address that a request came from. */
  addressOf(http: Context): string;
}

interface Callers {
  anyone: undefined;
  user: User;
  member: Member;
  admin: Member;
}

export type Access = keyof Callers;

/** The one declaration from which a route is guarded, checked, served and described. */
export interface Route<
  Who extends Access = Access,
  Params = unknown,
  Body = unknown,
  Reply = unknown,
> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Who;
  /** The path's and the query's parameters together. */
  params?: z.ZodType<Params>;
  body?: z.ZodType<Body>;
  bodyBytes?: number;
  /** Describes a multipart body, which the handler streams itself. */
  form?: z.ZodType;
  /** Left out when the reply is not JSON of a fixed shape. */
  reply?: z.ZodType<Reply>;
  handle(
    backend: Backend,
    request: { caller: Callers[Who]; params: Params; body: Body; http: Context },
  ): Promise<NoInfer<Reply> | Response>;
}

export function route<Who extends Access, Params, Body, Reply>(
  declared: Route<Who, Params, Body, Reply>,
): Route {
  return declared;
}

export const DONE = { ok: true } as const;
