import { formatCount, plural } from './common';

export const packingText = {
  title: 'Packing lists',
  noun: 'packing list',
  newList: 'New packing list',
  editList: 'Edit list',
  lend: 'Lend or book these items',
  lendPacked: 'Lend or book',
  deleteList: 'Delete list',
  create: 'Create list',
  name: 'Name',
  nameExample: 'Such as Reception tables',
  event: 'Event, venue or couple',
  eventExample: 'Such as Amara and Jon, Oak Barn',
  deleted: (name: string): string => `Deleted ${name}`,
  progress: (packed: number, total: number): string =>
    total === 0 ? 'No items yet' : `${formatCount(packed)}/${formatCount(total)} packed`,
  noLists: {
    title: 'No packing lists yet',
    message: 'Make one for each event, then tick items off as they go into the van.',
  },
  noRows: {
    title: 'Nothing to pack yet',
    message: 'Add whole categories or tags, or choose items one by one.',
  },
  addItems: 'Add items',
  addByFilter: 'Add by category or tag',
  addByHand: 'Choose items',
  alreadyListed: 'Already on the list',
  added: (count: number): string => `Added ${plural(count, 'item')}`,
};

export const packingRowText = {
  quantity: 'Quantity needed',
  needed: (count: number): string => `${formatCount(count)} needed`,
  change: (title: string): string => `Change quantity of ${title}`,
  available: (count: number): string => `${formatCount(count)} available now`,
  onlyAvailable: (count: number): string => `Only ${formatCount(count)} available`,
  remove: 'Remove from list',
  removed: (title: string): string => `Removed ${title}`,
};

export const packingFilterText = {
  categories: 'Categories',
  tags: 'Tags',
  amount: 'How many of each',
  amounts: { one: 'One', all: 'All we own' },
  add: (count: number): string => `Add ${plural(count, 'item')}`,
  nothingToChoose:
    'There are no categories or tags yet. Give them to items first, or choose items one by one.',
  choose: 'Items in any of the chosen categories or tags are added.',
  allListed: 'No further items match. Any that do are on the list already.',
};

export const packingScanText = {
  title: 'Scan to pack',
  hint: 'Scan an item, a box or a kit',
  packed: (name: string): string => `Packed ${name}`,
  packedAndAdded: (name: string, added: number): string =>
    `Packed ${name}. ${plural(added, 'item was', 'items were')} not on the list and ${added === 1 ? 'has' : 'have'} been added.`,
  alreadyPacked: (name: string): string => `${name} is already packed`,
  undo: (name: string): string => `Undo ${name}`,
  isLocation: (name: string): string => `${name} is a location. Scan an item, a box or a kit.`,
  nothingInside: (name: string): string => `${name} has nothing in it to pack`,
  toPack: 'Still to pack',
  allPacked: 'Everything is packed.',
};
