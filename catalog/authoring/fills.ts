import type { Color } from '../data/colorSpecs';
import { BRICK_HEIGHT_PLATES } from '../data/dimensions';
import { type Extent, type Footprint, getExtent, listCells, parseSize } from './footprint';
import { type CourseCell, type FillFamily, packCourse } from './packCourse';
import { flattenGroup } from './transforms';
import type { Group, Piece, Position, Size } from './types';

/** One color, or the color of each cell in model coordinates. `undefined` leaves a cell empty. */
export type Paint =
  Color | ((cell: { x: number; z: number; courseIndex: number }) => Color | undefined);

interface FillOptions {
  /** The number of layers, each bonded to the one below. Defaults to 1. */
  courseCount?: number;
  /** The longest piece to use, in studs. */
  maxLength?: number;
  /** The pieces under the first course, whose studs it must reach and whose seams it crosses. */
  on?: Group;
  /** Pieces, such as windows, whose bounding boxes are left empty. They are not returned. */
  around?: Group;
  openings?: readonly Extent[];
}

interface OutlineOptions extends FillOptions {
  /** The width of the wall, in studs. */
  thickness?: number;
}

const COURSE_HEIGHTS_PLATES: Record<FillFamily, number> = {
  brick: BRICK_HEIGHT_PLATES,
  plate: 1,
  tile: 1,
};

export function createOpening(size: Size, [x, y, z]: Position, heightPlates: number): Extent {
  return { x, y, z, heightPlates, ...parseSize(size) };
}

function doExtentsOverlap(first: Extent, second: Extent): boolean {
  return (
    first.x < second.x + second.sizeX &&
    second.x < first.x + first.sizeX &&
    first.y < second.y + second.heightPlates &&
    second.y < first.y + first.heightPlates &&
    first.z < second.z + second.sizeZ &&
    second.z < first.z + first.sizeZ
  );
}

function fillCourses(
  family: FillFamily,
  baseY: number,
  listCourseCells: (courseIndex: number) => CourseCell[],
  { courseCount = 1, maxLength = Infinity, on = [], around = [], openings = [] }: FillOptions,
): Piece[] {
  const heightPlates = COURSE_HEIGHTS_PLATES[family];
  const gaps = [...openings, ...flattenGroup(around).map(getExtent)];
  const pieces: Piece[] = [];
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex += 1) {
    const y = baseY + courseIndex * heightPlates;
    const cells = listCourseCells(courseIndex).filter(
      ({ x, z }) =>
        !gaps.some((gap) => doExtentsOverlap(gap, { x, y, z, sizeX: 1, sizeZ: 1, heightPlates })),
    );
    const supports = flattenGroup([on, around, pieces]);
    pieces.push(...packCourse({ family, y, cells, maxLength, supports }));
  }
  return pieces;
}

/** Whether a point, relative to the center of a shape of that size, is inside the shape. */
type ShapeTest = (x: number, z: number, footprint: Footprint) => boolean;

function isInRectangle(x: number, z: number, { sizeX, sizeZ }: Footprint): boolean {
  return Math.abs(x) < sizeX / 2 && Math.abs(z) < sizeZ / 2;
}

function isInOval(x: number, z: number, { sizeX, sizeZ }: Footprint): boolean {
  return sizeX > 0 && sizeZ > 0 && Math.hypot(x / sizeX, z / sizeZ) <= 0.5;
}

type ShapeFill = (
  family: FillFamily,
  size: Size,
  paint: Paint,
  position: Position,
  options?: OutlineOptions,
) => Piece[];

function createShapeFill(isInShape: ShapeTest, defaultThickness: number): ShapeFill {
  return (family, size, paint, [left, y, back], options = {}) => {
    const outer = parseSize(size);
    const inset = 2 * (options.thickness ?? defaultThickness);
    const inner = { sizeX: outer.sizeX - inset, sizeZ: outer.sizeZ - inset };
    const cells = listCells(outer, left, back).filter(([x, z]) => {
      const offsetX = x + 0.5 - left - outer.sizeX / 2;
      const offsetZ = z + 0.5 - back - outer.sizeZ / 2;
      return isInShape(offsetX, offsetZ, outer) && !isInShape(offsetX, offsetZ, inner);
    });
    const listCourseCells = (courseIndex: number): CourseCell[] =>
      cells.flatMap(([x, z]) => {
        const color = typeof paint === 'function' ? paint({ x, z, courseIndex }) : paint;
        return color ? [{ x, z, color }] : [];
      });
    return fillCourses(family, y, listCourseCells, options);
  };
}

/** A solid rectangle. One stud wide it is a row, and with `courseCount` a wall. */
export const fillArea = createShapeFill(isInRectangle, Infinity);

/** The four walls of a rectangle. */
export const fillRing = createShapeFill(isInRectangle, 1);

/** A solid circle or ellipse, or with `thickness` a round wall. */
export const fillOval = createShapeFill(isInOval, Infinity);
