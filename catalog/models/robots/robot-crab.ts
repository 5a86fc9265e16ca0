import {
  addMirrorX,
  createAxleBrick,
  createBrick,
  createCone,
  createGrille,
  createHeadlightBrick,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillHipRoof,
  fillRing,
  fillSlopeRow,
  type Group,
  mirrorX,
  type ModelSource,
  type Piece,
  repeatGroup,
  splitBackRow,
} from '../../authoring';

const BELLY_Y = 8;
const HIP_Y = 9;
const KNEE_Y = 12;
const SHOULDER_Y = 13;
const SHELL_Y = 17;
const HATCH_Y = 21;
const EYE_Y = 29;
const CLAW_CENTER_X = 7;

/** Copies a group from a side's rear leg to all three legs of that side. */
function repeatAtLegs(group: Group): Piece[] {
  return repeatGroup(group, 3, [0, 0, 3]);
}

const shins = repeatAtLegs([
  createAxleBrick('2x1', 'yellow', [10, HIP_Y, -6], 'z'),
  createBrick('2x1', 'red', [10, 6, -6]),
]);
const feet = repeatAtLegs([
  createInvertedSlope('2x1', 'red', [10, 3, -6], 'right'),
  createRoundBrick('1x1', 'darkGray', [10, 0, -6]),
]);
const kneeArmor = repeatAtLegs([
  createSlope('2x1', 'red', [7, KNEE_Y + 3, -6], 'left'),
  createSlope('3x1', 'red', [9, KNEE_Y + 3, -6], 'right'),
]);
const kneePeaks = repeatAtLegs([
  createSlope('1x1', 'red', [8, KNEE_Y + 6, -6], 'left'),
  createSlope('1x1', 'red', [9, KNEE_Y + 6, -6], 'right'),
]);

const legs = createStage(
  'Legs',
  createStep(
    'Put two belly plates side by side, and join them with a wall at the back and one at the front.',
    addMirrorX(createPlate('4x8', 'darkGray', [0, BELLY_Y, -6])),
    createBrick('4x1', 'darkGray', [-2, HIP_Y, -6]),
    createBrick('8x1', 'darkGray', [-4, HIP_Y, 1]),
  ),
  createStep(
    'Stick three thigh beams out on each side, with a yellow motor in each gap.',
    addMirrorX([
      repeatAtLegs(createHoledBrick('6x1', 'darkGray', [2, HIP_Y, -6], 'z')),
      repeatGroup(createAxleBrick('1x2', 'yellow', [3, HIP_Y, -5], 'x'), 2, [0, 0, 3]),
    ]),
  ),
  createStep(
    'Extend every thigh with a light gray beam that overlaps it by two studs.',
    addMirrorX(repeatAtLegs(createHoledBrick('6x1', 'lightGray', [6, KNEE_Y, -6], 'z'))),
  ),
  createStep(
    'Lift the body, and hang a shin under the tip of each left leg: yellow, then red.',
    mirrorX(shins),
  ),
  createStep('Narrow those three legs down to round feet.', mirrorX(feet)),
  createStep('Hang the three shins on the right.', shins),
  createStep('Add their feet, and the crab stands on all six.', feet),
  createStep('Arch red armor over each left knee.', mirrorX(kneeArmor)),
  createStep('Bring each arch to a point with two small slopes.', mirrorX(kneePeaks)),
  createStep('Armor the right knees in the same way.', kneeArmor),
  createStep('Give those three their points too.', kneePeaks),
  createStep(
    'Clamp the thighs with the deck, which sticks out at the front.',
    createPlate('8x2', 'darkGray', [-4, KNEE_Y, -6]),
    createPlate('8x8', 'darkGray', [-4, KNEE_Y, -4]),
  ),
);

const claws = createStage(
  'Claws',
  createStep(
    'On the table, start a claw ahead of each front leg, and hold it together with a long plate.',
    addMirrorX([
      createBrick('2x4', 'red', [6, 0, 7]),
      createInvertedSlope('2x3', 'red', [6, 0, 11], 'front'),
      createPlate('2x8', 'red', [6, 3, 6]),
    ]),
  ),
  createStep(
    'Bulge the back half of each claw out on both sides.',
    addMirrorX(
      addMirrorX(
        repeatGroup(createInvertedSlope('2x2', 'red', [7, 4, 6], 'right'), 2, [0, 0, 2]),
        CLAW_CENTER_X,
      ),
    ),
  ),
  createStep(
    'Turn up the tip of each claw, with four white teeth behind it.',
    addMirrorX([
      addMirrorX(
        repeatGroup(createRoundPlate('1x1', 'white', [6, 4, 11]), 2, [0, 0, 1]),
        CLAW_CENTER_X,
      ),
      createSlope('2x1', 'red', [6, 4, 13], 'back'),
    ]),
  ),
  createStep(
    'Run an arm backward out of each claw, between two holed hinges.',
    addMirrorX([
      addMirrorX(createHoledBrick('1x4', 'darkGray', [8, 7, 6], 'x'), CLAW_CENTER_X),
      createBrick('2x8', 'lightGray', [6, 7, 2]),
    ]),
  ),
  createStep(
    'Clamp each arm with two wide slopes, and stand a yellow elbow on its back end.',
    addMirrorX([
      createRoundBrick('2x2', 'yellow', [6, 10, 2]),
      addMirrorX(createSlope('2x4', 'red', [7, 10, 6], 'right'), CLAW_CENTER_X),
    ]),
  ),
  createStep(
    'Join each elbow to the deck with a long shoulder, and line up four white teeth between them.',
    addMirrorX(createBrick('6x2', 'lightGray', [2, SHOULDER_Y, 2])),
    repeatGroup(createRoundBrick('1x1', 'white', [-2, SHOULDER_Y, 3]), 4, [1, 0, 0]),
  ),
  createStep(
    'Reach the top half of each claw forward, with a hook under its tip.',
    addMirrorX([
      createPlate('2x8', 'red', [6, SHOULDER_Y, 7]),
      createInvertedSlope('2x2', 'red', [6, 10, 13], 'back'),
    ]),
  ),
  createStep(
    'Thicken the top of each claw, sloping down toward the tip.',
    addMirrorX([
      createSlope('2x2', 'red', [6, SHOULDER_Y + 1, 7], 'back'),
      createBrick('2x3', 'red', [6, SHOULDER_Y + 1, 9]),
      createSlope('2x3', 'red', [6, SHOULDER_Y + 1, 12], 'front'),
    ]),
  ),
  createStep(
    'Give each claw a smooth red top, with a cooling vent behind it.',
    addMirrorX([
      createGrille('2x1', 'lightGray', [6, SHOULDER_Y + 4, 8]),
      createTile('2x4', 'red', [6, SHOULDER_Y + 4, 9]),
    ]),
  ),
);

