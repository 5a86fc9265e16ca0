import {
  addMirrorX,
  createBrick,
  createInvertedSlope,
  createPlate,
  createSlope,
  type Group,
  repeatGroup,
} from '../authoring';

const base = [createPlate('6x4', 'white', [-3, -2, -1]), createPlate('4x2', 'pink', [-2, -1, 0])];

const rightHalf = [
  repeatGroup(createInvertedSlope('2x2', 'red', [0, 0, 0], 'right'), 5, [1, 3, 0]),
  createBrick('1x2', 'red', [0, 3, 0]),
  createBrick('2x2', 'red', [0, 6, 0]),
  createBrick('3x2', 'red', [0, 9, 0]),
  createBrick('4x2', 'red', [0, 12, 0]),
  createBrick('6x2', 'red', [0, 15, 0]),
  addMirrorX(createSlope('2x2', 'red', [0, 18, 0], 'left'), 3),
  addMirrorX(createSlope('1x2', 'red', [1, 21, 0], 'left'), 3),
  repeatGroup(createPlate('2x2', 'red', [2, 21, 0]), 2, [0, 1, 0]),
];

const lobeCenters = [
  createBrick('2x2', 'pink', [-4, 18, 0]),
  createBrick('2x2', 'red', [2, 18, 0]),
];

export const heart: Group = [base, addMirrorX(rightHalf), lobeCenters];
