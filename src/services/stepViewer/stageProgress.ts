import { findStage } from '@/services/stages';
import type { Stage } from '@/types/geometry';
import { formatMinutes } from '@/utils/format';
import { clamp } from '@/utils/math';

import type { Instructions } from './instructions';

export function countStageSteps({ firstStepIndex, lastStepIndex }: Stage): number {
  return lastStepIndex - firstStepIndex + 1;
}

export function countCompletedSteps(stage: Stage, currentStep: number): number {
  return clamp(currentStep - stage.firstStepIndex, 0, countStageSteps(stage));
}

/** Such as "Stage 2 of 4 · 12 min left". The time is the remaining steps' share of the estimate. */
export function describeStageProgress(
  { blueprint, steps, stages }: Instructions,
  currentStep: number,
): string {
  const remainingStepCount = steps.length - currentStep + 1;
  const remainingMinutes = Math.ceil((blueprint.estMinutes * remainingStepCount) / steps.length);
  const timeText = `${formatMinutes(remainingMinutes)} left`;
  const stage = findStage(stages, currentStep);
  if (!stage || stages.length === 1) {
    return timeText;
  }
  return `Stage ${stages.indexOf(stage) + 1} of ${stages.length} · ${timeText}`;
}
