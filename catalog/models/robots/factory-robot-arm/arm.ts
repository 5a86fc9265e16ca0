import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPin,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillSlopeRow,
  mirrorZ,
  type Piece,
  repeatGroup,
  selectLevels,
} from '../../../authoring';

const SHOULDER_Y = 9;
const UPPER_ARM_Y = 14;
const ELBOW_Y = 32;
const FOREARM_Y = 37;
const PALM_Y = 30;

/** Two pins, so that the joint cannot rotate under the arm's weight. */
function createJointPins(frontBrick: Piece): Piece[] {
  return [0, 2].map((holeIndex) => createPin('black', frontBrick, 'front', { holeIndex }));
}

const shoulderBrick = createHoledBrick('4x1', 'darkGray', [-6, SHOULDER_Y, 0], 'z');
const elbowBrick = createHoledBrick('4x1', 'darkGray', [-11, ELBOW_Y, 0], 'z');
const wristBrick = createHoledBrick('2x1', 'orange', [3, FOREARM_Y, 0], 'z');
const shoulderBeam = createHoledBrick('4x1', 'lightGray', [-6, SHOULDER_Y, 1], 'z');
const elbowBeam = createHoledBrick('6x1', 'lightGray', [-11, ELBOW_Y, 1], 'z');
const wristPin = createPin('black', wristBrick, 'front');
const wristBeam = createHoledBrick('2x1', 'lightGray', [3, FOREARM_Y, 1], 'z');
const leaningCourses = repeatGroup(
  [
    createInvertedSlope('2x2', 'orange', [-6, UPPER_ARM_Y, -1], 'left'),
    createSlope('2x2', 'orange', [-4, UPPER_ARM_Y, -1], 'right'),
  ],
  5,
  [-1, 3, 0],
);

export const upperArm = createStage(
  'Upper arm',
  createStep(
    'Cover the stand, and lay the base of the shoulder across its middle.',
    createPlate('4x4', 'orange', [-6, 5, -2]),
    createBrick('4x2', 'orange', [-6, 6, -1]),
  ),
  createStep(
    'Start the shoulder joint on its back row, with a pin pointing backward from each outer hole.',
    mirrorZ([shoulderBrick, createJointPins(shoulderBrick)]),
  ),
  createStep(
    'Press a light gray beam onto those pins. Then fill the front row, with its pins pointing forward.',
    mirrorZ(shoulderBeam),
    shoulderBrick,
    createJointPins(shoulderBrick),
  ),
  createStep(
    'Press on the front beam. Tile the middle of the joint, and lay an orange strip on each beam.',
    shoulderBeam,
    createTile('4x2', 'darkGray', [-6, SHOULDER_Y + 3, -1]),
    addMirrorZ(createPlate('4x1', 'orange', [-6, SHOULDER_Y + 3, 1])),
  ),
  createStep(
    'Bridge the two strips, and start the upper arm leaning away from the conveyor.',
    createPlate('4x4', 'orange', [-6, UPPER_ARM_Y - 1, -2]),
    selectLevels(leaningCourses, UPPER_ARM_Y),
  ),
  createStep(
    'Add four more pairs of slopes, each a stud farther left, and tie the top pair with a brick.',
    selectLevels(leaningCourses, UPPER_ARM_Y + 3, ELBOW_Y),
    createBrick('3x2', 'orange', [-10, ELBOW_Y - 3, -1]),
  ),
);

export const forearm = createStage(
  'Forearm',
  createStep(
    'Start the elbow on the back row, overhanging on the left, with two pins pointing backward.',
    mirrorZ([elbowBrick, createJointPins(elbowBrick)]),
  ),
  createStep(
    'Press a long beam onto those pins, reaching right, and add the front half of the elbow.',
    mirrorZ(elbowBeam),
    elbowBrick,
    createJointPins(elbowBrick),
  ),
  createStep(
    'Add the second long beam, then a tile in the middle and a strip on each side, as at the shoulder.',
    elbowBeam,
    createTile('4x2', 'darkGray', [-11, ELBOW_Y + 3, -1]),
    addMirrorZ(createPlate('6x1', 'orange', [-11, ELBOW_Y + 3, 1])),
  ),
  createStep(
    "Bridge the beams with the motor's orange cover, and slope its front and back edges.",
    createPlate('6x4', 'orange', [-11, FOREARM_Y - 1, -2]),
    addMirrorZ(fillSlopeRow('6x1', 'orange', [-11, FOREARM_Y, 1], 'front')),
  ),
  createStep(
    'Stand the motor at the left end, with a red warning light on top.',
    createRoundBrick('2x2', 'darkGray', [-11, FOREARM_Y, -1]),
    createJumper('2x2', 'black', [-11, FOREARM_Y + 3, -1]),
    createRoundBrick('1x1', 'transRed', [-10.5, FOREARM_Y + 4, -0.5]),
  ),
  createStep(
    'Reach the forearm out from the motor, toward the conveyor.',
    createBrick('8x2', 'orange', [-9, FOREARM_Y, -1]),
  ),
  createStep(
    'Press a long plate under the forearm to extend it, and continue it in gray.',
    createPlate('10x2', 'orange', [-5, FOREARM_Y - 1, -1]),
    createBrick('4x2', 'lightGray', [-1, FOREARM_Y, -1]),
  ),
  createStep(
    'Start the wrist on the back row of the tip, with one pin pointing backward.',
    mirrorZ([wristBrick, wristPin]),
  ),
  createStep(
    'Press a gray brick onto that pin, and add the front half of the wrist.',
    mirrorZ(wristBeam),
    wristBrick,
    wristPin,
  ),
  createStep(
    'Press a gray brick onto the front pin too, and clamp the forearm from above.',
    wristBeam,
    createPlate('10x2', 'orange', [-5, FOREARM_Y + 3, -1]),
  ),
  createStep(
    'Run the black cable cover along the top of the forearm.',
    repeatGroup(createTile('4x2', 'black', [-5, FOREARM_Y + 4, -1]), 2, [4, 0, 0]),
  ),
);

export const gripper = createStage(
  'Gripper',
  createStep(
    'Hang an orange brick under each gray wrist brick, and join the two from below.',
    addMirrorZ(createBrick('2x1', 'orange', [3, FOREARM_Y - 3, 1])),
    createPlate('2x4', 'orange', [3, FOREARM_Y - 4, -2]),
  ),
  createStep(
    "Under that, center the gripper's palm crosswise.",
    createBrick('4x2', 'lightGray', [2, PALM_Y, -1]),
  ),
  createStep(
    'Hang a finger from each end of the palm, open and ready for the crate below.',
    addMirrorX(
      [
        createSlope('2x2', 'darkGray', [5, PALM_Y - 3, -1], 'right'),
        createBrick('1x2', 'darkGray', [6, PALM_Y - 6, -1]),
        createInvertedSlope('2x2', 'darkGray', [5, PALM_Y - 9, -1], 'right'),
      ],
      4,
    ),
  ),
);
