import { listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import { specOf, type FieldsOf, type Membership } from '../records/registry';
import type { Command } from '../data/transaction';
import { fail, ok } from '../result';

export type Settings = Readonly<FieldsOf<'organisation'>>;

const DEFAULT_SETTINGS = { ...specOf('organisation').defaults, name: '' } as Settings;

const membershipsOf = groupBy('membership', ({ userId }) => userId);

export function settingsOf(db: Catalogue): Settings {
  return listLive(db, 'organisation')[0] ?? DEFAULT_SETTINGS;
}

export function memberOf(db: Catalogue, userId: string): Membership | undefined {
  return membershipsOf(db, userId)[0];
}

export const saveSettings: Command<Partial<Settings>, void, { kind: 'notFound' }> = (tx, patch) => {
  const [organisation] = listLive(tx.db, 'organisation');
  if (!organisation) return fail({ kind: 'notFound' });
  tx.edit('organisation', organisation.id, patch);
  return ok(undefined);
};
