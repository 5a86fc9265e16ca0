import { getStepParts } from '@/services/lookups';
import { getGroup } from '@/services/recordGroups';
import type { BlueprintDraft } from '@/types/draft';
import type { Part, StepPart } from '@/types/records';
import { sumBy } from '@/utils/collections';
import { formatCount, formatNumber, pluralizeNoun } from '@/utils/format';

const MAX_NAMED_STEP_COUNT = 20;

type DraftParts = Pick<BlueprintDraft, 'parts' | 'stepParts'>;

export function countStepPieces(draft: DraftParts, stepId: string): number {
  return sumBy(getStepParts(draft, stepId), ({ quantity }) => quantity);
}

export function findStepPart(
  draft: DraftParts,
  stepId: string,
  partId: string,
): StepPart | undefined {
  return getStepParts(draft, stepId).find((stepPart) => stepPart.partId === partId);
}

export function getAssignedQuantity(draft: DraftParts, stepId: string, partId: string): number {
  return findStepPart(draft, stepId, partId)?.quantity ?? 0;
}

/** Negative if the steps use more of `part` than the parts list has. */
export function countUnassignedPieces({ stepParts }: DraftParts, part: Part): number {
  return part.quantity - sumBy(getGroup(stepParts, 'partId', part.id), ({ quantity }) => quantity);
}

/** Parts that other steps have used up come last. */
export function sortPartsForStep(draft: DraftParts, stepId: string): Part[] {
  const availableParts = draft.parts.filter(
    (part) =>
      countUnassignedPieces(draft, part) > 0 || getAssignedQuantity(draft, stepId, part.id) > 0,
  );
  return [...new Set([...availableParts, ...draft.parts])];
}

export function describeUnassignedCount(unassignedCount: number): string {
  if (unassignedCount < 0) {
    return `${formatNumber(-unassignedCount)} more than listed`;
  }
  return unassignedCount === 0 ? 'All assigned' : `${unassignedCount} unassigned`;
}

/** A hint for step totals that differ from the parts list. It never blocks Save. */
export function describeTotalsMismatch(draft: DraftParts): string | undefined {
  const counts = draft.parts.map((part) => countUnassignedPieces(draft, part));
  const unassignedCount = sumBy(counts, (count) => Math.max(count, 0));
  const excessCount = sumBy(counts, (count) => Math.max(-count, 0));
  const sentences = [
    unassignedCount > 0 && `${formatCount(unassignedCount, 'piece')} not in any step yet.`,
    excessCount > 0 && `Steps use ${formatCount(excessCount, 'piece')} more than listed.`,
  ].filter(Boolean);
  return sentences.length > 0 ? `${sentences.join(' ')} You can still save.` : undefined;
}

function formatStepIndexes(stepIndexes: readonly number[]): string {
  const unnamedCount = stepIndexes.length - MAX_NAMED_STEP_COUNT;
  const names = stepIndexes.slice(0, MAX_NAMED_STEP_COUNT).map(String);
  const lastName = unnamedCount > 0 ? `${formatNumber(unnamedCount)} more` : names.pop();
  const list = names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
  return `${pluralizeNoun(stepIndexes.length, 'step')} ${list}`;
}

/** The confirmation for removing a part, which names the steps that use it. */
export function describePartRemoval(draft: BlueprintDraft, partId: string): string {
  const stepIds = new Set(getGroup(draft.stepParts, 'partId', partId).map(({ stepId }) => stepId));
  const stepIndexes = draft.steps.flatMap((step, index) => (stepIds.has(step.id) ? index + 1 : []));
  return stepIndexes.length > 0
    ? `It will also be removed from ${formatStepIndexes(stepIndexes)}.`
    : 'No step uses this part.';
}
