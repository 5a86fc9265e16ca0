import type { HalfPlane } from '@/services/diagram/halfPlane';

import { buildDepthStacks, type DepthStack } from './depthStacks';
import type { Run } from './rasterizeFace';
import type { SceneFace } from './sceneFaces';

/** The pixels at which one face shows in front of another, and the last step in which it does. */
export interface Overlap {
  runs: Run[];
  lastStepIndex: number;
}

/** A face that is drawn from its own step to `lastStepIndex`. */
export interface FaceNode {
  face: SceneFace;
  lastStepIndex: number;
  /** The nodes that have to be drawn before this one. */
  behind: Map<FaceNode, Overlap>;
  /** The nodes that have to be drawn after this one. */
  inFront: Map<FaceNode, Overlap>;
  clip?: HalfPlane;
}

type VisibleFaceVisitor = (stack: DepthStack, depth: number, lastStepIndex: number) => void;

export function createNode(face: SceneFace, lastStepIndex: number, clip?: HalfPlane): FaceNode {
  return { face, lastStepIndex, clip, behind: new Map(), inFront: new Map() };
}

export function linkNodes(back: FaceNode, front: FaceNode, overlap: Overlap): void {
  front.behind.set(back, overlap);
  back.inFront.set(front, overlap);
}

export function unlinkNodes(back: FaceNode, front: FaceNode): void {
  front.behind.delete(back);
  back.inFront.delete(front);
}

/**
 * Visits each face of each stack that shows there, with the last step in which it does. A face that
 * only earlier pieces hide still shows in its own step, while its piece moves into position.
 */
function visitVisibleFaces(
  faces: readonly SceneFace[],
  stacks: readonly DepthStack[],
  stepCount: number,
  visit: VisibleFaceVisitor,
): void {
  const coveredStackIndexByStep = new Int32Array(stepCount + 1).fill(-1);
  stacks.forEach((stack, stackIndex) => {
    let coveringStepIndex = stepCount + 1;
    for (let depth = 0; depth < stack.sceneIndexes.length; depth += 1) {
      const { stepIndex, isTransparent } = faces[stack.sceneIndexes[depth]];
      const isExposed = stepIndex < coveringStepIndex;
      if (coveredStackIndexByStep[stepIndex] !== stackIndex) {
        visit(stack, depth, isExposed ? coveringStepIndex - 1 : stepIndex);
      }
      if (!isTransparent) {
        coveredStackIndexByStep[stepIndex] = stackIndex;
        coveringStepIndex = isExposed ? stepIndex : coveringStepIndex;
      }
    }
  });
}

function recordOverlap(back: FaceNode, front: FaceNode, run: Run, lastStepIndex: number): void {
  const overlap = front.behind.get(back);
  if (!overlap) {
    linkNodes(back, front, { runs: [run], lastStepIndex });
    return;
  }
  overlap.runs.push(run);
  if (lastStepIndex > overlap.lastStepIndex) {
    overlap.lastStepIndex = lastStepIndex;
  }
}

/** The faces that show in some step, each linked to the drawn faces that it covers. */
export function buildOcclusionGraph(faces: readonly SceneFace[], stepCount: number): FaceNode[] {
  const stacks = buildDepthStacks(faces);
  const nodes = faces.map((face) => createNode(face, 0));
  visitVisibleFaces(faces, stacks, stepCount, ({ sceneIndexes }, depth, lastStepIndex) => {
    const node = nodes[sceneIndexes[depth]];
    if (lastStepIndex > node.lastStepIndex) {
      node.lastStepIndex = lastStepIndex;
    }
  });
  visitVisibleFaces(faces, stacks, stepCount, (stack, depth, lastStepIndex) => {
    const front = nodes[stack.sceneIndexes[depth]];
    for (let backDepth = depth + 1; backDepth < stack.sceneIndexes.length; backDepth += 1) {
      const back = nodes[stack.sceneIndexes[backDepth]];
      if (back.lastStepIndex >= front.face.stepIndex && back.face.stepIndex <= lastStepIndex) {
        recordOverlap(back, front, stack, lastStepIndex);
      }
    }
  });
  return nodes.filter(({ lastStepIndex }) => lastStepIndex > 0);
}
