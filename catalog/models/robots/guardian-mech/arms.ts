import {
  addMirrorX,
  addMirrorZ,
  brick,
  fillHipRoof,
  grille,
  holedBrick,
  invertedSlope,
  mirrorX,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';
import { ELBOW_Y, HIP_Y, NECK_Y, SHOULDER_Y, SKIRT_Y, WAIST_Y } from './levels';

const FIST_Y = 42;
const BLADE_Y = 53;

// These shapes are the right arm's. The left arm uses their mirror images.
const cuff = [
  slope('2x4', 'blue', [7, SKIRT_Y, -2], 'left'),
  addMirrorZ(invertedSlope('2x2', 'blue', [9, SKIRT_Y, 0], 'right')),
];
const elbow = [
  brick('2x4', 'darkGray', [8, ELBOW_Y, -2]),
  holedBrick('1x4', 'darkGray', [10, ELBOW_Y, -2], 'x'),
];
const elbowGuard = addMirrorZ(slope('1x2', 'blue', [11, ELBOW_Y, 0], 'right'));
const upperArm = [
  addMirrorZ(brick('3x2', 'white', [8, ELBOW_Y + 3, 0])),
  brick('2x4', 'white', [8, ELBOW_Y + 6, -2]),
  brick('1x4', 'white', [10, ELBOW_Y + 6, -2]),
];
const shoulderJoint = plate('4x4', 'darkGray', [7, SHOULDER_Y - 2, -2]);

export const leftArm = stage(
  'Sword arm',
  step('Start the sword arm on the left brace, leaning outward.', mirrorX(cuff)),
  step(
    'Point the forearm forward from it, and press the palm on under its front end.',
    plate('4x8', 'blue', [-12, WAIST_Y - 1, -2]),
    plate('4x6', 'lightGray', [-12, FIST_Y - 1, 4]),
  ),
  step(
    'Wall in the forearm, with a white cuff at the wrist.',
    brick('4x1', 'blue', [-12, WAIST_Y, -2]),
    addMirrorX(brick('1x6', 'blue', [-12, WAIST_Y, -1]), -10),
    brick('4x1', 'white', [-12, WAIST_Y, 5]),
  ),
  step(
    'Close it with two long bricks and a wider cuff.',
    addMirrorX(brick('2x6', 'blue', [-12, WAIST_Y + 3, -2]), -10),
    brick('4x2', 'white', [-12, WAIST_Y + 3, 4]),
  ),
  step(
    'Stack the back of the hand against the cuff.',
    repeatGroup(brick('4x2', 'lightGray', [-12, FIST_Y, 6]), 2, [0, 3, 0]),
  ),
  step(
    'Clench the fist: three light gray fingers, each with a black plate under it.',
    repeatGroup(
      [plate('4x2', 'black', [-12, FIST_Y, 8]), plate('4x2', 'lightGray', [-12, FIST_Y + 1, 8])],
      3,
      [0, 2, 0],
    ),
  ),
  step(
    'Cover the fist, and start the elbow with two slopes at the back left of the forearm.',
    plate('4x4', 'lightGray', [-12, FIST_Y + 6, 6]),
    mirrorX(elbowGuard),
  ),
  step('Put the dark elbow joint beside those slopes.', mirrorX(elbow)),
  step('Stack the white upper arm on the elbow.', mirrorX(upperArm)),
  step(
    'Cap the upper arm. Lock the fist to the cuff with a plate, and lay two vents behind it.',
    mirrorX(shoulderJoint),
    plate('4x6', 'lightGray', [-12, ELBOW_Y, 4]),
    addMirrorX(grille('1x2', 'darkGray', [-11, ELBOW_Y, 2]), -10),
  ),
);

export const rightArm = stage(
  'Free arm',
  step(
    'Hang the open hand under the tip of the right brace, with its thumb at the front.',
    brick('2x4', 'darkGray', [8, HIP_Y - 2, -2]),
    roundBrick('1x1', 'lightGray', [7, HIP_Y - 2, 1]),
  ),
  step(
    'Hang four fingers from its outer edge, with their tips curling inward.',
    repeatGroup(
      [
        roundBrick('1x1', 'lightGray', [9, HIP_Y - 5, -2]),
        slope('2x1', 'lightGray', [8, HIP_Y - 8, -2], 'left'),
      ],
      4,
      [0, 0, 1],
    ),
  ),
  step('On top of the brace, lean the wrist outward.', cuff),
  step(
    'Widen the forearm by one more stud.',
    brick('2x4', 'blue', [8, SKIRT_Y + 3, -2]),
    addMirrorZ(invertedSlope('2x2', 'blue', [10, SKIRT_Y + 3, 0], 'right')),
  ),
  step('Bind it with a white stripe.', addMirrorZ(plate('4x2', 'white', [8, SKIRT_Y + 6, 0]))),
  step('Finish the forearm in blue.', addMirrorZ(brick('4x2', 'blue', [8, ELBOW_Y - 3, 0]))),
  step('Add the elbow, with its holes and slopes facing outward.', elbow, elbowGuard),
  step('Stack the upper arm to match the other one.', upperArm),
);

const shoulderCap = fillHipRoof('6x6', 'orange', [6, NECK_Y, -3], { courseCount: 1 });

export const shoulders = stage(
  'Shoulder armor',
  step('Cap the free arm with a dark plate too.', shoulderJoint),
  step(
    'Lay a wide white plate on each arm, touching the chest.',
    addMirrorX(plate('6x6', 'white', [6, SHOULDER_Y - 1, -3])),
  ),
  step(
    'Wall in each shoulder, with a row of holes on the outside.',
    addMirrorX([
      addMirrorZ(brick('6x1', 'orange', [6, SHOULDER_Y, 2])),
      holedBrick('1x4', 'darkGray', [11, SHOULDER_Y, -2], 'x'),
    ]),
  ),
  step(
    'Lock both shoulders to the chest with three big plates.',
    repeatGroup(plate('8x6', 'white', [-12, NECK_Y - 1, -3]), 3, [8, 0, 0]),
  ),
  step(
    'Slope the back edge of each shoulder.',
    addMirrorX(shoulderCap.filter(({ z }) => z === -3)),
  ),
  step(
    'Bring the slopes around to the front of both.',
    addMirrorX(shoulderCap.filter(({ z }) => z > -3)),
  ),
  step(
    'Close each shoulder, and sweep a white fin up toward its outer edge.',
    addMirrorX([
      plate('4x4', 'orange', [7, NECK_Y + 3, -2]),
      slope('3x2', 'white', [8, NECK_Y + 4, -1], 'left'),
    ]),
  ),
  step(
    'Sharpen the tip of each fin, and tile the armor in front of it.',
    addMirrorX([
      slope('1x2', 'white', [10, NECK_Y + 7, -1], 'left'),
      tile('4x1', 'orange', [7, NECK_Y + 4, 1]),
    ]),
  ),
);

export const sword = stage(
  'Sword',
  step(
    "Stand the sword's handle on the front of the fist, and lay the yellow guard across it, tips turned up.",
    brick('2x1', 'black', [-11, BLADE_Y - 3, 8]),
    plate('6x1', 'yellow', [-13, BLADE_Y, 8]),
    addMirrorX(slope('1x1', 'yellow', [-13, BLADE_Y + 1, 8], 'right'), -10),
  ),
  step(
    'Stack the blade on the middle of the guard.',
    repeatGroup(brick('2x1', 'azure', [-11, BLADE_Y + 1, 8]), 10, [0, 3, 0]),
  ),
  step(
    'Bring the blade to a point.',
    addMirrorX(slope('1x1', 'azure', [-11, BLADE_Y + 31, 8], 'left'), -10),
  ),
);
