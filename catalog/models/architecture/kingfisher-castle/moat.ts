import {
  addMirrorX,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillArea,
  mirrorX,
  mirrorZ,
  repeatGroup,
  splitSteps,
} from '../../../authoring';

const bed = fillArea('plate', '32x40', 'azure', [-16, 0, -20]);

// The island is offset from the bed's 8 × 8 grid, so that its plates join the bed's plates.
const ISLAND_CENTER_Z = -4;
const backLeftLawn = [
  createPlate('2x6', 'green', [-14, 1, -18]),
  createPlate('8x6', 'green', [-12, 1, -18]),
  createPlate('2x8', 'green', [-14, 1, -12]),
  createPlate('8x8', 'green', [-12, 1, -12]),
];
const backMiddleLawn = [
  createPlate('8x6', 'green', [-4, 1, -18]),
  createPlate('8x8', 'green', [-4, 1, -12]),
];
const frontLeftLawn = mirrorZ(backLeftLawn, ISLAND_CENTER_Z);
const leftShore = [
  createPlate('8x2', 'green', [-14, 1, 10]),
  createPlate('6x4', 'green', [-6, 1, 10]),
];
const outerBank = [
  createPlate('4x2', 'tan', [-2, 1, 18]),
  addMirrorX(createPlate('4x2', 'green', [-6, 1, 18])),
];

const backWater = [
  addMirrorX(createTile('2x2', 'azure', [-16, 1, -20])),
  repeatGroup(createTile('4x2', 'azure', [-14, 1, -20]), 7, [4, 0, 0]),
];
const leftWater = [
  repeatGroup(createTile('2x4', 'azure', [-16, 1, -18]), 9, [0, 0, 4]),
  createTile('2x2', 'azure', [-16, 1, 18]),
];
const lilyPad = [
  createRoundPlate('2x2', 'lime', [-14, 1, 14]),
  createRoundPlate('1x1', 'white', [-14, 2, 14]),
];
const swanBody = [
  createPlate('3x1', 'white', [-11, 1, 17]),
  createSlope('1x1', 'white', [-11, 2, 17], 'right'),
];
const swanHead = [
  createRoundBrick('1x1', 'white', [-9, 2, 17]),
  createPlate('2x1', 'orange', [-9, 5, 17]),
  createSlope('1x1', 'white', [-9, 6, 17], 'right'),
];
const frontLeftWater = fillArea('tile', '8x8', 'azure', [-14, 1, 12], {
  around: [lilyPad, swanBody],
});
const channel = repeatGroup(createTile('2x4', 'azure', [-6, 1, 14]), 6, [2, 0, 0]);

export const moat = createStage(
  'Moat and island',
  splitSteps(
    [
      'Clear a big space on the table, and lay two plates side by side for the back left of the moat.',
      'Add two on their right, to make a row of four.',
      'Start a second row in front, on the left. The plates stay loose until the island joins them.',
      'Finish the second row on the right.',
      'Push the left half of a third row up against the second.',
      'Complete the third row, keeping the edges straight.',
      'Begin the fourth row on the left.',
      'Carry it across to the right edge.',
      'Start the fifth and last row at the front left.',
      'Fill the front right corner, and the bottom of the moat is done.',
    ],
    bed,
  ),
  createStep(
    'Start the island two studs in from the back and the left, across the seams below.',
    backLeftLawn,
  ),
  createStep('Grow the grass to the right, over the middle seam.', backMiddleLawn),
  createStep(
    'Finish the back half of the island, two studs short of the right edge.',
    mirrorX(backLeftLawn),
  ),
  createStep('Bring the left side forward, with the deeper plates first.', frontLeftLawn),
  createStep(
    'Fill in the middle, where the courtyard will be.',
    mirrorZ(backMiddleLawn, ISLAND_CENTER_Z),
  ),
  createStep('Square off the island at the front right.', mirrorX(frontLeftLawn)),
  createStep(
    'Shape the left half of the front shore, which sticks out in the middle for the gate.',
    leftShore,
  ),
  createStep('Match it with the right half of the shore.', mirrorX(leftShore)),
  createStep(
    'Put the far bank on the very front edge, with a sandy road in the middle.',
    outerBank,
  ),
  splitSteps(
    [
      'Pour smooth water into the moat behind the island, starting in the left corner.',
      'Fill the rest of the back, out to the right corner.',
    ],
    backWater,
  ),
  splitSteps(
    ['Let the water run halfway down the left side.', 'Keep it flowing to the front left corner.'],
    leftWater,
  ),
  splitSteps(
    ['Flood the back half of the right side.', 'Bring that water to the front edge too.'],
    mirrorX(leftWater),
  ),
  createStep('Carry the water through the gap between the island and the bank.', channel),
  createStep(
    'In the front left corner, float a lily pad and the body of a swan, tail outward.',
    lilyPad,
    swanBody,
  ),
  splitSteps(
    ['Pour water around the lily pad on the left.', 'Fill the rest of that pool, around the swan.'],
    frontLeftWater,
  ),
  createStep(
    'Float a second lily pad and swan in the front right corner.',
    mirrorX([lilyPad, swanBody]),
  ),
  splitSteps(
    ['Surround the lily pad on the right with water.', 'Close the moat around the second swan.'],
    mirrorX(frontLeftWater),
  ),
  createStep(
    'Give both swans a neck, an orange beak and a head, facing each other.',
    addMirrorX(swanHead),
  ),
);
