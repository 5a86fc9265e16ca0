import projectionsJson from '@assets/catalog/part-projections.json';

import type { LibraryPart } from '@/types/partLibrary';

import type { Region } from './faceTemplate';
import type { PartPose } from './partFaces';
import type { Bounds } from './rectangle';
import { projectVector, type Point } from './space';

/** The fields of a `FaceTemplate` that drawing an unclipped face needs. */
export interface CompiledTemplate {
  regions: readonly Pick<Region, 'shade' | 'subpaths'>[];
  bounds: Bounds;
}

/** A part in one orientation, relative to its origin. The arrays are indexed like its shape. */
export interface PartProjection {
  bounds: Bounds;
  templateIndexes: readonly number[];
  offsetsX: readonly number[];
  offsetsY: readonly number[];
}

export interface PartProjections {
  templates: readonly CompiledTemplate[];
  /** Each array is indexed by `quarterTurnCount`. */
  projectionsByCode: Readonly<Record<string, readonly PartProjection[]>>;
}

export interface ProjectedFace {
  template: CompiledTemplate;
  position: Point;
}

// The catalog compiler writes the file from a typed value, and JSON widens its unions.
const { templates, projectionsByCode } = projectionsJson as PartProjections;

export function getPartProjection(part: LibraryPart, quarterTurnCount: number): PartProjection {
  return projectionsByCode[part.code][quarterTurnCount];
}

export function getProjectedFace(
  { part, quarterTurnCount, origin }: PartPose,
  faceIndex: number,
): ProjectedFace {
  const { templateIndexes, offsetsX, offsetsY } = getPartProjection(part, quarterTurnCount);
  const { x, y } = projectVector(origin);
  return {
    template: templates[templateIndexes[faceIndex]],
    position: { x: x + offsetsX[faceIndex], y: y + offsetsY[faceIndex] },
  };
}

/** The faces that point toward the viewer, in the order of the part's shape. */
export function listProjectedFaces(pose: PartPose): ProjectedFace[] {
  return getPartProjection(pose.part, pose.quarterTurnCount)
    .templateIndexes.map((_, faceIndex) => getProjectedFace(pose, faceIndex))
    .filter(({ template }) => template.regions.length > 0);
}
