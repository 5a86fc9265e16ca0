import partLibraryJson from '@assets/catalog/part-library.json';

import type { LibraryColor, LibraryPart, PartLibrary } from '@/types/partLibrary';

// The catalog compiler writes the file from a typed value, and JSON widens its tuples and unions.
const partLibrary = partLibraryJson as unknown as PartLibrary;

export const LIBRARY_PARTS: readonly LibraryPart[] = partLibrary.parts;
export const LIBRARY_COLORS: readonly LibraryColor[] = partLibrary.colors;

const PARTS_BY_CODE = new Map(LIBRARY_PARTS.map((part) => [part.code, part]));
const COLORS_BY_HEX = new Map(LIBRARY_COLORS.map((color) => [color.hex, color]));

export function findLibraryPart(code: string | undefined): LibraryPart | undefined {
  return code === undefined ? undefined : PARTS_BY_CODE.get(code);
}

export function getLibraryPart(code: string): LibraryPart {
  const part = PARTS_BY_CODE.get(code);
  if (!part) {
    throw new Error(`The part library has no part with code "${code}".`);
  }
  return part;
}

export function findLibraryColor(hex: string): LibraryColor | undefined {
  return COLORS_BY_HEX.get(hex.toUpperCase());
}
