import {
  addMirrorX,
  addMirrorZ,
  axle,
  brick,
  type Group,
  holedBrick,
  invertedSlope,
  mirrorX,
  type Piece,
  plate,
  slope,
  stage,
  step,
  translateSteps,
} from '../../../authoring';
import { LEFT_EDGE_X, MAIN_DECK_Y } from './layout';

const RIM_X = -4;
const HUB_Y = 9;
const HUB_Z = -21;

// The wheel is defined around the cell z = 0, then translated to HUB_Z.
function addOppositeHalf(group: Group): Piece[] {
  return addMirrorZ(group, 0.5);
}

function repeatOnRims(group: Group): Piece[] {
  return addMirrorX(addOppositeHalf(group));
}

function createPaddlePair(y: number, z: number): Piece[] {
  return addOppositeHalf(plate('8x1', 'red', [RIM_X, y, z]));
}

function createVerticalSpokes(y: number): Piece[] {
  return addMirrorX(brick('1x1', 'white', [RIM_X, y, 0]));
}

const leftBearing = holedBrick('1x1', 'yellow', [LEFT_EDGE_X, HUB_Y, 0], 'x');
const leftAxle = axle(4, 'black', leftBearing, 'right', { protrusionStuds: 2 });
const leftArm = [
  brick('1x4', 'darkBlue', [LEFT_EDGE_X, 1, -2]),
  plate('1x6', 'darkBlue', [LEFT_EDGE_X, MAIN_DECK_Y - 1, -2]),
];
const leftPost = [
  addOppositeHalf(slope('1x2', 'darkBlue', [LEFT_EDGE_X, MAIN_DECK_Y, 1], 'front')),
  brick('1x1', 'darkBlue', [LEFT_EDGE_X, MAIN_DECK_Y, 0]),
  plate('1x3', 'darkBlue', [LEFT_EDGE_X, HUB_Y - 1, -1]),
  leftBearing,
];

const steps = [
  step('Lengthen the left arm at the stern, and lock the joint with a plate.', leftArm),
  step(
    "Stand a post between two slopes on the arm. The yellow brick on top will hold the wheel's axle.",
    leftPost,
  ),
  step(
    'Lay the lowest paddle on the table, in line with the post, and start a rim on each end.',
    plate('8x1', 'red', [RIM_X, HUB_Y - 9, 0]),
    addMirrorX(plate('1x3', 'red', [RIM_X, HUB_Y - 8, -1])),
  ),
  step(
    'Curve both rims upward, with a spoke in the middle of each.',
    repeatOnRims(invertedSlope('1x3', 'red', [RIM_X, HUB_Y - 7, 1], 'front')),
    createVerticalSpokes(HUB_Y - 7),
  ),
  step(
    'Join the rims with two more paddles, and the spokes with a brace.',
    createPaddlePair(HUB_Y - 4, 3),
    plate('8x1', 'white', [RIM_X, HUB_Y - 4, 0]),
  ),
  step(
    'Curve the rims out to their full width, and lengthen the spokes.',
    repeatOnRims(invertedSlope('1x2', 'red', [RIM_X, HUB_Y - 3, 3], 'front')),
    createVerticalSpokes(HUB_Y - 3),
  ),
  step(
    'Put a holed brick on each spoke. On the left, push an axle through the yellow brick and the white one.',
    addMirrorX(holedBrick('1x1', 'white', [RIM_X, HUB_Y, 0], 'x')),
    leftAxle,
  ),
  step(
    'Run spokes forward and back from both holed bricks, ending each with a red piece of rim.',
    repeatOnRims([
      brick('1x3', 'white', [RIM_X, HUB_Y, 1]),
      brick('1x1', 'red', [RIM_X, HUB_Y, 4]),
    ]),
  ),
  step(
    'Lock the spokes together in the middle, then add a paddle at each end with two small plates inside it.',
    addMirrorX(plate('1x3', 'white', [RIM_X, HUB_Y + 3, -1])),
    createPaddlePair(HUB_Y + 3, 4),
    repeatOnRims(plate('1x1', 'red', [RIM_X, HUB_Y + 3, 3])),
  ),
  step(
    'Start curving the rims back inward, with a spoke pointing up in the middle of each.',
    repeatOnRims(slope('1x2', 'red', [RIM_X, HUB_Y + 4, 3], 'front')),
    createVerticalSpokes(HUB_Y + 4),
  ),
  step(
    'Add the upper pair of paddles and a second brace.',
    createPaddlePair(HUB_Y + 7, 3),
    plate('8x1', 'white', [RIM_X, HUB_Y + 7, 0]),
  ),
  step(
    'Bring the rims in to meet the tops of the spokes.',
    repeatOnRims(slope('1x3', 'red', [RIM_X, HUB_Y + 8, 1], 'front')),
    createVerticalSpokes(HUB_Y + 8),
  ),
  step(
    'Close both rims, and bridge them with the last paddle.',
    addMirrorX(plate('1x3', 'red', [RIM_X, HUB_Y + 11, -1])),
    plate('8x1', 'red', [RIM_X, HUB_Y + 12, 0]),
  ),
  step('Lengthen the right arm to match the left.', mirrorX(leftArm)),
  step('Give it the same post, slopes and yellow axle holder.', mirrorX(leftPost)),
  step(
    'Push the second axle through the yellow brick and into the center of the wheel.',
    mirrorX(leftAxle),
  ),
];

export const paddleWheel = stage('Paddle wheel', translateSteps(steps, [0, 0, HUB_Z]));
