import {
  addMirrorX,
  type Color,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  mirrorX,
  type ModelSource,
  type Piece,
  repeatGroup,
  splitSteps,
} from '../../authoring';

const HULL_Y = 1;
const DECK_Y = 4;
const CABIN_Y = 5;
const WHEELHOUSE_Y = 9;
const ROOF_Y = 15;

/** The hull's footprint in plates, from stern to bow. */
function createHullPlates(color: Color, y: number): Piece[] {
  return [
    createPlate('4x1', color, [-2, y, -8]),
    createPlate('6x4', color, [-3, y, -7]),
    createPlate('6x8', color, [-3, y, -3]),
    createPlate('4x2', color, [-2, y, 5]),
    createPlate('2x2', color, [-1, y, 7]),
  ];
}

const leftSide = [
  repeatGroup(
    [createBrick('1x2', 'blue', [-3, HULL_Y, -7]), createBrick('1x1', 'white', [-3, HULL_Y, -5])],
    3,
    [0, 0, 3],
  ),
  createBrick('1x3', 'blue', [-3, HULL_Y, 2]),
];

const hull = createStage(
  'Bottom and sides',
  splitSteps(
    [
      'Lay out the red bottom of the boat, starting at the narrow back end. Sailors call it the stern.',
      'Add two smaller plates to make the pointed front, called the bow.',
    ],
    createHullPlates('red', 0),
  ),
  createStep(
    'Join the stern plates with one blue brick, and the bow plates with three.',
    createBrick('4x2', 'blue', [-2, HULL_Y, -8]),
    addMirrorX(createBrick('1x3', 'blue', [-2, HULL_Y, 4])),
    createBrick('2x6', 'blue', [-1, HULL_Y, 3]),
  ),
  createStep('Build the left side, with three white bricks for little windows.', leftSide),
  createStep('Build the right side to match.', mirrorX(leftSide)),
  splitSteps(
    [
      'Cover the stern and the middle of the boat with the deck.',
      'Carry the deck out to the tip of the bow.',
    ],
    createHullPlates('tan', DECK_Y),
  ),
);

const cabin = createStage(
  'Deck and cabin',
  createStep(
    'At the stern, make the towing post with a bar across its top.',
    createPlate('2x1', 'black', [-1, CABIN_Y, -7]),
    createPlate('4x1', 'black', [-2, CABIN_Y + 1, -7]),
  ),
  createStep(
    'Wall in the cabin in the middle of the deck, with a sloping front.',
    createBrick('4x1', 'white', [-2, CABIN_Y, -4]),
    addMirrorX(createBrick('1x4', 'white', [-2, CABIN_Y, -3])),
    createSlope('4x2', 'white', [-2, CABIN_Y, 1], 'front'),
  ),
  createStep(
    'Sweep the bow upward to keep the waves off the deck.',
    addMirrorX(createSlope('1x2', 'blue', [-2, CABIN_Y, 5], 'back')),
    createBrick('2x2', 'blue', [-1, CABIN_Y, 7]),
    createPlate('2x2', 'white', [-1, CABIN_Y + 3, 7]),
  ),
  createStep(
    'Roof the cabin, and build the yellow smokestack at the back of the roof.',
    createPlate('4x6', 'red', [-2, CABIN_Y + 3, -4]),
    repeatGroup(createBrick('2x2', 'yellow', [-1, WHEELHOUSE_Y, -4]), 3, [0, 3, 0]),
  ),
  createStep(
    'Give the smokestack a red band and a smoky black top.',
    createPlate('2x2', 'red', [-1, WHEELHOUSE_Y + 9, -4]),
    createBrick('2x2', 'black', [-1, WHEELHOUSE_Y + 10, -4]),
  ),
);

const wheelhouse = createStage(
  'Wheelhouse',
  createStep(
    'At the front of the roof, start the wheelhouse, where the captain steers.',
    addMirrorX(createBrick('2x3', 'white', [-2, WHEELHOUSE_Y, -1])),
  ),
  createStep(
    'Raise its back wall, then put windows on the other three sides, between white corner posts.',
    createBrick('4x1', 'white', [-2, WHEELHOUSE_Y + 3, -1]),
    addMirrorX([
      createBrick('1x1', 'black', [-2, WHEELHOUSE_Y + 3, 0]),
      createBrick('1x1', 'white', [-2, WHEELHOUSE_Y + 3, 1]),
    ]),
    createBrick('2x1', 'black', [-1, WHEELHOUSE_Y + 3, 1]),
  ),
  createStep(
    'Put on the roof, and join its halves with the searchlight. The tug is ready for work.',
    addMirrorX(createPlate('2x3', 'red', [-2, ROOF_Y, -1])),
    createPlate('2x1', 'yellow', [-1, ROOF_Y + 1, 1]),
  ),
);

export const model: ModelSource = {
  title: 'Harbor Tugboat',
  description:
    'A stout little tug with a high bow, a lookout wheelhouse and a tall yellow smokestack. ' +
    'It uses only plain bricks, plates and slopes, so it can come out of a mixed tub.',
  stages: [hull, cabin, wheelhouse],
};
