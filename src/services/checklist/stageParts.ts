import { getParts, getStepParts, getSteps } from '@/services/lookups';
import type { Stage } from '@/types/geometry';
import type { Part } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';
import { groupBy, sumBy } from '@/utils/collections';

/** The parts that `stage` uses, each with the quantity that it uses. */
export function getStageParts(
  data: Pick<WorkshopData, 'parts' | 'steps' | 'stepParts'>,
  blueprintId: string,
  stage: Stage,
): Part[] {
  const stepParts = getSteps(data, blueprintId)
    .slice(stage.firstStepIndex - 1, stage.lastStepIndex)
    .flatMap((step) => getStepParts(data, step.id));
  const stepPartsByPartId = groupBy(stepParts, (stepPart) => stepPart.partId);
  return getParts(data, blueprintId).flatMap((part) => {
    const uses = stepPartsByPartId.get(part.id);
    return uses ? { ...part, quantity: sumBy(uses, (stepPart) => stepPart.quantity) } : [];
  });
}
