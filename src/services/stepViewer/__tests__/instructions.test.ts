import { createPart } from '@test/factories';

import { listUsedParts } from '../instructions';

const PART = createPart({ quantity: 9 });
const STEP_PARTS = [{ stepId: 'step', partId: PART.id, quantity: 3 }];

it("lists a part with the step's quantity", () => {
  expect(listUsedParts({ parts: [PART], stepParts: STEP_PARTS }, 'step')).toEqual([
    { ...PART, quantity: 3 },
  ]);
});

it('leaves out a part whose record is missing', () => {
  expect(listUsedParts({ parts: [], stepParts: STEP_PARTS }, 'step')).toEqual([]);
});
