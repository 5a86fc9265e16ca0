import { Shade } from '@/services/diagram/shade';
import { PLATE_HEIGHT_LDU, STUD_PITCH_LDU, type Axis } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { STUD_HEIGHT_LDU } from '../data/dimensions';
import { createFace, translateShape, type Shape, type Surface } from './mesh';
import { revolveSegment } from './revolve';

/** The outline completes the true radius of 6, which would pierce a round 2 × 2 part above. */
const RADIUS_LDU = 5.85;
const OPENING_RADIUS_LDU = 3.65;

function createStudWall(axis: Axis): Surface {
  return {
    ...revolveSegment(axis, [RADIUS_LDU, 0], [RADIUS_LDU, STUD_HEIGHT_LDU]),
    shade: Shade.Dark,
  };
}

function createOpenStud(axis: Axis): Shape {
  const rim = revolveSegment(
    axis,
    [RADIUS_LDU, STUD_HEIGHT_LDU],
    [OPENING_RADIUS_LDU, STUD_HEIGHT_LDU],
  );
  const opening = revolveSegment(axis, [OPENING_RADIUS_LDU, STUD_HEIGHT_LDU], [0, STUD_HEIGHT_LDU]);
  return [createFace(createStudWall(axis), rim, { ...opening, shade: Shade.Dark })];
}

// All parts share these surfaces, so a stud is projected once per orientation.
const SOLID_STUD: Shape = [
  createFace(
    createStudWall('y'),
    revolveSegment('y', [RADIUS_LDU, STUD_HEIGHT_LDU], [0, STUD_HEIGHT_LDU]),
  ),
];
export const OPEN_STUD = createOpenStud('y');
export const SIDE_STUD = createOpenStud('z');

export function createTopStuds(part: LibraryPart, stud: Shape = SOLID_STUD): Shape {
  const faces = stud.map((face) => ({ ...face, isDetail: true }));
  return part.topStudCells.flatMap(([x, z]) =>
    translateShape(faces, {
      x: (x + 0.5) * STUD_PITCH_LDU,
      y: part.heightPlates * PLATE_HEIGHT_LDU,
      z: (z + 0.5) * STUD_PITCH_LDU,
    }),
  );
}
