import { MAX_LAYER_COUNT } from '@/services/diagram/viewEncoding';

/** A face in one step. Lists of these are ordered back to front. */
export interface LayeredFace {
  /** The faces that this one covers in the step. */
  behind: readonly LayeredFace[];
  /** One number for each combination of color and shade that the face uses. */
  paintIds: readonly number[];
  isForeground: boolean;
  layerIndex: number;
}

function getPathId(paintId: number, layerIndex: number, isForeground: boolean): number {
  return (paintId * MAX_LAYER_COUNT + layerIndex) * 2 + (isForeground ? 1 : 0);
}

function addPathIds(
  pathIds: Set<number>,
  { paintIds, layerIndex, isForeground }: LayeredFace,
): void {
  for (const paintId of paintIds) {
    pathIds.add(getPathId(paintId, layerIndex, isForeground));
  }
}

export function countPaths(faces: readonly LayeredFace[]): number {
  const pathIds = new Set<number>();
  for (const face of faces) {
    addPathIds(pathIds, face);
  }
  return pathIds.size;
}

/** Raises each face that is not yet above all those that it covers. */
export function raiseLayers(faces: readonly LayeredFace[]): void {
  for (const face of faces) {
    for (const back of face.behind) {
      if (face.layerIndex <= back.layerIndex) {
        face.layerIndex = back.layerIndex + 1;
      }
    }
  }
}

/** The highest layer up to `maxLayerIndex` in which the face needs no new path, or else its own. */
function findSharedLayer(
  face: LayeredFace,
  maxLayerIndex: number,
  pathIds: ReadonlySet<number>,
): number {
  for (let layerIndex = maxLayerIndex; layerIndex > face.layerIndex; layerIndex -= 1) {
    if (
      face.paintIds.every((paintId) =>
        pathIds.has(getPathId(paintId, layerIndex, face.isForeground)),
      )
    ) {
      return layerIndex;
    }
  }
  return face.layerIndex;
}

/** Drops each face to its lowest valid layer, then lifts it where it can join an existing path. */
export function compactLayers(faces: readonly LayeredFace[]): void {
  for (const face of faces) {
    face.layerIndex = 0;
  }
  raiseLayers(faces);
  const frontToBack = [...faces].sort((first, second) => second.layerIndex - first.layerIndex);
  const topIndex = frontToBack[0].layerIndex;
  const maxLayerIndexes = new Map<LayeredFace, number>();
  const pathIds = new Set<number>();
  for (const face of frontToBack) {
    face.layerIndex = findSharedLayer(face, maxLayerIndexes.get(face) ?? topIndex, pathIds);
    addPathIds(pathIds, face);
    for (const back of face.behind) {
      maxLayerIndexes.set(
        back,
        Math.min(maxLayerIndexes.get(back) ?? topIndex, face.layerIndex - 1),
      );
    }
  }
}
