import { z } from 'zod';

import type { LibraryColor } from '@/types/partLibrary';

import { readCsvRows } from './readCsvRows';

/** The `ldraw_code` in colors.csv of each color that a model's source can name. */
const LDRAW_CODES = {
  black: 0,
  white: 15,
  lightGray: 71,
  darkGray: 72,
  red: 4,
  darkRed: 320,
  orange: 25,
  lightOrange: 191,
  yellow: 14,
  tan: 19,
  darkTan: 28,
  brown: 70,
  nougat: 84,
  lime: 27,
  green: 2,
  darkGreen: 288,
  sandGreen: 378,
  blue: 1,
  darkBlue: 272,
  mediumBlue: 73,
  azure: 322,
  purple: 85,
  pink: 29,
  transClear: 47,
  transRed: 36,
  transYellow: 46,
  transBlue: 43,
} as const;

export type Color = keyof typeof LDRAW_CODES;

export const COLORS = Object.keys(LDRAW_CODES) as Color[];

const colorRowSchema = z.object({
  ldraw_code: z.coerce.number(),
  name: z.string(),
  color_hex: z.string(),
  transparent: z.stringbool(),
});

const SPECS_BY_LDRAW_CODE = new Map<number, LibraryColor>(
  readCsvRows('colors.csv', colorRowSchema).map((row) => [
    row.ldraw_code,
    { name: row.name, hex: row.color_hex, isTransparent: row.transparent },
  ]),
);

export function getColorSpec(color: Color): LibraryColor {
  const spec = SPECS_BY_LDRAW_CODE.get(LDRAW_CODES[color]);
  if (!spec) {
    throw new Error(`Unknown color "${color}". Expected one of: ${COLORS.join(', ')}.`);
  }
  return spec;
}

export function getColorsByLdrawCode(ldrawCodes: readonly number[]): Color[] {
  return COLORS.filter((color) => ldrawCodes.includes(LDRAW_CODES[color]));
}
