import type { Assembly, ViewIndex } from '@/types/geometry';
import type { LibraryPart } from '@/types/partLibrary';
import { memoizeByReference } from '@/utils/collections';

import { getPieces, isFrontFace, listPieceFaces, type Piece, type PositionedFace } from './pieces';
import {
  hasIntersection,
  mergeBounds,
  scaleBounds,
  translateBounds,
  type Bounds,
} from './rectangle';
import { ORIGIN, projectVector } from './space';

export type { Bounds };

/** Leaves room for the outline, half of which lies outside the bounds. */
const OUTLINE_MARGIN_RATIO = 1.04;

export function getFaceBounds({ template, position }: PositionedFace): Bounds {
  return translateBounds(template.bounds, projectVector(position));
}

const getPartBoundsCache = memoizeByReference<LibraryPart, Bounds[]>(() => []);

export function getPartBounds(part: LibraryPart, quarterTurnCount: number): Bounds {
  const boundsByTurn = getPartBoundsCache(part);
  boundsByTurn[quarterTurnCount] ??= mergeBounds(
    listPieceFaces({ part, origin: ORIGIN, quarterTurnCount })
      .filter(isFrontFace)
      .map(getFaceBounds),
  );
  return boundsByTurn[quarterTurnCount];
}

const getPieceBounds = memoizeByReference((piece: Piece): Bounds =>
  translateBounds(getPartBounds(piece.part, piece.quarterTurnCount), projectVector(piece.origin)),
);

/** The bounds of the pieces up to and including `lastStepIndex`; by default, of all of them. */
export function getModelBounds(
  assembly: Assembly,
  viewIndex: ViewIndex,
  lastStepIndex: number = Infinity,
): Bounds {
  const pieces = getPieces(assembly, viewIndex).filter((piece) => piece.stepIndex <= lastStepIndex);
  return mergeBounds(pieces.map(getPieceBounds));
}

/** The bounds of each piece that the step adds. */
export function listNewPieceBounds(
  assembly: Assembly,
  viewIndex: ViewIndex,
  stepIndex: number,
): Bounds[] {
  const pieces = getPieces(assembly, viewIndex).filter((piece) => piece.stepIndex === stepIndex);
  return pieces.map(getPieceBounds);
}

export function getStepBounds(assembly: Assembly, viewIndex: ViewIndex, stepIndex: number): Bounds {
  return mergeBounds(listNewPieceBounds(assembly, viewIndex, stepIndex));
}

/** For each piece, whether it or its outline reaches into `bounds`. */
export function testPieceIntersections(pieces: readonly Piece[], bounds: Bounds): boolean[] {
  const paddedBounds = scaleBounds(bounds, OUTLINE_MARGIN_RATIO);
  return pieces.map((piece) => hasIntersection(getPieceBounds(piece), paddedBounds));
}

export function getModelViewBox(
  assembly: Assembly,
  viewIndex: ViewIndex,
  lastStepIndex?: number,
): Bounds {
  return scaleBounds(getModelBounds(assembly, viewIndex, lastStepIndex), OUTLINE_MARGIN_RATIO);
}
