import { darkColors, lightColors } from './colors.ts';

const TONES = ['neutral', 'red', 'orange', 'green', 'amber', 'blue'] as const;

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(first: string, second: string) {
  const values = [luminance(first), luminance(second)];
  return (Math.max(...values) + 0.05) / (Math.min(...values) + 0.05);
}

function pairsBelow(ratio: number, inks: string[], grounds: string[]) {
  return inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(ink, ground) < ratio)
      .map((ground) => `${ink} on ${ground}`),
  );
}

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_name, colors) => {
  const surfaces = [colors.page, colors.raised, colors.inset, colors.soft];

  test('plain text is readable on every surface and tint', () => {
    const inks = [colors.text, colors.textSecondary, colors.textStrong];
    const tints = TONES.map((tone) => colors[tone].tint);
    expect(pairsBelow(4.5, inks, [...surfaces, colors.pressed, ...tints])).toEqual([]);
  });

  test.each(TONES)('%s is readable as text, as a fill and as a tint', (tone) => {
    const { fill, onFill, tint, onTint, text } = colors[tone];
    expect(pairsBelow(4.5, [text], surfaces)).toEqual([]);
    expect(pairsBelow(4.5, [onFill], [fill])).toEqual([]);
    expect(pairsBelow(4.5, [onTint], [tint])).toEqual([]);
  });

  test('text is readable on a hero', () => {
    const inks = [darkColors.text, darkColors.textSecondary, darkColors.red.text];
    expect(pairsBelow(4.5, inks, [colors.hero, colors.heroArt])).toEqual([]);
  });

  test('field borders, the focus ring and routes stand out', () => {
    const { route, plannedRoute, land } = colors.map;
    expect(pairsBelow(3, [colors.fieldBorder, colors.focus], [colors.page, colors.raised])).toEqual(
      [],
    );
    expect(pairsBelow(3, [route, plannedRoute], [land])).toEqual([]);
  });
});
