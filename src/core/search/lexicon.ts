/** Distinct keys, each with a folded text and the items that have it. Its lists run in parallel. */
export interface Lexicon {
  entries: Map<string, number>;
  texts: string[];
  /** Which letters and digits each text holds, so that most are ruled out without being read. */
  letters: number[];
  digits: number[];
  /** Item slots. Most entries are codes, whose one slot stands alone. */
  holders: (number | number[])[];
}

export function emptyLexicon(): Lexicon {
  return { entries: new Map(), texts: [], letters: [], digits: [], holders: [] };
}

export function setText(lexicon: Lexicon, entry: number, text: string): void {
  lexicon.texts[entry] = text;
  lexicon.letters[entry] = lettersOf(text);
  lexicon.digits[entry] = digitsOf(text);
}

export function addEntry(lexicon: Lexicon, key: string, text: string, slot: number): void {
  const entry = lexicon.holders.push(slot) - 1;
  lexicon.entries.set(key, entry);
  setText(lexicon, entry, text);
}

export function addHolder({ holders }: Lexicon, entry: number, slot: number): void {
  const held = holders[entry]!;
  if (typeof held === 'number') holders[entry] = [held, slot];
  else held.push(slot);
}

export function removeHolders({ holders }: Lexicon, entry: number, gone: Set<number>): void {
  const held = holders[entry]!;
  holders[entry] = (typeof held === 'number' ? [held] : held).filter((slot) => !gone.has(slot));
}

/** A bit for each of the `count` characters from `first` on that the text holds. */
function bitsOf(text: string, first: number, count: number): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) {
    const bit = text.charCodeAt(at) - first;
    if (bit >= 0 && bit < count) bits |= 1 << bit;
  }
  return bits;
}

const lettersOf = (text: string): number => bitsOf(text, 97, 26);
const digitsOf = (text: string): number => bitsOf(text, 48, 10);

/** The entries that contain the term, looking only `among` some if given. */
export function entriesWith(
  { texts, letters, digits }: Lexicon,
  term: string,
  among?: Int32Array,
): Int32Array {
  const [itsLetters, itsDigits] = [lettersOf(term), digitsOf(term)];
  const bitsSuffice = /^[a-z\d]$/.test(term);
  const count = (among ?? texts).length;
  const found = new Int32Array(count);
  let length = 0;
  for (let at = 0; at < count; at++) {
    const entry = among ? among[at]! : at;
    if ((itsLetters & ~letters[entry]!) !== 0 || (itsDigits & ~digits[entry]!) !== 0) continue;
    if (bitsSuffice || texts[entry]!.includes(term)) found[length++] = entry;
  }
  return found.subarray(0, length);
}

/** Sets `marks[slot]` for every item that has one of these entries. */
export function markHolders(
  { holders }: Lexicon,
  entries: Int32Array,
  marks: Uint8Array,
  mark: number,
): void {
  for (let at = 0, count = entries.length; at < count; at++) {
    const held = holders[entries[at]!]!;
    if (typeof held === 'number') marks[held] = mark;
    else for (let one = 0, all = held.length; one < all; one++) marks[held[one]!] = mark;
  }
}
