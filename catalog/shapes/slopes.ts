import { STUD_PITCH_LDU, type Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { createSection, extrudeSection, type SectionPoint } from './extrude';
import { createFace, reverseLoop, type Loop, type Shape } from './mesh';
import { createTopStuds } from './studs';

const LIP_HEIGHT_LDU = 4;
const DOUBLE_CONVEX_CODE = '3045';

function extrudeSide(size: Vector, side: readonly SectionPoint[]): Shape {
  return extrudeSection(createSection('x', side), 'x', size.x);
}

function createRidge(size: Vector): Shape {
  return extrudeSide(size, [
    [0, 0],
    [size.z, 0],
    [size.z, LIP_HEIGHT_LDU],
    [size.z / 2, size.y],
    [0, LIP_HEIGHT_LDU],
  ]);
}

function createStraightBody(size: Vector): Shape {
  return extrudeSide(size, [
    [0, 0],
    [size.z, 0],
    [size.z, LIP_HEIGHT_LDU],
    [STUD_PITCH_LDU, size.y],
    [0, size.y],
  ]);
}

function mirrorDiagonally(loop: Loop): Loop {
  return reverseLoop(loop.map(({ x, y, z }) => ({ x: z, y, z: x })));
}

/** The corners of a level square at the origin: back left, front left, front right, back right. */
function createSquare(width: number, y: number): Loop {
  return [
    { x: 0, y, z: 0 },
    { x: 0, y, z: width },
    { x: width, y, z: width },
    { x: width, y, z: 0 },
  ];
}

/** Falls toward +z and +x, and is symmetric about the diagonal between them. */
function createDoubleConvexBody(size: Vector): Shape {
  const top = createSquare(STUD_PITCH_LDU, size.y);
  const [topBack, topLeft, topRight] = top;
  const [, lipLeft, lipRight] = createSquare(size.x, LIP_HEIGHT_LDU);
  const [baseBack, baseLeft, baseRight] = createSquare(size.x, 0);
  const side = [baseBack, baseLeft, lipLeft, topLeft, topBack];
  const lip = [baseLeft, baseRight, lipRight, lipLeft];
  const incline = [lipLeft, lipRight, topRight, topLeft];
  const half = [side, lip, incline];
  return [...half, ...half.map(mirrorDiagonally), top].map((loop) =>
    createFace({ facets: [[loop]] }),
  );
}

/** A 45° or 33° slope. */
export function createSlope(part: LibraryPart, size: Vector): Shape {
  if (part.topStudCells.length === 0) {
    return createRidge(size);
  }
  const body =
    part.code === DOUBLE_CONVEX_CODE ? createDoubleConvexBody(size) : createStraightBody(size);
  return [...body, ...createTopStuds(part)];
}

export function createInvertedSlope(part: LibraryPart, size: Vector): Shape {
  const body = extrudeSide(size, [
    [0, 0],
    [STUD_PITCH_LDU, 0],
    [size.z, size.y - LIP_HEIGHT_LDU],
    [size.z, size.y],
    [0, size.y],
  ]);
  return [...body, ...createTopStuds(part)];
}

/** A 30° slope, which has no flat top. */
export function createWedge(_part: LibraryPart, size: Vector): Shape {
  return extrudeSide(size, [
    [0, 0],
    [size.z, 0],
    [size.z, LIP_HEIGHT_LDU],
    [0, size.y],
  ]);
}
