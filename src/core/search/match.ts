import type { Catalogue } from '../data/catalogue';
import type { Item } from '../records/registry';
import { entriesWith, markHolders } from './lexicon';
import type { Order } from './order';
import { textIndexOf, type TextIndex } from './textIndex';

// Each grade includes the bits of those below it, so `&` gives the worse of two and `|` the better.
const ELSEWHERE = 0b001;
const IN_TITLE = 0b011;
const STARTS_TITLE_WORD = 0b111;

interface TermMatch {
  term: string;
  entries: Record<keyof TextIndex, Int32Array>;
  /** How well each item matches, by slot. */
  grades: Uint8Array;
}

const lastMatches = new WeakMap<TextIndex, TermMatch[]>();

/** A longer term can only be in the words that held its `shorter` form. */
function matchTerm(index: TextIndex, term: string, size: number, shorter?: TermMatch): TermMatch {
  const entries = {
    titles: entriesWith(index.titles, term, shorter?.entries.titles),
    details: entriesWith(index.details, term, shorter?.entries.details),
    links: entriesWith(index.links, term, shorter?.entries.links),
  };
  const grades = new Uint8Array(size);
  const starts = entries.titles.filter((entry) => index.titles.texts[entry]!.startsWith(term));
  markHolders(index.links, entries.links, grades, ELSEWHERE);
  markHolders(index.details, entries.details, grades, ELSEWHERE);
  markHolders(index.titles, entries.titles, grades, IN_TITLE);
  markHolders(index.titles, starts, grades, STARTS_TITLE_WORD);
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
  // Counted first, so that the result is made once and at its size.
  const ranks = new Uint8Array(slots.length);
  const ends = [0, 0, 0, 0, 0];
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
    const rank = worst === ELSEWHERE ? (best === ELSEWHERE ? 4 : 3) : worst === IN_TITLE ? 2 : 1;
    ranks[at] = rank;
    ends[rank]!++;
  }
  for (let rank = 2; rank < ends.length; rank++) ends[rank]! += ends[rank - 1]!;
  const found = new Array<Item>(ends.at(-1)!);
  for (let at = ranks.length - 1; at >= 0; at--) {
    if (ranks[at] !== 0) found[--ends[ranks[at]!]!] = items[at]!;
  }
  return found;
}
