import {
  addMirrorX,
  addMirrorZ,
  brick,
  cornerSlope,
  type Group,
  invertedSlope,
  plate,
  repeatAround,
  repeatGroup,
  roundBrick,
  roundPlate,
  tile,
} from '../authoring';

const pedestal = [
  plate('6x6', 'blue', [-3, 0, -3]),
  addMirrorZ(brick('4x2', 'white', [-2, 1, 0])),
  repeatAround(cornerSlope('lightOrange', [0, 4, 0], 'frontRight')),
  roundBrick('2x2', 'yellow', [-1, 7, -1]),
  roundPlate('2x2', 'lightOrange', [-1, 10, -1]),
];

const cup = [
  addMirrorX(invertedSlope('2x2', 'yellow', [0, 11, -1], 'right')),
  addMirrorX(invertedSlope('2x2', 'yellow', [1, 14, -1], 'right')),
  brick('2x2', 'yellow', [-1, 14, -1]),
  brick('6x2', 'yellow', [-3, 17, -1]),
  addMirrorX(brick('2x2', 'yellow', [1, 20, -1])),
  brick('2x2', 'red', [-1, 20, -1]),
  addMirrorX(brick('3x2', 'yellow', [0, 23, -1])),
  brick('6x2', 'yellow', [-3, 26, -1]),
  plate('8x2', 'lightOrange', [-4, 29, -1]),
];

const handle = [
  invertedSlope('3x1', 'lightOrange', [3, 16, 0], 'right'),
  repeatGroup(roundBrick('1x1', 'lightOrange', [5, 19, 0]), 2, [0, 3, 0]),
  tile('3x1', 'lightOrange', [3, 25, 0]),
];

export const trophy: Group = [pedestal, cup, addMirrorX(handle)];
