import { formatCount, plural } from './common';

export const conditionNames = {
  ok: 'OK',
  damaged: 'Damaged',
  broken: 'Broken',
  missing: 'Missing',
};

type Condition = keyof typeof conditionNames;

export const itemText = {
  noun: 'item',
  add: 'Add item',
  search: 'Search items',
  searchHint: 'Search title, tag, place or code',
  quantity: (count: number): string => `quantity ${formatCount(count)}`,
  quantityPill: (count: number): string => `×${formatCount(count)}`,
  availability: (available: number, out: number): string =>
    out === 0
      ? `${formatCount(available)} available`
      : `${formatCount(available)} available · ${formatCount(out)} out`,
  /** `2 missing`, or `Missing` when no loss was counted. */
  fault: (condition: Condition, units: number): string =>
    units > 0 ? `${formatCount(units)} ${condition}` : conditionNames[condition],
  expired: 'Expired',
  expiring: 'Expires soon',
  belowPar: 'Below par',
  overLent: (count: number): string => `Over-lent by ${formatCount(count)}`,
};

export const itemPickerText = {
  confirm: (count: number): string => (count === 0 ? 'Add items' : `Add ${plural(count, 'item')}`),
  noItems: 'There are no items yet. Add some on the Items tab.',
};

const onSessions = (borrowers: readonly string[]): string =>
  borrowers.length === 0 ? 'an open session' : `an open session with ${borrowers.join(', ')}`;

export const itemDeletionText = {
  deleted: (count: number): string => `${plural(count, 'item')} deleted`,
  deletedSome: (count: number, kept: number): string =>
    `${plural(count, 'item')} deleted. ${formatCount(kept)} kept: on an open session.`,
  refusedTitle: (count: number): string =>
    count === 1 ? 'This item cannot be deleted' : 'These items cannot be deleted',
  inUse: (title: string, borrowers: readonly string[]): string =>
    `“${title}” is on ${onSessions(borrowers)}. Close the session first.`,
  understood: 'OK',
  restored: (count: number): string => `${plural(count, 'item')} restored`,
  lostCode: (count: number): string =>
    `${formatCount(count)} without a code, which is now on something else`,
  lostPlace: (count: number): string => `${formatCount(count)} without a place, which was deleted`,
};
