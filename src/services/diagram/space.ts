import type { LibraryPart } from '@/types/partLibrary';

export const STUD_PITCH_LDU = 20;
export const PLATE_HEIGHT_LDU = 8;

export const AXES = ['x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

/** In LDU. Right is +x, up is +y and front is +z. */
export type Vector = Readonly<Record<Axis, number>>;

/** In projected LDU. Right is +x and down is +y, as in SVG. */
export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Vector = { x: 0, y: 0, z: 0 };

/** The line of sight in view space, where the viewer is always at the front right. */
export const TOWARD_VIEWER: Vector = { x: 1, y: 0.8, z: 1 };

/** The bounding box in LDU, without studs and holder pins. */
export function getPartSize(part: LibraryPart): Vector {
  return {
    x: part.sizeX * STUD_PITCH_LDU,
    y: part.heightPlates * PLATE_HEIGHT_LDU,
    z: part.sizeZ * STUD_PITCH_LDU,
  };
}

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return addVectors(first, scaleVector(second, -1));
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Rotates about the y axis. One quarter turn maps +z to +x; the count may be negative. */
export function rotateVector({ x, y, z }: Vector, quarterTurnCount: number): Vector {
  switch (normalizeTurnCount(quarterTurnCount)) {
    case 1:
      return { x: z, y, z: -x };
    case 2:
      return { x: -x, y, z: -z };
    case 3:
      return { x: -z, y, z: x };
    default:
      return { x, y, z };
  }
}

export function normalizeTurnCount(quarterTurnCount: number): number {
  return ((quarterTurnCount % 4) + 4) % 4;
}

/**
 * The parallel projection from 45° around and 30° down, with its factors rounded by 1% so that the
 * stud grid lands on integers. Path data is then short, and no edge misses another by a sliver.
 */
export function projectVector({ x, y, z }: Vector): Point {
  return { x: (7 * (x - z)) / 10, y: (7 * (x + z)) / 20 - (7 * y) / 8 };
}

/** The position at height 0 that projects to the point. */
export function unprojectPoint({ x, y }: Point): Vector {
  return { x: (10 * y + 5 * x) / 7, y: 0, z: (10 * y - 5 * x) / 7 };
}
