import type { LibraryPart } from '@/types/partLibrary';
import type { Category } from '@/types/records';

import { getPartBounds } from './diagram/bounds';
import { mergeBounds, scaleBounds, translateBounds, type Bounds } from './diagram/rectangle';
import { PLATE_HEIGHT_LDU, projectVector, STUD_PITCH_LDU, type Point } from './diagram/space';
import { getLibraryPart } from './partLibrary';

/** `x` and `z` are in studs and `y` in plates. `colorIndex` 0 is the most used color. */
type EmblemPlacement = readonly [code: string, colorIndex: number, x: number, y: number, z: number];

interface EmblemPiece {
  part: LibraryPart;
  colorHex: string;
  offset: Point;
}

interface Emblem {
  /** In paint order. */
  pieces: EmblemPiece[];
  viewBox: Bounds;
}

/** For a deleted blueprint, which has no parts. */
const DEFAULT_COLORS = ['#5A93DB', '#FFFFFF', '#F8BB3D'];
const TIRE_COLOR = '#05131D';
const OUTLINE_MARGIN_RATIO = 1.04;

/** Back to front. Emblems appear in lists, so each has few pieces. */
const EMBLEM_PLACEMENTS: Record<Category, readonly EmblemPlacement[]> = {
  vehicles: [
    ['2456', 0, 0, 0, 0],
    ['3002', 1, 1, 3, 0],
    ['3021', 2, 1, 6, 0],
    ['3641', 0, 0.4, -2.25, 2],
    ['3641', 0, 3.8, -2.25, 2],
  ],
  architecture: [
    ['3032', 2, -1, -1, -1],
    ['6182', 0, 0, 0, 0],
    ['6182', 0, 0, 0, 1],
    ['3043', 1, 0, 6, 0],
    ['3043', 1, 2, 6, 0],
  ],
  robots: [
    ['3040', 1, 0.5, 0, 0],
    ['3040', 1, 2.5, 0, 0],
    ['3622', 0, 0.5, 3, 0],
    ['3010', 0, 0, 6, 0],
    ['32000', 2, 1, 9, 0],
  ],
  micro: [
    ['3031', 1, 0, 0, 0],
    ['3062', 2, 1, 1, 2],
    ['3005', 2, 3, 1, 1],
    ['54200', 0, 3, 4, 1],
    ['3942', 0, 0.5, 4, 1.5],
  ],
};

/** A few bricks that suggest `category`, in `partColors`. Fewer than three colors repeat. */
export function createEmblem(category: Category, partColors: readonly string[]): Emblem {
  const colors = partColors.length > 0 ? partColors : DEFAULT_COLORS;
  const pieces = EMBLEM_PLACEMENTS[category].map(([code, colorIndex, x, y, z]) => {
    const part = getLibraryPart(code);
    const position = { x: x * STUD_PITCH_LDU, y: y * PLATE_HEIGHT_LDU, z: z * STUD_PITCH_LDU };
    const colorHex = part.kind === 'tire' ? TIRE_COLOR : colors[colorIndex % colors.length];
    return { part, colorHex, offset: projectVector(position) };
  });
  const bounds = mergeBounds(
    pieces.map(({ part, offset }) => translateBounds(getPartBounds(part, 0), offset)),
  );
  return { pieces, viewBox: scaleBounds(bounds, OUTLINE_MARGIN_RATIO) };
}
