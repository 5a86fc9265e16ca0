import {
  BRICK_HEIGHT_PLATES,
  type Color,
  createCone,
  createRoundBrick,
  type Piece,
  type Position,
  repeatGroup,
} from '../../../authoring';

export const GROUND_Y = 2;

export function getStoneColor({ courseIndex }: { courseIndex: number }): Color {
  return courseIndex === 0 ? 'darkGray' : 'lightGray';
}

export function createTurret(brickCount: number, [x, y, z]: Position): Piece[] {
  return [
    ...repeatGroup(createRoundBrick('2x2', 'white', [x, y, z]), brickCount, [
      0,
      BRICK_HEIGHT_PLATES,
      0,
    ]),
    createCone('2x2', 'blue', [x, y + brickCount * BRICK_HEIGHT_PLATES, z]),
  ];
}
