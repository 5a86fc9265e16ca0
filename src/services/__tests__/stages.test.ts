import { findStage } from '../stages';

const STAGES = [
  { name: 'Chassis', firstStepIndex: 1, lastStepIndex: 3 },
  { name: 'Cab', firstStepIndex: 4, lastStepIndex: 6 },
];

it.each([
  [1, 'Chassis'],
  [3, 'Chassis'],
  [4, 'Cab'],
  [7, undefined],
])('maps step %d to stage %s', (stepIndex, expectedName) => {
  expect(findStage(STAGES, stepIndex)?.name).toBe(expectedName);
});
