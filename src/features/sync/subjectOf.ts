import type { Href } from 'expo-router';
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import type { Change } from '@/core/sync/change';
import { recordNames } from '@/i18n/sync';

interface Subject {
  name: string;
  href?: Href;
}

/** What a person would call a record, and the screen that shows it. A part goes by its whole. */
export function subjectOf(db: Catalogue, { type, id }: Pick<Change, 'type' | 'id'>): Subject {
  const record = getRecord(db, type, id);
  if (!record) return { name: recordNames[type] };
  const shown = (name: string, href: Href): Subject => (record.deleted ? { name } : { name, href });
  switch (record.type) {
    case 'item':
      return shown(record.title, `/item/${id}`);
    case 'tutorial':
      return shown(record.title, `/tutorial/${id}`);
    case 'container':
    case 'location':
      return shown(record.name, `/${record.type}/${id}`);
    case 'packingList':
      return shown(record.name, `/packing/${id}`);
    case 'borrowSession':
      return shown(record.borrowerName, `/session/${id}`);
    case 'category':
      return shown(record.name, '/categories');
    case 'tag':
      return shown(record.name, '/tags');
    case 'organisation':
      return { name: record.name };
    case 'attachment':
      return { name: record.fileName };
    case 'membership':
      return { name: record.email };
    case 'packingRow':
      return subjectOf(db, { type: 'packingList', id: record.listId });
    case 'conditionEvent':
      return subjectOf(db, { type: 'item', id: record.itemId });
    default:
      return 'sessionId' in record
        ? subjectOf(db, { type: 'borrowSession', id: record.sessionId })
        : { name: recordNames[type] };
  }
}
