import {
  addMirrorX,
  addMirrorZ,
  brick,
  cone,
  mirrorX,
  type Piece,
  plate,
  type Position,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  slope,
  stage,
  step,
  tallWindowFrame,
  tile,
  translateGroup,
} from '../../../authoring';
import { PAD_Y } from './levels';

const TOWER_X = 15;
const TOWER_Z = -5;
const STORY_HEIGHT_PLATES = 10;
const PLATFORM_STORY_INDEX = 2;
const PLATFORM_Y = PAD_Y + PLATFORM_STORY_INDEX * STORY_HEIGHT_PLATES;
const DECK_Y = PAD_Y + 5 * STORY_HEIGHT_PLATES;

const rightPadPlates = [
  plate('8x4', 'lightGray', [0, 1, -6]),
  plate('8x8', 'lightGray', [0, 1, -2]),
];
const rightBorder = [
  repeatGroup(tile('1x4', 'black', [8, 1, -6]), 2, [0, 0, 8]),
  tile('1x4', 'yellow', [8, 1, -2]),
  addMirrorZ([plate('1x1', 'white', [9, 1, 6]), cone('1x1', 'orange', [9, 2, 6])]),
];

function createGroundPlates(x: number): Piece[] {
  return addMirrorZ(plate('8x8', 'darkGray', [x, 0, -8]));
}

function createMechanic(position: Position): Piece[] {
  const mechanic = [
    roundBrick('1x1', 'orange', [0, 0, 0]),
    roundPlate('1x1', 'yellow', [0, 3, 0]),
    roundTile('1x1', 'white', [0, 4, 0]),
  ];
  return translateGroup(mechanic, position);
}

function createHazardStripe(z: number): Piece[] {
  return [
    ...repeatGroup(tile('2x1', 'yellow', [-9, 1, z]), 5, [4, 0, 0]),
    ...repeatGroup(tile('2x1', 'black', [-7, 1, z]), 4, [4, 0, 0]),
  ];
}

/** The floor plate of a tower story, and the four frames that stand on it. */
function createStory(storyIndex: number): Piece[] {
  const floor =
    storyIndex === PLATFORM_STORY_INDEX
      ? plate('8x6', 'lightGray', [-4, -1, 0])
      : plate('4x6', 'lightGray', [0, -1, 0]);
  const story = [
    floor,
    addMirrorZ(tallWindowFrame('4x1', 'lightGray', [0, 0, 0], 'back'), 3),
    addMirrorX(tallWindowFrame('1x4', 'lightGray', [0, 0, 1], 'left'), 2),
  ];
  return translateGroup(story, [TOWER_X, PAD_Y + storyIndex * STORY_HEIGHT_PLATES, TOWER_Z]);
}

export const launchPad = stage(
  'Launch pad',
  step('Start the ground with two plates, one in front of the other.', createGroundPlates(-12)),
  step('Push a second pair up against their right side.', createGroundPlates(-4)),
  step(
    'Join all four with half of the pale launch pad, four studs from the left and two from the back.',
    mirrorX(rightPadPlates),
  ),
  step('Widen the ground with a third pair of plates.', createGroundPlates(4)),
  step('Tie them on with the other half of the pad.', rightPadPlates),
  step(
    'Lay the last pair on the right, where the repair tower will stand.',
    createGroundPlates(12),
  ),
  step(
    'Tie on the last two floor plates with walkways, one at the back and one near the front.',
    [-8, 2].map((z) => repeatGroup(tile('4x2', 'lightGray', [10, 1, z]), 2, [4, 0, 0])),
  ),
  step(
    'Paint a yellow and black warning stripe along the back of the pad.',
    createHazardStripe(-7),
  ),
  step('Paint another along the front.', createHazardStripe(6)),
  step(
    'Close the border down the left side, with a safety cone beside each corner.',
    mirrorX(rightBorder),
  ),
  step('Give the right side its border and cones too.', rightBorder),
  step(
    'Stack three crates of spare parts between the walkways.',
    repeatGroup(brick('2x2', 'white', [11, 1, -3]), 2, [0, 0, 2]),
    repeatGroup(tile('2x1', 'blue', [11, 4, -3]), 2, [0, 0, 3]),
    brick('2x2', 'white', [11, 4, -2]),
    tile('2x2', 'blue', [11, 7, -2]),
  ),
  step(
    'Set up the control desk at the left edge, with a tiny worker behind it.',
    slope('2x2', 'white', [-12, 1, 3], 'back'),
    createMechanic([-12, 1, 1]),
  ),
);

export const gantry = stage(
  'Repair tower',
  step(
    'Start the repair tower between the walkways, with four gray frames on a floor plate.',
    createStory(0),
  ),
  step('Add a second story just like the first.', createStory(1)),
  step(
    'The third story has a wider floor, which reaches toward the robot as a work platform.',
    createStory(2),
  ),
  step(
    'Put a railing along the front of that platform.',
    repeatGroup(roundBrick('1x1', 'yellow', [TOWER_X - 4, PLATFORM_Y, TOWER_Z + 5]), 2, [3, 0, 0]),
    tile('4x1', 'yellow', [TOWER_X - 4, PLATFORM_Y + 3, TOWER_Z + 5]),
  ),
  step('The fourth story is level with the hips.', createStory(3)),
  step('One more brings the tower up to the chest.', createStory(4)),
  step(
    'Lay the top deck, overhanging at the front, and stand three posts along its right edge.',
    plate('4x8', 'lightGray', [TOWER_X, DECK_Y - 1, TOWER_Z]),
    [0, 4, 7].map((offset) => roundBrick('1x1', 'yellow', [TOWER_X + 3, DECK_Y, TOWER_Z + offset])),
  ),
  step(
    'Run the handrail over the posts, with a warning light at each end.',
    plate('1x8', 'yellow', [TOWER_X + 3, DECK_Y + 3, TOWER_Z]),
    repeatGroup(cone('1x1', 'orange', [TOWER_X + 3, DECK_Y + 4, TOWER_Z]), 2, [0, 0, 7]),
  ),
  step(
    'Send a mechanic up to the deck, with a screen to watch.',
    slope('2x2', 'transBlue', [TOWER_X, DECK_Y, TOWER_Z], 'front'),
    createMechanic([TOWER_X + 1, DECK_Y, TOWER_Z + 6]),
  ),
);

export const groundCrew = stage(
  'Ground crew',
  step(
    'Leave two fuel barrels in the front right corner.',
    repeatGroup(
      [
        roundBrick('2x2', 'blue', [15, 1, 5]),
        roundPlate('2x2', 'white', [15, 4, 5]),
        roundPlate('2x2', 'blue', [15, 5, 5]),
      ],
      2,
      [3, 0, 0],
    ),
  ),
  step(
    'Stand one mechanic in front of the pad and one by the barrels. Cleared for takeoff!',
    createMechanic([0, 1, 7]),
    createMechanic([12, 1, 6]),
  ),
);
