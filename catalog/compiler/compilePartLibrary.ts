import type { PartLibrary } from '@/types/partLibrary';

import { COLORS, getColorSpec } from '../data/colorSpecs';
import { PART_SPECS } from '../data/partSpecs';

export function compilePartLibrary(): PartLibrary {
  return {
    parts: PART_SPECS.map(({ knownColors, ...libraryPart }) => libraryPart),
    colors: COLORS.map(getColorSpec),
  };
}
