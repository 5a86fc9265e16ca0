import type { Difficulty } from '@/types/records';

import type { ModelSource, StepSource } from '../authoring/types';

const SECONDS_PER_PIECE = 12;
const SECONDS_PER_STEP = 20;
const ESTIMATE_INCREMENT_MINUTES = 5;

const DIFFICULTY_LIMITS: readonly { difficulty: Difficulty; maxPieceCount: number }[] = [
  { difficulty: 'beginner', maxPieceCount: 60 },
  { difficulty: 'intermediate', maxPieceCount: 200 },
  { difficulty: 'advanced', maxPieceCount: 500 },
];

export function listSteps(model: ModelSource): StepSource[] {
  return model.stages.flatMap(({ steps }) => steps);
}

export function getDifficulty(pieceCount: number): Difficulty {
  const limit = DIFFICULTY_LIMITS.find(({ maxPieceCount }) => pieceCount <= maxPieceCount);
  return limit?.difficulty ?? 'expert';
}

export function estimateMinutes(pieceCount: number, stepCount: number): number {
  const minutes = (pieceCount * SECONDS_PER_PIECE + stepCount * SECONDS_PER_STEP) / 60;
  return Math.ceil(minutes / ESTIMATE_INCREMENT_MINUTES) * ESTIMATE_INCREMENT_MINUTES;
}

export function calculateMedianStepSize(steps: readonly StepSource[]): number {
  const sizes = steps.map(({ pieces }) => pieces.length).sort((first, second) => first - second);
  const middleIndex = (sizes.length - 1) / 2;
  return (sizes[Math.floor(middleIndex)] + sizes[Math.ceil(middleIndex)]) / 2;
}
