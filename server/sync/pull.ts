import { sql } from 'kysely';
import { createdAt, updatedAt } from '@/core/records/registry';
import { expandRecord } from '@/core/sync/compact';
import type { PullReply } from '@/core/sync/wire';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

export const PAGE_RECORDS = 5_000;
/** Characters of JSON. A page ends with the record that passes this. */
export const PAGE_LENGTH = 2_000_000;

type Page = Pick<PullReply, 'latest' | 'clock' | 'epoch'> & {
  last: number | null;
  joined: string | null;
};

/** The JSON of a `PullReply`. The stored records are joined as text, never parsed. */
export async function pullPage(
  { db, now }: Services,
  orgId: string,
  since: number,
): Promise<string> {
  // One statement, so that the page and the organisation's state are of the same moment.
  const { rows } = await sql<Page>`
    with upcoming as (
      select seq, size from records
      where org_id = ${orgId} and seq > ${since} order by seq limit ${sql.lit(PAGE_RECORDS)}
    ), measured as (
      select seq, sum(size) over (order by seq rows unbounded preceding) - size as filled
      from upcoming
    ), page as (
      select seq, json from records
      where org_id = ${orgId} and seq > ${since}
        and seq <= (select max(seq) from measured where filled < ${sql.lit(PAGE_LENGTH)})
      order by seq
    )
    select o.seq as latest, o.clock, o.epoch, p.last, p.joined
    from organisations o, (select max(seq) as last, string_agg(json, ',') as joined from page) p
    where o.id = ${orgId}`.execute(db);
  if (!rows[0]) throw new Refusal('signed_out');

  const { last, joined, ...state } = rows[0];
  const cursor = last ?? state.latest;
  const rest: Omit<PullReply, 'records'> = {
    ...state,
    cursor,
    more: cursor < state.latest,
    now: now(),
  };
  return `{"records":[${joined ?? ''}],${JSON.stringify(rest).slice(1)}`;
}

/** Spells out defaults and derived fields, for a client that does not know the record types. */
export function inFull(page: string, orgId: string): string {
  const reply: PullReply = JSON.parse(page);
  const records = reply.records.map(expandRecord).map((record) => ({
    ...record,
    orgId,
    createdAt: createdAt(record),
    updatedAt: updatedAt(record),
    updatedBy: record.updatedBy ?? record.createdBy,
  }));
  return JSON.stringify({ ...reply, records });
}
