import { normalizeTurnCount } from '@/services/diagram/space';
import type { QuarterTurnCount } from '@/types/geometry';

import type { Color } from '../data/colorSpecs';
import { rotateFootprint, roundCoordinate } from './footprint';
import { FAMILIES, type Family, CORNER_CODES } from './partFamilies';
import {
  type Axis,
  type Corner,
  CORNERS,
  type Piece,
  type Position,
  type Side,
  SIDES,
  type Size,
} from './types';

type SizedFactory = (size: Size, color: Color, position: Position) => Piece;
type FacingFactory = (size: Size, color: Color, position: Position, facing: Side) => Piece;
type AxialFactory = (size: Size, color: Color, position: Position, axis: Axis) => Piece;
type CornerFactory = (color: Color, position: Position, corner: Corner) => Piece;

export function createPiece(
  code: string,
  color: Color,
  position: Position,
  turnCount: number,
): Piece {
  const [x, y, z] = position.map(roundCoordinate);
  return {
    code,
    color,
    x,
    y,
    z,
    quarterTurnCount: normalizeTurnCount(turnCount) as QuarterTurnCount,
  };
}

/** Selects the part of `family` that has the footprint `size` at one of `turnCounts`. */
function createSizedPiece(
  family: Family,
  size: Size,
  color: Color,
  position: Position,
  turnCounts: readonly number[],
): Piece {
  const options = FAMILIES[family].flatMap((spec) =>
    turnCounts.map((turnCount) => {
      const { sizeX, sizeZ } = rotateFootprint(spec, turnCount);
      return { code: spec.code, turnCount, size: `${sizeX}x${sizeZ}` };
    }),
  );
  const match = options.find((option) => option.size === size);
  if (!match) {
    const sizes = [...new Set(options.map((option) => option.size))].join(', ');
    throw new Error(`No ${family} has size ${size} in this orientation. Sizes: ${sizes}.`);
  }
  return createPiece(match.code, color, position, match.turnCount);
}

function createSizedFactory(family: Family): SizedFactory {
  return (size, color, position) => createSizedPiece(family, size, color, position, [0, 1]);
}

function createFacingFactory(family: Family): FacingFactory {
  return (size, color, position, facing) =>
    createSizedPiece(family, size, color, position, [SIDES.indexOf(facing)]);
}

function createAxialFactory(family: Family, unrotatedAxis: Axis): AxialFactory {
  return (size, color, position, axis) =>
    createSizedPiece(family, size, color, position, [axis === unrotatedAxis ? 0 : 1]);
}

function createCornerFactory(code: string, unrotatedCorner: Corner): CornerFactory {
  return (color, position, corner) =>
    createPiece(code, color, position, CORNERS.indexOf(corner) - CORNERS.indexOf(unrotatedCorner));
}

export const brick = createSizedFactory('brick');
export const plate = createSizedFactory('plate');
export const tile = createSizedFactory('tile');
export const grille = createSizedFactory('grille');
export const jumper = createSizedFactory('jumper');
export const roundBrick = createSizedFactory('roundBrick');
export const roundPlate = createSizedFactory('roundPlate');
export const roundTile = createSizedFactory('roundTile');
export const cone = createSizedFactory('cone');
export const arch = createSizedFactory('arch');
export const tallArch = createSizedFactory('tallArch');

/** `facing` is the low side. A run of 1, 2 or 3 studs selects the 30°, 45° or 33° slope. */
export const slope = createFacingFactory('slope');
/** `facing` is the overhanging side. */
export const invertedSlope = createFacingFactory('invertedSlope');
export const windowFrame = createFacingFactory('windowFrame');
export const tallWindowFrame = createFacingFactory('tallWindowFrame');
export const headlightBrick = createFacingFactory('headlightBrick');
export const sideStudBrick = createFacingFactory('sideStudBrick');

/** `axis` is the direction of the ridge line. */
export const ridge = createAxialFactory('ridge', 'x');
/** `axis` is the direction of the holes. */
export const holedBrick = createAxialFactory('holedBrick', 'z');
export const twoHoleBrick = createAxialFactory('twoHoleBrick', 'z');
export const axleBrick = createAxialFactory('axleBrick', 'z');
/** `axis` is the direction of the wheel pins. */
export const wheelHolder = createAxialFactory('wheelHolder', 'x');

/** `corner` is the elbow of the L. */
export const cornerBrick = createCornerFactory(CORNER_CODES.brick, 'frontLeft');
export const cornerPlate = createCornerFactory(CORNER_CODES.plate, 'frontLeft');
/** `corner` is the low corner. */
export const cornerSlope = createCornerFactory(CORNER_CODES.slope, 'frontRight');
