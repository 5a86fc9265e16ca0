import { darkTheme, lightTheme } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACES = [
  'backdropTop',
  'backdropMiddle',
  'backdropBottom',
  'card',
  'inset',
  'note',
  'diagramSurface',
];
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'danger'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onPartSurface', 'partSurface'],
  ['onHero', 'hero'],
  ['onHeroSecondary', 'hero'],
  ['heroAccent', 'hero'],
  ['onHero', 'toast'],
  ['heroAccent', 'toast'],
];

/** As WCAG 2 defines it. */
function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstHex, secondHex) {
  const luminances = [calculateLuminance(firstHex), calculateLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, tones }) => {
  it.each(TEXT_PAIRS)('has readable %s on %s', (color, surface) => {
    expect(calculateContrast(colors[color], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.keys(tones))('has a readable %s badge', (tone) => {
    const { foreground, background } = tones[tone];
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has a visible field outline on a card', () => {
    expect(calculateContrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
