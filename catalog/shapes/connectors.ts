import type { Axis, Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { createSection, extrudeSection, type SectionPoint } from './extrude';
import { centerInBox, createFace, type Loop, type Shape } from './mesh';
import { mirrorProfile, revolveProfile, revolveSegment, type Profile } from './revolve';

export const SHAFT_RADIUS_LDU = 6;
export const COLLAR_RADIUS_LDU = 8;
/** The length of a pin's collar on each side of its middle, and the depth of a hole's recess. */
export const COLLAR_DEPTH_LDU = 2;
const PIN_BORE_RADIUS_LDU = 4;
const PIN_TIP_RADIUS_LDU = 6.8;
const AXLE_RIB_HALF_WIDTH_LDU = 2;
/** Keeps the corners of a rib inside a round hole. */
const AXLE_RIB_LENGTH_LDU = 5.6;

/** The cross of an axle or an axle hole. */
export function createAxleSection(axis: Axis, center: SectionPoint): Loop {
  const tip = AXLE_RIB_LENGTH_LDU;
  const rib = AXLE_RIB_HALF_WIDTH_LDU;
  const half: SectionPoint[] = [
    [tip, -rib],
    [tip, rib],
    [rib, rib],
    [rib, tip],
    [-rib, tip],
    [-rib, rib],
  ];
  const points = [1, -1].flatMap((sign) =>
    half.map(([x, y]): SectionPoint => [center[0] + sign * x, center[1] + sign * y]),
  );
  return createSection(axis, points);
}

export function createAxle(_part: LibraryPart, size: Vector): Shape {
  return extrudeSection(createAxleSection('x', [size.z / 2, size.y / 2]), 'x', size.x);
}

export function createPin(_part: LibraryPart, size: Vector): Shape {
  const end = size.x / 2;
  const half: Profile = [
    [COLLAR_RADIUS_LDU, COLLAR_DEPTH_LDU],
    [SHAFT_RADIUS_LDU, COLLAR_DEPTH_LDU],
    [SHAFT_RADIUS_LDU, end - COLLAR_DEPTH_LDU],
    [PIN_TIP_RADIUS_LDU, end - COLLAR_DEPTH_LDU],
    [PIN_TIP_RADIUS_LDU, end],
    [PIN_BORE_RADIUS_LDU, end],
  ];
  const bore = createFace(
    revolveSegment('x', [PIN_BORE_RADIUS_LDU, end], [PIN_BORE_RADIUS_LDU, -end]),
  );
  return centerInBox([bore, ...revolveProfile('x', [...mirrorProfile(half), ...half])], size);
}
