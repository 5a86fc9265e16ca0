import type { PartKind } from '@/types/partLibrary';

import type { Piece } from './pieces';
import {
  addVectors,
  getDotProduct,
  getPartSize,
  ORIGIN,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Axis,
  type Vector,
} from './space';

/** The parts that go in from the side: their unturned axis, and the kind of part that holds them. */
const SIDE_MOUNTS: Partial<Record<PartKind, { axis: Axis; holderKind: PartKind }>> = {
  wheel: { axis: 'z', holderKind: 'wheel_holder' },
  tire: { axis: 'z', holderKind: 'wheel_holder' },
  pin: { axis: 'x', holderKind: 'hole_brick' },
  axle: { axis: 'x', holderKind: 'hole_brick' },
};

function getCenter({ part, origin, quarterTurnCount }: Piece): Vector {
  return addVectors(origin, rotateVector(scaleVector(getPartSize(part), 0.5), quarterTurnCount));
}

/** Upward, or along the piece's axis and away from the nearest holder. */
export function getEntryDirection(piece: Piece, pieces: readonly Piece[]): Vector {
  const mount = SIDE_MOUNTS[piece.part.kind];
  if (!mount) {
    return { ...ORIGIN, y: 1 };
  }
  const [holderOffset = ORIGIN] = pieces
    .filter(({ part, stepIndex }) => part.kind === mount.holderKind && stepIndex <= piece.stepIndex)
    .map((holder) => subtractVectors(getCenter(holder), getCenter(piece)))
    .sort((first, second) => getDotProduct(first, first) - getDotProduct(second, second));
  const direction = rotateVector({ ...ORIGIN, [mount.axis]: 1 }, piece.quarterTurnCount);
  return getDotProduct(direction, holderOffset) > 0 ? scaleVector(direction, -1) : direction;
}

/** Equal for the pieces that move into position together. */
export function getMotionKey(piece: Piece, pieces: readonly Piece[]): string {
  const { x, z } = getEntryDirection(piece, pieces);
  return `${piece.stepIndex} ${x} ${z}`;
}
