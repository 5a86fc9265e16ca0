import { BLUEPRINT_ID, createBlueprintContent } from '@test/factories';

import { sumStageQuantities } from '../stageQuantities';

// Each step uses 2 pieces, and the steps cycle through the parts.
const CONTENT = createBlueprintContent({ partCount: 3, stepCount: 6 });

it('omits parts that the stage does not use', () => {
  const stage = { name: 'Cab', firstStepIndex: 2, lastStepIndex: 3 };

  const quantities = sumStageQuantities(CONTENT, BLUEPRINT_ID, stage);

  expect([...quantities.keys()]).toEqual(['crane-part-2', 'crane-part-3']);
});

it('sums the quantities of the steps in the stage', () => {
  const stage = { name: 'Cab', firstStepIndex: 2, lastStepIndex: 5 };

  expect(sumStageQuantities(CONTENT, BLUEPRINT_ID, stage).get('crane-part-2')).toBe(4);
});
