import {
  addMirrorX,
  addMirrorZ,
  axleBrick,
  brick,
  grille,
  type Group,
  holedBrick,
  invertedSlope,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
} from '../../../authoring';
import { ANKLE_Y, KNEE_Y, PAD_Y, SHIN_Y, THIGH_Y } from './levels';

const LEG_CENTER_X = 4;

/** Copies a group from the outer half of the right leg to both halves of both legs. */
function mirrorAcrossLegs(group: Group): Piece[] {
  return addMirrorX(addMirrorX(group, LEG_CENTER_X));
}

export const feet = stage(
  'Feet',
  step(
    'Plant the two soles on the pad, two studs apart, each with a blue heel.',
    addMirrorX([
      plate('6x8', 'darkGray', [1, PAD_Y, -3]),
      slope('4x2', 'blue', [2, PAD_Y + 1, -3], 'back'),
    ]),
  ),
  step(
    'Slope both sides of each foot, and add a long toe.',
    mirrorAcrossLegs(slope('2x3', 'blue', [5, PAD_Y + 1, -1], 'right')),
    addMirrorX(slope('4x3', 'blue', [2, PAD_Y + 1, 2], 'front')),
  ),
  step(
    'Cover each foot with an ankle plate, and lay vents across the top of the toe.',
    addMirrorX(plate('4x4', 'darkGray', [2, ANKLE_Y - 1, -2])),
    mirrorAcrossLegs(grille('2x1', 'darkGray', [4, ANKLE_Y - 1, 2])),
  ),
  step(
    'Start each ankle with a wall at the back and a joint on either side.',
    addMirrorX(brick('4x1', 'darkGray', [2, ANKLE_Y, -2])),
    mirrorAcrossLegs(axleBrick('1x2', 'darkGray', [5, ANKLE_Y, -1], 'x')),
  ),
  step(
    "Line the front of each ankle with four round rods. These pistons are the robot's muscles.",
    addMirrorX(repeatGroup(roundBrick('1x1', 'lightGray', [2, ANKLE_Y, 1]), 4, [1, 0, 0])),
  ),
);

export const legs = stage(
  'Legs',
  step(
    'Cap the ankles, and lean the backs of the legs outward.',
    addMirrorX(plate('4x4', 'blue', [2, SHIN_Y - 1, -2])),
    mirrorAcrossLegs(invertedSlope('2x2', 'blue', [4, SHIN_Y, -3], 'back')),
  ),
  step(
    'Fill in the sides, and lean the shins out in front.',
    mirrorAcrossLegs([
      brick('1x2', 'blue', [5, SHIN_Y, -1]),
      invertedSlope('2x2', 'blue', [4, SHIN_Y, 1], 'front'),
    ]),
  ),
  step(
    'Go once around each shin, with a row of jet holes at the back.',
    addMirrorX([
      holedBrick('4x1', 'darkGray', [2, SHIN_Y + 3, -3], 'z'),
      brick('4x1', 'blue', [2, SHIN_Y + 3, 2]),
    ]),
    mirrorAcrossLegs(brick('1x4', 'blue', [5, SHIN_Y + 3, -2])),
  ),
  step(
    'Lock each shin together with a plate.',
    addMirrorX(plate('4x6', 'blue', [2, SHIN_Y + 6, -3])),
  ),
  step(
    'Add another ring of blue armor above those plates.',
    mirrorAcrossLegs(brick('1x6', 'blue', [5, SHIN_Y + 7, -3])),
    addMirrorX(addMirrorZ(brick('2x1', 'blue', [3, SHIN_Y + 7, 2]))),
  ),
  step(
    'Slope the calves back in, and keep the fronts of the shins straight.',
    addMirrorX([
      slope('4x2', 'blue', [2, KNEE_Y - 3, -3], 'back'),
      brick('4x2', 'blue', [2, KNEE_Y - 3, 1]),
    ]),
    mirrorAcrossLegs(brick('1x2', 'blue', [5, KNEE_Y - 3, -1])),
  ),
  step(
    'Build the knees: a dark wall behind, a joint on each side and a blue kneecap.',
    addMirrorX([
      brick('4x1', 'darkGray', [2, KNEE_Y, -2]),
      slope('4x2', 'blue', [2, KNEE_Y, 1], 'front'),
    ]),
    mirrorAcrossLegs(axleBrick('1x2', 'darkGray', [5, KNEE_Y, -1], 'x')),
  ),
  step(
    'Close both knees with dark plates.',
    addMirrorX(plate('4x4', 'darkGray', [2, THIGH_Y - 1, -2])),
  ),
  step(
    'Start each gray thigh with two bricks running left to right.',
    addMirrorX(addMirrorZ(brick('4x2', 'lightGray', [2, THIGH_Y, 0]))),
  ),
  step(
    'Cross them with two running front to back.',
    mirrorAcrossLegs(brick('2x4', 'lightGray', [4, THIGH_Y + 3, -2])),
  ),
  step(
    'Finish the thighs with a layer like the first.',
    addMirrorX(addMirrorZ(brick('4x2', 'lightGray', [2, THIGH_Y + 6, 0]))),
  ),
);
