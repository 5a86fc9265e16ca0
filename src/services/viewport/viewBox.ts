import { getViewBoxScale, type Bounds, type Size } from '@/services/diagram/rectangle';

/** Keeps the first few pieces of a model from filling the screen. */
const MIN_FRAME_LENGTH_LDU = 110;
const MIN_FRAME_MARGIN_POINTS = 10;
/** Of the viewport's shorter side. */
const FRAME_MARGIN_RATIO = 0.028;

/** The size that a frame may take at the center of `viewport`. */
export function getFrameArea({ width, height }: Size): Size {
  const margin = Math.max(MIN_FRAME_MARGIN_POINTS, FRAME_MARGIN_RATIO * Math.min(width, height));
  return { width: width - 2 * margin, height: height - 2 * margin };
}

/** The `viewBox` that fits and centers `frame` in `viewport`. */
export function fitViewBox(frame: Bounds, viewport: Size): Bounds {
  const area = getFrameArea(viewport);
  const maxScale = Math.min(area.width, area.height) / MIN_FRAME_LENGTH_LDU;
  const scale = Math.min(getViewBoxScale(frame, area), maxScale);
  return {
    x: frame.x + (frame.width - viewport.width / scale) / 2,
    y: frame.y + (frame.height - viewport.height / scale) / 2,
    width: viewport.width / scale,
    height: viewport.height / scale,
  };
}

/** Converts `bounds` from LDU to points. `viewBox` has the aspect ratio of `viewport`. */
export function mapToViewport(bounds: Bounds, viewBox: Bounds, viewport: Size): Bounds {
  const scale = getViewBoxScale(viewBox, viewport);
  return {
    x: (bounds.x - viewBox.x) * scale,
    y: (bounds.y - viewBox.y) * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
}
