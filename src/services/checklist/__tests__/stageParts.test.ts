import { BLUEPRINT_ID, createBlueprintContent } from '@test/factories';

import { getStageParts } from '../stageParts';

// Each step uses 2 pieces, and the steps cycle through the parts.
const CONTENT = createBlueprintContent({ partCount: 3, stepCount: 6 });

it('omits parts that the stage does not use', () => {
  const stage = { name: 'Cab', firstStepIndex: 2, lastStepIndex: 3 };

  expect(getStageParts(CONTENT, BLUEPRINT_ID, stage)).toMatchObject([
    { name: 'Part 2' },
    { name: 'Part 3' },
  ]);
});

it('sums the quantities of the steps in the stage', () => {
  const stage = { name: 'Cab', firstStepIndex: 2, lastStepIndex: 5 };

  expect(getStageParts(CONTENT, BLUEPRINT_ID, stage).map((part) => part.quantity)).toEqual([
    2, 4, 2,
  ]);
});
