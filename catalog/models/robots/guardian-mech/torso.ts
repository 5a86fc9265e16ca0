import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCornerBrick,
  createCornerSlope,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  fillSlopeRow,
  mirrorZ,
  type Piece,
  repeatGroup,
} from '../../../authoring';
import { CHEST_Y, COCKPIT_Y, HIP_Y, SHOULDER_Y, SKIRT_Y, WAIST_Y } from './levels';

const skirtFront = [
  addMirrorX([
    createCornerSlope('blue', [4, SKIRT_Y, 1], 'frontRight'),
    createSlope('2x2', 'blue', [2, SKIRT_Y, 1], 'front'),
  ]),
  createSlope('4x2', 'blue', [-2, SKIRT_Y, 1], 'front'),
];

export const hips = createStage(
  'Hips',
  createStep(
    'Lay a hip plate on each thigh, and hang a blue guard under the front of their seam.',
    addMirrorX(createPlate('6x6', 'darkGray', [0, HIP_Y, -3])),
    createInvertedSlope('2x2', 'blue', [-1, HIP_Y - 3, 1], 'front'),
  ),
  createStep(
    'Tie the hips together, with a brace sticking out on each side to carry an arm.',
    createPlate('8x6', 'darkGray', [-4, HIP_Y + 1, -3]),
    addMirrorX(createPlate('6x4', 'darkGray', [4, HIP_Y + 1, -2])),
    addMirrorX(addMirrorZ(createPlate('2x1', 'darkGray', [4, HIP_Y + 1, 2]))),
  ),
  createStep('Slope the hip armor along the back.', mirrorZ(skirtFront)),
  createStep(
    'Carry the armor around the sides and the front.',
    addMirrorX(createSlope('2x2', 'blue', [4, SKIRT_Y, -1], 'right')),
    skirtFront,
  ),
  createStep(
    'Cover the hips with the belt, and wall in the back and sides of the waist.',
    addMirrorZ(createPlate('10x2', 'darkGray', [-5, WAIST_Y - 1, 0])),
    createBrick('8x1', 'darkGray', [-4, WAIST_Y, -2]),
    addMirrorX(createBrick('2x2', 'darkGray', [2, WAIST_Y, -1])),
  ),
  createStep(
    'Close the front of the waist with a dark buckle between two pairs of pistons.',
    createHoledBrick('4x1', 'darkGray', [-2, WAIST_Y, 1], 'z'),
    addMirrorX(repeatGroup(createRoundBrick('1x1', 'lightGray', [2, WAIST_Y, 1]), 2, [1, 0, 0])),
  ),
);

function createRibs(innerX: number, y: number): Piece[] {
  return addMirrorX(
    fillSlopeRow('2x6', 'blue', [innerX, y, -3], 'right', { family: 'invertedSlope' }),
  );
}

export const chest = createStage(
  'Chest',
  createStep(
    'Center a wide plate on the waist, and put a wall on its back edge.',
    createPlate('8x6', 'blue', [-4, CHEST_Y - 1, -3]),
    createBrick('6x1', 'blue', [-3, CHEST_Y, -3]),
  ),
  createStep(
    'Spread the ribs out to both sides and to the front.',
    createRibs(3, CHEST_Y),
    fillSlopeRow('6x2', 'blue', [-3, CHEST_Y, 2], 'front', { family: 'invertedSlope' }),
  ),
  createStep(
    'Raise the back wall, and widen the sides by one more stud.',
    createBrick('8x1', 'blue', [-4, CHEST_Y + 3, -3]),
    createRibs(4, CHEST_Y + 3),
  ),
  createStep(
    'Push the orange nose of the cockpit out between two blue bricks. The pilot will sit above it.',
    addMirrorX([
      createBrick('2x2', 'blue', [2, CHEST_Y + 3, 2]),
      createInvertedSlope('2x2', 'orange', [0, CHEST_Y + 3, 3], 'front'),
    ]),
  ),
  createStep(
    'Lay the cockpit floor and the plates beside it. Two gray shelves stick out behind for the jet pack.',
    createPlate('4x8', 'darkGray', [-2, COCKPIT_Y - 1, -3]),
    addMirrorX([
      createPlate('4x8', 'darkGray', [2, COCKPIT_Y - 1, -8]),
      createPlate('4x4', 'blue', [2, COCKPIT_Y - 1, 0]),
    ]),
  ),
);

export const cockpit = createStage(
  'Cockpit',
  createStep(
    'Wall in the back and the sides of the chest.',
    addMirrorX([
      createBrick('6x1', 'blue', [0, COCKPIT_Y, -3]),
      createBrick('1x4', 'blue', [5, COCKPIT_Y, -2]),
    ]),
  ),
  createStep(
    'Add a second row, crossing the seams of the first.',
    createBrick('8x1', 'blue', [-4, COCKPIT_Y + 3, -3]),
    addMirrorX([
      createCornerBrick('blue', [4, COCKPIT_Y + 3, -3], 'backRight'),
      createBrick('1x3', 'blue', [5, COCKPIT_Y + 3, -1]),
    ]),
  ),
  createStep(
    'Bring those walls up to shoulder height.',
    addMirrorX([
      createBrick('6x1', 'blue', [0, SHOULDER_Y, -3]),
      createBrick('1x4', 'blue', [5, SHOULDER_Y, -2]),
    ]),
  ),
  createStep(
    'Stack the tall black back of the seat across the floor.',
    repeatGroup(createBrick('4x1', 'black', [-2, COCKPIT_Y, 1]), 3, [0, 3, 0]),
  ),
  createStep(
    'Seat the pilot, in an orange suit and a white helmet.',
    createBrick('2x1', 'orange', [-1, COCKPIT_Y, 2]),
    createJumper('2x1', 'orange', [-1, COCKPIT_Y + 3, 2]),
    createRoundPlate('1x1', 'yellow', [-0.5, COCKPIT_Y + 4, 2]),
    createRoundTile('1x1', 'white', [-0.5, COCKPIT_Y + 5, 2]),
  ),
  createStep(
    'On each side of the pilot, set an air vent in front of a black brick.',
    addMirrorX([
      createBrick('4x1', 'black', [2, COCKPIT_Y, 2]),
      createHoledBrick('4x1', 'blue', [2, COCKPIT_Y, 3], 'z'),
    ]),
  ),
  createStep(
    'Build the blue chest armor over both vents, sloping back at the top.',
    addMirrorX([
      createBrick('4x2', 'blue', [2, COCKPIT_Y + 3, 2]),
      createSlope('4x2', 'blue', [2, SHOULDER_Y, 2], 'front'),
    ]),
  ),
  createStep(
    'Line the front of the cockpit with glass, and add one more piece on each side.',
    addMirrorX(createBrick('1x1', 'transBlue', [1, COCKPIT_Y, 3])),
    repeatGroup(createBrick('1x1', 'transBlue', [-2, COCKPIT_Y, 4]), 4, [1, 0, 0]),
  ),
  createStep(
    'Slope the glass roof up over the pilot in two rows.',
    repeatGroup(
      addMirrorX(createSlope('2x2', 'transBlue', [0, COCKPIT_Y + 3, 3], 'front')),
      2,
      [0, 3, -1],
    ),
  ),
);
