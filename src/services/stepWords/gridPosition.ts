import { findHoleIndex, isStackedOn } from './connections';
import { describeOffsets } from './offsets';
import { measureGap, type Piece } from './pieces';
import { describeReference, findShortReference } from './references';

/** Up to this distance, counting from the last piece is easier than measuring the whole model. */
const MAX_NEIGHBOR_DISTANCE_STUDS = 8;
/** Bounds the work for a large plate that covers dozens of pieces. */
const MAX_ANCHOR_CANDIDATE_COUNT = 4;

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

function isOnSameLevel(piece: Piece, other: Piece): boolean {
  return !other.isSideMounted && other.y.min === piece.y.min;
}

/** Of the anchors that fix the piece's height, prefers one that can be found without measuring. */
function findTopAttachment(piece: Piece, builtPieces: readonly Piece[]): Attachment | undefined {
  const supports = builtPieces
    .filter((lower) => isStackedOn(piece, lower))
    .slice(-MAX_ANCHOR_CANDIDATE_COUNT);
  if (supports.length === 0) {
    return undefined;
  }
  const anchor = supports.findLast((lower) =>
    findShortReference(lower, builtPieces, piece.stepIndex),
  );
  const previousPiece = builtPieces[builtPieces.length - 1];
  const isNearPreviousPiece =
    isOnSameLevel(piece, previousPiece) &&
    measureDistance(piece, previousPiece) <= MAX_NEIGHBOR_DISTANCE_STUDS;
  if (!anchor && isNearPreviousPiece) {
    return {
      instruction: 'Press it down so that its bottom is level with the bottom of',
      anchor: previousPiece,
    };
  }
  return { instruction: 'Press it on top of', anchor: anchor ?? supports[0] };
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
  const neighbors = builtPieces.filter((other) => isOnSameLevel(piece, other));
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
