import type { Grey } from './image';

/** A patch of ink with the build of a letter. */
export interface Mark {
  x: number;
  y: number;
  /** Its longer side, which for most letters is their height. */
  size: number;
  /** The grey of its darkest pixel. */
  ink: number;
}

const INK_BELOW = 205;
const LEAST_SIZE = 6;
const MOST_MARKS = 3_000;

/** Finds the marks of an evenly lit image. Of too many, the darkest are kept. */
export function findMarks({ data, width, height }: Grey): Mark[] {
  const unseen = Uint8Array.from(data);
  const marks: Mark[] = [];
  const frontier: number[] = [];
  const reach = (at: number): void => {
    if ((unseen[at] ?? 255) >= INK_BELOW) return;
    unseen[at] = 255;
    frontier.push(at);
  };

  for (let start = 0; start < unseen.length; start++) {
    reach(start);
    if (frontier.length === 0) continue;
    let [left, right, top, bottom, area, ink] = [width, 0, height, 0, 0, 255];
    for (let at = frontier.pop(); at !== undefined; at = frontier.pop()) {
      const x = at % width;
      const y = (at - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      ink = Math.min(ink, data[at] ?? ink);
      area++;
      if (x > 0) reach(at - 1);
      if (x < width - 1) reach(at + 1);
      if (y > 0) reach(at - width);
      if (y < height - 1) reach(at + width);
    }
    const size = Math.max(right - left, bottom - top) + 1;
    const breadth = Math.min(right - left, bottom - top) + 1;
    // Rules, creases, bar codes and the paper's edge are too thin for their length.
    if (size >= LEAST_SIZE && breadth * 4 >= size && area * 8 >= size * size) {
      marks.push({ x: (left + right) / 2, y: (top + bottom) / 2, size, ink });
    }
  }
  return marks.sort((a, b) => a.ink - b.ink).slice(0, MOST_MARKS);
}
