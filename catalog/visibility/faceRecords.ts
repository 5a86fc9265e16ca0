import { MAX_ELEMENT_COUNT } from '@/services/diagram/stepCost';
import { includesStep, type FaceRecord, type StepRange } from '@/services/diagram/viewEncoding';

import type { FaceNode } from './occlusionGraph';
import { compactLayers, countPaths, raiseLayers, type LayeredFace } from './stepLayers';

/**
 * A face that changes layer costs another record, so faces keep their layers from step to step.
 * Only a step with more paths than this has its layers compacted.
 */
const COMPACTION_PATH_COUNT = 190;

/**
 * A separate foreground costs up to about 60 paths. Near the element limit every face joins it
 * instead, and a neighbor may then paint over part of a new piece's bold outline.
 */
const MAX_PATH_COUNT_WITH_BACKGROUND = MAX_ELEMENT_COUNT - 20;

/** A node, its state in the step being processed, and its records so far. */
interface TrackedFace extends LayeredFace, StepRange {
  node: FaceNode;
  overlaps: readonly (StepRange & { back: TrackedFace })[];
  records: FaceRecord[];
}

function trackFaces(sortedNodes: readonly FaceNode[]): TrackedFace[] {
  const colorHexes = [...new Set(sortedNodes.map(({ face }) => face.colorHex))];
  const trackedFaces = new Map<FaceNode, TrackedFace>();
  for (const node of sortedNodes) {
    const colorIndex = colorHexes.indexOf(node.face.colorHex);
    const overlaps = [...node.behind].flatMap(([backNode, overlap]) => {
      const back = trackedFaces.get(backNode);
      const lastStepIndex = Math.min(backNode.lastStepIndex, overlap.lastStepIndex);
      return back ? [{ back, firstStepIndex: back.firstStepIndex, lastStepIndex }] : [];
    });
    trackedFaces.set(node, {
      node,
      overlaps,
      firstStepIndex: node.face.stepIndex,
      lastStepIndex: node.lastStepIndex,
      paintIds: [
        ...new Set(
          node.face.template.regions.map(({ shade }) => shade * colorHexes.length + colorIndex),
        ),
      ],
      behind: [],
      isForeground: false,
      layerIndex: 0,
      records: [],
    });
  }
  return [...trackedFaces.values()];
}

/** The foreground is the step's own pieces, and whatever covers a face of the foreground. */
function updateStepState(face: TrackedFace, stepIndex: number): void {
  face.behind = face.overlaps
    .filter((overlap) => includesStep(overlap, stepIndex))
    .map(({ back }) => back);
  face.isForeground =
    face.firstStepIndex === stepIndex || face.behind.some((back) => back.isForeground);
}

function appendStep(ranges: StepRange[], stepIndex: number): void {
  const lastRange = ranges.at(-1);
  if (lastRange?.lastStepIndex === stepIndex - 1) {
    lastRange.lastStepIndex = stepIndex;
  } else {
    ranges.push({ firstStepIndex: stepIndex, lastStepIndex: stepIndex });
  }
}

function recordStep(
  { node, layerIndex, isForeground, records }: TrackedFace,
  stepIndex: number,
): void {
  if (records.at(-1)?.layerIndex !== layerIndex) {
    records.push({
      placementIndex: node.face.placementIndex,
      faceIndex: node.face.faceIndex,
      layerIndex,
      firstStepIndex: stepIndex,
      lastStepIndex: stepIndex,
      foregroundRanges: [],
      clip: node.clip,
    });
  }
  const record = records[records.length - 1];
  record.lastStepIndex = stepIndex;
  if (isForeground && node.face.stepIndex < stepIndex) {
    appendStep(record.foregroundRanges, stepIndex);
  }
}

function assignLayers(faces: readonly LayeredFace[]): void {
  raiseLayers(faces);
  if (countPaths(faces) <= COMPACTION_PATH_COUNT) {
    return;
  }
  compactLayers(faces);
  if (countPaths(faces) > MAX_PATH_COUNT_WITH_BACKGROUND) {
    for (const face of faces) {
      face.isForeground = true;
    }
    compactLayers(faces);
  }
}

/** Gives each face, in each step that shows it, a layer above those of the faces that it covers. */
export function createFaceRecords(
  sortedNodes: readonly FaceNode[],
  stepCount: number,
): FaceRecord[] {
  const faces = trackFaces(sortedNodes);
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex += 1) {
    const stepFaces = faces.filter((face) => includesStep(face, stepIndex));
    stepFaces.forEach((face) => updateStepState(face, stepIndex));
    assignLayers(stepFaces);
    stepFaces.forEach((face) => recordStep(face, stepIndex));
  }
  return faces.flatMap(({ records }) => records);
}
