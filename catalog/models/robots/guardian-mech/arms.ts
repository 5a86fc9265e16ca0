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
  addMirrorZ(brick('3x2', 'lightGray', [8, ELBOW_Y + 3, 0])),
  brick('2x4', 'lightGray', [8, ELBOW_Y + 6, -2]),
  brick('1x4', 'lightGray', [10, ELBOW_Y + 6, -2]),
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
    'Wall in the forearm, with a cuff across the wrist.',
    brick('4x1', 'blue', [-12, WAIST_Y, -2]),
    addMirrorX(brick('1x6', 'blue', [-12, WAIST_Y, -1]), -10),
    brick('4x1', 'blue', [-12, WAIST_Y, 5]),
  ),
  step(
    'Close it with two long bricks and a wider cuff.',
    addMirrorX(brick('2x6', 'blue', [-12, WAIST_Y + 3, -2]), -10),
    brick('4x2', 'blue', [-12, WAIST_Y + 3, 4]),
  ),
  step(
    'Stack the back of the hand against the cuff.',
    repeatGroup(brick('4x2', 'lightGray', [-12, FIST_Y, 6]), 2, [0, 3, 0]),
  ),
  step(
    'Clench the fist: three light gray fingers, each with a dark plate under it.',
    repeatGroup(
      [plate('4x2', 'darkGray', [-12, FIST_Y, 8]), plate('4x2', 'lightGray', [-12, FIST_Y + 1, 8])],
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
  step('Stack the light gray upper arm on the elbow.', mirrorX(upperArm)),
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
  step('Bind it with two plates.', addMirrorZ(plate('4x2', 'blue', [8, SKIRT_Y + 6, 0]))),
  step('Finish the forearm in blue.', addMirrorZ(brick('4x2', 'blue', [8, ELBOW_Y - 3, 0]))),
  step('Add the elbow, with its holes and slopes facing outward.', elbow, elbowGuard),
  step('Stack the upper arm to match the other one.', upperArm),
  step('Cap this arm with a dark plate too.', shoulderJoint),
);

const shoulderWalls = [
  plate('6x6', 'blue', [6, SHOULDER_Y - 1, -3]),
  addMirrorZ(brick('6x1', 'blue', [6, SHOULDER_Y, 2])),
  holedBrick('1x4', 'blue', [11, SHOULDER_Y, -2], 'x'),
];
const shoulderPlate = plate('8x6', 'blue', [4, NECK_Y - 1, -3]);
const shoulderSlopes = fillHipRoof('6x6', 'blue', [6, NECK_Y, -3], { courseCount: 1 });
const backSlopes = shoulderSlopes.filter(({ z }) => z === -3);
const frontSlopes = shoulderSlopes.filter(({ z }) => z > -3);
const shoulderTiles = addMirrorZ(tile('4x2', 'blue', [7, NECK_Y + 3, 0]));

export const shoulders = stage(
  'Shoulder armor',
  step(
    'Lay a wide plate on the sword arm, touching the chest, and wall it in with the holes on the outside.',
    mirrorX(shoulderWalls),
  ),
  step(
    'Lock that shoulder to the chest with a big plate, and roof the cockpit with another.',
    mirrorX(shoulderPlate),
    plate('8x6', 'blue', [-4, NECK_Y - 1, -3]),
  ),
  step('Build a matching shoulder on the free arm.', shoulderWalls),
  step('Lock it to the chest with a third big plate.', shoulderPlate),
  step('Slope the back edge of each shoulder.', addMirrorX(backSlopes)),
  step('Bring the slopes around to the front of the left shoulder.', mirrorX(frontSlopes)),
  step('Round off the right shoulder the same way.', frontSlopes),
  step('Close the top of each shoulder with smooth armor.', addMirrorX(shoulderTiles)),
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
