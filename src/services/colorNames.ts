import type { LibraryColor } from '@/types/partLibrary';

import { parseChannels } from './diagram/colorMixing';
import { findLibraryColor, LIBRARY_COLORS } from './partLibrary';

type NamedColor = Pick<LibraryColor, 'name' | 'hex'>;

/** The names for a typed color: the opaque library colors, and the hues that the library lacks. */
const REFERENCE_COLORS: readonly NamedColor[] = [
  ...LIBRARY_COLORS.filter((color) => !color.isTransparent),
  { name: 'Charcoal', hex: '#3A3A3A' },
  { name: 'Gray', hex: '#858585' },
  { name: 'Light Gray', hex: '#CFCFCF' },
  { name: 'Coral', hex: '#FF6D63' },
  { name: 'Yellow', hex: '#FFFF00' },
  { name: 'Light Yellow', hex: '#FFF799' },
  { name: 'Olive', hex: '#7C8020' },
  { name: 'Bright Green', hex: '#22D02A' },
  { name: 'Light Green', hex: '#98EA98' },
  { name: 'Teal', hex: '#008A88' },
  { name: 'Cyan', hex: '#20F0F0' },
  { name: 'Light Blue', hex: '#A8D8F0' },
  { name: 'Lavender', hex: '#B89CE6' },
  { name: 'Purple', hex: '#8420A8' },
  { name: 'Magenta', hex: '#E818C8' },
  { name: 'Pink', hex: '#FF69B4' },
];
const REFERENCE_CHANNELS = REFERENCE_COLORS.map((color) => parseChannels(color.hex));

/** Squared RGB distance, with each channel weighted by the eye's sensitivity to it. */
function measureColorDistance(first: readonly number[], second: readonly number[]): number {
  const red = first[0] - second[0];
  const green = first[1] - second[1];
  const blue = first[2] - second[2];
  return 2 * red * red + 4 * green * green + 3 * blue * blue;
}

function findNearestColor(hex: string): NamedColor {
  const channels = parseChannels(hex);
  const distances = REFERENCE_CHANNELS.map((other) => measureColorDistance(channels, other));
  return REFERENCE_COLORS[distances.indexOf(Math.min(...distances))];
}

/** The library's name for `hex` (#RRGGBB), or the name of the nearest color. */
export function getColorName(hex: string): string {
  return (findLibraryColor(hex) ?? findNearestColor(hex)).name;
}
