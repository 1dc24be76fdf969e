import { formatCount, plural } from './common';

/** `Chair · 20 available`. Parts that do not apply are left out. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `180 × Chair` */
export function unitsOf(qty: number, title: string): string {
  return `${formatCount(qty)} × ${title}`;
}

/** The first few lines of a long list, and how many follow. */
export function firstFew(lines: readonly string[], most = 5): string[] {
  const rest = lines.length - most;
  return rest > 1 ? [...lines.slice(0, most), `and ${formatCount(rest)} more`] : [...lines];
}

export const statusNames = {
  overdue: 'Overdue',
  open: 'Open',
  upcoming: 'Upcoming',
  closed: 'Closed',
};

export const countText = {
  out: (qty: number): string => `${formatCount(qty)} out`,
  stillOut: (qty: number): string => `${formatCount(qty)} still out`,
  available: (qty: number): string => `${formatCount(qty)} available`,
  planned: (qty: number): string => `${formatCount(qty)} planned`,
  toLend: (qty: number): string => `${formatCount(qty)} to lend`,
  lent: (qty: number): string => `${formatCount(qty)} lent`,
  returned: (qty: number): string => `${formatCount(qty)} returned`,
  damaged: (qty: number): string => `${formatCount(qty)} damaged`,
  broken: (qty: number): string => `${formatCount(qty)} broken`,
  missing: (qty: number): string => `${formatCount(qty)} missing`,
  found: (qty: number): string => `${formatCount(qty)} found`,
  repaired: (qty: number): string => `${formatCount(qty)} repaired`,
  short: (qty: number): string => `${formatCount(qty)} short`,
  excess: (qty: number): string => `${formatCount(qty)} too many`,
  resolved: 'Done',
};

export const outText = {
  title: 'Out',
  views: { label: 'View', sessions: 'Sessions', items: 'Still out' },
  search: { sessions: 'Search borrowers', items: 'Search items or borrowers' },
  filters: { all: 'All', ...statusNames, unsettled: 'Unsettled' },
  newSession: 'New session',
  due: (when: string): string => `Due ${when}`,
  starts: (when: string): string => `Starts ${when}`,
  closed: (when: string): string => `Closed ${when}`,
  toPay: (amount: string): string => `${amount} to pay`,
  toRefund: (amount: string): string => `${amount} to refund`,
  depositHeld: 'Deposit held',
  creditDue: 'Credit to give',
  shortOfStock: 'Short of stock',
  none: {
    title: 'Nothing lent yet',
    message: 'Start a session to lend stock today, or to book it for a later event.',
  },
  allIn: { title: 'Everything is in', message: 'What you lend shows here until it comes back.' },
  noMatch: { title: 'Nothing matches', message: 'Try fewer words, or look through everything.' },
  showAll: 'Show all',
};

export const termsText = {
  editTitle: 'Edit session',
  borrower: 'Borrower',
  borrowerPlaceholder: 'A person, couple or company',
  pickBorrower: (name: string): string => `Use ${name}`,
  contact: 'Contact note',
  contactPlaceholder: 'Phone, venue, who collects',
  start: 'Start',
  startsLater: 'It starts later, so it is a booking.',
  due: 'Due',
  length: (days: number, zone: string | null): string =>
    joinParts(plural(days, 'day'), zone && `${zone.replace(/_/g, ' ')} time`),
  beforeExtensions: 'as first agreed, before any extension',
  rental: 'Rental',
  rentalMeta: 'Keep prices, fees and payments',
  taxRate: 'Tax rate',
  taxHint: 'For this session only. Leave it empty for no tax.',
  quantityOf: (title: string): string => `Quantity of ${title}`,
  fromList: (name: string, items: number): string =>
    `${plural(items, 'item')} from “${name}” will be planned on this session.`,
  create: 'Start session',
  book: 'Create booking',
};

