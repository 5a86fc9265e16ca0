import {
  addMirrorZ,
  createCone,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createTile,
  type Piece,
  type Position,
  repeatGroup,
  translateGroup,
} from '../../../authoring';

export function createGuard([x, y, z]: Position): Piece[] {
  return [
    createCone('1x1', 'red', [x, y, z]),
    createRoundPlate('1x1', 'tan', [x, y + 3, z]),
    createRoundTile('1x1', 'white', [x, y + 4, z]),
  ];
}

/** A pole with a tapered pennant that points right. */
export function createFlag(position: Position): Piece[] {
  return translateGroup(
    [
      repeatGroup(createRoundBrick('1x1', 'white', [0, 0, 0]), 2, [0, 3, 0]),
      createPlate('4x1', 'orange', [0, 6, 0]),
      createPlate('3x1', 'yellow', [0, 7, 0]),
      createTile('2x1', 'orange', [0, 8, 0]),
    ],
    position,
  );
}

export function createRoseBush(position: Position): Piece[] {
  return translateGroup(
    addMirrorZ(
      [createSlope('1x2', 'lime', [0, 0, 0], 'back'), createRoundPlate('1x1', 'red', [0, 3, 1])],
      2,
    ),
    position,
  );
}
