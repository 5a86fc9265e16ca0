import {
  addMirrorX,
  addMirrorZ,
  createAxleBrick,
  createBrick,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  type Group,
  type Piece,
  repeatGroup,
} from '../../../authoring';
import { ANKLE_Y, KNEE_Y, PAD_Y, SHIN_Y, THIGH_Y } from './levels';

const LEG_CENTER_X = 4;

/** Copies a group from the outer half of the right leg to both halves of both legs. */
function mirrorAcrossLegs(group: Group): Piece[] {
  return addMirrorX(addMirrorX(group, LEG_CENTER_X));
}

export const feet = createStage(
  'Feet',
  createStep(
    'Plant the two soles on the pad, two studs apart, each with a blue heel.',
    addMirrorX([
      createPlate('6x8', 'darkGray', [1, PAD_Y, -3]),
      createSlope('4x2', 'blue', [2, PAD_Y + 1, -3], 'back'),
    ]),
  ),
  createStep(
    'Slope both sides of each foot, and add a long toe.',
    mirrorAcrossLegs(createSlope('2x3', 'blue', [5, PAD_Y + 1, -1], 'right')),
    addMirrorX(createSlope('4x3', 'blue', [2, PAD_Y + 1, 2], 'front')),
  ),
  createStep(
    'Cover each foot with an ankle plate, and lay vents across the top of the toe.',
    addMirrorX(createPlate('4x4', 'darkGray', [2, ANKLE_Y - 1, -2])),
    mirrorAcrossLegs(createGrille('2x1', 'darkGray', [4, ANKLE_Y - 1, 2])),
  ),
  createStep(
    'Start each ankle with a wall at the back and a joint on either side.',
    addMirrorX(createBrick('4x1', 'darkGray', [2, ANKLE_Y, -2])),
    mirrorAcrossLegs(createAxleBrick('1x2', 'darkGray', [5, ANKLE_Y, -1], 'x')),
  ),
  createStep(
    "Line the front of each ankle with four round rods. These pistons are the robot's muscles.",
    addMirrorX(repeatGroup(createRoundBrick('1x1', 'lightGray', [2, ANKLE_Y, 1]), 4, [1, 0, 0])),
  ),
);

export const legs = createStage(
  'Legs',
  createStep(
    'Cap the ankles, and lean the backs of the legs outward.',
    addMirrorX(createPlate('4x4', 'blue', [2, SHIN_Y - 1, -2])),
    mirrorAcrossLegs(createInvertedSlope('2x2', 'blue', [4, SHIN_Y, -3], 'back')),
  ),
  createStep(
    'Fill in the sides, and lean the shins out in front.',
    mirrorAcrossLegs([
      createBrick('1x2', 'blue', [5, SHIN_Y, -1]),
      createInvertedSlope('2x2', 'blue', [4, SHIN_Y, 1], 'front'),
    ]),
  ),
  createStep(
    'Go once around each shin, with a row of jet holes at the back.',
    addMirrorX([
      createHoledBrick('4x1', 'darkGray', [2, SHIN_Y + 3, -3], 'z'),
      createBrick('4x1', 'blue', [2, SHIN_Y + 3, 2]),
    ]),
    mirrorAcrossLegs(createBrick('1x4', 'blue', [5, SHIN_Y + 3, -2])),
  ),
  createStep(
    'Lock each shin together with a plate.',
    addMirrorX(createPlate('4x6', 'blue', [2, SHIN_Y + 6, -3])),
  ),
  createStep(
    'Add another ring of blue armor above those plates.',
    mirrorAcrossLegs(createBrick('1x6', 'blue', [5, SHIN_Y + 7, -3])),
    addMirrorX(addMirrorZ(createBrick('2x1', 'blue', [3, SHIN_Y + 7, 2]))),
  ),
  createStep(
    'Slope the calves back in, and keep the fronts of the shins straight.',
    addMirrorX([
      createSlope('4x2', 'blue', [2, KNEE_Y - 3, -3], 'back'),
      createBrick('4x2', 'blue', [2, KNEE_Y - 3, 1]),
    ]),
    mirrorAcrossLegs(createBrick('1x2', 'blue', [5, KNEE_Y - 3, -1])),
  ),
  createStep(
    'Build the knees: a dark wall behind, a joint on each side and a blue kneecap.',
    addMirrorX([
      createBrick('4x1', 'darkGray', [2, KNEE_Y, -2]),
      createSlope('4x2', 'blue', [2, KNEE_Y, 1], 'front'),
    ]),
    mirrorAcrossLegs(createAxleBrick('1x2', 'darkGray', [5, KNEE_Y, -1], 'x')),
  ),
  createStep(
    'Close both knees with dark plates.',
    addMirrorX(createPlate('4x4', 'darkGray', [2, THIGH_Y - 1, -2])),
  ),
  createStep(
    'Start each gray thigh with two bricks running left to right.',
    addMirrorX(addMirrorZ(createBrick('4x2', 'lightGray', [2, THIGH_Y, 0]))),
  ),
  createStep(
    'Cross them with two running front to back.',
    mirrorAcrossLegs(createBrick('2x4', 'lightGray', [4, THIGH_Y + 3, -2])),
  ),
  createStep(
    'Finish the thighs with a layer like the first.',
    addMirrorX(addMirrorZ(createBrick('4x2', 'lightGray', [2, THIGH_Y + 6, 0]))),
  ),
);
