import { createBlueprintContent } from '@test/factories';

import { listStepItems } from '../stepList';

function listItemNames(stages) {
  const { steps } = createBlueprintContent({ stepCount: 3 });
  return listStepItems({ steps, stages }).map((item) => item.stage?.name ?? item.stepIndex);
}

it('puts each step under its stage', () => {
  const stages = [
    { name: 'Base', firstStepIndex: 1, lastStepIndex: 2 },
    { name: 'Boom', firstStepIndex: 3, lastStepIndex: 3 },
  ];

  expect(listItemNames(stages)).toEqual(['Base', 1, 2, 'Boom', 3]);
});

it('has no heading for a single stage', () => {
  expect(listItemNames([{ name: 'Crane', firstStepIndex: 1, lastStepIndex: 3 }])).toEqual([
    1, 2, 3,
  ]);
});
