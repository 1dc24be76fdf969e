/** An amount in a row's text, where two spaces mark the gap between columns. */
export interface Amount {
  /** In hundredths. */
  value: number;
  start: number;
  end: number;
}

const DIGIT_FOR: Record<string, string> = { O: '0', o: '0', l: '1', I: '1', S: '5', B: '8' };

const AMOUNT =
  /(?:(?<![^\s])(- ?|\())?(?<![\d.,])(\d{1,3}(?:[.,']\d{3})+|\d{1,6}|(?<= {2}))[.,](\d\d)(?![.,]?\d)(-(?![-\d]))?/g;
const SIZE_UNIT = /^ ?(?:[cm]?[lm]|kg|lbs?|oz|ft)\b|^(?:L|KG|M)\b/;

/** Leaves each amount as bare digits, whatever the till printed or the reader saw around it. */
export function plainAmounts(text: string): string {
  return (
    text
      .replace(/[–—−~]/g, '-')
      .replace(/(?<![\p{L}\d])[\dOolISB]{1,4}[.,][\dOolISB]{2}(?![\p{L}\d])/gu, (amount) =>
        /\d/.test(amount) ? amount.replace(/[A-Z]/gi, (letter) => DIGIT_FOR[letter] ?? '') : amount,
      )
      .replace(/(\d)(?: [.,] ?|[.,] |[.,]{2}|;)(\d\d)(?!\d|[.,]\d|\p{Ll})/gu, '$1.$2')
      .replace(/(?<=\d[.,]\d\d)00\b/g, '')
      // Tax rates and opening hours look like amounts.
      .replace(/\(?-?\d+(?:[.,]\d+)? ?%\)?/g, ' ')
      .replace(/\b[01]?\d[.:][03]0 ?- ?[12]?\d[.:][03]0\b/g, ' ')
      .replace(/[$€£¥]|\b(?:EUR|USD|GBP|CHF|SEK|NOK|DKK|PLN|RM|kr)\b/g, '')
      // A pound or euro sign, taken for a letter.
      .replace(/(?<=[\s-])[EfF](?=\d+[.,]\d\d)/g, '')
      .replace(/(?<=(?: {2}|[x*@] )-?\d{1,3}) (?=\d{3},\d\d)/g, '')
      // A tax code that has run into the last column.
      .replace(/(?<= {2}-?\d+[.,]\d\d)\d(?=(?: +\S|[A-Z])?$)/, '')
      .trim()
  );
}

/** Gives a unit price its lost decimal mark: in "6 x 350  21.00" it can only be 3.50. */
export function withPriceMark(text: string): string {
  const total = amountsIn(text).at(-1)?.value;
  if (total === undefined) return text.replace(/^(\d{1,4} ?[x×*@] ?\d{1,3})(\d\d)$/i, '$1.$2');
  return text.replace(/(?<![\d.,])(\d{1,3})(\d\d)(?= )/g, (digits, whole, hundredths, at) => {
    const count = total / Number(digits);
    const numbers: string[] = text.slice(0, at).match(/[\d.,]+/g) ?? [];
    return numbers.includes(String(count)) ? `${whole}.${hundredths}` : digits;
  });
}

export function amountsIn(text: string): Amount[] {
  return [...text.matchAll(AMOUNT)].flatMap((match) => {
    const [all, before, whole = '', hundredths, after] = match;
    const [start, end] = [match.index, match.index + all.length];
    const inOwnColumn = text.slice(0, start).endsWith('  ');
    if (!inOwnColumn && SIZE_UNIT.test(text.slice(end))) return [];
    const negative = before === '(' ? inOwnColumn : Boolean(before ?? after);
    const value = Number(whole.replace(/\D/g, '') + hundredths);
    return { value: negative ? -value : value, start, end };
  });
}
