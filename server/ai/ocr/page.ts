import { evenLight, open, shrink, toGrey, type Grey } from './image';
import { findLayout } from './layout';
import { findMarks } from './marks';

/** A photo's print: cut out, level, and black on white. It may be upside down. */
export interface Page extends Grey {
  letterSize: number;
}

/** How a page is put to the reader, which errs differently with each. */
export interface Print {
  letterSize: number;
  /** Joins the dots of thermal and pin printers. */
  blur: number;
}

const SURVEY_PIXELS = 1_500_000;
const MOST_LETTER_SIZE = 48;
const MOST_PRINT_PIXELS = 6_000_000;

/** Gives null for an image with no lines of dark marks in it. */
export async function findPage(image: Grey): Promise<Page | null> {
  const survey = await evenLight(await shrink(image, SURVEY_PIXELS));
  const layout = findLayout(findMarks(survey), { x: survey.width / 2, y: survey.height / 2 });
  if (!layout) return null;

  const { slope, letterSize, ink, box } = layout;
  const wanted = survey.width * survey.height * (MOST_LETTER_SIZE / letterSize) ** 2;
  const needsDetail = letterSize < MOST_LETTER_SIZE && image.width > survey.width;
  const even = needsDetail ? await evenLight(await shrink(image, wanted)) : survey;
  const level = await toGrey(open(even).rotate(-slope, { background: 'white' }));

  const scale = even.width / survey.width;
  const place = (offset: number, length: number): number =>
    Math.round(Math.min(length, Math.max(0, length / 2 + offset * scale)));
  const [left, top] = [place(box.left, level.width), place(box.top, level.height)];
  const width = place(box.right, level.width) - left;
  const height = place(box.bottom, level.height) - top;
  const gain = 255 / (255 - ink);
  const cut = open(level)
    .extract({ left, top, width, height })
    .linear(gain, -gain * ink);
  return { ...(await toGrey(cut)), letterSize: letterSize * scale };
}

export async function upsideDown(page: Page): Promise<Page> {
  return { ...page, ...(await toGrey(open(page).rotate(180))) };
}

/** A few lines from the middle: enough to tell which way up the page is. */
export function middleOf(page: Page): Page {
  const height = Math.min(page.height, Math.round(page.letterSize * 12));
  const start = Math.floor((page.height - height) / 2) * page.width;
  return { ...page, height, data: page.data.subarray(start, start + height * page.width) };
}

export function printPage(page: Page, { letterSize, blur }: Print): Promise<Buffer> {
  const mostScale = Math.sqrt(MOST_PRINT_PIXELS / (page.width * page.height));
  const scale = Math.min(letterSize / page.letterSize, mostScale);
  return open(page)
    .resize(Math.ceil(page.width * scale))
    .blur(blur)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
