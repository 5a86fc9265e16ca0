import {
  createArch,
  createHoledBrick,
  createRoundBrick,
  createRoundPlate,
  createStep,
  createTile,
  type Group,
  type Piece,
  type Position,
  repeatGroup,
  rotateGroup,
  splitSteps,
  type StepSource,
  translateGroup,
} from '../../../authoring';
import { BAY_LENGTH_STUDS, getBayZ, LEFT_EDGE_X } from './layout';

// Offsets from a deck's floor.
export const CAPITAL_OFFSET_PLATES = 6;
export const ARCH_OFFSET_PLATES = 7;

export function stackTwoCourses(group: Group): Piece[] {
  return repeatGroup(group, 2, [0, 3, 0]);
}

function repeatAtBayEnds(group: Group): Piece[] {
  return repeatGroup(group, 2, [0, 0, BAY_LENGTH_STUDS - 1]);
}

/** One bay of an arcade, along z from the origin. */
export const bay = {
  railing: [
    createHoledBrick('1x4', 'white', [0, 0, 1], 'x'),
    createTile('1x4', 'darkBlue', [0, 3, 1]),
  ],
  columns: stackTwoCourses(repeatAtBayEnds(createRoundBrick('1x1', 'white', [0, 0, 0]))),
  capitals: repeatAtBayEnds(createRoundPlate('1x1', 'yellow', [0, CAPITAL_OFFSET_PLATES, 0])),
  arch: createArch('1x6', 'white', [0, ARCH_OFFSET_PLATES, 0]),
};

/** Rotates parts of `bay` to run along x, centered on x = 0. */
export function createEndBay(group: Group, y: number, z: number): Piece[] {
  return translateGroup(rotateGroup(group, 3), [BAY_LENGTH_STUDS / 2, y, z]);
}

interface ArcadeOptions {
  side: 'left' | 'right';
  floorY: number;
  firstBayIndex: number;
  /** One sentence per bay, from stern to bow. */
  bayTexts: readonly string[];
  capitalTexts: readonly string[];
  archTexts: readonly string[];
}

export function createArcadeSteps({
  side,
  floorY,
  firstBayIndex,
  bayTexts,
  capitalTexts,
  archTexts,
}: ArcadeOptions): StepSource[] {
  const x = side === 'left' ? LEFT_EDGE_X : -LEFT_EDGE_X - 1;
  const offsets = bayTexts.map((_, index): Position => [x, floorY, getBayZ(firstBayIndex + index)]);
  const repeatInBays = (group: Group): Piece[] =>
    offsets.flatMap((offset) => translateGroup(group, offset));
  return [
    ...bayTexts.map((text, index) =>
      createStep(text, translateGroup([bay.railing, bay.columns], offsets[index])),
    ),
    ...splitSteps(capitalTexts, repeatInBays(bay.capitals)),
    ...splitSteps(archTexts, repeatInBays(bay.arch)),
  ];
}
