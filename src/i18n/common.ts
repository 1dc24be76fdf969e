export const common = {
  appName: 'Inventory Catalogue',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  remove: 'Remove',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  scan: 'Scan',
  search: 'Search',
  undo: 'Undo',
  retryUpload: 'Upload failed — retry',
  none: 'None',
  choose: 'Choose',
  loading: 'Loading…',
  moreActions: 'More actions',
  clearSearch: 'Clear search',
  noMatches: 'Nothing matches. Try fewer words.',
  create: (name: string): string => `Create “${name}”`,
  clearField: (label: string): string => `Clear ${label}`,
  increase: (label: string): string => `Increase ${label}`,
  decrease: (label: string): string => `Decrease ${label}`,
};

export const unsavedQuestion = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: common.discard,
  cancelLabel: 'Keep editing',
  danger: true,
};

export const dateText = {
  choose: 'Choose a date',
  time: 'Time',
  timeHint: 'Such as 14:30 or 2:30 pm',
  badTime: 'Enter a time such as 14:30',
  previousYear: 'Previous year',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  nextYear: 'Next year',
};

export const fieldText = {
  required: 'Fill this in',
  tooLong: (most: number): string => `Use at most ${formatCount(most)} characters`,
  tooLarge: (most: number): string => `Enter ${formatCount(most)} or less`,
  tooSmall: (least: number): string => `Enter ${formatCount(least)} or more`,
};

const failures = {
  forbidden: 'Only an admin can do this.',
  notFound: 'This record is no longer here. Someone may have deleted it.',
  offline: 'The server cannot be reached. Check your connection and try again.',
  serverError: 'The server had a problem. Try again in a moment.',
  signedOut: 'Your sign-in has ended. Sign in again.',
  removed: 'You are no longer a member of this organisation.',
  notANumber: 'Enter a number',
  ambiguousNumber: 'Write it without a thousands mark, such as 1234.00',
  tooManyDecimals: 'That has too many decimals',
  negativeNumber: 'Enter 0 or more',
  numberTooLarge: 'That number is too large',
};

type SharedFailure =
  | { kind: keyof typeof failures }
  | { kind: 'invalid'; field: string; detail: string }
  | { kind: 'refused'; message: string };

/** Words what any command, server call or typed number can end in. */
export function describeFailure(failure: SharedFailure): string {
  if (failure.kind === 'refused') return failure.message;
  if (failure.kind === 'invalid') return `Check the ${spellOut(failure.field)}. ${failure.detail}`;
  return failures[failure.kind];
}

/** `borrowerName` gives `borrower name`. */
function spellOut(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

/** `12,000` */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Keeps a number on one line with what it counts. */
export function unbroken(phrase: string): string {
  return phrase.replace(' ', '\u00A0');
}

/** `1 item`, `1,200 items` */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
