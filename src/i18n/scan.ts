import { plural } from './common';

export const codedNames = { item: 'Item', container: 'Container', location: 'Location' };

type CodedType = keyof typeof codedNames;

const SHOWN_CHARACTERS = 48;

/** A sticker can hold a whole web address. */
export const clippedCode = (code: string): string =>
  code.length > SHOWN_CHARACTERS ? `${code.slice(0, SHOWN_CHARACTERS)}…` : code;

export const scanText = {
  title: 'Scan',
  hint: 'Point at a QR code or barcode',
  need: {
    why: 'The app needs the camera to read QR codes and barcodes.',
    otherwise: 'You can also type a code or use a hardware scanner.',
  },
  type: 'Type a code',
  submit: 'Enter',
  unknownCode: 'Unknown code',
  unknown: 'Nothing on this device has this code.',
  nothingHas: (code: string): string => `Nothing has the code ${clippedCode(code)}`,
  assign: 'Assign',
  nearMatches: 'Did you mean',
  assignToItem: 'Assign to an item',
  assignToPlace: 'Assign to a container or location',
  newItem: 'New item with this code',
  assigned: (name: string): string => `Code assigned to ${name}`,
  open: 'Open',
};

export const codeText = {
  label: 'QR code',
  hint: 'Any sticker or barcode works. Or make a new code and print its label.',
  scan: 'Scan a sticker',
  aimAtSticker: 'Point at the sticker',
  mint: 'New code',
  duplicate: (type: CodedType, name: string): string =>
    `This code is already on the ${type} “${name}”.`,
  tooLong: 'This code is too long to keep. Use another sticker.',
  replaceQuestion: (code: string) =>
    ({
      title: 'Replace the code?',
      message: `Labels already printed with ${clippedCode(code)} will stop working.`,
      confirmLabel: 'Replace',
      danger: true,
    }) as const,
};

export const putAwayText = {
  title: 'Put away',
  firstHint: 'Scan a shelf or a box',
  hint: (place: string): string => `Scan what goes in ${place}`,
  start: 'First scan the shelf or box that you are filling. Then scan each thing as it goes in.',
  choose: 'Choose a place',
  change: 'Change',
  filling: (place: string): string => `Now filling ${place}`,
  fill: 'Fill',
  placeFirst: (name: string): string => `Scan a shelf or a box first, then ${name}`,
  moved: (name: string, place: string): string => `${name} is now in ${place}`,
  into: (place: string): string => `In ${place}`,
  tally: (count: number): string => `${plural(count, 'thing')} put away`,
  nothingYet: 'What you scan is listed here. Scan another shelf to move on to it.',
  undo: (name: string): string => `Undo ${name}`,
  undone: (name: string): string => `${name} is back where it was`,
  movedSince: 'It has been moved again since, so it was left where it is.',
};
