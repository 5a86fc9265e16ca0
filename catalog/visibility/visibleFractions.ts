import { getPieces } from '@/services/diagram/pieces';
import type { Assembly, ViewIndex } from '@/types/geometry';
import type { PartKind } from '@/types/partLibrary';

import { buildDepthStacks, type DepthStack } from './depthStacks';
import { countPixels } from './rasterizeFace';
import { listSceneFaces, type SceneFace } from './sceneFaces';

interface PieceCounter {
  kind: PartKind;
  pixelCount: number;
  visiblePixelCount: number;
  /** A piece is counted once per stack, at its nearest face. */
  countedStack?: DepthStack;
}

function countStack(
  stack: DepthStack,
  faces: readonly SceneFace[],
  counters: readonly PieceCounter[],
): void {
  let coveringStepIndex = Infinity;
  let nearerKind: PartKind | undefined;
  for (const sceneIndex of stack.sceneIndexes) {
    const { placementIndex, stepIndex, isTransparent } = faces[sceneIndex];
    const counter = counters[placementIndex];
    const isVisible = stepIndex < coveringStepIndex;
    const isInsideTire = counter.kind === 'wheel' && nearerKind === 'tire';
    if (counter.countedStack !== stack && !isInsideTire) {
      counter.pixelCount += countPixels(stack);
      counter.visiblePixelCount += isVisible ? countPixels(stack) : 0;
    }
    counter.countedStack = stack;
    nearerKind = counter.kind;
    if (isVisible && !isTransparent) {
      coveringStepIndex = stepIndex;
    }
  }
}

/**
 * For each placement, the fraction of its silhouette that shows once its whole step is placed.
 * Transparent pieces hide nothing, and a wheel's silhouette is what its tire leaves uncovered.
 */
export function measureVisibleFractions(assembly: Assembly, viewIndex: ViewIndex): number[] {
  const faces = listSceneFaces(assembly, viewIndex);
  const counters = getPieces(assembly, viewIndex).map(({ part }) => ({
    kind: part.kind,
    pixelCount: 0,
    visiblePixelCount: 0,
  }));
  for (const stack of buildDepthStacks(faces)) {
    countStack(stack, faces, counters);
  }
  return counters.map(
    ({ pixelCount, visiblePixelCount }) => visiblePixelCount / Math.max(pixelCount, 1),
  );
}
