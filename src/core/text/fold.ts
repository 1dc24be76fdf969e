/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_SPELLING: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');

// Only marks that writers leave out. Indic vowel signs and Japanese voicing marks change the word.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe0f]/g;
const PUNCTUATION = /[!-/:-@[-`{-~¡«·»¿\u2010-\u2027\u3001-\u3003\u3008-\u3011\u30fb]/g;

/** Text for searching: no case, accents or punctuation, and one space between words. */
export function fold(text: string): string {
  const plain = /[^ -~]/.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(UNSPLIT, (letter) => PLAIN_SPELLING[letter] ?? letter)
    : text.toLowerCase();
  return tidy(plain.replace(PUNCTUATION, ''));
}

export function tidy(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Two names with one key are the same name: they differ only in case or spacing. */
export function nameKey(name: string): string {
  return tidy(name.normalize('NFKC').toLowerCase());
}

/** Sorts as people count: "Bay 2" comes before "Bay 10". */
export function sortKey(text: string): string {
  return fold(text).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

export function sortByText<Row>(rows: readonly Row[], textOf: (row: Row) => string): Row[] {
  return sortByKey(rows, (row) => sortKey(textOf(row)));
}

export function sortByKey<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ row }) => row);
}
