import {
  getSignedDistance,
  HALF_PLANE_NORMALS,
  type HalfPlane,
} from '@/services/diagram/halfPlane';
import { sumBy } from '@/utils/collections';
import { clamp } from '@/utils/math';

import { createNode, linkNodes, unlinkNodes, type FaceNode, type Overlap } from './occlusionGraph';
import { countPixels, type Run } from './rasterizeFace';

/** One node of a cycle, with the pixels at which it covers `back` and is itself covered. */
interface CycleLink {
  node: FaceNode;
  back: FaceNode;
  coveringRuns: readonly Run[];
  coveredRuns: readonly Run[];
}

/** An outline covers an error of this size. */
const NEGLIGIBLE_PIXEL_COUNT = 2;
const MAX_CLIP_MARGIN_LDU = 6;

/** The signed distances of the centers of the run's first and last pixels. */
function getEndDistances(run: Run, halfPlane: HalfPlane): number[] {
  return [run.startColumn + 0.5, run.endColumn - 0.5].map((x) =>
    getSignedDistance(halfPlane, { x, y: run.row + 0.5 }),
  );
}

function reachesInside(run: Run, halfPlane: HalfPlane): boolean {
  return getEndDistances(run, halfPlane).some((distance) => distance > 0);
}

function reachesOutside(run: Run, halfPlane: HalfPlane): boolean {
  return getEndDistances(run, halfPlane).some((distance) => distance < 0);
}

/** Starts before `coveringRuns` by a margin for the outlines there, if `coveredRuns` leave room. */
function createClip(
  { node, coveringRuns, coveredRuns }: CycleLink,
  normalIndex: number,
): HalfPlane {
  const getOffsets = (run: Run): number[] => getEndDistances(run, { normalIndex, offset: 0 });
  const coveringStart = Math.floor(Math.min(...coveringRuns.flatMap(getOffsets)));
  const coveredEnd = Math.ceil(Math.max(...coveredRuns.flatMap(getOffsets)));
  const margin = clamp(Math.ceil((coveringStart - coveredEnd) / 2), 0, MAX_CLIP_MARGIN_LDU);
  return { normalIndex, offset: Math.max(coveringStart - margin, node.clip?.offset ?? -Infinity) };
}

/** A half-plane that holds all of the link's `coveringRuns` and none of its `coveredRuns`. */
function findSeparatingClip(link: CycleLink): HalfPlane | undefined {
  const { node, coveredRuns } = link;
  // Glass would darken where it is drawn twice.
  if (node.face.isTransparent) {
    return undefined;
  }
  // A record has one clip, so a clipped face can only be clipped further in the same direction.
  const normalIndexes = node.clip ? [node.clip.normalIndex] : [...HALF_PLANE_NORMALS.keys()];
  return normalIndexes
    .map((normalIndex) => createClip(link, normalIndex))
    .find((clip) => !coveredRuns.some((run) => reachesInside(run, clip)));
}

function linkMatchingRuns(
  back: FaceNode,
  front: FaceNode,
  overlap: Overlap,
  includesRun: (run: Run) => boolean,
): void {
  const runs = overlap.runs.filter(includesRun);
  if (runs.length > 0) {
    linkNodes(back, front, { runs, lastStepIndex: overlap.lastStepIndex });
  }
}

/** Adds a node that draws the part inside `clip` again, so that `node` may be drawn earlier. */
function splitNode(node: FaceNode, clip: HalfPlane): FaceNode {
  const patch = createNode(node.face, node.lastStepIndex, clip);
  for (const [back, overlap] of [...node.behind]) {
    unlinkNodes(back, node);
    linkMatchingRuns(back, node, overlap, (run) => reachesOutside(run, clip));
    linkMatchingRuns(back, patch, overlap, (run) => reachesInside(run, clip));
  }
  for (const [front, overlap] of node.inFront) {
    linkMatchingRuns(patch, front, overlap, (run) => reachesInside(run, clip));
  }
  return patch;
}

function listLinks(cycle: readonly FaceNode[]): CycleLink[] {
  return cycle.map((node, index) => {
    const back = cycle[(index + 1) % cycle.length];
    const front = cycle[(index + cycle.length - 1) % cycle.length];
    return {
      node,
      back,
      coveringRuns: node.behind.get(back)?.runs ?? [],
      coveredRuns: node.inFront.get(front)?.runs ?? [],
    };
  });
}

function countCoveringPixels({ coveringRuns }: CycleLink): number {
  return sumBy(coveringRuns, countPixels);
}

/**
 * Breaks a cycle in which each node covers the next, by splitting a face or, failing that, by
 * ignoring the smallest overlap. Returns the nodes that it added.
 */
export function breakCycle(cycle: readonly FaceNode[]): FaceNode[] {
  const links = listLinks(cycle).sort(
    (first, second) => countCoveringPixels(first) - countCoveringPixels(second),
  );
  const [smallest] = links;
  if (countCoveringPixels(smallest) > NEGLIGIBLE_PIXEL_COUNT) {
    for (const link of links) {
      const clip = findSeparatingClip(link);
      if (clip) {
        return [splitNode(link.node, clip)];
      }
    }
  }
  unlinkNodes(smallest.back, smallest.node);
  return [];
}
