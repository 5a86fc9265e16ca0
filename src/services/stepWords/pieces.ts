import { getColorName } from '@/services/colorNames';
import { getLibraryPart } from '@/services/partLibrary';
import type { Assembly, Placement, QuarterTurnCount } from '@/types/geometry';
import type { LibraryPart, PartKind } from '@/types/partLibrary';
import { memoizeByReference } from '@/utils/collections';

const SIDE_MOUNTED_KINDS: readonly PartKind[] = ['wheel', 'tire', 'pin', 'axle'];

export type HorizontalAxis = 'x' | 'z';

export interface Interval {
  min: number;
  max: number;
}

/** A placement with its part and bounding box. `x` and `z` are in studs, and `y` is in plates. */
export interface Piece {
  part: LibraryPart;
  /** The color and the part, such as "Red Brick 2 × 4". */
  name: string;
  stepIndex: number;
  quarterTurnCount: QuarterTurnCount;
  isSideMounted: boolean;
  x: Interval;
  y: Interval;
  z: Interval;
}

export const SIDE_NAMES = {
  x: { min: 'left', max: 'right' },
  z: { min: 'back', max: 'front' },
} as const;

export const AXIS_NAMES = { x: 'left to right', z: 'front to back' } as const;

export const CROSS_AXES = { x: 'z', z: 'x' } as const;

function createPiece(assembly: Assembly, placement: Placement): Piece {
  const { partId, stepIndex, quarterTurnCount, x, y, z } = placement;
  const { code, colorHex } = assembly.parts[partId];
  const part = getLibraryPart(code);
  const isTurned = quarterTurnCount % 2 === 1;
  return {
    part,
    name: `${getColorName(colorHex)} ${part.name}`,
    stepIndex,
    quarterTurnCount,
    isSideMounted: SIDE_MOUNTED_KINDS.includes(part.kind),
    x: { min: x, max: x + (isTurned ? part.sizeZ : part.sizeX) },
    y: { min: y, max: y + part.heightPlates },
    z: { min: z, max: z + (isTurned ? part.sizeX : part.sizeZ) },
  };
}

/** In build order. */
export const getPieces = memoizeByReference((assembly: Assembly): readonly Piece[] =>
  assembly.placements.map((placement) => createPiece(assembly, placement)),
);

/** The model's axis along which the part's own `partAxis` lies. */
export function getModelAxis(piece: Piece, partAxis: HorizontalAxis): HorizontalAxis {
  return piece.quarterTurnCount % 2 === 0 ? partAxis : CROSS_AXES[partAxis];
}

export function getCenter(interval: Interval): number {
  return (interval.min + interval.max) / 2;
}

/** Zero when the intervals touch, and negative when they overlap. */
export function measureGap(first: Interval, second: Interval): number {
  return Math.max(first.min - second.max, second.min - first.max);
}
