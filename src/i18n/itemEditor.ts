import { formatCount } from './common';

export const itemFieldNames = {
  title: 'Title',
  quantity: 'Quantity',
  photoIds: 'Photos',
  place: 'Location or container',
  tags: 'Tags',
  condition: 'Condition',
  notes: 'Notes',
  qrCode: 'QR code',
  rentalPrice: 'Rental price',
  rentalUnit: 'Rental unit',
  unitCost: 'Unit cost',
  expiryDate: 'Expiry date',
  parLevel: 'Par level',
};

export const rentalUnitNames = { day: 'Per day', event: 'Per event' };

export const editorText = {
  newTitle: 'New item',
  editTitle: 'Edit item',
  titleExample: 'Such as Gold Chiavari chair',
  pricing: 'Rental and cost',
  warnings: 'Warnings',
  unitCostHint: 'The charge to propose when one is lost.',
  parHint: 'Warns when fewer than this are on hand.',
  saveThenNext: 'Save and add another',
  added: (title: string): string => `“${title}” added`,
  preparingPhoto: 'Adding the photo…',
  saved: 'Changes saved',
  view: 'View',
  check: (fields: readonly string[]): string => `Not saved. Check: ${fields.join(', ')}`,
  titleRequired: 'Give the item a title',
  wholeNumber: 'Enter a whole number',
  tooMany: (most: number): string => `Use at most ${formatCount(most)}`,
};

export const quantityText = {
  picker: 'Choose a quantity',
  question: 'The title has a number. Is it the quantity?',
  use: (count: number): string => `Use ${formatCount(count)}`,
  keep: (count: number): string => `Keep ${formatCount(count)}`,
  blocked: 'Choose a quantity to save',
  includingOut: (out: number): string => `All units, including ${formatCount(out)} out`,
  fewerThanOut: (out: number): string =>
    `${formatCount(out)} are out. Count them too, or mark them missing on their session.`,
};

export const proposalText = {
  title: 'Suggested from the photo',
  check: 'Check the highlighted fields. Nothing is saved until you accept them.',
  accept: 'Accept',
  blocked: 'Accept or discard the suggestions to save',
  nothingBlank: (title: string): string =>
    `The photo suggests “${title}”. What you typed has been kept.`,
};
