import {
  addMirrorX,
  axle,
  brick,
  holedBrick,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  slope,
  stage,
  step,
  wheels,
  wheelHolder,
} from '../../../authoring';

const BEAM_Y = 1;
const DECK_Y = 4;
export const BODY_Y = DECK_Y + 1;

function createHolder(z: number): Piece {
  return wheelHolder('4x1', 'black', [-2, 0, z], 'x');
}

const tenderHolders = [-15, -11].map(createHolder);
const engineHolders = [-3, 0, 3, 10].map(createHolder);
const leftCylinder = repeatGroup(holedBrick('2x1', 'green', [-4, BEAM_Y, 7], 'z'), 2, [0, 0, 1]);

export const frames = stage(
  'Frames and wheels',
  step(
    "Start with the coal car's frame: join the rear step and one wheel holder with a beam.",
    plate('6x2', 'red', [-3, 0, -18]),
    tenderHolders[0],
    brick('2x4', 'darkGray', [-1, BEAM_Y, -17]),
  ),
  step(
    'Carry the beam over a second holder and onto the long black link that will pull the coal car.',
    tenderHolders[1],
    plate('2x6', 'black', [-1, 0, -10]),
    brick('2x6', 'darkGray', [-1, BEAM_Y, -13]),
  ),
  step(
    "Leave a gap of one stud on the link, then run the engine's beam over two more holders.",
    engineHolders.slice(0, 2),
    brick('2x8', 'darkGray', [-1, BEAM_Y, -6]),
  ),
  step(
    'Keep the beam going over a third holder, a wide gray plate and the front holder.',
    engineHolders.slice(2),
    plate('8x2', 'darkGray', [-4, 0, 7]),
    brick('2x6', 'darkGray', [-1, BEAM_Y, 2]),
    brick('2x4', 'darkGray', [-1, BEAM_Y, 8]),
  ),
  step(
    'Build a green steam box on each end of the wide plate, holes lined up.',
    addMirrorX(leftCylinder),
  ),
  step(
    'Slide a rod into each box, so that two studs of it point back. On a real train, these push the wheels.',
    addMirrorX(axle(3, 'lightGray', leftCylinder[0], 'back')),
  ),
  step(
    "Click on the coal car's two left wheels and their tires.",
    wheels('wide', 'red', tenderHolders, 'left'),
  ),
  step(
    'Give the engine its four wheels on the same side.',
    wheels('wide', 'red', engineHolders, 'left'),
  ),
  step(
    "Now add the coal car's wheels on the right.",
    wheels('wide', 'red', tenderHolders, 'right'),
  ),
  step("Finish with the engine's right wheels.", wheels('wide', 'red', engineHolders, 'right')),
  step(
    'Stand a red taillight on each end of the rear step.',
    addMirrorX(roundBrick('1x1', 'transRed', [-3, BEAM_Y, -17])),
  ),
  step(
    "Tie the coal car's frame together with its red deck.",
    plate('6x6', 'red', [-3, DECK_Y, -17]),
    plate('6x4', 'red', [-3, DECK_Y, -11]),
  ),
  step(
    "Lay the engine's deck, and round off each steam box in yellow.",
    repeatGroup(plate('6x6', 'red', [-3, DECK_Y, -6]), 3, [0, 0, 6]),
    addMirrorX(slope('1x2', 'yellow', [-4, DECK_Y, 7], 'left')),
  ),
);

export const cowcatcher = stage(
  'Cowcatcher',
  step(
    'Press a plate up under the front wheel holder, so that it sticks out ahead.',
    plate('4x6', 'red', [-2, -1, 9]),
  ),
  step(
    'Put a block against the end of the beam, with a slope facing out on each side.',
    addMirrorX(slope('2x1', 'red', [-3, 0, 12], 'left')),
    brick('2x2', 'red', [-1, 0, 12]),
  ),
  step(
    'Set four slopes in a V. This is the cowcatcher, which pushes things off the track.',
    addMirrorX(repeatGroup(slope('1x2', 'red', [-2, 0, 13], 'front'), 2, [1, 0, 1])),
  ),
  step(
    'Build a second V above the first, with a brick behind the middle pair.',
    brick('2x1', 'red', [-1, 3, 12]),
    addMirrorX(repeatGroup(slope('1x2', 'red', [-2, 3, 12], 'front'), 2, [1, 0, 1])),
  ),
);
