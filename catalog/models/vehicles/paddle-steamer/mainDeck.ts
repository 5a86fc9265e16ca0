import {
  addMirrorX,
  brick,
  fillRing,
  holedBrick,
  mirrorX,
  repeatGroup,
  roundBrick,
  roundPlate,
  stage,
  step,
  windowFrame,
} from '../../../authoring';
import { bay, createArcadeSteps, createEndBay, stackTwoCourses } from './arcades';
import { LEFT_EDGE_X, MAIN_DECK_Y, STERN_Z } from './layout';

const STRIPE_Y = MAIN_DECK_Y + 3;
const WINDOW_Y = STRIPE_Y + 1;

const engineRoomBase = [
  addMirrorX(repeatGroup(brick('1x6', 'white', [LEFT_EDGE_X, MAIN_DECK_Y, STERN_Z]), 2, [0, 0, 6])),
  repeatGroup(brick('8x1', 'white', [-4, MAIN_DECK_Y, STERN_Z]), 2, [0, 0, 11]),
];
const leftPiers = stackTwoCourses([
  repeatGroup(brick('2x1', 'white', [LEFT_EDGE_X, WINDOW_Y, STERN_Z]), 2, [0, 0, 11]),
  repeatGroup(brick('1x2', 'white', [LEFT_EDGE_X, WINDOW_Y, -12]), 2, [0, 0, 4]),
]);
const leftWindows = repeatGroup(
  windowFrame('1x2', 'darkBlue', [LEFT_EDGE_X, WINDOW_Y, -14], 'left'),
  3,
  [0, 0, 4],
);
const boiler = [
  roundBrick('2x2', 'darkGray', [-1, MAIN_DECK_Y, 2]),
  roundPlate('2x2', 'yellow', [-1, STRIPE_Y, 2]),
  stackTwoCourses(roundBrick('2x2', 'darkGray', [-1, STRIPE_Y + 1, 2])),
];

export const mainDeck = stage(
  'Main deck',
  step('Outline the engine room at the stern, right up to the edges of the deck.', engineRoomBase),
  step(
    'Run a yellow stripe around the top of it.',
    fillRing('plate', '10x12', 'yellow', [LEFT_EDGE_X, STRIPE_Y, STERN_Z], { on: engineRoomBase }),
  ),
  step('Stack four posts on the left wall, turning the corner at both ends.', leftPiers),
  step(
    'Fit windows between the posts, and close the back wall with a row of vents on top.',
    leftWindows,
    brick('6x1', 'white', [-3, WINDOW_Y, STERN_Z]),
    holedBrick('6x1', 'white', [-3, WINDOW_Y + 3, STERN_Z], 'z'),
  ),
  step('Stack four matching posts on the right wall.', mirrorX(leftPiers)),
  step(
    'Fit their windows, and close the front of the engine room.',
    mirrorX(leftWindows),
    stackTwoCourses(brick('6x1', 'white', [-3, WINDOW_Y, -4])),
  ),
  createArcadeSteps({
    side: 'left',
    floorY: MAIN_DECK_Y,
    firstBayIndex: 2,
    bayTexts: [
      'Ahead of the engine room on the left, stand a fancy railing between two round columns.',
      'Add a second railing and its columns ahead of the first.',
      'A third set takes the row up to the bow.',
    ],
    capitalTexts: ['Put a yellow cap on each of the six columns.'],
    archTexts: ['Join the columns with an arch over each railing.'],
  }),
  step(
    'Stand two boilers along the middle of the deck. They make the steam that turns the wheel.',
    repeatGroup(boiler, 2, [0, 0, 8]),
  ),
  createArcadeSteps({
    side: 'right',
    floorY: MAIN_DECK_Y,
    firstBayIndex: 2,
    bayTexts: [
      'Start the same row of railings on the right, against the engine room.',
      'Add the middle railing, with a column at each end.',
      'Finish the right row at the bow.',
    ],
    capitalTexts: ['Cap these six columns in yellow too.'],
    archTexts: ['Join them in pairs with three more arches.'],
  }),
  step(
    'Make the arched entrance at the front, between the two rows.',
    createEndBay([bay.columns, bay.capitals, bay.arch], MAIN_DECK_Y, 14),
  ),
);
