import type { QuarterTurnCount } from '@/types/geometry';

import type { Color } from '../data/colorSpecs';

/** The minimum corner: x and z in studs, y in plates. Right is +x, up is +y and front is +z. */
export type Position = readonly [x: number, y: number, z: number];

/** A footprint as placed: studs along x, then studs along z. */
export type Size = `${number}x${number}`;

export type Axis = 'x' | 'z';

/** Indexed by the `quarterTurnCount` at which a slope's low side faces that way. */
export const SIDES = ['front', 'right', 'back', 'left'] as const;
export type Side = (typeof SIDES)[number];

/** Indexed by `ViewIndex`. */
export const CORNERS = ['frontRight', 'backRight', 'backLeft', 'frontLeft'] as const;
export type Corner = (typeof CORNERS)[number];

export interface Piece {
  code: string;
  color: Color;
  x: number;
  y: number;
  z: number;
  quarterTurnCount: QuarterTurnCount;
}

/** A piece, or arrays of pieces nested to any depth. */
export type Group = Piece | readonly Group[];

export interface StepSource {
  text: string;
  pieces: readonly Piece[];
}

export interface StageSource {
  name: string;
  steps: readonly StepSource[];
}

export interface ModelSource {
  title: string;
  description: string;
  /** The view of the thumbnail, and the preferred view of the steps. Defaults to `frontRight`. */
  bestCorner?: Corner;
  stages: readonly StageSource[];
}
