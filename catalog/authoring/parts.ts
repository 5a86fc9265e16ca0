import { normalizeTurnCount } from '@/services/diagram/space';
import type { QuarterTurnCount } from '@/types/geometry';

import type { Color } from '../data/colorSpecs';
import { rotateFootprint } from './footprint';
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

/** Removes floating-point error and negative zero, so that equal coordinates compare equal. */
function roundCoordinate(value: number): number {
  return Math.round(value * 1000) / 1000 + 0;
}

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

export const createBrick = createSizedFactory('brick');
export const createPlate = createSizedFactory('plate');
export const createTile = createSizedFactory('tile');
export const createGrille = createSizedFactory('grille');
export const createJumper = createSizedFactory('jumper');
export const createRoundBrick = createSizedFactory('roundBrick');
export const createRoundPlate = createSizedFactory('roundPlate');
export const createRoundTile = createSizedFactory('roundTile');
export const createCone = createSizedFactory('cone');
export const createArch = createSizedFactory('arch');
export const createTallArch = createSizedFactory('tallArch');

/** `facing` is the low side. A run of 1, 2 or 3 studs selects the 30°, 45° or 33° slope. */
export const createSlope = createFacingFactory('slope');
/** `facing` is the overhanging side. */
export const createInvertedSlope = createFacingFactory('invertedSlope');
export const createWindowFrame = createFacingFactory('windowFrame');
export const createTallWindowFrame = createFacingFactory('tallWindowFrame');
export const createHeadlightBrick = createFacingFactory('headlightBrick');
export const createSideStudBrick = createFacingFactory('sideStudBrick');

/** `axis` is the direction of the ridge line. */
export const createRidge = createAxialFactory('ridge', 'x');
/** `axis` is the direction of the holes. */
export const createHoledBrick = createAxialFactory('holedBrick', 'z');
export const createTwoHoleBrick = createAxialFactory('twoHoleBrick', 'z');
export const createAxleBrick = createAxialFactory('axleBrick', 'z');
/** `axis` is the direction of the wheel pins. */
export const createWheelHolder = createAxialFactory('wheelHolder', 'x');

/** `corner` is the elbow of the L. */
export const createCornerBrick = createCornerFactory(CORNER_CODES.brick, 'frontLeft');
export const createCornerPlate = createCornerFactory(CORNER_CODES.plate, 'frontLeft');
/** `corner` is the low corner. */
export const createCornerSlope = createCornerFactory(CORNER_CODES.slope, 'frontRight');