const dome = splitBackRow(fillHipRoof('12x8', 'red', [-6, SHELL_Y, -6], { courseCount: 1 }));

const shell = createStage(
  'Shell',
  createStep(
    'Lean the white underside out along both edges of the deck, with a row of air holes across the back.',
    createHoledBrick('6x1', 'lightGray', [-3, SHOULDER_Y, -6], 'z'),
    addMirrorX(
      fillSlopeRow('2x8', 'white', [3, SHOULDER_Y, -6], 'right', { family: 'invertedSlope' }),
    ),
  ),
  createStep(
    'Cover the body and the shoulders with the red rim of the shell.',
    addMirrorX([
      createPlate('6x6', 'red', [0, SHELL_Y - 1, -6]),
      createPlate('6x4', 'red', [0, SHELL_Y - 1, 0]),
    ]),
  ),
  createStep('Start the dome with a row of slopes along the back edge.', dome.backRow),
  createStep('Carry the slopes around, leaving two rows of the rim free at the front.', dome.rest),
  createStep(
    'Cover the dome, and round off its back edge.',
    createPlate('6x6', 'red', [-3, HATCH_Y - 1, -5]),
    addMirrorX(createPlate('2x6', 'red', [3, HATCH_Y - 1, -5])),
    fillSlopeRow('8x1', 'red', [-4, HATCH_Y, -5], 'back'),
  ),
  createStep(
    'Lay a row of cooling vents on each side of the top.',
    addMirrorX(repeatGroup(createGrille('2x1', 'lightGray', [2, HATCH_Y, -4]), 4, [0, 0, 1])),
  ),
  createStep(
    'Round off the side edges, with a yellow bolt on every corner.',
    addMirrorX([
      fillSlopeRow('1x4', 'red', [4, HATCH_Y, -4], 'right'),
      repeatGroup(createRoundTile('1x1', 'yellow', [4, HATCH_Y, -5]), 2, [0, 0, 5]),
    ]),
  ),
  createStep(
    'Tile a square frame between the vents, and round off the front edge.',
    fillRing('tile', '4x4', 'red', [-2, HATCH_Y, -4]),
    fillSlopeRow('8x1', 'red', [-4, HATCH_Y, 0], 'front'),
  ),
  createStep(
    'Raise the antenna inside the frame, with a blue light on top.',
    createCone('2x2', 'lightGray', [-1, HATCH_Y, -3]),
    createRoundBrick('1x1', 'transBlue', [-0.5, HATCH_Y + 6, -2.5]),
  ),
  createStep(
    'Slope the lip above the teeth, and put a headlight on each front corner.',
    createTile('4x1', 'red', [-2, SHELL_Y, 2]),
    fillSlopeRow('4x1', 'red', [-2, SHELL_Y, 3], 'front'),
    addMirrorX(createHeadlightBrick('1x1', 'yellow', [5, SHELL_Y, 3], 'front')),
  ),
);

const eyes = createStage(
  'Eyes',
  createStep(
    'Raise an eye stalk at each end of the lip, with a yellow ring at its base and its top.',
    addMirrorX([
      createRoundPlate('1x1', 'yellow', [2, SHELL_Y, 3]),
      repeatGroup(createRoundBrick('1x1', 'lightGray', [2, SHELL_Y + 1, 3]), 3, [0, 3, 0]),
      createRoundPlate('1x1', 'yellow', [2, EYE_Y - 2, 3]),
    ]),
  ),
  createStep(
    'Center a white plate on each stalk, and build an eye on it: white, black, white.',
    addMirrorX([
      createPlate('3x1', 'white', [1, EYE_Y - 1, 3]),
      repeatGroup(createBrick('1x1', 'white', [1, EYE_Y, 3]), 2, [2, 0, 0]),
      createBrick('1x1', 'black', [2, EYE_Y, 3]),
    ]),
  ),
  createStep(
    'Give each eye a smooth white lid. Watch your fingers!',
    addMirrorX(createTile('3x1', 'white', [1, EYE_Y + 3, 3])),
  ),
);

export const model: ModelSource = {
  title: 'Snapper the Robot Crab',
  description:
    'A six-legged seafloor explorer with eyes on stalks, an antenna on its red shell and two enormous claws.',
  stages: [legs, claws, shell, eyes],
};
