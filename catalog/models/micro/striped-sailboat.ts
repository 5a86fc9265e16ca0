import {
  addMirrorX,
  addMirrorZ,
  createBrick,
  createPlate,
  createSlope,
  createStage,
  createStep,
  type ModelSource,
  type Piece,
} from '../../authoring';

const CENTER_Z = 0.5;
const HULL_Y = 1;
const DECK_Y = 4;
const DECK_TOP_Y = 5;
const BOOM_Y = 8;
const SAIL_COURSE_HEIGHT_PLATES = 4;
const MASTHEAD_Y = BOOM_Y + 5 * SAIL_COURSE_HEIGHT_PLATES;

function getStripeY(courseIndex: number): number {
  return BOOM_Y + courseIndex * SAIL_COURSE_HEIGHT_PLATES;
}

/** Each course ends above the mast and is one stud shorter than the course below. */
function createSailCourse(courseIndex: number): Piece[] {
  const y = getStripeY(courseIndex) + 1;
  return [
    createSlope('2x1', 'white', [courseIndex - 5, y, 0], 'left'),
    createBrick(`${4 - courseIndex}x1`, 'white', [courseIndex - 3, y, 0]),
  ];
}

const hull = createStage(
  'Boat',
  createStep(
    'Push the two halves of the sea together, and join them with the long sides of the boat.',
    addMirrorX(createPlate('6x6', 'blue', [-6, 0, -2])),
    addMirrorZ(createBrick('6x1', 'red', [-4, HULL_Y, -1]), CENTER_Z),
  ),
  createStep(
    "Close off the left end. On the right, poke a brick out between the sides for the bow, the boat's front.",
    createBrick('1x3', 'red', [-5, HULL_Y, -1]),
    createBrick('4x1', 'red', [0, HULL_Y, 0]),
  ),
  createStep(
    'Lay the deck along both sides and out over the bow, with a seat at the left end.',
    addMirrorZ(createPlate('8x1', 'tan', [-5, DECK_Y, -1]), CENTER_Z),
    createPlate('6x1', 'tan', [0, DECK_Y, 0]),
    createPlate('2x1', 'tan', [-5, DECK_Y, 0]),
  ),
  createStep(
    'Streak the water in front with white foam.',
    createPlate('3x1', 'white', [-5, HULL_Y, 3]),
    createPlate('2x1', 'white', [3, HULL_Y, 2]),
  ),
);

const mainsail = createStage(
  'Big sail',
  createStep(
    'Set the cabin across the deck with the brown mast to its right, and lay a long brown pole over both.',
    createBrick('2x3', 'white', [-2, DECK_TOP_Y, -1]),
    createBrick('1x1', 'brown', [0, DECK_TOP_Y, 0]),
    createPlate('6x1', 'brown', [-5, BOOM_Y, 0]),
  ),
  createStep(
    'Run the bottom of the big sail along that pole, and give it a red stripe.',
    createSailCourse(0),
    createPlate('3x1', 'red', [-4, getStripeY(1), 0]),
    createPlate('2x1', 'red', [-1, getStripeY(1), 0]),
  ),
  createStep(
    'Add a shorter row of sail, and a second stripe.',
    createSailCourse(1),
    createPlate('4x1', 'red', [-3, getStripeY(2), 0]),
  ),
  createStep(
    'Go up another row and stripe, keeping the right edge straight.',
    createSailCourse(2),
    createPlate('3x1', 'red', [-2, getStripeY(3), 0]),
  ),
  createStep(
    'Narrow the sail once more, and give it its last stripe.',
    createSailCourse(3),
    createPlate('2x1', 'red', [-1, getStripeY(4), 0]),
  ),
  createStep(
    'Bring the sail to a point, then fly a yellow flag from the tip of the mast.',
    createSlope('2x1', 'white', [-1, MASTHEAD_Y - 3, 0], 'left'),
    createBrick('1x1', 'brown', [0, MASTHEAD_Y, 0]),
    createPlate('3x1', 'yellow', [-2, MASTHEAD_Y + 3, 0]),
  ),
);

const jib = createStage(
  'Small sail',
  createStep(
    'Start the yellow sail on the bow, leaving one stud free beside the mast.',
    createBrick('2x1', 'yellow', [2, DECK_TOP_Y, 0]),
    createSlope('2x1', 'yellow', [4, DECK_TOP_Y, 0], 'right'),
  ),
  createStep(
    'Bring it to a point with two more rows. Time to set sail!',
    createBrick('1x1', 'yellow', [2, DECK_TOP_Y + 3, 0]),
    createSlope('2x1', 'yellow', [3, DECK_TOP_Y + 3, 0], 'right'),
    createSlope('2x1', 'yellow', [2, DECK_TOP_Y + 6, 0], 'right'),
  ),
);

export const model: ModelSource = {
  title: 'Striped Sailboat',
  description:
    'A red boat skims the waves under a candy-striped sail. Its plain pieces can all come out of a mixed tub.',
  stages: [hull, mainsail, jib],
};
