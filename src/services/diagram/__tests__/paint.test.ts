import { LIBRARY_COLORS } from '@/services/partLibrary';
import { darkColors, lightColors } from '@/theme/colors';

import { getBrightness } from '../colorMixing';
import { getPaint, getStrokeWidths } from '../paint';
import { Shade } from '../shade';

const BLACK = '#05131D';
const RED = '#C91A09';

function getFacePaint(colorHex, { shade = Shade.Medium, isNew = false, fadeColor } = {}) {
  return getPaint({ colorHex, shade, isNew, isBold: isNew }, fadeColor);
}

function getShadeBrightness(colorHex, shade) {
  return getBrightness(getFacePaint(colorHex, { shade }).fill);
}

function getOutlineContrast({ fill, stroke }) {
  return getBrightness(stroke) - getBrightness(fill);
}

describe('getPaint', () => {
  it.each(LIBRARY_COLORS)('gives $name three distinct shades', ({ hex }) => {
    const [light, medium, dark] = [Shade.Light, Shade.Medium, Shade.Dark].map((shade) =>
      getShadeBrightness(hex, shade),
    );

    expect(Math.min(light - medium, medium - dark)).toBeGreaterThan(0.035);
  });

  it.each(Object.entries(Shade))('keeps the two grays apart in shade %s', (_, shade) => {
    expect(
      getShadeBrightness('#A0A5A9', shade) - getShadeBrightness('#6C6E68', shade),
    ).toBeGreaterThan(0.1);
  });

  it('outlines a dark part in a lighter color, and any other in a darker one', () => {
    expect([BLACK, RED].map((hex) => Math.sign(getOutlineContrast(getFacePaint(hex))))).toEqual([
      1, -1,
    ]);
  });

  it('makes exactly the transparent colors translucent', () => {
    const translucentColors = LIBRARY_COLORS.filter(({ hex }) => getFacePaint(hex).fillOpacity < 1);

    expect(translucentColors).toEqual(LIBRARY_COLORS.filter(({ isTransparent }) => isTransparent));
  });

  it('highlights a new piece by its outline alone when fading is off', () => {
    expect(getFacePaint(BLACK, { isNew: true })).toEqual({
      ...getFacePaint(BLACK),
      stroke: '#FFE600',
    });
  });

  describe.each([lightColors.diagramSurface, darkColors.diagramSurface])(
    'fading on %s',
    (fadeColor) => {
      it('fades an earlier piece but not a new one', () => {
        const { fill } = getFacePaint(RED);

        expect(getFacePaint(RED, { fadeColor }).fill).not.toBe(fill);
        expect(getFacePaint(RED, { fadeColor, isNew: true }).fill).toBe(fill);
      });

      it('gives the stud of a new piece its unfaded regular paint', () => {
        const stud = { colorHex: RED, shade: Shade.Medium, isNew: true };

        expect(getPaint(stud, fadeColor)).toEqual(getFacePaint(RED));
      });

      it.each(LIBRARY_COLORS)(
        'outlines a new $name piece more strongly than an earlier one',
        ({ hex }) => {
          const [earlierContrast, newContrast] = [false, true].map((isNew) =>
            Math.abs(getOutlineContrast(getFacePaint(hex, { fadeColor, isNew }))),
          );

          expect(newContrast).toBeGreaterThan(1.5 * earlierContrast);
        },
      );
    },
  );

  describe('fading in the dark theme', () => {
    const fadeColor = darkColors.diagramSurface;

    it.each(LIBRARY_COLORS)('keeps an earlier $name piece lighter than the card', ({ hex }) => {
      const { fill } = getFacePaint(hex, { fadeColor, shade: Shade.Dark });

      expect(getBrightness(fill) - getBrightness(fadeColor)).toBeGreaterThan(0.14);
    });

    it('outlines a new black piece in white', () => {
      expect(getFacePaint(BLACK, { fadeColor, isNew: true }).stroke).toBe('#FFFFFF');
    });
  });
});

describe('getStrokeWidths', () => {
  it.each([0.2, 1, 12])('keeps lines between a hairline and 3 points at scale %d', (scale) => {
    const { regular, bold } = getStrokeWidths(scale);

    expect(regular * scale).toBeGreaterThan(0.25);
    expect(bold * scale).toBeLessThan(3);
  });
});
