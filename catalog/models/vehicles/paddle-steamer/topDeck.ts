import {
  addMirrorX,
  createBrick,
  createCone,
  createCornerSlope,
  createHoledBrick,
  createInvertedSlope,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createSlope,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  fillRing,
  type Group,
  mirrorX,
  type Piece,
  repeatAround,
  repeatGroup,
  splitSteps,
  translateGroup,
} from '../../../authoring';
import { getBayZ, LEFT_EDGE_X, STERN_Z, TOP_DECK_Y } from './layout';

const HANDRAIL_Y = TOP_DECK_Y + 3;
const CABIN_ROOF_Y = TOP_DECK_Y + 6;
const PILOTHOUSE_Y = CABIN_ROOF_Y + 1;
const PILOTHOUSE_ROOF_Y = PILOTHOUSE_Y + 6;
const BRACE_Y = TOP_DECK_Y + 18;
const CROWN_Y = BRACE_Y + 10;
const FUNNEL_Z = 10;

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

export const pilothouse = createStage(
  "Pilot's room",
  createStep(
    "Roof the crew's cabin in red, with two skylights toward the back.",
    createPlate('4x8', 'red', [-2, CABIN_ROOF_Y, -8]),
    createPlate('4x6', 'red', [-2, CABIN_ROOF_Y, 0]),
    repeatGroup(createTile('2x2', 'white', [-1, PILOTHOUSE_Y, -7]), 2, [0, 0, 4]),
  ),
  createStep(
    "The pilot steers from the front of that roof. Stand the back and side windows of the pilot's room.",
    addMirrorX([
      createWindowFrame('2x1', 'white', [-2, PILOTHOUSE_Y, 1], 'back'),
      createWindowFrame('1x2', 'white', [-2, PILOTHOUSE_Y, 2], 'left'),
    ]),
  ),
  createStep(
    'Add the two front windows, and hold all six with the ceiling.',
    addMirrorX(createWindowFrame('2x1', 'white', [-2, PILOTHOUSE_Y, 4], 'front')),
    createPlate('4x4', 'red', [-2, PILOTHOUSE_ROOF_Y, 1]),
  ),
  splitSteps(
    ['Slope the back of the roof down to both corners.', 'Complete the roof at the front.'],
    repeatAround(createCornerSlope('red', [0, PILOTHOUSE_ROOF_Y + 1, 3], 'frontRight'), [0, 3]),
  ),
  createStep(
    'Top it with the yellow steam whistle.',
    createJumper('2x2', 'white', [-1, PILOTHOUSE_ROOF_Y + 4, 2]),
    createCone('1x1', 'yellow', [-0.5, PILOTHOUSE_ROOF_Y + 5, 2.5]),
  ),
);

function createFunnelCourses(y: number, courseCount: number): Piece[] {
  return addMirrorX(
    repeatGroup(createRoundBrick('2x2', 'black', [-4, y, FUNNEL_Z]), courseCount, [0, 3, 0]),
  );
}

export const funnels = createStage(
  'Smokestacks',
  createStep(
    "Start two smokestacks ahead of the pilot's room, each on a red foot.",
    addMirrorX(createRoundBrick('2x2', 'red', [-4, TOP_DECK_Y, FUNNEL_Z])),
    createFunnelCourses(TOP_DECK_Y + 3, 2),
  ),
  createStep('Stack each one three bricks higher.', createFunnelCourses(TOP_DECK_Y + 9, 3)),
  createStep(
    'Steady them with a yellow bar from one to the other.',
    createPlate('8x1', 'yellow', [-4, BRACE_Y, FUNNEL_Z]),
    addMirrorX(createPlate('2x1', 'yellow', [-4, BRACE_Y, FUNNEL_Z + 1])),
  ),
  createStep(
    'Build both smokestacks three more bricks above the bar.',
    createFunnelCourses(BRACE_Y + 1, 3),
  ),
  createStep(
    'Crown each smokestack with a yellow ring and four points.',
    addMirrorX([
      createRoundPlate('2x2', 'yellow', [-4, CROWN_Y, FUNNEL_Z]),
      repeatAround(createCone('1x1', 'yellow', [-4, CROWN_Y + 1, FUNNEL_Z]), [-3, FUNNEL_Z + 1]),
    ]),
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
  createStep('Close the front of the top deck with the last railing.', createEndRailing(14)),
);
