import { greatest, median } from '../rank';
import type { Mark } from './marks';

/** Where an image's print is, in its pixels. */
interface Layout {
  /** Degrees clockwise that the lines run, from -90 to 90. They may still be upside down. */
  slope: number;
  letterSize: number;
  ink: number;
  /** The print's extent along and across its lines, from the image's centre. */
  box: { left: number; right: number; top: number; bottom: number };
}

interface Pair {
  mark: Mark;
  slope: number;
}

const LEAST_LETTERS = 3;
const SLOPE_SPREAD = 8;

/** A letter's nearest neighbour is in its own line, so the pairs show which way the lines run. */
export function findLayout(marks: Mark[], centre: { x: number; y: number }): Layout | null {
  const pairs = pairUp(marks.map((m) => ({ ...m, x: m.x - centre.x, y: m.y - centre.y })));
  const runningAt = (slope: number): Mark[] =>
    pairs.filter((pair) => gap(pair.slope, slope) <= SLOPE_SPREAD).map(({ mark }) => mark);
  const rough = greatest(steps(-90, 90, 3), (slope) => boldness(runningAt(slope))) ?? 0;
  const paired = runningAt(rough);
  if (paired.length < LEAST_LETTERS) return null;

  const letterSize = median(paired, ({ size }) => size, weight);
  const ink = median(paired, (mark) => mark.ink, weight);
  const letters = paired.filter((m) => m.size > letterSize / 3 && 255 - m.ink > (255 - ink) / 2);
  const near = steps(rough - SLOPE_SPREAD, rough + SLOPE_SPREAD, 0.2);
  const slope = greatest(near, (each) => alignment(turned(letters, each), letterSize)) ?? rough;

  const level = turned(letters, slope);
  // Narrow letters and punctuation at a line's end are not among the marks, hence the margins.
  const box = {
    left: Math.min(...level.map(({ x, size }) => x - 4 * size)),
    right: Math.max(...level.map(({ x, size }) => x + 4 * size)),
    top: Math.min(...level.map(({ y, size }) => y - 2 * size)),
    bottom: Math.max(...level.map(({ y, size }) => y + 2 * size)),
  };
  return { slope, letterSize, ink, box };
}

function pairUp(marks: Mark[]): Pair[] {
  const sorted = [...marks].sort((a, b) => a.y - b.y);
  return sorted.flatMap((mark, at) => {
    let reach = mark.size * 1.5;
    let nearest: Mark | undefined;
    for (const step of [-1, 1]) {
      for (let i = at + step, other = sorted[i]; other; other = sorted[(i += step)]) {
        if (Math.abs(other.y - mark.y) > reach) break;
        const distance = Math.sqrt((other.x - mark.x) ** 2 + (other.y - mark.y) ** 2);
        const alike = other.size < mark.size * 1.6 && mark.size < other.size * 1.6;
        if (alike && distance < reach) [reach, nearest] = [distance, other];
      }
    }
    if (!nearest) return [];
    return { mark, slope: (Math.atan2(nearest.y - mark.y, nearest.x - mark.x) * 180) / Math.PI };
  });
}

/** Print outweighs the many faint specks of a wooden table or a carpet. */
function weight({ size, ink }: Mark): number {
  return size * (255 - ink) ** 2;
}

function boldness(marks: Mark[]): number {
  return marks.reduce((sum, mark) => sum + weight(mark), 0);
}

/** Highest when the marks fall into few, narrow rows. */
function alignment(marks: Mark[], letterSize: number): number {
  const rows = new Map<number, number>();
  const add = (row: number, share: number): unknown => rows.set(row, (rows.get(row) ?? 0) + share);
  for (const { y } of marks) {
    const place = (y * 3) / letterSize;
    const row = Math.floor(place);
    add(row, row + 1 - place);
    add(row + 1, place - row);
  }
  return [...rows].reduce(
    (sum, [row, count]) => sum + count * (count + (rows.get(row + 1) ?? 0)),
    0,
  );
}

function turned(marks: Mark[], slope: number): Mark[] {
  const [sin, cos] = [Math.sin((slope * Math.PI) / 180), Math.cos((slope * Math.PI) / 180)];
  return marks.map(({ x, y, size, ink }) => ({
    x: x * cos + y * sin,
    y: y * cos - x * sin,
    size,
    ink,
  }));
}

/** The angle between two lines, whichever way each points. */
function gap(a: number, b: number): number {
  const difference = Math.abs(a - b) % 180;
  return Math.min(difference, 180 - difference);
}

function steps(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.round((to - from) / step) }, (_, at) => from + at * step);
}
