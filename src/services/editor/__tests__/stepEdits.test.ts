import { createTestDraft, getPartId, getStepId } from '@test/editor/createTestDraft';

import { getStepParts } from '@/services/lookups';

import { isDraftChanged } from '../drafts';
import { removePart } from '../partEdits';
import {
  addStepPart,
  insertStep,
  isEmptyNewStep,
  moveStep,
  removeStep,
  restoreStep,
  setStepImage,
  setStepPart,
  setStepText,
} from '../stepEdits';

const draft = createTestDraft();
const stepId = getStepId(2);
const draftWithImage = setStepImage(draft, stepId, 'first.jpg');

it.each([
  [0, [2, 1, 3, 4]],
  [3, [1, 3, 4, 2]],
])('moves a step to row index %i', (rowIndex, expectedOrder) => {
  const { steps } = moveStep(draft, stepId, rowIndex);
  expect(steps.map(({ id }) => id)).toEqual(expectedOrder.map(getStepId));
});

it('keeps the references of the other steps when a text changes', () => {
  const { steps } = setStepText(draft, stepId, 'Changed');
  expect(steps.map((step, index) => step === draft.steps[index])).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

it('removes a part from a step at quantity 0', () => {
  const result = setStepPart(draft, { stepId, partId: getPartId(2), quantity: 0 });
  expect(getStepParts(result, stepId)).toEqual([]);
});

it.each([
  [3, 5],
  [999, 999],
])('adds %i pieces to the 2 of a step part for a total of %i', (quantity, expectedQuantity) => {
  const result = addStepPart(draft, { stepId, partId: getPartId(2), quantity });
  expect(getStepParts(result, stepId)).toMatchObject([{ quantity: expectedQuantity }]);
});

it('records a replaced image as removed', () => {
  expect(setStepImage(draftWithImage, stepId, 'second.jpg').removedImageUris).toEqual([
    'first.jpg',
  ]);
});

describe('removeStep', () => {
  it('removes the step parts', () => {
    expect(getStepParts(removeStep(draft, stepId), stepId)).toEqual([]);
  });

  it('records the image as removed', () => {
    expect(removeStep(draftWithImage, stepId).removedImageUris).toEqual(['first.jpg']);
  });
});

describe('restoreStep', () => {
  const draftWithoutStep = removeStep(draftWithImage, stepId);

  it('restores the position, parts and image', () => {
    const result = restoreStep(draftWithoutStep, draftWithImage, stepId);
    expect(isDraftChanged(result, draftWithImage)).toBe(false);
  });

  it('restores the step once on a double tap', () => {
    const restoredDraft = restoreStep(draftWithoutStep, draftWithImage, stepId);
    expect(restoreStep(restoredDraft, draftWithImage, stepId)).toBe(restoredDraft);
  });

  it('keeps an edit that followed the removal', () => {
    const editedDraft = setStepText(draftWithoutStep, getStepId(1), 'Changed');
    expect(restoreStep(editedDraft, draftWithImage, stepId).steps[0].text).toBe('Changed');
  });

  it('restores no reference to a part that was removed meanwhile', () => {
    const result = restoreStep(removePart(draftWithoutStep, getPartId(2)), draftWithImage, stepId);
    expect(getStepParts(result, stepId)).toEqual([]);
  });
});

describe('isEmptyNewStep', () => {
  const extendedDraft = insertStep(draft, 'new', 0);

  it('is true for a step that was only inserted', () => {
    expect(isEmptyNewStep(extendedDraft, draft, 'new')).toBe(true);
  });

  it.each([
    ['text', setStepText(extendedDraft, 'new', 'Text')],
    ['an image', setStepImage(extendedDraft, 'new', 'first.jpg')],
    ['a pending photo', { ...extendedDraft, pendingPhotoStepId: 'new' }],
    ['a part', setStepPart(extendedDraft, { stepId: 'new', partId: getPartId(1), quantity: 1 })],
  ])('is false for a step with %s', (_content, editedDraft) => {
    expect(isEmptyNewStep(editedDraft, draft, 'new')).toBe(false);
  });

  it('is false for a saved step that was emptied', () => {
    const emptiedDraft = { ...setStepText(draft, stepId, ''), stepParts: [] };
    expect(isEmptyNewStep(emptiedDraft, draft, stepId)).toBe(false);
  });
});
