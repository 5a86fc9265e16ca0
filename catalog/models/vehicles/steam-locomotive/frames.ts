import {
  addMirrorX,
  createAxle,
  createBrick,
  createHoledBrick,
  createPlate,
  createRoundBrick,
  createSlope,
  createStage,
  createStep,
  createWheelHolder,
  createWheels,
  type Piece,
  repeatGroup,
} from '../../../authoring';

const BEAM_Y = 1;
const DECK_Y = 4;
export const BODY_Y = DECK_Y + 1;

function createHolder(z: number): Piece {
  return createWheelHolder('4x1', 'black', [-2, 0, z], 'x');
}

const tenderHolders = [-15, -11].map(createHolder);
const engineHolders = [-3, 0, 3, 10].map(createHolder);
const leftCylinder = repeatGroup(
  createHoledBrick('2x1', 'green', [-4, BEAM_Y, 7], 'z'),
  2,
  [0, 0, 1],
);

export const frames = createStage(
  'Frames and wheels',
  createStep(
    "Start with the coal car's frame: join the rear step and one wheel holder with a beam.",
    createPlate('6x2', 'red', [-3, 0, -18]),
    tenderHolders[0],
    createBrick('2x4', 'darkGray', [-1, BEAM_Y, -17]),
  ),
  createStep(
    'Carry the beam over a second holder and onto the long black link that will pull the coal car.',
    tenderHolders[1],
    createPlate('2x6', 'black', [-1, 0, -10]),
    createBrick('2x6', 'darkGray', [-1, BEAM_Y, -13]),
  ),
  createStep(
    "Leave a gap of one stud on the link, then run the engine's beam over two more holders.",
    engineHolders.slice(0, 2),
    createBrick('2x8', 'darkGray', [-1, BEAM_Y, -6]),
  ),
  createStep(
    'Keep the beam going over a third holder, a wide gray plate and the front holder.',
    engineHolders.slice(2),
    createPlate('8x2', 'darkGray', [-4, 0, 7]),
    createBrick('2x6', 'darkGray', [-1, BEAM_Y, 2]),
    createBrick('2x4', 'darkGray', [-1, BEAM_Y, 8]),
  ),
  createStep(
    'Build a green steam box on each end of the wide plate, holes lined up.',
    addMirrorX(leftCylinder),
  ),
  createStep(
    'Slide a rod into each box, so that two studs of it point back. On a real train, these push the wheels.',
    addMirrorX(createAxle(3, 'lightGray', leftCylinder[0], 'back')),
  ),
  createStep(
    "Click on the coal car's two left wheels and their tires.",
    createWheels('wide', 'red', tenderHolders, 'left'),
  ),
  createStep(
    'Give the engine its four wheels on the same side.',
    createWheels('wide', 'red', engineHolders, 'left'),
  ),
  createStep(
    "Now add the coal car's wheels on the right.",
    createWheels('wide', 'red', tenderHolders, 'right'),
  ),
  createStep(
    "Finish with the engine's right wheels.",
    createWheels('wide', 'red', engineHolders, 'right'),
  ),
  createStep(
    'Stand a red taillight on each end of the rear step.',
    addMirrorX(createRoundBrick('1x1', 'transRed', [-3, BEAM_Y, -17])),
  ),
  createStep(
    "Tie the coal car's frame together with its red deck.",
    createPlate('6x6', 'red', [-3, DECK_Y, -17]),
    createPlate('6x4', 'red', [-3, DECK_Y, -11]),
  ),
  createStep(
    "Lay the engine's deck, and round off each steam box in yellow.",
    repeatGroup(createPlate('6x6', 'red', [-3, DECK_Y, -6]), 3, [0, 0, 6]),
    addMirrorX(createSlope('1x2', 'yellow', [-4, DECK_Y, 7], 'left')),
  ),
);

export const cowcatcher = createStage(
  'Cowcatcher',
  createStep(
    'Press a plate up under the front wheel holder, so that it sticks out ahead.',
    createPlate('4x6', 'red', [-2, -1, 9]),
  ),
  createStep(
    'Put a block against the end of the beam, with a slope facing out on each side.',
    addMirrorX(createSlope('2x1', 'red', [-3, 0, 12], 'left')),
    createBrick('2x2', 'red', [-1, 0, 12]),
  ),
  createStep(
    'Set four slopes in a V. This is the cowcatcher, which pushes things off the track.',
    addMirrorX(repeatGroup(createSlope('1x2', 'red', [-2, 0, 13], 'front'), 2, [1, 0, 1])),
  ),
  createStep(
    'Build a second V above the first, with a brick behind the middle pair.',
    createBrick('2x1', 'red', [-1, 3, 12]),
    addMirrorX(repeatGroup(createSlope('1x2', 'red', [-2, 3, 12], 'front'), 2, [1, 0, 1])),
  ),
);
