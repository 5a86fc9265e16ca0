import { STUD_PITCH_LDU, type Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { createBox, createRectangle, createSection, extrudeHole, extrudeSection } from './extrude';
import { createCircleVertex, createFace, type Circle, type Loop, type Shape } from './mesh';
import { createTopStuds } from './studs';

const ARCH_CROWN_THICKNESS_LDU = 8;
const ARCH_SEGMENT_COUNT = 12;
const WINDOW_JAMB_WIDTH_LDU = 4;
/** Thick enough to cover the studs below. */
const WINDOW_RAIL_HEIGHT_LDU = 5;

/** From the right pier to the left one: a circular arc, on straight sides where the arch is tall. */
function createArchOpening(size: Vector): Loop {
  const halfSpan = size.x / 2 - STUD_PITCH_LDU;
  const height = size.y - ARCH_CROWN_THICKNESS_LDU;
  const rise = Math.min(height, halfSpan);
  const radius = (halfSpan ** 2 + rise ** 2) / (2 * rise);
  const circle: Circle = { axis: 'z', radius, center: { x: size.x / 2, y: height - radius, z: 0 } };
  const startRadians = Math.acos(halfSpan / radius);
  const segmentRadians = (Math.PI - 2 * startRadians) / ARCH_SEGMENT_COUNT;
  const arc = Array.from({ length: ARCH_SEGMENT_COUNT + 1 }, (_, index) =>
    createCircleVertex(circle, startRadians + index * segmentRadians),
  );
  if (rise === height) {
    return arc;
  }
  return [{ x: size.x - STUD_PITCH_LDU, y: 0, z: 0 }, ...arc, { x: STUD_PITCH_LDU, y: 0, z: 0 }];
}

export function createArch(part: LibraryPart, size: Vector): Shape {
  const outside = createSection('z', [
    [0, 0],
    [0, size.y],
    [size.x, size.y],
    [size.x, 0],
  ]);
  const body = extrudeSection([...outside, ...createArchOpening(size)], 'z', size.z);
  return [...body, ...createTopStuds(part)];
}

export function createWindow(part: LibraryPart, size: Vector): Shape {
  const opening = createRectangle(
    WINDOW_JAMB_WIDTH_LDU,
    WINDOW_RAIL_HEIGHT_LDU,
    size.x - WINDOW_JAMB_WIDTH_LDU,
    size.y - WINDOW_RAIL_HEIGHT_LDU,
  );
  const innerWalls = extrudeHole(opening, 'z', size.z).map((wall) => createFace(wall));
  return [...innerWalls, ...createBox(size, [opening]), ...createTopStuds(part)];
}
