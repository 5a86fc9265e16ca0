import { getLastStepIndex } from '@/services/diagram/pieces';
import { measureStepCost } from '@/services/diagram/stepCost';
import { VIEW_INDEXES } from '@/types/geometry';

export function measureWorstCost(geometry) {
  const costs = VIEW_INDEXES.flatMap((viewIndex) =>
    Array.from({ length: getLastStepIndex(geometry) }, (_, index) =>
      measureStepCost(geometry, viewIndex, index + 1),
    ),
  );
  return {
    elementCount: Math.max(...costs.map((cost) => cost.elementCount)),
    pathByteCount: Math.max(...costs.map((cost) => cost.pathByteCount)),
  };
}
