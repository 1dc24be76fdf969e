import { formatCount, plural } from './common';

export const checkText = {
  title: 'Check',
  tabs: { condition: 'Condition', expiry: 'Expiry', restock: 'Restock' },
  settings: 'Warning settings',
};

export const conditionCheckText = {
  faultsOnly: 'Not OK',
  anyPlace: 'All places',
  choosePlace: 'Check one place',
  conditionOf: (title: string): string => `Condition of ${title}`,
  marked: (title: string, condition: string): string => `${title}: ${condition}`,
  noItems: {
    title: 'Nothing to check yet',
    message: 'Add items, then set the condition of each here.',
  },
  addItem: 'Add item',
  noMatches: { title: 'No items match', message: 'Change the search or the filters.' },
  showAll: 'Show all items',
};

export const expiryText = {
  when(date: string, daysLeft: number): string {
    if (daysLeft < 0) return `Expired on ${date}`;
    return daysLeft === 0 ? 'Expires today' : `In ${plural(daysLeft, 'day')}, on ${date}`;
  },
  window: (days: number): string =>
    `Expired, or expiring ${days === 0 ? 'today' : `within ${plural(days, 'day')}`}`,
  none: 'Nothing is expiring',
  noneUntil: (date: string): string =>
    `No item expires on or before ${date}. Give an item an expiry date to be warned here.`,
};

export const restockText = {
  heading: 'Below par · tap to enter a new count',
  shortfall: (count: number): string => `Short by ${formatCount(count)}`,
  level: (available: number, parLevel: number): string =>
    `${formatCount(available)} available, par level ${formatCount(parLevel)}`,
  onlyOut: (out: number): string =>
    `Only short because ${formatCount(out)} ${out === 1 ? 'is' : 'are'} out`,
  partlyOut: (out: number, toBuy: number): string =>
    `${formatCount(out)} out, ${formatCount(toBuy)} to buy`,
  warningsOff: 'Restock warnings are switched off, so these are not counted on the Check tab.',
  none: {
    title: 'Nothing to restock',
    message: 'No item is below its par level. Give an item a par level to be warned here.',
  },
  count: 'Quantity',
  countHint: (out: number): string =>
    out > 0 ? `All units, including ${formatCount(out)} out` : 'All the units you own',
  openItem: 'Open item',
  counted: (title: string, quantity: number): string =>
    `${title}: quantity ${formatCount(quantity)}`,
};
