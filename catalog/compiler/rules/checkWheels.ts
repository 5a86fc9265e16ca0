import type { PlacedBody } from '../simulateBuild';
import { createViolation, type Violation } from '../violation';

/** A model with wheels stands on all of its tires and on nothing else. */
export function checkWheels(bodies: readonly PlacedBody[]): Violation[] {
  const wheels = bodies.filter(({ spec }) => spec.kind === 'wheel' || spec.kind === 'tire');
  if (wheels.length === 0) {
    return [];
  }
  const groundY = Math.min(...wheels.map(({ piece }) => piece.y));
  const raisedTires = wheels.filter(({ piece, spec }) => spec.kind === 'tire' && piece.y > groundY);
  const groundedBodies = bodies.filter((body) => !wheels.includes(body) && body.piece.y <= groundY);
  return [
    ...raisedTires.map((body) =>
      createViolation('wheels', body, `does not reach the ground at y = ${groundY}`),
    ),
    ...groundedBodies.map((body) =>
      createViolation('wheels', body, `is not above the bottom of the wheels at y = ${groundY}`),
    ),
  ];
}
