import { BLUEPRINT_ID, createBlueprintContent, createData } from '@test/factories';

import { createDraft } from '@/services/editor/drafts';

export function getPartId(partNumber: number) {
  return `${BLUEPRINT_ID}-part-${partNumber}`;
}

export function getStepId(stepIndex: number) {
  return `${BLUEPRINT_ID}-step-${stepIndex}`;
}

/** An unchanged draft of the factory blueprint, in which step n uses both pieces of part n. */
export function createTestDraft(options = {}) {
  return createDraft(createData(createBlueprintContent(options)), options.id ?? BLUEPRINT_ID);
}
