import { getModelViewBox } from '@/services/diagram/bounds';
import { getPaint, getStrokeWidths } from '@/services/diagram/paint';
import type { DiagramPath } from '@/services/diagram/paths';
import {
  formatViewBox,
  getViewBoxScale,
  type Bounds,
  type Size,
} from '@/services/diagram/rectangle';
import { buildModelPaths, buildStepPaths } from '@/services/diagram/stepPaths';
import type { ModelGeometry, ViewIndex } from '@/types/geometry';

const PAGE_COLOR = '#FFFFFF';

interface ModelSvgOptions extends Size {
  viewIndex: ViewIndex;
}

interface StepSvgOptions extends ModelSvgOptions {
  stepIndex: number;
  fadesEarlierPieces?: boolean;
}

/** A complete `<svg>` element with a transparent background. */
function formatSvg(
  paths: readonly DiagramPath[],
  viewBox: Bounds,
  size: Size,
  fadeColor?: string,
): string {
  const strokeWidths = getStrokeWidths(getViewBoxScale(viewBox, size));
  const elements = paths.map((path) => {
    const { fill, fillOpacity, stroke } = getPaint(path, fadeColor);
    const strokeWidth = path.isBold ? strokeWidths.bold : strokeWidths.regular;
    return `<path d="${path.pathData}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="${formatViewBox(viewBox)}">`,
    '<g stroke-linejoin="round" stroke-linecap="round">',
    ...elements,
    '</g></svg>',
  ].join('');
}

export function createModelSvg(
  geometry: ModelGeometry,
  { viewIndex, ...size }: ModelSvgOptions,
): string {
  return formatSvg(
    buildModelPaths(geometry, viewIndex),
    getModelViewBox(geometry, viewIndex),
    size,
  );
}

export function createStepSvg(
  geometry: ModelGeometry,
  { viewIndex, stepIndex, fadesEarlierPieces = true, ...size }: StepSvgOptions,
): string {
  return formatSvg(
    buildStepPaths(geometry, viewIndex, stepIndex),
    getModelViewBox(geometry, viewIndex, stepIndex),
    size,
    fadesEarlierPieces ? PAGE_COLOR : undefined,
  );
}
