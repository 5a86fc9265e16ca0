import {
  addMirrorX,
  axleBrick,
  brick,
  cone,
  fillHipRoof,
  fillRing,
  fillSlopeRow,
  grille,
  type Group,
  headlightBrick,
  holedBrick,
  invertedSlope,
  mirrorX,
  type ModelSource,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  stage,
  step,
  tile,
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
  axleBrick('2x1', 'yellow', [10, HIP_Y, -6], 'z'),
  brick('2x1', 'red', [10, 6, -6]),
]);
const feet = repeatAtLegs([
  invertedSlope('2x1', 'red', [10, 3, -6], 'right'),
  roundBrick('1x1', 'darkGray', [10, 0, -6]),
]);
const kneeArmor = repeatAtLegs([
  slope('2x1', 'red', [7, KNEE_Y + 3, -6], 'left'),
  slope('3x1', 'red', [9, KNEE_Y + 3, -6], 'right'),
]);
const kneePeaks = repeatAtLegs([
  slope('1x1', 'red', [8, KNEE_Y + 6, -6], 'left'),
  slope('1x1', 'red', [9, KNEE_Y + 6, -6], 'right'),
]);

const legs = stage(
  'Legs',
  step(
    'Put two belly plates side by side, and join them with a wall at the back and one at the front.',
    addMirrorX(plate('4x8', 'darkGray', [0, BELLY_Y, -6])),
    brick('4x1', 'darkGray', [-2, HIP_Y, -6]),
    brick('8x1', 'darkGray', [-4, HIP_Y, 1]),
  ),
  step(
    'Stick three thigh beams out on each side, with a yellow motor in each gap.',
    addMirrorX([
      repeatAtLegs(holedBrick('6x1', 'darkGray', [2, HIP_Y, -6], 'z')),
      repeatGroup(axleBrick('1x2', 'yellow', [3, HIP_Y, -5], 'x'), 2, [0, 0, 3]),
    ]),
  ),
  step(
    'Extend every thigh with a light gray beam that overlaps it by two studs.',
    addMirrorX(repeatAtLegs(holedBrick('6x1', 'lightGray', [6, KNEE_Y, -6], 'z'))),
  ),
  step(
    'Lift the body, and hang a shin under the tip of each left leg: yellow, then red.',
    mirrorX(shins),
  ),
  step('Narrow those three legs down to round feet.', mirrorX(feet)),
  step('Hang the three shins on the right.', shins),
  step('Add their feet, and the crab stands on all six.', feet),
  step('Arch red armor over each left knee.', mirrorX(kneeArmor)),
  step('Bring each arch to a point with two small slopes.', mirrorX(kneePeaks)),
  step('Armor the right knees in the same way.', kneeArmor),
  step('Give those three their points too.', kneePeaks),
  step(
    'Clamp the thighs with the deck, which sticks out at the front.',
    plate('8x2', 'darkGray', [-4, KNEE_Y, -6]),
    plate('8x8', 'darkGray', [-4, KNEE_Y, -4]),
  ),
);

const claws = stage(
  'Claws',
  step(
    'On the table, start a claw ahead of each front leg, and hold it together with a long plate.',
    addMirrorX([
      brick('2x4', 'red', [6, 0, 7]),
      invertedSlope('2x3', 'red', [6, 0, 11], 'front'),
      plate('2x8', 'red', [6, 3, 6]),
    ]),
  ),
  step(
    'Bulge the back half of each claw out on both sides.',
    addMirrorX(
      addMirrorX(
        repeatGroup(invertedSlope('2x2', 'red', [7, 4, 6], 'right'), 2, [0, 0, 2]),
        CLAW_CENTER_X,
      ),
    ),
  ),
  step(
    'Turn up the tip of each claw, with four white teeth behind it.',
    addMirrorX([
      addMirrorX(repeatGroup(roundPlate('1x1', 'white', [6, 4, 11]), 2, [0, 0, 1]), CLAW_CENTER_X),
      slope('2x1', 'red', [6, 4, 13], 'back'),
    ]),
  ),
  step(
    'Run an arm backward out of each claw, between two holed hinges.',
    addMirrorX([
      addMirrorX(holedBrick('1x4', 'darkGray', [8, 7, 6], 'x'), CLAW_CENTER_X),
      brick('2x8', 'lightGray', [6, 7, 2]),
    ]),
  ),
  step(
    'Clamp each arm with two wide slopes, and stand a yellow elbow on its back end.',
    addMirrorX([
      roundBrick('2x2', 'yellow', [6, 10, 2]),
      addMirrorX(slope('2x4', 'red', [7, 10, 6], 'right'), CLAW_CENTER_X),
    ]),
  ),
  step(
    'Join each elbow to the deck with a long shoulder, and line up four white teeth between them.',
    addMirrorX(brick('6x2', 'lightGray', [2, SHOULDER_Y, 2])),
    repeatGroup(roundBrick('1x1', 'white', [-2, SHOULDER_Y, 3]), 4, [1, 0, 0]),
  ),
  step(
    'Reach the top half of each claw forward, with a hook under its tip.',
    addMirrorX([
      plate('2x8', 'red', [6, SHOULDER_Y, 7]),
      invertedSlope('2x2', 'red', [6, 10, 13], 'back'),
    ]),
  ),
  step(
    'Thicken the top of each claw, sloping down toward the tip.',
    addMirrorX([
      slope('2x2', 'red', [6, SHOULDER_Y + 1, 7], 'back'),
      brick('2x3', 'red', [6, SHOULDER_Y + 1, 9]),
      slope('2x3', 'red', [6, SHOULDER_Y + 1, 12], 'front'),
    ]),
  ),
  step(
    'Give each claw a smooth red top, with a cooling vent behind it.',
    addMirrorX([
      grille('2x1', 'lightGray', [6, SHOULDER_Y + 4, 8]),
      tile('2x4', 'red', [6, SHOULDER_Y + 4, 9]),
    ]),
  ),
);

