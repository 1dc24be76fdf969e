export const placeKinds = {
  unit: { name: 'Unit', one: 'unit', many: 'units', example: 'Warehouse' },
  bay: { name: 'Bay', one: 'bay', many: 'bays', example: 'Bay 1' },
  shelf: { name: 'Shelf', one: 'shelf', many: 'shelves', example: 'Shelf A' },
  zone: { name: 'Floor zone', one: 'zone', many: 'zones', example: 'Zone 1' },
  box: { name: 'Box', one: 'box', many: 'boxes', example: 'Linen box 1' },
  structureKit: { name: 'Structure kit', one: 'kit', many: 'kits', example: 'Wedding arch' },
};

/** Words in a unit's name that say what it is. */
export const unitWords = {
  vehicle: /\b(van|truck|lorry)\b/i,
  trailer: /\btrailer\b/i,
  lockUp: /\b(lock-?up|garage)\b/i,
  workshop: /\bworkshop\b/i,
  showroom: /\b(showroom|studio|shop|office)\b/i,
};

export const placeText = {
  none: 'No place yet',
  noLocation: 'No location',
  empty: 'Empty',
  search: 'Search places',
  noMatches: 'No place has that name or code.',
  add: 'Add a place',
  addIn: (name: string): string => `Add a place in ${name}`,
  open: (name: string): string => `Open ${name}`,
};

export const placePickerText = {
  all: 'All places',
  choose: (name: string): string => `Choose ${name}`,
  upTo: (name: string): string => `Back to ${name}`,
  noPlaces: 'There are no places yet. Add your first, such as a warehouse or a van.',
  nothingInside: 'There are no places inside this one.',
};

export const placeFormText = {
  name: 'Name',
  kind: 'Type',
  example: (name: string): string => `Such as ${name}`,
  addAnother: 'Add and next',
  added: (name: string): string => `Added ${name}`,
  rename: (name: string): string => `Rename ${name}`,
};

export const placeFailures = {
  placeGone: 'That place has been deleted. Choose another.',
  wrongParent: 'Bays go in units, and shelves and floor zones go in bays.',
  nameTaken: (noun: string, name: string): string =>
    `There is already a ${noun} called “${name}” there.`,
};
