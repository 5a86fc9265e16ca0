import { Layer } from '@/services/diagram/viewEncoding';

import type { OccluderSearch } from './occluderSearch';
import { coversAnyArea } from './occlusion';
import type { SceneFace } from './sceneFaces';

/** For each glass face, the length of the longest chain of glass faces in front of it. */
function measureGlassDepths(
  faces: readonly SceneFace[],
  findOccluders: OccluderSearch,
): Map<SceneFace, number> {
  const depths = new Map<SceneFace, number>();

  function measureDepth(back: SceneFace): number {
    let depth = depths.get(back);
    if (depth === undefined) {
      // Set before the recursion, so that a cycle of faces ends here.
      depths.set(back, 0);
      const frontFaces = findOccluders(back).filter(
        (front) => front.isTransparent && coversAnyArea(front, back),
      );
      depth = Math.max(0, ...frontFaces.map((front) => measureDepth(front) + 1));
      depths.set(back, depth);
    }
    return depth;
  }

  faces.filter(({ isTransparent }) => isTransparent).forEach(measureDepth);
  return depths;
}

/** Indexed like `faces`. Glass hides nothing, so it is above every glass face that it covers. */
export function assignLayers(faces: readonly SceneFace[], findOccluders: OccluderSearch): number[] {
  const glassDepths = measureGlassDepths(faces, findOccluders);
  const topLayerIndex = Layer.FirstGlass + Math.max(...glassDepths.values());
  return faces.map((face) => {
    const depth = glassDepths.get(face);
    if (depth !== undefined) {
      return topLayerIndex - depth;
    }
    return face.isDetail ? Layer.Detail : Layer.Body;
  });
}
