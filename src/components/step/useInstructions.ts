import { useMemo } from 'react';

import { useWorkshop } from '@/hooks/useWorkshop';
import { loadGeometry } from '@/repositories/bundledCatalog';
import { findBlueprint, getParts, getSteps } from '@/services/lookups';
import { createInstructions, type Instructions } from '@/services/stepViewer/instructions';

/** Undefined when damaged storage has lost the blueprint or all of its steps. */
export function useInstructions(blueprintId: string): Instructions | undefined {
  const blueprint = useWorkshop((data) => findBlueprint(data, blueprintId));
  const steps = useWorkshop((data) => getSteps(data, blueprintId));
  const parts = useWorkshop((data) => getParts(data, blueprintId));
  const stepParts = useWorkshop((data) => data.stepParts);

  return useMemo(() => {
    if (!blueprint || steps.length === 0) {
      return undefined;
    }
    const geometry = loadGeometry(blueprint.id);
    return createInstructions({ blueprint, steps, parts, stepParts, geometry });
  }, [blueprint, steps, parts, stepParts]);
}
