import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  holedBrick,
  invertedSlope,
  mirrorX,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  stage,
  step,
  tile,
} from '../../../authoring';
import { STREET_Y } from './houseParts';

const QUAY_TOP_Y = 4;
const HULL_Y = 2;
const DECK_Y = 5;
const CABIN_Y = 6;
const CABIN_ROOF_Y = 9;

const backLeftWall = [
  repeatGroup(brick('6x1', 'darkGray', [-12, 1, -8]), 2, [6, 0, 0]),
  brick('1x8', 'darkGray', [-12, 1, -7]),
];
const leftWater = repeatGroup(tile('4x2', 'azure', [-12, 1, 2]), 3, [0, 0, 2]);

function createCanalPlates(x: number): Piece[] {
  return addMirrorZ(plate('8x8', 'azure', [x, 0, -8]));
}

export const quay = stage(
  'Canal wall',
  step('Start the canal with two plates, one in front of the other.', createCanalPlates(-12)),
  step('Push a second pair up against their right side.', createCanalPlates(-4)),
  step('Add a third pair, so that the canal is three plates wide.', createCanalPlates(4)),
  step(
    'Join the plates with a wall along half of the back edge and part of the left side.',
    backLeftWall,
  ),
  step(
    'Carry the wall along the rest of the back and around the right corner.',
    mirrorX(backLeftWall),
  ),
  step(
    "Set three supports inside, then close the front with the canal's stone wall.",
    repeatGroup(brick('4x2', 'darkGray', [-7, 1, -3]), 3, [5, 0, 0]),
    repeatGroup(brick('6x1', 'darkGray', [-12, 1, 1]), 4, [6, 0, 0]),
  ),
  step(
    "Cover the left end of the walls with the first house's floor, and half of the street in front.",
    plate('8x6', 'lightGray', [-12, QUAY_TOP_Y, -8]),
    repeatGroup(plate('6x4', 'lightGray', [-12, QUAY_TOP_Y, -2]), 2, [6, 0, 0]),
  ),
  step(
    'Lay the floors of the other two houses, and the rest of the street.',
    repeatGroup(plate('8x6', 'lightGray', [-4, QUAY_TOP_Y, -8]), 2, [8, 0, 0]),
    repeatGroup(plate('6x4', 'lightGray', [0, QUAY_TOP_Y, -2]), 2, [6, 0, 0]),
  ),
);

const streetLamp = [
  repeatGroup(roundBrick('1x1', 'black', [-11, STREET_Y, 1]), 2, [0, 3, 0]),
  roundBrick('1x1', 'transYellow', [-11, STREET_Y + 6, 1]),
  roundPlate('1x1', 'black', [-11, STREET_Y + 9, 1]),
];

export const streetAndBoat = stage(
  'Street and boat',
  step(
    'Pave the sidewalk past all three doors.',
    repeatGroup(tile('4x2', 'tan', [-12, STREET_Y, -2]), 6, [4, 0, 0]),
  ),
  step(
    'Stand a lamp near each end of the street, and two posts between them for tying up boats.',
    addMirrorX([streetLamp, cone('1x1', 'black', [-5, STREET_Y, 1])]),
  ),
  step(
    'Set a flower box on the street in front of the blue house, and another in front of the yellow one.',
    addMirrorX([
      plate('2x1', 'green', [7, STREET_Y, 1]),
      roundPlate('1x1', 'pink', [7, STREET_Y + 1, 1]),
      roundPlate('1x1', 'red', [8, STREET_Y + 1, 1]),
    ]),
  ),
  step('Smooth the water at the left end of the canal.', leftWater),
  step('Do the same at the right end.', mirrorX(leftWater)),
  step(
    'Run a strip of water along the stone wall, and another along the front edge.',
    addMirrorZ(
      [
        addMirrorX(tile('2x1', 'azure', [-8, 1, 2])),
        repeatGroup(tile('4x1', 'azure', [-6, 1, 2]), 3, [4, 0, 0]),
      ],
      5,
    ),
  ),
  step(
    'Leave a space for the boat, with water on the right and two streaks of white foam on the left.',
    repeatGroup(tile('2x4', 'azure', [4, 1, 3]), 2, [2, 0, 0]),
    addMirrorZ([tile('3x1', 'white', [-8, 1, 3]), tile('3x1', 'azure', [-8, 1, 4])], 5),
  ),
  step(
    "Lay the boat's white bottom in that space.",
    plate('8x4', 'white', [-5, 1, 3]),
    plate('1x2', 'white', [3, 1, 4]),
  ),
  step(
    'Build the green boat on top, with its back end hanging over on the left.',
    addMirrorZ(
      [
        invertedSlope('2x2', 'green', [-6, HULL_Y, 3], 'left'),
        brick('6x2', 'green', [-4, HULL_Y, 3]),
      ],
      5,
    ),
  ),
  step(
    'Bring the front of the boat to a point on the right.',
    addMirrorZ(invertedSlope('2x1', 'green', [2, HULL_Y, 3], 'right'), 5),
    brick('1x2', 'green', [2, HULL_Y, 4]),
    invertedSlope('3x2', 'green', [3, HULL_Y, 4], 'right'),
  ),
  step(
    'Lay the deck from end to end.',
    plate('4x4', 'nougat', [-6, DECK_Y, 3]),
    addMirrorZ(plate('6x1', 'nougat', [-2, DECK_Y, 3]), 5),
    plate('8x2', 'nougat', [-2, DECK_Y, 4]),
  ),
  step(
    'Add the long cabin with its row of round windows.',
    addMirrorZ(holedBrick('6x1', 'white', [-4, CABIN_Y, 4], 'z'), 5),
  ),
  step(
    'Roof the cabin in red, with a yellow chimney near its left end.',
    plate('2x2', 'red', [-4, CABIN_ROOF_Y, 4]),
    tile('4x2', 'red', [-2, CABIN_ROOF_Y, 4]),
    roundBrick('1x1', 'yellow', [-3, CABIN_ROOF_Y + 1, 5]),
  ),
  step(
    'Coil a rope on the front of the deck, and the boat is ready to go.',
    roundPlate('2x2', 'white', [3, CABIN_Y, 4]),
  ),
);
