import type { FaceRecord } from '@/services/diagram/viewEncoding';

import type { FaceNode } from './occlusionGraph';

/**
 * A face that changes layer costs another record, so faces keep their layers from step to step.
 * Only a step with more paths than this has its layers compacted.
 */
const COMPACTION_PATH_COUNT = 150;

interface OpenRecord extends FaceRecord {
  foregroundStepIndexes: number[];
}

/** A node's state in the step being processed. */
interface LayerState {
  node: FaceNode;
  behind: { state: LayerState; firstStepIndex: number; lastStepIndex: number }[];
  /** One number per combination of color and shade that the face uses. */
  paintIds: number[];
  layerIndex: number;
  isForeground: boolean;
  records: OpenRecord[];
}

function createStates(sortedNodes: readonly FaceNode[]): LayerState[] {
  const colorHexes = [...new Set(sortedNodes.map(({ face }) => face.colorHex))];
  const states = new Map<FaceNode, LayerState>();
  for (const node of sortedNodes) {
    const behind = [...node.behind].flatMap(([back, overlap]) => {
      const state = states.get(back);
      const lastStepIndex = Math.min(back.lastStepIndex, overlap.lastStepIndex);
      return state ? [{ state, firstStepIndex: back.face.stepIndex, lastStepIndex }] : [];
    });
    const colorIndex = colorHexes.indexOf(node.face.colorHex);
    const paintIds = node.face.template.regions.map(
      ({ shade }) => shade * colorHexes.length + colorIndex,
    );
    states.set(node, { node, behind, paintIds, layerIndex: 0, isForeground: false, records: [] });
  }
  return [...states.values()];
}

/** Raises each face above those that it covers. What covers a foreground face is foreground too. */
function raiseLayers(states: readonly LayerState[], stepIndex: number): void {
  for (const state of states) {
    state.isForeground = state.node.face.stepIndex === stepIndex;
    for (const { state: back, firstStepIndex, lastStepIndex } of state.behind) {
      if (firstStepIndex <= stepIndex && stepIndex <= lastStepIndex) {
        state.isForeground ||= back.isForeground;
        if (state.layerIndex <= back.layerIndex) {
          state.layerIndex = back.layerIndex + 1;
        }
      }
    }
  }
}

function countPaths(states: readonly LayerState[]): number {
  const pathIds = new Set<number>();
  for (const { paintIds, layerIndex, isForeground } of states) {
    for (const paintId of paintIds) {
      pathIds.add((paintId * 1024 + layerIndex) * 2 + (isForeground ? 1 : 0));
    }
  }
  return pathIds.size;
}

function recordStep(
  { node, layerIndex, isForeground, records }: LayerState,
  stepIndex: number,
): void {
  if (records.at(-1)?.layerIndex !== layerIndex) {
    const { placementIndex, faceIndex } = node.face;
    records.push({
      placementIndex,
      faceIndex,
      layerIndex,
      firstStepIndex: stepIndex,
      lastStepIndex: stepIndex,
      foregroundStepIndexes: [],
      clip: node.clip,
    });
  }
  const record = records[records.length - 1];
  record.lastStepIndex = stepIndex;
  if (isForeground && node.face.stepIndex < stepIndex) {
    record.foregroundStepIndexes.push(stepIndex);
  }
}

/** Gives each face, in each step that shows it, a layer above those of the faces that it covers. */
export function assignLayers(sortedNodes: readonly FaceNode[], stepCount: number): FaceRecord[] {
  const states = createStates(sortedNodes);
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex += 1) {
    const drawnStates = states.filter(
      ({ node }) => node.face.stepIndex <= stepIndex && stepIndex <= node.lastStepIndex,
    );
    raiseLayers(drawnStates, stepIndex);
    if (countPaths(drawnStates) > COMPACTION_PATH_COUNT) {
      for (const state of drawnStates) {
        state.layerIndex = 0;
      }
      raiseLayers(drawnStates, stepIndex);
    }
    for (const state of drawnStates) {
      recordStep(state, stepIndex);
    }
  }
  return states.flatMap(({ records }) => records);
}
