import {
  type Color,
  createHoledBrick,
  createPin,
  createWindowFrame,
  type Piece,
} from '../../../authoring';

export const GABLE_Z = 2;

export const atticWindow = createWindowFrame('2x1', 'white', [-1, 0, GABLE_Z], 'front');

export function createHoist(color: Color, y: number): Piece[] {
  const socket = createHoledBrick('2x1', color, [-1, y, GABLE_Z], 'z');
  return [socket, createPin('black', socket, 'front')];
}
