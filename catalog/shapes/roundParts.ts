import { Shade } from '@/services/diagram/shade';
import { PLATE_HEIGHT_LDU, type Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { createAxleSection } from './connectors';
import { createFace, reverseLoop, translateShape, type Shape } from './mesh';
import { revolveProfile, type Profile } from './revolve';
import { createTopStuds, OPEN_STUD } from './studs';

const FOOT_RADIUS_LDU = 8;
const FOOT_HEIGHT_LDU = 4.5;
const INLAY_HEIGHT_LDU = 0.1;
const CONE_TOP_RADIUS_LDU = { narrow: 7, wide: 9 };

/** A round 1 × 1 part stands on a narrower foot, which fits between four studs. */
function createFootProfile(radius: number): Profile {
  return [
    [FOOT_RADIUS_LDU, 0],
    [FOOT_RADIUS_LDU, FOOT_HEIGHT_LDU],
    [radius, FOOT_HEIGHT_LDU],
  ];
}

function centerOnFootprint(shape: Shape, size: Vector): Shape {
  return translateShape(shape, { x: size.x / 2, z: size.z / 2 });
}

/** The axle hole is too narrow to see through from above, so it is a dark inlay. */
function createWideBody(radius: number, height: number): Shape {
  const hole = createAxleSection('y', [0, 0]).map((vertex) => ({
    ...vertex,
    y: height + INLAY_HEIGHT_LDU,
  }));
  return [
    ...revolveProfile('y', [
      [radius, 0],
      [radius, height],
      [0, height],
    ]),
    { ...createFace({ facets: [[reverseLoop(hole)]], shade: Shade.Hole }), isDetail: true },
  ];
}

/** A round brick, plate or tile. */
export function createRoundPart(part: LibraryPart, size: Vector): Shape {
  const radius = size.x / 2;
  if (part.sizeX > 1) {
    return [...centerOnFootprint(createWideBody(radius, size.y), size), ...createTopStuds(part)];
  }
  const isTile = part.topStudCells.length === 0;
  const base: Profile = isTile ? [[radius, 0]] : createFootProfile(radius);
  const body = revolveProfile('y', [...base, [radius, size.y], [0, size.y]]);
  const studs = size.y > PLATE_HEIGHT_LDU ? createTopStuds(part, OPEN_STUD) : createTopStuds(part);
  return [...centerOnFootprint(body, size), ...studs];
}

export function createCone(part: LibraryPart, size: Vector): Shape {
  const radius = size.x / 2;
  const isWide = part.sizeX > 1;
  const base: Profile = isWide
    ? [
        [radius, 0],
        [radius, FOOT_HEIGHT_LDU],
      ]
    : createFootProfile(radius);
  const topRadius = isWide ? CONE_TOP_RADIUS_LDU.wide : CONE_TOP_RADIUS_LDU.narrow;
  const body = revolveProfile('y', [...base, [topRadius, size.y], [0, size.y]]);
  return [...centerOnFootprint(body, size), ...createTopStuds(part, OPEN_STUD)];
}
