import {
  addMirrorX,
  axle,
  brick,
  holedBrick,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  type Side,
  slope,
  stage,
  step,
  wheel,
  wheelHolder,
} from '../../../authoring';

const BEAM_Y = 1;
const DECK_Y = 4;
export const BODY_Y = DECK_Y + 1;

function createHolder(z: number): Piece {
  return wheelHolder('4x1', 'black', [-2, 0, z], 'x');
}

function createWheels(holders: readonly Piece[], side: Side): Piece[] {
  return holders.flatMap((holder) => wheel('wide', 'red', holder, side));
}

const tenderHolders = [-15, -11].map(createHolder);
const engineHolders = [-3, 0, 3, 10].map(createHolder);
const leftCylinder = repeatGroup(holedBrick('2x1', 'green', [-4, BEAM_Y, 7], 'z'), 2, [0, 0, 1]);

export const frames = stage(
  'Frames and wheels',
  step(
    "Start with the tender's frame: join the rear step and one wheel holder with a beam.",
    plate('6x2', 'red', [-3, 0, -18]),
    tenderHolders[0],
    brick('2x4', 'darkGray', [-1, BEAM_Y, -17]),
  ),
  step(
    'Carry the beam over a second holder and onto the drawbar, which will pull the tender.',
    tenderHolders[1],
    plate('2x6', 'black', [-1, 0, -10]),
    brick('2x6', 'darkGray', [-1, BEAM_Y, -13]),
  ),
  step(
    "Leave a gap of one stud on the drawbar, then run the engine's beam over two more holders.",
    engineHolders.slice(0, 2),
    brick('2x8', 'darkGray', [-1, BEAM_Y, -6]),
  ),
  step(
    'Continue over the third holder, the wide cylinder plate and the leading holder.',
    engineHolders.slice(2),
    plate('8x2', 'darkGray', [-4, 0, 7]),
    brick('2x6', 'darkGray', [-1, BEAM_Y, 2]),
    brick('2x4', 'darkGray', [-1, BEAM_Y, 8]),
  ),
  step('Build a cylinder on each end of the wide plate, holes lined up.', addMirrorX(leftCylinder)),
  step(
    'Slide a piston rod into each cylinder, so that two studs of it point back.',
    addMirrorX(axle(3, 'lightGray', leftCylinder[0], 'back')),
  ),
  step("Fit the tender's two left wheels and their tires.", createWheels(tenderHolders, 'left')),
  step("Fit the engine's four on the same side.", createWheels(engineHolders, 'left')),
  step("Now the tender's wheels on the right.", createWheels(tenderHolders, 'right')),
  step("Finish with the engine's right wheels.", createWheels(engineHolders, 'right')),
  step(
    'Stand a red tail lamp on each end of the rear step.',
    addMirrorX(roundBrick('1x1', 'transRed', [-3, BEAM_Y, -17])),
  ),
  step(
    "Tie the tender's frame together with its red deck.",
    plate('6x6', 'red', [-3, DECK_Y, -17]),
    plate('6x4', 'red', [-3, DECK_Y, -11]),
  ),
  step(
    "Lay the engine's deck, and round off the top of each cylinder.",
    repeatGroup(plate('6x6', 'red', [-3, DECK_Y, -6]), 3, [0, 0, 6]),
    addMirrorX(slope('1x2', 'yellow', [-4, DECK_Y, 7], 'left')),
  ),
);

export const cowcatcher = stage(
  'Cowcatcher',
  step(
    'Press a plate up under the leading wheel holder, so that it juts out in front.',
    plate('4x6', 'red', [-2, -1, 9]),
  ),
  step(
    'Put a block against the end of the beam, with a slope facing out on each side.',
    addMirrorX(slope('2x1', 'red', [-3, 0, 12], 'left')),
    brick('2x2', 'red', [-1, 0, 12]),
  ),
  step(
    'Set the lower bars of the cowcatcher in a V.',
    addMirrorX(repeatGroup(slope('1x2', 'red', [-2, 0, 13], 'front'), 2, [1, 0, 1])),
  ),
  step(
    'Carry the bars up a second level, with a brick behind the middle pair.',
    brick('2x1', 'red', [-1, 3, 12]),
    addMirrorX(repeatGroup(slope('1x2', 'red', [-2, 3, 12], 'front'), 2, [1, 0, 1])),
  ),
);
