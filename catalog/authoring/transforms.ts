import { normalizeTurnCount } from '@/services/diagram/space';

import { getExtent, listIndexes } from './footprint';
import { CORNER_CODES } from './partFamilies';
import { createPiece } from './parts';
import type { Group, Piece, Position } from './types';

/** A point between studs has integer coordinates; a stud's center ends in .5. */
type Pivot = readonly [x: number, z: number];

/** The turn count of an unrotated corner part's mirror image in x. Other parts are symmetric. */
const MIRRORED_TURN_COUNTS: Readonly<Record<string, number>> = {
  [CORNER_CODES.brick]: 1,
  [CORNER_CODES.plate]: 1,
  [CORNER_CODES.slope]: 3,
};

export function flattenGroup(group: Group): Piece[] {
  return 'code' in group ? [group] : group.flatMap(flattenGroup);
}

export function translateGroup(group: Group, [offsetX, offsetY, offsetZ]: Position): Piece[] {
  return flattenGroup(group).map(({ code, color, x, y, z, quarterTurnCount }) =>
    createPiece(code, color, [x + offsetX, y + offsetY, z + offsetZ], quarterTurnCount),
  );
}

/** `count` copies, the first in place and each next one moved by the offset. */
export function repeatGroup(group: Group, count: number, [x, y, z]: Position): Piece[] {
  return listIndexes(count).flatMap((index) =>
    translateGroup(group, [x * index, y * index, z * index]),
  );
}

function rotatePieceOnce(piece: Piece, [pivotX, pivotZ]: Pivot): Piece {
  const { x, y, z, sizeX } = getExtent(piece);
  const position: Position = [pivotX + z - pivotZ, y, pivotZ + pivotX - x - sizeX];
  return createPiece(piece.code, piece.color, position, piece.quarterTurnCount + 1);
}

/** Each quarter turn takes the front to the right, and the right to the back. */
export function rotateGroup(group: Group, turnCount: number, pivot: Pivot = [0, 0]): Piece[] {
  return listIndexes(normalizeTurnCount(turnCount)).reduce(
    (pieces) => pieces.map((piece) => rotatePieceOnce(piece, pivot)),
    flattenGroup(group),
  );
}

/** The group at all four quarter turns. */
export function repeatAround(group: Group, pivot: Pivot = [0, 0]): Piece[] {
  return listIndexes(4).flatMap((turnCount) => rotateGroup(group, turnCount, pivot));
}

/** The mirror image alone, with left and right exchanged. */
export function mirrorX(group: Group, planeX = 0): Piece[] {
  return flattenGroup(group).map((piece) => {
    const { x, y, z, sizeX } = getExtent(piece);
    const turnCount = (MIRRORED_TURN_COUNTS[piece.code] ?? 0) - piece.quarterTurnCount;
    return createPiece(piece.code, piece.color, [2 * planeX - x - sizeX, y, z], turnCount);
  });
}

/** The mirror image alone, with front and back exchanged. */
export function mirrorZ(group: Group, planeZ = 0): Piece[] {
  return rotateGroup(mirrorX(group), 2, [0, planeZ]);
}

export function addMirrorX(group: Group, planeX = 0): Piece[] {
  return [...flattenGroup(group), ...mirrorX(group, planeX)];
}

export function addMirrorZ(group: Group, planeZ = 0): Piece[] {
  return [...flattenGroup(group), ...mirrorZ(group, planeZ)];
}

/** The pieces whose underside is at `fromY` or above, and below `toY`. */
export function selectLevels(group: Group, fromY: number, toY = fromY + 1): Piece[] {
  return flattenGroup(group).filter(({ y }) => y >= fromY && y < toY);
}

/** Separates the pieces at the group's minimum z from the rest, keeping their order. */
export function splitBackRow(group: Group): { backRow: Piece[]; rest: Piece[] } {
  const pieces = flattenGroup(group);
  const backZ = Math.min(...pieces.map(({ z }) => z));
  return {
    backRow: pieces.filter(({ z }) => z === backZ),
    rest: pieces.filter(({ z }) => z > backZ),
  };
}
