import type { ModelGeometry, ViewIndex } from '@/types/geometry';

import { listPieceIntersections } from './bounds';
import { joinRecords, type DiagramPath } from './paths';
import { getLastStepIndex, getPieces } from './pieces';
import type { Bounds } from './rectangle';
import { decodeStep, type SubpathRecord } from './viewEncoding';

/** What shows after `stepIndex`. With `visibleBounds`, the pieces outside them are left out. */
function listStepRecords(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
  visibleBounds?: Bounds,
): SubpathRecord[] {
  const intersections =
    visibleBounds && listPieceIntersections(getPieces(geometry, viewIndex), visibleBounds);
  const selection = geometry.placements.map(
    (placement, index) => placement.stepIndex <= stepIndex && (intersections?.[index] ?? true),
  );
  return decodeStep(geometry.views[viewIndex], stepIndex, selection);
}

/** The model after `stepIndex`, with that step's pieces marked as new. */
export function buildStepPaths(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
  visibleBounds?: Bounds,
): DiagramPath[] {
  const records = listStepRecords(geometry, viewIndex, stepIndex, visibleBounds);
  return joinRecords(geometry, records, stepIndex);
}

/** The model after `lastStepIndex`, by default finished, with no piece marked as new. */
export function buildModelPaths(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  lastStepIndex: number = getLastStepIndex(geometry),
  visibleBounds?: Bounds,
): DiagramPath[] {
  return joinRecords(geometry, listStepRecords(geometry, viewIndex, lastStepIndex, visibleBounds));
}