export const sessionText = {
  noun: 'session',
  views: { label: 'Part of the session', items: 'Items', bill: 'Bill', history: 'History' },
  kind: (isRental: boolean): string => (isRental ? 'Rental' : 'Loan'),
  extended: (times: number): string => (times === 1 ? 'Extended' : `Extended ×${times}`),
  from: (when: string): string => `From ${when}`,
  progress: (out: number, lent: number): string =>
    out > 0
      ? `${formatCount(lent - out)} of ${formatCount(lent)} checked in · ${countText.stillOut(out)}`
      : `All accounted for (${formatCount(lent)} lent)`,
  excess: (qty: number): string => `${formatCount(qty)} more came back than went out`,
  scanToLend: 'Scan to lend',
  scanToReturn: 'Scan to return',
  planItem: 'Plan an item',
  planKit: 'Plan a box or kit',
  lendPlanned: 'Lend all planned',
  returnAll: 'Return all',
  edit: 'Edit details',
  close: 'Close session',
  cancelBooking: 'Cancel booking',
  reopen: 'Reopen session',
  closedToast: 'Session closed',
  cancelledToast: 'Booking cancelled',
  looseItems: 'Loose items',
  unknownItem: 'Unknown item',
  empty: {
    open: { title: 'Nothing lent yet', message: 'Scan labels, or add items by name.' },
    upcoming: {
      title: 'Nothing planned yet',
      message: 'Plan what this event needs, and see whether it is free on those dates.',
    },
    closed: { title: 'Nothing was lent', message: 'Reopen the session to use it again.' },
  },
  line: {
    lend: 'Lend',
    takeBack: 'Return or mark missing',
    plan: 'Change planned quantity',
    price: 'Change price',
    open: 'Open item',
  },
};

export const planText = {
  quantity: 'Planned quantity',
  free: (qty: number): string => `${formatCount(qty)} free on these dates`,
  remove: 'Take off the plan',
  clashTitle: 'Not enough stock on these dates',
  clash: (title: string, short: number, rivals: readonly string[]): string =>
    `${title}: ${countText.short(short)}.` +
    (rivals.length > 0 ? ` Also needed by ${firstFew(rivals, 3).join(', ')}.` : ''),
  rival: (name: string, when: string): string => `${name} (${when})`,
  overdueRival: 'overdue',
};

export const extendText = {
  title: 'Extend',
  newDue: 'New due date',
  now: (when: string): string => `Currently due ${when}`,
  moreDays: (days: number): string => (days === 7 ? '+1 week' : `+${plural(days, 'day')}`),
  fee: 'Extension fee',
  feeHint: (days: number, amount: string): string =>
    `The rent on what is still out for ${plural(days, 'more day')} is ${amount}.`,
  lateFeeCharged:
    'A late fee is already on the bill. If this extension covers its days, a credit will be proposed.',
  confirm: 'Extend session',
  done: (when: string): string => `Extended to ${when}`,
};

export const itemLendingText = {
  current: 'Out and booked',
  lend: 'Lend or book',
  none: 'Nobody has this item, and it is not booked.',
  past: 'Past sessions',
  more: (count: number): string => `Show earlier sessions (${formatCount(count)})`,
};

export const lossText = {
  title: 'Missing and broken',
  note: 'These units are out of stock until they are found or repaired.',
  showAll: (count: number): string => `Show all ${formatCount(count)}`,
  recover: { missing: 'Mark found', broken: 'Mark repaired' },
  howMany: { missing: 'Units found', broken: 'Units repaired' },
  confirm: 'Put back in stock',
  done: (units: string): string => `${units} back in stock`,
  creditDue: (name: string): string => `${name} has a credit waiting on their bill`,
};

export const lendingFailures = {
  notAvailable: (available: number): string => `Only ${formatCount(available)} available`,
  notOut: (out: number): string =>
    out > 0 ? `Only ${countText.stillOut(out)}` : 'None of it is out on this session',
  notLost: (lost: number): string => `Only ${formatCount(lost)} to bring back`,
  amountTooLarge: {
    discount: (most: string): string => `That is more than the bill, which comes to ${most}`,
    refund: (most: string): string => `That is more than the ${most} paid`,
  },
  plain: {
    noUnits: 'Enter 1 or more',
    noAmount: 'Enter an amount above 0',
    notLater: 'Choose a time after the present due date',
    dueBeforeStart: 'Choose a time after the start',
    sessionClosed: 'This session is closed. Reopen it to change it.',
    flagged: 'Settle what needs attention on this session first.',
    hasMoney: 'This rental has payments. Undo them before making it a plain loan.',
    alreadyReturned: 'Some of these units have come back. Undo their return first.',
    alreadyRecovered: 'Some of these units were found or repaired. Undo that first.',
    alreadyCredited: 'A credit was given for this charge. Undo that first.',
    lentAgain: 'Some of these units have been lent again. Undo that first.',
    depositUsed: 'This deposit was applied or refunded. Undo that first.',
  },
  unitsStillOut: (out: number): string =>
    `${plural(out, 'unit is', 'units are')} still out. Return them or mark them missing first.`,
};
