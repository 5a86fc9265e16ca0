import { createTestDraft, getPartId, getStepId } from '@test/editor/createTestDraft';

import { describePartRemoval, describeTotalsMismatch, sortPartsForStep } from '../assignments';
import { setStepPart } from '../stepEdits';

const draft = createTestDraft();

function setQuantityOfLastPart(quantity) {
  return setStepPart(draft, { stepId: getStepId(4), partId: getPartId(4), quantity });
}

describe('describeTotalsMismatch', () => {
  it('has no hint when the steps use exactly the listed pieces', () => {
    expect(describeTotalsMismatch(draft)).toBeUndefined();
  });

  it('counts the pieces that no step uses', () => {
    expect(describeTotalsMismatch(setQuantityOfLastPart(1))).toBe(
      '1 piece not in any step yet. You can still save.',
    );
  });

  it('counts the pieces that steps use beyond the list', () => {
    expect(describeTotalsMismatch(setQuantityOfLastPart(5))).toBe(
      'Steps use 3 pieces more than listed. You can still save.',
    );
  });

  it("doesn't offset a surplus of one part against a shortage of another", () => {
    const stepPart = { stepId: getStepId(1), partId: getPartId(1), quantity: 3 };
    expect(describeTotalsMismatch(setStepPart(setQuantityOfLastPart(1), stepPart))).toMatch(
      /^1 piece not in any step yet\. Steps use 1 piece more/,
    );
  });
});

describe('describePartRemoval', () => {
  it.each([
    [1, 'from step 1.'],
    [3, 'from steps 1, 2 and 3.'],
    [25, '19, 20 and 5 more.'],
  ])('names the steps of a part that %i steps use', (stepCount, expectedText) => {
    const singlePartDraft = createTestDraft({ partCount: 1, stepCount });
    expect(describePartRemoval(singlePartDraft, getPartId(1))).toContain(expectedText);
  });

  it('says when no step uses the part', () => {
    expect(describePartRemoval(setQuantityOfLastPart(0), getPartId(4))).toBe(
      'No step uses this part.',
    );
  });
});

it('sorts the parts that other steps have used up last', () => {
  const parts = sortPartsForStep(setQuantityOfLastPart(1), getStepId(2));
  expect(parts.map(({ id }) => id)).toEqual([2, 4, 1, 3].map(getPartId));
});
