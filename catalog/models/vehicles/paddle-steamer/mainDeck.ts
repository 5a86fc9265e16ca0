import {
  addMirrorX,
  createBrick,
  createHoledBrick,
  createRoundBrick,
  createRoundPlate,
  createStage,
  createStep,
  createWindowFrame,
  fillRing,
  mirrorX,
  repeatGroup,
} from '../../../authoring';
import { bay, createArcadeSteps, createEndBay, stackTwoCourses } from './arcades';
import { FRONT_ROW_Z, LEFT_EDGE_X, MAIN_DECK_Y, STERN_Z } from './layout';

const STRIPE_Y = MAIN_DECK_Y + 3;
const WINDOW_Y = STRIPE_Y + 1;

const engineRoomBase = [
  addMirrorX(
    repeatGroup(createBrick('1x6', 'white', [LEFT_EDGE_X, MAIN_DECK_Y, STERN_Z]), 2, [0, 0, 6]),
  ),
  repeatGroup(createBrick('8x1', 'white', [-4, MAIN_DECK_Y, STERN_Z]), 2, [0, 0, 11]),
];
const leftPiers = stackTwoCourses([
  repeatGroup(createBrick('2x1', 'white', [LEFT_EDGE_X, WINDOW_Y, STERN_Z]), 2, [0, 0, 11]),
  repeatGroup(createBrick('1x2', 'white', [LEFT_EDGE_X, WINDOW_Y, -12]), 2, [0, 0, 4]),
]);
const leftWindows = repeatGroup(
  createWindowFrame('1x2', 'darkBlue', [LEFT_EDGE_X, WINDOW_Y, -14], 'left'),
  3,
  [0, 0, 4],
);
const boiler = [
  createRoundBrick('2x2', 'darkGray', [-1, MAIN_DECK_Y, 2]),
  createRoundPlate('2x2', 'yellow', [-1, STRIPE_Y, 2]),
  stackTwoCourses(createRoundBrick('2x2', 'darkGray', [-1, STRIPE_Y + 1, 2])),
];

export const mainDeck = createStage(
  'Main deck',
  createStep(
    'Outline the engine room at the stern, right up to the edges of the deck.',
    engineRoomBase,
  ),
  createStep(
    'Run a yellow stripe around the top of it.',
    fillRing('plate', '10x12', 'yellow', [LEFT_EDGE_X, STRIPE_Y, STERN_Z], { on: engineRoomBase }),
  ),
  createStep('Stack four posts on the left wall, turning the corner at both ends.', leftPiers),
  createStep(
    'Fit windows between the posts, and close the back wall with a row of vents on top.',
    leftWindows,
    createBrick('6x1', 'white', [-3, WINDOW_Y, STERN_Z]),
    createHoledBrick('6x1', 'white', [-3, WINDOW_Y + 3, STERN_Z], 'z'),
  ),
  createStep('Stack four matching posts on the right wall.', mirrorX(leftPiers)),
  createStep(
    'Fit their windows, and close the front of the engine room.',
    mirrorX(leftWindows),
    stackTwoCourses(createBrick('6x1', 'white', [-3, WINDOW_Y, -4])),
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
  createStep(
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
  createStep(
    'Make the arched entrance at the front, between the two rows.',
    createEndBay([bay.columns, bay.capitals, bay.arch], MAIN_DECK_Y, FRONT_ROW_Z),
  ),
);
