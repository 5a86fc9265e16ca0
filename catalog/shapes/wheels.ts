import { Shade } from '@/services/diagram/shade';
import type { Vector } from '@/services/diagram/space';
import type { LibraryPart } from '@/types/partLibrary';

import { HOLDER_PIN_DEPTH_LDU, HOLDER_PIN_LENGTH_LDU } from '../data/dimensions';
import { createBox } from './extrude';
import {
  centerInBox,
  createFace,
  listEdges,
  translateShape,
  type Shape,
  type Surface,
} from './mesh';
import { mirrorProfile, revolveProfile, revolveSegment, type Profile } from './revolve';
import { createTopStuds } from './studs';

const PIN_RADIUS_LDU = 3;
const RIM_THICKNESS_LDU = 2.5;
const DISH_DEPTH_LDU = 2;
const FLANGE_WIDTH_LDU = 3.5;
const GROOVE_DEPTH_LDU = 2;
/** The radius of the wheel that each tire fits. */
const INNER_RADIUS_LDU_BY_TIRE_CODE: Readonly<Record<string, number>> = { 3641: 10, 6015: 13 };

export function createWheelHolder(part: LibraryPart, size: Vector): Shape {
  const side = size.x / 2;
  const pin: Profile = [
    [PIN_RADIUS_LDU, side],
    [PIN_RADIUS_LDU, side + HOLDER_PIN_LENGTH_LDU],
    [0, side + HOLDER_PIN_LENGTH_LDU],
  ];
  const center = { x: side, y: size.y - HOLDER_PIN_DEPTH_LDU, z: size.z / 2 };
  return [
    ...translateShape(revolveProfile('x', mirrorProfile(pin)), center),
    ...createBox(size),
    ...translateShape(revolveProfile('x', pin), center),
    ...createTopStuds(part),
  ];
}

export function createWheel(_part: LibraryPart, size: Vector): Shape {
  const radius = size.x / 2;
  const side = size.z / 2;
  const dishRadius = radius - RIM_THICKNESS_LDU;
  const dish: Profile = [
    [dishRadius, side],
    [dishRadius, side - DISH_DEPTH_LDU],
    [PIN_RADIUS_LDU, side - DISH_DEPTH_LDU],
  ];
  const flangeStart = side - FLANGE_WIDTH_LDU;
  const rim: Profile = [
    [radius - GROOVE_DEPTH_LDU, flangeStart],
    [radius, flangeStart],
    [radius, side],
    [dishRadius, side],
  ];
  const inside = revolveProfile('z', [...dish, ...mirrorProfile(dish)]);
  const outside = revolveProfile('z', [...mirrorProfile(rim), ...rim]);
  return centerInBox([...inside, ...outside], size);
}

/** Blocks of two facets each. `phase` is 0 or 1, and offsets one row against the other. */
function createTreadRow({ facets }: Surface, phase: number): Surface[] {
  return listEdges(facets)
    .filter((_, index) => index % 2 === phase)
    .map((blockFacets) => ({ facets: blockFacets, shade: Shade.Dark }));
}

export function createTire(part: LibraryPart, size: Vector): Shape {
  const radius = size.x / 2;
  const side = size.z / 2;
  const innerRadius = INNER_RADIUS_LDU_BY_TIRE_CODE[part.code];
  const bore = createFace(revolveSegment('z', [innerRadius, side], [innerRadius, -side]));
  const backWall = createFace(revolveSegment('z', [innerRadius, -side], [radius, -side]));
  const frontWall = createFace(revolveSegment('z', [radius, side], [innerRadius, side]));
  const tread = createFace(
    ...createTreadRow(revolveSegment('z', [radius, -side], [radius, 0]), 0),
    ...createTreadRow(revolveSegment('z', [radius, 0], [radius, side]), 1),
  );
  return centerInBox([backWall, bore, tread, frontWall], size);
}
