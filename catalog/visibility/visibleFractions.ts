import type { Assembly, ViewIndex } from '@/types/geometry';

import { buildDepthStacks } from './depthStacks';
import { countPixels } from './rasterizeFace';
import { listSceneFaces } from './sceneFaces';

/**
 * For each placement, the fraction of its silhouette that shows once its whole step is placed.
 * Transparent pieces hide nothing.
 */
export function measureVisibleFractions(assembly: Assembly, viewIndex: ViewIndex): number[] {
  const faces = listSceneFaces(assembly, viewIndex);
  const tallies = assembly.placements.map(() => ({
    pixelCount: 0,
    visibleCount: 0,
    stackIndex: -1,
  }));
  buildDepthStacks(faces).forEach((stack, stackIndex) => {
    let coveringStepIndex = Infinity;
    for (const sceneIndex of stack.sceneIndexes) {
      const { placementIndex, stepIndex, isTransparent } = faces[sceneIndex];
      const tally = tallies[placementIndex];
      const isVisible = stepIndex < coveringStepIndex;
      const isNearestOfPiece = tally.stackIndex !== stackIndex;
      if (isNearestOfPiece) {
        tally.stackIndex = stackIndex;
        tally.pixelCount += countPixels(stack);
        tally.visibleCount += isVisible ? countPixels(stack) : 0;
      }
      if (isVisible && !isTransparent) {
        coveringStepIndex = stepIndex;
      }
    }
  });
  return tallies.map(({ pixelCount, visibleCount }) => visibleCount / pixelCount);
}
