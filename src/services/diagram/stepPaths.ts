import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import { memoizeByReference } from '@/utils/collections';

import { testPieceIntersections, type Bounds } from './bounds';
import { getPieceFace } from './partFaces';
import { getProjectedFace } from './partProjection';
import {
  formatFace,
  formatProjectedFace,
  mergeFacePaths,
  type DiagramPath,
  type FacePath,
  type RegionPath,
} from './paths';
import { getLastStepIndex, getPieces, type Piece } from './pieces';
import { decodeStep, includesStep, MAX_LAYER_COUNT, type FaceRecord } from './viewEncoding';

export interface StepFace extends FacePath {
  placementIndex: number;
}

interface ViewCache {
  geometry: ModelGeometry;
  viewIndex: ViewIndex;
  /** By `placementIndex`, then `faceIndex`. A face is formatted once, for all steps that show it. */
  regions: RegionPath[][][];
  /** One step is read three times: for its animation, after it, and under the next one. */
  latestStep?: { stepIndex: number; records: readonly FaceRecord[] };
}

// Loaded geometry stays referenced, so caching every view would grow with each model opened.
let viewCache: ViewCache | undefined;

function getViewCache(geometry: ModelGeometry, viewIndex: ViewIndex): ViewCache {
  if (viewCache?.geometry !== geometry || viewCache.viewIndex !== viewIndex) {
    viewCache = { geometry, viewIndex, regions: geometry.placements.map(() => []) };
  }
  return viewCache;
}

function getStepRecords(cache: ViewCache, stepIndex: number): readonly FaceRecord[] {
  if (cache.latestStep?.stepIndex !== stepIndex) {
    const records = decodeStep(cache.geometry.views[cache.viewIndex], stepIndex);
    cache.latestStep = { stepIndex, records };
  }
  return cache.latestStep.records;
}

function getRegions(
  cache: ViewCache,
  piece: Piece,
  { placementIndex, faceIndex, clip }: FaceRecord,
): readonly RegionPath[] {
  if (clip) {
    return formatFace(getPieceFace(piece, faceIndex), clip);
  }
  const regionsByFace = cache.regions[placementIndex];
  regionsByFace[faceIndex] ??= formatProjectedFace(getProjectedFace(piece, faceIndex));
  return regionsByFace[faceIndex];
}

/** For each placement, a number below the placement count that identifies its color. */
const getColorIndexes = memoizeByReference(({ parts, placements }: ModelGeometry): number[] => {
  const colorHexes = placements.map(({ partId }) => parts[partId].colorHex);
  const distinctHexes = [...new Set(colorHexes)];
  return colorHexes.map((colorHex) => distinctHexes.indexOf(colorHex));
});

/**
 * The faces that show after `stepIndex`. With `marksNewPieces`, the step's own pieces and whatever
 * covers them come last, so that no neighbor paints over their bold outline. With
 * `visibleBounds`, the pieces outside them are left out.
 */
export function listStepFaces(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
  marksNewPieces: boolean,
  visibleBounds?: Bounds,
): StepFace[] {
  const pieces = getPieces(geometry, viewIndex);
  const colorIndexes = getColorIndexes(geometry);
  const cache = getViewCache(geometry, viewIndex);
  const intersections = visibleBounds && testPieceIntersections(pieces, visibleBounds);
  const records = getStepRecords(cache, stepIndex).filter(
    ({ placementIndex }) => intersections?.[placementIndex] ?? true,
  );
  return records.map((record) => {
    const { placementIndex } = record;
    const piece = pieces[placementIndex];
    const isNew = marksNewPieces && piece.stepIndex === stepIndex;
    const isForeground =
      isNew ||
      (marksNewPieces && record.foregroundRanges.some((range) => includesStep(range, stepIndex)));
    const layerIndex = record.layerIndex + (isForeground ? MAX_LAYER_COUNT : 0);
    const sublayerIndex = 2 * layerIndex + (isNew ? 1 : 0);
    const batchIndex = sublayerIndex * pieces.length + colorIndexes[placementIndex];
    const regions = getRegions(cache, piece, record);
    return { placementIndex, batchIndex, colorHex: piece.colorHex, isNew, regions };
  });
}

/** The model after `stepIndex`, with that step's pieces marked as new. */
export function buildStepPaths(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
  visibleBounds?: Bounds,
): DiagramPath[] {
  return mergeFacePaths(listStepFaces(geometry, viewIndex, stepIndex, true, visibleBounds));
}

/** The model after `lastStepIndex`, by default finished, with no piece marked as new. */
export function buildModelPaths(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  lastStepIndex: number = getLastStepIndex(geometry),
  visibleBounds?: Bounds,
): DiagramPath[] {
  return mergeFacePaths(listStepFaces(geometry, viewIndex, lastStepIndex, false, visibleBounds));
}
