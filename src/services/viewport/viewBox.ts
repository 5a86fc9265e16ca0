import { getViewBoxScale, type Bounds, type Size } from '@/services/diagram/rectangle';

/** Keeps the first few pieces of a model from filling the screen. */
const MIN_FRAME_LENGTH_LDU = 110;

/** The `viewBox` of `viewport` that fits and centers `frame` in `area`, a region of the viewport. */
export function fitViewBox(frame: Bounds, area: Bounds, viewport: Size): Bounds {
  const maxScale = Math.min(area.width, area.height) / MIN_FRAME_LENGTH_LDU;
  const scale = Math.min(getViewBoxScale(frame, area), maxScale);
  return {
    x: frame.x + frame.width / 2 - (area.x + area.width / 2) / scale,
    y: frame.y + frame.height / 2 - (area.y + area.height / 2) / scale,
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
