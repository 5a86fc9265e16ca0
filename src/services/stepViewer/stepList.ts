import type { Stage } from '@/types/geometry';

import type { Instructions } from './instructions';

export type StepListItem = { type: 'stage'; stage: Stage } | { type: 'step'; stepIndex: number };

/** Every step, under its stage's heading where there is more than one stage. */
export function listStepItems({ steps, stages }: Instructions): StepListItem[] {
  return stages.flatMap((stage): StepListItem[] => {
    const { firstStepIndex, lastStepIndex } = stage;
    const stepItems = steps
      .slice(firstStepIndex - 1, lastStepIndex)
      .map((_step, offset): StepListItem => ({
        type: 'step',
        stepIndex: firstStepIndex + offset,
      }));
    const stageItem: StepListItem = { type: 'stage', stage };
    return stages.length > 1 ? [stageItem, ...stepItems] : stepItems;
  });
}
