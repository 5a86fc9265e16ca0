import {
  addMirrorX,
  fillArea,
  mirrorX,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  slope,
  splitSteps,
  stage,
  step,
  tile,
} from '../../../authoring';

const bed = fillArea('plate', '32x40', 'azure', [-16, 0, -20]);

/** Offset from the bed's 8 × 8 grid, so that these plates join the bed's plates. */
const island = [
  [-18, 4].map((z) => [
    repeatGroup(plate('8x6', 'green', [-12, 1, z]), 3, [8, 0, 0]),
    addMirrorX(plate('2x6', 'green', [-14, 1, z])),
  ]),
  [-12, -4].map((z) => [
    repeatGroup(plate('8x8', 'green', [-12, 1, z]), 3, [8, 0, 0]),
    addMirrorX(plate('2x8', 'green', [-14, 1, z])),
  ]),
];
const shore = addMirrorX([plate('8x2', 'green', [-14, 1, 10]), plate('6x4', 'green', [-6, 1, 10])]);
const outerBank = [
  plate('4x2', 'tan', [-2, 1, 18]),
  addMirrorX(plate('4x2', 'green', [-6, 1, 18])),
];

const backWater = [
  addMirrorX(tile('2x2', 'azure', [-16, 1, -20])),
  repeatGroup(tile('4x2', 'azure', [-14, 1, -20]), 7, [4, 0, 0]),
];
const leftWater = [
  repeatGroup(tile('2x4', 'azure', [-16, 1, -18]), 9, [0, 0, 4]),
  tile('2x2', 'azure', [-16, 1, 18]),
];
const lilyPad = [roundPlate('2x2', 'lime', [-14, 1, 14]), roundPlate('1x1', 'white', [-14, 2, 14])];
const swanBody = [
  plate('3x1', 'white', [-11, 1, 17]),
  slope('1x1', 'white', [-11, 2, 17], 'right'),
];
const swanHead = [
  roundBrick('1x1', 'white', [-9, 2, 17]),
  plate('2x1', 'orange', [-9, 5, 17]),
  slope('1x1', 'white', [-9, 6, 17], 'right'),
];
const frontLeftWater = fillArea('tile', '8x8', 'azure', [-14, 1, 12], {
  around: [lilyPad, swanBody],
});
const channel = repeatGroup(tile('2x4', 'azure', [-6, 1, 14]), 6, [2, 0, 0]);

export const moat = stage(
  'Moat and island',
  splitSteps(
    [
      'Clear a big space on the table, and lay four plates in a row for the back of the moat.',
      'Lay a second row right in front of them. They stay loose until the island joins them.',
      'Push a third row up against the second.',
      'Add a fourth row, keeping the edges straight.',
      'Finish the bottom of the moat with a fifth row at the front.',
    ],
    bed,
  ),
  splitSteps(
    [
      'Start the island two studs in from the back and the sides, across the seams below.',
      'Grow the island forward with a deeper row of grass.',
      'Add another row just like it, where the courtyard will be.',
      'Lay a narrower row of grass in front of that.',
    ],
    island,
  ),
  step('Shape the front shore, which sticks out in the middle for the gate.', shore),
  step('Put the far bank on the very front edge, with a sandy road in the middle.', outerBank),
  step('Fill the moat behind the island with smooth water.', backWater),
  step('Let the water run all the way down the left side.', leftWater),
  step('Flood the right side to match.', mirrorX(leftWater)),
  step('Carry the water through the gap between the island and the bank.', channel),
  step(
    'In each front corner, float a lily pad and the body of a swan, tail outward.',
    addMirrorX([lilyPad, swanBody]),
  ),
  splitSteps(
    ['Pour water around the lily pad on the left.', 'Fill the rest of that pool, around the swan.'],
    frontLeftWater,
  ),
  splitSteps(
    ['Surround the lily pad on the right with water.', 'Close the moat around the second swan.'],
    mirrorX(frontLeftWater),
  ),
  step(
    'Give both swans a neck, an orange beak and a head, facing each other.',
    addMirrorX(swanHead),
  ),
);
