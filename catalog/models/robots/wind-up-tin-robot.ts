import {
  addMirrorX,
  addMirrorZ,
  createAxle,
  createAxleBrick,
  createBrick,
  createCone,
  createCornerBrick,
  createHoledBrick,
  createInvertedSlope,
  createPin,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  mirrorX,
  type ModelSource,
  repeatGroup,
} from '../../authoring';

const HIP_Y = 9;
const LIGHTS_Y = 12;
const SHOULDER_Y = 15;
const CLAW_Y = 21;
const MOUTH_Y = 23;
const EYE_Y = 26;

const keySocket = createAxleBrick('2x1', 'azure', [-1, LIGHTS_Y, -2], 'z');
const eyeMount = createHoledBrick('4x1', 'red', [-2, EYE_Y, 0], 'z');

const body = createStage(
  'Legs and body',
  createStep(
    'Set out two red boots, two studs apart, with their toes pointing forward.',
    addMirrorX([
      createBrick('2x2', 'red', [1, 0, -2]),
      createSlope('2x3', 'red', [1, 0, 0], 'front'),
    ]),
  ),
  createStep(
    'Stack a round leg on each boot, so that it joins the heel to the toe.',
    addMirrorX(repeatGroup(createRoundBrick('2x2', 'lightGray', [1, 3, -1]), 2, [0, 3, 0])),
  ),
  createStep(
    'Bridge the legs with two long bricks for the belly.',
    addMirrorZ(createBrick('6x2', 'azure', [-3, HIP_Y, -2])),
  ),
  createStep(
    'Wall in the back and sides. The hole at the back is for the wind-up key.',
    keySocket,
    addMirrorX([
      createCornerBrick('azure', [1, LIGHTS_Y, -2], 'backRight'),
      createBrick('1x2', 'azure', [2, LIGHTS_Y, 0]),
    ]),
  ),
  createStep(
    'Start the chest panel with a row of four colored lights.',
    (['red', 'orange', 'yellow', 'lime'] as const).map((color, index) =>
      createRoundBrick('1x1', color, [index - 2, LIGHTS_Y, 1]),
    ),
  ),
  createStep(
    'Cover the back half, and stick a gray arm out on each side just ahead of it.',
    createBrick('6x2', 'azure', [-3, SHOULDER_Y, -2]),
    addMirrorX(createBrick('6x1', 'lightGray', [0, SHOULDER_Y, 0])),
  ),
  createStep(
    'Finish the panel with three white dials above the lights.',
    addMirrorX(createBrick('1x1', 'azure', [2, SHOULDER_Y, 1])),
    createHoledBrick('4x1', 'white', [-2, SHOULDER_Y, 1], 'z'),
  ),
  createStep(
    'Close the chest, and center the neck on it.',
    createPlate('6x4', 'azure', [-3, SHOULDER_Y + 3, -2]),
    createRoundBrick('2x2', 'darkGray', [-1, SHOULDER_Y + 4, -1]),
  ),
);

const head = createStage(
  'Head',
  createStep(
    'Center the chin on the neck, and cover all but its front row.',
    createPlate('4x4', 'lightGray', [-2, MOUTH_Y - 1, -2]),
    addMirrorX(createBrick('2x3', 'lightGray', [0, MOUTH_Y, -2])),
  ),
  createStep(
    'Make a smile on that row: black in the middle first, then black at the corners.',
    createPlate('2x1', 'black', [-1, MOUTH_Y, 1]),
    addMirrorX([
      createPlate('1x1', 'lightGray', [1, MOUTH_Y, 1]),
      createPlate('1x1', 'black', [1, MOUTH_Y + 1, 1]),
    ]),
    createPlate('2x1', 'lightGray', [-1, MOUTH_Y + 1, 1]),
  ),
  createStep(
    'Tile over the smile. Raise the back of the head, with two pins pointing forward from the red brick.',
    createTile('4x1', 'lightGray', [-2, MOUTH_Y + 2, 1]),
    createBrick('4x2', 'lightGray', [-2, EYE_Y, -2]),
    eyeMount,
    [0, 2].map((holeIndex) => createPin('black', eyeMount, 'front', { holeIndex })),
  ),
  createStep(
    'Push a yellow eye onto each pin. The pins show through as pupils.',
    addMirrorX(createHoledBrick('2x1', 'yellow', [0, EYE_Y, 1], 'z')),
  ),
  createStep(
    'Put the lid on the head, and raise the antenna with its red bulb.',
    createPlate('4x4', 'lightGray', [-2, EYE_Y + 3, -2]),
    createCone('2x2', 'lightGray', [-1, EYE_Y + 4, -1]),
    createRoundBrick('1x1', 'red', [-0.5, EYE_Y + 10, -0.5]),
  ),
);

const outerJaw = [
  createInvertedSlope('2x1', 'red', [6, CLAW_Y, 0], 'right'),
  createCone('1x1', 'red', [7, CLAW_Y + 3, 0]),
];
const claw = addMirrorX(outerJaw, 6);

const armsAndKey = createStage(
  'Arms and key',
  createStep(
    'Bend both arms up at the elbow, leaning outward.',
    addMirrorX(createInvertedSlope('2x1', 'lightGray', [5, CLAW_Y - 3, 0], 'right')),
  ),
  createStep(
    'Open a red claw on the arm at the left: two jaws back to back, with a tip on each.',
    mirrorX(claw),
  ),
  createStep('Give the other arm its claw, and the robot is cheering.', claw),
  createStep(
    'Slide the yellow axle into the hole in the back to start the key.',
    createAxle(3, 'yellow', keySocket, 'back'),
  ),
  createStep(
    "Push the key's handle onto the end, with a loop above and a loop below. All wound up!",
    createAxleBrick('2x1', 'yellow', [-1, LIGHTS_Y, -4], 'z'),
    repeatGroup(createHoledBrick('2x1', 'yellow', [-1, LIGHTS_Y - 3, -4], 'z'), 2, [0, 6, 0]),
  ),
);

export const model: ModelSource = {
  title: 'Wind-Up Tin Robot',
  description:
    'A smiling toy robot with red boots, a panel of lights and a bulb on its antenna. ' +
    'It has a big yellow key in its back, and throws both claws up in a cheer.',
  stages: [body, head, armsAndKey],
};
