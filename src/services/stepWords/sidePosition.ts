import { findHoleIndex, isOnHolder } from './connections';
import { formatStuds, ORDINALS } from './measurements';
import { getModelAxis, type Piece, SIDE_NAMES } from './pieces';
import { describeReference } from './references';

/** For a wheel or a tire. Undefined if it is on no holder. */
export function describeWheelPosition(
  piece: Piece,
  builtPieces: readonly Piece[],
): string | undefined {
  const holder = builtPieces.findLast((other) => isOnHolder(piece, other));
  if (!holder) {
    return undefined;
  }
  const side = getHolderSide(piece, holder);
  const pin = `the ${side} pin of ${describeReference(holder, builtPieces, piece.stepIndex)}`;
  if (piece.part.kind === 'wheel') {
    return `Click it onto ${pin}.`;
  }
  const previousPiece = builtPieces[builtPieces.length - 1];
  const isOnPreviousPiece =
    previousPiece.part.kind === 'wheel' &&
    isOnHolder(previousPiece, holder) &&
    getHolderSide(previousPiece, holder) === side;
  const wheel = isOnPreviousPiece
    ? describeReference(previousPiece, builtPieces, piece.stepIndex)
    : `the wheel on ${pin}`;
  return `Fit it around ${wheel}.`;
}

function getHolderSide(wheel: Piece, holder: Piece): string {
  const axis = getModelAxis(holder, 'x');
  return SIDE_NAMES[axis][wheel[axis].min < holder[axis].min ? 'min' : 'max'];
}

function describeHole(shaft: Piece, brick: Piece): string {
  if (brick.part.holeOffsetsLdu.length === 1) {
    return 'the hole';
  }
  const side = SIDE_NAMES[getModelAxis(brick, 'x')].min;
  return `the ${ORDINALS[findHoleIndex(shaft, brick)]} hole from the ${side}`;
}

/** For a pin or an axle. Undefined if it is in no hole. */
export function describeShaftPosition(
  piece: Piece,
  builtPieces: readonly Piece[],
): string | undefined {
  const brick = builtPieces.findLast((other) => findHoleIndex(piece, other) !== -1);
  if (!brick) {
    return undefined;
  }
  const axis = getModelAxis(piece, 'x');
  const protrusions = {
    min: brick[axis].min - piece[axis].min,
    max: piece[axis].max - brick[axis].max,
  };
  const end = protrusions.min > protrusions.max ? 'min' : 'max';
  const reference = describeReference(brick, builtPieces, piece.stepIndex);
  return [
    `Push it into ${describeHole(piece, brick)} in ${reference}.`,
    `Let it stick out ${formatStuds(protrusions[end])} past that piece's ${SIDE_NAMES[axis][end]} edge.`,
  ].join(' ');
}
