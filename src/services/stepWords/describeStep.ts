import type { Assembly } from '@/types/geometry';

import { describeGridPosition } from './gridPosition';
import { describeOrientation } from './orientation';
import { getPieces, type Piece } from './pieces';
import { describeShaftPosition, describeWheelPosition } from './sidePosition';

const FIRST_PIECE_POSITION = [
  'Set it on the table, hollow side down.',
  "The side nearest you is now the model's front.",
  'Left and right are always your left and right as you face that front.',
].join(' ');

function describePosition(piece: Piece, builtPieces: readonly Piece[]): string | undefined {
  switch (piece.part.kind) {
    case 'wheel':
    case 'tire':
      return describeWheelPosition(piece, builtPieces);
    case 'pin':
    case 'axle':
      return describeShaftPosition(piece, builtPieces);
    default:
      return builtPieces.length === 0
        ? FIRST_PIECE_POSITION
        : describeGridPosition(piece, builtPieces);
  }
}

function describePiece(piece: Piece, builtPieces: readonly Piece[]): string {
  const position = describePosition(piece, builtPieces);
  if (position === undefined) {
    throw new Error(
      `Placement ${builtPieces.length} (${piece.name}, step ${piece.stepIndex}) has no support.`,
    );
  }
  const orientation = describeOrientation(piece);
  return `${orientation ? `${piece.name}, ${orientation}` : piece.name}. ${position}`;
}

/**
 * One description for each piece of the step, in build order: its color, part, orientation and
 * position relative to an earlier piece. Throws for an assembly that the compiler would reject.
 */
export function describeStep(assembly: Assembly, stepIndex: number): string[] {
  const pieces = getPieces(assembly);
  return pieces
    .filter((piece) => piece.stepIndex === stepIndex)
    .map((piece) => describePiece(piece, pieces.slice(0, pieces.indexOf(piece))));
}
