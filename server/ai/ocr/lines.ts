import type { TextLine, Word } from './engine';

const SURE = 75;

/** Patterns and upside-down print are read as short or doubtful words. */
export function isSureWord({ text, confidence }: Word): boolean {
  return confidence >= SURE && /\p{L}{3}/u.test(text);
}

export function sureLetters(lines: readonly TextLine[]): number {
  return lines
    .flat()
    .filter(isSureWord)
    .reduce((sum, { text }) => sum + text.length, 0);
}

export function confidenceOf(line: TextLine): number {
  return line.reduce((sum, { confidence }) => sum + confidence, 0) / line.length;
}
