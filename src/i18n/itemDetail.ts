import { formatCount } from './common';

export const detailText = {
  title: 'Item',
  available: 'Available',
  out: 'Out',
  details: 'Details',
  move: 'Move',
  choosePlace: 'Choose where it is kept',
  duplicate: 'Duplicate',
  delete: 'Delete item',
  notSet: 'Not set',
  shortOfPar: (par: number, short: number): string =>
    `${formatCount(par)} (${formatCount(short)} short)`,
  conditionHistory: 'Condition history',
  conditionChange: (from: string, to: string): string => `${from} → ${to}`,
  showAll: (count: number): string => `Show all ${formatCount(count)}`,
  added: (when: string): string => `Added ${when}.`,
  changed: (when: string): string => `Last changed ${when}.`,
  suggested: 'Some details were suggested from a photo.',
};
