import { listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import { specOf, type FieldsOf, type Membership } from '../records/registry';

export type Settings = Readonly<FieldsOf<'organisation'>>;

const DEFAULT_SETTINGS = { ...specOf('organisation').defaults, name: '' } as Settings;

const membershipsOf = groupBy('membership', ({ userId }) => userId);

export function settingsOf(db: Catalogue): Settings {
  return listLive(db, 'organisation')[0] ?? DEFAULT_SETTINGS;
}

export function memberOf(db: Catalogue, userId: string): Membership | undefined {
  return membershipsOf(db, userId)[0];
}
