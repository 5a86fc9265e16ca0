import { describeStep } from '@/services/stepWords/describeStep';
import type { Part, Step } from '@/types/records';
import { formatStepPosition } from '@/utils/format';

import { listUsedParts, type Instructions } from './instructions';

export interface StepContent extends Step {
  parts: readonly Part[];
  /** Each new piece in words. Empty for a user's blueprint, which has no geometry. */
  descriptions: readonly string[];
}

export function getStepContent(instructions: Instructions, stepIndex: number): StepContent {
  const { steps, geometry } = instructions;
  const step = steps[stepIndex - 1];
  return {
    ...step,
    index: stepIndex,
    parts: listUsedParts(instructions, step.id),
    descriptions: geometry ? describeStep(geometry, stepIndex) : [],
  };
}

/** What a screen reader says when `step` is displayed. */
export function formatStepAnnouncement({ steps, stages }: Instructions, step: StepContent): string {
  const newStage = stages.slice(1).find((stage) => stage.firstStepIndex === step.index);
  return [
    `${formatStepPosition(step.index, steps.length)}.`,
    ...(newStage ? [`New stage: ${newStage.name}.`] : []),
    step.text,
    ...step.descriptions,
  ].join(' ');
}
