import {
  addMirrorX,
  brick,
  type Color,
  mirrorX,
  type Piece,
  plate,
  repeatGroup,
  stage,
  step,
} from '../../../authoring';
import { LEFT_EDGE_X, MAIN_DECK_Y, STERN_Z } from './layout';

const SIDE_Y = 1;
const PLANK_Y = MAIN_DECK_Y - 1;

const leftWaterline = [
  plate('1x6', 'red', [LEFT_EDGE_X, 0, -23]),
  plate('1x2', 'red', [LEFT_EDGE_X, 0, -17]),
  repeatGroup(plate('2x10', 'red', [LEFT_EDGE_X, 0, STERN_Z]), 3, [0, 0, 10]),
];
const leftSide = [
  brick('1x6', 'darkBlue', [LEFT_EDGE_X, SIDE_Y, -19]),
  brick('1x6', 'darkBlue', [LEFT_EDGE_X, SIDE_Y, -13]),
  repeatGroup(brick('1x8', 'darkBlue', [LEFT_EDGE_X, SIDE_Y, -7]), 2, [0, 0, 8]),
  brick('1x6', 'darkBlue', [LEFT_EDGE_X, SIDE_Y, 9]),
];

/** The bow's footprint in plates, narrowing by two studs at each plate. */
function createBowPlates(color: Color, y: number): Piece[] {
  return [
    plate('8x4', color, [-4, y, 15]),
    plate('6x2', color, [-3, y, 19]),
    plate('4x2', color, [-2, y, 21]),
    plate('2x2', color, [-1, y, 23]),
  ];
}

export const hull = stage(
  'Bottom and sides',
  step(
    "Lay the left edge of the boat's red bottom in one long row. The thin end is the back, or stern.",
    leftWaterline,
  ),
  step("Join the row with the boat's dark blue side, along its outer edge.", leftSide),
  step(
    'Lay a plate across the stern, and a matching red row on the right.',
    plate('6x2', 'red', [-3, 0, STERN_Z]),
    mirrorX(leftWaterline),
  ),
  step(
    'Tie the two sides together with the stern wall and three crossbeams.',
    brick('8x1', 'darkBlue', [-4, SIDE_Y, STERN_Z]),
    repeatGroup(brick('8x2', 'lightGray', [-4, SIDE_Y, -8]), 3, [0, 0, 8]),
  ),
  step('Build the right side to match the left.', mirrorX(leftSide)),
  step(
    'Lay out the pointed front, called the bow, with each plate narrower than the last.',
    createBowPlates('red', 0),
  ),
  step(
    'Step the sides inward, with each brick reaching back over a seam.',
    addMirrorX([
      brick('1x6', 'darkBlue', [-4, SIDE_Y, 13]),
      brick('1x3', 'darkBlue', [-3, SIDE_Y, 18]),
      brick('1x3', 'darkBlue', [-2, SIDE_Y, 20]),
    ]),
    brick('2x3', 'darkBlue', [-1, SIDE_Y, 22]),
  ),
  step(
    'Lay the middle of the wooden deck, from beam to beam.',
    repeatGroup(plate('6x8', 'tan', [-3, PLANK_Y, STERN_Z]), 3, [0, 0, 8]),
    plate('6x6', 'tan', [-3, PLANK_Y, 9]),
  ),
  step(
    'Cover both edges too, leaving the two arms at the stern bare.',
    addMirrorX(repeatGroup(plate('2x10', 'tan', [LEFT_EDGE_X, PLANK_Y, STERN_Z]), 3, [0, 0, 10])),
  ),
  step('Carry the deck out to the tip of the bow.', createBowPlates('tan', PLANK_Y)),
);
