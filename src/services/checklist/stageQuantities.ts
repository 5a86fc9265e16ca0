import { getStepParts, getSteps } from '@/services/lookups';
import type { Stage } from '@/types/geometry';
import type { WorkshopData } from '@/types/workshop';

/** The number of pieces that `stage` uses of each part, keyed by `partId`. */
export function sumStageQuantities(
  data: Pick<WorkshopData, 'steps' | 'stepParts'>,
  blueprintId: string,
  { firstStepIndex, lastStepIndex }: Stage,
): Map<string, number> {
  const stepParts = getSteps(data, blueprintId)
    .slice(firstStepIndex - 1, lastStepIndex)
    .flatMap((step) => getStepParts(data, step.id));
  const quantities = new Map<string, number>();
  for (const { partId, quantity } of stepParts) {
    quantities.set(partId, (quantities.get(partId) ?? 0) + quantity);
  }
  return quantities;
}
