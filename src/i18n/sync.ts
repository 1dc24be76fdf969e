import { common } from './common';

export const recordNames = {
  organisation: 'Settings',
  membership: 'Team member',
  location: 'Place',
  container: 'Container',
  item: 'Item',
  category: 'Category',
  tag: 'Tag',
  attachment: 'Photo or manual',
  conditionEvent: 'Condition',
  borrowSession: 'Session',
  borrowLine: 'Session line',
  movement: 'Lend or return',
  extension: 'Extension',
  charge: 'Charge',
  payment: 'Payment',
  dismissal: 'Decision',
  packingList: 'Packing list',
  packingRow: 'Packing row',
  tutorial: 'Tutorial',
};

export const changeText = {
  added: (record: string): string => `${record} added`,
  deleted: (record: string): string => `${record} deleted`,
  restored: (record: string): string => `${record} restored`,
  edited: (record: string, parts: string[]): string =>
    parts.length > 0 ? `${record} changed: ${parts.join(', ')}` : `${record} changed`,
  parts: {
    title: 'title',
    name: 'name',
    quantity: 'quantity',
    locationId: 'place',
    parentId: 'place',
    categoryId: 'category',
    tagIds: 'tags',
    condition: 'condition',
    notes: 'notes',
    qrCode: 'code',
    photoIds: 'photos',
    manualIds: 'manuals',
    rentalPrice: 'rental price',
    unitCost: 'unit cost',
    expiryDate: 'expiry date',
    parLevel: 'par level',
  } as Record<string, string>,
};

const KEPT = 'Your work is safe on this device.';

export const syncText = {
  title: 'Sync status',
  syncNow: 'Sync now',
  state: {
    green: { title: 'Everything is synced', meta: 'The server has all that is on this device.' },
    red: { title: 'Something needs you', meta: 'The rest of your work goes on syncing.' },
    unknown: { title: 'Connecting…', meta: KEPT },
    online: { title: 'Syncing…', meta: 'You can keep working.' },
    offline: { title: 'Offline', meta: `${KEPT} It is sent when the server can be reached.` },
    serverError: { title: 'The server has a problem', meta: `${KEPT} The app keeps trying.` },
  },
  lastSync: 'Last synced',
  never: 'Not yet',
  changesWaiting: 'Changes waiting',
  filesWaiting: 'Files to upload',
  server: 'Server',
  needsAttention: 'Needs attention',
  waiting: 'Waiting to be sent',
  fileWaits: 'Waiting to upload',
};

const uploadFaults: Record<string, string> = {
  file_gone: 'The file is no longer on this device. Attach it again.',
  too_large: 'It is too large for the server.',
  no_room: 'The server has no room for it. Tell whoever runs the server, then retry.',
  unsupported_file: 'The server does not take this kind of file.',
  offline: 'The transfer kept breaking off. Try a better connection, or a smaller file.',
};

export const uploadText = {
  reason: (lastError: string | null): string =>
    uploadFaults[lastError ?? ''] ?? 'The server could not store it. It is kept on this device.',
  abandon: {
    title: 'Stop trying to upload?',
    message: 'Your team will not get this file unless you attach it again.',
    confirmLabel: 'Stop trying',
    danger: true,
  },
};

const reasons = {
  in_use: 'It was not deleted, because someone has since used it or put something in it.',
  forbidden: 'Only an admin may make this change, so it was undone.',
  invalid: 'The server could not accept this change.',
  unknown_record: 'The server does not have this record.',
  too_large: 'With everyone’s changes it is too large. Shorten it, and make your change again.',
};

export const refusalText = {
  title: (name: string): string => `A change to ${name} was refused`,
  reason: (reason: keyof typeof reasons, detail?: string): string =>
    reason === 'invalid' && detail ? `${reasons.invalid} ${detail}` : reasons[reason],
  needsLabel: (name: string): string => `${name} needs a new label`,
  codeTaken: (code: string, holder = 'something else'): string =>
    `Another device gave the code ${code} to ${holder} first. Everything else was saved.`,
  relabel: 'Relabel',
  open: 'Open',
  dismiss: 'Dismiss',
  discardRecord: (
    name: string,
  ): Record<'title' | 'message' | 'confirmLabel', string> & { danger: true } => ({
    title: `Discard ${name}?`,
    message: 'It exists only on this device, and cannot be brought back.',
    confirmLabel: common.discard,
    danger: true,
  }),
};
