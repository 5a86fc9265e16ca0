import { STUD_PITCH_LDU } from '@/services/diagram/space';
import type { Cell } from '@/types/partLibrary';

import {
  CROSS_AXES,
  getCenter,
  getModelAxis,
  type HorizontalAxis,
  measureGap,
  type Piece,
} from './pieces';

/** Side-mounted parts have fractional coordinates, which are rounded in the catalog's JSON. */
const ALIGNMENT_TOLERANCE_STUDS = 0.1;

type Point = Record<HorizontalAxis, number>;

/** Converts a point, in studs from the unturned part's minimum corner, to model coordinates. */
function convertToModelPoint(piece: Piece, x: number, z: number): Point {
  switch (piece.quarterTurnCount) {
    case 0:
      return { x: piece.x.min + x, z: piece.z.min + z };
    case 1:
      return { x: piece.x.min + z, z: piece.z.max - x };
    case 2:
      return { x: piece.x.max - x, z: piece.z.max - z };
    case 3:
      return { x: piece.x.max - z, z: piece.z.min + x };
  }
}

function getCellCenters(piece: Piece, cells: readonly Cell[]): Point[] {
  return cells.map(([x, z]) => convertToModelPoint(piece, x + 0.5, z + 0.5));
}

export function isDirectlyAbove(upper: Piece, lower: Piece): boolean {
  return (
    upper.y.min === lower.y.max &&
    measureGap(upper.x, lower.x) < 0 &&
    measureGap(upper.z, lower.z) < 0
  );
}

/** Whether a stud of `lower` is inside `upper`. A centered stud may sit between two cells. */
export function isStackedOn(upper: Piece, lower: Piece): boolean {
  if (!isDirectlyAbove(upper, lower)) {
    return false;
  }
  const sockets = getCellCenters(upper, upper.part.bottomCells);
  return getCellCenters(lower, lower.part.topStudCells).some((stud) =>
    sockets.some(({ x, z }) => Math.abs(x - stud.x) <= 0.5 && Math.abs(z - stud.z) <= 0.5),
  );
}

function isAligned(first: number, second: number): boolean {
  return Math.abs(first - second) < ALIGNMENT_TOLERANCE_STUDS;
}

function isAtHeightOf(piece: Piece, mount: Piece): boolean {
  const centerY = getCenter(piece.y);
  return mount.y.min < centerY && centerY < mount.y.max;
}

/** Whether a wheel or tire is on one of the two pins of `holder`. */
export function isOnHolder(wheel: Piece, holder: Piece): boolean {
  const axis = getModelAxis(wheel, 'z');
  const crossAxis = CROSS_AXES[axis];
  return (
    holder.part.kind === 'wheel_holder' &&
    getModelAxis(holder, 'x') === axis &&
    isAtHeightOf(wheel, holder) &&
    isAligned(getCenter(wheel[crossAxis]), getCenter(holder[crossAxis])) &&
    measureGap(wheel[axis], holder[axis]) < 0.5
  );
}

/** The hole that a pin or axle passes through, counted from the left or the back; else -1. */
export function findHoleIndex(shaft: Piece, brick: Piece): number {
  const axis = getModelAxis(shaft, 'x');
  const crossAxis = CROSS_AXES[axis];
  if (
    getModelAxis(brick, 'z') !== axis ||
    !isAtHeightOf(shaft, brick) ||
    measureGap(shaft[axis], brick[axis]) >= 0
  ) {
    return -1;
  }
  return brick.part.holeOffsetsLdu
    .map((offsetLdu) => convertToModelPoint(brick, offsetLdu / STUD_PITCH_LDU, 0)[crossAxis])
    .sort((first, second) => first - second)
    .findIndex((holeCenter) => isAligned(holeCenter, getCenter(shaft[crossAxis])));
}
