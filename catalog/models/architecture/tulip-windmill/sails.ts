import {
  addMirrorX,
  createBrick,
  createHoledBrick,
  createPin,
  createPlate,
  createStage,
  createStep,
  createTile,
  createWindowFrame,
  type Group,
  type Piece,
  repeatGroup,
  type StepSource,
  translateGroup,
} from '../../../authoring';
import { bearing } from './cap';
import { CAP_Y } from './tower';

const SAIL_Z = 4;

/** `groups` are relative to the hub, a 1 × 1 brick that is centered on the bearing's middle hole. */
function createSailStep(text: string, ...groups: readonly Group[]): StepSource {
  return createStep(text, translateGroup(groups, [-0.5, CAP_Y, SAIL_Z]));
}

function createFrame(x: number, y: number): Piece {
  return createWindowFrame('2x1', 'white', [x, y, 0], 'front');
}

function createUprightPanel(y: number): Group {
  return [repeatGroup(createBrick('1x1', 'brown', [0, y, 0]), 2, [0, 3, 0]), createFrame(1, y)];
}

/** Ordered from the top down, since each piece is pressed on from below. */
function createHangingPanel(y: number): Group {
  return [
    repeatGroup(createBrick('1x1', 'brown', [0, y + 3, 0]), 2, [0, -3, 0]),
    createFrame(-2, y),
    createPlate('3x1', 'white', [-2, y - 1, 0]),
  ];
}

export const sails = createStage(
  'Sails',
  createStep(
    'Click a smooth pin into the middle hole at the front. The sails will spin on it.',
    createPin('lightGray', bearing, 'front', { holeIndex: 1 }),
  ),
  createSailStep(
    'Push the yellow center, or hub, onto the pin. It turns freely, so hold it steady as you add the sails.',
    createHoledBrick('1x1', 'yellow', [0, 0, 0], 'z'),
  ),
  createSailStep(
    'Press a plate under the hub, three studs out to the left, and put a long brown arm on each end.',
    createPlate('6x1', 'brown', [-3, -1, 0]),
    addMirrorX(createBrick('8x1', 'brown', [1, 0, 0]), 0.5),
  ),
  createSailStep(
    'Lock the arms with a plate on top, and start the upper sail above the hub.',
    createPlate('6x1', 'brown', [-2, 3, 0]),
    createBrick('2x1', 'brown', [0, 4, 0]),
    createPlate('3x1', 'white', [0, 7, 0]),
  ),
  createSailStep(
    'Stand three white frames on the left arm to make its sail, and join their tops.',
    [-8, -6, -4].map((x) => createFrame(x, 3)),
    createTile('6x1', 'white', [-8, 9, 0]),
  ),
  createSailStep(
    'Hang three frames under the right arm, and join them from below.',
    [3, 5, 7].map((x) => createFrame(x, -6)),
    createPlate('6x1', 'white', [3, -7, 0]),
  ),
  createSailStep(
    'Grow the upper sail, with its white frame on the right.',
    createUprightPanel(8),
    createPlate('3x1', 'white', [0, 14, 0]),
  ),
  createSailStep(
    'Add a second panel, and smooth off the tip.',
    createUprightPanel(15),
    createTile('3x1', 'white', [0, 21, 0]),
  ),
  createSailStep(
    'Start the last sail under the hub, reaching to the left.',
    createBrick('2x1', 'brown', [-1, -4, 0]),
    createPlate('3x1', 'white', [-2, -5, 0]),
  ),
  createSailStep(
    'Press its first panel on from below, with the white frame on the left.',
    createHangingPanel(-11),
  ),
  createSailStep('Add the final panel, then give the sails a spin.', createHangingPanel(-18)),
);
