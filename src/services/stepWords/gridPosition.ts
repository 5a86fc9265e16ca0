import { findHoleIndex, isStackedOn } from './connections';
import { describeOffsets } from './offsets';
import { measureGap, type Piece } from './pieces';
import { describeReference, findShortReference } from './references';

/** Up to this distance, counting from the last piece is easier than measuring the whole model. */
const MAX_NEIGHBOR_DISTANCE_STUDS = 8;

interface Attachment {
  /** The words before the reference to `anchor`. They fix the piece's height. */
  instruction: string;
  anchor: Piece;
}

/** Negative for pieces that share a side, so that they are nearer than ones that share a corner. */
function measureDistance(first: Piece, second: Piece): number {
  return (
    Math.max(measureGap(first.x, second.x), -0.5) + Math.max(measureGap(first.z, second.z), -0.5)
  );
}

function findTopAttachment(piece: Piece, builtPieces: readonly Piece[]): Attachment | undefined {
  const anchor = builtPieces.findLast((lower) => isStackedOn(piece, lower));
  if (!anchor) {
    return undefined;
  }
  const previousPiece = builtPieces[builtPieces.length - 1];
  const isNearPreviousPiece =
    !previousPiece.isSideMounted &&
    previousPiece.y.min === piece.y.min &&
    measureDistance(piece, previousPiece) <= MAX_NEIGHBOR_DISTANCE_STUDS;
  if (isNearPreviousPiece && !findShortReference(anchor, builtPieces, piece.stepIndex)) {
    return { instruction: 'Press it down on the same level as', anchor: previousPiece };
  }
  return { instruction: 'Press it on top of', anchor };
}

function findUndersideAttachment(
  piece: Piece,
  builtPieces: readonly Piece[],
): Attachment | undefined {
  const anchor = builtPieces.findLast((upper) => isStackedOn(upper, piece));
  return anchor && { instruction: 'Press it onto the underside of', anchor };
}

function findShaftAttachment(piece: Piece, builtPieces: readonly Piece[]): Attachment | undefined {
  const shaft = builtPieces.findLast(
    (other) =>
      (other.part.kind === 'pin' || other.part.kind === 'axle') &&
      findHoleIndex(other, piece) !== -1,
  );
  const anchor = shaft && builtPieces.findLast((brick) => findHoleIndex(shaft, brick) !== -1);
  return (
    shaft && anchor && { instruction: `Slide it, studs up, onto the ${shaft.part.kind} in`, anchor }
  );
}

function findTableAttachment(piece: Piece, builtPieces: readonly Piece[]): Attachment | undefined {
  const neighbors = builtPieces.filter(
    (other) => !other.isSideMounted && other.y.min === piece.y.min,
  );
  const minDistance = Math.min(...neighbors.map((other) => measureDistance(piece, other)));
  const anchor = neighbors.findLast((other) => measureDistance(piece, other) === minDistance);
  return anchor && { instruction: 'Set it on the table near', anchor };
}

/** Undefined if `piece` neither connects to `builtPieces` nor stands level with one of them. */
export function describeGridPosition(
  piece: Piece,
  builtPieces: readonly Piece[],
): string | undefined {
  const attachment =
    findTopAttachment(piece, builtPieces) ??
    findUndersideAttachment(piece, builtPieces) ??
    findShaftAttachment(piece, builtPieces) ??
    findTableAttachment(piece, builtPieces);
  if (!attachment) {
    return undefined;
  }
  const { instruction, anchor } = attachment;
  const reference = describeReference(anchor, builtPieces, piece.stepIndex);
  return `${instruction} ${reference}. ${describeOffsets(piece, anchor)}`;
}
