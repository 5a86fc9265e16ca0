import type { Point } from './space';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in projected LDU. */
export interface Bounds extends Point, Size {}

export function enclosePoints(points: readonly Point[]): Bounds {
  return mergeBounds(points.map(({ x, y }) => ({ x, y, width: 0, height: 0 })));
}

/** An empty list gives an empty rectangle at the origin. */
export function mergeBounds(rectangles: readonly Bounds[]): Bounds {
  let left = rectangles[0]?.x ?? 0;
  let top = rectangles[0]?.y ?? 0;
  let right = left;
  let bottom = top;
  for (const { x, y, width, height } of rectangles) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function translateBounds({ x, y, width, height }: Bounds, offset: Point): Bounds {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

export function hasIntersection(first: Bounds, second: Bounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Scales about the center. */
export function scaleBounds({ x, y, width, height }: Bounds, factor: number): Bounds {
  return {
    x: x - (width * (factor - 1)) / 2,
    y: y - (height * (factor - 1)) / 2,
    width: width * factor,
    height: height * factor,
  };
}

/** Points per LDU when `viewBox` is fitted into `viewport`. */
export function getViewBoxScale(viewBox: Bounds, viewport: Size): number {
  return Math.min(viewport.width / viewBox.width, viewport.height / viewBox.height);
}

/** All that `viewport` shows when `viewBox` is fitted into it and centered. */
export function getVisibleBounds(viewBox: Bounds, viewport: Size): Bounds {
  const scale = getViewBoxScale(viewBox, viewport);
  const width = viewport.width / scale;
  const height = viewport.height / scale;
  return {
    x: viewBox.x + (viewBox.width - width) / 2,
    y: viewBox.y + (viewBox.height - height) / 2,
    width,
    height,
  };
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return `${x} ${y} ${width} ${height}`;
}
