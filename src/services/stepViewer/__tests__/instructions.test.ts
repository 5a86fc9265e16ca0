import { createBlueprint, createPart, createStep } from '@test/factories';

import { createInstructions, listUsedParts } from '../instructions';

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

it("leaves out the step parts of another blueprint's steps", () => {
  const instructions = createInstructions({
    blueprint: createBlueprint(),
    steps: [createStep({ id: 'step' })],
    parts: [PART],
    stepParts: [{ stepId: 'other-step', partId: 'other-part', quantity: 1 }, ...STEP_PARTS],
  });

  expect(instructions.stepParts).toEqual(STEP_PARTS);
});
