import type { Piece, StepSource } from '../../authoring/types';
import type { Violation } from '../violation';

const MAX_STEP_PIECE_COUNT = 10;
const MAX_STEP_KIND_COUNT = 4;

function countKinds(pieces: readonly Piece[]): number {
  return new Set(pieces.map(({ code, color }) => `${code} ${color}`)).size;
}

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
