import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const HIP_Y = 9;
const SHOULDER_Y = 15;
const CHIN_Y = 22;
const EYE_Y = 26;
const WRIST_Y = 24;

const body = createStage(
  'Body',
  createStep(
    'Set out two blue feet, two studs apart, with the slopes as toes.',
    addMirrorX([
      createBrick('2x2', 'blue', [1, 0, -2]),
      createSlope('2x2', 'blue', [1, 0, 0], 'front'),
    ]),
  ),
  createStep(
    'Join each heel to its toe with a gray leg, two bricks high.',
    addMirrorX(repeatGroup(createBrick('2x2', 'lightGray', [1, 3, -1]), 2, [0, 3, 0])),
  ),
  createStep(
    'Lay two long blue bricks across the legs for the hips.',
    addMirrorZ(createBrick('6x2', 'blue', [-3, HIP_Y, -2])),
  ),
  createStep(
    'Lay three bricks side by side for the tummy. The red one in the middle is the power button.',
    addMirrorX(createBrick('2x4', 'yellow', [1, HIP_Y + 3, -2])),
    createBrick('2x4', 'red', [-1, HIP_Y + 3, -2]),
  ),
  createStep(
    'Stick a gray shoulder out on each side, the longer on the left, between the back and the chest.',
    createBrick('6x1', 'yellow', [-3, SHOULDER_Y, -2]),
    createBrick('8x2', 'lightGray', [-8, SHOULDER_Y, -1]),
    createBrick('6x2', 'lightGray', [0, SHOULDER_Y, -1]),
    createBrick('6x1', 'yellow', [-3, SHOULDER_Y, 1]),
  ),
  createStep(
    'Lock the shoulders in with a yellow plate, and center the neck on it.',
    createPlate('6x4', 'yellow', [-3, SHOULDER_Y + 3, -2]),
    createBrick('2x2', 'lightGray', [-1, SHOULDER_Y + 4, -1]),
  ),
);

const head = createStage(
  'Head',
  createStep(
    'Center the chin on the neck, and put the back of the head on it, leaving the front row free.',
    createPlate('6x4', 'yellow', [-3, CHIN_Y, -2]),
    createBrick('6x1', 'yellow', [-3, CHIN_Y + 1, -2]),
    createBrick('6x2', 'yellow', [-3, CHIN_Y + 1, -1]),
  ),
  createStep(
    'Start the grin on that row, with a long black plate between two yellow ones.',
    createPlate('4x1', 'black', [-2, CHIN_Y + 1, 1]),
    addMirrorX(createPlate('1x1', 'yellow', [2, CHIN_Y + 1, 1])),
  ),
  createStep(
    'Swap the colors to turn up the corners of the grin, then cover the row.',
    createPlate('4x1', 'yellow', [-2, CHIN_Y + 2, 1]),
    addMirrorX(createPlate('1x1', 'black', [2, CHIN_Y + 2, 1])),
    createPlate('6x1', 'yellow', [-3, CHIN_Y + 3, 1]),
  ),
  createStep(
    'Go once around the head, with two black eyes at the front.',
    createBrick('4x1', 'yellow', [-2, EYE_Y, -2]),
    createBrick('2x1', 'yellow', [-1, EYE_Y, 1]),
    addMirrorX([
      createBrick('1x1', 'black', [1, EYE_Y, 1]),
      createBrick('1x4', 'yellow', [2, EYE_Y, -2]),
    ]),
  ),
  createStep(
    'Close the head, and stand two red-tipped antennas on it.',
    createPlate('6x4', 'yellow', [-3, EYE_Y + 3, -2]),
    addMirrorX([
      createBrick('1x1', 'lightGray', [1, EYE_Y + 4, -1]),
      createPlate('1x1', 'red', [1, EYE_Y + 7, -1]),
    ]),
  ),
);

const arms = createStage(
  'Arms',
  createStep(
    'Hang the resting arm and its blue hand under the shoulder on the right, and slope the top.',
    createBrick('2x2', 'lightGray', [4, SHOULDER_Y - 3, -1]),
    createBrick('2x2', 'blue', [4, SHOULDER_Y - 6, -1]),
    createSlope('2x2', 'yellow', [4, SHOULDER_Y + 3, -1], 'right'),
  ),
  createStep(
    'Raise the other arm from the tip of the long shoulder.',
    repeatGroup(createBrick('2x2', 'lightGray', [-8, SHOULDER_Y + 3, -1]), 2, [0, 3, 0]),
  ),
  createStep(
    'Put the palm on it, sticking out to the left, with the thumb on the side nearest the head.',
    createBrick('4x2', 'blue', [-10, WRIST_Y, -1]),
    createSlope('2x1', 'blue', [-7, WRIST_Y + 3, 0], 'left'),
  ),
  createStep(
    'Add the knuckles beside the thumb, and three fingers on top. Wave back!',
    createBrick('3x1', 'blue', [-10, WRIST_Y + 3, 0]),
    repeatGroup(createBrick('1x1', 'blue', [-10, WRIST_Y + 6, 0]), 3, [1, 0, 0]),
  ),
);

export const model: ModelSource = {
  title: 'Sunny the Waving Robot',
  description:
    'A chunky yellow robot with a wide grin and one big hand up to say hello. ' +
    'It needs only plain bricks, plates and slopes, so it can come out of a mixed tub.',
  stages: [body, head, arms],
};
