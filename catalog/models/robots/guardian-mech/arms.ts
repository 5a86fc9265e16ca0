import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  mirrorX,
  repeatGroup,
} from '../../../authoring';
import { ELBOW_Y, HIP_Y, SHOULDER_Y, SKIRT_Y, WAIST_Y } from './levels';

const FIST_Y = 42;
const BLADE_Y = 53;

// These shapes are the right arm's. The left arm uses their mirror images.
const cuff = [
  createSlope('2x4', 'blue', [7, SKIRT_Y, -2], 'left'),
  addMirrorZ(createInvertedSlope('2x2', 'blue', [9, SKIRT_Y, 0], 'right')),
];
const elbow = [
  createBrick('2x4', 'darkGray', [8, ELBOW_Y, -2]),
  createHoledBrick('1x4', 'darkGray', [10, ELBOW_Y, -2], 'x'),
];
const elbowGuard = addMirrorZ(createSlope('1x2', 'blue', [11, ELBOW_Y, 0], 'right'));
const upperArm = [
  addMirrorZ(createBrick('3x2', 'lightGray', [8, ELBOW_Y + 3, 0])),
  createBrick('2x4', 'lightGray', [8, ELBOW_Y + 6, -2]),
  createBrick('1x4', 'lightGray', [10, ELBOW_Y + 6, -2]),
];
const shoulderJoint = createPlate('4x4', 'darkGray', [7, SHOULDER_Y - 2, -2]);

export const leftArm = createStage(
  'Sword arm',
  createStep('Start the sword arm on the left brace, leaning outward.', mirrorX(cuff)),
  createStep(
    'Point the forearm forward from it, and press the palm on under its front end.',
    createPlate('4x8', 'blue', [-12, WAIST_Y - 1, -2]),
    createPlate('4x6', 'lightGray', [-12, FIST_Y - 1, 4]),
  ),
  createStep(
    'Wall in the forearm, with a cuff across the wrist.',
    createBrick('4x1', 'blue', [-12, WAIST_Y, -2]),
    addMirrorX(createBrick('1x6', 'blue', [-12, WAIST_Y, -1]), -10),
    createBrick('4x1', 'blue', [-12, WAIST_Y, 5]),
  ),
  createStep(
    'Close it with two long bricks and a wider cuff.',
    addMirrorX(createBrick('2x6', 'blue', [-12, WAIST_Y + 3, -2]), -10),
    createBrick('4x2', 'blue', [-12, WAIST_Y + 3, 4]),
  ),
  createStep(
    'Stack the back of the hand against the cuff.',
    repeatGroup(createBrick('4x2', 'lightGray', [-12, FIST_Y, 6]), 2, [0, 3, 0]),
  ),
  createStep(
    'Clench the fist: three light gray fingers, each with a dark plate under it.',
    repeatGroup(
      [
        createPlate('4x2', 'darkGray', [-12, FIST_Y, 8]),
        createPlate('4x2', 'lightGray', [-12, FIST_Y + 1, 8]),
      ],
      3,
      [0, 2, 0],
    ),
  ),
  createStep(
    'Cover the fist, and start the elbow with two slopes at the back left of the forearm.',
    createPlate('4x4', 'lightGray', [-12, FIST_Y + 6, 6]),
    mirrorX(elbowGuard),
  ),
  createStep('Put the dark elbow joint beside those slopes.', mirrorX(elbow)),
  createStep('Stack the light gray upper arm on the elbow.', mirrorX(upperArm)),
  createStep(
    'Cap the upper arm. Lock the fist to the cuff with a plate, and lay two vents behind it.',
    mirrorX(shoulderJoint),
    createPlate('4x6', 'lightGray', [-12, ELBOW_Y, 4]),
    addMirrorX(createGrille('1x2', 'darkGray', [-11, ELBOW_Y, 2]), -10),
  ),
);

export const rightArm = createStage(
  'Free arm',
  createStep(
    'Hang the open hand under the tip of the right brace, with its thumb at the front.',
    createBrick('2x4', 'darkGray', [8, HIP_Y - 2, -2]),
    createRoundBrick('1x1', 'lightGray', [7, HIP_Y - 2, 1]),
  ),
  createStep(
    'Hang four fingers from its outer edge, with their tips curling inward.',
    repeatGroup(
      [
        createRoundBrick('1x1', 'lightGray', [9, HIP_Y - 5, -2]),
        createSlope('2x1', 'lightGray', [8, HIP_Y - 8, -2], 'left'),
      ],
      4,
      [0, 0, 1],
    ),
  ),
  createStep('On top of the brace, lean the wrist outward.', cuff),
  createStep(
    'Widen the forearm by one more stud.',
    createBrick('2x4', 'blue', [8, SKIRT_Y + 3, -2]),
    addMirrorZ(createInvertedSlope('2x2', 'blue', [10, SKIRT_Y + 3, 0], 'right')),
  ),
  createStep(
    'Bind it with two plates.',
    addMirrorZ(createPlate('4x2', 'blue', [8, SKIRT_Y + 6, 0])),
  ),
  createStep(
    'Finish the forearm in blue.',
    addMirrorZ(createBrick('4x2', 'blue', [8, ELBOW_Y - 3, 0])),
  ),
  createStep('Add the elbow, with its holes and slopes facing outward.', elbow, elbowGuard),
  createStep('Stack the upper arm to match the other one.', upperArm),
  createStep('Cap this arm with a dark plate too.', shoulderJoint),
);

export const sword = createStage(
  'Sword',
  createStep(
    "Stand the sword's handle on the front of the fist, and lay the yellow guard across it, tips turned up.",
    createBrick('2x1', 'black', [-11, BLADE_Y - 3, 8]),
    createPlate('6x1', 'yellow', [-13, BLADE_Y, 8]),
    addMirrorX(createSlope('1x1', 'yellow', [-13, BLADE_Y + 1, 8], 'right'), -10),
  ),
  createStep(
    'Stack the blade on the middle of the guard.',
    repeatGroup(createBrick('2x1', 'azure', [-11, BLADE_Y + 1, 8]), 10, [0, 3, 0]),
  ),
  createStep(
    'Bring the blade to a point.',
    addMirrorX(createSlope('1x1', 'azure', [-11, BLADE_Y + 31, 8], 'left'), -10),
  ),
);
