import type { Point } from '@/services/diagram/space';

import { CIRCLE_SEGMENT_COUNT } from '../shapes/mesh';

/** The projection of a circle. */
export interface Ellipse {
  majorRadius: number;
  minorRadius: number;
  rotationDegrees: number;
}

interface ContourPoint extends Point {
  /** Set if the edge from this point to the next is a segment of an arc. */
  ellipse?: Ellipse;
}

/**
 * A closed contour ends on its first point. SVG fills an open one as if it were closed but doesn't
 * stroke the closing edge, which is how a face is divided without a line across it.
 */
export type Contour = readonly ContourPoint[];

/** A contour as path data: its start in tenths of an LDU, and commands relative to that. */
export interface Subpath {
  xTenths: number;
  yTenths: number;
  commands: string;
}

/** An arc near 180° is ill-conditioned, unless it ends exactly on its major axis. */
const MAX_ARC_SEGMENT_COUNT = 8;

export function countTenths(value: number): number {
  return Math.round(value * 10);
}

function roundCoordinate(value: number): number {
  return countTenths(value) / 10;
}

export function isClosed(contour: Contour): boolean {
  const last = contour[contour.length - 1];
  return contour[0].x === last.x && contour[0].y === last.y;
}

/** Restarts a closed contour at its leftmost point, where an arc ends in any case. */
function startAtLeft(contour: Contour): Contour {
  if (!isClosed(contour)) {
    return contour;
  }
  const [leftmost] = [...contour].sort((first, second) => first.x - second.x || first.y - second.y);
  const startIndex = contour.indexOf(leftmost);
  return [...contour.slice(startIndex, -1), ...contour.slice(0, startIndex + 1)];
}

/** An arc ends where it leaves its ellipse or reverses its horizontal direction. */
function countArcSegments(contour: Contour, startIndex: number, ellipse: Ellipse): number {
  const isRightward = (index: number): boolean => contour[index + 1].x > contour[index].x;
  let endIndex = startIndex;
  while (
    endIndex < contour.length - 1 &&
    contour[endIndex].ellipse === ellipse &&
    isRightward(endIndex) === isRightward(startIndex)
  ) {
    endIndex += 1;
  }
  const count = endIndex - startIndex;
  const endsOnMajorAxis = ellipse.rotationDegrees === 0 && count === CIRCLE_SEGMENT_COUNT / 2;
  return endsOnMajorAxis ? count : Math.min(count, MAX_ARC_SEGMENT_COUNT);
}

/** Subtracts rounded positions, so that rounding errors don't accumulate along a contour. */
function getDisplacement(start: Point, end: Point): Point {
  return {
    x: (countTenths(end.x) - countTenths(start.x)) / 10,
    y: (countTenths(end.y) - countTenths(start.y)) / 10,
  };
}

function formatLine(start: Point, end: Point): string {
  const { x, y } = getDisplacement(start, end);
  return x === 0 ? `v${y}` : `l${x} ${y}`;
}

function formatArc(start: Point, via: Point, end: Point, ellipse: Ellipse): string {
  const { x, y } = getDisplacement(start, end);
  const isClockwise = (via.x - start.x) * (end.y - via.y) > (via.y - start.y) * (end.x - via.x);
  const radii = `${roundCoordinate(ellipse.majorRadius)} ${roundCoordinate(ellipse.minorRadius)}`;
  return `a${radii} ${roundCoordinate(ellipse.rotationDegrees)} 0 ${Number(isClockwise)} ${x} ${y}`;
}

export function createSubpath(contour: Contour): Subpath {
  const points = startAtLeft(contour);
  let commands = '';
  let index = 0;
  while (index < points.length - 1) {
    const { ellipse } = points[index];
    const arcSegmentCount = ellipse ? countArcSegments(points, index, ellipse) : 0;
    if (ellipse && arcSegmentCount > 1) {
      commands += formatArc(
        points[index],
        points[index + 1],
        points[index + arcSegmentCount],
        ellipse,
      );
      index += arcSegmentCount;
    } else {
      const isClosingEdge = index === points.length - 2 && isClosed(points);
      commands += isClosingEdge ? 'z' : formatLine(points[index], points[index + 1]);
      index += 1;
    }
  }
  return {
    xTenths: countTenths(points[0].x),
    yTenths: countTenths(points[0].y),
    commands: commands.replace(/ -/g, '-'),
  };
}

/** Its path data in three fragments, each of which many subpaths share. */
export function listFragments({ xTenths, yTenths, commands }: Subpath): string[] {
  return [`M${xTenths / 10}`, ` ${yTenths / 10}`, commands];
}

export function formatSubpath(subpath: Subpath): string {
  return listFragments(subpath).join('');
}
