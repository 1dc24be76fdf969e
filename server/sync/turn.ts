import { tick } from '@/core/clock';
import type { Change } from '@/core/sync/change';
import { applyChange } from '@/core/sync/merge';
import type { Database, Tables } from '../db/tables';
import type { Draft } from './draft';

/** A transaction that holds one organisation's lock. `org` and `draft` are saved with it. */
export interface Turn {
  db: Database;
  org: Tables['organisations'];
  draft: Draft;
  now: number;
}

export async function writeAsServer(
  { org, draft, now }: Turn,
  write: Pick<Change, 'type' | 'id' | 'fields'>,
  author: string,
): Promise<void> {
  const [current] = await draft.records([write.id]);
  org.clock = tick(org.clock, now, 'server');
  const change = { ...write, changeId: '', stamp: org.clock, create: !current };
  draft.store([applyChange(current, change, author)]);
}
