import { getModelViewBox } from '@/services/diagram/bounds';
import type { ModelGeometry } from '@/types/geometry';

import { createModelSvg } from './diagramSvg';

/** About the width at which a phone shows a finished model. */
const LONG_SIDE_POINTS = 320;
const PIXELS_PER_POINT = 3;

/** Framed and outlined like `ModelDiagram`, which replaces the thumbnail when a model is turned. */
export function createThumbnailSvg(geometry: ModelGeometry): string {
  const viewIndex = geometry.bestViewIndex;
  const viewBox = getModelViewBox(geometry, viewIndex);
  const scale = LONG_SIDE_POINTS / Math.max(viewBox.width, viewBox.height);
  const width = Math.round(viewBox.width * scale);
  const height = Math.round(viewBox.height * scale);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * PIXELS_PER_POINT}" height="${height * PIXELS_PER_POINT}" viewBox="0 0 ${width} ${height}">`,
    createModelSvg(geometry, { viewIndex, width, height }),
    '</svg>',
  ].join('');
}
