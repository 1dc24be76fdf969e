import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Every error that the API answers with: its code, status and usual message. */
export const refusals = {
  invalid: [400, 'The request is not valid.'],
  wrong_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  signed_out: [401, 'Sign in again.'],
  no_organisation: [403, 'Create, join or choose an organisation first.'],
  removed: [403, 'You are no longer a member of this organisation.'],
  forbidden: [403, 'Only an admin can do this.'],
  not_found: [404, 'There is nothing at this address.'],
  already_member: [409, 'This person is already a member.'],
  last_admin: [
    409,
    'The last admin cannot be demoted or removed. Make someone else an admin first.',
  ],
  too_large: [413, 'The request is too large.'],
  no_room: [413, 'The server’s disk is nearly full. Tell whoever runs it.'],
  unsupported_file: [415, 'Only photos, PDFs and plain-text notes can be stored.'],
  no_suggestions: [422, 'Nothing could be read from this photo.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'The server could not finish this request. Try again.'],
  mail_failed: [503, 'The server could not send e-mail. Try again, or tell whoever runs it.'],
  assistant_unavailable: [503, 'Photos cannot be read at the moment. Try again later.'],
} satisfies Record<string, [ContentfulStatusCode, string]>;

/** Ends a request, and rolls back its transaction, from any depth. */
export class Refusal extends Error {
  readonly code: keyof typeof refusals;
  readonly headers: Record<string, string>;

  constructor(code: keyof typeof refusals, message?: string, headers: Record<string, string> = {}) {
    super(message ?? refusals[code][1]);
    this.code = code;
    this.headers = headers;
  }
}

export function tooLarge(what: string, bytes: number): Refusal {
  const limit = bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;
  return new Refusal('too_large', `${what} can be at most ${limit}.`);
}
