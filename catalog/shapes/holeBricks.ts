import { Shade } from '@/services/diagram/shade';
import type { Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { HOLE_DEPTH_LDU } from '../data/dimensions';
import { AXLE_BRICK_CODE } from '../data/partSpecs';
import {
  COLLAR_DEPTH_LDU,
  COLLAR_RADIUS_LDU,
  createAxleSection,
  SHAFT_RADIUS_LDU,
} from './connectors';
import { createBox, extrudeHole } from './extrude';
import { createFace, createRing, translateShape, type Shape } from './mesh';
import { revolveProfile } from './revolve';
import { createTopStuds, OPEN_STUD } from './studs';

function createPinHoleBody(size: Vector, centers: readonly Vector[]): Shape {
  const bore = revolveProfile('z', [
    [COLLAR_RADIUS_LDU, size.z],
    [COLLAR_RADIUS_LDU, size.z - COLLAR_DEPTH_LDU],
    [SHAFT_RADIUS_LDU, size.z - COLLAR_DEPTH_LDU],
    [SHAFT_RADIUS_LDU, COLLAR_DEPTH_LDU],
    [COLLAR_RADIUS_LDU, COLLAR_DEPTH_LDU],
    [COLLAR_RADIUS_LDU, 0],
  ]);
  const holes = centers.map((center) =>
    createRing({ axis: 'z', center, radius: COLLAR_RADIUS_LDU }),
  );
  const bores = centers.flatMap((center) => translateShape(bore, center));
  return [...bores, ...createBox(size, holes)];
}

function createAxleHoleBody(size: Vector, center: Vector): Shape {
  const hole = createAxleSection('z', [center.x, center.y]);
  const walls = extrudeHole(hole, 'z', size.z).map((wall) =>
    createFace({ ...wall, shade: Shade.Hole }),
  );
  return [...walls, ...createBox(size, [hole])];
}

export function createHoleBrick(part: LibraryPart, size: Vector): Shape {
  const centers = part.holeOffsetsLdu.map((x) => ({
    x,
    y: size.y - HOLE_DEPTH_LDU,
    z: 0,
  }));
  const body =
    part.code === AXLE_BRICK_CODE
      ? createAxleHoleBody(size, centers[0])
      : createPinHoleBody(size, centers);
  return [...body, ...createTopStuds(part, OPEN_STUD)];
}
