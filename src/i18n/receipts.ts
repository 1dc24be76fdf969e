import { formatCount, plural } from './common';

const MOST_LISTED = 6;

export const receiptText = {
  title: 'Import receipt',
  noun: 'receipt',
  photograph: 'Photograph receipt',
  choose: 'Choose photo',
  intro: {
    title: 'Add many items at once',
    message:
      'Lay the receipt flat in good light and fill the frame. You check every line before anything is added.',
  },
  waiting: 'Receipts on this device',
  taken: (when: string): string => `Taken ${when}`,
  states: {
    offline: 'Will process when online',
    reading: 'Reading the receipt…',
    delayed: 'Not read yet',
    failed: 'Could not be read',
    ready: 'Ready to review',
  },
  kept: 'The photo is kept on this device. Carry on working: it comes back for review under More, Import receipt.',
  delayed: 'The server could not read the photo just now. It is kept, and will be tried again.',
  failed: 'Type the lines from the photo, or take a sharper one.',
  fillIn: 'Fill in manually',
  toReview: (count: number): string => `${formatCount(count)} to review`,
  discard: 'Discard receipt',
  discardQuestion: {
    title: 'Discard this receipt?',
    message: 'Its photo and lines are removed from this device.',
  },
};

export const reviewText = {
  title: 'Review receipt',
  check: 'Check each line against the receipt. Prices are saved as unit cost.',
  photo: 'Receipt photo',
  enlarge: 'Tap to enlarge',
  line: (number: number): string => `Line ${number}`,
  name: 'Title',
  quantity: 'Quantity',
  price: 'Price each',
  priceNotRead: 'Not read',
  addLine: 'Add line',
  removeLine: (number: number): string => `Remove line ${number}`,
  lineRemoved: 'Line removed',
  total: (lines: number): string => `Total of ${plural(lines, 'line')}`,
  addAll: 'Add all',
  added: (count: number): string => `${plural(count, 'item')} added`,
  quantities: {
    title: 'Are these quantities right?',
    confirmLabel: 'Yes, add all',
    cancelLabel: 'Change them',
  },
  numberedTitles: (lines: readonly { title: string; quantity: string }[]): string =>
    [
      'These titles contain a number, which may be a pack size.\n',
      ...lines.slice(0, MOST_LISTED).map(({ title, quantity }) => `${quantity} × ${title}`),
      ...(lines.length > MOST_LISTED ? [`and ${lines.length - MOST_LISTED} more`] : []),
    ].join('\n'),
};
