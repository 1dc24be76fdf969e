/** The first of the values that score highest. */
export function greatest<Value>(
  values: readonly Value[],
  scoreOf: (value: Value) => number,
): Value | undefined {
  const scores = values.map(scoreOf);
  return values[scores.indexOf(Math.max(...scores))];
}

/** The measure that has half of the values' weight on either side. */
export function median<Value>(
  values: readonly Value[],
  measureOf: (value: Value) => number,
  weightOf: (value: Value) => number,
): number {
  let rest = values.reduce((sum, value) => sum + weightOf(value), 0) / 2;
  const middle = [...values]
    .sort((a, b) => measureOf(a) - measureOf(b))
    .find((value) => (rest -= weightOf(value)) <= 0);
  return middle === undefined ? 0 : measureOf(middle);
}
