import {
  addMirrorX,
  addMirrorZ,
  brick,
  cornerBrick,
  cornerSlope,
  fillSlopeRow,
  holedBrick,
  invertedSlope,
  jumper,
  mirrorZ,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  stage,
  step,
} from '../../../authoring';
import { CHEST_Y, COCKPIT_Y, HIP_Y, SHOULDER_Y, SKIRT_Y, WAIST_Y } from './levels';

const skirtFront = [
  addMirrorX([
    cornerSlope('blue', [4, SKIRT_Y, 1], 'frontRight'),
    slope('2x2', 'blue', [2, SKIRT_Y, 1], 'front'),
  ]),
  slope('4x2', 'blue', [-2, SKIRT_Y, 1], 'front'),
];

export const hips = stage(
  'Hips',
  step(
    'Lay a hip plate on each thigh, and hang a blue guard under the front of their seam.',
    addMirrorX(plate('6x6', 'darkGray', [0, HIP_Y, -3])),
    invertedSlope('2x2', 'blue', [-1, HIP_Y - 3, 1], 'front'),
  ),
  step(
    'Tie the hips together, with a brace sticking out on each side to carry an arm.',
    plate('8x6', 'darkGray', [-4, HIP_Y + 1, -3]),
    addMirrorX(plate('6x4', 'darkGray', [4, HIP_Y + 1, -2])),
    addMirrorX(addMirrorZ(plate('2x1', 'darkGray', [4, HIP_Y + 1, 2]))),
  ),
  step('Slope the hip armor along the back.', mirrorZ(skirtFront)),
  step(
    'Carry the armor around the sides and the front.',
    addMirrorX(slope('2x2', 'blue', [4, SKIRT_Y, -1], 'right')),
    skirtFront,
  ),
  step(
    'Cover the hips with the belt, and wall in the back and sides of the waist.',
    addMirrorZ(plate('10x2', 'darkGray', [-5, WAIST_Y - 1, 0])),
    brick('8x1', 'darkGray', [-4, WAIST_Y, -2]),
    addMirrorX(brick('2x2', 'darkGray', [2, WAIST_Y, -1])),
  ),
  step(
    'Close the front of the waist with a dark buckle between two pairs of pistons.',
    holedBrick('4x1', 'darkGray', [-2, WAIST_Y, 1], 'z'),
    addMirrorX(repeatGroup(roundBrick('1x1', 'lightGray', [2, WAIST_Y, 1]), 2, [1, 0, 0])),
  ),
);

function createRibs(innerX: number, y: number): Piece[] {
  return addMirrorX(
    fillSlopeRow('2x6', 'blue', [innerX, y, -3], 'right', { family: 'invertedSlope' }),
  );
}

export const chest = stage(
  'Chest',
  step(
    'Center a wide plate on the waist, and put a wall on its back edge.',
    plate('8x6', 'blue', [-4, CHEST_Y - 1, -3]),
    brick('6x1', 'blue', [-3, CHEST_Y, -3]),
  ),
  step(
    'Spread the ribs out to both sides and to the front.',
    createRibs(3, CHEST_Y),
    fillSlopeRow('6x2', 'blue', [-3, CHEST_Y, 2], 'front', { family: 'invertedSlope' }),
  ),
  step(
    'Raise the back wall, and widen the sides by one more stud.',
    brick('8x1', 'blue', [-4, CHEST_Y + 3, -3]),
    createRibs(4, CHEST_Y + 3),
  ),
  step(
    'Push the orange nose of the cockpit out between two blue bricks. The pilot will sit above it.',
    addMirrorX([
      brick('2x2', 'blue', [2, CHEST_Y + 3, 2]),
      invertedSlope('2x2', 'orange', [0, CHEST_Y + 3, 3], 'front'),
    ]),
  ),
  step(
    'Lay the cockpit floor and the plates beside it. Two gray shelves stick out behind for the jet pack.',
    plate('4x8', 'darkGray', [-2, COCKPIT_Y - 1, -3]),
    addMirrorX([
      plate('4x8', 'darkGray', [2, COCKPIT_Y - 1, -8]),
      plate('4x4', 'blue', [2, COCKPIT_Y - 1, 0]),
    ]),
  ),
);

export const cockpit = stage(
  'Cockpit',
  step(
    'Wall in the back and the sides of the chest.',
    addMirrorX([
      brick('6x1', 'blue', [0, COCKPIT_Y, -3]),
      brick('1x4', 'blue', [5, COCKPIT_Y, -2]),
    ]),
  ),
  step(
    'Add a second row, crossing the seams of the first.',
    brick('8x1', 'blue', [-4, COCKPIT_Y + 3, -3]),
    addMirrorX([
      cornerBrick('blue', [4, COCKPIT_Y + 3, -3], 'backRight'),
      brick('1x3', 'blue', [5, COCKPIT_Y + 3, -1]),
    ]),
  ),
  step(
    'Bring those walls up to shoulder height.',
    addMirrorX([
      brick('6x1', 'blue', [0, SHOULDER_Y, -3]),
      brick('1x4', 'blue', [5, SHOULDER_Y, -2]),
    ]),
  ),
  step(
    'Stack the tall black back of the seat across the floor.',
    repeatGroup(brick('4x1', 'black', [-2, COCKPIT_Y, 1]), 3, [0, 3, 0]),
  ),
  step(
    'Seat the pilot, in an orange suit and a white helmet.',
    brick('2x1', 'orange', [-1, COCKPIT_Y, 2]),
    jumper('2x1', 'orange', [-1, COCKPIT_Y + 3, 2]),
    roundPlate('1x1', 'yellow', [-0.5, COCKPIT_Y + 4, 2]),
    roundTile('1x1', 'white', [-0.5, COCKPIT_Y + 5, 2]),
  ),
  step(
    'On each side of the pilot, set an air vent in front of a black brick.',
    addMirrorX([
      brick('4x1', 'black', [2, COCKPIT_Y, 2]),
      holedBrick('4x1', 'blue', [2, COCKPIT_Y, 3], 'z'),
    ]),
  ),
  step(
    'Build the blue chest armor over both vents, sloping back at the top.',
    addMirrorX([
      brick('4x2', 'blue', [2, COCKPIT_Y + 3, 2]),
      slope('4x2', 'blue', [2, SHOULDER_Y, 2], 'front'),
    ]),
  ),
  step(
    'Line the front of the cockpit with glass, and add one more piece on each side.',
    addMirrorX(brick('1x1', 'transBlue', [1, COCKPIT_Y, 3])),
    repeatGroup(brick('1x1', 'transBlue', [-2, COCKPIT_Y, 4]), 4, [1, 0, 0]),
  ),
  step(
    'Slope the glass roof up over the pilot in two rows.',
    repeatGroup(
      addMirrorX(slope('2x2', 'transBlue', [0, COCKPIT_Y + 3, 3], 'front')),
      2,
      [0, 3, -1],
    ),
  ),
);
