import type { Assembly, ViewIndex } from '@/types/geometry';
import type { LibraryPart } from '@/types/partLibrary';
import { memoizeByReference } from '@/utils/collections';

import { getPartProjection } from './partProjection';
import { getPieces, type Piece } from './pieces';
import {
  hasIntersection,
  mergeBounds,
  scaleBounds,
  translateBounds,
  type Bounds,
} from './rectangle';
import { projectVector } from './space';

/** Leaves room for the outline, half of which lies outside the bounds. */
const OUTLINE_MARGIN_RATIO = 1.04;

export function getPartBounds(part: LibraryPart, quarterTurnCount: number): Bounds {
  return getPartProjection(part).boundsByOrientation[quarterTurnCount];
}

/** Indexed like `pieces`. */
const getPieceBounds = memoizeByReference((pieces: readonly Piece[]): Bounds[] =>
  pieces.map(({ part, quarterTurnCount, origin }) =>
    translateBounds(getPartBounds(part, quarterTurnCount), projectVector(origin)),
  ),
);

/** The bounds of the pieces up to and including `lastStepIndex`; by default, of all of them. */
export function getModelBounds(
  assembly: Assembly,
  viewIndex: ViewIndex,
  lastStepIndex: number = Infinity,
): Bounds {
  const pieces = getPieces(assembly, viewIndex);
  return mergeBounds(
    getPieceBounds(pieces).filter((_, index) => pieces[index].stepIndex <= lastStepIndex),
  );
}

/** The bounds of each piece that the step adds. */
export function listNewPieceBounds(
  assembly: Assembly,
  viewIndex: ViewIndex,
  stepIndex: number,
): Bounds[] {
  const pieces = getPieces(assembly, viewIndex);
  return getPieceBounds(pieces).filter((_, index) => pieces[index].stepIndex === stepIndex);
}

export function getStepBounds(assembly: Assembly, viewIndex: ViewIndex, stepIndex: number): Bounds {
  return mergeBounds(listNewPieceBounds(assembly, viewIndex, stepIndex));
}

/** For each piece, whether it or its outline reaches into `bounds`. */
export function listPieceIntersections(pieces: readonly Piece[], bounds: Bounds): boolean[] {
  const paddedBounds = scaleBounds(bounds, OUTLINE_MARGIN_RATIO);
  return getPieceBounds(pieces).map((pieceBounds) => hasIntersection(pieceBounds, paddedBounds));
}

export function getModelViewBox(
  assembly: Assembly,
  viewIndex: ViewIndex,
  lastStepIndex?: number,
): Bounds {
  return scaleBounds(getModelBounds(assembly, viewIndex, lastStepIndex), OUTLINE_MARGIN_RATIO);
}
