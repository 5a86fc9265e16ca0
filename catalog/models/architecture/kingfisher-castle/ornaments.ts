import {
  addMirrorZ,
  cone,
  type Piece,
  plate,
  type Position,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  tile,
  translateGroup,
} from '../../../authoring';

export function createGuard([x, y, z]: Position): Piece[] {
  return [
    cone('1x1', 'red', [x, y, z]),
    roundPlate('1x1', 'tan', [x, y + 3, z]),
    roundTile('1x1', 'white', [x, y + 4, z]),
  ];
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

export function createRoseBush(position: Position): Piece[] {
  return translateGroup(
    addMirrorZ([slope('1x2', 'lime', [0, 0, 0], 'back'), roundPlate('1x1', 'red', [0, 3, 1])], 2),
    position,
  );
}
