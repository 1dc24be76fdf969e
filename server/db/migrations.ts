import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './tables';

/** Only ever append: a released step has already run on someone's data. */
const steps: Record<string, string[]> = {
  '001-first-release': [
    `create table organisations (
      id text primary key,
      seq bigint not null,
      clock text not null,
      epoch text not null,
      restored_at bigint not null
    )`,
    `create table memberships (
      id text primary key,
      org_id text not null,
      email text not null,
      role text not null,
      status text not null,
      unique (org_id, email)
    )`,
    'create index memberships_by_email on memberships (email)',
    `create table records (
      org_id text not null,
      id text not null,
      type text not null,
      seq bigint not null,
      parent_id text,
      code_hash text,
      size integer not null,
      json text not null,
      primary key (id, org_id)
    )`,
    'create index records_by_seq on records (org_id, seq, size)',
    'create index records_by_parent on records (parent_id, org_id) where parent_id is not null',
    'create index records_by_code on records (code_hash, org_id) where code_hash is not null',
    "create index category_records on records (org_id, type) where type = 'category'",
    `create table change_results (
      org_id text not null,
      id text not null,
      json text not null,
      primary key (id, org_id)
    )`,
    `create table tokens (
      hash text primary key,
      email text not null,
      org_id text,
      expires_at bigint not null
    )`,
    `create table sign_in_codes (
      email text primary key,
      hash text not null,
      guesses integer not null,
      expires_at bigint not null
    )`,
    `create table allowances (
      key text primary key,
      used integer not null,
      expires_at bigint not null
    )`,
  ],
};

const migrations = Object.fromEntries(
  Object.entries(steps).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(db) {
        for (const statement of statements) await sql.raw(statement).execute(db);
      },
    },
  ]),
);

/** Brings a newly opened database up to date, or closes it and throws. */
export async function migrated(db: Database): Promise<Database> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
