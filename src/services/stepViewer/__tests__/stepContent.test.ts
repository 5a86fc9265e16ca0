import { createBlueprintContent } from '@test/factories';

import { formatStepAnnouncement, getStepContent } from '../stepContent';

const INSTRUCTIONS = {
  ...createBlueprintContent({ stepCount: 4 }),
  stages: [
    { name: 'Base', firstStepIndex: 1, lastStepIndex: 2 },
    { name: 'Boom', firstStepIndex: 3, lastStepIndex: 4 },
  ],
};

function getAnnouncement(stepIndex) {
  return formatStepAnnouncement(INSTRUCTIONS, getStepContent(INSTRUCTIONS, stepIndex));
}

it('announces a later stage with its first step', () => {
  expect(getAnnouncement(3)).toBe('Step 3 of 4. New stage: Boom. Instruction 3');
});

it.each([1, 4])('announces no stage with step %i', (stepIndex) => {
  expect(getAnnouncement(stepIndex)).toBe(`Step ${stepIndex} of 4. Instruction ${stepIndex}`);
});
