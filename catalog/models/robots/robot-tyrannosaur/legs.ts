import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createGrille,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createSlope,
  createStage,
  createStep,
  repeatGroup,
} from '../../../authoring';

const ANKLE_Y = 7;
const THIGH_Y = 13;
export const HIP_Y = 17;

export const legs = createStage(
  'Legs',
  createStep(
    'Set the feet four studs apart, and lay vents along both edges of each.',
    addMirrorX([
      createPlate('4x8', 'darkGray', [2, 0, -3]),
      addMirrorX(repeatGroup(createGrille('1x2', 'lightGray', [2, 1, -3]), 2, [0, 0, 2]), 4),
    ]),
  ),
  createStep(
    'Give each foot three white claws, with the wide one out in front.',
    addMirrorX([
      addMirrorX(createSlope('1x3', 'white', [2, 1, 1], 'front'), 4),
      createSlope('2x3', 'white', [3, 1, 3], 'front'),
    ]),
  ),
  createStep(
    'Behind each middle claw, add the arch of the foot and a sloping heel.',
    addMirrorX([
      createSlope('2x2', 'lime', [3, 1, -3], 'back'),
      createBrick('2x4', 'lime', [3, 1, -1]),
    ]),
  ),
  createStep(
    'Start each leg with a pair of slopes that lean backward.',
    addMirrorX([
      createInvertedSlope('2x2', 'lightGray', [3, 4, -2], 'back'),
      createSlope('2x2', 'lightGray', [3, 4, 0], 'front'),
    ]),
  ),
  createStep(
    'Tie each pair together with two holed bricks, for the ankle joints.',
    addMirrorX(
      repeatGroup(createHoledBrick('1x4', 'darkGray', [3, ANKLE_Y, -3], 'x'), 2, [1, 0, 0]),
    ),
  ),
  createStep(
    'Lean the shins forward from the ankles, and put an orange spike behind each.',
    addMirrorX([
      createSlope('2x1', 'orange', [3, ANKLE_Y + 3, -3], 'back'),
      createSlope('2x2', 'lightGray', [3, ANKLE_Y + 3, -2], 'back'),
      createInvertedSlope('2x2', 'lightGray', [3, ANKLE_Y + 3, 0], 'front'),
    ]),
  ),
  createStep(
    'Spread the lime thighs out to the front and the back.',
    addMirrorX([
      createInvertedSlope('2x2', 'lime', [3, THIGH_Y, -2], 'back'),
      createBrick('2x1', 'lime', [3, THIGH_Y, 0]),
      createInvertedSlope('2x2', 'lime', [3, THIGH_Y, 1], 'front'),
    ]),
  ),
  createStep(
    'Join the thighs with two long hip plates, and round off the knees in front of them.',
    addMirrorZ(createPlate('10x2', 'lime', [-5, HIP_Y - 1, -2])),
    addMirrorX(createSlope('2x1', 'lime', [3, HIP_Y - 1, 2], 'front')),
  ),
);
