import {
  addMirrorX,
  addMirrorZ,
  axle,
  axleBrick,
  brick,
  cone,
  cornerBrick,
  holedBrick,
  invertedSlope,
  mirrorX,
  type ModelSource,
  pin,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
  tile,
} from '../../authoring';

const HIP_Y = 9;
const LIGHTS_Y = 12;
const SHOULDER_Y = 15;
const CLAW_Y = 21;
const MOUTH_Y = 23;
const EYE_Y = 26;

const keySocket = axleBrick('2x1', 'azure', [-1, LIGHTS_Y, -2], 'z');
const eyeMount = holedBrick('4x1', 'red', [-2, EYE_Y, 0], 'z');

const body = stage(
  'Legs and body',
  step(
    'Set out two red boots, two studs apart, with their toes pointing forward.',
    addMirrorX([brick('2x2', 'red', [1, 0, -2]), slope('2x3', 'red', [1, 0, 0], 'front')]),
  ),
  step(
    'Stack a round leg on each boot, so that it joins the heel to the toe.',
    addMirrorX(repeatGroup(roundBrick('2x2', 'lightGray', [1, 3, -1]), 2, [0, 3, 0])),
  ),
  step(
    'Bridge the legs with two long bricks for the belly.',
    addMirrorZ(brick('6x2', 'azure', [-3, HIP_Y, -2])),
  ),
  step(
    'Wall in the back and sides. The hole at the back is for the wind-up key.',
    keySocket,
    addMirrorX([
      cornerBrick('azure', [1, LIGHTS_Y, -2], 'backRight'),
      brick('1x2', 'azure', [2, LIGHTS_Y, 0]),
    ]),
  ),
  step(
    'Start the chest panel with a row of four colored lights.',
    (['red', 'orange', 'yellow', 'lime'] as const).map((color, index) =>
      roundBrick('1x1', color, [index - 2, LIGHTS_Y, 1]),
    ),
  ),
  step(
    'Cover the back half, and stick a gray arm out on each side just ahead of it.',
    brick('6x2', 'azure', [-3, SHOULDER_Y, -2]),
    addMirrorX(brick('6x1', 'lightGray', [0, SHOULDER_Y, 0])),
  ),
  step(
    'Finish the panel with three white dials above the lights.',
    addMirrorX(brick('1x1', 'azure', [2, SHOULDER_Y, 1])),
    holedBrick('4x1', 'white', [-2, SHOULDER_Y, 1], 'z'),
  ),
  step(
    'Close the chest, and center the neck on it.',
    plate('6x4', 'azure', [-3, SHOULDER_Y + 3, -2]),
    roundBrick('2x2', 'darkGray', [-1, SHOULDER_Y + 4, -1]),
  ),
);

const head = stage(
  'Head',
  step(
    'Center the chin on the neck, and cover all but its front row.',
    plate('4x4', 'lightGray', [-2, MOUTH_Y - 1, -2]),
    addMirrorX(brick('2x3', 'lightGray', [0, MOUTH_Y, -2])),
  ),
  step(
    'Make a smile on that row: black in the middle first, then black at the corners.',
    plate('2x1', 'black', [-1, MOUTH_Y, 1]),
    addMirrorX([
      plate('1x1', 'lightGray', [1, MOUTH_Y, 1]),
      plate('1x1', 'black', [1, MOUTH_Y + 1, 1]),
    ]),
    plate('2x1', 'lightGray', [-1, MOUTH_Y + 1, 1]),
  ),
  step(
    'Tile over the smile. Raise the back of the head, with two pins pointing forward from the red brick.',
    tile('4x1', 'lightGray', [-2, MOUTH_Y + 2, 1]),
    brick('4x2', 'lightGray', [-2, EYE_Y, -2]),
    eyeMount,
    [0, 2].map((holeIndex) => pin('black', eyeMount, 'front', { holeIndex })),
  ),
  step(
    'Push a yellow eye onto each pin. The pins show through as pupils.',
    addMirrorX(holedBrick('2x1', 'yellow', [0, EYE_Y, 1], 'z')),
  ),
  step(
    'Put the lid on the head, and raise the antenna with its red bulb.',
    plate('4x4', 'lightGray', [-2, EYE_Y + 3, -2]),
    cone('2x2', 'lightGray', [-1, EYE_Y + 4, -1]),
    roundBrick('1x1', 'red', [-0.5, EYE_Y + 10, -0.5]),
  ),
);

const outerJaw = [
  invertedSlope('2x1', 'red', [6, CLAW_Y, 0], 'right'),
  cone('1x1', 'red', [7, CLAW_Y + 3, 0]),
];
const claw = addMirrorX(outerJaw, 6);

const armsAndKey = stage(
  'Arms and key',
  step(
    'Bend both arms up at the elbow, leaning outward.',
    addMirrorX(invertedSlope('2x1', 'lightGray', [5, CLAW_Y - 3, 0], 'right')),
  ),
  step(
    'Open a red claw on the arm at the left: two jaws back to back, with a tip on each.',
    mirrorX(claw),
  ),
  step('Give the other arm its claw, and the robot is cheering.', claw),
  step(
    'Slide the yellow axle into the hole in the back to start the key.',
    axle(3, 'yellow', keySocket, 'back'),
  ),
  step(
    "Push the key's handle onto the end, with a loop above and a loop below. All wound up!",
    axleBrick('2x1', 'yellow', [-1, LIGHTS_Y, -4], 'z'),
    repeatGroup(holedBrick('2x1', 'yellow', [-1, LIGHTS_Y - 3, -4], 'z'), 2, [0, 6, 0]),
  ),
);

export const model: ModelSource = {
  title: 'Wind-Up Tin Robot',
  description:
    'A smiling toy robot with red boots, a panel of lights and a bulb on its antenna. ' +
    'It has a big yellow key in its back, and throws both claws up in a cheer.',
  stages: [body, head, armsAndKey],
};
