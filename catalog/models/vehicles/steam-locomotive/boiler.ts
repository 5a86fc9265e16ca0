import {
  addMirrorX,
  axleBrick,
  brick,
  type Color,
  cone,
  headlightBrick,
  invertedSlope,
  jumper,
  type Piece,
  plate,
  repeatGroup,
  roundBrick,
  roundPlate,
  roundTile,
  selectLevels,
  slope,
  splitSteps,
  stage,
  step,
  tile,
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
    ...addMirrorX(invertedSlope(`2x${lengthStuds}`, color, [-2, UNDERSIDE_Y, z], 'left')),
    brick(`4x${lengthStuds}`, color, [-2, MIDDLE_Y, z]),
    ...addMirrorX(slope(`2x${lengthStuds}`, color, [-2, SHOULDER_Y, z], 'left')),
  ];
}

const barrel = repeatGroup(
  [createSection('green', 1, 2), createSection('yellow', 3, 1)],
  3,
  [0, 0, 3],
);
const smokebox = createSection('black', 10, 2);

export const boiler = stage(
  'Boiler',
  step(
    'Lay a black strip from the cab to the cowcatcher, with a walkway along each edge of the deck.',
    plate('2x8', 'black', [-1, BODY_Y, 1]),
    plate('2x3', 'black', [-1, BODY_Y, 9]),
    addMirrorX([
      tile('1x6', 'darkGray', [-3, BODY_Y, 1]),
      tile('1x4', 'darkGray', [-3, BODY_Y, 7]),
    ]),
  ),
  step(
    'Stand a yellow lamp at the front of each walkway.',
    addMirrorX([
      roundBrick('1x1', 'transYellow', [-3, BODY_Y, 11]),
      roundTile('1x1', 'yellow', [-3, BODY_Y + 3, 11]),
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
  step('Bridge each pair with a brick of its own color.', selectLevels(barrel, MIDDLE_Y)),
  splitSteps(
    [
      'Round the top of the boiler, starting at the cab.',
      'Carry the round top forward to the second yellow band.',
      'Close the third band, and the green part of the boiler is done.',
    ],
    selectLevels(barrel, SHOULDER_Y),
  ),
  step(
    'Build a black section ahead of it in the same shape. The smoke collects in here.',
    smokebox,
  ),
  step(
    'Close the front with a round gray door. It also locks the cowcatcher on.',
    addMirrorX([
      invertedSlope('2x1', 'lightGray', [-2, UNDERSIDE_Y, 12], 'left'),
      brick('1x1', 'lightGray', [-2, MIDDLE_Y, 12]),
    ]),
    axleBrick('2x1', 'lightGray', [-1, MIDDLE_Y, 12], 'z'),
    addMirrorX(slope('2x1', 'lightGray', [-2, SHOULDER_Y, 12], 'left')),
  ),
);

export const fittings = stage(
  'Bell and smokestack',
  step(
    'Smooth the top of each yellow band, and set mounts for the bell and the headlight.',
    repeatGroup(tile('2x1', 'yellow', [-1, TOP_Y, 3]), 3, [0, 0, 3]),
    jumper('2x2', 'green', [-1, TOP_Y, 7]),
    jumper('2x1', 'lightGray', [-1, TOP_Y, 12]),
  ),
  step(
    'Stand the steam dome in the middle of the boiler, and the bell ahead of it.',
    roundBrick('2x2', 'yellow', [-1, TOP_Y, 4]),
    cone('1x1', 'yellow', [-0.5, TOP_Y + 1, 7.5]),
  ),
  step(
    'Build the smokestack on the black section, with a yellow ring below its rim.',
    repeatGroup(roundBrick('2x2', 'black', [-1, TOP_Y, 10]), 3, [0, 3, 0]),
    roundPlate('2x2', 'yellow', [-1, SMOKE_Y - 2, 10]),
    roundPlate('2x2', 'black', [-1, SMOKE_Y - 1, 10]),
  ),
  step(
    'Point the headlight down the track, under a red hood.',
    headlightBrick('1x1', 'yellow', [-0.5, TOP_Y + 1, 12], 'front'),
    tile('1x1', 'red', [-0.5, TOP_Y + 4, 12]),
  ),
  step(
    'Let a puff of steam drift back from the chimney. All aboard!',
    roundPlate('2x2', 'white', [-1, SMOKE_Y, 9]),
    roundBrick('2x2', 'white', [-1, SMOKE_Y + 1, 8]),
    roundPlate('2x2', 'white', [-1, SMOKE_Y + 4, 7]),
  ),
);
