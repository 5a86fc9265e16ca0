import type { StepSource } from '../authoring/types';
import { type Body, createBody } from './physics/body';
import { findJointKind, type JointKind } from './physics/joints';

interface Joint {
  kind: JointKind;
  other: PlacedBody;
}

export interface PlacedBody extends Body {
  /** The position in build order, from 0. */
  placementIndex: number;
  stepIndex: number;
  /** The joints with pieces that were placed earlier. */
  joints: readonly Joint[];
}

export function simulateBuild(steps: readonly StepSource[]): PlacedBody[] {
  const bodies: PlacedBody[] = [];
  for (const [index, { pieces }] of steps.entries()) {
    for (const body of pieces.map(createBody)) {
      const joints = bodies.flatMap((other) => {
        const kind = findJointKind(body, other);
        return kind ? [{ kind, other }] : [];
      });
      bodies.push({ ...body, placementIndex: bodies.length, stepIndex: index + 1, joints });
    }
  }
  return bodies;
}
