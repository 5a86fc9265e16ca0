import type { LibraryPart } from '@/types/partLibrary';
import { memoizeByReference } from '@/utils/collections';

import { getPartBounds } from './bounds';
import { isTransparentColor } from './paint';
import { positionFace, type PartPose } from './partFaces';
import { listProjectedFaces, type ProjectedFace } from './partProjection';
import {
  formatFace,
  formatProjectedFace,
  mergeFacePaths,
  type DiagramPath,
  type RegionPath,
} from './paths';
import { hasIntersection, scaleBounds, translateBounds, type Bounds } from './rectangle';
import { isCornerBlock } from './shapes/blocks';
import { invertFace, Shade } from './shapes/mesh';
import { getPartShape } from './shapes/partShape';
import { ORIGIN } from './space';

/** A fixed margin takes more of a small part's picture, which keeps a sense of relative size. */
const PICTURE_MARGIN_LDU = 8;

/** A shape lists its faces back to front, so a layer ends where the next face could overlap it. */
function splitIntoLayers(faces: readonly ProjectedFace[]): ProjectedFace[][] {
  const layers: ProjectedFace[][] = [[]];
  let layerBounds: Bounds[] = [];
  for (const face of faces) {
    const bounds = translateBounds(face.template.bounds, face.position);
    if (layerBounds.some((other) => hasIntersection(bounds, other))) {
      layers.push([]);
      layerBounds = [];
    }
    layers[layers.length - 1].push(face);
    layerBounds.push(bounds);
  }
  return layers;
}

/** A corner part faces the viewer with its notch, which would otherwise be easy to miss. */
function getPicturePose(part: LibraryPart): PartPose {
  return { part, origin: ORIGIN, quarterTurnCount: isCornerBlock(part) ? 3 : 0 };
}

const getFrontLayers = memoizeByReference((part: LibraryPart): RegionPath[][] => {
  const faces = listProjectedFaces(getPicturePose(part));
  return splitIntoLayers(faces).map((layer) => layer.flatMap(formatProjectedFace));
});

/** With nothing behind a lone part, it is the far edges showing through that make it read as glass. */
const getBackLayer = memoizeByReference((part: LibraryPart): RegionPath[] =>
  getPartShape(part)
    .flatMap((face) => formatFace(positionFace(invertFace(face), getPicturePose(part))))
    .map(({ pathData }) => ({ pathData, shade: Shade.Light })),
);

/** One part, seen from the front right. */
export function buildPartPaths(part: LibraryPart, colorHex: string): DiagramPath[] {
  const backLayer = isTransparentColor(colorHex) ? getBackLayer(part) : [];
  const layers = [backLayer, ...getFrontLayers(part)];
  return mergeFacePaths(
    layers.map((regions, batchIndex) => ({ batchIndex, colorHex, isNew: false, regions })),
  );
}

export function getPartViewBox(part: LibraryPart): Bounds {
  const bounds = getPartBounds(part, getPicturePose(part).quarterTurnCount);
  return scaleBounds(bounds, 1 + (2 * PICTURE_MARGIN_LDU) / Math.max(bounds.width, bounds.height));
}
