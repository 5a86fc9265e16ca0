import {
  addMirrorX,
  brick,
  type Group,
  invertedSlope,
  plate,
  repeatGroup,
  slope,
} from '../authoring';

const base = [plate('6x4', 'white', [-3, -2, -1]), plate('4x2', 'pink', [-2, -1, 0])];

const rightHalf = [
  repeatGroup(invertedSlope('2x2', 'red', [0, 0, 0], 'right'), 5, [1, 3, 0]),
  brick('1x2', 'red', [0, 3, 0]),
  brick('2x2', 'red', [0, 6, 0]),
  brick('3x2', 'red', [0, 9, 0]),
  brick('4x2', 'red', [0, 12, 0]),
  brick('6x2', 'red', [0, 15, 0]),
  addMirrorX(slope('2x2', 'red', [0, 18, 0], 'left'), 3),
  addMirrorX(slope('1x2', 'red', [1, 21, 0], 'left'), 3),
  repeatGroup(plate('2x2', 'red', [2, 21, 0]), 2, [0, 1, 0]),
];

const lobeCenters = [brick('2x2', 'pink', [-4, 18, 0]), brick('2x2', 'red', [2, 18, 0])];

export const heart: Group = [base, addMirrorX(rightHalf), lobeCenters];
