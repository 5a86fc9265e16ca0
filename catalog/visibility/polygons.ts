import {
  area,
  difference,
  FillRule,
  intersect,
  reversePaths,
  simplifyPaths,
  union,
} from 'clipper2-ts';

import type { Point } from '@/services/diagram/space';
import { sumBy } from '@/utils/collections';

import { listEdges } from '../shapes/mesh';

/** Polygons are clipped on an integer grid, so that the result is the same on every machine. */
const GRID_UNITS_PER_LDU = 1000;

/** In grid units: above any rounding error, and below the bulge of an arc's vertex. */
export const COLLINEARITY_TOLERANCE = 10;
/** In grid units. The outlines of its neighbors cover a thinner polygon. */
const MIN_THICKNESS = 100;

/**
 * In grid units, and closed implicitly. On the screen a boundary runs counterclockwise and a hole
 * clockwise, or overlapping polygons would cancel out. Clipper returns the opposite directions.
 */
export type Polygon = Point[];

/** `points` are in LDU. */
export function createPolygon(points: readonly Point[]): Polygon {
  return points.map(({ x, y }) => ({
    x: Math.round(x * GRID_UNITS_PER_LDU),
    y: Math.round(y * GRID_UNITS_PER_LDU),
  }));
}

export function convertToLdu({ x, y }: Point): Point {
  return { x: x / GRID_UNITS_PER_LDU, y: y / GRID_UNITS_PER_LDU };
}

function measureThickness(polygon: Polygon): number {
  const perimeter = sumBy(listEdges(polygon), ([start, end]) =>
    Math.hypot(end.x - start.x, end.y - start.y),
  );
  return (2 * Math.abs(area(polygon))) / perimeter;
}

/** Rounding leaves slivers and spikes along an edge that two polygons share. */
function removeSlivers(polygons: Polygon[]): Polygon[] {
  return simplifyPaths(polygons, COLLINEARITY_TOLERANCE).filter(
    (polygon) => measureThickness(polygon) >= MIN_THICKNESS,
  );
}

export function subtractPolygons(subject: Polygon[], subtrahend: Polygon[]): Polygon[] {
  return reversePaths(removeSlivers(difference(subject, subtrahend, FillRule.NonZero)));
}

export function intersectPolygons(first: Polygon[], second: Polygon[]): Polygon[] {
  return reversePaths(intersect(first, second, FillRule.NonZero));
}

/** Whether `polygons` together are more than a sliver. */
export function hasArea(polygons: Polygon[]): boolean {
  return removeSlivers(union(polygons, FillRule.NonZero)).length > 0;
}
