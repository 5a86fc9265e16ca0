import {
  type Color,
  cone,
  type Group,
  type Piece,
  plate,
  type Position,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  splitSteps,
  type StepSource,
  tile,
  translateGroup,
} from '../../../authoring';

export const GROUND_Y = 2;
export const COURSE_HEIGHT_PLATES = 3;

export function createGuard([x, y, z]: Position): Piece[] {
  return [
    cone('1x1', 'red', [x, y, z]),
    roundPlate('1x1', 'tan', [x, y + 3, z]),
    roundTile('1x1', 'white', [x, y + 4, z]),
  ];
}

export function paintStone({ courseIndex }: { courseIndex: number }): Color {
  return courseIndex === 0 ? 'darkGray' : 'lightGray';
}

/** `levelNames` has one noun phrase for each level of `groups`, from the bottom up. */
export function splitNamedLevels(
  levelNames: readonly string[],
  ...groups: readonly Group[]
): StepSource[] {
  return splitSteps(
    ({ verb, levelIndex, location }) =>
      verb === 'Build'
        ? `Add ${levelNames[levelIndex]}.`
        : `${verb} ${levelNames[levelIndex]} ${location}.`,
    groups,
  );
}

/** A pole with a tapered pennant that points right. */
export function createFlag(position: Position): Piece[] {
  return translateGroup(
    [
      repeatGroup(roundBrick('1x1', 'white', [0, 0, 0]), 2, [0, 3, 0]),
      plate('4x1', 'orange', [0, 6, 0]),
      plate('3x1', 'yellow', [0, 7, 0]),
      tile('2x1', 'orange', [0, 8, 0]),
    ],
    position,
  );
}

export function createTurret(brickCount: number, [x, y, z]: Position): Piece[] {
  return [
    ...repeatGroup(roundBrick('2x2', 'white', [x, y, z]), brickCount, [0, COURSE_HEIGHT_PLATES, 0]),
    cone('2x2', 'blue', [x, y + brickCount * COURSE_HEIGHT_PLATES, z]),
  ];
}
