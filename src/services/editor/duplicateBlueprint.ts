import { findBlueprint } from '@/services/lookups';
import { MAX_TITLE_LENGTH, type Blueprint } from '@/types/records';
import type { RuleContext, WorkshopChanges, WorkshopData } from '@/types/workshop';

import { createDraft } from './drafts';
import { omitUnchangedCollections, replaceBlueprintContent } from './recordChanges';

const COPY_SUFFIX_PATTERN = / \(copy( \d+)?\)$/;

interface DuplicateInput {
  blueprintId: string;
  copyId: string;
}

function formatCopyTitle(title: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
  const codePoints = Array.from(title.replace(COPY_SUFFIX_PATTERN, ''));
  const shortenedTitle = codePoints.slice(0, MAX_TITLE_LENGTH - suffix.length).join('');
  return shortenedTitle.trimEnd() + suffix;
}

function getUnusedCopyTitle(blueprints: readonly Blueprint[], title: string): string {
  const usedTitles = new Set(blueprints.map((blueprint) => blueprint.title));
  let copyNumber = 1;
  while (usedTitles.has(formatCopyTitle(title, copyNumber))) {
    copyNumber += 1;
  }
  return formatCopyTitle(title, copyNumber);
}

/** Returns a function that maps each id to one new id. */
function createIdMapper(generateId: () => string): (id: string) => string {
  const newIds = new Map<string, string>();
  return (id) => {
    const newId = newIds.get(id) ?? generateId();
    newIds.set(id, newId);
    return newId;
  };
}

/** Copies a user blueprint's details, parts and steps. The copy shares its image files. */
export function duplicateBlueprint(
  data: WorkshopData,
  { blueprintId, copyId }: DuplicateInput,
  { now, generateId }: RuleContext,
): WorkshopChanges {
  const original = findBlueprint(data, blueprintId);
  if (original?.source !== 'user') {
    throw new Error(`No user blueprint has the id "${blueprintId}".`);
  }
  const copy: Blueprint = {
    ...original,
    id: copyId,
    title: getUnusedCopyTitle(data.blueprints, original.title),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const { parts, steps, stepParts } = createDraft(data, blueprintId);
  const mapId = createIdMapper(generateId);
  const content = replaceBlueprintContent(data, copyId, {
    blueprints: [copy],
    parts: parts.map((part) => ({ ...part, id: mapId(part.id), blueprintId: copyId })),
    steps: steps.map((step, index) => ({
      ...step,
      id: mapId(step.id),
      blueprintId: copyId,
      index: index + 1,
    })),
    stepParts: stepParts.map(({ stepId, partId, quantity }) => ({
      stepId: mapId(stepId),
      partId: mapId(partId),
      quantity,
    })),
  });
  return omitUnchangedCollections(data, content);
}
