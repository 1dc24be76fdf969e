import { formatCount, plural } from './common';

export const itemListText = {
  title: 'Items',
  places: 'Places',
  count: (shown: number, all: number): string =>
    shown === all ? plural(all, 'item') : `${formatCount(shown)} of ${plural(all, 'item')}`,
  emptyTitle: 'No items yet',
  emptyMessage:
    'Start your catalogue by hand, from a receipt, or from a label that is already on something.',
  importReceipt: 'Import receipt',
  importSheet: 'Import a spreadsheet',
  exportSheet: 'Export a spreadsheet',
  noMatchTitle: 'No items match',
  noMatchMessage: 'Try fewer words, or take a filter off.',
  showAll: 'Show all items',
  sortBy: 'Sort by',
  sorts: {
    title: 'A to Z',
    newest: 'Newest',
    changed: 'Recently changed',
    most: 'Highest quantity',
    fewest: 'Lowest quantity',
    expiry: 'Soonest expiry',
  },
};

export const filterText = {
  condition: 'Condition',
  location: 'Location',
  nowhere: 'No place yet',
  whereabouts: 'Out or in',
  out: 'Out',
  in: 'In',
  outChoice: 'Out on a session',
  inChoice: 'In and available',
  expiring: 'Expiring',
  belowPar: 'Below par',
  clear: 'Clear filters',
  /** `Linen +2` */
  summary: ([first = '', ...others]: readonly string[]): string =>
    others.length === 0 ? first : `${first} +${others.length}`,
};

export const selectionText = {
  start: 'Select items',
  count: (count: number): string => `${formatCount(count)} selected`,
  all: 'Select all',
  none: 'Select none',
  move: 'Move',
  tag: 'Tags',
  categorise: 'Category',
  label: 'Labels',
  forSelection: (action: string): string => `${action}: selected items`,
  moveTitle: (count: number): string => `Move ${plural(count, 'item')} to`,
  tagTitle: (count: number): string => `Tags of ${plural(count, 'item')}`,
  categoryTitle: (count: number): string => `Category of ${plural(count, 'item')}`,
  moved: (count: number): string => `${plural(count, 'item')} moved`,
  tagged: (name: string, count: number): string => `“${name}” added to ${plural(count, 'item')}`,
  untagged: (name: string, count: number): string => `“${name}” taken off ${plural(count, 'item')}`,
  categorised: (count: number): string => `Category changed on ${plural(count, 'item')}`,
  unchanged: 'Nothing needed changing',
  askToDelete: (count: number): string => `Delete ${plural(count, 'item')}?`,
  deleteMessage: 'They leave the catalogue for the whole team.',
};

export const unplacedText = {
  title: 'No place yet',
  putAway: 'Put away',
  choose: 'Move items',
  emptyTitle: 'Everything has a place',
  emptyMessage: 'Items that are saved without a location or container wait here.',
  toStorage: 'Go to Storage',
};

export const namedItemsText = {
  emptyTitle: 'No items here',
  emptyMessage: (name: string): string =>
    `Choose “${name}” in an item’s editor, or select several items on the Items tab.`,
  toItems: 'Go to Items',
};

export const deletedItemsText = {
  title: 'Deleted items',
  search: 'Search deleted items',
  restore: 'Restore',
  restoreItem: (title: string): string => `Restore ${title}`,
  emptyTitle: 'No deleted items',
  emptyMessage: 'An item that is deleted can be restored from here.',
  goneTitle: (title: string): string => `“${title}” was deleted`,
  goneMessage: 'Past sessions and bills still name it. Restore it to use it again.',
};
