import { createSubpath, formatSubpaths } from './contour';
import { clipContour, type HalfPlane } from './halfPlane';
import type { PositionedFace } from './partFaces';
import type { ProjectedFace } from './partProjection';
import { Shade, type ShadeIndex } from './shapes/mesh';
import { projectVector } from './space';

const SHADE_COUNT = Object.keys(Shade).length;

export interface RegionPath {
  shade: ShadeIndex;
  pathData: string;
}

/** A face that is ready to draw. */
export interface FacePath {
  /** Batches are drawn in ascending order. Faces of one batch share `colorHex` and `isNew`. */
  batchIndex: number;
  colorHex: string;
  isNew: boolean;
  regions: readonly RegionPath[];
}

/** One SVG element. */
export interface DiagramPath extends RegionPath {
  /** Unique in a diagram, and stable between steps so that unchanged elements are kept. */
  key: number;
  colorHex: string;
  /** Whether it belongs to pieces that the displayed step adds. */
  isNew: boolean;
}

export function formatProjectedFace({ template, position }: ProjectedFace): RegionPath[] {
  return template.regions.map(({ shade, subpaths }) => ({
    shade,
    pathData: formatSubpaths(subpaths, position),
  }));
}

/** For a face that has no compiled projection: a clipped one, or one seen from inside its part. */
export function formatFace(face: PositionedFace, clip?: HalfPlane): RegionPath[] {
  const position = projectVector(face.position);
  return face.template.regions.map(({ shade, contours, subpaths }) => {
    const drawnSubpaths = clip
      ? contours.flatMap((contour) => clipContour(contour, position, clip)).map(createSubpath)
      : subpaths;
    return { shade, pathData: formatSubpaths(drawnSubpaths, position) };
  });
}

/** Joins the regions of the same batch and shade, and returns the paths in paint order. */
export function mergeFacePaths(faces: readonly FacePath[]): DiagramPath[] {
  const paths = new Map<number, DiagramPath>();
  for (const { batchIndex, colorHex, isNew, regions } of faces) {
    for (const { shade, pathData } of regions) {
      const key = batchIndex * SHADE_COUNT + shade;
      const path = paths.get(key);
      if (path) {
        path.pathData += pathData;
      } else {
        paths.set(key, { key, colorHex, isNew, shade, pathData });
      }
    }
  }
  return [...paths.values()].sort((first, second) => first.key - second.key);
}
