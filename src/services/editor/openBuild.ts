import { findOpenSession, getParts, getSteps } from '@/services/lookups';
import type { BlueprintDraft } from '@/types/draft';
import type { WorkshopChanges, WorkshopData } from '@/types/workshop';
import { replaceRecord } from '@/utils/collections';

/** `currentStep` follows its step; if that is removed, the next remaining step, or else the last. */
export function relocateCurrentStep(data: WorkshopData, draft: BlueprintDraft): WorkshopChanges {
  const session = findOpenSession(data, draft.blueprintId);
  if (!session) {
    return {};
  }
  const stepIndexesById = new Map(draft.steps.map((step, index) => [step.id, index + 1]));
  const remainingStepIndex = getSteps(data, draft.blueprintId)
    .slice(session.currentStep - 1)
    .map((step) => stepIndexesById.get(step.id))
    .find((stepIndex) => stepIndex !== undefined);
  const currentStep = remainingStepIndex ?? draft.steps.length;
  if (currentStep === session.currentStep) {
    return {};
  }
  return { sessions: replaceRecord(data.sessions, session, { ...session, currentStep }) };
}

/** Removes the checks of each part that `draft` removes or needs more of. */
export function removeOutdatedChecks(data: WorkshopData, draft: BlueprintDraft): WorkshopChanges {
  const quantitiesById = new Map(draft.parts.map((part) => [part.id, part.quantity]));
  const outdatedParts = getParts(data, draft.blueprintId).filter((part) => {
    const quantity = quantitiesById.get(part.id);
    return quantity === undefined || quantity > part.quantity;
  });
  const outdatedPartIds = new Set(outdatedParts.map((part) => part.id));
  const partChecks = data.partChecks.filter((check) => !outdatedPartIds.has(check.partId));
  return partChecks.length === data.partChecks.length ? {} : { partChecks };
}
