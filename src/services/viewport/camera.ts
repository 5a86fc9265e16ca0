import { getModelBounds, getStepBounds } from '@/services/diagram/bounds';
import type { Bounds, Size } from '@/services/diagram/rectangle';
import { normalizeTurnCount, type Point } from '@/services/diagram/space';
import { VIEW_INDEXES, type ModelGeometry, type ViewIndex } from '@/types/geometry';

import { getStepFrame, type FrameRequest } from './framing';
import { fitViewBox, mapToViewport } from './viewBox';
import { getZoomLimits, NO_ZOOM, type Zoom, type ZoomLimits } from './zoom';

/** The user's adjustments to the picture of one step. */
export interface Camera {
  quarterTurnCount: number;
  showsWholeModel: boolean;
  zoom: Zoom;
}

export const DEFAULT_CAMERA: Camera = {
  quarterTurnCount: 0,
  showsWholeModel: false,
  zoom: NO_ZOOM,
};

interface LayoutRequest extends FrameRequest {
  showsWholeModel: boolean;
  viewport: Size;
  /** The region of `viewport` that no control covers. */
  area: Bounds;
}

export interface DiagramLayout {
  viewBox: Bounds;
  zoomLimits: ZoomLimits;
  /** In points. */
  newPiecesCenter: Point;
}

/** A positive `quarterTurnCount` turns the model clockwise, as seen from above. */
export function turnView(viewIndex: ViewIndex, quarterTurnCount: number): ViewIndex {
  return VIEW_INDEXES[normalizeTurnCount(viewIndex + quarterTurnCount)];
}

export function hasStepTurnedModel({ stepViewIndexes }: ModelGeometry, stepIndex: number): boolean {
  return stepIndex > 1 && stepViewIndexes[stepIndex - 1] !== stepViewIndexes[stepIndex - 2];
}

export function getDiagramLayout(request: LayoutRequest): DiagramLayout {
  const { geometry, stepIndex, viewIndex, showsWholeModel, viewport, area } = request;
  const modelViewBox = fitViewBox(getModelBounds(geometry, viewIndex, stepIndex), area, viewport);
  const viewBox = showsWholeModel
    ? modelViewBox
    : fitViewBox(getStepFrame(request), area, viewport);
  const pieces = mapToViewport(getStepBounds(geometry, viewIndex, stepIndex), viewBox, viewport);
  return {
    viewBox,
    zoomLimits: getZoomLimits(viewport, mapToViewport(modelViewBox, viewBox, viewport)),
    newPiecesCenter: { x: pieces.x + pieces.width / 2, y: pieces.y + pieces.height / 2 },
  };
}
