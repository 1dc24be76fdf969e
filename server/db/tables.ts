import type { Kysely } from 'kysely';
import type { Stamp } from '@/core/clock';
import type { Membership, RecordType, Role } from '@/core/records/registry';

export interface Tables {
  organisations: {
    id: string;
    /** The sequence number of the newest write. */
    seq: number;
    clock: Stamp;
    epoch: string;
    restored_at: number;
  };
  memberships: {
    id: string;
    org_id: string;
    email: string;
    role: Role;
    status: Membership['status'];
  };
  records: {
    org_id: string;
    id: string;
    type: RecordType;
    seq: number;
    parent_id: string | null;
    code_hash: string | null;
    /** The length of `json`, so that a page can be measured from an index alone. */
    size: number;
    /** The record as a pull sends it. */
    json: string;
  };
  change_results: { org_id: string; id: string; json: string };
  tokens: { hash: string; email: string; org_id: string | null; expires_at: number };
  sign_in_codes: { email: string; hash: string; guesses: number; expires_at: number };
  allowances: { key: string; used: number; expires_at: number };
}

/** SQLite or PostgreSQL, or a transaction on one. Every query is written to run on both. */
export type Database = Kysely<Tables>;

/** Keeps a statement far below both databases' limits on parameters. */
export const ROWS_PER_STATEMENT = 250;
