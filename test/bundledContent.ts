import { bundledCatalog } from '@/repositories/bundledCatalog';
import { getParts, getStepParts, getSteps } from '@/services/lookups';
import type { BlueprintContent } from '@/types/workshop';

/** The records of one bundled model, for a test that needs real geometry. */
export function getBundledContent(blueprintId: string): BlueprintContent {
  const steps = getSteps(bundledCatalog, blueprintId);
  return {
    blueprints: bundledCatalog.blueprints.filter(({ id }) => id === blueprintId),
    parts: getParts(bundledCatalog, blueprintId),
    steps,
    stepParts: steps.flatMap((step) => getStepParts(bundledCatalog, step.id)),
  };
}
