import { groupBy } from '@/utils/collections';

import { formatSubpath, type Subpath } from '../projection/contour';
import type { Region } from '../projection/faceTemplate';
import { listSubpaths } from '../projection/partFaces';
import { subtractOccluders } from './occlusion';
import type { SceneFace } from './sceneFaces';

interface VisibleSubpath extends Subpath {
  firstStepIndex: number;
  /** Unset if it shows in the finished model. */
  lastStepIndex?: number;
}

/** The faces that are cut out of a face from `stepIndex` on. */
interface Clipping {
  stepIndex: number;
  occluders: readonly SceneFace[];
}

/** Glass is painted over every opaque face, and a detail over the bodies of its step and earlier ones. */
function isPaintedOver(front: SceneFace, back: SceneFace): boolean {
  const isOpaqueBody = !back.isTransparent && !back.isDetail;
  return (
    front.isTransparent || (front.isDetail && isOpaqueBody && front.stepIndex >= back.stepIndex)
  );
}

/** In step order. A face first shows one step early, while its piece moves into position. */
export function listClippings(face: SceneFace, occluders: readonly SceneFace[]): Clipping[] {
  const motionStepIndex = face.stepIndex - 1;
  const occludersByStep = groupBy(
    occluders.filter((front) => !isPaintedOver(front, face)),
    (front) =>
      front.motionKey === face.motionKey
        ? motionStepIndex
        : Math.max(front.stepIndex, face.stepIndex),
  );
  return [...new Set([motionStepIndex, ...occludersByStep.keys()])]
    .sort((first, second) => first - second)
    .map((stepIndex) => ({ stepIndex, occluders: occludersByStep.get(stepIndex) ?? [] }));
}

/** What shows of `region` in each step. A subpath that a step leaves unchanged is listed once. */
export function listVisibleSubpaths(
  region: Region,
  face: SceneFace,
  clippings: readonly Clipping[],
): VisibleSubpath[] {
  const visibleSubpaths = new Map<string, VisibleSubpath>();
  let visibleRegion = region;
  for (const [index, { stepIndex, occluders }] of clippings.entries()) {
    visibleRegion = subtractOccluders(visibleRegion, face, occluders);
    const nextClipping = clippings.at(index + 1);
    for (const subpath of listSubpaths(visibleRegion, face)) {
      const pathData = formatSubpath(subpath);
      visibleSubpaths.set(pathData, {
        ...subpath,
        firstStepIndex: visibleSubpaths.get(pathData)?.firstStepIndex ?? stepIndex,
        lastStepIndex: nextClipping && nextClipping.stepIndex - 1,
      });
    }
  }
  return [...visibleSubpaths.values()];
}
