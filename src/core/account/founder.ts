import { derivedId } from '../ids';

const RANDOM_LENGTH = 24;

/**
 * An organisation's id ends in a mark of its founder. A server that has lost the organisation can
 * then still tell who may create it again.
 */
export function organisationId(randomId: string, founderEmail: string): string {
  const start = randomId.slice(0, RANDOM_LENGTH).toLowerCase();
  return start + derivedId('founder', start, founderEmail).slice(RANDOM_LENGTH);
}

export function isFounder(orgId: string, email: string): boolean {
  return organisationId(orgId, email) === orgId;
}
