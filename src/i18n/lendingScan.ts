import { formatCount, plural } from './common';

export const scanText = {
  modes: { label: 'Mode', lend: 'Lend', return: 'Return' },
  hint: { lend: 'Scan what goes out', return: 'Scan what comes back' },
  tally: {
    lend: (units: number): string => `Lent just now: ${formatCount(units)}`,
    return: (units: number): string => `Checked in just now: ${formatCount(units)}`,
  },
  waiting: { lend: 'Still to lend', return: 'Still out' },
  help: {
    lend: 'One scan is one unit, and a box or kit goes as a whole. For many, scan once and tap the row to type the number.',
    return:
      'One scan is one unit. Tap a row to type a number, or to report damaged, broken or missing units.',
  },
  nothingOut: 'Nothing is out on this session.',
  undoLast: 'Undo last',
  undone: (what: string): string => `Undone: ${what}`,
  chooseItem: 'Choose an item',
  chooseKit: 'Choose a box or kit',
  search: { lend: 'Add item', return: 'Find item' },
  kit: 'Box or kit',
  change: (units: string): string => `${units}, change`,
  moved: {
    lend: (what: string): string => `Lent ${what}`,
    return: (what: string): string => `Returned ${what}`,
  },
  group: (name: string | undefined, units: number): string =>
    (name ? `${name}, ` : '') + plural(units, 'unit'),
  nothingToLend: 'Nothing left to lend',
  short: (parts: readonly string[]): string => `Short of ${parts.join(', ')}.`,
  beyondPlan: (qty: number): string => `That is ${formatCount(qty)} more than planned.`,
  noKits: 'There is no box or kit with anything in it.',
  refused: (name: string, reason: string): string => `${name}: ${reason}`,
  isPlace: (name: string): string => `${name} is a place. Scan an item, a box or a kit.`,
  cautions: {
    damaged: (title: string): string => `${title} is marked damaged.`,
    broken: (title: string): string => `${title} is marked broken.`,
    missing: (title: string): string => `${title} is marked missing.`,
    expired: (title: string): string => `${title} has expired.`,
  },
};

export const lendText = { quantity: 'Quantity', confirm: 'Lend' };

export const returnText = {
  states: { ok: 'Returned OK', damaged: 'Damaged', broken: 'Broken', missing: 'Missing' },
  left: (out: number, left: number): string =>
    left < 0
      ? `That is more than the ${formatCount(out)} out.`
      : `Of ${formatCount(out)} out, ${left > 0 ? formatCount(left) : 'none'} will stay out.`,
  effect: 'Broken and missing units leave the stock. Damaged ones stay in it.',
  note: 'Note',
  photo: 'Photo',
  addEvidence: 'Add a note or photo',
  confirm: 'Record return',
};
