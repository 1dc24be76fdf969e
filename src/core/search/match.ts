import type { Catalogue } from '../data/catalogue';
import type { Item } from '../records/registry';
import { entriesWith } from './lexicon';
import type { Order } from './order';
import { textIndexOf, type TextIndex } from './textIndex';

// Each grade includes the bits of those below it, so `&` gives the worse of two and `|` the better.
const ELSEWHERE = 0b001;
const IN_TITLE = 0b011;
const STARTS_TITLE_WORD = 0b111;

interface TermMatch {
  term: string;
  entries: Record<keyof TextIndex, number[]>;
  /** How well each item matches, by slot. */
  grades: Uint8Array;
}

const lastMatches = new WeakMap<TextIndex, TermMatch[]>();

function grade(grades: Uint8Array, slots: readonly number[], value: number): void {
  for (let at = 0, count = slots.length; at < count; at++) grades[slots[at]!] = value;
}

/** A longer term can only be in the words that held its `shorter` form. */
function matchTerm(index: TextIndex, term: string, size: number, shorter?: TermMatch): TermMatch {
  const entries = {
    titles: entriesWith(index.titles, term, shorter?.entries.titles),
    details: entriesWith(index.details, term, shorter?.entries.details),
    links: entriesWith(index.links, term, shorter?.entries.links),
  };
  const grades = new Uint8Array(size);
  const gradeAll = ({ holders }: TextIndex['titles'], found: number[], value: number): void => {
    for (let at = 0; at < found.length; at++) grade(grades, holders[found[at]!]!, value);
  };
  const starts = entries.titles.filter((entry) => index.titles.texts[entry]!.startsWith(term));
  gradeAll(index.links, entries.links, ELSEWHERE);
  gradeAll(index.details, entries.details, ELSEWHERE);
  gradeAll(index.titles, entries.titles, IN_TITLE);
  gradeAll(index.titles, starts, STARTS_TITLE_WORD);
  return { term, entries, grades };
}

/** Each keystroke starts from the work of the one before. */
function matchTerms(db: Catalogue, terms: readonly string[]): TermMatch[] {
  const index = textIndexOf(db);
  const last = lastMatches.get(index) ?? [];
  const matches = terms.map((term) => {
    const same = last.find((match) => match.term === term);
    const shorter = last.find((match) => term.includes(match.term));
    return same ?? matchTerm(index, term, db.item.slots.next, shorter);
  });
  lastMatches.set(index, matches);
  return matches;
}

/**
 * The items that match every term. First come those whose title has a word starting with each,
 * then those with each somewhere in the title, then those with any there, then the rest.
 */
export function rankMatches(db: Catalogue, terms: readonly string[], order: Order): Item[] {
  const [first, ...others] = matchTerms(db, terms).map(({ grades }) => grades);
  const { slots, items } = order;
  const starts: Item[] = [];
  const all: Item[] = [];
  const some: Item[] = [];
  const none: Item[] = [];
  for (let at = 0, count = slots.length; at < count; at++) {
    const slot = slots[at]!;
    let worst = first![slot]!;
    if (worst === 0) continue;
    let best = worst;
    for (let term = 0; term < others.length; term++) {
      worst &= others[term]![slot]!;
      best |= others[term]![slot]!;
    }
    if (worst === 0) continue;
    if (worst === ELSEWHERE) (best === ELSEWHERE ? none : some).push(items[at]!);
    else (worst === IN_TITLE ? all : starts).push(items[at]!);
  }
  return starts.concat(all, some, none);
}
