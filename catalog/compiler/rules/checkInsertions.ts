import { PLATE_HEIGHT_LDU } from '@/services/diagram/space';

import { listIndexes } from '../../authoring/footprint';
import { translateGroup } from '../../authoring/transforms';
import type { Axis, Position } from '../../authoring/types';
import { STUD_HEIGHT_LDU } from '../../data/dimensions';
import { createBody } from '../physics/body';
import { doBodiesCollide } from '../physics/collisions';
import type { JointKind } from '../physics/joints';
import type { PlacedBody } from '../simulateBuild';
import { createViolation, describeBody, type Violation } from '../violation';

/** The offsets from its final position that a piece passes through as it goes on. */
type InsertionPath = readonly Position[];

const STUD_HEIGHT_PLATES = STUD_HEIGHT_LDU / PLATE_HEIGHT_LDU;
const SAMPLE_SPACING_STUDS = 0.5;

function listSidePaths({ spec }: PlacedBody, axis: Axis): InsertionPath[] {
  const travelStuds = spec.kind === 'axle' ? spec.sizeX - 1 : 1;
  return [1, -1].map((sign) =>
    listIndexes(travelStuds / SAMPLE_SPACING_STUDS).map((index): Position => {
      const offset = sign * (index + 1) * SAMPLE_SPACING_STUDS;
      return axis === 'x' ? [offset, 0, 0] : [0, 0, offset];
    }),
  );
}

function listPaths(body: PlacedBody, jointKind: JointKind): InsertionPath[] {
  switch (jointKind) {
    case 'below':
      return [[[0, STUD_HEIGHT_PLATES, 0]]];
    case 'above':
      return [[[0, -STUD_HEIGHT_PLATES, 0]]];
    default:
      return listSidePaths(body, jointKind);
  }
}

function listObstacles(
  body: PlacedBody,
  path: InsertionPath,
  earlierBodies: readonly PlacedBody[],
): PlacedBody[] {
  const movedBodies = path.flatMap((offset) => translateGroup(body.piece, offset)).map(createBody);
  // A collision at the final position is the overlap rule's to report.
  return earlierBodies.filter(
    (other) =>
      movedBodies.some((moved) => doBodiesCollide(moved, other)) && !doBodiesCollide(body, other),
  );
}

function describeInsertionFailure(
  body: PlacedBody,
  earlierBodies: readonly PlacedBody[],
): string | undefined {
  const [firstJoint] = body.joints;
  const conflictingJoint = body.joints.find(({ kind }) => kind !== firstJoint.kind);
  if (conflictingJoint) {
    const [first, second] = [firstJoint.other, conflictingJoint.other].map(describeBody);
    return `cannot be pressed onto both ${first} and ${second}`;
  }
  const obstaclesByPath = listPaths(body, firstJoint.kind).map((path) =>
    listObstacles(body, path, earlierBodies),
  );
  return obstaclesByPath.every((obstacles) => obstacles.length > 0)
    ? `cannot be pressed on past ${describeBody(obstaclesByPath[0][0])}`
    : undefined;
}

/** Each piece joins the earlier ones in one straight movement that nothing obstructs. */
export function checkInsertions(bodies: readonly PlacedBody[]): Violation[] {
  return bodies
    .filter(({ joints }) => joints.length > 0)
    .flatMap((body) => {
      const failure = describeInsertionFailure(body, bodies.slice(0, body.placementIndex));
      return failure ? [createViolation('insertion', body, failure)] : [];
    });
}
