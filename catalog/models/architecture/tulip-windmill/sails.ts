import {
  addMirrorX,
  axle,
  axleBrick,
  brick,
  fillGableRoof,
  type Group,
  holedBrick,
  type Piece,
  pin,
  plate,
  repeatGroup,
  ridge,
  selectLevels,
  stage,
  step,
  type StepSource,
  tile,
  translateGroup,
  windowFrame,
} from '../../../authoring';
import { CAP_Y } from './tower';

const SAIL_Z = 4;

const bearing = holedBrick('4x1', 'darkGray', [-2, CAP_Y, 3], 'z');
const tailSocket = axleBrick('2x1', 'darkGray', [-1, CAP_Y, -2], 'z');
const capRoof = fillGableRoof('4x6', 'darkGray', [-2, CAP_Y + 3, -2], { ridgeAxis: 'z' });

export const cap = stage(
  'Top floor',
  step(
    'Lay the top floor, sticking out in front. Three round holes go there, and the X-shaped hole at the back.',
    plate('4x6', 'white', [-2, CAP_Y - 1, -2]),
    bearing,
    tailSocket,
  ),
  step(
    'Slide an axle into the back, and push the yellow tail onto its end. It points the mill into the wind.',
    axle(4, 'black', tailSocket, 'back'),
    axleBrick('2x1', 'yellow', [-1, CAP_Y, -5], 'z'),
    ridge('2x1', 'yellow', [-1, CAP_Y + 3, -5], 'z'),
  ),
  step(
    'Wall in both sides of the top floor.',
    addMirrorX([
      brick('1x2', 'darkGray', [-2, CAP_Y, -2]),
      brick('1x3', 'darkGray', [-2, CAP_Y, 0]),
    ]),
  ),
  step('Slope the roof down to the left and the right.', selectLevels(capRoof, CAP_Y + 3)),
  step('Run the ridge from back to front.', selectLevels(capRoof, CAP_Y + 6)),
);

/** `groups` are relative to the hub, a 1 × 1 brick that is centered on the bearing's middle hole. */
function createSailStep(text: string, ...groups: readonly Group[]): StepSource {
  return step(text, translateGroup(groups, [-0.5, CAP_Y, SAIL_Z]));
}

function createFrame(x: number, y: number): Piece {
  return windowFrame('2x1', 'white', [x, y, 0], 'front');
}

function createUprightPanel(y: number): Group {
  return [repeatGroup(brick('1x1', 'brown', [0, y, 0]), 2, [0, 3, 0]), createFrame(1, y)];
}

/** Ordered from the top down, since each piece is pressed on from below. */
function createHangingPanel(y: number): Group {
  return [
    repeatGroup(brick('1x1', 'brown', [0, y + 3, 0]), 2, [0, -3, 0]),
    createFrame(-2, y),
    plate('3x1', 'white', [-2, y - 1, 0]),
  ];
}

export const sails = stage(
  'Sails',
  step(
    'Click a smooth pin into the middle hole at the front. The sails will spin on it.',
    pin('lightGray', bearing, 'front', { holeIndex: 1 }),
  ),
  createSailStep(
    'Push the yellow center, or hub, onto the pin. It turns freely, so hold it steady as you add the sails.',
    holedBrick('1x1', 'yellow', [0, 0, 0], 'z'),
  ),
  createSailStep(
    'Press a plate under the hub, three studs out to the left, and put a long brown arm on each end.',
    plate('6x1', 'brown', [-3, -1, 0]),
    addMirrorX(brick('8x1', 'brown', [1, 0, 0]), 0.5),
  ),
  createSailStep(
    'Lock the arms with a plate on top, and start the upper sail above the hub.',
    plate('6x1', 'brown', [-2, 3, 0]),
    brick('2x1', 'brown', [0, 4, 0]),
    plate('3x1', 'white', [0, 7, 0]),
  ),
  createSailStep(
    'Stand three white frames on the left arm to make its sail, and join their tops.',
    [-8, -6, -4].map((x) => createFrame(x, 3)),
    tile('6x1', 'white', [-8, 9, 0]),
  ),
  createSailStep(
    'Hang three frames under the right arm, and join them from below.',
    [3, 5, 7].map((x) => createFrame(x, -6)),
    plate('6x1', 'white', [3, -7, 0]),
  ),
  createSailStep(
    'Grow the upper sail, with its white frame on the right.',
    createUprightPanel(8),
    plate('3x1', 'white', [0, 14, 0]),
  ),
  createSailStep(
    'Add a second panel, and smooth off the tip.',
    createUprightPanel(15),
    tile('3x1', 'white', [0, 21, 0]),
  ),
  createSailStep(
    'Start the last sail under the hub, reaching to the left.',
    brick('2x1', 'brown', [-1, -4, 0]),
    plate('3x1', 'white', [-2, -5, 0]),
  ),
  createSailStep(
    'Press its first panel on from below, with the white frame on the left.',
    createHangingPanel(-11),
  ),
  createSailStep('Add the final panel, then give the sails a spin.', createHangingPanel(-18)),
);
