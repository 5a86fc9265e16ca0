import {
  addMirrorZ,
  createBrick,
  createCone,
  createPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  mirrorX,
  type Piece,
  repeatGroup,
} from '../../../authoring';
import { createMechanic } from './groundCrew';

const rightPadPlates = [
  createPlate('8x4', 'lightGray', [0, 1, -6]),
  createPlate('8x8', 'lightGray', [0, 1, -2]),
];
const rightBorder = [
  repeatGroup(createTile('1x4', 'black', [8, 1, -6]), 2, [0, 0, 8]),
  createTile('1x4', 'yellow', [8, 1, -2]),
  addMirrorZ([createPlate('1x1', 'white', [9, 1, 6]), createCone('1x1', 'orange', [9, 2, 6])]),
];

function createGroundPlates(x: number): Piece[] {
  return addMirrorZ(createPlate('8x8', 'darkGray', [x, 0, -8]));
}

function createHazardStripe(z: number): Piece[] {
  return [
    ...repeatGroup(createTile('2x1', 'yellow', [-9, 1, z]), 5, [4, 0, 0]),
    ...repeatGroup(createTile('2x1', 'black', [-7, 1, z]), 4, [4, 0, 0]),
  ];
}

export const launchPad = createStage(
  'Launch pad',
  createStep(
    'Start the ground with two plates, one in front of the other.',
    createGroundPlates(-12),
  ),
  createStep('Push a second pair up against their right side.', createGroundPlates(-4)),
  createStep(
    'Join all four with half of the pale launch pad, four studs from the left and two from the back.',
    mirrorX(rightPadPlates),
  ),
  createStep('Widen the ground with a third pair of plates.', createGroundPlates(4)),
  createStep('Tie them on with the other half of the pad.', rightPadPlates),
  createStep(
    'Lay the last pair on the right, where the repair tower will stand.',
    createGroundPlates(12),
  ),
  createStep(
    'Tie on the last two ground plates with walkways, one at the back and one near the front.',
    [-8, 2].map((z) => repeatGroup(createTile('4x2', 'lightGray', [10, 1, z]), 2, [4, 0, 0])),
  ),
  createStep(
    'Paint a yellow and black warning stripe along the back of the pad.',
    createHazardStripe(-7),
  ),
  createStep('Paint another along the front.', createHazardStripe(6)),
  createStep(
    'Close the border down the left side, with a safety cone beside each corner.',
    mirrorX(rightBorder),
  ),
  createStep('Give the right side its border and cones too.', rightBorder),
  createStep(
    'Stack three crates of spare parts between the walkways.',
    repeatGroup(createBrick('2x2', 'white', [11, 1, -3]), 2, [0, 0, 2]),
    repeatGroup(createTile('2x1', 'blue', [11, 4, -3]), 2, [0, 0, 3]),
    createBrick('2x2', 'white', [11, 4, -2]),
    createTile('2x2', 'blue', [11, 7, -2]),
  ),
  createStep(
    'Set up the control desk at the left edge, with a tiny worker behind it.',
    createSlope('2x2', 'white', [-12, 1, 3], 'back'),
    createMechanic([-12, 1, 1]),
  ),
);
