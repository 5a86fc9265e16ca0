import type { Stage } from '@/types/geometry';

export function findStage(stages: readonly Stage[], stepIndex: number): Stage | undefined {
  return stages.find(
    (stage) => stage.firstStepIndex <= stepIndex && stepIndex <= stage.lastStepIndex,
  );
}
