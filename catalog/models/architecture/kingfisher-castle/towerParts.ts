import {
  addMirrorX,
  createBrick,
  createCone,
  createCornerBrick,
  createCornerSlope,
  createInvertedSlope,
  createPlate,
  createWindowFrame,
  fillHipRoof,
  mirrorZ,
  repeatAround,
  repeatGroup,
  splitBackRow,
} from '../../../authoring';
import { createFlag } from './ornaments';

// Every shape here is relative to the center of the top of a 4 × 4 shaft.

/** Widens the shaft to take a 6 × 6 floor at y = 3. */
export const shaftCorbels = repeatAround([
  createInvertedSlope('2x2', 'lightGray', [-1, 0, 1], 'front'),
  createBrick('1x1', 'lightGray', [1, 0, 1]),
]);

const roomCorner = repeatGroup(createCornerBrick('white', [-3, 4, -3], 'backLeft'), 2, [0, 3, 0]);
const roomWindows = repeatAround(createWindowFrame('2x1', 'brown', [-1, 4, 2], 'front'));
const roof = splitBackRow(fillHipRoof('6x6', 'blue', [-3, 11, -3], { courseCount: 1 }));
const backPeak = addMirrorX(createCornerSlope('blue', [-2, 14, -2], 'backLeft'));

/** An overhanging white room under a blue spire, in build order. */
export const spire = {
  corbels: shaftCorbels,
  floorAndWindows: [createPlate('6x6', 'brown', [-3, 3, -3]), roomWindows],
  backCorners: addMirrorX(roomCorner),
  frontCorners: mirrorZ(addMirrorX(roomCorner)),
  ceiling: createPlate('6x6', 'brown', [-3, 10, -3]),
  backEaves: roof.backRow,
  frontEaves: roof.rest,
  backPeak,
  frontPeak: [mirrorZ(backPeak), createCone('2x2', 'blue', [-1, 17, -1])],
  flag: createFlag([-0.5, 23, -0.5]),
};
