import { createBlueprintContent } from '@test/factories';

import { countCompletedSteps, describeStageProgress } from '../stageProgress';

const { blueprints, steps } = createBlueprintContent({ stepCount: 10, estMinutes: 95 });
const STAGES = [
  { name: 'Base', firstStepIndex: 1, lastStepIndex: 4 },
  { name: 'Boom', firstStepIndex: 5, lastStepIndex: 10 },
];
const INSTRUCTIONS = { blueprint: blueprints[0], steps, stages: STAGES };

it.each([
  [1, [0, 0]],
  [4, [3, 0]],
  [7, [4, 2]],
])('counts the completed steps of each stage at step %i', (currentStep, expected) => {
  expect(STAGES.map((stage) => countCompletedSteps(stage, currentStep))).toEqual(expected);
});

it.each([
  [1, 'Stage 1 of 2 · 1 h 35 min left'],
  [10, 'Stage 2 of 2 · 10 min left'],
])('describes step %i as "%s"', (currentStep, expected) => {
  expect(describeStageProgress(INSTRUCTIONS, currentStep)).toBe(expected);
});

it('gives only the time for a single stage', () => {
  const stages = [{ name: 'Crane', firstStepIndex: 1, lastStepIndex: 10 }];

  expect(describeStageProgress({ ...INSTRUCTIONS, stages }, 9)).toBe('19 min left');
});
