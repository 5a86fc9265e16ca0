import type { BlueprintDraft, DraftStep } from '@/types/draft';
import { MAX_PART_COUNT, MAX_STEP_COUNT } from '@/types/records';
import { formatCount } from '@/utils/format';

import { stepFormSchema } from './formSchemas';

export const NO_PARTS_MESSAGE = 'Add at least one part.';
export const NO_STEPS_MESSAGE = 'Add at least one step.';
export const PART_LIMIT_MESSAGE = `A blueprint can have up to ${formatCount(MAX_PART_COUNT, 'part')}.`;
export const STEP_LIMIT_MESSAGE = `A blueprint can have up to ${formatCount(MAX_STEP_COUNT, 'step')}.`;

interface ListError {
  list: 'parts' | 'steps';
  rowId?: string;
  message: string;
}

export function getStepError(step: DraftStep, rowIndex: number): string | undefined {
  const { error } = stepFormSchema.safeParse(step);
  return error && `Step ${rowIndex + 1}: ${error.issues[0].message}`;
}

/** A part needs no check here: it enters the draft only through its validated form. */
export function findFirstListError({ parts, steps }: BlueprintDraft): ListError | undefined {
  if (parts.length === 0) {
    return { list: 'parts', message: NO_PARTS_MESSAGE };
  }
  if (steps.length === 0) {
    return { list: 'steps', message: NO_STEPS_MESSAGE };
  }
  for (const [rowIndex, step] of steps.entries()) {
    const message = getStepError(step, rowIndex);
    if (message) {
      return { list: 'steps', rowId: step.id, message };
    }
  }
  return undefined;
}
