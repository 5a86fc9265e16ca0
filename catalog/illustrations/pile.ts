import { brick, cone, type Group, plate, roundBrick, roundPlate, slope } from '../authoring';

const stack = [
  brick('4x2', 'blue', [0, 0, 0]),
  brick('2x4', 'red', [-2, 0, 1]),
  brick('2x2', 'white', [1, 0, 3]),
  brick('2x4', 'yellow', [0, 3, 0]),
  slope('2x2', 'azure', [-2, 3, 2], 'front'),
  brick('2x2', 'orange', [0, 6, 0]),
];

const loosePieces = [
  plate('3x2', 'lime', [0, 0, 6.5]),
  roundBrick('1x1', 'pink', [5.5, 0, -0.5]),
  cone('1x1', 'red', [6, 0, 2.5]),
  roundPlate('1x1', 'azure', [5, 0, 5.5]),
];

export const pile: Group = [stack, loosePieces];
