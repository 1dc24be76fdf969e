import { plural } from './common';

export const labelText = {
  title: 'Label',
  what: 'label',
  link: 'Print or share QR',
  addLink: 'Add a QR code',
  noCode: 'No code yet',
  noCodeHelp: 'Make a code and print its label, or use a sticker or barcode that is already on it.',
  picture: (code: string): string => `QR code ${code}`,
  replace: 'Replace the code',
  mintHelp: 'Made by the app, ready to print',
  scanHelp: 'Use a label that is already printed',
  withContents: 'Label everything inside',
  copies: 'Copies',
};

export const sheetText = {
  title: 'Label sheets',
  what: 'What to label',
  whatExample: 'Items, places or blank codes',
  sources: {
    chosen: 'Chosen items',
    place: 'A place and all in it',
    uncoded: 'Items with no code',
    item: 'All items',
    container: 'All containers',
    location: 'All locations',
    blank: 'Blank codes',
  },
  placeSource: (name: string): string => `${name} and all in it`,
  blankCount: 'How many',
  blankHelp: 'Stick them on first. Scanning one later lets you assign it.',
  willMint: (count: number): string => `${plural(count, 'new code')} will be made when you print.`,
  nothing: 'There is nothing here to label. Choose something else, or print blank codes.',
  tooMany: (most: number): string =>
    `Print at most ${plural(most, 'label')} at a time. Choose one place or fewer items.`,
  paper: 'Paper',
  papers: { a4: 'A4', letter: 'Letter' },
  size: 'Label size',
  sizes: { small: 'Small', medium: 'Medium', large: 'Large' },
  layout: (width: number, height: number, count: number, id: string): string =>
    `${Math.round(width)} × ${Math.round(height)} mm, ${count} to a sheet. Fits Avery ${id}.`,
  start: 'Start at label',
  startHelp: 'Skips the stickers already peeled off the first sheet.',
  appLinks: 'Open from a phone’s own camera',
  appLinksHelp: 'Puts an app link in each code, which makes it denser.',
  summary: (labels: number, sheets: number): string =>
    `${plural(labels, 'label')} on ${plural(sheets, 'sheet')}. Print one-sided, at 100% scale.`,
  print: 'Print',
  share: 'Share PDF',
  savePdf: 'Save as PDF',
  tooDense: (name: string): string =>
    `The code of “${name}” is too long to scan at this size. Choose a larger label.`,
  failed: 'The labels could not be prepared. Try again, or try fewer at a time.',
};
