import { plural } from './common';

export const photoText = {
  take: 'Take photo',
  choose: 'Choose photo',
  shutter: 'Take the picture',
  library: 'Choose from library',
  preparing: 'Preparing photo',
  need: {
    why: 'The app needs the camera to take photos.',
    otherwise: 'You can also choose a photo from your library.',
  },
  taken: (count: number): string => `${plural(count, 'photo')} added`,
  numbered: (index: number): string => `Photo ${index + 1}`,
  of: (name: string, index: number, count: number): string =>
    count === 1 ? `Photo of ${name}` : `Photo ${index + 1} of ${count}, ${name}`,
  position: (index: number, count: number): string => `${index + 1} / ${count}`,
  enlarge: 'Enlarge photo',
  previous: 'Previous photo',
  next: 'Next photo',
  makeCover: 'Use as cover',
  remove: 'Remove photo',
  notHere: 'This photo has not reached this device yet.',
  full: (most: number): string => `There is room for ${plural(most, 'photo')}.`,
  failures: {
    unreadablePhoto: 'That picture could not be read. Try a JPEG or PNG.',
    cannotStore: 'The photo was not kept. Free some space on this device and try again.',
    notTaken: 'The picture was not taken. Try again.',
    tooMany: 'There was no room for some of the photos that you chose.',
  },
};
