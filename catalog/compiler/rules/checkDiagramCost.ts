import {
  MAX_ELEMENT_COUNT,
  MAX_PATH_BYTE_COUNT,
  measureStepCost,
} from '@/services/diagram/stepCost';
import { type ModelGeometry, VIEW_INDEXES } from '@/types/geometry';

import { CORNERS } from '../../authoring/types';
import type { Violation } from '../violation';

/** Every step stays within the phone's drawing budget in every view, since users can turn it. */
export function checkDiagramCost(geometry: ModelGeometry): Violation[] {
  return geometry.stepViewIndexes.flatMap((_, index) =>
    VIEW_INDEXES.flatMap((viewIndex): Violation[] => {
      const stepIndex = index + 1;
      const { elementCount, pathByteCount } = measureStepCost(geometry, viewIndex, stepIndex);
      if (elementCount <= MAX_ELEMENT_COUNT && pathByteCount <= MAX_PATH_BYTE_COUNT) {
        return [];
      }
      const message =
        `the ${CORNERS[viewIndex]} view has ${elementCount} elements and ${pathByteCount} bytes ` +
        `of path data; the limits are ${MAX_ELEMENT_COUNT} and ${MAX_PATH_BYTE_COUNT}.`;
      return [{ rule: 'diagram-cost', stepIndex, message }];
    }),
  );
}
