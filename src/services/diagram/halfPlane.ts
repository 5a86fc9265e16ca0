import { startAtMinimum, type Contour, type ContourPoint } from './contour';
import type { Point } from './space';

/** Perpendicular to the projected y, z and x axes, in both directions. */
export const HALF_PLANE_NORMALS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: 2 },
  { x: -1, y: -2 },
  { x: 1, y: -2 },
  { x: -1, y: 2 },
];

/** The points whose dot product with the normal is at least `offset`. */
export interface HalfPlane {
  normalIndex: number;
  offset: number;
}

/** Positive inside the half-plane, in multiples of the inverse length of its normal. */
export function getSignedDistance({ normalIndex, offset }: HalfPlane, { x, y }: Point): number {
  const normal = HALF_PLANE_NORMALS[normalIndex];
  return normal.x * x + normal.y * y - offset;
}

/**
 * The parts inside `halfPlane` of a contour drawn at `position`. Their closing edges are collinear,
 * so together they fill exactly the clipped area, even of a concave face or one with holes.
 */
export function clipContour(contour: Contour, position: Point, halfPlane: HalfPlane): Contour[] {
  const getDistance = ({ x, y }: Point): number =>
    getSignedDistance(halfPlane, { x: position.x + x, y: position.y + y });
  const points = startAtMinimum(contour, getDistance);
  const clipped: ContourPoint[][] = getDistance(points[0]) > 0 ? [[points[0]]] : [];
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    const isStartInside = getDistance(start) > 0;
    const isEndInside = getDistance(end) > 0;
    if (isStartInside !== isEndInside) {
      const ratio = getDistance(start) / (getDistance(start) - getDistance(end));
      if (isEndInside) {
        clipped.push([]);
      }
      clipped[clipped.length - 1].push({
        x: start.x + ratio * (end.x - start.x),
        y: start.y + ratio * (end.y - start.y),
      });
    }
    if (isEndInside) {
      clipped[clipped.length - 1].push(end);
    }
  });
  return clipped;
}
