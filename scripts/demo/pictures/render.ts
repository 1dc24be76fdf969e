import sharp from 'sharp';
import { decor } from './decor';
import { furniture } from './furniture';
import { gear } from './gear';
import { moved, paint, tint } from './shapes';
import { tabletop } from './tabletop';

const drawings = { ...furniture, ...tabletop, ...decor, ...gear };

type Subject = keyof typeof drawings;
type Colour = keyof typeof paint;
export type Picture = `${Colour} ${Subject}`;

/** These hang, or are seen from above, so they cast no shadow on a floor. */
const FLOORLESS = new Set<Subject>([
  'rug',
  'runner',
  'napkin',
  'plate',
  'charger',
  'fork',
  'knife',
  'spoon',
  'garland',
  'neon',
  'festoon',
  'chandelier',
  'pendant',
  'floor',
  'microphone',
  'mixer',
  'cable',
  'clamp',
]);

/** Pale things need a deeper backdrop than their own colour would give. */
const BACKDROPS: Partial<Record<Colour, string>> = {
  white: '#B9C7CF',
  ivory: '#C3CBB9',
  black: '#E6E0D6',
};

/** A studio shot of one thing, as a JPEG. A square crop of its middle holds all of it. */
export function renderPicture(picture: Picture): Promise<Buffer> {
  const [colour, subject] = picture.split(' ') as [Colour, Subject];
  const backdrop = BACKDROPS[colour] ?? tint(paint[colour], 0.76);
  const floor = `<rect y="196" width="360" height="60" fill="${tint(backdrop, -0.05)}" opacity=".7"/>
    <ellipse cx="180" cy="209" rx="84" ry="7" opacity=".2" filter="url(#soft)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="810" viewBox="0 -14 360 270">
    <radialGradient id="wall" r=".75">
      <stop stop-color="${tint(backdrop, 0.35)}"/><stop offset="1" stop-color="${backdrop}"/>
    </radialGradient>
    <filter id="soft" x="-1" y="-2" width="3" height="5"><feGaussianBlur stdDeviation="5"/></filter>
    <rect y="-14" width="360" height="270" fill="url(#wall)"/>
    ${FLOORLESS.has(subject) ? '' : floor}
    ${moved('translate(80 27)', ...drawings[subject](paint[colour]))}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
