import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createCone,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTallWindowFrame,
  createTile,
  mirrorX,
  type Piece,
  type Position,
  repeatGroup,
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

function createMechanic(position: Position): Piece[] {
  const mechanic = [
    createRoundBrick('1x1', 'orange', [0, 0, 0]),
    createRoundPlate('1x1', 'yellow', [0, 3, 0]),
    createRoundTile('1x1', 'white', [0, 4, 0]),
  ];
  return translateGroup(mechanic, position);
}

function createHazardStripe(z: number): Piece[] {
  return [
    ...repeatGroup(createTile('2x1', 'yellow', [-9, 1, z]), 5, [4, 0, 0]),
    ...repeatGroup(createTile('2x1', 'black', [-7, 1, z]), 4, [4, 0, 0]),
  ];
}

/** The floor plate of a tower story, and the four frames that stand on it. */
function createStory(storyIndex: number): Piece[] {
  const floor =
    storyIndex === PLATFORM_STORY_INDEX
      ? createPlate('8x6', 'lightGray', [-4, -1, 0])
      : createPlate('4x6', 'lightGray', [0, -1, 0]);
  const story = [
    floor,
    addMirrorZ(createTallWindowFrame('4x1', 'lightGray', [0, 0, 0], 'back'), 3),
    addMirrorX(createTallWindowFrame('1x4', 'lightGray', [0, 0, 1], 'left'), 2),
  ];
  return translateGroup(story, [TOWER_X, PAD_Y + storyIndex * STORY_HEIGHT_PLATES, TOWER_Z]);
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
    'Tie on the last two floor plates with walkways, one at the back and one near the front.',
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

export const gantry = createStage(
  'Repair tower',
  createStep(
    'Start the repair tower between the walkways, with four gray frames on a floor plate.',
    createStory(0),
  ),
  createStep('Add a second story just like the first.', createStory(1)),
  createStep(
    'The third story has a wider floor, which reaches toward the robot as a work platform.',
    createStory(2),
  ),
  createStep(
    'Put a railing along the front of that platform.',
    repeatGroup(
      createRoundBrick('1x1', 'yellow', [TOWER_X - 4, PLATFORM_Y, TOWER_Z + 5]),
      2,
      [3, 0, 0],
    ),
    createTile('4x1', 'yellow', [TOWER_X - 4, PLATFORM_Y + 3, TOWER_Z + 5]),
  ),
  createStep('The fourth story is level with the hips.', createStory(3)),
  createStep('One more brings the tower up to the chest.', createStory(4)),
  createStep(
    'Lay the top deck, overhanging at the front, and stand three posts along its right edge.',
    createPlate('4x8', 'lightGray', [TOWER_X, DECK_Y - 1, TOWER_Z]),
    [0, 4, 7].map((offset) =>
      createRoundBrick('1x1', 'yellow', [TOWER_X + 3, DECK_Y, TOWER_Z + offset]),
    ),
  ),
  createStep(
    'Run the handrail over the posts, with a warning light at each end.',
    createPlate('1x8', 'yellow', [TOWER_X + 3, DECK_Y + 3, TOWER_Z]),
    repeatGroup(createCone('1x1', 'orange', [TOWER_X + 3, DECK_Y + 4, TOWER_Z]), 2, [0, 0, 7]),
  ),
  createStep(
    'Send a mechanic up to the deck, with a screen to watch.',
    createSlope('2x2', 'transBlue', [TOWER_X, DECK_Y, TOWER_Z], 'front'),
    createMechanic([TOWER_X + 1, DECK_Y, TOWER_Z + 6]),
  ),
);

export const groundCrew = createStage(
  'Ground crew',
  createStep(
    'Leave two fuel barrels in the front right corner.',
    repeatGroup(
      [
        createRoundBrick('2x2', 'blue', [15, 1, 5]),
        createRoundPlate('2x2', 'white', [15, 4, 5]),
        createRoundPlate('2x2', 'blue', [15, 5, 5]),
      ],
      2,
      [3, 0, 0],
    ),
  ),
  createStep(
    'Stand one mechanic in front of the pad and one by the barrels. Cleared for takeoff!',
    createMechanic([0, 1, 7]),
    createMechanic([12, 1, 6]),
  ),
);
