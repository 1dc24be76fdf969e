/** Distinct folded texts, each with the slots of the items that have it. */
export interface Lexicon {
  texts: string[];
  /** Which letters each text holds, so that most are ruled out without being read. */
  letters: number[];
  holders: number[][];
}

export function emptyLexicon(): Lexicon {
  return { texts: [], letters: [], holders: [] };
}

export function addText(lexicon: Lexicon, text: string, holders: number[]): void {
  lexicon.texts.push(text);
  lexicon.letters.push(lettersOf(text));
  lexicon.holders.push(holders);
}

/** A bit for each of a to z. All other characters share four more. */
function lettersOf(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    bits |= 1 << (code >= 97 && code <= 122 ? code - 97 : 26 + (code & 3));
  }
  return bits;
}

/** The entries that contain the term, looking only `among` some if given. */
export function entriesWith(
  { texts, letters }: Lexicon,
  term: string,
  among?: readonly number[],
): number[] {
  const wanted = lettersOf(term);
  const lettersSuffice = /^[a-z]$/.test(term);
  const count = (among ?? texts).length;
  const found: number[] = [];
  for (let at = 0; at < count; at++) {
    const entry = among ? among[at]! : at;
    if ((letters[entry]! & wanted) !== wanted) continue;
    if (lettersSuffice || texts[entry]!.includes(term)) found.push(entry);
  }
  return found;
}
