import type { PartProjection } from '@/services/diagram/partProjection';
import type { PartPose } from '@/services/diagram/pieces';
import { mergeBounds, type Bounds } from '@/services/diagram/rectangle';
import { SHADES, type ShadeIndex } from '@/services/diagram/shade';
import { ORIGIN } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { formatSubpath } from '../projection/contour';
import {
  getFaceBounds,
  isFrontFace,
  listPieceFaces,
  listSubpaths,
  positionFace,
  type PositionedFace,
} from '../projection/partFaces';
import { isCornerBlock } from '../shapes/blocks';
import { invertFace } from '../shapes/mesh';
import { getPartShape } from '../shapes/partShape';
import { canCover, getFaceBox } from '../visibility/faceBoxes';
import { subtractOccluders } from '../visibility/occlusion';

interface RegionPath {
  shade: ShadeIndex;
  pathData: string;
}

const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

/** Removes floating-point error, which may differ between machines. */
function roundLength(lengthLdu: number): number {
  return Math.round(lengthLdu * 1000) / 1000;
}

function measureBounds(pose: PartPose): Bounds {
  const { x, y, width, height } = mergeBounds(
    listPieceFaces(pose).filter(isFrontFace).map(getFaceBounds),
  );
  return {
    x: roundLength(x),
    y: roundLength(y),
    width: roundLength(width),
    height: roundLength(height),
  };
}

/** What the other faces of its part leave visible of `face`. */
export function clipPartFace(
  face: PositionedFace,
  partFaces: readonly PositionedFace[],
): RegionPath[] {
  const occluders = partFaces.filter(
    (front) => front !== face && canCover(getFaceBox(front), getFaceBox(face)),
  );
  return face.template.regions.map((region) => {
    const subpaths = listSubpaths(subtractOccluders(region, face, occluders), face);
    return { shade: region.shade, pathData: subpaths.map(formatSubpath).join('') };
  });
}

function joinPathData(paths: readonly RegionPath[]): string {
  return paths.map(({ pathData }) => pathData).join('');
}

function projectPart(part: LibraryPart): PartProjection {
  const poses = QUARTER_TURN_COUNTS.map((quarterTurnCount) => ({
    part,
    origin: ORIGIN,
    quarterTurnCount,
  }));
  // A corner part faces the viewer with its notch, which would otherwise be easy to miss.
  const picturePose = poses[isCornerBlock(part) ? 3 : 0];
  const frontFaces = listPieceFaces(picturePose).filter(isFrontFace);
  const backFaces = getPartShape(part).map((face) => positionFace(invertFace(face), picturePose));
  const paths = frontFaces.flatMap((face) => clipPartFace(face, frontFaces));
  return {
    boundsByOrientation: poses.map(measureBounds),
    pictureBounds: measureBounds(picturePose),
    pathDataByShade: SHADES.map((shade) =>
      joinPathData(paths.filter((path) => path.shade === shade)),
    ),
    backPathData: joinPathData(backFaces.flatMap((face) => clipPartFace(face, []))),
  };
}

/** Keyed by part code. */
export function compilePartProjections(
  parts: readonly LibraryPart[],
): Record<string, PartProjection> {
  return Object.fromEntries(parts.map((part) => [part.code, projectPart(part)]));
}
