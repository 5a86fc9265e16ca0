import type { PlacedBody } from '../simulateBuild';
import { createViolation, type Violation } from '../violation';

/** Every part exists in its color. */
export function checkColors(bodies: readonly PlacedBody[]): Violation[] {
  return bodies
    .filter(({ piece, spec }) => !spec.knownColors.includes(piece.color))
    .map((body) =>
      createViolation('color', body, `exists only in ${body.spec.knownColors.join(', ')}`),
    );
}
