import {
  addMirrorX,
  type Color,
  createBrick,
  createPlate,
  createStage,
  createStep,
  mirrorX,
  type Piece,
  type Size,
} from '../../../authoring';
import { LEFT_EDGE_X, MAIN_DECK_Y, STERN_Z } from './layout';

const SIDE_Y = 1;
const PLANK_Y = MAIN_DECK_Y - 1;

const leftSternPlates = [
  createPlate('1x6', 'red', [LEFT_EDGE_X, 0, -23]),
  createPlate('1x2', 'red', [LEFT_EDGE_X, 0, -17]),
  createPlate('2x10', 'red', [LEFT_EDGE_X, 0, STERN_Z]),
];

function createEdgePlates(color: Color, y: number, z: number): Piece[] {
  return addMirrorX(createPlate('2x10', color, [LEFT_EDGE_X, y, z]));
}

function createSideBricks(size: Size, z: number): Piece[] {
  return addMirrorX(createBrick(size, 'darkBlue', [LEFT_EDGE_X, SIDE_Y, z]));
}

function createCrossbeam(z: number): Piece {
  return createBrick('8x2', 'lightGray', [-4, SIDE_Y, z]);
}

/** The bow's footprint in plates, narrowing by two studs at each plate. */
function createBowPlates(color: Color, y: number): Piece[] {
  return [
    createPlate('8x4', color, [-4, y, 15]),
    createPlate('6x2', color, [-3, y, 19]),
    createPlate('4x2', color, [-2, y, 21]),
    createPlate('2x2', color, [-1, y, 23]),
  ];
}

export const hull = createStage(
  'Bottom and sides',
  createStep(
    "Start the left edge of the boat's red bottom with three plates in a row. The thin end is the back, or stern.",
    leftSternPlates,
  ),
  createStep(
    'Lay a plate across the stern, and a matching red row on the right.',
    createPlate('6x2', 'red', [-3, 0, STERN_Z]),
    mirrorX(leftSternPlates),
  ),
  createStep(
    'Tie the two rows together with the stern wall and a gray crossbeam.',
    createBrick('8x1', 'darkBlue', [-4, SIDE_Y, STERN_Z]),
    createCrossbeam(-8),
  ),
  createStep(
    "Start the boat's dark blue sides on the outer edges, four studs from the thin ends.",
    createSideBricks('1x6', -19),
    createSideBricks('1x6', -13),
  ),
  createStep(
    'Lengthen both red rows, and join them on with longer sides and a second crossbeam.',
    createEdgePlates('red', 0, -5),
    createSideBricks('1x8', -7),
    createCrossbeam(0),
  ),
  createStep(
    'Add one more stretch of bottom and sides, with the last crossbeam.',
    createEdgePlates('red', 0, 5),
    createSideBricks('1x8', 1),
    createCrossbeam(8),
  ),
  createStep('Bring both sides up to the ends of the red rows.', createSideBricks('1x6', 9)),
  createStep(
    'Lay out the pointed front, called the bow, with each plate narrower than the last.',
    createBowPlates('red', 0),
  ),
  createStep(
    'Step the sides inward, with each brick reaching back over a seam.',
    addMirrorX([
      createBrick('1x6', 'darkBlue', [-4, SIDE_Y, 13]),
      createBrick('1x3', 'darkBlue', [-3, SIDE_Y, 18]),
      createBrick('1x3', 'darkBlue', [-2, SIDE_Y, 20]),
    ]),
    createBrick('2x3', 'darkBlue', [-1, SIDE_Y, 22]),
  ),
  createStep(
    'Start the wooden deck at the stern wall, leaving the two arms behind it bare.',
    createPlate('6x8', 'tan', [-3, PLANK_Y, STERN_Z]),
    createEdgePlates('tan', PLANK_Y, STERN_Z),
  ),
  createStep(
    'Deck over the middle of the boat, from beam to beam and along both edges.',
    createPlate('6x8', 'tan', [-3, PLANK_Y, -7]),
    createEdgePlates('tan', PLANK_Y, -5),
  ),
  createStep(
    'Keep going until the deck ends in a straight line at the bow.',
    createPlate('6x8', 'tan', [-3, PLANK_Y, 1]),
    createPlate('6x6', 'tan', [-3, PLANK_Y, 9]),
    createEdgePlates('tan', PLANK_Y, 5),
  ),
  createStep('Carry the deck out to the tip of the bow.', createBowPlates('tan', PLANK_Y)),
);
