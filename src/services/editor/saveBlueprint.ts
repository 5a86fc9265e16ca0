import { findBlueprint, getSteps } from '@/services/lookups';
import type { BlueprintDraft } from '@/types/draft';
import type { Blueprint, Step } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { deleteDraft } from './draftStorage';
import { detailsFormSchema, stepFormSchema } from './formSchemas';
import { findFirstListError } from './listErrors';
import { relocateCurrentStep, removeOutdatedChecks } from './openBuild';
import { hasSameFields, omitUnchangedCollections, replaceBlueprintContent } from './recordChanges';

/** An unchanged step keeps its saved record, so its page isn't rewritten. */
function createSteps(data: WorkshopData, draft: BlueprintDraft): Step[] {
  const savedSteps = getSteps(data, draft.blueprintId);
  return draft.steps.map((draftStep, index) => {
    const step = { ...draftStep, index: index + 1 };
    const savedStep = savedSteps.at(index);
    const isUnchanged = savedStep !== undefined && hasSameFields(savedStep, step);
    return isUnchanged ? savedStep : { ...step, ...stepFormSchema.parse(step) };
  });
}

/** Creates or replaces the blueprint, and deletes its stored draft in the same write. */
export function saveBlueprint(
  data: WorkshopData,
  draft: BlueprintDraft,
  { now }: RuleContext,
): WorkshopChanges {
  const { blueprintId, parts, stepParts } = draft;
  const savedBlueprint = findBlueprint(data, blueprintId);
  if (savedBlueprint?.source === 'bundled') {
    throw new Error(`Blueprint "${blueprintId}" is bundled and cannot be edited.`);
  }
  const listError = findFirstListError(draft);
  if (listError) {
    throw new Error(`Draft "${blueprintId}" has invalid ${listError.list}: ${listError.message}`);
  }

  const blueprint: Blueprint = {
    id: blueprintId,
    source: 'user',
    ...detailsFormSchema.parse(draft),
    createdAt: savedBlueprint?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const content = { blueprints: [blueprint], parts, steps: createSteps(data, draft), stepParts };
  return omitUnchangedCollections(data, {
    ...replaceBlueprintContent(data, blueprintId, content),
    ...relocateCurrentStep(data, draft),
    ...removeOutdatedChecks(data, draft),
    ...deleteDraft(data, draft),
  });
}
