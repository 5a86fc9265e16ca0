import {
  addMirrorX,
  addMirrorZ,
  createAxle,
  createBrick,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createSlope,
  createStage,
  createStep,
  type Group,
  mirrorX,
  type Piece,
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
  return addOppositeHalf(createPlate('8x1', 'red', [RIM_X, y, z]));
}

function createVerticalSpokes(y: number): Piece[] {
  return addMirrorX(createBrick('1x1', 'white', [RIM_X, y, 0]));
}

const leftBearing = createHoledBrick('1x1', 'yellow', [LEFT_EDGE_X, HUB_Y, 0], 'x');
const leftAxle = createAxle(4, 'black', leftBearing, 'right', { protrusionStuds: 2 });
const leftArm = [
  createBrick('1x4', 'darkBlue', [LEFT_EDGE_X, 1, -2]),
  createPlate('1x6', 'darkBlue', [LEFT_EDGE_X, MAIN_DECK_Y - 1, -2]),
];
const leftPost = [
  addOppositeHalf(createSlope('1x2', 'darkBlue', [LEFT_EDGE_X, MAIN_DECK_Y, 1], 'front')),
  createBrick('1x1', 'darkBlue', [LEFT_EDGE_X, MAIN_DECK_Y, 0]),
  createPlate('1x3', 'darkBlue', [LEFT_EDGE_X, HUB_Y - 1, -1]),
  leftBearing,
];

const steps = [
  createStep('Lengthen the left arm at the stern, and lock the joint with a plate.', leftArm),
  createStep(
    "Stand a post between two slopes on the arm. The yellow brick on top will hold the wheel's axle.",
    leftPost,
  ),
  createStep(
    'Lay the lowest paddle on the table, in line with the post, and start a rim on each end.',
    createPlate('8x1', 'red', [RIM_X, HUB_Y - 9, 0]),
    addMirrorX(createPlate('1x3', 'red', [RIM_X, HUB_Y - 8, -1])),
  ),
  createStep(
    'Curve both rims upward, with a spoke in the middle of each.',
    repeatOnRims(createInvertedSlope('1x3', 'red', [RIM_X, HUB_Y - 7, 1], 'front')),
    createVerticalSpokes(HUB_Y - 7),
  ),
  createStep(
    'Join the rims with two more paddles, and the spokes with a brace.',
    createPaddlePair(HUB_Y - 4, 3),
    createPlate('8x1', 'white', [RIM_X, HUB_Y - 4, 0]),
  ),
  createStep(
    'Curve the rims out to their full width, and lengthen the spokes.',
    repeatOnRims(createInvertedSlope('1x2', 'red', [RIM_X, HUB_Y - 3, 3], 'front')),
    createVerticalSpokes(HUB_Y - 3),
  ),
  createStep(
    'Put a holed brick on each spoke. On the left, push an axle through the yellow brick and the white one.',
    addMirrorX(createHoledBrick('1x1', 'white', [RIM_X, HUB_Y, 0], 'x')),
    leftAxle,
  ),
  createStep(
    'Run spokes forward and back from both holed bricks, ending each with a red piece of rim.',
    repeatOnRims([
      createBrick('1x3', 'white', [RIM_X, HUB_Y, 1]),
      createBrick('1x1', 'red', [RIM_X, HUB_Y, 4]),
    ]),
  ),
  createStep(
    'Lock the spokes together in the middle, then add a paddle at each end with two small plates inside it.',
    addMirrorX(createPlate('1x3', 'white', [RIM_X, HUB_Y + 3, -1])),
    createPaddlePair(HUB_Y + 3, 4),
    repeatOnRims(createPlate('1x1', 'red', [RIM_X, HUB_Y + 3, 3])),
  ),
  createStep(
    'Start curving the rims back inward, with a spoke pointing up in the middle of each.',
    repeatOnRims(createSlope('1x2', 'red', [RIM_X, HUB_Y + 4, 3], 'front')),
    createVerticalSpokes(HUB_Y + 4),
  ),
  createStep(
    'Add the upper pair of paddles and a second brace.',
    createPaddlePair(HUB_Y + 7, 3),
    createPlate('8x1', 'white', [RIM_X, HUB_Y + 7, 0]),
  ),
  createStep(
    'Bring the rims in to meet the tops of the spokes.',
    repeatOnRims(createSlope('1x3', 'red', [RIM_X, HUB_Y + 8, 1], 'front')),
    createVerticalSpokes(HUB_Y + 8),
  ),
  createStep(
    'Close both rims, and bridge them with the last paddle.',
    addMirrorX(createPlate('1x3', 'red', [RIM_X, HUB_Y + 11, -1])),
    createPlate('8x1', 'red', [RIM_X, HUB_Y + 12, 0]),
  ),
  createStep('Lengthen the right arm to match the left.', mirrorX(leftArm)),
  createStep('Give it the same post, slopes and yellow axle holder.', mirrorX(leftPost)),
  createStep(
    'Push the second axle through the yellow brick and into the center of the wheel.',
    mirrorX(leftAxle),
  ),
];

export const paddleWheel = createStage('Paddle wheel', translateSteps(steps, [0, 0, HUB_Z]));
