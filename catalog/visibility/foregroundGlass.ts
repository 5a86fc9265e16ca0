import { FOREGROUND_LAYER_OFFSET, type RangedRecord } from '@/services/diagram/viewEncoding';

import type { OccluderSearch } from './occluderSearch';
import type { SceneFace } from './sceneFaces';

/** For each glass face, the later steps in which it covers a new piece, or glass that does. */
export function findForegroundSteps(
  faces: readonly SceneFace[],
  findOccluders: OccluderSearch,
): Map<SceneFace, number[]> {
  const stepIndexesByFace = new Map<SceneFace, number[]>();

  function markCoveringGlass(back: SceneFace, stepIndex: number): void {
    const earlierGlass = findOccluders(back).filter(
      (front) => front.isTransparent && front.stepIndex < stepIndex,
    );
    for (const front of earlierGlass) {
      const stepIndexes = stepIndexesByFace.get(front) ?? [];
      if (!stepIndexes.includes(stepIndex)) {
        stepIndexesByFace.set(front, [...stepIndexes, stepIndex]);
        markCoveringGlass(front, stepIndex);
      }
    }
  }

  faces.forEach((face) => markCoveringGlass(face, face.stepIndex));
  return stepIndexesByFace;
}

/** Splits `record`, so that it is in the foreground in `stepIndexes`, which are in ascending order. */
export function splitAtForegroundSteps(
  record: RangedRecord,
  stepIndexes: readonly number[],
): RangedRecord[] {
  const stepIndex = stepIndexes.find(
    (index) => record.firstStepIndex <= index && index <= record.lastStepIndex,
  );
  if (stepIndex === undefined) {
    return [record];
  }
  const layerIndex = record.layerIndex + FOREGROUND_LAYER_OFFSET;
  return [
    { ...record, lastStepIndex: stepIndex - 1 },
    { ...record, firstStepIndex: stepIndex, lastStepIndex: stepIndex, layerIndex },
    ...splitAtForegroundSteps({ ...record, firstStepIndex: stepIndex + 1 }, stepIndexes),
  ].filter(({ firstStepIndex, lastStepIndex }) => firstStepIndex <= lastStepIndex);
}
