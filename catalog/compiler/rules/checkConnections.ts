import { groupBy } from '@/utils/collections';

import type { PlacedBody } from '../simulateBuild';
import { createViolation, type Violation } from '../violation';

function findFloatingBodies(bodies: readonly PlacedBody[]): PlacedBody[] {
  const floatingBodies: PlacedBody[] = [];
  let groundY = bodies[0].piece.y;
  for (const body of bodies) {
    const isOnGround = body.piece.y === groundY && body.socketKeys.size > 0;
    if (isOnGround || body.joints.length > 0) {
      groundY = Math.min(groundY, body.piece.y);
    } else {
      floatingBodies.push(body);
    }
  }
  return floatingBodies;
}

/** The connected components, largest first, by union-find over the joints. */
function listComponents(bodies: readonly PlacedBody[]): PlacedBody[][] {
  const parentIndexes = bodies.map((body) => body.placementIndex);
  const findRoot = (index: number): number =>
    parentIndexes[index] === index ? index : findRoot(parentIndexes[index]);
  for (const body of bodies) {
    for (const { other } of body.joints) {
      parentIndexes[findRoot(body.placementIndex)] = findRoot(other.placementIndex);
    }
  }
  const components = groupBy(bodies, (body) => findRoot(body.placementIndex));
  return [...components.values()].sort((first, second) => second.length - first.length);
}

/** Each piece is on the ground or joined to an earlier one, and the finished model is one body. */
export function checkConnections(bodies: readonly PlacedBody[]): Violation[] {
  const [, ...detachedComponents] = listComponents(bodies);
  return [
    ...findFloatingBodies(bodies).map((body) =>
      createViolation(
        'connection',
        body,
        'is neither on the ground nor joined to an earlier piece',
      ),
    ),
    ...detachedComponents.map((component) =>
      createViolation(
        'connection',
        component[0],
        `is in a group of ${component.length} that is never joined to the rest of the model`,
      ),
    ),
  ];
}
