import { findPart } from '@/services/lookups';
import { getColorName } from '@/services/colorNames';
import type { BlueprintDraft, PartInput } from '@/types/draft';
import { MAX_PART_QUANTITY, type Part } from '@/types/records';
import { replaceRecord } from '@/utils/collections';
import { normalizeSearchText } from '@/utils/search';

import { pruneStepParts } from './drafts';
import type { PartValues } from './formSchemas';

const DEFAULT_COLOR_HEX = '#C91A09';
const DUPLICATE_PART_MESSAGE = 'This part is already in the list in this color.';

type PartEditResult = { draft: BlueprintDraft; part: Part } | { error: string };

/** The part sheet's initial input. A new part takes the color of the last part in the list. */
export function createPartInput(draft: BlueprintDraft, partId: string): PartInput {
  const part = findPart(draft, partId);
  if (!part) {
    const colorHex = draft.parts.at(-1)?.colorHex ?? DEFAULT_COLOR_HEX;
    return { name: '', code: '', colorHex, quantity: '1' };
  }
  const { name, code = '', colorHex, quantity } = part;
  return { name, code, colorHex, quantity: String(quantity) };
}

function isSamePart(first: Part, second: Part): boolean {
  return (
    first.colorHex === second.colorHex &&
    first.code?.toLowerCase() === second.code?.toLowerCase() &&
    normalizeSearchText(first.name) === normalizeSearchText(second.name)
  );
}

function replacePart(draft: BlueprintDraft, previous: Part, part: Part): PartEditResult {
  return { draft: { ...draft, parts: replaceRecord(draft.parts, previous, part) }, part };
}

function addQuantity(draft: BlueprintDraft, part: Part, addedQuantity: number): PartEditResult {
  const quantity = part.quantity + addedQuantity;
  if (quantity > MAX_PART_QUANTITY) {
    return {
      error: `The list already has ${part.quantity} of this part, and the limit is ${MAX_PART_QUANTITY}.`,
    };
  }
  return replacePart(draft, part, { ...part, quantity });
}

/** Adding a part that is already listed in the same color raises the quantity of that row. */
export function upsertPart(
  draft: BlueprintDraft,
  partId: string,
  values: PartValues,
): PartEditResult {
  const part: Part = { id: partId, blueprintId: draft.blueprintId, ...values };
  const editedPart = findPart(draft, partId);
  const samePart = draft.parts.find((other) => other !== editedPart && isSamePart(part, other));
  if (editedPart) {
    return samePart ? { error: DUPLICATE_PART_MESSAGE } : replacePart(draft, editedPart, part);
  }
  if (samePart) {
    return addQuantity(draft, samePart, part.quantity);
  }
  return { draft: { ...draft, parts: draft.parts.concat(part) }, part };
}

export function removePart(draft: BlueprintDraft, partId: string): BlueprintDraft {
  return pruneStepParts({ ...draft, parts: draft.parts.filter((part) => part.id !== partId) });
}

export function formatPartName({ name, colorHex }: Part): string {
  return `${getColorName(colorHex)} ${name}`;
}
