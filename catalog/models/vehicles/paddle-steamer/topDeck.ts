import {
  addMirrorX,
  createBrick,
  createCone,
  createHoledBrick,
  createInvertedSlope,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createTile,
  fillRing,
  type Group,
  mirrorX,
  type Piece,
  repeatGroup,
  translateGroup,
} from '../../../authoring';
import { FRONT_ROW_Z, getBayZ, LEFT_EDGE_X, STERN_Z, TOP_DECK_Y } from './layout';

const HANDRAIL_Y = TOP_DECK_Y + 3;

function createLeftRailing(bayIndex: number): Piece[] {
  const z = getBayZ(bayIndex);
  return [
    ...repeatGroup(createRoundBrick('1x1', 'white', [LEFT_EDGE_X, TOP_DECK_Y, z]), 2, [0, 0, 5]),
    ...repeatGroup(createCone('1x1', 'white', [LEFT_EDGE_X, TOP_DECK_Y, z + 2]), 2, [0, 0, 1]),
    createTile('1x6', 'white', [LEFT_EDGE_X, HANDRAIL_Y, z]),
  ];
}

function createEndRailing(z: number): Piece[] {
  return [
    ...addMirrorX([
      createRoundBrick('1x1', 'white', [-3, TOP_DECK_Y, z]),
      createCone('1x1', 'white', [-1, TOP_DECK_Y, z]),
    ]),
    createTile('6x1', 'white', [-3, HANDRAIL_Y, z]),
  ];
}

/** Copies a group defined from z = 0 into the two bays that have no railing. */
function repeatInLifeboatBays(group: Group): Piece[] {
  return [1, 3].flatMap((bayIndex) => translateGroup(group, [0, 0, getBayZ(bayIndex)]));
}

const leftLifeboatHulls = repeatInLifeboatBays([
  createInvertedSlope('2x2', 'orange', [LEFT_EDGE_X, TOP_DECK_Y, 0], 'back'),
  createBrick('2x2', 'orange', [LEFT_EDGE_X, TOP_DECK_Y, 2]),
  createInvertedSlope('2x2', 'orange', [LEFT_EDGE_X, TOP_DECK_Y, 4], 'front'),
]);
const leftLifeboatCovers = repeatInLifeboatBays([
  createSlope('2x1', 'orange', [LEFT_EDGE_X, HANDRAIL_Y, 0], 'front'),
  createTile('2x4', 'white', [LEFT_EDGE_X, HANDRAIL_Y, 1]),
  createSlope('2x1', 'orange', [LEFT_EDGE_X, HANDRAIL_Y, 5], 'back'),
]);

export const topDeck = createStage(
  'Top deck',
  createStep(
    'Put up a railing at the back left corner: four posts and a handrail.',
    createLeftRailing(0),
  ),
  createStep(
    'Add two more along the left edge, leaving six studs before each.',
    [2, 4].map(createLeftRailing),
  ),
  createStep('Build an orange lifeboat in each of the gaps.', leftLifeboatHulls),
  createStep(
    'Raise the ends of both boats, and stretch a white cover between them.',
    leftLifeboatCovers,
  ),
  createStep('Run a railing across the stern.', createEndRailing(STERN_Z)),
  createStep(
    'Set out two deck chairs, facing the stern railing.',
    addMirrorX([
      createTile('1x2', 'blue', [-2, TOP_DECK_Y, -13]),
      createSlope('1x1', 'blue', [-2, TOP_DECK_Y, -11], 'back'),
    ]),
  ),
  createStep(
    "Outline the crew's cabin down the middle of the deck.",
    fillRing('brick', '4x14', 'white', [-2, TOP_DECK_Y, -8]),
  ),
  createStep(
    'Add a row of little round windows all the way around it.',
    repeatGroup(createHoledBrick('4x1', 'white', [-2, TOP_DECK_Y + 3, -8], 'z'), 2, [0, 0, 13]),
    addMirrorX(
      repeatGroup(createHoledBrick('1x6', 'white', [-2, TOP_DECK_Y + 3, -7], 'x'), 2, [0, 0, 6]),
    ),
  ),
);

export const railings = createStage(
  'Railings',
  createStep('Start the right railing at the stern.', mirrorX(createLeftRailing(0))),
  createStep(
    'Add its other two lengths, opposite those on the left.',
    mirrorX([2, 4].map(createLeftRailing)),
  ),
  createStep('Build two more lifeboats in these gaps.', mirrorX(leftLifeboatHulls)),
  createStep('Give them their raised ends and covers.', mirrorX(leftLifeboatCovers)),
  createStep(
    'Close the front of the top deck with the last railing.',
    createEndRailing(FRONT_ROW_Z),
  ),
);
