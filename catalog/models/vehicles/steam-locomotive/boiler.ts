import {
  addMirrorX,
  type Color,
  createAxleBrick,
  createBrick,
  createCone,
  createHeadlightBrick,
  createInvertedSlope,
  createJumper,
  createPlate,
  createRoundBrick,
  createRoundPlate,
  createRoundTile,
  createSlope,
  createStage,
  createStep,
  createTile,
  type Piece,
  repeatGroup,
  selectLevels,
  splitSteps,
} from '../../../authoring';
import { BODY_Y } from './frames';

const UNDERSIDE_Y = BODY_Y + 1;
const MIDDLE_Y = UNDERSIDE_Y + 3;
const SHOULDER_Y = MIDDLE_Y + 3;
const TOP_Y = SHOULDER_Y + 3;
const SMOKE_Y = TOP_Y + 11;

/** An octagonal cross section of the boiler, `lengthStuds` long from `z`. */
function createSection(color: Color, z: number, lengthStuds: number): Piece[] {
  return [
    ...addMirrorX(createInvertedSlope(`2x${lengthStuds}`, color, [-2, UNDERSIDE_Y, z], 'left')),
    createBrick(`4x${lengthStuds}`, color, [-2, MIDDLE_Y, z]),
    ...addMirrorX(createSlope(`2x${lengthStuds}`, color, [-2, SHOULDER_Y, z], 'left')),
  ];
}

const barrel = repeatGroup(
  [createSection('green', 1, 2), createSection('yellow', 3, 1)],
  3,
  [0, 0, 3],
);
const smokebox = createSection('black', 10, 2);

export const boiler = createStage(
  'Boiler',
  createStep(
    'Lay a black strip from the cab to the cowcatcher, with a walkway along each edge of the deck.',
    createPlate('2x8', 'black', [-1, BODY_Y, 1]),
    createPlate('2x3', 'black', [-1, BODY_Y, 9]),
    addMirrorX([
      createTile('1x6', 'darkGray', [-3, BODY_Y, 1]),
      createTile('1x4', 'darkGray', [-3, BODY_Y, 7]),
    ]),
  ),
  createStep(
    'Stand a yellow lamp at the front of each walkway.',
    addMirrorX([
      createRoundBrick('1x1', 'transYellow', [-3, BODY_Y, 11]),
      createRoundTile('1x1', 'yellow', [-3, BODY_Y + 3, 11]),
    ]),
  ),
  splitSteps(
    [
      'The boiler makes the steam. Start its round underside against the cab: a green pair, then a yellow pair.',
      'Repeat the green and yellow pairs.',
      'Add a third set, which leaves two rows of the black strip free.',
    ],
    selectLevels(barrel, UNDERSIDE_Y),
  ),
  createStep('Bridge each pair with a brick of its own color.', selectLevels(barrel, MIDDLE_Y)),
  splitSteps(
    [
      'Round the top of the boiler, starting at the cab.',
      'Carry the round top forward to the second yellow band.',
      'Close the third band, and the green part of the boiler is done.',
    ],
    selectLevels(barrel, SHOULDER_Y),
  ),
  createStep(
    'Build a black section ahead of it in the same shape. The smoke collects in here.',
    smokebox,
  ),
  createStep(
    'Close the front with a round gray door. It also locks the cowcatcher on.',
    addMirrorX([
      createInvertedSlope('2x1', 'lightGray', [-2, UNDERSIDE_Y, 12], 'left'),
      createBrick('1x1', 'lightGray', [-2, MIDDLE_Y, 12]),
    ]),
    createAxleBrick('2x1', 'lightGray', [-1, MIDDLE_Y, 12], 'z'),
    addMirrorX(createSlope('2x1', 'lightGray', [-2, SHOULDER_Y, 12], 'left')),
  ),
);

export const fittings = createStage(
  'Bell and smokestack',
  createStep(
    'Smooth the top of each yellow band, and set mounts for the bell and the headlight.',
    repeatGroup(createTile('2x1', 'yellow', [-1, TOP_Y, 3]), 3, [0, 0, 3]),
    createJumper('2x2', 'green', [-1, TOP_Y, 7]),
    createJumper('2x1', 'lightGray', [-1, TOP_Y, 12]),
  ),
  createStep(
    'Stand the steam dome in the middle of the boiler, and the bell ahead of it.',
    createRoundBrick('2x2', 'yellow', [-1, TOP_Y, 4]),
    createCone('1x1', 'yellow', [-0.5, TOP_Y + 1, 7.5]),
  ),
  createStep(
    'Build the smokestack on the black section, with a yellow ring below its rim.',
    repeatGroup(createRoundBrick('2x2', 'black', [-1, TOP_Y, 10]), 3, [0, 3, 0]),
    createRoundPlate('2x2', 'yellow', [-1, SMOKE_Y - 2, 10]),
    createRoundPlate('2x2', 'black', [-1, SMOKE_Y - 1, 10]),
  ),
  createStep(
    'Point the headlight down the track, under a red hood.',
    createHeadlightBrick('1x1', 'yellow', [-0.5, TOP_Y + 1, 12], 'front'),
    createTile('1x1', 'red', [-0.5, TOP_Y + 4, 12]),
  ),
  createStep(
    'Let a puff of steam drift back from the smokestack. All aboard!',
    createRoundPlate('2x2', 'white', [-1, SMOKE_Y, 9]),
    createRoundBrick('2x2', 'white', [-1, SMOKE_Y + 1, 8]),
    createRoundPlate('2x2', 'white', [-1, SMOKE_Y + 4, 7]),
  ),
);
