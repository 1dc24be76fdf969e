import { formatCount, plural } from './common';

/** `a, b and c` */
function listOf(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

export const storageText = {
  title: 'Storage',
  unplaced: (count: number): string =>
    count > 0 ? `${plural(count, 'item')} to put away` : 'No items to put away',
  putAway: 'Put away',
  noMatches: 'No places found',
  showAll: 'Show all places',
  loose: 'Not in any unit',
  expand: (name: string): string => `Expand ${name}`,
  collapse: (name: string): string => `Collapse ${name}`,
  addBay: 'Add a bay',
  addBayOrBox: 'Add a bay or a container',
  empty: {
    title: 'Where do you keep your stock?',
    message:
      'Start with a unit, such as a warehouse or a van. Units hold bays, and bays hold shelves and floor zones.',
  },
  presetsTitle: 'Add a unit with one tap',
  presets: ['Warehouse', 'Lock-up', 'Van', 'Workshop', 'Showroom', 'Trailer'],
  addPreset: (name: string): string => `Add ${name}`,
};

export const placeActionText = {
  addInside: 'Add a place inside',
  move: 'Move',
  moveTitle: (name: string): string => `Move ${name}`,
  moved: (what: string, to: string | undefined): string =>
    to ? `Moved ${what} to ${to}` : `${what} now has no location`,
  printLabels: 'Print labels',
  deleted: (name: string): string => `Deleted ${name}`,
  notEmpty: {
    title: (name: string): string => `${name} cannot be deleted`,
    message: (contents: readonly string[]): string =>
      `It still holds ${listOf(contents)}. Move or delete what is inside first.`,
    dismiss: 'OK',
  },
};

export const placeScreenText = {
  search: (name: string): string => `Search in ${name}`,
  places: 'Places',
  items: 'Items',
  addItem: 'Add item',
  moveTo: (name: string): string => `Move to ${name}`,
  moveHere: 'Move items here',
  scanIn: 'Scan things in',
  empty: {
    title: 'Nothing here yet',
    message: 'Add a new item, move some here, or scan things in.',
  },
};

export const kitText = {
  complete: 'Kit complete',
  allHere: 'Nothing is out or missing.',
  incomplete: 'Kit incomplete',
  partsShort: (short: number, parts: number): string =>
    `${formatCount(short)} of ${plural(parts, 'part')} ${short === 1 ? 'is' : 'are'} out, missing or broken.`,
  gaps: 'Out or missing',
  present: 'All here',
  out: (count: number, borrowers: readonly string[]): string =>
    `${formatCount(count)} out${borrowers.length > 0 ? ` with ${listOf(borrowers)}` : ''}`,
};

export const containerText = {
  newTitle: 'New container',
  editTitle: 'Edit container',
  location: 'Location',
  photos: 'Photos',
  kindHints: {
    box: 'A box, crate or case that items are kept in.',
    structureKit: 'The parts of one build. A kit shows what is out or missing from it.',
  },
};
