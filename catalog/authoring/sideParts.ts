import { PLATE_HEIGHT_LDU, STUD_PITCH_LDU } from '@/services/diagram/space';

import type { Color } from '../data/colorSpecs';
import { HOLDER_PIN_DEPTH_LDU, HOLE_DEPTH_LDU } from '../data/dimensions';
import { getPartSpec } from '../data/partSpecs';
import { getExtent, getSideAxis, rotateFootprint } from './footprint';
import { createPiece } from './parts';
import { flattenGroup } from './transforms';
import type { Axis, Group, Piece, Position, Side } from './types';

const WHEEL_CODES = {
  small: { rim: '4624', tire: '3641' },
  wide: { rim: '6014', tire: '6015' },
};
const AXLE_CODES = { 2: '32062', 3: '4519', 4: '3705', 6: '3706' };
const FRICTION_PIN_CODE = '2780';
const SMOOTH_PIN_CODE = '3673';

/** The gap between a holder's side and its wheel. */
const WHEEL_GAP_STUDS = 0.1;

type WheelSize = keyof typeof WHEEL_CODES;

interface HoleOptions {
  /** Counted from the left, or from the back. Defaults to 0. */
  holeIndex?: number;
}

interface AxleOptions extends HoleOptions {
  /** How far the axle extends past the brick's `side`. Defaults to all but one stud of it. */
  protrusionStuds?: number;
}

function moveToward([x, y, z]: Position, side: Side, distance: number): Position {
  const offset = side === 'right' || side === 'front' ? distance : -distance;
  return getSideAxis(side) === 'x' ? [x + offset, y, z] : [x, y, z + offset];
}

function createCenteredPiece(
  code: string,
  color: Color,
  [x, y, z]: Position,
  turnCount: number,
): Piece {
  const spec = getPartSpec(code);
  const { sizeX, sizeZ } = rotateFootprint(spec, turnCount);
  const corner: Position = [x - sizeX / 2, y - spec.heightPlates / 2, z - sizeZ / 2];
  return createPiece(code, color, corner, turnCount);
}

function getTurnCount(side: Side, unrotatedAxis: Axis): number {
  return getSideAxis(side) === unrotatedAxis ? 0 : 1;
}

/** Every holed brick is symmetric, so its hole offsets are the same from either end. */
export function getHoleCenter(holedBrick: Piece, holeIndex = 0): Position {
  const { name, holeOffsetsLdu } = getPartSpec(holedBrick.code);
  if (!(holeIndex in holeOffsetsLdu)) {
    throw new Error(`holeIndex ${holeIndex} is out of range for ${name}.`);
  }
  const { x, y, z, heightPlates } = getExtent(holedBrick);
  const offset = holeOffsetsLdu[holeIndex] / STUD_PITCH_LDU;
  const centerY = y + heightPlates - HOLE_DEPTH_LDU / PLATE_HEIGHT_LDU;
  return holedBrick.quarterTurnCount % 2 === 0
    ? [x + offset, centerY, z + 0.5]
    : [x + 0.5, centerY, z + offset];
}

function createWheel(size: WheelSize, rimColor: Color, holder: Piece, side: Side): Piece[] {
  const { rim, tire } = WHEEL_CODES[size];
  const { x, y, z, sizeX, sizeZ } = getExtent(holder);
  const pinY = y + 1 - HOLDER_PIN_DEPTH_LDU / PLATE_HEIGHT_LDU;
  const distance = (getPartSpec(holder.code).sizeX + getPartSpec(rim).sizeZ) / 2 + WHEEL_GAP_STUDS;
  const center = moveToward([x + sizeX / 2, pinY, z + sizeZ / 2], side, distance);
  const turnCount = getTurnCount(side, 'z');
  return [
    createCenteredPiece(rim, rimColor, center, turnCount),
    createCenteredPiece(tire, 'black', center, turnCount),
  ];
}

/** A rim and its tire on the pin at `side` of each piece in `holders`. */
export function createWheels(
  size: WheelSize,
  rimColor: Color,
  holders: Group,
  side: Side,
): Piece[] {
  return flattenGroup(holders).flatMap((holder) => createWheel(size, rimColor, holder, side));
}

/** Half in the hole and half out at `side`. Black is the friction pin; other colors are smooth. */
export function createPin(
  color: Color,
  holedBrick: Piece,
  side: Side,
  options: HoleOptions = {},
): Piece {
  const code = color === 'black' ? FRICTION_PIN_CODE : SMOOTH_PIN_CODE;
  const center = moveToward(getHoleCenter(holedBrick, options.holeIndex), side, 0.5);
  return createCenteredPiece(code, color, center, getTurnCount(side, 'x'));
}

export function createAxle(
  length: keyof typeof AXLE_CODES,
  color: Color,
  holedBrick: Piece,
  side: Side,
  { holeIndex, protrusionStuds = length - 1 }: AxleOptions = {},
): Piece {
  const distance = 0.5 + protrusionStuds - length / 2;
  const center = moveToward(getHoleCenter(holedBrick, holeIndex), side, distance);
  return createCenteredPiece(AXLE_CODES[length], color, center, getTurnCount(side, 'x'));
}
