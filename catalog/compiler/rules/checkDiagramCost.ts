import {
  MAX_ELEMENT_COUNT,
  MAX_PATH_BYTE_COUNT,
  measureStepCost,
  type StepCost,
} from '@/services/diagram/stepCost';
import { type ModelGeometry, VIEW_INDEXES } from '@/types/geometry';

import { CORNERS } from '../../authoring/types';
import type { Violation } from '../violation';

function listExceededLimits({ elementCount, pathByteCount }: StepCost): string[] {
  return [
    { count: elementCount, limit: MAX_ELEMENT_COUNT, unit: 'elements' },
    { count: pathByteCount, limit: MAX_PATH_BYTE_COUNT, unit: 'bytes of path data' },
  ]
    .filter(({ count, limit }) => count > limit)
    .map(({ count, limit, unit }) => `${count} ${unit}; the limit is ${limit}`);
}

/** Every step stays within the phone's drawing budget in every view, since users can turn it. */
export function checkDiagramCost(geometry: ModelGeometry): Violation[] {
  return geometry.stepViewIndexes.flatMap((_, index) =>
    VIEW_INDEXES.flatMap((viewIndex): Violation[] => {
      const stepIndex = index + 1;
      return listExceededLimits(measureStepCost(geometry, viewIndex, stepIndex)).map((details) => ({
        rule: 'diagram-cost',
        stepIndex,
        message: `the ${CORNERS[viewIndex]} view has ${details}.`,
      }));
    }),
  );
}
