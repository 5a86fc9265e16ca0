import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCornerSlope,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createTile,
  type Group,
  repeatAround,
  repeatGroup,
} from '../authoring';

const pedestal = [
  createPlate('6x6', 'blue', [-3, 0, -3]),
  addMirrorZ(createBrick('4x2', 'white', [-2, 1, 0])),
  repeatAround(createCornerSlope('lightOrange', [0, 4, 0], 'frontRight')),
  createRoundBrick('2x2', 'yellow', [-1, 7, -1]),
  createRoundPlate('2x2', 'lightOrange', [-1, 10, -1]),
];

const cup = [
  addMirrorX(createInvertedSlope('2x2', 'yellow', [0, 11, -1], 'right')),
  addMirrorX(createInvertedSlope('2x2', 'yellow', [1, 14, -1], 'right')),
  createBrick('2x2', 'yellow', [-1, 14, -1]),
  createBrick('6x2', 'yellow', [-3, 17, -1]),
  addMirrorX(createBrick('2x2', 'yellow', [1, 20, -1])),
  createBrick('2x2', 'red', [-1, 20, -1]),
  addMirrorX(createBrick('3x2', 'yellow', [0, 23, -1])),
  createBrick('6x2', 'yellow', [-3, 26, -1]),
  createPlate('8x2', 'lightOrange', [-4, 29, -1]),
];

const handle = [
  createInvertedSlope('3x1', 'lightOrange', [3, 16, 0], 'right'),
  repeatGroup(createRoundBrick('1x1', 'lightOrange', [5, 19, 0]), 2, [0, 3, 0]),
  createTile('3x1', 'lightOrange', [3, 25, 0]),
];

export const trophy: Group = [pedestal, cup, addMirrorX(handle)];
