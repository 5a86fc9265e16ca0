import type { ViewIndex } from '@/types/geometry';

import { CORNERS } from '../../authoring/types';
import type { PlacedBody } from '../simulateBuild';
import { createViolation, type Violation } from '../violation';

export const MIN_VISIBLE_FRACTION = 0.2;

/** Indexed by view, then by placement. */
export type VisibleFractions = readonly (readonly number[])[];

function describeFractions(fractions: VisibleFractions, placementIndex: number): string {
  return CORNERS.map(
    (corner, viewIndex) => `${corner} ${Math.floor(fractions[viewIndex][placementIndex] * 100)}%`,
  ).join(', ');
}

/** At least a fifth of each new piece shows in its step's view. */
export function checkVisibility(
  bodies: readonly PlacedBody[],
  fractions: VisibleFractions,
  stepViewIndexes: readonly ViewIndex[],
): Violation[] {
  return bodies.flatMap((body) => {
    const viewIndex = stepViewIndexes[body.stepIndex - 1];
    if (fractions[viewIndex][body.placementIndex] >= MIN_VISIBLE_FRACTION) {
      return [];
    }
    const details = describeFractions(fractions, body.placementIndex);
    const predicate = `is hidden from ${CORNERS[viewIndex]}, the step's best view (${details})`;
    return [createViolation('visibility', body, predicate)];
  });
}
