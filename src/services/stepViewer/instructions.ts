import { findPart, getStepParts } from '@/services/lookups';
import type { ModelGeometry, Stage } from '@/types/geometry';
import type { Blueprint, Part, Step } from '@/types/records';
import type { WorkshopData } from '@/types/workshop';

/** What the step viewer shows of one blueprint. `steps` and `stages` are never empty. */
export interface Instructions extends Pick<WorkshopData, 'parts' | 'stepParts'> {
  blueprint: Blueprint;
  steps: readonly Step[];
  stages: readonly Stage[];
  /** Bundled blueprints only. */
  geometry?: ModelGeometry;
}

/** `records.stepParts` may be the whole collection: filtering it is faster than indexing it. */
export function createInstructions(records: Omit<Instructions, 'stages'>): Instructions {
  const { blueprint, steps, stepParts, geometry } = records;
  const stepIds = new Set(steps.map((step) => step.id));
  return {
    ...records,
    stepParts: stepParts.filter((stepPart) => stepIds.has(stepPart.stepId)),
    stages: geometry?.stages ?? [
      { name: blueprint.title, firstStepIndex: 1, lastStepIndex: steps.length },
    ],
  };
}

/** The parts that a step uses, each with the step's own `quantity`. */
export function listUsedParts(
  content: Pick<WorkshopData, 'parts' | 'stepParts'>,
  stepId: string,
): Part[] {
  return getStepParts(content, stepId).flatMap(({ partId, quantity }) => {
    const part = findPart(content, partId);
    return part ? [{ ...part, quantity }] : [];
  });
}
