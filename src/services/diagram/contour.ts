import type { Point } from './space';

/** The projection of a circle. */
export interface Ellipse {
  majorRadius: number;
  minorRadius: number;
  rotationDegrees: number;
}

/** An edge between two points of the same `ellipse` is an arc. */
export interface ContourPoint extends Point {
  ellipse?: Ellipse;
}

/**
 * A closed contour ends on its first point. SVG fills an open one as if it were closed but doesn't
 * stroke the closing edge, which is how a face is divided without a line across it.
 */
export type Contour = readonly ContourPoint[];

/** A contour as path data that is valid at any position: "M", `start`, then `commands`. */
export interface Subpath {
  start: Point;
  commands: string;
}

/** An arc near 180° is ill-conditioned, unless it ends exactly on its major axis. */
const MAX_TILTED_ARC_SEGMENT_COUNT = 8;

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function isClosed(contour: Contour): boolean {
  const last = contour[contour.length - 1];
  return contour[0].x === last.x && contour[0].y === last.y;
}

/** Restarts a closed contour at the point with the lowest value. An open one is left as it is. */
export function startAtMinimum(contour: Contour, getValue: (point: Point) => number): Contour {
  if (!isClosed(contour)) {
    return contour;
  }
  const values = contour.map(getValue);
  const startIndex = values.indexOf(Math.min(...values));
  return [...contour.slice(startIndex, -1), ...contour.slice(0, startIndex + 1)];
}

/** An arc ends where it leaves its ellipse or reverses its horizontal direction. */
function countArcSegments(contour: Contour, startIndex: number, ellipse: Ellipse): number {
  const maxCount = ellipse.rotationDegrees === 0 ? Infinity : MAX_TILTED_ARC_SEGMENT_COUNT;
  const isRightward = contour[startIndex + 1].x > contour[startIndex].x;
  let index = startIndex;
  while (
    index - startIndex < maxCount &&
    contour[index + 1]?.ellipse === ellipse &&
    contour[index + 1].x > contour[index].x === isRightward
  ) {
    index += 1;
  }
  return index - startIndex;
}

/** Subtracts rounded positions, so that rounding errors don't accumulate along a contour. */
function getDisplacement(start: Point, end: Point): Point {
  return {
    x: roundCoordinate(roundCoordinate(end.x) - roundCoordinate(start.x)),
    y: roundCoordinate(roundCoordinate(end.y) - roundCoordinate(start.y)),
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
  const points = startAtMinimum(contour, ({ x }) => x);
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
  return { start: points[0], commands: commands.replace(/ -/g, '-') };
}

/** Converting a fraction to text is slow, and faces on the stud grid share most coordinates. */
function createCoordinateFormatter(prefix: string): (value: number) => string {
  const textByTenthCount = new Map<number, string>();
  return (value) => {
    const tenthCount = Math.round(value * 10);
    let text = textByTenthCount.get(tenthCount);
    if (!text) {
      text = `${prefix}${tenthCount / 10}`;
      textByTenthCount.set(tenthCount, text);
    }
    return text;
  };
}

const formatStartX = createCoordinateFormatter('M');
const formatStartY = createCoordinateFormatter(' ');

export function formatSubpaths(subpaths: readonly Subpath[], position: Point): string {
  let pathData = '';
  for (const { start, commands } of subpaths) {
    pathData += formatStartX(position.x + start.x) + formatStartY(position.y + start.y) + commands;
  }
  return pathData;
}
