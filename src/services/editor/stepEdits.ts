import { getStepParts } from '@/services/lookups';
import type { BlueprintDraft, DraftStep } from '@/types/draft';
import { MAX_PART_QUANTITY, type StepPart } from '@/types/records';
import { memoizeByReference, replaceRecord } from '@/utils/collections';

import { findStepPart, getAssignedQuantity } from './assignments';
import { pruneStepParts } from './drafts';

// Every mounted row looks up its step on each keystroke.
const getRowIndexesById = memoizeByReference(
  (steps: readonly DraftStep[]) => new Map(steps.map((step, rowIndex) => [step.id, rowIndex])),
);

/** Starts at 0, unlike `Step.index`. Returns -1 if `draft` has no such step. */
export function findStepRowIndex(draft: BlueprintDraft, stepId: string): number {
  return getRowIndexesById(draft.steps).get(stepId) ?? -1;
}

export function findDraftStep(draft: BlueprintDraft, stepId: string): DraftStep | undefined {
  return draft.steps[findStepRowIndex(draft, stepId)];
}

function insertAtRow(steps: readonly DraftStep[], step: DraftStep, rowIndex: number): DraftStep[] {
  return [...steps.slice(0, rowIndex), step, ...steps.slice(rowIndex)];
}

function markImageRemoved(draft: BlueprintDraft, stepId: string): BlueprintDraft {
  const imageUri = findDraftStep(draft, stepId)?.imageUri;
  const { removedImageUris = [] } = draft;
  return imageUri ? { ...draft, removedImageUris: removedImageUris.concat(imageUri) } : draft;
}

function updateStep(
  draft: BlueprintDraft,
  stepId: string,
  fields: Partial<DraftStep>,
): BlueprintDraft {
  const steps = draft.steps.map((step) => (step.id === stepId ? { ...step, ...fields } : step));
  return { ...draft, steps };
}

export function insertStep(
  draft: BlueprintDraft,
  stepId: string,
  rowIndex: number,
): BlueprintDraft {
  const step = { id: stepId, blueprintId: draft.blueprintId, text: '' };
  return { ...draft, steps: insertAtRow(draft.steps, step, rowIndex) };
}

export function moveStep(draft: BlueprintDraft, stepId: string, rowIndex: number): BlueprintDraft {
  const step = draft.steps[findStepRowIndex(draft, stepId)];
  const otherSteps = draft.steps.filter((other) => other !== step);
  return { ...draft, steps: insertAtRow(otherSteps, step, rowIndex) };
}

export function removeStep(draft: BlueprintDraft, stepId: string): BlueprintDraft {
  const steps = draft.steps.filter((step) => step.id !== stepId);
  return pruneStepParts({ ...markImageRemoved(draft, stepId), steps });
}

/** Undoes `removeStep(earlierDraft, stepId)` and keeps every later edit. It is idempotent. */
export function restoreStep(
  draft: BlueprintDraft,
  earlierDraft: BlueprintDraft,
  stepId: string,
): BlueprintDraft {
  if (findDraftStep(draft, stepId)) {
    return draft;
  }
  const rowIndex = findStepRowIndex(earlierDraft, stepId);
  const step = earlierDraft.steps[rowIndex];
  const stepParts = getStepParts(earlierDraft, stepId);
  const removedImageUris = draft.removedImageUris?.filter((imageUri) => imageUri !== step.imageUri);
  return pruneStepParts({
    ...draft,
    steps: insertAtRow(draft.steps, step, rowIndex),
    stepParts: draft.stepParts.concat(stepParts),
    removedImageUris: removedImageUris?.length ? removedImageUris : undefined,
  });
}

export function setStepText(draft: BlueprintDraft, stepId: string, text: string): BlueprintDraft {
  return updateStep(draft, stepId, { text });
}

export function setStepImage(
  draft: BlueprintDraft,
  stepId: string,
  imageUri: string | undefined,
): BlueprintDraft {
  return updateStep(markImageRemoved(draft, stepId), stepId, { imageUri });
}

/** A `quantity` of 0 removes the part from the step. */
export function setStepPart(draft: BlueprintDraft, stepPart: StepPart): BlueprintDraft {
  const previous = findStepPart(draft, stepPart.stepId, stepPart.partId);
  const stepParts = previous
    ? replaceRecord(draft.stepParts, previous, stepPart)
    : draft.stepParts.concat(stepPart);
  return { ...draft, stepParts: stepParts.filter(({ quantity }) => quantity > 0) };
}

/** Adds `stepPart.quantity` to the quantity that the step already has. */
export function addStepPart(draft: BlueprintDraft, stepPart: StepPart): BlueprintDraft {
  const total = getAssignedQuantity(draft, stepPart.stepId, stepPart.partId) + stepPart.quantity;
  return setStepPart(draft, { ...stepPart, quantity: Math.min(total, MAX_PART_QUANTITY) });
}

export function isEmptyNewStep(
  draft: BlueprintDraft,
  baseline: BlueprintDraft,
  stepId: string,
): boolean {
  const step = findDraftStep(draft, stepId);
  return (
    !findDraftStep(baseline, stepId) &&
    step?.text.trim() === '' &&
    step.imageUri === undefined &&
    draft.pendingPhotoStepId !== stepId &&
    getStepParts(draft, stepId).length === 0
  );
}
