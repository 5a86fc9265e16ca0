import { doBodiesCollide } from '../physics/collisions';
import type { PlacedBody } from '../simulateBuild';
import { createViolation, describeBody, type Violation } from '../violation';

/** No two pieces share space. This covers wheel clearance, and studs that meet no socket. */
export function checkOverlaps(bodies: readonly PlacedBody[]): Violation[] {
  return bodies.flatMap((body) =>
    bodies
      .slice(0, body.placementIndex)
      .filter((other) => doBodiesCollide(body, other))
      .map((other) => createViolation('overlap', body, `overlaps ${describeBody(other)}`)),
  );
}
