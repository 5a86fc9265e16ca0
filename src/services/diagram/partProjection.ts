import projectionsJson from '@assets/catalog/part-projections.json';

import type { LibraryPart } from '@/types/partLibrary';

import type { Bounds } from './rectangle';

/** A part on its own, relative to its origin. */
export interface PartProjection {
  /** Indexed by `quarterTurnCount`. */
  boundsByOrientation: readonly Bounds[];
  pictureBounds: Bounds;
  /** What shows of the part in its picture, indexed by `ShadeIndex`. */
  pathDataByShade: readonly string[];
  /** The faces that point away from the viewer in its picture. */
  backPathData: string;
}

const projectionsByCode: Readonly<Record<string, PartProjection>> = projectionsJson;

export function getPartProjection(part: LibraryPart): PartProjection {
  return projectionsByCode[part.code];
}
