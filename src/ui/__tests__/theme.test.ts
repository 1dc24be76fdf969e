import { palettes, placeTints, tones } from '../theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  const inks = ['ink', 'quiet', 'accent', 'red', 'amber', 'green'];
  const pairs = [
    ...inks.flatMap((ink) => ['page', 'card', 'inset'].map((ground) => [ink, ground])),
    ...Object.values(tones).flatMap(({ ink, wash }) =>
      [ink, 'ink', 'quiet'].map((text) => [text, wash]),
    ),
    ...inks.map((fill) => ['onFill', fill]),
  ];

  test('keeps every text readable on every ground that it is used on', () => {
    expect(pairs.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual(
      [],
    );
  });

  test('shows the edge of a field', () => {
    expect(contrast(colors.control, colors.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.control, colors.page)).toBeGreaterThanOrEqual(3);
  });
});

test('the name of a place is readable on each of its colours', () => {
  expect(placeTints.filter(({ fill, ink }) => contrast(fill, ink) < 4.5)).toEqual([]);
});
