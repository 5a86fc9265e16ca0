import { type Color, holedBrick, type Piece, pin, windowFrame } from '../../../authoring';

export const GABLE_Z = 2;

export const atticWindow = windowFrame('2x1', 'white', [-1, 0, GABLE_Z], 'front');

export function createHoist(color: Color, y: number): Piece[] {
  const socket = holedBrick('2x1', color, [-1, y, GABLE_Z], 'z');
  return [socket, pin('black', socket, 'front')];
}
