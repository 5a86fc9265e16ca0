import { getModelBounds, listNewPieceBounds } from '@/services/diagram/bounds';
import { mergeBounds, type Bounds, type Size } from '@/services/diagram/rectangle';
import { normalizeTurnCount, type Point } from '@/services/diagram/space';
import { VIEW_INDEXES, type ModelGeometry, type ViewIndex } from '@/types/geometry';

import { getStepFrame, type StepView } from './framing';
import { fitViewBox, getFrameArea, mapToViewport } from './viewBox';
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

export const CORNER_NAMES: Record<ViewIndex, string> = {
  0: 'front right',
  1: 'back right',
  2: 'back left',
  3: 'front left',
};

interface LayoutRequest extends StepView {
  showsWholeModel: boolean;
  viewport: Size;
}

export interface DiagramLayout {
  viewBox: Bounds;
  /** In points. */
  newPieces: readonly Bounds[];
  zoomLimits: ZoomLimits;
  /** What the zoom button centers on, in points. */
  zoomTarget: Point;
}

/** A positive `quarterTurnCount` turns the model clockwise, as seen from above. */
export function turnView(viewIndex: ViewIndex, quarterTurnCount: number): ViewIndex {
  return VIEW_INDEXES[normalizeTurnCount(viewIndex + quarterTurnCount)];
}

export function hasStepTurnedModel({ stepViewIndexes }: ModelGeometry, stepIndex: number): boolean {
  return stepIndex > 1 && stepViewIndexes[stepIndex - 1] !== stepViewIndexes[stepIndex - 2];
}

function getBoundsCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** The most central piece: the midpoint of pieces that lie far apart would show none of them. */
function findZoomTarget(pieces: readonly Bounds[]): Point {
  const midpoint = getBoundsCenter(mergeBounds(pieces));
  const centers = pieces.map(getBoundsCenter);
  const distances = centers.map(({ x, y }) => Math.hypot(x - midpoint.x, y - midpoint.y));
  return centers[distances.indexOf(Math.min(...distances))];
}

export function getDiagramLayout(request: LayoutRequest): DiagramLayout {
  const { geometry, stepIndex, viewIndex, showsWholeModel, viewport } = request;
  const modelViewBox = fitViewBox(getModelBounds(geometry, viewIndex, stepIndex), viewport);
  const viewBox = showsWholeModel
    ? modelViewBox
    : fitViewBox(getStepFrame({ ...request, area: getFrameArea(viewport) }), viewport);
  const newPieces = listNewPieceBounds(geometry, viewIndex, stepIndex).map((bounds) =>
    mapToViewport(bounds, viewBox, viewport),
  );
  return {
    viewBox,
    newPieces,
    zoomLimits: getZoomLimits(viewport, mapToViewport(modelViewBox, viewBox, viewport)),
    zoomTarget: findZoomTarget(newPieces),
  };
}
