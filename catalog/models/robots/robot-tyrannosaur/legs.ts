import {
  addMirrorX,
  addMirrorZ,
  brick,
  grille,
  holedBrick,
  invertedSlope,
  plate,
  repeatGroup,
  slope,
  stage,
  step,
} from '../../../authoring';

const ANKLE_Y = 7;
const THIGH_Y = 13;
export const HIP_Y = 17;

export const legs = stage(
  'Legs',
  step(
    'Set the feet four studs apart, and lay vents along both edges of each.',
    addMirrorX([
      plate('4x8', 'darkGray', [2, 0, -3]),
      addMirrorX(repeatGroup(grille('1x2', 'lightGray', [2, 1, -3]), 2, [0, 0, 2]), 4),
    ]),
  ),
  step(
    'Give each foot three white claws, with the wide one out in front.',
    addMirrorX([
      addMirrorX(slope('1x3', 'white', [2, 1, 1], 'front'), 4),
      slope('2x3', 'white', [3, 1, 3], 'front'),
    ]),
  ),
  step(
    'Behind each middle claw, add the arch of the foot and a sloping heel.',
    addMirrorX([slope('2x2', 'lime', [3, 1, -3], 'back'), brick('2x4', 'lime', [3, 1, -1])]),
  ),

  step(
    'Start each leg with a pair of slopes that lean backward.',
    addMirrorX([
      invertedSlope('2x2', 'lightGray', [3, 4, -2], 'back'),
      slope('2x2', 'lightGray', [3, 4, 0], 'front'),
    ]),
  ),
  step(
    'Tie each pair together with two holed bricks, for the ankle joints.',
    addMirrorX(repeatGroup(holedBrick('1x4', 'darkGray', [3, ANKLE_Y, -3], 'x'), 2, [1, 0, 0])),
  ),
  step(
    'Lean the shins forward from the ankles, and put an orange spike behind each.',
    addMirrorX([
      slope('2x1', 'orange', [3, ANKLE_Y + 3, -3], 'back'),
      slope('2x2', 'lightGray', [3, ANKLE_Y + 3, -2], 'back'),
      invertedSlope('2x2', 'lightGray', [3, ANKLE_Y + 3, 0], 'front'),
    ]),
  ),
  step(
    'Spread the lime thighs out to the front and the back.',
    addMirrorX([
      invertedSlope('2x2', 'lime', [3, THIGH_Y, -2], 'back'),
      brick('2x1', 'lime', [3, THIGH_Y, 0]),
      invertedSlope('2x2', 'lime', [3, THIGH_Y, 1], 'front'),
    ]),
  ),
  step(
    'Join the thighs with two long hip plates, and round off the knees in front of them.',
    addMirrorZ(plate('10x2', 'lime', [-5, HIP_Y - 1, -2])),
    addMirrorX(slope('2x1', 'lime', [3, HIP_Y - 1, 2], 'front')),
  ),
);
