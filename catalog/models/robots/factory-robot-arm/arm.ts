import {
  addMirrorX,
  addMirrorZ,
  brick,
  fillSlopeRow,
  holedBrick,
  invertedSlope,
  jumper,
  mirrorZ,
  type Piece,
  pin,
  plate,
  repeatGroup,
  roundBrick,
  selectLevels,
  slope,
  stage,
  step,
  tile,
} from '../../../authoring';

const SHOULDER_Y = 9;
const UPPER_ARM_Y = 14;
const ELBOW_Y = 32;
const FOREARM_Y = 37;
const PALM_Y = 30;

/** Two pins, so that the joint cannot rotate under the arm's weight. */
function createJointPins(frontBrick: Piece): Piece[] {
  return [0, 2].map((holeIndex) => pin('black', frontBrick, 'front', { holeIndex }));
}

const shoulderBrick = holedBrick('4x1', 'darkGray', [-6, SHOULDER_Y, 0], 'z');
const elbowBrick = holedBrick('4x1', 'darkGray', [-11, ELBOW_Y, 0], 'z');
const wristBrick = holedBrick('2x1', 'orange', [3, FOREARM_Y, 0], 'z');
const shoulderBeam = holedBrick('4x1', 'lightGray', [-6, SHOULDER_Y, 1], 'z');
const elbowBeam = holedBrick('6x1', 'lightGray', [-11, ELBOW_Y, 1], 'z');
const wristPin = pin('black', wristBrick, 'front');
const wristBeam = holedBrick('2x1', 'lightGray', [3, FOREARM_Y, 1], 'z');
const leaningCourses = repeatGroup(
  [
    invertedSlope('2x2', 'orange', [-6, UPPER_ARM_Y, -1], 'left'),
    slope('2x2', 'orange', [-4, UPPER_ARM_Y, -1], 'right'),
  ],
  5,
  [-1, 3, 0],
);

export const upperArm = stage(
  'Upper arm',
  step(
    'Cover the stand, and lay the base of the shoulder across its middle.',
    plate('4x4', 'orange', [-6, 5, -2]),
    brick('4x2', 'orange', [-6, 6, -1]),
  ),
  step(
    'Start the shoulder joint on its back row, with a pin pointing backward from each outer hole.',
    mirrorZ([shoulderBrick, createJointPins(shoulderBrick)]),
  ),
  step(
    'Press a light gray beam onto those pins. Then fill the front row, with its pins pointing forward.',
    mirrorZ(shoulderBeam),
    shoulderBrick,
    createJointPins(shoulderBrick),
  ),
  step(
    'Press on the front beam. Tile the middle of the joint, and lay an orange strip on each beam.',
    shoulderBeam,
    tile('4x2', 'darkGray', [-6, SHOULDER_Y + 3, -1]),
    addMirrorZ(plate('4x1', 'orange', [-6, SHOULDER_Y + 3, 1])),
  ),
  step(
    'Bridge the two strips, and start the upper arm leaning away from the conveyor.',
    plate('4x4', 'orange', [-6, UPPER_ARM_Y - 1, -2]),
    selectLevels(leaningCourses, UPPER_ARM_Y),
  ),
  step(
    'Add four more pairs of slopes, each a stud farther left, and tie the top pair with a brick.',
    selectLevels(leaningCourses, UPPER_ARM_Y + 3, ELBOW_Y),
    brick('3x2', 'orange', [-10, ELBOW_Y - 3, -1]),
  ),
);

export const forearm = stage(
  'Forearm',
  step(
    'Start the elbow on the back row, overhanging on the left, with two pins pointing backward.',
    mirrorZ([elbowBrick, createJointPins(elbowBrick)]),
  ),
  step(
    'Press a long beam onto those pins, reaching right, and add the front half of the elbow.',
    mirrorZ(elbowBeam),
    elbowBrick,
    createJointPins(elbowBrick),
  ),
  step(
    'Add the second long beam, then a tile in the middle and a strip on each side, as at the shoulder.',
    elbowBeam,
    tile('4x2', 'darkGray', [-11, ELBOW_Y + 3, -1]),
    addMirrorZ(plate('6x1', 'orange', [-11, ELBOW_Y + 3, 1])),
  ),
  step(
    "Bridge the beams with the motor's orange cover, and slope its front and back edges.",
    plate('6x4', 'orange', [-11, FOREARM_Y - 1, -2]),
    addMirrorZ(fillSlopeRow('6x1', 'orange', [-11, FOREARM_Y, 1], 'front')),
  ),
  step(
    'Stand the motor at the left end, with a red warning light on top.',
    roundBrick('2x2', 'darkGray', [-11, FOREARM_Y, -1]),
    jumper('2x2', 'black', [-11, FOREARM_Y + 3, -1]),
    roundBrick('1x1', 'transRed', [-10.5, FOREARM_Y + 4, -0.5]),
  ),
  step(
    'Reach the forearm out from the motor, toward the conveyor.',
    brick('8x2', 'orange', [-9, FOREARM_Y, -1]),
  ),

  step(
    'Press a long plate under the forearm to extend it, and continue it in gray.',
    plate('10x2', 'orange', [-5, FOREARM_Y - 1, -1]),
    brick('4x2', 'lightGray', [-1, FOREARM_Y, -1]),
  ),
  step(
    'Start the wrist on the back row of the tip, with one pin pointing backward.',
    mirrorZ([wristBrick, wristPin]),
  ),
  step(
    'Press a gray brick onto that pin, and add the front half of the wrist.',
    mirrorZ(wristBeam),
    wristBrick,
    wristPin,
  ),
  step(
    'Press a gray brick onto the front pin too, and clamp the forearm from above.',
    wristBeam,
    plate('10x2', 'orange', [-5, FOREARM_Y + 3, -1]),
  ),
  step(
    'Run the black cable cover along the top of the forearm.',
    repeatGroup(tile('4x2', 'black', [-5, FOREARM_Y + 4, -1]), 2, [4, 0, 0]),
  ),
);

export const gripper = stage(
  'Gripper',

  step(
    'Hang an orange brick under each gray wrist brick, and join the two from below.',
    addMirrorZ(brick('2x1', 'orange', [3, FOREARM_Y - 3, 1])),
    plate('2x4', 'orange', [3, FOREARM_Y - 4, -2]),
  ),
  step(
    "Under that, center the gripper's palm crosswise.",

    brick('4x2', 'lightGray', [2, PALM_Y, -1]),
  ),
  step(
    'Hang a finger from each end of the palm, open and ready for the crate below.',
    addMirrorX(
      [
        slope('2x2', 'darkGray', [5, PALM_Y - 3, -1], 'right'),
        brick('1x2', 'darkGray', [6, PALM_Y - 6, -1]),
        invertedSlope('2x2', 'darkGray', [5, PALM_Y - 9, -1], 'right'),
      ],
      4,
    ),
  ),
);
