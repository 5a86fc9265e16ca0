import {
  addMirrorX,
  brick,
  type Color,
  mirrorX,
  type ModelSource,
  type Piece,
  plate,
  repeatGroup,
  slope,
  splitSteps,
  stage,
  step,
} from '../../authoring';

const HULL_Y = 1;
const DECK_Y = 4;
const CABIN_Y = 5;
const WHEELHOUSE_Y = 9;
const ROOF_Y = 15;

/** The hull's footprint in plates, from stern to bow. */
function createHullPlates(color: Color, y: number): Piece[] {
  return [
    plate('4x1', color, [-2, y, -8]),
    plate('6x4', color, [-3, y, -7]),
    plate('6x8', color, [-3, y, -3]),
    plate('4x2', color, [-2, y, 5]),
    plate('2x2', color, [-1, y, 7]),
  ];
}

const leftSide = [
  repeatGroup(
    [brick('1x2', 'blue', [-3, HULL_Y, -7]), brick('1x1', 'white', [-3, HULL_Y, -5])],
    3,
    [0, 0, 3],
  ),
  brick('1x3', 'blue', [-3, HULL_Y, 2]),
];

const hull = stage(
  'Bottom and sides',
  splitSteps(
    [
      'Lay out the red bottom of the boat, starting at the narrow back end. Sailors call it the stern.',
      'Add two smaller plates to make the pointed front, called the bow.',
    ],
    createHullPlates('red', 0),
  ),
  step(
    'Join the stern plates with one blue brick, and the bow plates with three.',
    brick('4x2', 'blue', [-2, HULL_Y, -8]),
    addMirrorX(brick('1x3', 'blue', [-2, HULL_Y, 4])),
    brick('2x6', 'blue', [-1, HULL_Y, 3]),
  ),
  step('Build the left side, with three white bricks for little windows.', leftSide),
  step('Build the right side to match.', mirrorX(leftSide)),
  splitSteps(
    [
      'Cover the stern and the middle of the boat with the deck.',
      'Carry the deck out to the tip of the bow.',
    ],
    createHullPlates('tan', DECK_Y),
  ),
);

const cabin = stage(
  'Deck and cabin',
  step(
    'At the stern, make the towing post with a bar across its top.',
    plate('2x1', 'black', [-1, CABIN_Y, -7]),
    plate('4x1', 'black', [-2, CABIN_Y + 1, -7]),
  ),
  step(
    'Wall in the cabin in the middle of the deck, with a sloping front.',
    brick('4x1', 'white', [-2, CABIN_Y, -4]),
    addMirrorX(brick('1x4', 'white', [-2, CABIN_Y, -3])),
    slope('4x2', 'white', [-2, CABIN_Y, 1], 'front'),
  ),
  step(
    'Sweep the bow upward to keep the waves off the deck.',
    addMirrorX(slope('1x2', 'blue', [-2, CABIN_Y, 5], 'back')),
    brick('2x2', 'blue', [-1, CABIN_Y, 7]),
    plate('2x2', 'white', [-1, CABIN_Y + 3, 7]),
  ),
  step(
    'Roof the cabin, and build the yellow smokestack at the back of the roof.',
    plate('4x6', 'red', [-2, CABIN_Y + 3, -4]),
    repeatGroup(brick('2x2', 'yellow', [-1, WHEELHOUSE_Y, -4]), 3, [0, 3, 0]),
  ),
  step(
    'Give the smokestack a red band and a smoky black top.',
    plate('2x2', 'red', [-1, WHEELHOUSE_Y + 9, -4]),
    brick('2x2', 'black', [-1, WHEELHOUSE_Y + 10, -4]),
  ),
);

const wheelhouse = stage(
  'Wheelhouse',
  step(
    'At the front of the roof, start the wheelhouse, where the captain steers.',
    addMirrorX(brick('2x3', 'white', [-2, WHEELHOUSE_Y, -1])),
  ),
  step(
    'Raise its back wall, then put windows on the other three sides, between white corner posts.',
    brick('4x1', 'white', [-2, WHEELHOUSE_Y + 3, -1]),
    addMirrorX([
      brick('1x1', 'black', [-2, WHEELHOUSE_Y + 3, 0]),
      brick('1x1', 'white', [-2, WHEELHOUSE_Y + 3, 1]),
    ]),
    brick('2x1', 'black', [-1, WHEELHOUSE_Y + 3, 1]),
  ),
  step(
    'Put on the roof, and join its halves with the searchlight. The tug is ready for work.',
    addMirrorX(plate('2x3', 'red', [-2, ROOF_Y, -1])),
    plate('2x1', 'yellow', [-1, ROOF_Y + 1, 1]),
  ),
);

export const model: ModelSource = {
  title: 'Harbor Tugboat',
  description:
    'A stout little tug with a high bow, a lookout wheelhouse and a tall yellow smokestack. ' +
    'It uses only plain bricks, plates and slopes, so it can come out of a mixed tub.',
  stages: [hull, cabin, wheelhouse],
};
