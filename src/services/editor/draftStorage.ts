import { findBlueprint } from '@/services/lookups';
import { replaceGroups } from '@/services/recordGroups';
import type { BlueprintDraft, Draft } from '@/types/draft';
import {
  EMPTY_WORKSHOP_DATA,
  type RuleContext,
  type WorkshopChanges,
  type WorkshopData,
} from '@/types/workshop';

import { pruneStepParts } from './drafts';
import { omitUnchangedCollections, replaceBlueprintRecords } from './recordChanges';

type DraftRecords = Pick<WorkshopData, 'drafts' | 'draftParts' | 'draftSteps' | 'draftStepParts'>;

export function findStoredDraft(
  data: WorkshopData,
  blueprintId: string,
): BlueprintDraft | undefined {
  const record = data.drafts.find((draft) => draft.blueprintId === blueprintId);
  if (!record) {
    return undefined;
  }
  const { updatedAt, ...details } = record;
  return pruneStepParts({
    ...details,
    parts: data.draftParts.filter((part) => part.blueprintId === blueprintId),
    steps: data.draftSteps.filter((step) => step.blueprintId === blueprintId),
    stepParts: data.draftStepParts,
  });
}

export function sortDraftsNewestFirst(drafts: readonly Draft[]): Draft[] {
  return [...drafts].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/** The most recently changed draft of a blueprint that was never saved. */
export function findLatestNewDraft(data: WorkshopData): Draft | undefined {
  return sortDraftsNewestFirst(data.drafts).find(
    ({ blueprintId }) => !findBlueprint(data, blueprintId),
  );
}

function replaceDraftRecords(
  data: WorkshopData,
  blueprintId: string,
  { drafts, draftParts, draftSteps, draftStepParts }: DraftRecords,
): WorkshopChanges {
  const storedSteps = data.draftSteps.filter((step) => step.blueprintId === blueprintId);
  const stepIds = storedSteps.map((step) => step.id);
  return omitUnchangedCollections(data, {
    drafts: replaceBlueprintRecords(data.drafts, blueprintId, drafts),
    draftParts: replaceBlueprintRecords(data.draftParts, blueprintId, draftParts),
    draftSteps: replaceBlueprintRecords(data.draftSteps, blueprintId, draftSteps),
    draftStepParts: replaceGroups(data.draftStepParts, 'stepId', stepIds, draftStepParts),
  });
}

export function saveDraft(
  data: WorkshopData,
  { parts, steps, stepParts, ...details }: BlueprintDraft,
  { now }: RuleContext,
): WorkshopChanges {
  return replaceDraftRecords(data, details.blueprintId, {
    drafts: [{ ...details, updatedAt: now.toISOString() }],
    draftParts: parts,
    draftSteps: steps,
    draftStepParts: stepParts,
  });
}

export function deleteDraft(
  data: WorkshopData,
  { blueprintId }: { blueprintId: string },
): WorkshopChanges {
  return replaceDraftRecords(data, blueprintId, EMPTY_WORKSHOP_DATA);
}