const dome = fillHipRoof('12x8', 'red', [-6, SHELL_Y, -6], { courseCount: 1 });

const shell = stage(
  'Shell',
  step(
    'Lean the white underside out along both edges of the deck, with a row of air holes across the back.',
    holedBrick('6x1', 'lightGray', [-3, SHOULDER_Y, -6], 'z'),
    addMirrorX(
      fillSlopeRow('2x8', 'white', [3, SHOULDER_Y, -6], 'right', { family: 'invertedSlope' }),
    ),
  ),
  step(
    'Cover the body and the shoulders with the red rim of the shell.',
    addMirrorX([
      plate('6x6', 'red', [0, SHELL_Y - 1, -6]),
      plate('6x4', 'red', [0, SHELL_Y - 1, 0]),
    ]),
  ),
  step(
    'Start the dome with a row of slopes along the back edge.',
    dome.filter(({ z }) => z === -6),
  ),
  step(
    'Carry the slopes around, leaving two rows of the rim free at the front.',
    dome.filter(({ z }) => z > -6),
  ),
  step(
    'Cover the dome, and round off its back edge.',
    plate('6x6', 'red', [-3, HATCH_Y - 1, -5]),
    addMirrorX(plate('2x6', 'red', [3, HATCH_Y - 1, -5])),
    fillSlopeRow('8x1', 'red', [-4, HATCH_Y, -5], 'back'),
  ),
  step(
    'Lay a row of cooling vents on each side of the top.',
    addMirrorX(repeatGroup(grille('2x1', 'lightGray', [2, HATCH_Y, -4]), 4, [0, 0, 1])),
  ),
  step(
    'Round off the side edges, with a yellow bolt on every corner.',
    addMirrorX([
      fillSlopeRow('1x4', 'red', [4, HATCH_Y, -4], 'right'),
      repeatGroup(roundTile('1x1', 'yellow', [4, HATCH_Y, -5]), 2, [0, 0, 5]),
    ]),
  ),
  step(
    'Tile a square frame between the vents, and round off the front edge.',
    fillRing('tile', '4x4', 'red', [-2, HATCH_Y, -4]),
    fillSlopeRow('8x1', 'red', [-4, HATCH_Y, 0], 'front'),
  ),
  step(
    'Raise the antenna inside the frame, with a blue light on top.',
    cone('2x2', 'lightGray', [-1, HATCH_Y, -3]),
    roundBrick('1x1', 'transBlue', [-0.5, HATCH_Y + 6, -2.5]),
  ),
  step(
    'Slope the lip above the teeth, and put a headlight on each front corner.',
    tile('4x1', 'red', [-2, SHELL_Y, 2]),
    fillSlopeRow('4x1', 'red', [-2, SHELL_Y, 3], 'front'),
    addMirrorX(headlightBrick('1x1', 'yellow', [5, SHELL_Y, 3], 'front')),
  ),
);

const eyes = stage(
  'Eyes',
  step(
    'Raise an eye stalk at each end of the lip, with a yellow ring at its base and its top.',
    addMirrorX([
      roundPlate('1x1', 'yellow', [2, SHELL_Y, 3]),
      repeatGroup(roundBrick('1x1', 'lightGray', [2, SHELL_Y + 1, 3]), 3, [0, 3, 0]),
      roundPlate('1x1', 'yellow', [2, EYE_Y - 2, 3]),
    ]),
  ),
  step(
    'Center a white plate on each stalk, and build an eye on it: white, black, white.',
    addMirrorX([
      plate('3x1', 'white', [1, EYE_Y - 1, 3]),
      repeatGroup(brick('1x1', 'white', [1, EYE_Y, 3]), 2, [2, 0, 0]),
      brick('1x1', 'black', [2, EYE_Y, 3]),
    ]),
  ),
  step(
    'Give each eye a smooth white lid. Watch your fingers!',
    addMirrorX(tile('3x1', 'white', [1, EYE_Y + 3, 3])),
  ),
);

export const model: ModelSource = {
  title: 'Snapper the Robot Crab',
  description:
    'A six-legged seafloor explorer with eyes on stalks, an antenna on its red shell and two enormous claws.',
  stages: [legs, claws, shell, eyes],
};
