import { findBlueprint, getParts, getStepParts, getSteps } from '@/services/lookups';
import type { BlueprintDraft } from '@/types/draft';
import type { WorkshopData } from '@/types/workshop';

import type { DetailsValues } from './formSchemas';
import { hasSameFields } from './recordChanges';

const DEFAULT_DETAILS: DetailsValues = {
  title: '',
  category: 'vehicles',
  difficulty: 'beginner',
  estMinutes: 30,
};

/** Removes the step parts whose step or part is not in `draft`. */
export function pruneStepParts(draft: BlueprintDraft): BlueprintDraft {
  const stepIds = new Set(draft.steps.map((step) => step.id));
  const partIds = new Set(draft.parts.map((part) => part.id));
  const stepParts = draft.stepParts.filter(
    ({ stepId, partId }) => stepIds.has(stepId) && partIds.has(partId),
  );
  return { ...draft, stepParts };
}

/** A draft equal to the saved blueprint, or an empty one if `blueprintId` is new. */
export function createDraft(data: WorkshopData, blueprintId: string): BlueprintDraft {
  const { title, category, difficulty, estMinutes } =
    findBlueprint(data, blueprintId) ?? DEFAULT_DETAILS;
  const steps = getSteps(data, blueprintId);
  return pruneStepParts({
    blueprintId,
    title,
    category,
    difficulty,
    estMinutes: String(estMinutes),
    parts: getParts(data, blueprintId),
    steps: steps.map(({ index, ...step }) => step),
    stepParts: steps.flatMap((step) => getStepParts(data, step.id)),
  });
}

function hasSameRecords<Item extends object>(
  first: readonly Item[],
  second: readonly Item[],
): boolean {
  return (
    first.length === second.length &&
    first.every((record, index) => hasSameFields(record, second[index]))
  );
}

/** Compares by value, so an edit that the user reverted is no change. */
export function isDraftChanged(draft: BlueprintDraft, baseline: BlueprintDraft): boolean {
  const { parts, steps, stepParts } = baseline;
  return !(
    hasSameFields({ ...draft, parts, steps, stepParts }, baseline) &&
    hasSameRecords(draft.parts, parts) &&
    hasSameRecords(draft.steps, steps) &&
    steps.every(({ id }) => hasSameRecords(getStepParts(draft, id), getStepParts(baseline, id)))
  );
}
