import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createHoledBrick,
  createInvertedSlope,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  createTile,
  mirrorX,
  type Piece,
  repeatGroup,
} from '../../../authoring';
import { STREET_Y } from './houseParts';

const QUAY_TOP_Y = 4;
const HULL_Y = 2;
const DECK_Y = 5;
const CABIN_Y = 6;
const CABIN_ROOF_Y = 9;

const backLeftWall = [
  repeatGroup(createBrick('6x1', 'darkGray', [-12, 1, -8]), 2, [6, 0, 0]),
  createBrick('1x8', 'darkGray', [-12, 1, -7]),
];
const leftWater = repeatGroup(createTile('4x2', 'azure', [-12, 1, 2]), 3, [0, 0, 2]);

function createCanalPlates(x: number): Piece[] {
  return addMirrorZ(createPlate('8x8', 'azure', [x, 0, -8]));
}

export const quay = createStage(
  'Canal wall',
  createStep('Start the canal with two plates, one in front of the other.', createCanalPlates(-12)),
  createStep('Push a second pair up against their right side.', createCanalPlates(-4)),
  createStep('Add a third pair, so that the canal is three plates wide.', createCanalPlates(4)),
  createStep(
    'Join the plates with a wall along half of the back edge and part of the left side.',
    backLeftWall,
  ),
  createStep(
    'Carry the wall along the rest of the back and around the right corner.',
    mirrorX(backLeftWall),
  ),
  createStep(
    "Set three supports inside, then close the front with the canal's stone wall.",
    repeatGroup(createBrick('4x2', 'darkGray', [-7, 1, -3]), 3, [5, 0, 0]),
    repeatGroup(createBrick('6x1', 'darkGray', [-12, 1, 1]), 4, [6, 0, 0]),
  ),
  createStep(
    "Cover the left end of the walls with the first house's floor, and half of the street in front.",
    createPlate('8x6', 'lightGray', [-12, QUAY_TOP_Y, -8]),
    repeatGroup(createPlate('6x4', 'lightGray', [-12, QUAY_TOP_Y, -2]), 2, [6, 0, 0]),
  ),
  createStep(
    'Lay the floors of the other two houses, and the rest of the street.',
    repeatGroup(createPlate('8x6', 'lightGray', [-4, QUAY_TOP_Y, -8]), 2, [8, 0, 0]),
    repeatGroup(createPlate('6x4', 'lightGray', [0, QUAY_TOP_Y, -2]), 2, [6, 0, 0]),
  ),
);

const streetLamp = [
  repeatGroup(createRoundBrick('1x1', 'black', [-11, STREET_Y, 1]), 2, [0, 3, 0]),
  createRoundBrick('1x1', 'transYellow', [-11, STREET_Y + 6, 1]),
  createRoundPlate('1x1', 'black', [-11, STREET_Y + 9, 1]),
];

export const streetAndBoat = createStage(
  'Street and boat',
  createStep(
    'Pave the sidewalk past all three doors.',
    repeatGroup(createTile('4x2', 'tan', [-12, STREET_Y, -2]), 6, [4, 0, 0]),
  ),
  createStep(
    'Stand a lamp near each end of the street, and two posts between them for tying up boats.',
    addMirrorX([streetLamp, createCone('1x1', 'black', [-5, STREET_Y, 1])]),
  ),
  createStep(
    'Set a flower box on the street in front of the blue house, and another in front of the yellow one.',
    addMirrorX([
      createPlate('2x1', 'green', [7, STREET_Y, 1]),
      createRoundPlate('1x1', 'pink', [7, STREET_Y + 1, 1]),
      createRoundPlate('1x1', 'red', [8, STREET_Y + 1, 1]),
    ]),
  ),
  createStep('Smooth the water at the left end of the canal.', leftWater),
  createStep('Do the same at the right end.', mirrorX(leftWater)),
  createStep(
    'Run a strip of water along the stone wall, and another along the front edge.',
    addMirrorZ(
      [
        addMirrorX(createTile('2x1', 'azure', [-8, 1, 2])),
        repeatGroup(createTile('4x1', 'azure', [-6, 1, 2]), 3, [4, 0, 0]),
      ],
      5,
    ),
  ),
  createStep(
    'Leave a space for the boat, with water on the right and two streaks of white foam on the left.',
    repeatGroup(createTile('2x4', 'azure', [4, 1, 3]), 2, [2, 0, 0]),
    addMirrorZ([createTile('3x1', 'white', [-8, 1, 3]), createTile('3x1', 'azure', [-8, 1, 4])], 5),
  ),
  createStep(
    "Lay the boat's white bottom in that space.",
    createPlate('8x4', 'white', [-5, 1, 3]),
    createPlate('1x2', 'white', [3, 1, 4]),
  ),
  createStep(
    'Build the green boat on top, with its back end hanging over on the left.',
    addMirrorZ(
      [
        createInvertedSlope('2x2', 'green', [-6, HULL_Y, 3], 'left'),
        createBrick('6x2', 'green', [-4, HULL_Y, 3]),
      ],
      5,
    ),
  ),
  createStep(
    'Bring the front of the boat to a point on the right.',
    addMirrorZ(createInvertedSlope('2x1', 'green', [2, HULL_Y, 3], 'right'), 5),
    createBrick('1x2', 'green', [2, HULL_Y, 4]),
    createInvertedSlope('3x2', 'green', [3, HULL_Y, 4], 'right'),
  ),
  createStep(
    'Lay the deck from end to end.',
    createPlate('4x4', 'nougat', [-6, DECK_Y, 3]),
    addMirrorZ(createPlate('6x1', 'nougat', [-2, DECK_Y, 3]), 5),
    createPlate('8x2', 'nougat', [-2, DECK_Y, 4]),
  ),
  createStep(
    'Add the long cabin with its row of round windows.',
    addMirrorZ(createHoledBrick('6x1', 'white', [-4, CABIN_Y, 4], 'z'), 5),
  ),
  createStep(
    'Roof the cabin in red, with a yellow chimney near its left end.',
    createPlate('2x2', 'red', [-4, CABIN_ROOF_Y, 4]),
    createTile('4x2', 'red', [-2, CABIN_ROOF_Y, 4]),
    createRoundBrick('1x1', 'yellow', [-3, CABIN_ROOF_Y + 1, 5]),
  ),
  createStep(
    'Coil a rope on the front of the deck, and the boat is ready to go.',
    createRoundPlate('2x2', 'white', [3, CABIN_Y, 4]),
  ),
);
