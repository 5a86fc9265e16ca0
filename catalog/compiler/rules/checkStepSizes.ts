import { countKinds, MAX_STEP_KIND_COUNT, MAX_STEP_PIECE_COUNT } from '../../authoring/steps';
import type { StepSource } from '../../authoring/types';
import type { Violation } from '../violation';

/** A step has 1 to 10 pieces of at most 4 kinds. A kind is a part in a color. */
export function checkStepSizes(steps: readonly StepSource[]): Violation[] {
  return steps.flatMap(({ pieces }, index): Violation[] => {
    const kindCount = countKinds(pieces);
    if (
      pieces.length > 0 &&
      pieces.length <= MAX_STEP_PIECE_COUNT &&
      kindCount <= MAX_STEP_KIND_COUNT
    ) {
      return [];
    }
    const message =
      `has ${pieces.length} pieces of ${kindCount} kinds; expected 1 to ` +
      `${MAX_STEP_PIECE_COUNT} pieces of at most ${MAX_STEP_KIND_COUNT} kinds.`;
    return [{ rule: 'step-size', stepIndex: index + 1, message }];
  });
}
