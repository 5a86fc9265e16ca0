import type { ModelGeometry, ViewIndex } from '@/types/geometry';
import { sumBy } from '@/utils/collections';

import { buildStepPaths } from './stepPaths';

/** Every SVG element is a native view, so their number is the cost of a diagram. */
export const MAX_ELEMENT_COUNT = 250;
export const MAX_PATH_BYTE_COUNT = 200_000;

/** The root element, and the group that holds the shared stroke properties. */
const CONTAINER_ELEMENT_COUNT = 2;

export interface StepCost {
  elementCount: number;
  pathByteCount: number;
}

export function measureStepCost(
  geometry: ModelGeometry,
  viewIndex: ViewIndex,
  stepIndex: number,
): StepCost {
  const paths = buildStepPaths(geometry, viewIndex, stepIndex);
  return {
    elementCount: paths.length + CONTAINER_ELEMENT_COUNT,
    pathByteCount: sumBy(paths, ({ pathData }) => pathData.length),
  };
}
