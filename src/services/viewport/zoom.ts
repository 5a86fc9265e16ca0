import { getViewBoxScale, mergeBounds, type Bounds, type Size } from '@/services/diagram/rectangle';
import type { Point } from '@/services/diagram/space';
import { clamp } from '@/utils/math';

/** Maps a point of the unzoomed picture to `point * scale + (x, y)`, in points. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLimits {
  viewport: Size;
  /** What panning can reach, in points of the unzoomed picture. Includes the viewport. */
  extent: Bounds;
  minScale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 6;
const TOGGLE_ZOOM_SCALE = 2.2;
const SNAP_SCALE_TOLERANCE = 0.1;

export function isZoomed(zoom: Zoom): boolean {
  return zoom.scale !== 1;
}

/** Content that overflows the viewport can be zoomed out until it fits. */
export function getZoomLimits(viewport: Size, contentBounds?: Bounds): ZoomLimits {
  const viewportBounds = { x: 0, y: 0, ...viewport };
  const extent = mergeBounds([viewportBounds, contentBounds ?? viewportBounds]);
  return { viewport, extent, minScale: getViewBoxScale(extent, viewport) };
}

/** Content that is longer than the viewport keeps covering it; shorter content stays inside it. */
function clampOffset(
  offset: number,
  start: number,
  length: number,
  viewportLength: number,
): number {
  'worklet';
  const slack = viewportLength - length;
  return clamp(offset + start, Math.min(slack, 0), Math.max(slack, 0)) - start;
}

export function panZoom(zoom: Zoom, change: Point, { viewport, extent }: ZoomLimits): Zoom {
  'worklet';
  const { scale } = zoom;
  return {
    scale,
    x: clampOffset(zoom.x + change.x, extent.x * scale, extent.width * scale, viewport.width),
    y: clampOffset(zoom.y + change.y, extent.y * scale, extent.height * scale, viewport.height),
  };
}

/** Keeps the content under `focalPoint` in position, as far as `limits` allow. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, limits: ZoomLimits): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, limits.minScale, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = { x: (zoom.x - focalPoint.x) * growth, y: (zoom.y - focalPoint.y) * growth };
  return panZoom({ ...zoom, scale }, change, limits);
}

/** A pinch never ends at a scale of exactly 1, at which swiping changes the step again. */
export function snapZoom(zoom: Zoom): Zoom {
  'worklet';
  return Math.abs(zoom.scale - 1) < SNAP_SCALE_TOLERANCE ? NO_ZOOM : zoom;
}

/** Zooms in and centers `point`, or undoes any zoom. */
export function toggleZoom(zoom: Zoom, point: Point, limits: ZoomLimits): Zoom {
  if (isZoomed(zoom)) {
    return NO_ZOOM;
  }
  const offset = {
    x: limits.viewport.width / 2 - point.x * TOGGLE_ZOOM_SCALE,
    y: limits.viewport.height / 2 - point.y * TOGGLE_ZOOM_SCALE,
  };
  return panZoom({ ...NO_ZOOM, scale: TOGGLE_ZOOM_SCALE }, offset, limits);
}

/** The zoom at which all of `limits.extent` is in the viewport. */
export function getOverviewZoom(limits: ZoomLimits): Zoom {
  return panZoom({ ...NO_ZOOM, scale: limits.minScale }, { x: 0, y: 0 }, limits);
}

export function invertZoom({ scale, x, y }: Zoom): Zoom {
  return { scale: 1 / scale, x: -x / scale, y: -y / scale };
}

/** The region of `viewBox` that fills `viewport` under `zoom`. */
export function zoomViewBox(viewBox: Bounds, zoom: Zoom, viewport: Size): Bounds {
  const pointsPerLdu = getViewBoxScale(viewBox, viewport) * zoom.scale;
  return {
    x: viewBox.x - zoom.x / pointsPerLdu,
    y: viewBox.y - zoom.y / pointsPerLdu,
    width: viewBox.width / zoom.scale,
    height: viewBox.height / zoom.scale,
  };
}
