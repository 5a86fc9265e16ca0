import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import { memoizeByReference } from '@/utils/collections';

import {
  formatFace,
  mergeFacePaths,
  type DiagramPath,
  type FacePath,
  type RegionPath,
} from './paths';
import { getLastStepIndex, getPieceFace, getPieces } from './pieces';
import { decodeView, includesStep, MAX_LAYER_COUNT, type FaceRecord } from './viewEncoding';

export interface StepFace extends FacePath {
  placementIndex: number;
}

/** A face's path data is formatted when a step first shows it, and kept for the following steps. */
interface CachedRecord extends FaceRecord {
  regions?: readonly RegionPath[];
}

interface ModelCache {
  geometry: ModelGeometry;
  recordsByView: CachedRecord[][];
}

// Loaded geometry stays referenced, so caching every model would grow with each one opened.
let latestModelCache: ModelCache | undefined;

function getRecords(geometry: ModelGeometry, viewIndex: ViewIndex): CachedRecord[] {
  if (latestModelCache?.geometry !== geometry) {
    latestModelCache = { geometry, recordsByView: [] };
  }
  latestModelCache.recordsByView[viewIndex] ??= decodeView(geometry.views[viewIndex]);
  return latestModelCache.recordsByView[viewIndex];
}

/** For each placement, a number below the placement count that identifies its color. */
const getColorIndexes = memoizeByReference(({ parts, placements }: ModelGeometry): number[] => {
  const colorHexes = placements.map(({ partId }) => parts[partId].colorHex);
  const distinctHexes = [...new Set(colorHexes)];
  return colorHexes.map((colorHex) => distinctHexes.indexOf(colorHex));
});

/**
 * The faces that show after `stepIndex`. With `marksNewPieces`, the step's own pieces and whatever
 * covers them come last, so that no neighbor paints over their bold outline.
 */
export function listStepFaces(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
  marksNewPieces: boolean,
): StepFace[] {
  const pieces = getPieces(geometry, viewIndex);
  const colorIndexes = getColorIndexes(geometry);
  return getRecords(geometry, viewIndex)
    .filter((record) => includesStep(record, stepIndex))
    .map((record) => {
      const { placementIndex } = record;
      const piece = pieces[placementIndex];
      const isNew = marksNewPieces && piece.stepIndex === stepIndex;
      const isForeground =
        isNew ||
        (marksNewPieces && record.foregroundRanges.some((range) => includesStep(range, stepIndex)));
      const layerIndex = record.layerIndex + (isForeground ? MAX_LAYER_COUNT : 0);
      const sublayerIndex = 2 * layerIndex + (isNew ? 1 : 0);
      const batchIndex = sublayerIndex * pieces.length + colorIndexes[placementIndex];
      record.regions ??= formatFace(getPieceFace(piece, record.faceIndex), record.clip);
      return {
        placementIndex,
        batchIndex,
        colorHex: piece.colorHex,
        isNew,
        regions: record.regions,
      };
    });
}

/** The model after `stepIndex`, with that step's pieces marked as new. */
export function buildStepPaths(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
): DiagramPath[] {
  return mergeFacePaths(listStepFaces(geometry, viewIndex, stepIndex, true));
}

/** The model after `lastStepIndex`, by default finished, with no piece marked as new. */
export function buildModelPaths(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  lastStepIndex: number = getLastStepIndex(geometry),
): DiagramPath[] {
  return mergeFacePaths(listStepFaces(geometry, viewIndex, lastStepIndex, false));
}
