import {
  createBrick,
  createCone,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  type Group,
} from '../authoring';

const stack = [
  createBrick('4x2', 'blue', [0, 0, 0]),
  createBrick('2x4', 'red', [-2, 0, 1]),
  createBrick('2x2', 'white', [1, 0, 3]),
  createBrick('2x4', 'yellow', [0, 3, 0]),
  createSlope('2x2', 'azure', [-2, 3, 2], 'front'),
  createBrick('2x2', 'orange', [0, 6, 0]),
];

const loosePieces = [
  createPlate('3x2', 'lime', [0, 0, 6.5]),
  createRoundBrick('1x1', 'pink', [5.5, 0, -0.5]),
  createCone('1x1', 'red', [6, 0, 2.5]),
  createRoundPlate('1x1', 'azure', [5, 0, 5.5]),
];

export const pile: Group = [stack, loosePieces];
