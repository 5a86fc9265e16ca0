import { createStage, createStep } from '../../authoring';

/** Each argument is the group of one step. */
export function createTestModel(...groups) {
  const steps = groups.map((group, index) => createStep(`Text of step ${index + 1}.`, group));
  return {
    id: 'sample',
    category: 'micro',
    title: 'Sample',
    description: 'A sample model.',
    stages: [createStage('Only stage', steps)],
  };
}
